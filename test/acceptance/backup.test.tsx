import { screen } from '@testing-library/react-native';

import { createLinkedRecords, createPickedFile } from '@test/backup/backup-files';
import { readSnapshot } from '@test/backup/notebook-snapshot';
import { enterText, press, renderApp } from '@test/support/render-app';
import { TestDevice } from '@test/support/test-device';

async function exportAndShare(device: TestDevice): Promise<Uint8Array> {
  await press('Export all data');
  await press('Share backup');
  await press('Close');
  return device.sharedFiles[0]!.bytes;
}

async function importFile(device: TestDevice, bytes: Uint8Array) {
  device.nextFileUri = createPickedFile(device, bytes);
  await press('Import a backup');
  await press('Import');
  await screen.findByText('Imported 14 entries.');
}

async function readSeededSnapshot(records: ReturnType<typeof createLinkedRecords>) {
  const device = new TestDevice();
  await device.seedRecords(records);
  return readSnapshot(device);
}

it('acceptance 12: Export, Clear all, then Import restores every field and image', async () => {
  const records = createLinkedRecords();
  const device = await renderApp(records);
  await press('Settings');
  const bytes = await exportAndShare(device);

  await press('Clear all data');
  await press('Continue to clear');
  await enterText('Type DELETE to confirm', 'DELETE');
  await press('Clear everything');
  await screen.findByText('All data cleared.');
  expect(screen.getByLabelText('0 entries')).toBeOnTheScreen();
  expect(device.fileStorage.files.size).toBe(0);
  await importFile(device, bytes);

  expect(screen.getByLabelText('14 entries')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Rewatch: 1 film' })).toBeOnTheScreen();
  expect(await readSnapshot(device)).toEqual(await readSeededSnapshot(records));
});

it('acceptance 12: the file restores every field and image into a different directory', async () => {
  const oldPhone = await renderApp(createLinkedRecords());
  await press('Settings');
  const bytes = await exportAndShare(oldPhone);
  screen.unmount();

  const newPhone = await renderApp({}, new TestDevice('file:///second-phone'));
  await press('Settings');
  await importFile(newPhone, bytes);

  expect(await readSnapshot(newPhone)).toEqual(await readSnapshot(oldPhone));
});
