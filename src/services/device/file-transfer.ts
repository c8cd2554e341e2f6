import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { saveToDirectory } from './save-to-directory';
import type { FileTransfer } from '../file-transfer';

export const fileTransfer: FileTransfer = {
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),

  // The iOS share sheet always offers "Save to Files"; Android's may have no such target.
  saveToDirectory: Platform.OS === 'android' ? saveToDirectory : undefined,

  pickFile: async () => {
    // Some document providers disable JSON files when the type is `application/json`.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return result.assets?.[0]?.uri ?? null;
  },
};
