import type { KeyValueStorage } from '@/services/key-value-storage';

export interface Settings {
  lookupEnabled: boolean;
  /** When a backup file was last handed to the share sheet or saved, as an ISO timestamp. */
  lastExportAt: string | null;
}

export const SETTINGS_KEYS = {
  lookupEnabled: 'lookupEnabled',
  lastExportAt: 'lastExportAt',
  schemaVersion: 'schemaVersion',
} as const;

/** Absent keys take their defaults: a restored phone can have the database without them. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  return {
    lookupEnabled: (await storage.getItem(SETTINGS_KEYS.lookupEnabled)) !== 'false',
    lastExportAt: await storage.getItem(SETTINGS_KEYS.lastExportAt),
  };
}
