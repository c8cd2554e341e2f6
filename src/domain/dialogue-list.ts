import type { DialogueKind, DialogueLine } from './dialogue-line';
import { formatTags } from './tags';

/** Tags keep their #, so that a query matches them with or without it. */
export function getDialogueSearchText(line: DialogueLine): string {
  return `${line.text} ${line.speaker ?? ''} ${formatTags(line.tags)}`;
}

/** Keeps the `lines` of `kind`, or all of them when it is null. */
export function filterLinesByKind(
  lines: readonly DialogueLine[],
  kind: DialogueKind | null,
): readonly DialogueLine[] {
  return kind === null ? lines : lines.filter((line) => line.kind === kind);
}
