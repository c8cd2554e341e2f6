import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SETTINGS_KEYS } from '@/stores/settings';
import { createFilmFixture } from '@test/support/record-fixtures';
import {
  advanceTime,
  choose,
  enterText,
  openTab,
  press,
  renderApp,
} from '@test/support/render-app';
import { TestDevice } from '@test/support/test-device';

async function startFilm(title: string, device = new TestDevice()) {
  await renderApp({}, device);
  await openTab('Collection');
  await press('Add film');
  await enterText('Title', title);
  return device;
}

async function readFilms(device: TestDevice) {
  return (await device.readStoredState()).films;
}

describe('saving', () => {
  it('shows an inline error for a year out of range', async () => {
    await startFilm('Heat');
    await enterText('Year', '1850');

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a year from 1888 to 2032\./);
  });

  it('creates one film on a double tap', async () => {
    const device = await startFilm('Heat');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await readFilms(device)).toHaveLength(1);
  });

  it('saves the same content on a retry after a failed write', async () => {
    const device = await startFilm('Heat');
    device.isDiskFull = true;
    await press('Save');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    device.isDiskFull = false;

    await press('Save');

    expect(await readFilms(device)).toMatchObject([{ title: 'Heat' }]);
  });

  it('asks before saving a second film with the same title and year', async () => {
    const device = new TestDevice();
    await device.seedRecords({ films: [createFilmFixture({ title: 'Heat' })] });
    await startFilm(' heat ', device);

    await press('Save');
    await press('Keep both');

    expect(await readFilms(device)).toHaveLength(2);
  });

  it('restores the rating when the status returns from Want before Save', async () => {
    const device = await startFilm('Heat');
    await choose('Watched');
    fireEvent(screen.getByLabelText('Rating'), 'valueChange', 7.5);

    await choose('Want');
    await choose('Rewatch');
    await press('Save');

    expect(await readFilms(device)).toMatchObject([{ rating: 7.5 }]);
  });

  it('stores a picked date', async () => {
    const device = await startFilm('Heat');
    await choose('Watched');

    await press(/^Watched on/);
    await press('3');
    await press('Save');

    expect(await readFilms(device)).toMatchObject([{ watchedOn: '2027-01-03' }]);
  });

  it('disables future dates', async () => {
    await startFilm('Heat');
    await choose('Watched');

    await press(/^Watched on/);

    expect(screen.getByRole('button', { name: '11' })).toBeDisabled();
  });
});

describe('leaving', () => {
  it('stays open when the user keeps editing', async () => {
    await startFilm('Heat');

    await press('Cancel');
    await press('Keep editing');

    expect(screen.getByRole('heading', { name: 'New film' })).toBeOnTheScreen();
  });

  it('leaves no file when a picked poster is discarded', async () => {
    const device = await startFilm('');
    device.nextImage = device.createPickedImage();
    await press('Add poster');

    await press('Cancel');
    await press('Discard changes');

    expect([...device.fileStorage.files.keys()]).toEqual([]);
  });
});

describe('lookup', () => {
  it.each([
    {
      isOnline: false,
      isEnabled: false,
      hint: 'Lookup needs a connection; enter details by hand.',
    },
    { isOnline: true, isEnabled: false, hint: 'Lookup is off in Settings; enter details by hand.' },
    {
      isOnline: true,
      isEnabled: true,
      hint: 'Lookup isn’t available in this version; enter details by hand.',
    },
  ])('without a provider, shows "$hint"', async ({ isOnline, isEnabled, hint }) => {
    const device = new TestDevice();
    device.filmLookup.mode = 'unavailable';
    device.isOnline = isOnline;
    device.keyValues.set(SETTINGS_KEYS.lookupEnabled, String(isEnabled));

    await startFilm('Heat', device);

    expect(screen.getByText(hint)).toBeOnTheScreen();
  });

  it.each([
    ['empty', 'No matches'],
    ['error', 'Lookup failed'],
    ['slow', 'Searching…'],
  ] as const)('in mode %s shows "%s"', async (mode, expectedText) => {
    const device = await startFilm('Heat');
    device.filmLookup.mode = mode;

    await press('Look up');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('announces the number of matches', async () => {
    await startFilm('Heat');

    await press('Look up');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('4 matches');
  });

  it('times out after 8 s', async () => {
    const device = await startFilm('Heat');
    device.filmLookup.mode = 'slow';
    await press('Look up');

    await advanceTime(8_000);

    expect(screen.getByText('Lookup took too long')).toBeOnTheScreen();
  });

  it('ignores the outcome of a replaced search', async () => {
    const device = await startFilm('Heat');
    device.filmLookup.mode = 'slow';
    await press('Look up');
    device.filmLookup.mode = 'results';
    await enterText('Title', 'Collateral');
    await press('Look up');

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: /^Collateral, 2004/ })).toBeOnTheScreen();
  });

  it('keeps a field that was typed after the search started', async () => {
    const device = await startFilm('Heat');
    await press('Look up');
    await enterText('Director', 'M. Mann');

    await press(/^Heat, 1995/);
    await press('Save');

    expect(await readFilms(device)).toMatchObject([{ director: 'M. Mann' }]);
  });

  it('stores a poster whose download ends after Save', async () => {
    const device = await startFilm('Heat');
    const posterBytes = new Uint8Array([1, 2, 3]);
    jest
      .spyOn(device.filmLookup, 'posterBytes')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2_000, posterBytes)));
    await press('Look up');
    await press(/^Heat, 1995/);

    await press('Save');
    await advanceTime(2_000);

    const [film] = await readFilms(device);
    expect([
      ...device.fileStorage.readFile(device.fileStorage.getUri('images', film!.posterUri!)),
    ]).toEqual([1, 2, 3]);
  });

  it('leaves the poster empty when its download fails', async () => {
    const device = await startFilm('Heat');
    device.filmLookup.mode = 'poster-error';
    await press('Look up');

    await press(/^Heat, 1995/);
    await press('Save');

    expect(await readFilms(device)).toMatchObject([{ year: 1995, posterUri: null }]);
  });
});

describe('a second lookup result', () => {
  async function pickResult(name: RegExp) {
    await press('Look up');
    await press(name);
  }

  it('replaces the fields that the first one filled', async () => {
    const device = await startFilm('Heat');
    await pickResult(/^Body Heat, 1981/);

    await pickResult(/^Heat, 1995/);
    await press('Save');

    expect(await readFilms(device)).toMatchObject([
      { year: 1995, director: 'Michael Mann', genre: 'Crime', externalId: 'tt0113277' },
    ]);
  });

  it('keeps a filled field that the user has edited', async () => {
    const device = await startFilm('Heat');
    await pickResult(/^Body Heat, 1981/);
    await enterText('Genre', 'Heist');

    await pickResult(/^Heat, 1995/);
    await press('Save');

    expect(await readFilms(device)).toMatchObject([{ year: 1995, genre: 'Heist' }]);
  });

  it.each([0, 2_000])('replaces a poster whose download takes %i ms', async (durationMs) => {
    const device = await startFilm('Heat');
    jest
      .spyOn(device.filmLookup, 'posterBytes')
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, durationMs, new Uint8Array([1]))),
      )
      .mockResolvedValueOnce(new Uint8Array([2]));
    await pickResult(/^Body Heat, 1981/);

    await pickResult(/^Heat, 1995/);
    await advanceTime(durationMs);
    await press('Save');

    const [film] = await readFilms(device);
    const posterUri = device.fileStorage.getUri('images', film!.posterUri!);
    expect([...device.fileStorage.readFile(posterUri)]).toEqual([2]);
  });

  it('removes the first poster when it has none', async () => {
    const device = await startFilm('Heat');
    await pickResult(/^Body Heat, 1981/);

    await pickResult(/^The Big Heat, 1953/);
    await press('Save');

    expect(await readFilms(device)).toMatchObject([{ year: 1953, posterUri: null }]);
  });

  it('keeps a poster that the user has chosen', async () => {
    const device = await startFilm('Heat');
    const downloadPoster = jest.spyOn(device.filmLookup, 'posterBytes');
    device.nextImage = device.createPickedImage();
    await press('Add poster');

    await pickResult(/^Heat, 1995/);

    expect(downloadPoster).not.toHaveBeenCalled();
  });
});
