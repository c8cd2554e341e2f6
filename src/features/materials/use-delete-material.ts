import { useCallback } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import type { Material } from '@/domain/material';
import { useActions } from '@/stores/notebook-context';

/** Returns a stable function that deletes `material` once the user has confirmed. */
export function useDeleteMaterial() {
  const { deleteMaterial } = useActions();
  const { confirm, reportFailure } = useOverlay();
  return useCallback(
    async (material: Material) => {
      const isConfirmed = await confirm({
        icon: 'delete',
        title: `Delete “${material.title}”?`,
        message:
          'Its picture and note will be removed from Movie Notes. Your photo library won’t change.',
        confirmLabel: 'Delete material',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await reportFailure(deleteMaterial(material.id), 'Couldn’t delete the material. Try again.');
    },
    [confirm, deleteMaterial, reportFailure],
  );
}
