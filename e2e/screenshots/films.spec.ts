import { test } from '../support/preview-test';
import { LONGEST_TITLE } from '../support/sample-text';

const FILM_ROW = / · (Want|Watched|Rewatch)/;

test('collection', async ({ preview, capture }) => {
  await preview.launch();
  await preview.press(/^See all films from/);
  await capture('collection-month');
  await preview.press(/^Remove filter/);
  await capture('collection');
  await preview.swipeLeft(preview.getButton(FILM_ROW).nth(1));
  await capture('collection-swiped');
  await preview.press(/^Move to/);
  await preview.getButton('Undo').waitFor();
  await capture('collection-undo');
  await preview.press('Undo');
  await preview.longPress(FILM_ROW);
  await capture('collection-menu');
  await preview.press('Delete');
  await capture('collection-delete');
  await preview.press('Cancel');
  await preview.press('Sort');
  await capture('collection-sort');
  await preview.choose('Title');
  await preview.scrollBy(1200);
  await capture('collection-placeholder-posters');
  await preview.enterText('Search by title', 'zzz');
  await capture('collection-no-matches');
});

test('film detail', async ({ preview, capture }) => {
  await preview.launch();
  await preview.openTab('Collection');
  await preview.enterText('Search by title', 'mood for');
  await preview.press(FILM_ROW);
  await capture('film-detail');
  await preview.press(/Change rating$/);
  await capture('film-detail-rating');
  await preview.press('Save rating');
  await preview.getButton('Edit film').waitFor();
  await preview.scrollBy(2000);
  await capture('film-detail-end');
  await preview.press('Edit film');
  await capture('film-editor-filled');
  await preview.press(/^Watched on/);
  await capture('film-editor-date');
  await preview.press('Today');
  await preview.choose('Want');
  await capture('film-editor-want');
  await preview.press('Cancel');
  await capture('film-editor-discard');
  await preview.press('Discard changes');
  await preview.press('Back');
  await preview.enterText('Search by title', '森林');
  await preview.press(FILM_ROW);
  await capture('film-detail-cjk');
});

test('film editor', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'empty', network: 'offline' });
  await preview.openTab('Collection');
  await capture('collection-empty');
  await preview.press('Add film');
  await capture('film-editor');
  await preview.enterText('Year', '1850');
  await preview.choose('Watched');
  await preview.setSlider('Rating', 0.75);
  await preview.press('Save');
  await capture('film-editor-validation');
  await preview.enterText('Title', LONGEST_TITLE);
  await preview.enterText('Year', '1967');
  await preview.press('Save');
  await preview.getButton(FILM_ROW).waitFor();
  await capture('collection-long-title');
  await preview.press(FILM_ROW);
  await capture('film-detail-long-title');
  await preview.press('Back');
  await preview.press('Add film');
  await preview.enterText('Title', LONGEST_TITLE);
  await preview.enterText('Year', '1967');
  await preview.press('Save');
  await capture('film-editor-duplicate');
});

test('lookup', async ({ preview, capture }) => {
  async function lookUp(switches: Parameters<typeof preview.launch>[0]) {
    await preview.launch({ notebook: 'empty', ...switches });
    await preview.press('Start by adding a film');
    await preview.enterText('Title', 'Heat');
    await preview.press('Look up');
  }

  await lookUp({ database: 'full' });
  await capture('lookup-results');
  await preview.press(/^Heat, 1995/);
  await preview.getButton('Change poster').waitFor();
  await capture('lookup-applied');
  await preview.press('Save');
  await capture('film-editor-save-failed');
  await lookUp({ lookup: 'empty' });
  await capture('lookup-no-results');
  await lookUp({ lookup: 'error' });
  await capture('lookup-error');
  await lookUp({ lookup: 'poster-error' });
  await preview.press(/^Heat, 1995/);
  await capture('lookup-poster-error');
  await lookUp({ lookup: 'slow' });
  await capture('lookup-searching');
  await preview.getText('Lookup took too long').waitFor();
  await capture('lookup-timeout');
});
