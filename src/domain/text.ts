const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Returns whether `text`, after trimming, has at most `maxLength` code points. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCodePoints(text.trim()) <= maxLength;
}

/** Removes U+0000, at which SQLite's C string interface would truncate the value. */
export function removeNullCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

/** Returns the key under which two names count as the same: case and outer spaces are ignored. */
export function toNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function includesName(names: readonly string[], name: string): boolean {
  const nameKey = toNameKey(name);
  return names.some((candidate) => toNameKey(candidate) === nameKey);
}

export function hasDuplicateNames(names: readonly string[]): boolean {
  return new Set(names.map(toNameKey)).size < names.length;
}

const countFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return countFormat.format(value);
}

/** Formats `count` with its noun: "1 film", "1,284 films". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the present `parts` with a middle dot: "1963 · Stanley Donen". */
export function joinDetails(
  parts: readonly (string | number | false | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Orders strings by UTF-16 code unit, which is chronological for ISO dates and timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Orders display names alphabetically, with embedded numbers in numeric order. */
export const compareNames = new Intl.Collator('en-GB', { numeric: true }).compare;

/** Joins `phrases` as a sentence does: "2 materials, 1 review and 3 lines". */
export function joinWithAnd(phrases: readonly string[]): string {
  if (phrases.length < 2) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}
