import type { z } from 'zod';

import { toNameKey } from '@/domain/text';

import { BackupError } from './backup-error';
import {
  type BackupImage,
  backupImageSchema,
  type BackupRecord,
  backupRecordSchema,
  createRecordCounts,
  DAMAGED_IMAGE_MESSAGE,
  type ListKey,
  MAX_ITEM_BYTES,
  MAX_RECORD_COUNT,
  type RecordKind,
  sumRecordCounts,
} from './backup-format';
import { getDecodedSize } from './base64';
import {
  createItemError,
  getItemLabel,
  isObject,
  type ItemLocation,
  type ItemProblem,
} from './item-problem';
import { LinkValidator } from './link-validator';

/** The kinds of which more than the id decides whether an earlier record is valid. */
const KINDS_WITH_LINKED_FIELDS: readonly RecordKind[] = ['projects', 'dialogueLines'];

/** Returns the name of the image that a record references, or null. */
function getImageName({ kind, record }: BackupRecord): string | null {
  if (kind === 'films') return record.posterUri;
  return kind === 'materials' ? record.imageUri : null;
}

/**
 * Validates the items of one backup, for export and import alike. A limit throws at once. Other
 * problems wait for `finish`, because an earlier record may prove to have a broken link.
 */
export class ItemValidator {
  readonly recordCounts = createRecordCounts(() => 0);

  private imageCount = 0;
  private readonly links = new LinkValidator();
  private readonly categoryNameKeys = new Set<string>();
  private readonly referencedImageNames = new Set<string>();
  private readonly missingImageNames = new Set<string>();
  private firstProblem: ItemProblem | null = null;

  /** Returns the parsed record, or null when this or an earlier item is invalid. */
  addRecord(kind: RecordKind, value: unknown): BackupRecord | null {
    const location = this.createLocation(kind, this.recordCounts[kind], value);
    this.recordCounts[kind] += 1;
    if (sumRecordCounts(this.recordCounts) > MAX_RECORD_COUNT) {
      throw new BackupError('tooManyRecords');
    }

    if (this.firstProblem && !KINDS_WITH_LINKED_FIELDS.includes(kind)) {
      this.addUnvalidatedId(kind, value);
      return null;
    }

    const { data: parsed, error } = backupRecordSchema.safeParse({ kind, record: value });
    if (error) return this.rejectItem(location, value, error);
    if (!this.links.addId(kind, parsed.record.id)) {
      this.addProblem(location, 'An earlier entry has the same id.');
    }
    this.checkUniqueValues(parsed, location);
    this.links.addLinks(parsed, location);
    return this.firstProblem ? null : parsed;
  }

  /** Returns the parsed image, or null when this or an earlier item is invalid. */
  addImage(value: unknown): BackupImage | null {
    const location = this.createLocation('images', this.imageCount, value);
    this.imageCount += 1;
    if (this.imageCount > MAX_RECORD_COUNT) throw new BackupError('tooManyRecords');

    const { data: image, error } = backupImageSchema.safeParse(value);
    if (error) return this.rejectItem(location, value, error);
    if (!this.links.addId('images', image.name)) {
      this.addProblem(location, 'An earlier image has the same name.');
    }
    const byteCount = getDecodedSize(image.data ?? []);
    if (byteCount === null) this.addProblem(location, DAMAGED_IMAGE_MESSAGE);
    else if (byteCount > MAX_ITEM_BYTES) throw new BackupError('itemTooLarge');
    if (this.firstProblem) return null;
    if (byteCount !== 0) return image;
    this.missingImageNames.add(image.name);
    return { name: image.name, missing: true };
  }

  /** Counts the images that records reference. An image without any bytes is missing. */
  countImages(): { imageCount: number; missingImageCount: number } {
    const missingImageCount = [...this.missingImageNames].filter((name) =>
      this.referencedImageNames.has(name),
    ).length;
    return { imageCount: this.referencedImageNames.size - missingImageCount, missingImageCount };
  }

  /** Throws an error that names the first invalid item, if there is one. */
  finish(): void {
    const [problem] = [
      ...(this.firstProblem ? [this.firstProblem] : []),
      ...this.links.listProblems(),
    ].sort((left, right) => left.location.sequenceNumber - right.location.sequenceNumber);
    if (problem) throw createItemError(problem);
  }

  private createLocation(listKey: ListKey, index: number, value: unknown): ItemLocation {
    const sequenceNumber = sumRecordCounts(this.recordCounts) + this.imageCount;
    return { listKey, index, sequenceNumber, label: getItemLabel(value) };
  }

  private addProblem(location: ItemLocation, message: string): void {
    this.firstProblem ??= { location, message };
  }

  /** Keeps the records that link to `value` from being reported in its place. */
  private addUnvalidatedId(listKey: ListKey, value: unknown): void {
    const id = isObject(value) ? value[listKey === 'images' ? 'name' : 'id'] : null;
    if (typeof id === 'string') this.links.addId(listKey, id.trim());
  }

  private rejectItem(location: ItemLocation, value: unknown, error: z.ZodError): null {
    this.addUnvalidatedId(location.listKey, value);
    const fieldMessage = isObject(value) ? error.issues[0]?.message : undefined;
    this.addProblem(location, fieldMessage ?? 'It has no details.');
    return null;
  }

  private checkUniqueValues(parsed: BackupRecord, location: ItemLocation): void {
    if (parsed.kind === 'categories') {
      const nameKey = toNameKey(parsed.record.name);
      if (this.categoryNameKeys.has(nameKey)) {
        this.addProblem(location, 'An earlier category has the same name.');
      }
      this.categoryNameKeys.add(nameKey);
    }
    // Deleting a record deletes its image file, so two records cannot share one.
    const imageName = getImageName(parsed);
    if (imageName === null) return;
    if (this.referencedImageNames.has(imageName)) {
      this.addProblem(location, 'An earlier entry uses the same image.');
    }
    this.referencedImageNames.add(imageName);
  }
}
