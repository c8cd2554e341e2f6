import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { connectivity } from './connectivity';
import { createFileStorage } from './file-storage';
import { fileTransfer } from './file-transfer';
import { filmLookup } from './film-lookup';
import { imagePicker } from './image-picker';
import { imageResizer } from './image-resizer';
import { createKeyValueStorage } from './key-value-storage';
import { openSqlConnection } from './sql-connection';
import type { AppServices } from '../app-services';

/**
 * Returns the Expo implementation of every service, without touching the file system.
 * `notebookName` namespaces the database file, the image and temporary directories and the
 * key-value keys, so notebooks with different names share no stored data.
 */
export function createDeviceServices(notebookName: string): AppServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    connectivity,
    fileStorage: createFileStorage(notebookName),
    fileTransfer,
    filmLookup,
    imagePicker,
    imageResizer,
    keyValueStorage: createKeyValueStorage(notebookName),
    createId: randomUUID,
    openSqlConnection: () => openSqlConnection(`${notebookName}.db`),
    openSystemSettings: openSettings,
  };
}
