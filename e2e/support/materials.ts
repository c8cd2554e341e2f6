import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Preview } from './preview';

type ImageFile = Parameters<Preview['pickFile']>[1];

export const SAMPLE_STILL_PATH = 'dev/sample/images/still-desert-ridge.jpg';
export const SAMPLE_POSTER_PATH = 'dev/sample/images/poster-the-red-shoes.jpg';

/** Picks `file` from the Materials tab, which opens the editor. */
export async function startMaterial(preview: Preview, file: ImageFile) {
  await preview.press('Add material');
  await preview.pickFile('Choose from library', file);
}

export async function addMaterial(preview: Preview, title: string, file: ImageFile) {
  await startMaterial(preview, file);
  await preview.enterText('Title', title);
  await preview.press('Save');
  await preview.getButton(title).waitFor();
}

export async function addCategory(preview: Preview, name: string) {
  await preview.press('Add category');
  await preview.enterText('Name', name);
  await preview.press('Create category');
  await preview.getButton(`Rename ${name}`).waitFor();
}

/** The viewer's image of the material `title`. */
export function getViewerImage(page: Page, title: string) {
  return page.getByRole('img', { name: title, exact: true });
}

export async function doubleTapImage(page: Page, title: string) {
  const { x, y, width, height } = (await getViewerImage(page, title).boundingBox())!;
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 30 });
}

/** Returns the URLs of the files in the preview's image directory. */
export function listStoredImageUrls(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const cacheName = (await caches.keys()).find((name) => name.endsWith('/images'));
    const requests = cacheName ? await (await caches.open(cacheName)).keys() : [];
    return requests.map(({ url }) => url);
  });
}

export async function deleteStoredImages(page: Page) {
  await page.evaluate(async () => {
    for (const name of await caches.keys()) await caches.delete(name);
  });
}

/** Returns a PNG of random pixels, which takes about 3 bytes a pixel. */
export async function createNoiseImage(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const image = new ImageData(size.width, size.height);
      for (let index = 0; index < image.data.length; index++) {
        image.data[index] = index % 4 === 3 ? 255 : Math.random() * 256;
      }
      canvas.getContext('2d')!.putImageData(image, 0, 0);
      return canvas.toDataURL('image/png');
    },
    { width, height },
  );
  return toPngFile(dataUrl);
}

/** Returns the middle band of the sample still, cropped to 4:1. */
export async function createPanoramaImage(page: Page) {
  const dataUrl = await page.evaluate(
    async (base64) => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      const size = { width: image.width, height: image.width / 4 };
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d')!.drawImage(image, 0, (size.height - image.height) / 2);
      return canvas.toDataURL('image/png');
    },
    readFileSync(SAMPLE_STILL_PATH, 'base64'),
  );
  return toPngFile(dataUrl);
}

function toPngFile(dataUrl: string) {
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: 'generated.png', mimeType: 'image/png', buffer };
}
