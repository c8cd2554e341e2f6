/** A reproducible pseudo-random sequence (Mulberry32). */
export class SeededRandom {
  constructor(private state: number) {}

  nextUint32(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }

  /** Returns a number from 0 up to but excluding 1. */
  nextFraction(): number {
    return this.nextUint32() / 2 ** 32;
  }

  /** Returns an integer from `min` to `max`, inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextUuid(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      this.nextInteger(0, 15).toString(16),
    );
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  /** Includes each of `items` with the given `probability`. */
  pickSubset<Item>(items: readonly Item[], probability: number): Item[] {
    return items.filter(() => this.nextFraction() < probability);
  }

  /** Returns `value` with the given `probability`, and null otherwise. */
  keepOrNull<Value>(probability: number, value: Value): Value | null {
    return this.nextFraction() < probability ? value : null;
  }
}
