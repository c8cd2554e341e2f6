import { createReviewFixture } from '@test/support/record-fixtures';

import {
  formatReviewText,
  getReviewTitleError,
  normalizeReviewTitle,
  summarizeReview,
} from './review';

describe('summarizeReview', () => {
  it.each([
    ['headings', '## Colour\nRed is rationed.', 'Red is rationed.'],
    ['emphasis markers', 'A **bold** and _quiet_ film', 'A bold and quiet film'],
    ['quote and list markers', '> One\n\n- two', 'One two'],
  ])('omits %s from the excerpt', (_name, body, expectedExcerpt) => {
    expect(summarizeReview(createReviewFixture({ body })).excerpt).toBe(expectedExcerpt);
  });

  it('ends a long excerpt on a whole code point', () => {
    const { excerpt } = summarizeReview(createReviewFixture({ body: '𠮷'.repeat(500) }));

    expect(excerpt).toBe('𠮷'.repeat(160));
  });
});

describe('review titles', () => {
  it('joins pasted lines', () => {
    expect(normalizeReviewTitle(' Sodium\r\nlight ')).toBe('Sodium light');
  });

  it.each(['', '𠮷'.repeat(120)])('accepts title %#', (title) => {
    expect(getReviewTitleError(title)).toBeUndefined();
  });

  it('rejects 121 characters', () => {
    expect(getReviewTitleError('a'.repeat(121))).toBe('The title must be 120 characters or fewer.');
  });
});

describe('formatReviewText', () => {
  it('lists the title, film, body and tags', () => {
    const review = { title: 'Blue', body: 'Cold.\n', tags: ['colour', 'crime'] };

    expect(formatReviewText(review, { title: 'Heat', year: 1995 })).toBe(
      'Blue\nHeat (1995)\n\nCold.\n\nTags: colour, crime\n',
    );
  });

  it('omits the parts that are absent', () => {
    expect(formatReviewText({ title: 'Blue', body: '', tags: [] }, undefined)).toBe('Blue\n');
  });
});
