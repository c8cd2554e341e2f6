import { z } from 'zod';

import {
  createdRecordShape,
  createNameListSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  LONG_TEXT_MAX_LENGTH,
  SHORT_TEXT_MAX_LENGTH,
} from './field-schemas';

export const projectFieldsSchema = z.object({
  name: createRequiredTextSchema('name'),
  description: createOptionalTextSchema('description', LONG_TEXT_MAX_LENGTH),
  collaborators: createNameListSchema('collaborator', SHORT_TEXT_MAX_LENGTH),
});

export const projectSchema = projectFieldsSchema.extend(createdRecordShape);

export type ProjectFields = z.output<typeof projectFieldsSchema>;
export type Project = z.output<typeof projectSchema>;
