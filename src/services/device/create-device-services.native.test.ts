import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceServices } from './create-device-services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
// With no exports, any use of the file system throws.
jest.mock('expo-file-system', () => ({}));

test('creates the services without using the file system', () => {
  expect(() => createDeviceServices('notebook')).not.toThrow();
});

test('reads the app version from the app config', () => {
  expect(createDeviceServices('notebook').appVersion).toBe('1.2.3');
});

test('names the database file after the notebook', async () => {
  await createDeviceServices('notebook').openSqlConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('notebook.db');
});

test('prefixes stored keys with the notebook name', async () => {
  await createDeviceServices('notebook').keyValueStorage.setItem('lookupEnabled', 'true');

  expect(await AsyncStorage.getAllKeys()).toEqual(['notebook/lookupEnabled']);
});

test('opens the system settings', async () => {
  await createDeviceServices('notebook').openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
