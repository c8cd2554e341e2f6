import {
  addCategory,
  addMaterial,
  createPanoramaImage,
  deleteStoredImages,
  doubleTapImage,
  SAMPLE_POSTER_PATH,
  startMaterial,
} from '../support/materials';
import { test } from '../support/preview-test';
import { LONGEST_TITLE, LONGEST_TITLE_PREFIX } from '../support/sample-text';

const LONG_NOTE =
  'One warm source, low and to the left. The background falls to near black. '.repeat(12);

test('sample materials', async ({ page, preview, capture }) => {
  await preview.launch();
  await preview.openTab('Materials');
  await capture('materials-grid');
  await preview.longPress(/^Red, held at a distance/);
  await capture('materials-menu');
  await preview.press('Edit');
  await capture('materials-editor');
  await preview.press(/^Category:/);
  await capture('materials-category-picker');
  await preview.choose(/^Colour/);
  await preview.press('Cancel');

  await preview.press('Search');
  await preview.enterText('Search materials', 'light');
  await capture('materials-search');
  await preview.enterText('Search materials', 'zeppelin');
  await capture('materials-no-matches');
  await preview.press('Clear filters');

  await preview.press(/^Red, held at a distance/);
  await capture('materials-viewer');
  await doubleTapImage(page, 'Red, held at a distance');
  await capture('materials-viewer-zoomed');
  await preview.press('Next');
  await preview.press('Delete');
  await capture('materials-delete');
  await preview.press('Cancel');
  await preview.press('Close');

  await preview.press('Categories');
  await capture('materials-categories');
  await preview.press('Rename Colour');
  await preview.enterText('Name', 'lighting');
  await preview.press('Save name');
  await capture('materials-category-duplicate');
  await preview.press('Cancel');
  await preview.press('Delete Lighting');
  await capture('materials-category-delete');
});

test('first materials', async ({ page, preview, capture }) => {
  await preview.launch({ notebook: 'empty' });
  await preview.openTab('Materials');
  await capture('materials-empty');
  await preview.press('Categories');
  await capture('materials-categories-empty');
  await addCategory(preview, 'Costume and production design');
  await addCategory(preview, '光影');
  await capture('materials-categories-long');
  await preview.press('Back');

  await preview.press('Add material');
  await capture('materials-source');
  await preview.pickFile('Choose from library', SAMPLE_POSTER_PATH);
  await capture('materials-editor-new');
  await preview.enterText('Timecode', '00:61:00');
  await preview.press('Save');
  await capture('materials-editor-errors');
  await preview.enterText('Title', LONGEST_TITLE);
  await preview.enterText('Timecode', '2:03');
  await preview.choose('Extreme close-up');
  await preview.enterText('Note', LONG_NOTE);
  await preview.press(/^Category:/);
  await preview.enterText('Search or create a category', 'Lighting');
  await capture('materials-category-create');
  await preview.press('Add “Lighting”');
  await preview.press('Save');

  await addMaterial(preview, '重庆森林的霓虹与雨', await createPanoramaImage(page));
  await capture('materials-grid-long');
  await preview.choose('光影, 0');
  await capture('materials-category-empty');
  await preview.press('Clear filters');
  await preview.press('重庆森林的霓虹与雨');
  await capture('materials-viewer-panorama');
  await preview.press('Next');
  await capture('materials-viewer-portrait');

  await deleteStoredImages(page);
  await preview.restart();
  await preview.openTab('Materials');
  await capture('materials-grid-missing');
  await preview.press(LONGEST_TITLE_PREFIX);
  await capture('materials-viewer-missing');
  await preview.press('Edit material');
  await capture('materials-editor-missing');
});

test('denied permission and failed save', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'empty', permission: 'denied' });
  await preview.openTab('Materials');
  await preview.press('Add material');
  await capture('materials-photos-denied');
  await preview.press('Take a photo');
  await capture('materials-camera-denied');

  await preview.launch({ notebook: 'empty', database: 'full' });
  await preview.openTab('Materials');
  await startMaterial(preview, SAMPLE_POSTER_PATH);
  await preview.enterText('Title', 'The red shoes');
  await preview.press('Cancel');
  await capture('materials-discard');
  await preview.press('Keep editing');
  await preview.press('Save');
  await capture('materials-save-failed');
});
