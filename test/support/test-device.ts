import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/database/database';
import { MIGRATIONS } from '@/database/migrations';
import { insertNotebookRecords } from '@/database/repositories/notebook-repository';
import { listImageFileNames, type NotebookRecords } from '@/domain/notebook';
import type { AppServices } from '@/services/app-services';
import type { OutgoingFile } from '@/services/file-transfer';
import type { ImageSource, PermissionState, PickedImage } from '@/services/image-picker';
import { openNotebook } from '@/stores/open-notebook';

import { MemoryFileStorage } from './memory-file-storage';
import { SqlJsDatabaseFile } from './sql-js-connection';
import { FakeFilmLookup } from '../../dev/fake-film-lookup';

/** A simulated phone. Its database, files and settings persist across app launches. */
export class TestDevice {
  databaseFile = new SqlJsDatabaseFile();
  readonly fileStorage: MemoryFileStorage;
  readonly keyValues = new Map<string, string>();
  readonly filmLookup = new FakeFilmLookup();
  readonly permissions: Record<ImageSource, PermissionState> = {
    library: 'granted',
    camera: 'granted',
  };
  /** What the next picker call returns; null cancels it. */
  nextImage: PickedImage | null = null;
  nextFileUri: string | null = null;
  pendingImage: PickedImage | null = null;
  isOnline = true;
  /** While true, every INSERT, UPDATE and DELETE statement fails. */
  isDiskFull = false;
  readonly sharedFiles: (OutgoingFile & { bytes: Uint8Array })[] = [];
  readonly services: AppServices;

  constructor(containerUri?: string) {
    this.fileStorage = new MemoryFileStorage(containerUri);
    this.services = {
      appVersion: '1.0.0',
      createId: randomUUID,
      fileStorage: this.fileStorage,
      filmLookup: this.filmLookup,
      openSystemSettings: jest.fn(async () => undefined),
      openSqlConnection: () => this.openSqlConnection(),
      connectivity: {
        subscribe: (listener) => {
          listener(this.isOnline);
          return () => undefined;
        },
      },
      keyValueStorage: {
        getItem: async (key) => this.keyValues.get(key) ?? null,
        setItem: async (key, value) => void this.keyValues.set(key, value),
        removeItem: async (key) => void this.keyValues.delete(key),
      },
      imagePicker: {
        getPermission: async (source) => this.permissions[source],
        requestPermission: async (source) => this.permissions[source] !== 'denied',
        pickImage: async () => this.nextImage,
        getPendingImage: async () => this.pendingImage,
      },
      imageResizer: { downscaleImage: jest.fn(async () => this.createPickedImage().uri) },
      fileTransfer: {
        shareFile: async (file) => {
          this.sharedFiles.push({ ...file, bytes: this.fileStorage.readFile(file.uri) });
        },
        pickFile: async () => this.nextFileUri,
      },
    };
  }

  private async openSqlConnection() {
    const connection = await this.databaseFile.openConnection();
    const query: typeof connection.query = async (sql, params) => {
      if (this.isDiskFull && /^(insert|update|delete)/i.test(sql)) throw new Error('SQLITE_FULL');
      return connection.query(sql, params);
    };
    return { ...connection, query };
  }

  /** Writes `bytes` to a temporary file, as the system picker does. */
  createPickedImage(bytes: Uint8Array = new TextEncoder().encode(randomUUID())): PickedImage {
    const uri = this.fileStorage.getUri('temporary', `${randomUUID()}.jpg`);
    this.fileStorage.files.set(uri, bytes);
    return { uri, width: 4000, height: 3000 };
  }

  /** Inserts `records` and writes a file for each image that they reference. Call before launch. */
  async seedRecords(records: Partial<NotebookRecords>): Promise<void> {
    const database = await openDatabase(await this.databaseFile.openConnection(), MIGRATIONS);
    await database.runTransaction((client) => insertNotebookRecords(client, records));
    await database.close();
    for (const fileName of listImageFileNames({ films: [], materials: [], ...records })) {
      const bytes = new TextEncoder().encode(`bytes of ${fileName}`);
      this.fileStorage.files.set(this.fileStorage.getUri('images', fileName), bytes);
    }
  }

  /** Reopens the database and returns what it holds. It ends any running app's connection. */
  async readStoredState() {
    const notebook = await openNotebook(this.services);
    await notebook.close();
    return notebook.store.getState();
  }
}

/** Opens the stores, without any screen, on a new device that holds `records`. */
export async function openTestNotebook(records: Partial<NotebookRecords> = {}) {
  const device = new TestDevice();
  await device.seedRecords(records);
  return { device, ...(await openNotebook(device.services)) };
}
