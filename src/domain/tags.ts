import { tagsSchema } from './field-schemas';
import { compareNames, includesName, removeNullCharacters, toNameKey } from './text';

/** Commas, including the full-width and ideographic ones, and the line breaks of pasted text. */
const TAG_SEPARATOR_PATTERN = /[,，、\r\n]/;
const TAG_PREFIX_PATTERN = /^[\s#＃]+/;

export function hasTagSeparator(input: string): boolean {
  return TAG_SEPARATOR_PATTERN.test(input);
}

/** Splits typed `input` into tag names, without their leading # and outer spaces. */
export function parseTagInput(input: string): string[] {
  return removeNullCharacters(input)
    .split(TAG_SEPARATOR_PATTERN)
    .map((name) => name.replace(TAG_PREFIX_PATTERN, '').trim())
    .filter(Boolean);
}

export interface AppendTagsResult {
  tags: string[];
  /** The names that exceed a limit. `error` is the message for the first of them. */
  rejectedNames: string[];
  error: string | undefined;
}

/** Appends each of `names` that is within the limits. Duplicates are skipped, ignoring case. */
export function appendTags(tags: readonly string[], names: readonly string[]): AppendTagsResult {
  const result: AppendTagsResult = { tags: [...tags], rejectedNames: [], error: undefined };
  for (const name of names) {
    if (includesName(result.tags, name)) continue;
    const { error } = tagsSchema.safeParse([...result.tags, name]);
    if (error) {
      result.rejectedNames.push(name);
      result.error ??= error.issues[0]?.message;
    } else {
      result.tags.push(name);
    }
  }
  return result;
}

/** Lists each tag of `records` once, in its first spelling: most used first, then alphabetically. */
export function listTagSuggestions(records: readonly { tags: string[] }[]): string[] {
  const usageByKey = new Map<string, { tag: string; count: number }>();
  for (const record of records) {
    for (const tag of record.tags) {
      const key = toNameKey(tag);
      const usage = usageByKey.get(key);
      if (usage) usage.count += 1;
      else usageByKey.set(key, { tag, count: 1 });
    }
  }
  return [...usageByKey.values()]
    .sort((left, right) => right.count - left.count || compareNames(left.tag, right.tag))
    .map(({ tag }) => tag);
}

/** Formats `tags` for display: "#deadpan #last line". */
export function formatTags(tags: readonly string[]): string {
  return tags.map((tag) => `#${tag}`).join(' ');
}
