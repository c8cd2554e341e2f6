import { z } from 'zod';

import type { LocalDate } from './dates';
import {
  createEnumSchema,
  createOptionalDateSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  LONG_TEXT_MAX_LENGTH,
  updatedRecordShape,
} from './field-schemas';
import { toNameKey } from './text';

export const FILM_STATUSES = ['want', 'watched', 'rewatch'] as const;
export type FilmStatus = (typeof FILM_STATUSES)[number];

export const FILM_STATUS_LABELS: Record<FilmStatus, string> = {
  want: 'Want',
  watched: 'Watched',
  rewatch: 'Rewatch',
};

const MIN_YEAR = 1888;
const MAX_YEARS_AHEAD = 5;
export const MAX_RATING = 10;
export const RATING_STEP = 0.5;

const RATING_RANGE_MESSAGE = `The rating must be between 0 and ${MAX_RATING}.`;

const filmFieldsSchema = z.object({
  title: createRequiredTextSchema('title'),
  year: createOptionalSchema(
    z
      .int('The year must be a whole number.')
      .min(MIN_YEAR, `The year must be ${MIN_YEAR} or later.`),
  ),
  director: createOptionalTextSchema('director'),
  genre: createOptionalTextSchema('genre'),
  plot: createOptionalTextSchema('plot', LONG_TEXT_MAX_LENGTH),
  externalId: createOptionalTextSchema('external id'),
  status: createEnumSchema('status', FILM_STATUSES),
  rating: createOptionalSchema(
    z
      .number('The rating must be a number.')
      .min(0, RATING_RANGE_MESSAGE)
      .max(MAX_RATING, RATING_RANGE_MESSAGE)
      .multipleOf(RATING_STEP, `The rating must be in steps of ${RATING_STEP}.`),
  ),
  watchedOn: createOptionalDateSchema('watched date'),
  note: createOptionalTextSchema('note', LONG_TEXT_MAX_LENGTH),
});

/** A stored film. `posterUri` is a file name relative to the image directory. */
export const filmSchema = filmFieldsSchema
  .extend({ ...updatedRecordShape, posterUri: createOptionalTextSchema('poster') })
  .refine((film) => film.status !== 'want' || (film.rating === null && film.watchedOn === null), {
    error: 'A film you want to watch can’t have a rating or a watched date.',
    path: ['status'],
  });

export type FilmFields = z.output<typeof filmFieldsSchema>;
export type Film = z.output<typeof filmSchema>;

/** The fields that a status change affects, and that Undo restores. */
export type FilmViewing = Pick<Film, 'status' | 'rating' | 'watchedOn'>;

/** The editor's schema: the year is typed text, and its upper limit depends on `today`. */
export function createFilmFormSchema(today: LocalDate) {
  const maxYear = Number(today.slice(0, 4)) + MAX_YEARS_AHEAD;
  const typedYearSchema = z
    .string()
    .overwrite((text) => text.normalize('NFKC').trim())
    .refine(
      (text) =>
        text === '' ||
        (/^\d{4}$/.test(text) && Number(text) >= MIN_YEAR && Number(text) <= maxYear),
      `Enter a year from ${MIN_YEAR} to ${maxYear}.`,
    )
    .transform((text) => (text === '' ? null : Number(text)));
  return filmFieldsSchema.extend({ year: typedYearSchema });
}

export type FilmFormValues = z.input<ReturnType<typeof createFilmFormSchema>>;

/** Want clears `rating` and `watchedOn`; the other statuses default `watchedOn` to `today`. */
export function applyStatusRules(viewing: FilmViewing, today: LocalDate): FilmViewing {
  const { status, rating, watchedOn } = viewing;
  if (status === 'want') return { status, rating: null, watchedOn: null };
  return { status, rating, watchedOn: watchedOn ?? today };
}

export function hasSameTitleAndYear(
  left: Pick<Film, 'title' | 'year'>,
  right: Pick<Film, 'title' | 'year'>,
): boolean {
  return left.year === right.year && toNameKey(left.title) === toNameKey(right.title);
}
