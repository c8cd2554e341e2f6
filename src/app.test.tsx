import { screen } from '@testing-library/react-native';

import { launchApp, openTab, press, renderApp } from '@test/support/render-app';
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
