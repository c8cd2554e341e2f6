import type { MarkdownBlock } from './markdown-blocks';

/**
 * Returns the index of the last of `blocks` that starts at or before `cursorIndex` in `body`, or 0
 * when there is none. `blocks` must be the result of splitting `body`.
 */
export function findBlockIndex(body: string, blocks: MarkdownBlock[], cursorIndex: number): number {
  let previousEnd = 0;
  for (const [index, { source }] of blocks.entries()) {
    const start = body.indexOf(source, previousEnd);
    if (start > cursorIndex) return Math.max(0, index - 1);
    previousEnd = start + source.length;
  }
  return Math.max(0, blocks.length - 1);
}
