import { measureUnchangedEnds } from './text-change';

/** Han, kana and Hangul. U+30FC and U+FF70 are the kana length marks, whose script is Common. */
const CJK_CHARACTERS =
  '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Hangul}\\u30FC\\uFF70';
const CJK_PUNCTUATION =
  '\\u3000-\\u303F\\u30A0\\u30FB\\uFE10-\\uFE1F\\uFE30-\\uFE4F' +
  '\\uFF01-\\uFF0F\\uFF1A-\\uFF20\\uFF3B-\\uFF40\\uFF5B-\\uFF65';
/** Combining and half-width voicing marks, which belong to the preceding kana. */
const KANA_VOICING_MARKS = '\\u3099\\u309A\\uFF9E\\uFF9F';

const WORD_PATTERN = new RegExp(
  `[${CJK_CHARACTERS}]|[^\\s${CJK_CHARACTERS}${CJK_PUNCTUATION}${KANA_VOICING_MARKS}]+`,
  'gu',
);

/** Counts each CJK character, and each token between whitespace, CJK characters and punctuation. */
export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}

/** Common characters that no word spans, so the text on each side can be counted separately. */
const WORD_SEPARATORS = [' ', '\n', '。'];

/** Returns `countWords(next) - countWords(previous)`, counting only around the edited range. */
export function countWordChange(previous: string, next: string): number {
  const { prefixLength, suffixLength } = measureUnchangedEnds(previous, next);
  const prefix = next.slice(0, prefixLength);
  const suffix = next.slice(next.length - suffixLength);
  const start = Math.max(...WORD_SEPARATORS.map((separator) => prefix.lastIndexOf(separator))) + 1;
  const suffixIndexes = WORD_SEPARATORS.map((separator) => suffix.indexOf(separator));
  const tailLength =
    suffixLength - Math.min(suffixLength, ...suffixIndexes.filter((index) => index >= 0));
  const countEditedWords = (text: string) =>
    countWords(text.slice(start, text.length - tailLength));
  return countEditedWords(next) - countEditedWords(previous);
}
