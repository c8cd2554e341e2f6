import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Preview } from '../support/preview';
import { expect, test } from '../support/preview-test';

async function exportFile(preview: Preview) {
  await preview.press('Export all data');
  const [download] = await Promise.all([
    preview.page.waitForEvent('download'),
    preview.press('Share backup'),
  ]);
  await preview.press('Close');
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/json', buffer };
}

/** Returns every field in `buffer`, with each image's data in place of its name. */
function readContent(buffer: Buffer) {
  const { exportedAt, images, ...content } = JSON.parse(buffer.toString());
  const dataByName = new Map<string, string[]>(
    images.map(({ name, data }: { name: string; data: string[] }) => [name, data]),
  );
  return JSON.parse(JSON.stringify(content), (key, value) =>
    key === 'imageUri' || key === 'posterUri' ? dataByName.get(value) : value,
  );
}

/** Returns the sorted SHA-256 digests of the stored images, read without the app's help. */
function readImageDigests(page: Page, notebookName: string) {
  return page.evaluate(async (name) => {
    const cache = await caches.open(`${location.origin}/files/${name}/images`);
    const digests = (await cache.matchAll()).map(async (response) => {
      const digest = await crypto.subtle.digest('SHA-256', await response.arrayBuffer());
      return new Uint8Array(digest).join();
    });
    return (await Promise.all(digests)).sort();
  }, notebookName);
}

async function importFile(preview: Preview, file: Awaited<ReturnType<typeof exportFile>>) {
  await preview.pickFile('Import a backup', file);
  await preview.press('Import');
  await expect(preview.getText(/^Imported \d+ entries\.$/)).toBeVisible();
}

test('acceptance 12: Export, Clear all, then Import restores every field and image', async ({
  page,
  preview,
}) => {
  test.slow();
  await preview.launch();
  await preview.press('Settings');
  const expectedDigests = await readImageDigests(page, 'dev-sample');
  const file = await exportFile(preview);
  const expectedContent = readContent(file.buffer);
  expect(expectedDigests).not.toEqual([]);
  expect(expectedContent.reviews).not.toEqual([]);

  await test.step('Clear all empties the notebook', async () => {
    await preview.press('Clear all data');
    await preview.press('Continue to clear');
    await preview.enterText('Type DELETE to confirm', 'DELETE');
    await preview.press('Clear everything');
    await expect(preview.getText('All data cleared.')).toBeVisible();
    await expect(page.getByRole('group', { name: '0 entries', exact: true })).toBeVisible();
    expect(await readImageDigests(page, 'dev-sample')).toEqual([]);
  });

  await test.step('Import restores it, across a restart', async () => {
    await importFile(preview, file);
    await preview.restart();
    await preview.press('Settings');
    expect(await readImageDigests(page, 'dev-sample')).toEqual(expectedDigests);
    expect(readContent((await exportFile(preview)).buffer)).toEqual(expectedContent);
  });

  await test.step('Import restores it into another database and directory', async () => {
    await preview.launch({ notebook: 'empty' });
    await preview.press('Settings');
    await importFile(preview, file);
    expect(await readImageDigests(page, 'dev-empty')).toEqual(expectedDigests);
    expect(readContent((await exportFile(preview)).buffer)).toEqual(expectedContent);
  });
});

test('a double tap does not dismiss the sheet that its first tap opens', async ({ preview }) => {
  await preview.launch({ notebook: 'empty' });
  await preview.press('Settings');

  await preview.getButton('Export all data').dblclick({ delay: 50 });

  await preview.press('Share backup');
  await expect(preview.getText(/^Check that the file arrived/)).toBeVisible();
});
