import { z } from 'zod';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  LONG_TEXT_MAX_LENGTH,
  updatedRecordShape,
} from './field-schemas';
import { hasTimecodeFormat, parseTimecode } from './timecode';

const timecodeSchema = createOptionalTextSchema('timecode')
  .refine((text) => text === null || hasTimecodeFormat(text), {
    error: 'The timecode must look like 1:02:03 or 2:03.',
    abort: true,
  })
  .refine(
    (text) => text === null || parseTimecode(text) !== null,
    'The timecode’s minutes and seconds go up to 59.',
  )
  .transform((text) => (text === null ? null : parseTimecode(text)));

export const materialFieldsSchema = z.object({
  title: createRequiredTextSchema('title'),
  categoryId: createOptionalTextSchema('category'),
  filmId: createOptionalTextSchema('film'),
  timecode: timecodeSchema,
  shotType: createOptionalTextSchema('shot type'),
  note: createOptionalTextSchema('note', LONG_TEXT_MAX_LENGTH),
});

/** A stored material. `imageUri` is a file name relative to the image directory. */
export const materialSchema = materialFieldsSchema.extend({
  ...updatedRecordShape,
  imageUri: createRequiredTextSchema('image'),
});

export type MaterialFields = z.output<typeof materialFieldsSchema>;
export type Material = z.output<typeof materialSchema>;

/** An absent key matches every material. `categoryId: null` matches Uncategorised. */
export interface MaterialFilter {
  categoryId?: string | null;
  filmId?: string;
}

export function matchesMaterialFilter(material: Material, filter: MaterialFilter): boolean {
  return (
    (filter.categoryId === undefined || material.categoryId === filter.categoryId) &&
    (filter.filmId === undefined || material.filmId === filter.filmId)
  );
}
