import { BackupError } from './backup-error';
import { ITEM_NOUNS, type ListKey } from './backup-format';

/** Identifies a list item in an error message. */
export interface ItemLocation {
  listKey: ListKey;
  index: number;
  /** The item's position among all items of the file. */
  sequenceNumber: number;
  label: string | null;
}

export interface ItemProblem {
  location: ItemLocation;
  /** A full sentence, as the record schemas word it. */
  message: string;
}

const LABEL_KEYS = ['title', 'name', 'text'];
const LABEL_MAX_LENGTH = 40;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the start of the unvalidated `item`'s title, name or text, on one line. */
export function getItemLabel(item: unknown): string | null {
  if (!isObject(item)) return null;
  const text = LABEL_KEYS.map((key) => item[key]).find((value) => typeof value === 'string');
  // The slice bounds the work, and holds one code point more than the label can.
  const start = text?.trim().slice(0, 2 * LABEL_MAX_LENGTH + 2) ?? '';
  const characters = Array.from(start.replace(/\s/g, ' '));
  const ellipsis = characters.length > LABEL_MAX_LENGTH ? '…' : '';
  return characters.slice(0, LABEL_MAX_LENGTH).join('') + ellipsis || null;
}

/** "Film 12, “Heat”: the rating must be between 0 and 10." */
export function createItemError({ location, message }: ItemProblem): BackupError {
  const position = `${ITEM_NOUNS[location.listKey]} ${location.index + 1}`;
  const subject = location.label === null ? position : `${position}, “${location.label}”`;
  const reason = message.charAt(0).toLowerCase() + message.slice(1);
  return new BackupError('invalidRecord', `${subject}: ${reason}`);
}
