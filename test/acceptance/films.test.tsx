import { screen } from '@testing-library/react-native';

import { createFilmFixture } from '@test/support/record-fixtures';
import { choose, enterText, openTab, press, renderApp, TODAY } from '@test/support/render-app';
import { TestDevice } from '@test/support/test-device';

it('acceptance 1: a fresh install shows zero counts, empty charts and the start button', async () => {
  await renderApp();

  const expectedButtons = [
    'Want: 0 films',
    'Watched: 0 films',
    'Rewatch: 0 films',
    'Reviews: 0',
    'Dialogue: 0 lines',
    'Materials: 0',
    'Tasks: 0 open',
    'Tasks: 0 done',
    'Start by adding a film',
  ];
  for (const name of expectedButtons)
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(screen.getByText(/Mark a film as watched/)).toBeOnTheScreen();
  expect(screen.getByText(/Save a still and give it a category/)).toBeOnTheScreen();
  expect(screen.getByText(/Plan a film as tasks/)).toBeOnTheScreen();
});

it('acceptance 2: a film added as Watched is dated today, listed and counted', async () => {
  const device = await renderApp();
  await openTab('Collection');

  await press('Add film');
  await enterText('Title', 'Night Harbour');
  await choose('Watched');
  await press('Save');

  await choose('Watched, 1');
  expect(
    screen.getByRole('button', { name: 'Night Harbour · Watched · 10 Jan 2027' }),
  ).toBeOnTheScreen();
  await openTab('Home');
  expect(screen.getByRole('button', { name: 'Watched: 1 film' })).toBeOnTheScreen();
  expect((await device.readStoredState()).films).toMatchObject([{ watchedOn: TODAY }]);
});

it('acceptance 3: changing a rated film to Want clears its rating and date', async () => {
  const device = await renderApp({
    films: [createFilmFixture({ status: 'watched', rating: 8, watchedOn: '2026-12-21' })],
  });
  await openTab('Collection');
  await press(/^Night Harbour · /);

  await press('Edit film');
  await choose('Want');
  await press('Save');

  expect(screen.queryByLabelText('Rated 8 out of 10')).toBeNull();
  expect((await device.readStoredState()).films).toMatchObject([
    { status: 'want', rating: null, watchedOn: null },
  ]);
});

it('acceptance 10: offline, Look up is disabled with its hint and a typed film saves', async () => {
  const device = new TestDevice();
  device.isOnline = false;
  await renderApp({}, device);

  await press('Start by adding a film');

  expect(screen.getByRole('button', { name: 'Look up' })).toBeDisabled();
  expect(screen.getByText('Lookup needs a connection; enter details by hand.')).toBeOnTheScreen();
  await enterText('Title', 'Night Harbour');
  await press('Save');
  expect((await device.readStoredState()).films).toMatchObject([{ title: 'Night Harbour' }]);
});

it('acceptance 11: a lookup result fills the empty fields and leaves typed ones', async () => {
  const device = await renderApp();
  await press('Start by adding a film');
  await enterText('Title', 'heat');
  await enterText('Genre', 'Heist');

  await press('Look up');
  await press(/^Heat, 1995/);

  expect(screen.getByLabelText('Director')).toHaveDisplayValue('Michael Mann');
  await press('Save');
  expect((await device.readStoredState()).films).toMatchObject([
    {
      title: 'heat',
      genre: 'Heist',
      year: 1995,
      director: 'Michael Mann',
      plot: expect.stringMatching(/^A crew of thieves/),
    },
  ]);
});
