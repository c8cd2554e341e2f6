import { z } from 'zod';

import { createdRecordShape, createRequiredTextSchema } from './field-schemas';
import { includesName } from './text';

const CATEGORY_NAME_MAX_LENGTH = 30;

const categoryNameSchema = createRequiredTextSchema('name', CATEGORY_NAME_MAX_LENGTH);

export const categorySchema = z.object({ name: categoryNameSchema, ...createdRecordShape });

export type Category = z.output<typeof categorySchema>;

/** Validates a new name for `categoryId` (null for a new category) against `categories`. */
export function createCategoryNameSchema(
  categories: readonly Category[],
  categoryId: string | null,
) {
  const otherNames = categories.filter(({ id }) => id !== categoryId).map(({ name }) => name);
  return categoryNameSchema.refine(
    (name) => !includesName(otherNames, name),
    'You already have a category with this name.',
  );
}
