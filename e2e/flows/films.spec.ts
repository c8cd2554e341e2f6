import { formatDate, getToday } from '../../src/domain/dates';
import type { Preview } from '../support/preview';
import { expect, test } from '../support/preview-test';

async function addRatedFilm(preview: Preview) {
  await preview.launch({ notebook: 'empty' });
  await preview.press('Start by adding a film');
  await preview.enterText('Title', 'Night Harbour');
  await preview.choose('Watched');
  await preview.setSlider('Rating', 0.8);
  await preview.press('Save');
  await preview.press('Watched: 1 film');
}

test('acceptance 1: a fresh install shows zero counts, empty charts and the start button', async ({
  preview,
}) => {
  await preview.launch({ notebook: 'empty' });

  const expectedButtons = [
    'Want: 0 films',
    'Watched: 0 films',
    'Rewatch: 0 films',
    'Reviews: 0',
    'Dialogue: 0 lines',
    'Materials: 0',
    'Tasks: 0 open',
    'Start by adding a film',
  ];
  for (const name of expectedButtons) await expect(preview.getButton(name)).toBeVisible();
  await expect(preview.getText(/Mark a film as watched/)).toBeVisible();
  await expect(preview.getText(/Save a still and give it a category/)).toBeVisible();
});

test('acceptance 2: a film added as Watched is dated today, listed and counted', async ({
  preview,
}) => {
  await preview.launch({ notebook: 'empty' });
  await preview.openTab('Collection');

  await preview.press('Add film');
  await preview.getInput('Title').pressSequentially('Night Harbour');
  await preview.choose('Watched');
  await preview.press('Save');

  await preview.choose('Watched, 1');
  await expect(
    preview.getButton(`Night Harbour · Watched · ${formatDate(getToday())}`),
  ).toBeVisible();
  await preview.openTab('Home');
  await expect(preview.getButton('Watched: 1 film')).toBeVisible();
});

test('acceptance 3: changing a rated film to Want clears its rating and date', async ({
  preview,
}) => {
  await addRatedFilm(preview);
  await preview.press(/Rated 8 out of 10$/);

  await preview.choose('Want');
  await preview.getButton('Undo').waitFor();

  await preview.restart();
  await preview.press('Want: 1 film');
  await expect(preview.getButton('Night Harbour · Want')).toBeVisible();
});

test('a swipe changes the status, and Undo restores the rating', async ({ preview }) => {
  await addRatedFilm(preview);
  await preview.choose('All, 1');

  await preview.swipeLeft(preview.getButton(/^Night Harbour · /));
  await preview.press('Move to Want');
  await expect(preview.getButton('Night Harbour · Want')).toBeVisible();
  await preview.press('Undo');

  await expect(preview.getButton(/^Night Harbour · Watched .* Rated 8 out of 10$/)).toBeVisible();
});

test('acceptance 10: offline, Look up is disabled with its hint and a typed film saves', async ({
  preview,
}) => {
  await preview.launch({ notebook: 'empty', network: 'offline' });

  await preview.press('Start by adding a film');

  await expect(preview.getButton('Look up')).toBeDisabled();
  await expect(preview.getText('Lookup needs a connection; enter details by hand.')).toBeVisible();
  await preview.enterText('Title', 'Night Harbour');
  await preview.press('Save');
  await expect(preview.getButton('Want: 1 film')).toBeVisible();
});

test('acceptance 11: a lookup result fills the empty fields and leaves typed ones', async ({
  preview,
}) => {
  await preview.launch({ notebook: 'empty' });
  await preview.press('Start by adding a film');
  await preview.enterText('Title', 'heat');
  await preview.enterText('Genre', 'Heist');

  await preview.press('Look up');
  await preview.press(/^Heat, 1995/);

  await expect(preview.getInput('Year')).toHaveValue('1995');
  await expect(preview.getInput('Director')).toHaveValue('Michael Mann');
  await expect(preview.getInput('Plot')).toHaveValue(/^A crew of thieves/);
  await expect(preview.getInput('Title')).toHaveValue('heat');
  await expect(preview.getInput('Genre')).toHaveValue('Heist');
});
