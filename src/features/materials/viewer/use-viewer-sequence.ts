import { useMemo, useState } from 'react';

import { matchesMaterialFilter } from '@/domain/material';
import type { StackParams } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import { useMaterialSearch } from '../use-material-search';

/**
 * Returns the materials that the viewer pages through, and the current index. Membership is fixed
 * when the viewer opens, so a material stays on screen when an edit moves it out of the filter.
 */
export function useViewerSequence({
  materialId,
  filter,
  query = '',
}: StackParams['MaterialViewer']) {
  const allMaterials = useNotebook((state) => state.materials);
  const { matchingMaterials } = useMaterialSearch(query);
  const [memberIds] = useState(() => {
    const members = matchingMaterials.filter((material) => matchesMaterialFilter(material, filter));
    return new Set([materialId, ...members.map(({ id }) => id)]);
  });
  const materials = useMemo(
    () => allMaterials.filter(({ id }) => memberIds.has(id)),
    [allMaterials, memberIds],
  );

  const findIndex = (targetId: string) => materials.findIndex(({ id }) => id === targetId);
  const [selection, setSelection] = useState(() => ({
    id: materialId,
    index: Math.max(0, findIndex(materialId)),
  }));
  const selectedIndex = findIndex(selection.id);
  // When the selected material is deleted, the next one takes its index; after the last, the previous.
  const index =
    selectedIndex >= 0 ? selectedIndex : Math.min(selection.index, materials.length - 1);

  function selectIndex(nextIndex: number) {
    const material = materials[nextIndex];
    if (material) setSelection({ id: material.id, index: nextIndex });
  }

  return { materials, index, selectIndex };
}
