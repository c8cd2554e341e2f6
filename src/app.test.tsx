import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { App } from '@/app';
import { ErrorBoundary } from '@/features/startup/error-boundary';
import { createBackupDocument, createPickedFile } from '@test/backup/backup-files';
import { createFilmFixture } from '@test/support/record-fixtures';
import { advanceTime, launchApp, openTab, press, renderApp } from '@test/support/render-app';
import { SqlJsDatabaseFile } from '@test/support/sql-js-connection';
import { TestDevice } from '@test/support/test-device';

it.each(['Collection', 'Materials', 'Writing', 'Projects'] as const)(
  'opens the %s tab',
  async (name) => {
    await renderApp();

    await openTab(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

describe('start-up failure', () => {
  it('shows an error screen for an unreadable database file', async () => {
    const device = new TestDevice();
    device.databaseFile = new SqlJsDatabaseFile(new Uint8Array(4096).fill(7));

    await launchApp(device);

    expect(await screen.findByText('Couldn’t open your notebook')).toBeOnTheScreen();
  });

  it('explains a database from a newer version', async () => {
    const device = new TestDevice();
    await (await device.databaseFile.openConnection()).executeScript('PRAGMA user_version = 99');

    await launchApp(device);

    expect(await screen.findByText(/saved by a newer version of Movie Notes/)).toBeOnTheScreen();
  });

  it('opens the notebook when a retry succeeds', async () => {
    const device = new TestDevice();
    jest
      .spyOn(device.services, 'openSqlConnection')
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await launchApp(device);

    await press('Try again');

    expect(await screen.findByLabelText('Collection')).toBeOnTheScreen();
  });
});

it('deletes an image file that no record references at launch', async () => {
  const device = new TestDevice();
  device.fileStorage.files.set(
    device.fileStorage.getUri('images', 'orphan.jpg'),
    new Uint8Array(1),
  );

  await renderApp({}, device);

  expect(await device.fileStorage.listFileNames('images')).toEqual([]);
});

describe('a remount in the same process', () => {
  async function mountApp(device: TestDevice) {
    render(<App services={device.services} />);
    await screen.findByLabelText('Home');
    await advanceTime();
  }

  it('opens no second database connection', async () => {
    const device = new TestDevice();
    const openSqlConnection = jest.spyOn(device.services, 'openSqlConnection');
    await mountApp(device);

    screen.unmount();
    await mountApp(device);

    expect(openSqlConnection).toHaveBeenCalledTimes(1);
  });

  it('keeps the temporary files of this process', async () => {
    const device = new TestDevice();
    await mountApp(device);
    createPickedFile(device, 'in use');

    screen.unmount();
    await mountApp(device);

    expect(await device.fileStorage.listFileNames('temporary')).toEqual(['picked.json']);
  });
});

describe('an image picked before Android destroyed the activity', () => {
  async function launchWithPendingImage() {
    const device = new TestDevice();
    const image = device.createPickedImage();
    device.pendingImage = image;
    await launchApp(device);
    await screen.findByRole('button', { name: 'Save' });
    return { device, image };
  }

  it('opens in the editor with an explanation', async () => {
    await launchWithPendingImage();

    expect(screen.getByText(/Here’s the picture you were adding/)).toBeOnTheScreen();
  });

  it('survives the launch clean-up', async () => {
    const { device, image } = await launchWithPendingImage();

    expect([...device.fileStorage.files.keys()]).toEqual([image.uri]);
  });
});

it('recovers from a render error on Try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  shouldThrow = false;

  await press('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('imports a backup from the welcome card', async () => {
  const device = await renderApp();
  const films = [createFilmFixture({ status: 'rewatch' })];
  device.nextFileUri = createPickedFile(device, createBackupDocument({ films }));

  await press('Moving phones? Import a backup');
  await press('Import');

  expect(await screen.findByRole('button', { name: 'Rewatch: 1 film' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    /** Opens Settings, and returns a function that calls the newest back button listener. */
    async function openSettings(device?: TestDevice) {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderApp({}, device);
      await press('Settings');
      return async () => {
        let isHandled;
        await act(async () => {
          isHandled = addEventListener.mock.lastCall?.[1]({
            type: 'hardwareBackPress',
            timeStamp: 0,
          });
        });
        return isHandled;
      };
    }

    it('closes a sheet and not the screen under it', async () => {
      const pressBackButton = await openSettings();
      await press('Clear all data');

      expect(await pressBackButton()).toBe(true);

      expect(screen.queryByText('Clear all data?')).not.toBeOnTheScreen();
    });

    it('does not close the progress sheet', async () => {
      const device = new TestDevice();
      device.fileStorage.openWriter = () => new Promise(() => undefined);
      const pressBackButton = await openSettings(device);
      await press('Export all data');

      expect(await pressBackButton()).toBe(true);

      expect(screen.getByText('Making your backup')).toBeOnTheScreen();
    });
  });
}
