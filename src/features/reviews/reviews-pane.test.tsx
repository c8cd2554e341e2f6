import { fireEvent, screen } from '@testing-library/react-native';

import { createFilmFixture, createReviewFixture } from '@test/support/record-fixtures';
import {
  advanceTime,
  choose,
  enterText,
  openTab,
  press,
  renderApp,
} from '@test/support/render-app';

const film = createFilmFixture({ title: 'Amélie', year: 2001 });
const reviews = [
  createReviewFixture({ title: 'Green and red', filmId: film.id, body: 'Paris, repainted.' }),
  createReviewFixture({ title: 'Sodium light', status: 'finished', tags: ['noir'] }),
];

async function openReviews() {
  const device = await renderApp({ films: [film], reviews });
  await openTab('Writing');
  return device;
}

function listVisibleTitles(): string[] {
  return reviews.map(({ title }) => title).filter((title) => screen.queryByText(title));
}

async function searchReviews(query: string) {
  await press('Search');
  await enterText('Search by title, film or tag', query);
}

async function chooseFromMenu(itemLabel: string) {
  fireEvent(screen.getByRole('button', { name: /^Green and red/ }), 'longPress');
  await press(itemLabel);
}

it('opens the writer from the empty state', async () => {
  await renderApp();
  await openTab('Writing');

  await press('Write a review');

  expect(screen.getByLabelText('Review')).toBeVisible();
});

it('totals the reviews and their words', async () => {
  await openReviews();

  expect(screen.getByText('2 reviews · 7 words')).toBeVisible();
});

it('shows the title, film, status, word count and last edit of a review', async () => {
  await openReviews();

  expect(
    screen.getByLabelText(/^Green and red, Amélie, Draft, 2 words · \d Jan 2026/),
  ).toBeVisible();
});

it('filters by status', async () => {
  await openReviews();

  await choose('Finished, 1');

  expect(listVisibleTitles()).toEqual(['Sodium light']);
});

it.each([
  ['title', 'SODIUM', 'Sodium light'],
  ['film', 'amelie', 'Green and red'],
  ['tag', '#noir', 'Sodium light'],
])('searches by %s', async (_field, query, expectedTitle) => {
  await openReviews();

  await searchReviews(query);

  expect(listVisibleTitles()).toEqual([expectedTitle]);
});

it('clears a search that matches nothing', async () => {
  await openReviews();
  await searchReviews('zeppelin');

  await press('Clear filters');

  expect(listVisibleTitles()).toHaveLength(2);
});

it('marks a review as finished and keeps its body', async () => {
  await openReviews();

  await chooseFromMenu('Mark as finished');

  expect(screen.getByLabelText(/^Green and red, Amélie, Finished, 2 words/)).toBeVisible();
});

it('keeps the time of the last edit current', async () => {
  await openReviews();
  await chooseFromMenu('Mark as finished');

  await advanceTime(2 * 60_000);

  expect(screen.getByText('2 words · 2 minutes ago')).toBeVisible();
});

it('shares a review as text', async () => {
  const device = await openReviews();

  await chooseFromMenu('Share as text');

  expect(new TextDecoder().decode(device.sharedFiles[0]?.bytes)).toBe(
    'Green and red\nAmélie (2001)\n\nParis, repainted.\n',
  );
});

it('deletes a review after confirmation', async () => {
  await openReviews();

  await chooseFromMenu('Delete');
  await press('Delete review');

  expect(listVisibleTitles()).toEqual(['Sodium light']);
});

it('shows a new review that the earlier search and chip would hide', async () => {
  await openReviews();
  await choose('Finished, 1');
  await searchReviews('sodium');

  await press('New review');
  await enterText('Title', 'Blue');
  await press('Back');

  expect(await screen.findByRole('button', { name: /^Blue, Draft/ })).toBeVisible();
});

it('closes the search when Home replaces the filter', async () => {
  await openReviews();
  await searchReviews('sodium');
  await openTab('Home');

  await press('Reviews: 2');

  expect(screen.getByRole('radio', { name: 'Reviews' })).toBeChecked();
});

it('does not offer to add a film whose title is already stored', async () => {
  await openReviews();
  await press('New review');
  await press('Link a film');

  await enterText('Search or add a film', 'amélie ');

  expect(screen.queryByRole('button', { name: /^Add “/ })).toBeNull();
});
