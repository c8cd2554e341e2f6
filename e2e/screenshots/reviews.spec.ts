import { expect, test } from '../support/preview-test';
import { LONGEST_TITLE, LONGEST_TITLE_PREFIX } from '../support/sample-text';

const SAMPLE_REVIEW = /^Rehearsing the goodbye/;
const MARKDOWN_SAMPLE = `# 重庆森林的颜色

每天你都有机会和很多人擦身而过，而你或者对他们一无所知。

## Plain, **bold**, *italic* and ~~struck~~

One line
and the next, with <b>tags</b> and ![a still](https://example.com/still.png).

> A quotation with *emphasis*.

---

1. First
2. Second
   - nested`;

test('reviews list', async ({ preview, capture }) => {
  await preview.launch();
  await preview.openTab('Writing');
  await preview.getButton(SAMPLE_REVIEW).waitFor();
  await capture('reviews-list');

  await preview.longPress(SAMPLE_REVIEW);
  await capture('reviews-menu');
  await preview.press('Delete');
  await capture('reviews-delete');
  await preview.press('Cancel');

  await preview.press('Search');
  await preview.enterText('Search by title, film or tag', 'zeppelin');
  await capture('reviews-no-matches');
  await preview.press('Clear filters');

  await preview.press(SAMPLE_REVIEW);
  await preview.getInput('Review').waitFor();
  await capture('writer-filled');
  await preview.press('Preview');
  await capture('writer-preview');
  await preview.scrollBy(700);
  await capture('writer-preview-scrolled');
  await preview.press('Edit');

  await preview.press('Review options');
  await capture('writer-menu');
  await preview.press(/^Tags/);
  await capture('writer-tags');
  await preview.press('Done');
  await preview.press(/^Film, /);
  await capture('writer-film-picker');
});

test('a first review', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'empty' });
  await preview.openTab('Writing');
  await capture('reviews-empty');

  await preview.press('Write a review');
  await capture('writer-new');
  await preview.press('Preview');
  await capture('writer-preview-empty');
  await preview.press('Edit');
  await preview.press('Start from an outline');
  await capture('writer-outline');

  await preview.enterText('Title', '重庆森林：凤梨罐头的保质期');
  await preview.enterText('Review', MARKDOWN_SAMPLE);
  await preview.press('Preview');
  await capture('writer-preview-markdown');
  await preview.press('Edit');

  await preview.enterText('Title', `${LONGEST_TITLE} again`);
  await expect(preview.getText('Title not saved')).toBeVisible();
  await capture('writer-title-error');
  await preview.press('Back');
  await capture('writer-leave-invalid-title');
  await preview.press('Keep writing');
  await preview.enterText('Title', LONGEST_TITLE);
  await preview.press('Back');
  await preview.getButton(LONGEST_TITLE_PREFIX).waitFor();
  await capture('reviews-long-title');

  await preview.press(LONGEST_TITLE_PREFIX);
  await preview.enterText('Review', 'Too long. '.repeat(10_001));
  await capture('writer-body-limit');
});

test('a failed save', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'empty', database: 'full' });
  await preview.openTab('Writing');
  await preview.press('New review');
  await preview.enterText('Title', 'Sodium light and silence');
  await preview.enterText('Review', 'Nobody says what they came to say, so the lamps do it.');
  await preview.getButton('Retry').waitFor();
  await capture('writer-not-saved');

  await preview.press('Back');
  await capture('writer-leave-unsaved');
});
