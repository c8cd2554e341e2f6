/** Exactly 120 characters, the longest title that the app accepts. */
export const LONGEST_TITLE =
  'The Persecution and Assassination of Jean-Paul Marat as Performed by the Inmates of the Asylum of Charenton, in Two Acts';

/** Matches a row or tile whose label starts with `LONGEST_TITLE`. */
export const LONGEST_TITLE_PREFIX = new RegExp(`^${LONGEST_TITLE}`);
