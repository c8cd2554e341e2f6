// Lays the pictures in each screenshots/<project>/ out on sheets in screenshots/contact-sheets/.
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../config/find-chromium';

const SCREENSHOT_DIRECTORY = 'screenshots';
const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'contact-sheets');
const COLUMN_COUNT = 6;
const PICTURES_PER_SHEET = 12;
const COLUMN_WIDTH = 300;

function renderSheet(picturePaths: string[]): string {
  const figures = picturePaths.map((picturePath) => {
    const source = `data:image/png;base64,${readFileSync(picturePath, 'base64')}`;
    return `<div>${path.parse(picturePath).name}<img src="${source}" width="${COLUMN_WIDTH}"></div>`;
  });
  return `<style>
      body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, ${COLUMN_WIDTH}px); gap: 12px;
        width: max-content; margin: 0; padding: 12px; background: #8a7d70; font: 15px sans-serif }
      img { display: block; margin-top: 4px; border-radius: 16px }
    </style>${figures.join('')}`;
}

async function writeContactSheets() {
  rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
  const projectNames = readdirSync(SCREENSHOT_DIRECTORY);
  mkdirSync(SHEET_DIRECTORY);
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 100, height: 100 } });
  for (const projectName of projectNames) {
    const directory = path.join(SCREENSHOT_DIRECTORY, projectName);
    const picturePaths = readdirSync(directory).map((fileName) => path.join(directory, fileName));
    for (let start = 0; start < picturePaths.length; start += PICTURES_PER_SHEET) {
      const sheetNumber = String(start / PICTURES_PER_SHEET + 1).padStart(2, '0');
      await page.setContent(renderSheet(picturePaths.slice(start, start + PICTURES_PER_SHEET)));
      await page.screenshot({
        path: path.join(SHEET_DIRECTORY, `${projectName}-${sheetNumber}.png`),
        fullPage: true,
      });
    }
  }
  await browser.close();
}

void writeContactSheets();
