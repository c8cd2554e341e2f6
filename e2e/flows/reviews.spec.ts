import type { Preview } from '../support/preview';
import { expect, test } from '../support/preview-test';

const LONG_BODY = Array.from(
  { length: 150 },
  (_, index) => `Scene ${index}. Nobody says what they came to say, ever.`,
).join('\n\n');

async function openNewReview(preview: Preview) {
  await preview.launch({ notebook: 'empty' });
  await preview.openTab('Writing');
  await preview.press('New review');
  return preview.getInput('Review');
}

async function focusNewReview(preview: Preview) {
  const body = await openNewReview(preview);
  await body.focus();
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

test('Quote formats text that replaced a longer selection', async ({ preview, page }) => {
  await focusNewReview(preview);
  await page.keyboard.type('A longer sentence.');
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.insertText('Short');

  await preview.press('Quote');

  await expect(preview.getInput('Review')).toHaveValue('> Short');
});

test('typing continues after bold on a second tap', async ({ preview, page }) => {
  await focusNewReview(preview);
  await preview.press('Bold');
  await page.keyboard.type('very good ');

  await preview.press('Bold');
  await page.keyboard.type('film');

  await expect(preview.getInput('Review')).toHaveValue('**very good** film');
});

test('Preview scrolls to the block that is being typed', async ({ preview, page }) => {
  await focusNewReview(preview);
  await preview.enterText('Review', `${LONG_BODY}\n\n`);
  await page.keyboard.type('The end.');

  await preview.press('Preview');

  await expect(preview.getText('The end.')).toBeInViewport();
});

test('the tags sheet focuses its input', async ({ preview }) => {
  await focusNewReview(preview);

  await preview.press('Review options');
  await preview.press(/^Tags/);

  await expect(preview.getInput('Tags')).toBeFocused();
});

test('the word count takes one line at 320 points', async ({ preview, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await focusNewReview(preview);

  await preview.enterText('Review', LONG_BODY);

  const wordCount = preview.getText('1,500 words');
  await expect(wordCount).toHaveCSS('height', '18px');
  expect(await wordCount.evaluate((label) => label.scrollWidth - label.clientWidth)).toBe(0);
});
