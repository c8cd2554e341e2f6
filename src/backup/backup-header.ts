import { z } from 'zod';

import { SCHEMA_VERSION } from '@/database/schema-version';

import { BackupError, createDamagedKeyError } from './backup-error';
import { BACKUP_FORMAT, type HeaderKey, LIST_KEYS, type ListKey } from './backup-format';

export interface BackupHeader {
  exportedAt: string | null;
  lookupEnabled: boolean;
}

const headerSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  // Informational, so an unreadable value does not block a restore.
  exportedAt: z.iso.datetime({ offset: true }).nullish().catch(null),
  settings: z.object({ lookupEnabled: z.boolean().nullish() }).nullish(),
});

/**
 * Checks the top level of a backup, whose keys can come in any order. Problems with the structure
 * wait for `finish`, because another app's file or a newer version may yet explain them.
 */
export class HeaderValidator {
  private readonly values: Partial<Record<HeaderKey, unknown>> = {};
  private readonly isListByKey = new Map<HeaderKey | ListKey, boolean>();
  private duplicateKey: string | null = null;

  /** Whether the file has shown any key that a backup has. */
  get hasKnownKey(): boolean {
    return this.isListByKey.size > 0;
  }

  addKey(key: HeaderKey | ListKey, isList: boolean): void {
    if (this.isListByKey.has(key)) this.duplicateKey ??= key;
    this.isListByKey.set(key, isList);
  }

  addValue(key: HeaderKey, value: unknown): void {
    this.values[key] = value;
    const { format, schemaVersion } = this.values;
    if (format === undefined) return;
    if (format !== BACKUP_FORMAT) throw new BackupError('notBackup');
    if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
      throw new BackupError('newerVersion');
    }
  }

  finish(): BackupHeader {
    if (this.values.format === undefined) throw new BackupError('notBackup');
    const { data: header, error } = headerSchema.safeParse(this.values);
    if (error) throw createDamagedKeyError(String(error.issues[0]?.path[0]), 'isn’t valid');
    if (this.duplicateKey) throw createDamagedKeyError(this.duplicateKey, 'appears twice');
    const absentKey = LIST_KEYS.find((key) => !this.isListByKey.get(key));
    if (absentKey) throw createDamagedKeyError(absentKey, 'is missing or isn’t a list');
    return {
      exportedAt: header.exportedAt ?? null,
      lookupEnabled: header.settings?.lookupEnabled ?? true,
    };
  }
}
