import type { Connectivity } from './connectivity';
import type { FileStorage } from './file-storage';
import type { FileTransfer } from './file-transfer';
import type { FilmLookup } from './film-lookup';
import type { ImagePicker } from './image-picker';
import type { ImageResizer } from './image-resizer';
import type { KeyValueStorage } from './key-value-storage';
import type { SqlConnection } from './sql-connection';

/** Every device capability that the app uses. An entry point passes these to `App`. */
export interface AppServices {
  appVersion: string;
  connectivity: Connectivity;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  filmLookup: FilmLookup;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  keyValueStorage: KeyValueStorage;
  createId: () => string;
  openSqlConnection: () => Promise<SqlConnection>;
  openSystemSettings: () => Promise<void>;
}
