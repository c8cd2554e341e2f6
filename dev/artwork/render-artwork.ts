// Renders the app icons and the sample notebook's images. Arguments select the files whose path
// contains one of them: `npm run artwork -- poster harbour`. One poster has a Chinese title, which
// needs a CJK system font.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { APP_ICONS } from './app-icons';
import type { Artwork } from './artwork';
import { SAMPLE_ARTWORKS } from './sample-artworks';
import { findChromium } from '../../config/find-chromium';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const JPEG_QUALITIES = [86, 80, 75, 70, 65, 60, 50, 40];
const JPEG_MAX_BYTES = 90_000;

/** Maps the `font-family` values of the posters to files in `@expo-google-fonts`. */
const FONT_FILES = {
  Display: 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
  DisplayItalic: 'fraunces/400Regular_Italic/Fraunces_400Regular_Italic.ttf',
  Prose: 'source-serif-4/400Regular/SourceSerif4_400Regular.ttf',
  Sans: 'dm-sans/500Medium/DMSans_500Medium.ttf',
  SansBlack: 'dm-sans/900Black/DMSans_900Black.ttf',
  Typewriter: 'courier-prime/700Bold/CourierPrime_700Bold.ttf',
};

async function loadFonts(page: Page): Promise<void> {
  const fontFaces = Object.entries(FONT_FILES).map(([family, file]) => {
    const data = readFileSync(require.resolve(`@expo-google-fonts/${file}`), 'base64');
    return `@font-face { font-family: "${family}"; src: url(data:font/ttf;base64,${data}) }`;
  });
  await page.addStyleTag({ content: fontFaces.join('\n') });
  await page.evaluate(() => Promise.all(Array.from(document.fonts, (font) => font.load())));
}

async function captureJpeg(page: Page, outputPath: string): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    const image = await page.screenshot({ type: 'jpeg', quality });
    if (image.length <= JPEG_MAX_BYTES) return image;
  }
  throw new Error(`${outputPath} exceeds ${JPEG_MAX_BYTES} bytes at every JPEG quality`);
}

async function renderArtwork(page: Page, { outputPath, width, height, markup }: Artwork) {
  await page.setViewportSize({ width, height });
  await page.evaluate((svg) => {
    document.body.innerHTML = svg;
  }, `<svg width="${width}" height="${height}" style="position:fixed;inset:0">${markup}</svg>`);
  const image = outputPath.endsWith('.png')
    ? await page.screenshot({ omitBackground: true })
    : await captureJpeg(page, outputPath);
  writeFileSync(path.join(ROOT_DIRECTORY, outputPath), image);
  console.log(`${outputPath} (${Math.round(image.length / 1000)} KB)`);
}

async function renderMatchingArtwork(pathFilters: string[]): Promise<void> {
  const artworks = [...APP_ICONS, ...SAMPLE_ARTWORKS].filter(
    ({ outputPath }) =>
      pathFilters.length === 0 || pathFilters.some((filter) => outputPath.includes(filter)),
  );
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await loadFonts(page);
    for (const artwork of artworks) await renderArtwork(page, artwork);
  } finally {
    await browser.close();
  }
}

void renderMatchingArtwork(process.argv.slice(2));
