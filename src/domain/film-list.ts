import { type DateRange, isInRange } from './dates';
import type { Film, FilmStatus } from './film';
import { compareNames, compareStrings } from './text';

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

// Descending orders replace null with a value below the valid range, so missing values sort last.
const FILM_COMPARATORS: Record<FilmSortOrder, (left: Film, right: Film) => number> = {
  added: (left, right) => compareStrings(right.createdAt, left.createdAt),
  title: (left, right) => compareNames(left.title, right.title),
  year: (left, right) => (right.year ?? -1) - (left.year ?? -1),
  rating: (left, right) => (right.rating ?? -1) - (left.rating ?? -1),
  watchedOn: (left, right) => compareStrings(right.watchedOn ?? '', left.watchedOn ?? ''),
};

export function sortFilms(films: readonly Film[], sortOrder: FilmSortOrder): Film[] {
  return [...films].sort(FILM_COMPARATORS[sortOrder]);
}
