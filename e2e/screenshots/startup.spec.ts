import { test } from '../support/preview-test';

test('loading', async ({ preview, capture }) => {
  await preview.load({ notebook: 'empty', database: 'slow' });
  await preview.page.getByRole('progressbar').waitFor();
  await capture('startup-loading');
});

test('start-up error', async ({ preview, capture }) => {
  await preview.load({ notebook: 'empty', database: 'unopenable' });
  await preview.getButton('Try again').waitFor();
  await capture('startup-error');
});
