/** A row of the preview: a paragraph, or a part of one that is too large to render at once. */
export interface MarkdownBlock {
  id: string;
  source: string;
  /** Whether the next block continues the same paragraph. */
  isContinued: boolean;
}

const BLOCK_MAX_LENGTH = 5_000;
const BLOCK_MAX_LINE_COUNT = 30;
/** In order of preference. */
const BREAK_SEQUENCES = ['\n', '. ', '。', ' '];

const MARKER_MAX_COUNT = 200;
const DEEP_NESTING_PATTERN = /^(?:[ \t]*(?:>|[-*+][ \t]|\d+[.)][ \t])){6}/m;

/** Returns the length of the first block of `paragraph`. */
function measureFirstBlock(paragraph: string): number {
  const head = paragraph.slice(0, BLOCK_MAX_LENGTH);
  const linesLength = head.split('\n', BLOCK_MAX_LINE_COUNT).join('\n').length;
  if (linesLength < head.length) return linesLength + 1;
  if (head.length === paragraph.length) return paragraph.length;
  const sequence = BREAK_SEQUENCES.find((candidate) => head.includes(candidate));
  if (sequence) return head.lastIndexOf(sequence) + sequence.length;
  const endsInHighSurrogate = /[\uD800-\uDBFF]$/.test(head);
  return endsInHighSurrogate ? head.length - 1 : head.length;
}

/** Splits `body` at blank lines into blocks of bounded size, which are parsed independently. */
export function splitMarkdownBlocks(body: string): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  for (const paragraph of body.trim().split(/\n\s*\n/)) {
    let remainder = paragraph;
    while (remainder !== '') {
      const source = remainder.slice(0, measureFirstBlock(remainder));
      remainder = remainder.slice(source.length);
      blocks.push({ id: String(blocks.length), source, isContinued: remainder !== '' });
    }
  }
  return blocks;
}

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

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/**
 * Returns whether `source` may nest deeply enough to overflow the recursive Markdown renderer, or
 * has so many code spans, each a text element, that it would be slow to mount.
 */
export function hasExcessiveMarkup(source: string): boolean {
  return (
    countMatches(source, /[*_~]/g) > MARKER_MAX_COUNT ||
    countMatches(source, /`/g) > MARKER_MAX_COUNT ||
    DEEP_NESTING_PATTERN.test(source)
  );
}
