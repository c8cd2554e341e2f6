/** Returns the greatest length up to `maxLength` for which the monotonic `isMatch` holds. */
function findMatchLength(maxLength: number, isMatch: (from: number, to: number) => boolean) {
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isMatch(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Returns how many UTF-16 code units an edit left unchanged at each end. It bisects with string
 * comparisons, which run natively, because Hermes would interpret a loop over every character.
 */
export function measureUnchangedEnds(previous: string, next: string) {
  const shorterLength = Math.min(previous.length, next.length);
  const prefixLength = findMatchLength(
    shorterLength,
    (from, to) => previous.slice(from, to) === next.slice(from, to),
  );
  const suffixLength = findMatchLength(
    shorterLength - prefixLength,
    (from, to) =>
      previous.slice(previous.length - to, previous.length - from) ===
      next.slice(next.length - to, next.length - from),
  );
  return { prefixLength, suffixLength };
}
