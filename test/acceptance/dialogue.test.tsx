import { screen } from '@testing-library/react-native';

import { choose, enterText, openTab, press, renderApp } from '@test/support/render-app';

it('acceptance 7: saving an Excerpt without a film shows an inline error that asks for one', async () => {
  const device = await renderApp();
  await openTab('Writing');
  await choose('Dialogue');
  await press('New line');
  await choose('Excerpt');
  await enterText('Line', 'The tide keeps better time than any man I ever married.');

  await press('Save');

  expect(
    screen.getByRole('alert', { name: 'Choose the film this line is from.' }),
  ).toBeOnTheScreen();
  expect((await device.readStoredState()).dialogueLines).toEqual([]);
});
