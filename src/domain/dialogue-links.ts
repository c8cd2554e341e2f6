import { groupBy } from './collections';
import type { DialogueLine } from './dialogue-line';

type Lines = readonly DialogueLine[];

// Every visible card counts its rewrites. Keyed by the array, as the index of `findById` is.
const rewritesByParentIdCache = new WeakMap<Lines, Map<string | null, Lines>>();

const NO_LINES: Lines = [];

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
