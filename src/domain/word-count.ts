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
