import { getById } from '@/domain/collections';
import { getTimestamp } from '@/domain/dates';

interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** Returns the id and timestamps for saving `recordId`, or for a new record when it is null. */
export function createRecordMetadata(
  records: readonly { id: string; createdAt: string }[],
  recordId: string | null,
  createId: () => string,
): RecordMetadata {
  const updatedAt = getTimestamp();
  if (recordId === null) return { id: createId(), createdAt: updatedAt, updatedAt };
  return { id: recordId, createdAt: getById(records, recordId).createdAt, updatedAt };
}

/** Returns the ids of the `records` whose `foreignKey` is `targetId`. */
export function listLinkedIds<Key extends string>(
  records: readonly ({ id: string } & Record<Key, string | null>)[],
  foreignKey: Key,
  targetId: string,
): string[] {
  return records.filter((record) => record[foreignKey] === targetId).map(({ id }) => id);
}
