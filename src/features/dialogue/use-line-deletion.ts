import { useCallback } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import { listRewrites } from '@/domain/dialogue-links';
import { formatCount } from '@/domain/text';
import { useActions, useNotebookReader } from '@/stores/notebook-context';

function describeDeletion(rewriteCount: number): string {
  if (rewriteCount === 0) return 'This can’t be undone.';
  const rewrites = formatCount(rewriteCount, 'rewrite');
  return `It has ${rewrites}, which will be kept without a parent line. This can’t be undone.`;
}

/** Returns a stable function that asks, deletes `lineId`, and resolves to whether it was deleted. */
export function useLineDeletion() {
  const readNotebook = useNotebookReader();
  const { deleteDialogueLine } = useActions();
  const { confirmDelete } = useOverlay();

  return useCallback(
    (lineId: string) =>
      confirmDelete({
        noun: 'line',
        title: 'Delete this line?',
        message: describeDeletion(listRewrites(readNotebook().dialogueLines, lineId).length),
        onDelete: () => deleteDialogueLine(lineId),
      }),
    [confirmDelete, deleteDialogueLine, readNotebook],
  );
}
