import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFilmFixture,
  createMaterialFixture,
  createReviewFixture,
} from '@test/support/record-fixtures';
import {
  advanceTime,
  choose,
  enterText,
  openTab,
  press,
  renderApp,
} from '@test/support/render-app';

import { FilmList } from './film-list';

const watchedFilm = createFilmFixture({
  title: 'Amélie',
  status: 'watched',
  rating: 8,
  watchedOn: '2026-12-21',
});
const films = [watchedFilm, createFilmFixture({ title: 'Heat' })];
const WATCHED_ROW = /^Amélie · /;

async function openCollection(records = {}) {
  const device = await renderApp({ films, ...records });
  await openTab('Collection');
  return device;
}

async function openRowMenu() {
  fireEvent(screen.getByRole('button', { name: WATCHED_ROW }), 'longPress');
  await advanceTime();
}

describe('Collection', () => {
  it('searches by title, ignoring accents', async () => {
    await openCollection();

    await enterText('Search by title', 'amelie');

    expect(screen.getAllByRole('button', { name: / · / })).toEqual([
      screen.getByRole('button', { name: WATCHED_ROW }),
    ]);
  });

  it('clears the search and chip from the no-matches state', async () => {
    await openCollection();
    await choose('Want, 1');
    await enterText('Search by title', 'amelie');

    await press('Clear filters');

    expect(screen.getByRole('radio', { name: 'All, 2' })).toBeChecked();
  });

  it('carries a searched title that is missing into the editor', async () => {
    await openCollection();
    await enterText('Search by title', 'Brazil ');

    await press('Add “Brazil”');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Brazil');
  });

  it('does not offer to add a title that only the chip hides', async () => {
    await openCollection();
    await choose('Watched, 1');

    await enterText('Search by title', 'heat');

    expect(screen.queryByRole('button', { name: /^Add “/ })).toBeNull();
  });

  it('sorts by the order chosen from the sort menu', async () => {
    await openCollection({
      films: [
        createFilmFixture({ title: 'Brazil' }),
        createFilmFixture({ title: 'Alien' }),
        createFilmFixture({ title: 'Charade' }),
      ],
    });

    await press('Sort');
    await choose('Title');

    // FlashList recycles its rows, so their order in the tree is not their order on screen.
    expect(screen.UNSAFE_getByType(FilmList).props.films).toMatchObject([
      { title: 'Alien' },
      { title: 'Brazil' },
      { title: 'Charade' },
    ]);
  });

  it('shows a new film that the earlier search and chip would hide', async () => {
    await openCollection();
    await choose('Watched, 1');
    await enterText('Search by title', 'amelie');

    await press('Add film');
    await enterText('Title', 'Brazil');
    await choose('Want');
    await press('Save');

    expect(screen.getByRole('button', { name: /^Brazil · Want/ })).toBeOnTheScreen();
  });

  it('keeps a chip that shows the new film', async () => {
    await openCollection();
    await choose('Watched, 1');

    await press('Add film');
    await enterText('Title', 'Brazil');
    await press('Save');

    expect(screen.getByRole('radio', { name: 'Watched, 2' })).toBeChecked();
  });

  it('changes the status through an accessibility action, keeping the rating and date', async () => {
    await openCollection();

    fireEvent(screen.getByRole('button', { name: WATCHED_ROW }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move to Rewatch' },
    });

    expect(
      await screen.findByRole('button', {
        name: 'Amélie · Rewatch · 21 Dec 2026 · Rated 8 out of 10',
      }),
    ).toBeOnTheScreen();
  });

  it('restores the rating and date on Undo', async () => {
    await openCollection();
    await openRowMenu();
    await press('Move to Want');

    await press('Undo');

    expect(
      screen.getByRole('button', { name: 'Amélie · Watched · 21 Dec 2026 · Rated 8 out of 10' }),
    ).toBeOnTheScreen();
  });

  it('dates a film today when a row moves it back from Want', async () => {
    await openCollection();
    await openRowMenu();
    await press('Move to Want');
    await openRowMenu();

    await press('Move to Watched');

    expect(
      screen.getByRole('button', { name: 'Amélie · Watched · 10 Jan 2027' }),
    ).toBeOnTheScreen();
  });

  it('reports a status change that could not be written', async () => {
    const device = await openCollection();
    device.isDiskFull = true;
    await openRowMenu();

    await press('Move to Want');

    expect(screen.getByText('Couldn’t change the status. Try again.')).toBeOnTheScreen();
  });

  it('says what happens to linked records before a delete', async () => {
    const filmId = watchedFilm.id;
    await openCollection({
      materials: [createMaterialFixture({ filmId }), createMaterialFixture({ filmId })],
      reviews: [createReviewFixture({ filmId })],
    });
    await openRowMenu();

    await press('Delete');

    expect(screen.getByText(/^Its 2 materials and 1 review will be kept/)).toBeOnTheScreen();
  });
});

describe('Film detail', () => {
  it('says that Want cleared the rating and date', async () => {
    await openCollection();
    await press(WATCHED_ROW);

    await choose('Want');

    expect(screen.getByText('Moved to Want. Rating and date cleared.')).toBeOnTheScreen();
  });

  it('restores the rating and date when the status returns from Want', async () => {
    const device = await openCollection({ films: [watchedFilm] });
    await press(WATCHED_ROW);
    await choose('Want');

    await choose('Rewatch');

    expect((await device.readStoredState()).films).toMatchObject([
      { status: 'rewatch', rating: 8, watchedOn: '2026-12-21' },
    ]);
  });

  it('changes the rating in a sheet', async () => {
    const device = await openCollection({ films: [watchedFilm] });
    await press(WATCHED_ROW);
    await press('Rated 8 out of 10. Change rating');

    fireEvent(screen.getByLabelText('Rating'), 'valueChange', 9.5);
    await press('Save rating');

    expect((await device.readStoredState()).films).toMatchObject([{ rating: 9.5 }]);
  });

  it('opens once on a double tap', async () => {
    await openCollection();
    const row = screen.getByRole('button', { name: WATCHED_ROW });
    fireEvent.press(row);
    fireEvent.press(row);

    await press('Back');

    expect(screen.getByRole('heading', { name: 'Collection' })).toBeOnTheScreen();
  });

  it('returns to Collection after a delete', async () => {
    await openCollection();
    await press(WATCHED_ROW);

    await press('Delete');
    await press('Delete film');

    expect(screen.getByRole('radio', { name: 'All, 1' })).toBeOnTheScreen();
  });

  it('lists only the records that link to the film', async () => {
    await openCollection({
      materials: [
        createMaterialFixture({ title: 'Linked', filmId: watchedFilm.id }),
        createMaterialFixture({ title: 'Unlinked' }),
      ],
    });

    await press(WATCHED_ROW);

    expect(screen.getByRole('button', { name: 'Linked' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unlinked' })).toBeNull();
  });

  it('pre-links the film to a new material', async () => {
    const device = await openCollection();
    device.nextImage = device.createPickedImage();
    await press(WATCHED_ROW);

    await press('Add material');
    await press('Choose from library');

    expect(await screen.findByRole('button', { name: /^Film.*Amélie$/ })).toBeOnTheScreen();
  });

  it.each(['Add review', 'Add line'])('pre-links the film through "%s"', async (name) => {
    await openCollection();
    await press(WATCHED_ROW);

    await press(name);

    expect(await screen.findByRole('button', { name: /film.*Amélie/i })).toBeOnTheScreen();
  });
});
