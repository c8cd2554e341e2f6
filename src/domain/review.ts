import { z } from 'zod';

import {
  createEnumSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  formatLengthMessage,
  tagsSchema,
  updatedRecordShape,
} from './field-schemas';
import { isWithinLength, removeNullCharacters } from './text';
import { countWords } from './word-count';

export const REVIEW_STATUSES = ['draft', 'finished'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export const REVIEW_STATUS_LABELS: Record<ReviewStatus, string> = {
  draft: 'Draft',
  finished: 'Finished',
};

export const REVIEW_BODY_MAX_LENGTH = 100_000;
const EXCERPT_SOURCE_LENGTH = 2_000;
const EXCERPT_MAX_LENGTH = 160;

export const reviewFieldsSchema = z.object({
  title: createRequiredTextSchema('title'),
  filmId: createOptionalTextSchema('film'),
  // The body is not trimmed: its whitespace is Markdown structure and the writer's position.
  body: z
    .string('The review must be text.')
    .overwrite(removeNullCharacters)
    .refine(
      (body) => isWithinLength(body, REVIEW_BODY_MAX_LENGTH),
      formatLengthMessage('review', REVIEW_BODY_MAX_LENGTH),
    ),
  status: createEnumSchema('status', REVIEW_STATUSES),
  tags: tagsSchema,
});

export const reviewSchema = reviewFieldsSchema.extend(updatedRecordShape);

export type ReviewFields = z.output<typeof reviewFieldsSchema>;
export type Review = z.output<typeof reviewSchema>;

/** What lists show of a review. Bodies stay in the database until the writer opens one. */
export interface ReviewSummary extends Omit<Review, 'body'> {
  wordCount: number;
  excerpt: string;
}

/** Returns the opening prose of `body` on one line, without headings or Markdown markers. */
function createExcerpt(body: string): string {
  const prose = body
    .slice(0, EXCERPT_SOURCE_LENGTH)
    .replace(/^ {0,3}#{1,6}(?: .*)?$/gm, '')
    .replace(/^ {0,3}(?:>+ ?|[-*+] )/gm, '')
    .replace(/(\*{1,3})(?=\S)([^*\n]+)\1/g, '$2')
    .replace(/(^|\W)(_{1,3})(?=\S)([^_\n]+)\2(?=\W|$)/g, '$1$3')
    .replace(/\s+/g, ' ')
    .trim();
  return Array.from(prose).slice(0, EXCERPT_MAX_LENGTH).join('');
}

export function summarizeReview({ body, ...review }: Review): ReviewSummary {
  return { ...review, wordCount: countWords(body), excerpt: createExcerpt(body) };
}
