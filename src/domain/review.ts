import { z } from 'zod';

import {
  createEnumSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  formatLengthMessage,
  tagsSchema,
  updatedRecordShape,
} from './field-schemas';
import type { Film } from './film';
import { isWithinLength, removeNullCharacters } from './text';
import { countWords } from './word-count';

export const REVIEW_STATUSES = ['draft', 'finished'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export const REVIEW_STATUS_LABELS: Record<ReviewStatus, string> = {
  draft: 'Draft',
  finished: 'Finished',
};

export const REVIEW_BODY_MAX_LENGTH = 100_000;
export const UNTITLED_REVIEW_TITLE = 'Untitled review';
export const REVIEW_OUTLINE = '## Narrative structure\n\n\n## Colour\n';
/** The backup's JSON parser drops a leading U+FEFF, so a stored one would not survive import. */
const LEADING_BYTE_ORDER_MARKS = /^\uFEFF+/;
const EXCERPT_SOURCE_LENGTH = 2_000;
const EXCERPT_MAX_LENGTH = 160;

export const reviewFieldsSchema = z.object({
  title: createRequiredTextSchema('title'),
  filmId: createOptionalTextSchema('film'),
  // The body is not trimmed: its whitespace is Markdown structure and the writer's position.
  body: z
    .string('The review must be text.')
    .overwrite((body) => removeNullCharacters(body).replace(LEADING_BYTE_ORDER_MARKS, ''))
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

/** Returns `typedTitle` on one line. A paste can bring line breaks into the title input. */
export function normalizeReviewTitle(typedTitle: string): string {
  return removeNullCharacters(typedTitle)
    .replace(/[\r\n]+/g, ' ')
    .trim();
}

/** Returns why `typedTitle` cannot be saved. A blank one can, as `UNTITLED_REVIEW_TITLE`. */
export function getReviewTitleError(typedTitle: string): string | undefined {
  const title = normalizeReviewTitle(typedTitle) || UNTITLED_REVIEW_TITLE;
  return reviewFieldsSchema.shape.title.safeParse(title).error?.issues[0]?.message;
}

/** Returns the plain text that "Share as text" sends. The body keeps its Markdown. */
export function formatReviewText(
  { title, body, tags }: Pick<ReviewFields, 'title' | 'body' | 'tags'>,
  film: Pick<Film, 'title' | 'year'> | undefined,
): string {
  const filmLine = film && (film.year === null ? film.title : `${film.title} (${film.year})`);
  const heading = filmLine ? `${title}\n${filmLine}` : title;
  const tagLine = tags.length > 0 && `Tags: ${tags.join(', ')}`;
  return `${[heading, body.trim(), tagLine].filter(Boolean).join('\n\n')}\n`;
}
