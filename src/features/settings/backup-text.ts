import { formatCount, formatNumber } from '@/domain/text';

const MAX_NAMED_TITLE_COUNT = 3;

/** Uses decimal units, as the phones' file managers do: "4 KB", "52.4 MB", "1.2 GB". */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.max(1, Math.round(byteCount / 1_000));
  if (kilobytes < 1_000) return `${kilobytes} KB`;
  const megabytes = Math.round(byteCount / 100_000) / 10;
  if (megabytes < 1_000) return `${megabytes} MB`;
  return `${Math.round(byteCount / 100_000_000) / 10} GB`;
}

export function formatEntryCount(recordCount: number): string {
  return formatCount(recordCount, 'entry', 'entries');
}

/** Explains which records were exported without their image, naming the first few `titles`. */
export function describeMissingImages(titles: readonly string[]): string {
  const names = titles.slice(0, MAX_NAMED_TITLE_COUNT).map((title) => `“${title}”`);
  const otherCount = titles.length - names.length;
  const list = names.join(', ') + (otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '');
  const subject = formatCount(titles.length, 'picture is', 'pictures are');
  return `${subject} no longer on this phone: ${list}. Everything else is in the backup.`;
}
