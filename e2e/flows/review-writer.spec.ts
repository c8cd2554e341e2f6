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
  await preview.getInput('Review').focus();
}

test('Quote formats text that replaced a longer selection', async ({ preview, page }) => {
  await openNewReview(preview);
  await page.keyboard.type('A longer sentence.');
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.insertText('Short');

  await preview.press('Quote');

  await expect(preview.getInput('Review')).toHaveValue('> Short');
});

test('typing continues after bold on a second tap', async ({ preview, page }) => {
  await openNewReview(preview);
  await preview.press('Bold');
  await page.keyboard.type('very good ');

  await preview.press('Bold');
  await page.keyboard.type('film');

  await expect(preview.getInput('Review')).toHaveValue('**very good** film');
});

test('Preview scrolls to the block that is being typed', async ({ preview, page }) => {
  await openNewReview(preview);
  await preview.enterText('Review', `${LONG_BODY}\n\n`);
  await page.keyboard.type('The end.');

  await preview.press('Preview');

  await expect(preview.getText('The end.')).toBeInViewport();
});

test('the tags sheet focuses its input', async ({ preview }) => {
  await openNewReview(preview);

  await preview.press('Review options');
  await preview.press(/^Tags/);

  await expect(preview.getInput('Tags')).toBeFocused();
});

test('the word count takes one line at 320 points', async ({ preview, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewReview(preview);

  await preview.enterText('Review', LONG_BODY);

  const wordCount = preview.getText('1,500 words');
  await expect(wordCount).toHaveCSS('height', '18px');
  expect(await wordCount.evaluate((label) => label.scrollWidth - label.clientWidth)).toBe(0);
});
