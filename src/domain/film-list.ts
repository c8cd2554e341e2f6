import { type DateRange, isInRange } from './dates';
import type { Film, FilmStatus } from './film';
import { normalizeSearchText } from './search';

export interface FilmFilter {
  status: FilmStatus | null;
  watchedRange: DateRange | null;
}

export function isWatchedInRange(film: Film, range: DateRange): boolean {
  return film.watchedOn !== null && isInRange(film.watchedOn, range);
}

export function matchesFilmFilter(film: Film, { status, watchedRange }: FilmFilter): boolean {
  return (
    (status === null || film.status === status) &&
    (watchedRange === null || isWatchedInRange(film, watchedRange))
  );
}

export const FILM_SORT_ORDERS = ['added', 'title', 'year', 'rating', 'watchedOn'] as const;
export type FilmSortOrder = (typeof FILM_SORT_ORDERS)[number];

/** Enough for any number in a title to sort by value: "9" before "10". */
const NUMBER_SORT_WIDTH = 12;
const LEADING_PUNCTUATION_PATTERN = /^[\s!"'(.[¡¿«‹「『《]+/;

/** `Intl.Collator` crosses into native code for each comparison on Hermes; a key is built once. */
function toTitleSortKey(title: string): string {
  return normalizeSearchText(title)
    .replace(LEADING_PUNCTUATION_PATTERN, '')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_SORT_WIDTH, '0'));
}

// Null becomes a value below the valid range, so that missing values are last in descending order.
const SORT_KEY_GETTERS: Record<FilmSortOrder, (film: Film) => string | number> = {
  added: (film) => film.createdAt,
  title: (film) => toTitleSortKey(film.title),
  year: (film) => film.year ?? -1,
  rating: (film) => film.rating ?? -1,
  watchedOn: (film) => film.watchedOn ?? '',
};

/** Sorts titles in ascending order and everything else in descending order. Ties keep their order. */
export function sortFilms(films: readonly Film[], sortOrder: FilmSortOrder): Film[] {
  const getKey = SORT_KEY_GETTERS[sortOrder];
  const direction = sortOrder === 'title' ? 1 : -1;
  return films
    .map((film) => ({ film, key: getKey(film) }))
    .sort((left, right) =>
      left.key === right.key ? 0 : left.key < right.key ? -direction : direction,
    )
    .map(({ film }) => film);
}
