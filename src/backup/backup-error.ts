import { formatNumber } from '@/domain/text';

import { MAX_ITEM_BYTES, MAX_NESTING_DEPTH, MAX_RECORD_COUNT } from './backup-format';

export const MAX_ITEM_SIZE_TEXT = `${MAX_ITEM_BYTES / 1_000_000} MB`;

const DESCRIPTIONS = {
  notBackup: 'This file isn’t a Movie Notes backup.',
  truncated: 'This file is incomplete. It may not have finished copying or downloading.',
  damaged: 'This backup is damaged and can’t be read.',
  newerVersion: 'This backup was made by a newer version of Movie Notes. Update the app first.',
  invalidRecord: 'An entry isn’t valid.',
  tooManyRecords: `A backup can hold at most ${formatNumber(MAX_RECORD_COUNT)} entries.`,
  itemTooLarge: `A backup can’t hold an image or entry larger than ${MAX_ITEM_SIZE_TEXT}.`,
  nestedTooDeeply: `A backup can’t be nested more than ${MAX_NESTING_DEPTH} levels deep.`,
  insufficientSpace: 'There isn’t enough free space on this phone.',
  storageFailure: 'A file couldn’t be read or written. Free up some space and try again.',
};

export type BackupErrorCode = keyof typeof DESCRIPTIONS;

/** An expected failure. `description` is shown to the user. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly description = DESCRIPTIONS[code],
  ) {
    super(`Backup operation failed with code ${code}`);
    this.name = 'BackupError';
  }
}

export function createDamagedKeyError(key: string, problem: string): BackupError {
  return new BackupError('damaged', `This backup is damaged: its “${key}” part ${problem}.`);
}
