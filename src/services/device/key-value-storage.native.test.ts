import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStorage } from './key-value-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createKeyValueStorage('notebook');

beforeEach(() => AsyncStorage.clear());

test('returns a stored value', async () => {
  await storage.setItem('lookupEnabled', 'false');

  expect(await storage.getItem('lookupEnabled')).toBe('false');
});

test('returns null for a removed key', async () => {
  await storage.setItem('lookupEnabled', 'false');
  await storage.removeItem('lookupEnabled');

  expect(await storage.getItem('lookupEnabled')).toBeNull();
});

test('does not return the value of another notebook', async () => {
  await createKeyValueStorage('other').setItem('lookupEnabled', 'false');

  expect(await storage.getItem('lookupEnabled')).toBeNull();
});
