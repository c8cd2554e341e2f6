import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { test } from '../support/preview-test';

const BACKUP_TEXT = readFileSync('test/fixtures/version-1/backup.json', 'utf8');

function createUpload(text: string) {
  return { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

/** Holds file reads after the next `readCount`, until the returned function is called. */
async function pauseFileReads(page: Page, readCount: number) {
  const pause = await page.evaluateHandle((allowedCount) => {
    const { arrayBuffer } = Blob.prototype;
    const { promise: resumed, resolve } = Promise.withResolvers<void>();
    let remainingCount = allowedCount;
    Blob.prototype.arrayBuffer = async function () {
      remainingCount -= 1;
      if (remainingCount < 0) await resumed;
      return arrayBuffer.call(this);
    };
    return { resume: resolve };
  }, readCount);
  return () => pause.evaluate(({ resume }) => resume());
}

async function deleteImageFiles(page: Page, fileCount: number) {
  await page.evaluate(async (count) => {
    const cache = await caches.open(`${location.origin}/files/dev-sample/images`);
    for (const request of (await cache.keys()).slice(0, count)) await cache.delete(request);
  }, fileCount);
}

test('settings and export', async ({ page, preview, capture }) => {
  await preview.launch();
  await preview.press('Settings');
  await capture('settings');

  const resumeFileReads = await pauseFileReads(page, 50);
  await preview.press('Export all data');
  await preview.getText(/^[4-9]\d%$/).waitFor();
  await capture('settings-export-progress');
  await resumeFileReads();
  await preview.getButton('Share backup').waitFor();
  await capture('settings-export-ready');
  await preview.press('Close');

  await deleteImageFiles(page, 5);
  await preview.press('Export all data');
  await preview.press('Share backup');
  await preview.getText(/^Check that the file arrived/).waitFor();
  await capture('settings-export-missing-images');
  await preview.press('Close');

  await preview.press('Clear all data');
  await preview.press('Continue to clear');
  await capture('settings-clear-after-share');
  await preview.press('Cancel');

  await page.getByRole('switch', { name: 'Film lookup' }).click();
  await preview.scrollBy(1_000);
  await capture('settings-lookup-off');

  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error('QuotaExceededError'));
  });
  await preview.press('Export all data');
  await preview.getButton('Try again').waitFor();
  await capture('settings-export-error');
});

test('import and clear all', async ({ page, preview, capture }) => {
  await preview.launch();
  await preview.press('Settings');

  const longTitle = '重庆森林 and the Very Long Night at the Midnight Express Snack Bar';
  const invalidText = BACKUP_TEXT.replace('8.5', '11').replace('Heat', longTitle);
  await preview.pickFile('Import a backup', createUpload(invalidText));
  await preview.getButton('Choose a file').waitFor();
  await capture('settings-import-error');

  // Trailing spaces make the file several reads long.
  const upload = createUpload(BACKUP_TEXT.padEnd(125_000));
  await preview.pickFile('Choose a file', upload);
  await preview.getButton('Replace').waitFor();
  await capture('settings-import-replace');
  const resumeFileReads = await pauseFileReads(page, 1);
  await preview.press('Replace');
  await preview.getText('39%').waitFor();
  await capture('settings-import-progress');
  await resumeFileReads();
  await preview.getText('Imported 14 entries.').waitFor();
  await capture('settings-imported');

  await preview.press('Clear all data');
  await capture('settings-clear-offer');
  await preview.press('Continue to clear');
  await capture('settings-clear-untyped');
  await preview.enterText('Type DELETE to confirm', 'DELETE');
  await capture('settings-clear-typed');
  await preview.press('Clear everything');
  await preview.getText('All data cleared.').waitFor();
  await preview.scrollBy(-1_000);
  await capture('settings-empty');

  await preview.pickFile('Import a backup', upload);
  await preview.getButton('Import').waitFor();
  await capture('settings-import-into-empty');
  await preview.press('Cancel');

  await preview.press('Back');
  await preview.getButton('Moving phones? Import a backup').scrollIntoViewIfNeeded();
  await capture('settings-import-from-home');
});
