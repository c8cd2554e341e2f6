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

const EMPHASIS_MARKER_MAX_COUNT = 200;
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

/** Returns whether `source` may nest deeply enough to overflow the recursive Markdown renderer. */
export function hasExcessiveMarkup(source: string): boolean {
  const emphasisMarkerCount = source.match(/[*_~]/g)?.length ?? 0;
  return emphasisMarkerCount > EMPHASIS_MARKER_MAX_COUNT || DEEP_NESTING_PATTERN.test(source);
}
