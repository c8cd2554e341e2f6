import dayjs from 'dayjs';

import { countWhere, groupBy, sumValues } from '../collections';
import {
  addMonths,
  type DateRange,
  getMonthRange,
  type LocalDate,
  type LocalMonth,
  toLocalDate,
  toMonth,
} from '../dates';
import type { Film } from '../film';
import { isWatchedInRange } from '../film-list';

const MONTHS_PER_PAGE = 12;

export interface MonthBucket {
  month: LocalMonth;
  films: readonly Film[];
}

export interface FilmsPerMonth {
  range: DateRange;
  /** Twelve consecutive months, oldest first, including those without films. */
  buckets: MonthBucket[];
  filmCount: number;
  /** `filmCount` minus the count for the same span a year earlier; null when that span is empty. */
  yearOnYearChange: number | null;
  hasEarlierFilms: boolean;
}

/** Returns `range` a year earlier. When `range` runs past `today`, it is cut at that day first. */
function getComparisonRange(range: DateRange, today: LocalDate): DateRange {
  const earlierRange = getMonthRange(
    addMonths(toMonth(range.from), -MONTHS_PER_PAGE),
    addMonths(toMonth(range.to), -MONTHS_PER_PAGE),
  );
  if (range.to < today) return earlierRange;
  return { ...earlierRange, to: toLocalDate(dayjs(today).subtract(1, 'year')) };
}

/** `pageIndex` 0 ends with the month of `today`; each further page ends twelve months earlier. */
export function calculateFilmsPerMonth(
  films: readonly Film[],
  today: LocalDate,
  pageIndex: number,
): FilmsPerMonth {
  const lastMonth = addMonths(toMonth(today), -pageIndex * MONTHS_PER_PAGE);
  const firstMonth = addMonths(lastMonth, 1 - MONTHS_PER_PAGE);
  const range = getMonthRange(firstMonth, lastMonth);
  const filmsInRange = films.filter((film) => isWatchedInRange(film, range));
  const filmsByMonth = groupBy(filmsInRange, ({ watchedOn }) => watchedOn && toMonth(watchedOn));
  const comparisonRange = getComparisonRange(range, today);
  const comparisonCount = countWhere(films, (film) => isWatchedInRange(film, comparisonRange));

  return {
    range,
    buckets: Array.from({ length: MONTHS_PER_PAGE }, (_, index) => {
      const month = addMonths(firstMonth, index);
      return { month, films: filmsByMonth.get(month) ?? [] };
    }),
    filmCount: filmsInRange.length,
    yearOnYearChange: comparisonCount === 0 ? null : filmsInRange.length - comparisonCount,
    hasEarlierFilms: films.some(({ watchedOn }) => watchedOn !== null && watchedOn < range.from),
  };
}

export function findLatestBucketWithFilms(
  buckets: readonly MonthBucket[],
): MonthBucket | undefined {
  return buckets.filter((bucket) => bucket.films.length > 0).at(-1);
}

/** Returns the mean rating to one decimal place, or null when none of `films` is rated. */
export function calculateAverageRating(films: readonly Film[]): number | null {
  const ratings = films.flatMap((film) => film.rating ?? []);
  if (ratings.length === 0) return null;
  return Math.round((sumValues(ratings) * 10) / ratings.length) / 10;
}
