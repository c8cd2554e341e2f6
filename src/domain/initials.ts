// Hermes has no Intl.Segmenter, so this matches the first grapheme cluster: a flag, or a character
// with its combining marks, skin tone, tag characters and ZWJ sequence.
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;
const LEADING_PUNCTUATION_PATTERN = /^\p{P}+/u;

function getFirstGrapheme(word: string): string {
  return FIRST_GRAPHEME_PATTERN.exec(word)?.[0] ?? '';
}

function isCased(grapheme: string): boolean {
  return grapheme.toLowerCase() !== grapheme.toUpperCase();
}

/**
 * Returns the initials of the first and last word of `name`. A name that starts with an uncased
 * character (CJK, emoji) gets that character alone, since two would not fit an avatar.
 */
export function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name
    .split(/\s+/)
    .map((word) => getFirstGrapheme(word.replace(LEADING_PUNCTUATION_PATTERN, '')))
    .filter((initial) => initial !== '');
  if (firstInitial === undefined) return getFirstGrapheme(name.trim());
  if (!isCased(firstInitial)) return firstInitial;
  return `${firstInitial}${otherInitials.filter(isCased).at(-1) ?? ''}`.toUpperCase();
}
