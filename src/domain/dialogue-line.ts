import { z } from 'zod';

import {
  createEnumSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  tagsSchema,
  updatedRecordShape,
} from './field-schemas';

export const DIALOGUE_KINDS = ['excerpt', 'rewrite', 'original'] as const;
export type DialogueKind = (typeof DIALOGUE_KINDS)[number];

export const DIALOGUE_KIND_LABELS: Record<DialogueKind, string> = {
  excerpt: 'Excerpt',
  rewrite: 'Rewrite',
  original: 'Original',
};

const DIALOGUE_TEXT_MAX_LENGTH = 2_000;

export const dialogueLineFieldsSchema = z.object({
  kind: createEnumSchema('kind', DIALOGUE_KINDS),
  text: createRequiredTextSchema('line', DIALOGUE_TEXT_MAX_LENGTH),
  speaker: createOptionalTextSchema('speaker'),
  filmId: createOptionalTextSchema('film'),
  parentId: createOptionalTextSchema('parent line'),
  projectId: createOptionalTextSchema('project'),
  tags: tagsSchema,
});

/** A stored line. It may lack the link that its kind needs, because deletes clear links. */
export const dialogueLineSchema = dialogueLineFieldsSchema
  .extend(updatedRecordShape)
  .refine((line) => line.kind === 'rewrite' || line.parentId === null, {
    error: 'Only a rewrite can have a parent line.',
    path: ['parentId'],
  });

export type DialogueLineFields = z.output<typeof dialogueLineFieldsSchema>;
export type DialogueLine = z.output<typeof dialogueLineSchema>;
