interface Identified {
  id: string;
}

// Every visible row looks up its links on each store update. Arrays are replaced rather than
// mutated, so an index is valid for as long as the array that it is keyed by.
const indexesByIdCache = new WeakMap<readonly Identified[], Map<string, number>>();

/** Takes constant time after the first call for the same `items`, which must not be mutated. */
export function findById<Item extends Identified>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  if (id == null) return undefined;
  let indexesById = indexesByIdCache.get(items);
  if (!indexesById) {
    indexesById = new Map();
    for (const [index, item] of items.entries()) indexesById.set(item.id, index);
    indexesByIdCache.set(items, indexesById);
  }
  const index = indexesById.get(id);
  return index === undefined ? undefined : items[index];
}

/** Like `findById`, for an `id` that must exist. */
export function getById<Item extends Identified>(items: readonly Item[], id: string): Item {
  const item = findById(items, id);
  if (!item) throw new Error(`No record has id ${id}`);
  return item;
}

export function removeById<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Replaces the items that share an id with one of `replacements`, keeping their order. */
export function replaceById<Item extends Identified>(
  items: readonly Item[],
  replacements: readonly Item[],
): readonly Item[] {
  if (replacements.length === 0) return items;
  const replacementsById = new Map(replacements.map((item) => [item.id, item]));
  return items.map((item) => replacementsById.get(item.id) ?? item);
}

/** Replaces the item with the id of `item`, or prepends `item` when there is none. */
export function upsertById<Item extends Identified>(
  items: readonly Item[],
  item: Item,
): readonly Item[] {
  return findById(items, item.id) ? replaceById(items, [item]) : [item, ...items];
}

export function countWhere<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.reduce((count, item) => (predicate(item) ? count + 1 : count), 0);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
