import { formatCount } from './text';

/** Formats `count` to follow a possessive, where a 1 reads badly: "task" or "3 tasks". */
function formatPossessedCount(count: number, noun: string): string {
  return count === 1 ? noun : formatCount(count, noun);
}

export function describeCollaboratorRemoval(taskCount: number): string {
  return `Their ${formatPossessedCount(taskCount, 'task')} will be left unassigned when you save.`;
}

export function describeProjectDeletion(taskCount: number, lineCount: number): string {
  const taskSentence =
    taskCount === 0
      ? 'It has no tasks.'
      : `Its ${formatPossessedCount(taskCount, 'task')} will be deleted too.`;
  const lineSentence =
    lineCount === 0
      ? ''
      : ` Its ${formatPossessedCount(lineCount, 'dialogue line')} will be kept in Writing.`;
  return `${taskSentence}${lineSentence} This can’t be undone.`;
}
