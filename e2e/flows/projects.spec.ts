import { readFile } from 'node:fs/promises';

import type { Preview } from '../support/preview';
import { expect, test } from '../support/preview-test';

async function createProject(preview: Preview) {
  await preview.launch({ notebook: 'empty' });
  await preview.openTab('Projects');
  await preview.press('New project');
  await preview.enterText('Name', 'Night Harbour');
  await preview.press('Save');
}

async function addTask(preview: Preview, title: string, progressLabel = '0%') {
  await preview.press('Add task to To do');
  await preview.enterText('Title', title);
  await preview.choose(progressLabel);
  await preview.press('Save');
  await preview.getText(title).waitFor();
}

function getColumn(preview: Preview, statusLabel: string) {
  return preview.page.getByRole('group', { name: `${statusLabel} column` });
}

test('acceptance 8: tasks at progress 50 and 100 give a completion of 75%', async ({ preview }) => {
  await createProject(preview);
  await addTask(preview, 'Scout the pier', '50%');
  await addTask(preview, 'Cast Ines', '100%');

  await preview.restart();
  await preview.openTab('Projects');

  await expect(preview.getButton(/^Night Harbour/)).toContainText('75%');
});

test('acceptance 9: a task in To do moves to Done at progress 100', async ({ preview }) => {
  await createProject(preview);
  await addTask(preview, 'Scout the pier');

  await preview.press(/^Scout the pier/);
  await preview.setSlider('Progress', 1);
  await preview.press('Save');

  await expect(getColumn(preview, 'Done').getByText('Scout the pier')).toBeInViewport({ ratio: 1 });
  await expect(preview.getChoice('To do 0')).toBeVisible();
});

test('a sideways scroll snaps to the next column and selects it', async ({ preview }) => {
  await createProject(preview);

  await getColumn(preview, 'To do').hover();
  await preview.page.mouse.wheel(260, 0);

  await expect(getColumn(preview, 'In progress')).toBeInViewport({ ratio: 1 });
  await expect(preview.getChoice('In progress 0')).toBeChecked();
});

test('a card moved from its menu leaves the board on its column', async ({ preview }) => {
  await createProject(preview);
  await addTask(preview, 'Scout the pier');

  await preview.longPress(/^Scout the pier/);
  await preview.press('Move to Done');
  await preview.getChoice('Done 1').waitFor();
  await preview.waitUntilSettled();

  await expect(getColumn(preview, 'To do')).toBeInViewport({ ratio: 1 });
});

test('a card that the editor moves to a long column scrolls into view', async ({ preview }) => {
  await preview.page.setViewportSize({ width: 320, height: 568 });
  await preview.launch();
  await preview.openTab('Projects');
  await preview.press(/^The Last Ferry/);
  await preview.choose(/^To do/);

  await preview.press(/^Find a ticket machine/);
  await preview.choose('In progress');
  await preview.press('Save');

  const card = getColumn(preview, 'In progress').getByRole('button', { name: /^Find a ticket/ });
  await expect(card).toBeInViewport({ ratio: 1 });
});

test('a task added to the end of a long column scrolls into view', async ({ preview }) => {
  await preview.page.setViewportSize({ width: 320, height: 568 });
  await preview.launch();
  await preview.openTab('Projects');
  await preview.press(/^The Last Ferry/);

  await addTask(preview, 'Book the ferry');

  await expect(preview.getButton(/^Book the ferry/)).toBeInViewport({ ratio: 1 });
});

test('Share summary exports the tasks as text', async ({ preview }) => {
  await createProject(preview);
  await addTask(preview, 'Scout the pier', '25%');

  const [download] = await Promise.all([
    preview.page.waitForEvent('download'),
    preview.press('Share summary'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    'IN PROGRESS (1)\n• Scout the pier\n  Unassigned · 25%',
  );
});
