import { fireEvent, screen } from '@testing-library/react-native';

import type { NotebookRecords } from '@/domain/notebook';
import { createBackupDocument, createPickedFile } from '@test/backup/backup-files';
import { createFilmFixture, createMaterialFixture } from '@test/support/record-fixtures';
import { advanceTime, enterText, openTab, press, renderApp } from '@test/support/render-app';
import { TestDevice } from '@test/support/test-device';

const oldFilm = createFilmFixture({ title: 'Old film' });
const material = createMaterialFixture({ title: 'Pier' });
const incomingFilms = [createFilmFixture({ title: 'Heat' }), createFilmFixture({ title: 'Ran' })];

async function openSettings(records: Partial<NotebookRecords> = {}, device?: TestDevice) {
  const launchedDevice = await renderApp(records, device);
  await press('Settings');
  return launchedDevice;
}

/** Holds every later `openReader` call until the returned function is called. */
function pauseFileReads({ fileStorage }: TestDevice) {
  const openReader = fileStorage.openReader.bind(fileStorage);
  let resume: () => void;
  const resumed = new Promise<void>((resolve) => {
    resume = resolve;
  });
  fileStorage.openReader = (uri) => resumed.then(() => openReader(uri));
  return async () => {
    resume();
    await advanceTime();
  };
}

async function readStoredTitles(device: TestDevice) {
  return (await device.readStoredState()).films.map(({ title }) => title);
}

describe('the page', () => {
  it('states where the notebook is kept', async () => {
    await openSettings();

    expect(screen.getByText('Kept only on this phone')).toBeOnTheScreen();
  });

  it('shows the app and schema versions', async () => {
    await openSettings();

    expect(screen.getByText('Movie Notes 1.0.0')).toBeOnTheScreen();
    expect(screen.getByText('Schema version 1')).toBeOnTheScreen();
  });

  it('stores the film lookup switch', async () => {
    const device = await openSettings();

    fireEvent(screen.getByLabelText('Film lookup'), 'valueChange', false);

    expect(await screen.findByText('Off, so nothing is sent.')).toBeOnTheScreen();
    expect((await device.readStoredState()).settings.lookupEnabled).toBe(false);
  });
});

describe('Export', () => {
  it('asks the user to check a shared file, rather than claiming that it was saved', async () => {
    await openSettings();
    await press('Export all data');

    await press('Share backup');

    expect(
      screen.getByText('Check that the file arrived before you rely on it.'),
    ).toBeOnTheScreen();
  });

  it('says when a file was prepared, rather than claiming that a copy exists', async () => {
    await openSettings();
    await press('Export all data');
    await press('Share backup');

    await press('Close');

    expect(screen.getByText('Last prepared just now')).toBeOnTheScreen();
  });

  it('does not count a file that was never shared as an export', async () => {
    await openSettings();
    await press('Export all data');

    await press('Close');

    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  it('names a record whose image file is missing', async () => {
    const device = await openSettings({ materials: [material] });
    device.fileStorage.files.clear();

    await press('Export all data');

    expect(
      await screen.findByText(/^1 picture is no longer on this phone: “Pier”/),
    ).toBeOnTheScreen();
  });

  it('leaves a missing image out of the picture count', async () => {
    const device = new TestDevice();
    await device.seedRecords({ materials: [material] });
    device.fileStorage.files.clear();

    await openSettings({}, device);

    expect(screen.getByLabelText('0 pictures')).toBeOnTheScreen();
  });

  it('offers no scrim dismissal while it runs', async () => {
    pauseFileReads(await openSettings({ materials: [material] }));

    await press('Export all data');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dismiss' })).not.toBeOnTheScreen();
  });

  it('shows progress while it runs', async () => {
    const device = await openSettings({ materials: [material] });
    device.fileStorage.files.set(
      device.fileStorage.getUri('images', material.imageUri),
      new Uint8Array(1_500),
    );
    pauseFileReads(device);

    await press('Export all data');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  it('leaves no file after Cancel', async () => {
    const device = await openSettings({ materials: [material] });
    const resumeFileReads = pauseFileReads(device);
    await press('Export all data');

    await press('Cancel');
    await resumeFileReads();

    expect(screen.getByText('Export cancelled.')).toBeOnTheScreen();
    expect(await device.fileStorage.listFileNames('temporary')).toEqual([]);
  });

  it('can be retried after a failure', async () => {
    const device = await openSettings({ films: [oldFilm] });
    device.fileStorage.freeSpace = 0;
    await press('Export all data');
    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    device.fileStorage.freeSpace = 1_000_000;

    await press('Try again');

    expect(screen.getByText('movie-notes-2027-01-10.json')).toBeOnTheScreen();
  });

  it('reports a share sheet that fails to open', async () => {
    const device = await openSettings();
    device.services.fileTransfer.shareFile = () => Promise.reject(new Error('No activity'));
    await press('Export all data');

    await press('Share backup');

    expect(screen.getByText('Couldn’t share the backup. Try again.')).toBeOnTheScreen();
  });

  it('copies the file to a directory where the platform can', async () => {
    const device = new TestDevice();
    const saveToDirectory = jest.fn(async () => true);
    device.services.fileTransfer.saveToDirectory = saveToDirectory;
    await openSettings({}, device);
    await press('Export all data');

    await press('Save to a folder');

    expect(saveToDirectory).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'movie-notes-2027-01-10.json' }),
    );
    expect(screen.getByText('Copied to the folder you chose.')).toBeOnTheScreen();
  });
});

describe('Import', () => {
  async function pickBackup(films: readonly unknown[] = incomingFilms) {
    const device = await openSettings({ films: [oldFilm] });
    device.nextFileUri = createPickedFile(device, createBackupDocument({ films }));
    await press('Import a backup');
    return device;
  }

  it('confirms with the current and incoming counts', async () => {
    await pickBackup();

    expect(screen.getByLabelText('Films: 1 now, 2 in the backup')).toBeOnTheScreen();
  });

  it('confirms with the picture counts', async () => {
    const device = await openSettings({ materials: [material] });
    device.nextFileUri = createPickedFile(device, createBackupDocument());

    await press('Import a backup');

    expect(screen.getByLabelText('Pictures: 1 now, 0 in the backup')).toBeOnTheScreen();
  });

  it('disables Cancel once it commits', async () => {
    const device = await pickBackup();
    device.fileStorage.clearImageCaches = () => new Promise(() => undefined);

    await press('Replace');

    expect(await screen.findByText(/too late to cancel/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  it('resets the filters of the tabs', async () => {
    const device = await renderApp({ films: [createFilmFixture({ status: 'rewatch' })] });
    device.nextFileUri = createPickedFile(device, createBackupDocument({ films: incomingFilms }));
    await press('Rewatch: 1 film');
    await openTab('Home');
    await press('Settings');

    await press('Import a backup');
    await press('Replace');
    await press('Back');
    await openTab('Collection');

    expect(await screen.findByRole('button', { name: /^Heat/ })).toBeOnTheScreen();
  });

  it('replaces the notebook once confirmed', async () => {
    const device = await pickBackup();

    await press('Replace');

    expect(await readStoredTitles(device)).toEqual(['Ran', 'Heat']);
  });

  it('keeps the notebook when the confirmation is cancelled', async () => {
    const device = await pickBackup();

    await press('Cancel');

    expect(await readStoredTitles(device)).toEqual(['Old film']);
  });

  it('keeps the notebook when it is cancelled while running', async () => {
    const device = await pickBackup();
    const resumeFileReads = pauseFileReads(device);
    await press('Replace');

    await press('Cancel');
    await resumeFileReads();

    expect(screen.getByText('Nothing was imported.')).toBeOnTheScreen();
    expect(await readStoredTitles(device)).toEqual(['Old film']);
  });

  it('names the first invalid record', async () => {
    await pickBackup([createFilmFixture({ title: 'Heat', status: 'watched', rating: 11 })]);

    expect(
      screen.getByText(
        'Film 1, “Heat”: the rating must be between 0 and 10. Nothing was imported.',
      ),
    ).toBeOnTheScreen();
  });

  it('deletes the picker’s copy of the file', async () => {
    const device = await pickBackup();

    await press('Cancel');

    expect(await device.fileStorage.listFileNames('temporary')).toEqual([]);
  });
});

describe('Clear all', () => {
  async function typeConfirmation(text: string) {
    const device = await openSettings({ films: [oldFilm] });
    await press('Clear all data');
    await press('Continue to clear');
    await enterText('Type DELETE to confirm', text);
    return device;
  }

  it('offers an export first', async () => {
    await openSettings({ films: [oldFilm] });
    await press('Clear all data');

    await press('Export first');

    expect(screen.getByRole('button', { name: 'Share backup' })).toBeOnTheScreen();
  });

  it('continues after a shared export, asking the user to check that it arrived', async () => {
    await openSettings({ films: [oldFilm] });
    await press('Clear all data');
    await press('Export first');
    await press('Share backup');

    await press('Close');

    expect(screen.getByLabelText('Type DELETE to confirm')).toBeOnTheScreen();
    expect(screen.getByText(/^Check that your backup arrived/)).toBeOnTheScreen();
  });

  it('stops after an export that was not shared', async () => {
    await openSettings({ films: [oldFilm] });
    await press('Clear all data');
    await press('Export first');

    await press('Close');

    expect(screen.queryByLabelText('Type DELETE to confirm')).not.toBeOnTheScreen();
  });

  it.each(['', 'delete', 'DELET'])('stays disabled for “%s”', async (text) => {
    await typeConfirmation(text);

    expect(screen.getByRole('button', { name: 'Clear everything' })).toBeDisabled();
  });

  it('accepts DELETE with the space that a keyboard appends', async () => {
    const device = await typeConfirmation('DELETE ');

    await press('Clear everything');

    expect(await readStoredTitles(device)).toEqual([]);
  });

  it('reports a failure and keeps the notebook', async () => {
    const device = await typeConfirmation('DELETE');
    device.isDiskFull = true;

    await press('Clear everything');

    expect(screen.getByText(/^Couldn’t clear your notebook/)).toBeOnTheScreen();
    expect(await readStoredTitles(device)).toEqual(['Old film']);
  });
});
