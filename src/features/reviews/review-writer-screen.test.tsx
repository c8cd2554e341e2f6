import { fireEvent, screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '@/constants/tokens';
import type { Review } from '@/domain/review';
import { createFilmFixture, createReviewFixture } from '@test/support/record-fixtures';
import {
  advanceTime,
  choose,
  enterText,
  openTab,
  press,
  renderApp,
  setAppState,
} from '@test/support/render-app';
import { TestDevice } from '@test/support/test-device';

const film = createFilmFixture({ title: 'Heat', year: 1995 });

async function openReview(overrides: Partial<Review> = {}, device = new TestDevice()) {
  const review = createReviewFixture({ title: 'Blue', body: 'Cold light.', ...overrides });
  await renderApp({ films: [film], reviews: [review] }, device);
  await openTab('Writing');
  await press(/^Blue,/);
  return { device, review };
}

async function readStoredReview(device: TestDevice) {
  return (await device.readStoredState()).reviews[0];
}

function getBodyInput() {
  return screen.getByLabelText('Review');
}

/** Makes the next read of a review's body on `device` fail. */
function failNextBodyRead(device: TestDevice) {
  const { openSqlConnection } = device.services;
  let hasFailed = false;
  device.services.openSqlConnection = async () => {
    const connection = await openSqlConnection();
    const query: typeof connection.query = async (sql, params) => {
      if (hasFailed || !sql.startsWith('select "body"')) return connection.query(sql, params);
      hasFailed = true;
      throw new Error('SQLITE_IOERR');
    };
    return { ...connection, query };
  };
}

describe('saving', () => {
  it('shows Saving until the edit is committed', async () => {
    await openReview();

    await enterText('Review', 'Rewritten.');
    expect(screen.getByText('Saving…')).toBeVisible();
    await advanceTime(1_000);
    expect(screen.getByText('Saved')).toBeVisible();
  });

  it('saves on leaving, and the list shows the change', async () => {
    await openReview();
    await enterText('Review', 'Rewritten.');

    await press('Back');

    expect(screen.getByText('Rewritten.')).toBeVisible();
  });

  it('saves when the app leaves the foreground', async () => {
    const { device } = await openReview();
    await enterText('Review', 'Rewritten.');

    await setAppState('background');

    expect(await readStoredReview(device)).toMatchObject({ excerpt: 'Rewritten.' });
  });

  it('keeps updatedAt when the review is opened and closed', async () => {
    const { device, review } = await openReview();

    await press('Back');
    await advanceTime(5_000);

    expect(await readStoredReview(device)).toMatchObject({ updatedAt: review.updatedAt });
  });
});

describe('after a failed save', () => {
  async function failSave() {
    const { device } = await openReview();
    device.isDiskFull = true;
    await enterText('Review', 'Rewritten.');
    await advanceTime(1_000);
    return device;
  }

  it('saves on Retry', async () => {
    const device = await failSave();
    expect(screen.getByText('Not saved')).toBeVisible();

    device.isDiskFull = false;
    await press('Retry');

    expect(await readStoredReview(device)).toMatchObject({ excerpt: 'Rewritten.' });
  });

  it('asks before leaving, and can stay', async () => {
    await failSave();

    await press('Back');
    await press('Keep writing');

    expect(getBodyInput()).toHaveDisplayValue('Rewritten.');
  });

  it('leaves when the changes are discarded', async () => {
    await failSave();

    await press('Back');
    await press('Discard changes');

    expect(screen.getByText('Cold light.')).toBeVisible();
  });

  it('shares the unsaved text', async () => {
    const device = await failSave();

    await press('Review options');
    await press('Share as text');

    expect(new TextDecoder().decode(device.sharedFiles[0]?.bytes)).toBe('Blue\n\nRewritten.\n');
  });
});

describe('loading', () => {
  it('offers no editor until a failed load is retried', async () => {
    const device = new TestDevice();
    failNextBodyRead(device);
    await openReview({}, device);
    expect(screen.queryByLabelText('Review')).toBeNull();

    await press('Try again');

    expect(getBodyInput()).toHaveDisplayValue('Cold light.');
  });
});

describe('limits', () => {
  it('explains an over-long title beside it', async () => {
    await openReview();

    await enterText('Title', 'a'.repeat(121));

    expect(screen.getByText('The title must be 120 characters or fewer.')).toBeVisible();
  });

  it('asks before leaving an over-long title behind', async () => {
    await openReview();
    await enterText('Title', 'a'.repeat(121));

    await press('Back');

    expect(screen.getByText('Leave without the new title?')).toBeVisible();
  });

  it('refuses an edit past 100,000 characters with a message', async () => {
    await openReview();

    await enterText('Review', 'a'.repeat(100_001));

    expect(screen.getByText(/holds up to 100,000 characters/)).toBeVisible();
    expect(screen.getByText('2 words')).toBeVisible();
  });
});

describe('editing', () => {
  it('counts words before they are saved', async () => {
    await openReview();

    await enterText('Review', '我爱Heat。');

    expect(screen.getByText('3 words')).toBeVisible();
  });

  it('formats the selection from the toolbar', async () => {
    await openReview();
    fireEvent(getBodyInput(), 'selectionChange', {
      nativeEvent: { selection: { start: 0, end: 4 } },
    });

    await press('Bold');

    expect(getBodyInput()).toHaveDisplayValue('**Cold** light.');
  });

  it('inserts the outline into an empty review', async () => {
    await openReview({ body: '' });

    await press('Start from an outline');

    expect(getBodyInput()).toHaveDisplayValue(/## Narrative structure\s+## Colour/);
  });

  it('links a film', async () => {
    const { device } = await openReview();

    await press('Link a film');
    await choose(/^Heat/);
    await advanceTime(1_000);

    expect(await readStoredReview(device)).toMatchObject({ filmId: film.id });
  });

  it('changes the status', async () => {
    const { device } = await openReview();

    await choose('Finished');
    await advanceTime(1_000);

    expect(await readStoredReview(device)).toMatchObject({ status: 'finished' });
  });

  it('adds tags', async () => {
    const { device } = await openReview();

    await press('Review options');
    await press('Tags');
    await enterText('Tags', 'noir, colour');
    await press('Done');
    await advanceTime(1_000);

    expect(await readStoredReview(device)).toMatchObject({ tags: ['noir', 'colour'] });
  });

  it('deletes the review and returns to the list', async () => {
    await openReview();
    await enterText('Title', 'a'.repeat(121));

    await press('Review options');
    await press('Delete');
    await press('Delete review');
    await advanceTime(5_000);

    expect(screen.getByText('No reviews yet')).toBeVisible();
  });
});

describe('preview', () => {
  async function previewBody(body: string) {
    await openReview({ body });
    await press('Preview');
  }

  it('renders a heading', async () => {
    await previewBody('## Colour\nRed.');

    expect(screen.getByRole('heading', { name: 'Colour' })).toBeVisible();
  });

  it('sets each face in its own font family', async () => {
    await previewBody('A **bold** and *quiet* film');

    expect(screen.getByText('bold')).toHaveStyle({ fontFamily: FONT_FAMILIES.serifBold });
    expect(screen.getByText('quiet')).toHaveStyle({ fontFamily: FONT_FAMILIES.serifItalic });
  });

  it.each([
    ['images and links', '![a](still.png) [b](https://example.com) <https://example.com>'],
    ['HTML', '<script>alert(1)</script> &amp; <b>bold</b>'],
    ['a single line break', 'One line\nand the next'],
    ['deeply nested quotes', `${'>'.repeat(300)} deep`],
    ['deeply nested emphasis', `${'*'.repeat(2_000)}deep${'*'.repeat(2_000)}`],
  ])('shows %s as typed', async (_name, body) => {
    await previewBody(body);

    expect(screen.getByText(body, { normalizer: (text) => text })).toBeVisible();
  });

  it('mounts only the first blocks of a long review', async () => {
    await previewBody('It rains.\n\n'.repeat(9_000));

    expect(screen.getAllByText('It rains.').length).toBeLessThan(100);
  });
});
