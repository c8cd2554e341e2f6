import { test } from '../support/preview-test';

test('sample notebook', async ({ preview, capture }) => {
  await preview.launch();
  await capture('home');
  await preview.press('Earlier year');
  await capture('home-earlier-year');
  await preview
    .getButton('Materials by category')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('home-counts');
  await preview.scrollBy(2000);
  await capture('home-end');
});

test('empty notebook', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'empty' });
  await capture('home-empty');
  await preview.scrollBy(2000);
  await capture('home-empty-end');
});

test('one film', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'empty' });
  await preview.press('Start by adding a film');
  await preview.enterText('Title', 'Night Harbour');
  await preview.choose('Watched');
  await preview.press('Save');
  await preview.getButton('Watched: 1 film').waitFor();
  await capture('home-one-film');
  await preview.choose(/: 0 films$/);
  await capture('home-month-without-films');
});
