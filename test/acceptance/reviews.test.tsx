import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  openTab,
  press,
  renderApp,
  restartApp,
} from '@test/support/render-app';

it('acceptance 6: text typed 2 s before the app is killed is there, with its word count', async () => {
  const body = 'The lamps do the talking. 你好';
  const device = await renderApp();
  await openTab('Writing');
  await press('New review');
  await enterText('Review', body);
  await advanceTime(2_000);

  await restartApp(device);
  await openTab('Writing');
  await press(/^Untitled review, Draft, 7 words/);

  expect(screen.getByLabelText('Review')).toHaveDisplayValue(body);
  expect(screen.getByText('7 words')).toBeVisible();
});
