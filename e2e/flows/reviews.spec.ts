import type { Preview } from '../support/preview';
import { expect, test } from '../support/preview-test';

async function openNewReview(preview: Preview) {
  await preview.launch({ notebook: 'empty' });
  await preview.openTab('Writing');
  await preview.press('New review');
  return preview.getInput('Review');
}

test('acceptance 6: text typed 2 s before a reload is there, with its word count', async ({
  preview,
  page,
}) => {
  const body = await openNewReview(preview);
  await body.pressSequentially('The lamps do the talking. 你好');
  await page.waitForTimeout(2_000);

  await preview.restart();
  await preview.openTab('Writing');
  await preview.press(/^Untitled review/);

  await expect(body).toHaveValue('The lamps do the talking. 你好');
  await expect(preview.getText('7 words')).toBeVisible();
});

test('typing continues at the cursor after a toolbar button', async ({ preview, page }) => {
  const body = await openNewReview(preview);
  await body.pressSequentially('Colour\nRed door');
  await page.keyboard.press('ArrowLeft');

  await preview.press('Bold');
  await preview.press('Quote');
  await page.keyboard.type('!');

  await expect(body).toHaveValue('Colour\n> Red **doo!r**');
});

test('typing continues under the first heading of the outline', async ({ preview, page }) => {
  const body = await openNewReview(preview);

  await preview.press('Start from an outline');
  await page.keyboard.type('A loop.');

  await expect(body).toHaveValue('## Narrative structure\nA loop.\n\n## Colour\n');
});

test('a paste past the limit leaves the text and the cursor as they were', async ({
  preview,
  page,
}) => {
  const body = await openNewReview(preview);
  await body.pressSequentially('Red');
  await page.keyboard.press('ArrowLeft');

  await page.keyboard.insertText('Too long. '.repeat(10_001));
  await page.keyboard.type('a');

  await expect(body).toHaveValue('Read');
});

test('the page keeps its scroll position across a preview', async ({ preview }) => {
  const body = await openNewReview(preview);
  await body.fill('It rains on the harbour.\n'.repeat(100));
  await preview.getInput('Title').click();
  await preview.scrollBy(900);
  await preview.waitUntilSettled();
  const expectedBox = await body.boundingBox();

  await preview.press('Preview');
  await preview.press('Edit');

  expect(await body.boundingBox()).toEqual(expectedBox);
});
