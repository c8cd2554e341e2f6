import { fireEvent, screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '@/constants/tokens';
import { createReviewFixture } from '@test/support/record-fixtures';
import { enterText, openTab, press, renderApp } from '@test/support/render-app';

const LONG_BODY = Array.from({ length: 500 }, (_, index) => `Scene ${index}.`).join('\n\n');

async function openReview(body: string) {
  await renderApp({ reviews: [createReviewFixture({ title: 'Blue', body })] });
  await openTab('Writing');
  await press(/^Blue,/);
}

async function previewBody(body: string) {
  await openReview(body);
  await press('Preview');
}

function selectRange(start: number, end = start) {
  const nativeEvent = { selection: { start, end } };
  fireEvent(screen.getByLabelText('Review'), 'selectionChange', { nativeEvent });
}

describe('markup', () => {
  it('shows bold that the toolbar put around CJK punctuation', async () => {
    await openReview('他说「你好」然后');
    selectRange(2, 6);

    await press('Bold');
    await press('Preview');

    expect(screen.getByText('「你好」')).toHaveStyle({ fontWeight: 'bold' });
  });

  it('ends a quotation at the first line without a marker', async () => {
    await previewBody('> One\n> Two\nMy reply');

    expect(screen.getByText('Two')).toHaveStyle({ fontFamily: FONT_FAMILIES.serifItalic });
    expect(screen.getByText('My reply')).toHaveStyle({ fontFamily: FONT_FAMILIES.serif });
  });

  it('sets inline code in the monospaced face', async () => {
    await previewBody('It opens on `INT. *DINER*` at night');

    expect(screen.getByText('INT. *DINER*')).toHaveStyle({ fontFamily: FONT_FAMILIES.mono });
  });

  it.each([
    ['asterisks between spaces', '2 * 3 * 4'],
    ['an image', 'See ![a still](https://example.com/still.png)'],
    ['hundreds of code spans', '`a`,'.repeat(500)],
  ])('shows %s as typed', async (_name, body) => {
    await previewBody(body);

    expect(screen.getByText(body)).toBeVisible();
  });
});

describe('opening position', () => {
  it('is the start of a review that was only opened', async () => {
    await previewBody(LONG_BODY);

    expect(screen.getByText('Scene 0.')).toBeVisible();
  });

  it('is the block that the cursor was moved to', async () => {
    await openReview(LONG_BODY);
    selectRange(LONG_BODY.indexOf('Scene 300.'));

    await press('Preview');

    expect(screen.getByText('Scene 300.')).toBeVisible();
  });

  it('is the last block after typing at the end', async () => {
    const body = `${LONG_BODY}\n\nThe end.`;
    await openReview(LONG_BODY);
    await enterText('Review', body);
    selectRange(body.length);

    await press('Preview');

    expect(screen.getByText('The end.')).toBeVisible();
  });
});
