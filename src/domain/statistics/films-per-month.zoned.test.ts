import fc from 'fast-check';

import { createFilmFixture } from '@test/support/record-fixtures';

import {
  calculateAverageRating,
  calculateFilmsPerMonth,
  findLatestBucketWithFilms,
} from './films-per-month';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

// The expected values use integer arithmetic only, independently of dayjs and the time zone.
interface Day {
  /** Months since January of year 0. */
  monthIndex: number;
  day: number;
}

function countDaysInMonth(monthIndex: number): number {
  if (monthIndex % 12 === 1) return Math.floor(monthIndex / 12) % 4 === 0 ? 29 : 28;
  return [3, 5, 8, 10].includes(monthIndex % 12) ? 30 : 31;
}

function formatDay({ monthIndex, day }: Day): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  return `${Math.floor(monthIndex / 12)}-${padNumber((monthIndex % 12) + 1)}-${padNumber(day)}`;
}

/** Favours month ends, and Februaries of 2023 to 2029, which include two leap days. */
const dayArbitrary = fc
  .record({
    year: fc.integer({ min: 2023, max: 2029 }),
    month: fc.oneof(fc.constant(1), fc.integer({ min: 0, max: 11 })),
    day: fc.constantFrom(1, 2, 15, 28, 29, 30, 31),
  })
  .map(({ year, month, day }): Day => {
    const monthIndex = year * 12 + month;
    return { monthIndex, day: Math.min(day, countDaysInMonth(monthIndex)) };
  });

const scenarioArbitrary = fc
  .record({
    days: fc.array(dayArbitrary, { maxLength: 60, size: 'max' }),
    today: dayArbitrary,
    pageIndex: fc.nat(2),
  })
  .map((scenario) => ({
    ...scenario,
    lastMonthIndex: scenario.today.monthIndex - 12 * scenario.pageIndex,
    actual: calculateFilmsPerMonth(
      [createFilmFixture({ status: 'want' }), ...createWatchedFilms(scenario.days.map(formatDay))],
      formatDay(scenario.today),
      scenario.pageIndex,
    ),
  }));

function createWatchedFilms(dates: string[]) {
  return dates.map((watchedOn, index) =>
    createFilmFixture({ status: index % 2 ? 'watched' : 'rewatch', watchedOn }),
  );
}

describe('calculateFilmsPerMonth', () => {
  it('fills twelve months with the same counts as an independent tally', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ days, lastMonthIndex, actual }) => {
        const expected = Array.from({ length: 12 }, (_, index) => lastMonthIndex - 11 + index).map(
          (monthIndex) => [
            formatDay({ monthIndex, day: 1 }).slice(0, 7),
            days.filter((day) => day.monthIndex === monthIndex).length,
          ],
        );

        expect(actual.buckets.map(({ month, films }) => [month, films.length])).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('compares with the same span a year earlier, cut at the same day', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ days, today, pageIndex, lastMonthIndex, actual }) => {
        const lastDay = pageIndex === 0 ? today.day : 31;
        const ages = days.map(({ monthIndex, day }) => ({
          monthsAgo: lastMonthIndex - monthIndex,
          day,
        }));
        const currentCount = ages.filter(
          ({ monthsAgo }) => monthsAgo >= 0 && monthsAgo < 12,
        ).length;
        const earlierCount = ages.filter(
          ({ monthsAgo, day }) =>
            (monthsAgo > 12 && monthsAgo < 24) || (monthsAgo === 12 && day <= lastDay),
        ).length;

        expect(actual.yearOnYearChange).toBe(
          earlierCount === 0 ? null : currentCount - earlierCount,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has an earlier page exactly when a film precedes the first month', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ days, lastMonthIndex, actual }) => {
        expect(actual.hasEarlierFilms).toBe(
          days.some((day) => day.monthIndex < lastMonthIndex - 11),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('findLatestBucketWithFilms skips later months without films', () => {
  const { buckets } = calculateFilmsPerMonth(
    createWatchedFilms(['2026-03-01', '2026-11-30']),
    '2027-01-10',
    0,
  );

  expect(findLatestBucketWithFilms(buckets)?.month).toBe('2026-11');
});

it.each([
  { ratings: [0, 8], expected: 4 },
  { ratings: [null, 8], expected: 8 },
  { ratings: [8, 8.5], expected: 8.3 },
  { ratings: [null], expected: null },
])('calculateAverageRating of $ratings is $expected', ({ ratings, expected }) => {
  expect(calculateAverageRating(ratings.map((rating) => createFilmFixture({ rating })))).toBe(
    expected,
  );
});
