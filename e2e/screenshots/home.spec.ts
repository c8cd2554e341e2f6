import { addCategory, SAMPLE_POSTER_PATH, startMaterial } from '../support/materials';
import { test } from '../support/preview-test';

test('sample notebook', async ({ preview, capture }) => {
  await preview.launch();
  await capture('home');
  await preview.press('Earlier year');
  await capture('home-earlier-year');
  await preview.scrollTo(preview.getButton('Materials by category'));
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

test('one film and one category', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'empty' });
  await preview.press('Start by adding a film');
  await preview.enterText('Title', 'Night Harbour');
  await preview.choose('Watched');
  await preview.press('Save');
  await preview.getButton('Watched: 1 film').waitFor();
  await capture('home-one-film');
  await preview.choose(/: 0 films$/);
  await capture('home-month-without-films');
  await preview.openTab('Materials');
  await preview.press('Categories');
  await addCategory(preview, 'Lighting');
  await preview.press('Back');
  await startMaterial(preview, SAMPLE_POSTER_PATH);
  await preview.enterText('Title', 'The red shoes');
  await preview.press(/^Category:/);
  await preview.choose(/^Lighting/);
  await preview.press('Save');
  await preview.openTab('Home');
  await preview.scrollTo(preview.getButton('Lighting: 1 material, 100%'));
  await capture('home-one-category');
});

test('five-digit counts and 30 categories', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'crowded' });
  await capture('home-crowded');
  await preview.scrollTo(preview.getButton('Materials by category'));
  await capture('home-crowded-counts');
  await preview.scrollTo(preview.getButton(/^24 more/));
  await capture('home-crowded-categories');
  await preview.press(/^24 more/);
  await preview.scrollTo(preview.getButton('Show fewer'));
  await capture('home-crowded-expanded');
  await preview.scrollBy(2000);
  await capture('home-crowded-projects');
});
