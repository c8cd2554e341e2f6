import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileTransfer } from './file-transfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PICKED_URI = 'file:///cache/DocumentPicker/1.json';

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: PICKED_URI, name: 'backup.json', lastModified: 0 }],
  });
});

test('shares a file with its MIME type and name', async () => {
  const uri = 'file:///cache/Night%20Harbour.txt';

  await fileTransfer.shareFile({ uri, fileName: 'Night Harbour.txt', mimeType: 'text/plain' });

  expect(shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: 'text/plain',
    dialogTitle: 'Night Harbour.txt',
  });
});

test('offers saveToDirectory on Android only', () => {
  expect(fileTransfer.saveToDirectory !== undefined).toBe(Platform.OS === 'android');
});

test('returns the URI of the picked file', async () => {
  expect(await fileTransfer.pickFile()).toBe(PICKED_URI);
});

test('requests a cached copy of a file of any type', async () => {
  await fileTransfer.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns null when the user cancels the picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeNull();
});
