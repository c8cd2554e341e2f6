import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../key-value-storage';

export function createKeyValueStorage(notebookName: string): KeyValueStorage {
  const prefixKey = (key: string) => `${notebookName}/${key}`;
  return {
    getItem: (key) => AsyncStorage.getItem(prefixKey(key)),
    setItem: (key, value) => AsyncStorage.setItem(prefixKey(key), value),
    removeItem: (key) => AsyncStorage.removeItem(prefixKey(key)),
  };
}
