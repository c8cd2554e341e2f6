import type { Page } from '@playwright/test';

import {
  addCategory,
  addMaterial,
  createNoiseImage,
  doubleTapImage,
  getViewerImage,
  listStoredImageUrls,
  SAMPLE_POSTER_PATH,
  SAMPLE_STILL_PATH,
  startMaterial,
} from '../support/materials';
import { expect, test } from '../support/preview-test';

type Point = { x: number; y: number };

const TOUCH_STEP_COUNT = 10;

/** Moves one finger along each of `paths` at the same time. */
async function dragFingers(page: Page, ...paths: [start: Point, end: Point][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const fraction = step / TOUCH_STEP_COUNT;
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function swipeLeft(page: Page) {
  return dragFingers(page, [
    { x: 330, y: 280 },
    { x: 60, y: 280 },
  ]);
}

async function getImageBox(page: Page, title: string) {
  return (await getViewerImage(page, title).boundingBox())!;
}

async function readStoredImageSize(page: Page) {
  const [url] = await listStoredImageUrls(page);
  return page.evaluate(async (imageUrl) => {
    const { width, height } = await createImageBitmap(await (await fetch(imageUrl)).blob());
    return { width, height };
  }, url!);
}

test('acceptance 4: a denied photo permission shows an explanation and creates no material', async ({
  page,
  preview,
}) => {
  await preview.launch({ notebook: 'empty', permission: 'denied' });
  await preview.openTab('Materials');

  await preview.press('Add material');

  await expect(preview.getText('Photo access is off')).toBeVisible();
  await expect(preview.getButton('Open Settings')).toBeVisible();
  await preview.press('Not now');
  await expect(preview.getText('No materials yet')).toBeVisible();
  expect(await listStoredImageUrls(page)).toEqual([]);
});

test.describe('in an empty notebook', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.launch({ notebook: 'empty' });
    await preview.openTab('Materials');
  });

  test('acceptance 5: deleting a category leaves its materials uncategorised', async ({
    preview,
  }) => {
    await preview.press('Categories');
    await addCategory(preview, 'Lighting');
    await preview.press('Lighting, No materials');
    for (const title of ['Dunes', 'Ridge']) await addMaterial(preview, title, SAMPLE_STILL_PATH);
    await expect(preview.getChoice('Lighting, 2')).toBeChecked();

    await preview.press('Categories');
    await preview.press('Delete Lighting');
    await preview.press('Delete category');
    await preview.press('Back');

    await preview.choose('Uncategorised, 2');
    await expect(preview.getButton('Dunes')).toBeVisible();
    await expect(preview.getButton('Ridge')).toBeVisible();
  });

  test('a saved image is displayed after a reload', async ({ page, preview }) => {
    await addMaterial(preview, 'Dunes', SAMPLE_STILL_PATH);

    await preview.restart();
    await preview.openTab('Materials');

    const image = preview.getButton('Dunes').locator('img');
    await expect(image).toHaveJSProperty('naturalWidth', (await readStoredImageSize(page)).width);
  });

  test('an image over 10 MB is stored with a 2,048 px long edge', async ({ page, preview }) => {
    const file = await createNoiseImage(page, 2560, 1600);
    expect(file.buffer.length).toBeGreaterThan(10_000_000);

    await addMaterial(preview, 'Grain', file);

    expect(await readStoredImageSize(page)).toEqual({ width: 2048, height: 1280 });
  });

  test('cancelling the editor stores no file', async ({ page, preview }) => {
    await startMaterial(preview, SAMPLE_STILL_PATH);

    await preview.press('Cancel');
    await preview.press('Discard changes');

    await expect(preview.getText('No materials yet')).toBeVisible();
    expect(await listStoredImageUrls(page)).toEqual([]);
  });

  test('the viewer frames a portrait image at its own aspect ratio', async ({ page, preview }) => {
    await addMaterial(preview, 'Poster', SAMPLE_POSTER_PATH);
    const storedSize = await readStoredImageSize(page);

    await preview.press('Poster');

    await expect
      .poll(() => getImageBox(page, 'Poster').then(({ width, height }) => width / height))
      .toBeCloseTo(storedSize.width / storedSize.height);
  });
});

test.describe('viewer gestures', () => {
  const TITLE = 'Red, held at a distance';
  const PAGE_WIDTH = 390;
  const getScale = async (page: Page) => (await getImageBox(page, TITLE)).width / PAGE_WIDTH;

  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, preview }) => {
    await preview.launch();
    await preview.openTab('Materials');
    await preview.press(new RegExp(`^${TITLE}`));
    await getViewerImage(page, TITLE).waitFor();
    await preview.waitUntilSettled();
  });

  test('a swipe turns the page', async ({ page, preview }) => {
    await swipeLeft(page);

    await expect(preview.getText(/^2 of \d+$/)).toBeVisible();
    await expect
      .poll(async () => (await getImageBox(page, 'Harbour lamps in fog')).x)
      .toBeCloseTo(0);
  });

  test('a pinch zooms without turning the page', async ({ page, preview }) => {
    await dragFingers(
      page,
      [
        { x: 170, y: 280 },
        { x: 40, y: 280 },
      ],
      [
        { x: 220, y: 280 },
        { x: 350, y: 280 },
      ],
    );

    await expect.poll(() => getScale(page)).toBeGreaterThan(1.5);
    await expect(preview.getText(/^1 of \d+$/)).toBeVisible();
  });

  test('a second double tap undoes the zoom', async ({ page, preview }) => {
    await doubleTapImage(page, TITLE);
    await expect.poll(() => getScale(page)).toBeCloseTo(3);
    await preview.waitUntilSettled();

    await doubleTapImage(page, TITLE);

    await expect.poll(() => getScale(page)).toBeCloseTo(1);
  });

  test('a swipe pans a zoomed image without turning the page', async ({ page, preview }) => {
    await doubleTapImage(page, TITLE);
    await preview.waitUntilSettled();
    const { x: initialX } = await getImageBox(page, TITLE);

    await swipeLeft(page);

    await expect.poll(async () => (await getImageBox(page, TITLE)).x).toBeLessThan(initialX - 100);
    await expect(preview.getText(/^1 of \d+$/)).toBeVisible();
  });

  test('leaving a page resets its zoom', async ({ page, preview }) => {
    await doubleTapImage(page, TITLE);
    await expect.poll(() => getScale(page)).toBeCloseTo(3);

    await preview.press('Next');
    await preview.press('Previous');

    await expect.poll(() => getScale(page)).toBeCloseTo(1);
  });
});
