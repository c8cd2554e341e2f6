import { createReviewFixture } from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

describe('saveReview', () => {
  it('stores the word count of the body', async () => {
    const { actions, device } = await openTestNotebook();

    await actions.saveReview(null, createReviewFixture({ body: '你好 world' }));

    expect((await device.readStoredState()).reviews).toMatchObject([{ wordCount: 3 }]);
  });

  it('keeps the whitespace of the body', async () => {
    const { actions } = await openTestNotebook();
    const body = '\n  Indented.  \n\n';

    const { id } = await actions.saveReview(null, createReviewFixture({ body }));

    expect(await actions.loadReviewBody(id)).toBe(body);
  });

  it('moves an edited review to the top', async () => {
    const [older, newer] = [createReviewFixture(), createReviewFixture()];
    const { actions, store } = await openTestNotebook({ reviews: [older, newer] });

    await actions.saveReview(older.id, older);

    expect(store.getState().reviews.map(({ id }) => id)).toEqual([older.id, newer.id]);
  });

  it('rejects a body of 100,001 characters', async () => {
    const { actions } = await openTestNotebook();
    const fields = createReviewFixture({ body: 'a'.repeat(100_001) });

    await expect(actions.saveReview(null, fields)).rejects.toThrow('100,000 characters');
  });

  it('leaves the list unchanged when the write fails', async () => {
    const { actions, device, store } = await openTestNotebook();
    device.isDiskFull = true;

    await expect(actions.saveReview(null, createReviewFixture())).rejects.toThrow();

    expect(store.getState().reviews).toEqual([]);
  });

  it('does not recreate a deleted review', async () => {
    const review = createReviewFixture();
    const { actions, device } = await openTestNotebook({ reviews: [review] });
    await actions.deleteReview(review.id);

    await expect(actions.saveReview(review.id, review)).rejects.toThrow();

    expect((await device.readStoredState()).reviews).toEqual([]);
  });
});

describe('loadReviewBody', () => {
  it('waits for a save in progress', async () => {
    const review = createReviewFixture();
    const { actions } = await openTestNotebook({ reviews: [review] });

    void actions.saveReview(review.id, { ...review, body: 'Rewritten.' });

    expect(await actions.loadReviewBody(review.id)).toBe('Rewritten.');
  });

  it('rejects an unknown id', async () => {
    const { actions } = await openTestNotebook();

    await expect(actions.loadReviewBody('missing')).rejects.toThrow('No review has id missing');
  });
});
