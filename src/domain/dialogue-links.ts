import { groupBy } from './collections';
import type { DialogueLine } from './dialogue-line';

type Lines = readonly DialogueLine[];

// Every visible card looks up its links on each store update. The store replaces an array rather
// than mutating it, so an index is valid for as long as the array that it is keyed by.
const indexesByIdCache = new WeakMap<readonly { id: string }[], Map<string, number>>();
const rewritesByParentIdCache = new WeakMap<Lines, Map<string | null, Lines>>();

const NO_LINES: Lines = [];

/** Like `findById`, in constant time after the first call for `records`. */
export function findLinkedRecord<Item extends { id: string }>(
  records: readonly Item[],
  id: string | null,
): Item | undefined {
  if (id === null) return undefined;
  let indexesById = indexesByIdCache.get(records);
  if (!indexesById) {
    indexesById = new Map(records.map((record, index) => [record.id, index]));
    indexesByIdCache.set(records, indexesById);
  }
  const index = indexesById.get(id);
  return index === undefined ? undefined : records[index];
}

/** Lists the direct rewrites of `lineId`. The result is stable for the same `lines`. */
export function listRewrites(lines: Lines, lineId: string): Lines {
  let rewritesByParentId = rewritesByParentIdCache.get(lines);
  if (!rewritesByParentId) {
    rewritesByParentId = groupBy(lines, (line) => line.parentId);
    rewritesByParentIdCache.set(lines, rewritesByParentId);
  }
  return rewritesByParentId.get(lineId) ?? NO_LINES;
}

/** Returns `lineId` and the ids of its rewrites at any depth. As a parent, each forms a cycle. */
export function collectSubtreeIds(lines: Lines, lineId: string): Set<string> {
  const subtreeIds = new Set([lineId]);
  // Set iteration also visits the entries that the loop adds.
  for (const id of subtreeIds) {
    for (const rewrite of listRewrites(lines, id)) subtreeIds.add(rewrite.id);
  }
  return subtreeIds;
}

/** Lists the lines that can be the parent of `lineId`, which is null for a new line. */
export function listParentCandidates(lines: Lines, lineId: string | null): Lines {
  if (lineId === null) return lines;
  const subtreeIds = collectSubtreeIds(lines, lineId);
  return lines.filter((line) => !subtreeIds.has(line.id));
}

/** Returns the link that the kind of `line` needs and that `line` lacks, or null. */
export function findMissingLink(
  line: Pick<DialogueLine, 'kind' | 'filmId' | 'parentId'>,
): 'filmId' | 'parentId' | null {
  if (line.kind === 'excerpt' && line.filmId === null) return 'filmId';
  if (line.kind === 'rewrite' && line.parentId === null) return 'parentId';
  return null;
}
