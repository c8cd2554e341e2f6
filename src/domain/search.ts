const NON_ASCII_PATTERN = /[^\x20-\x7E]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F]/g;

/** Equivalents that Unicode decomposition does not provide. */
const FOLDED_CHARACTERS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

/** Folds case, accents, character width and quote style. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character)
    .normalize('NFC');
}

export function parseQueryTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

export function containsAllTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

/** Returns whether every term of `query` is a substring of `text`, after normalization. */
export function matchesQuery(text: string, query: string): boolean {
  return containsAllTerms(normalizeSearchText(text), parseQueryTerms(query));
}
