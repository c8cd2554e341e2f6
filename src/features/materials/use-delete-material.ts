import { useCallback } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import type { Material } from '@/domain/material';
import { useActions } from '@/stores/notebook-context';

/** Returns a stable function that deletes `material` once the user has confirmed. */
export function useDeleteMaterial() {
  const { deleteMaterial } = useActions();
  const { confirmDelete } = useOverlay();
  return useCallback(
    (material: Material) =>
      confirmDelete({
        noun: 'material',
        title: `Delete “${material.title}”?`,
        message:
          'Its picture and note will be removed from Movie Notes. Your photo library won’t change.',
        onDelete: () => deleteMaterial(material.id),
      }),
    [confirmDelete, deleteMaterial],
  );
}
