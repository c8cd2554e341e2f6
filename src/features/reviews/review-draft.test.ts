import { type Review, summarizeReview } from '@/domain/review';
import { createReviewFixture } from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

import { createNewDraft, createStoredDraft } from './review-draft';

async function openNewDraft() {
  const { actions, device } = await openTestNotebook();
  return { device, draft: createNewDraft(null, actions) };
}

async function openStoredDraft(overrides: Partial<Review> = {}) {
  const review = createReviewFixture(overrides);
  const { actions, device } = await openTestNotebook({ reviews: [review] });
  return { device, draft: createStoredDraft(summarizeReview(review), review.body, actions) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('a new review', () => {
  it('is created once by overlapping saves', async () => {
    const { draft, device } = await openNewDraft();

    draft.setBody('One');
    const firstSave = draft.flush();
    await Promise.resolve();
    draft.setBody('One two');
    await Promise.all([firstSave, draft.flush()]);

    expect((await device.readStoredState()).reviews).toMatchObject([{ excerpt: 'One two' }]);
  });

  it('is saved as "Untitled review" when it has only a body', async () => {
    const { draft, device } = await openNewDraft();

    draft.setBody('Rain.');
    await draft.flush();

    expect((await device.readStoredState()).reviews).toMatchObject([{ title: 'Untitled review' }]);
  });

  it('is not stored without a title or a body', async () => {
    const { draft, device } = await openNewDraft();

    draft.setDetails({ status: 'finished' });
    draft.setBody(' \n');
    await draft.flush();

    expect((await device.readStoredState()).reviews).toEqual([]);
  });

  it('is discarded when its saved text is erased', async () => {
    const { draft, device } = await openNewDraft();
    draft.setBody('Rain.');
    await draft.flush();

    draft.setBody('');
    await draft.flush();

    expect((await device.readStoredState()).reviews).toEqual([]);
  });
});

describe('a stored review', () => {
  it('is kept when its text is erased', async () => {
    const { draft, device } = await openStoredDraft();

    draft.setTitle('');
    draft.setBody('');
    await draft.flush();

    expect((await device.readStoredState()).reviews).toMatchObject([{ title: 'Untitled review' }]);
  });

  it('saves the body under the previous title while the title is too long', async () => {
    const { draft, device } = await openStoredDraft({ title: 'Blue' });

    draft.setTitle('a'.repeat(121));
    draft.setBody('Rewritten.');
    await draft.flush();

    expect((await device.readStoredState()).reviews).toMatchObject([
      { title: 'Blue', excerpt: 'Rewritten.' },
    ]);
  });

  it('accepts 100,000 code points', async () => {
    const { draft } = await openStoredDraft();

    expect(draft.setBody('𠮷'.repeat(100_000))).toBe(true);
  });

  it('keeps its body when an edit exceeds 100,000 characters', async () => {
    const { draft } = await openStoredDraft({ body: 'Rain.' });

    draft.setBody('a'.repeat(100_001));

    expect(draft.getFields().body).toBe('Rain.');
  });
});

describe('deleteReview', () => {
  it('cancels a scheduled save', async () => {
    const { draft, device } = await openNewDraft();
    draft.setBody('Rain.');

    await draft.deleteReview();
    await jest.advanceTimersByTimeAsync(10_000);

    expect((await device.readStoredState()).reviews).toEqual([]);
  });

  it('deletes the review that a save in progress creates', async () => {
    const { draft, device } = await openNewDraft();
    draft.setBody('Rain.');
    void draft.flush();
    await Promise.resolve();

    await draft.deleteReview();

    expect((await device.readStoredState()).reviews).toEqual([]);
  });

  it('resumes saving when the delete fails', async () => {
    const { draft, device } = await openStoredDraft();
    draft.setBody('Rewritten.');
    device.isDiskFull = true;
    await expect(draft.deleteReview()).rejects.toThrow();

    device.isDiskFull = false;
    await jest.advanceTimersByTimeAsync(1_000);

    expect((await device.readStoredState()).reviews).toMatchObject([{ excerpt: 'Rewritten.' }]);
  });
});
