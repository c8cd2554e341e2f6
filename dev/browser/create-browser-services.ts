import type { AppServices } from '@/services/app-services';
import type { FileTransfer } from '@/services/file-transfer';

import { createBrowserFileStorage } from './browser-file-storage';

/** Sharing downloads the file, and picking opens the browser's file chooser. */
const browserFileTransfer: FileTransfer = {
  shareFile: async ({ uri, fileName }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await (await fetch(uri)).blob());
    link.download = fileName;
    link.click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
      input.click();
    }),
};

/** Stand-ins for the capabilities that a browser lacks. */
export function createBrowserServices(
  notebookName: string,
): Pick<AppServices, 'fileStorage' | 'fileTransfer' | 'openSystemSettings'> {
  return {
    fileStorage: createBrowserFileStorage(notebookName),
    fileTransfer: browserFileTransfer,
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  };
}
