import { z } from 'zod';

import { categorySchema } from '@/domain/category';
import { dialogueLineSchema } from '@/domain/dialogue-line';
import { createRequiredTextSchema } from '@/domain/field-schemas';
import { filmSchema } from '@/domain/film';
import { materialSchema } from '@/domain/material';
import type { NotebookIndex, NotebookRecords } from '@/domain/notebook';
import { projectSchema } from '@/domain/project';
import { reviewSchema } from '@/domain/review';
import { taskSchema } from '@/domain/task';

// docs/backup-format.md specifies the file that these definitions describe.

export const BACKUP_FORMAT = 'movie-notes-backup';

export const MAX_RECORD_COUNT = 200_000;
/** The limit for one record's JSON text and for one image's decoded bytes. */
export const MAX_ITEM_BYTES = 32_000_000;
export const MAX_NESTING_DEPTH = 16;

export const HEADER_KEYS = ['format', 'schemaVersion', 'exportedAt', 'settings'] as const;
export type HeaderKey = (typeof HEADER_KEYS)[number];

/** In export order, which puts a referenced record before the records that reference it. */
export const RECORD_KINDS = [
  'films',
  'categories',
  'materials',
  'reviews',
  'projects',
  'tasks',
  'dialogueLines',
] as const satisfies readonly (keyof NotebookRecords)[];
export type RecordKind = (typeof RECORD_KINDS)[number];

export const LIST_KEYS = [...RECORD_KINDS, 'images'] as const;
export type ListKey = (typeof LIST_KEYS)[number];

export const ITEM_NOUNS: Record<ListKey, string> = {
  films: 'Film',
  categories: 'Category',
  materials: 'Material',
  reviews: 'Review',
  projects: 'Project',
  tasks: 'Task',
  dialogueLines: 'Dialogue line',
  images: 'Image',
};

export const backupRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('films'), record: filmSchema }),
  z.object({ kind: z.literal('categories'), record: categorySchema }),
  z.object({ kind: z.literal('materials'), record: materialSchema }),
  z.object({ kind: z.literal('reviews'), record: reviewSchema }),
  z.object({ kind: z.literal('projects'), record: projectSchema }),
  z.object({ kind: z.literal('tasks'), record: taskSchema }),
  z.object({ kind: z.literal('dialogueLines'), record: dialogueLineSchema }),
]);
export type BackupRecord = z.output<typeof backupRecordSchema>;

export const DAMAGED_IMAGE_MESSAGE = 'The picture is damaged.';

/** `missing` is explicit, so that a damaged `data` key cannot pass for an image without a file. */
export const backupImageSchema = z
  .object({
    name: createRequiredTextSchema('name'),
    data: z.array(z.string(DAMAGED_IMAGE_MESSAGE), DAMAGED_IMAGE_MESSAGE).nullish(),
    missing: z.boolean(DAMAGED_IMAGE_MESSAGE).nullish(),
  })
  .refine(({ data, missing }) => Boolean(data) !== Boolean(missing), DAMAGED_IMAGE_MESSAGE);
export type BackupImage = z.output<typeof backupImageSchema>;

export type RecordCounts = Record<RecordKind, number>;

export function createRecordCounts(getCount: (kind: RecordKind) => number): RecordCounts {
  return {
    films: getCount('films'),
    categories: getCount('categories'),
    materials: getCount('materials'),
    reviews: getCount('reviews'),
    projects: getCount('projects'),
    tasks: getCount('tasks'),
    dialogueLines: getCount('dialogueLines'),
  };
}

export function countRecords(index: NotebookIndex): RecordCounts {
  return createRecordCounts((kind) => index[kind].length);
}

export function sumRecordCounts(counts: RecordCounts): number {
  return RECORD_KINDS.reduce((total, kind) => total + counts[kind], 0);
}
