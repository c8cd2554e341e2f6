import { useMemo } from 'react';

import type { DialogueLine } from '@/domain/dialogue-line';
import type { Material } from '@/domain/material';
import type { ReviewSummary } from '@/domain/review';
import { useNotebook } from '@/stores/notebook-context';

export type LinkedSection = 'materials' | 'reviews' | 'dialogue';

/** A row of Film detail's list. */
export type LinkedRowData = { id: string } & (
  | { type: 'heading'; section: LinkedSection; count: number }
  | { type: 'materials'; materials: Material[] }
  | { type: 'review'; review: ReviewSummary }
  | { type: 'line'; line: DialogueLine }
);

export const MATERIALS_PER_ROW = 2;

function createHeadingRow(section: LinkedSection, count: number): LinkedRowData {
  return { id: section, type: 'heading', section, count };
}

function createMaterialRows(materials: Material[]): LinkedRowData[] {
  return Array.from({ length: Math.ceil(materials.length / MATERIALS_PER_ROW) }, (_, rowIndex) => ({
    id: `materials-${rowIndex}`,
    type: 'materials',
    materials: materials.slice(rowIndex * MATERIALS_PER_ROW, (rowIndex + 1) * MATERIALS_PER_ROW),
  }));
}

/** Flattens the records linked to `filmId` into the rows of one virtualized list. */
export function useLinkedRows(filmId: string) {
  const allMaterials = useNotebook((state) => state.materials);
  const allReviews = useNotebook((state) => state.reviews);
  const allLines = useNotebook((state) => state.dialogueLines);

  return useMemo(() => {
    const isLinked = (record: { filmId: string | null }) => record.filmId === filmId;
    const materials = allMaterials.filter(isLinked);
    const reviews = allReviews.filter(isLinked);
    const lines = allLines.filter(isLinked);
    const rows: LinkedRowData[] = [
      createHeadingRow('materials', materials.length),
      ...createMaterialRows(materials),
      createHeadingRow('reviews', reviews.length),
      ...reviews.map((review) => ({ id: `review-${review.id}`, type: 'review' as const, review })),
      createHeadingRow('dialogue', lines.length),
      ...lines.map((line) => ({ id: `line-${line.id}`, type: 'line' as const, line })),
    ];
    return { rows, newestMaterial: materials[0] };
  }, [allMaterials, allReviews, allLines, filmId]);
}
