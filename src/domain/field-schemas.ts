import { z } from 'zod';

import { formatNumber, hasDuplicateNames, isWithinLength, removeNullCharacters } from './text';

// Messages are shown beside form fields and, after the record's name, in import errors.

export const SHORT_TEXT_MAX_LENGTH = 120;
export const LONG_TEXT_MAX_LENGTH = 10_000;
const TAG_MAX_LENGTH = 30;
const TAG_MAX_COUNT = 20;

export function formatLengthMessage(label: string, maxLength: number): string {
  return `The ${label} must be ${formatNumber(maxLength)} characters or fewer.`;
}

function createTextSchema(label: string, maxLength: number) {
  return z
    .string({
      error: ({ input }) =>
        input == null ? `The ${label} can’t be empty.` : `The ${label} must be text.`,
    })
    .overwrite((text) => removeNullCharacters(text).trim())
    .refine((text) => isWithinLength(text, maxLength), formatLengthMessage(label, maxLength));
}

export function createRequiredTextSchema(label: string, maxLength = SHORT_TEXT_MAX_LENGTH) {
  return createTextSchema(label, maxLength).min(1, `The ${label} can’t be empty.`);
}

/** Accepts absent, null and blank input, all of which parse to null. */
export function createOptionalTextSchema(label: string, maxLength = SHORT_TEXT_MAX_LENGTH) {
  return createTextSchema(label, maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** Wraps `schema` so that absent and null input both parse to null. */
export function createOptionalSchema<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

export function createEnumSchema<const Values extends readonly string[]>(
  label: string,
  values: Values,
) {
  return z.enum(values, `The ${label} must be one of: ${values.join(', ')}.`);
}

export function createOptionalDateSchema(label: string) {
  return createOptionalSchema(z.iso.date(`The ${label} must be a real date, as YYYY-MM-DD.`));
}

/** Parses to a UTC ISO string, so that timestamps order correctly as text. */
function createTimestampSchema(label: string) {
  return (
    z.iso
      .datetime({ offset: true, error: `The ${label} must be a date and time with a time zone.` })
      .transform((timestamp) => new Date(timestamp).toISOString())
      // An offset can move the UTC time outside the four-digit years, which this schema rejects.
      .pipe(z.iso.datetime(`The ${label} must be between the years 0 and 9999.`))
  );
}

/** A list of names that are unique ignoring case. Absent and null input parse to an empty list. */
export function createNameListSchema(label: string, maxLength: number) {
  return z
    .array(createRequiredTextSchema(label, maxLength), `The ${label}s must be a list.`)
    .refine((names) => !hasDuplicateNames(names), `Each ${label} can appear only once.`)
    .nullish()
    .transform((names) => names ?? []);
}

export const tagsSchema = createNameListSchema('tag', TAG_MAX_LENGTH).refine(
  (tags) => tags.length <= TAG_MAX_COUNT,
  `There can be at most ${TAG_MAX_COUNT} tags.`,
);

export const createdRecordShape = {
  id: createRequiredTextSchema('id'),
  createdAt: createTimestampSchema('creation time'),
};

export const updatedRecordShape = {
  ...createdRecordShape,
  updatedAt: createTimestampSchema('time of the last change'),
};
