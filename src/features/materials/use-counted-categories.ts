import { useMemo } from 'react';

import type { Category } from '@/domain/category';
import { groupBy } from '@/domain/collections';
import type { Material } from '@/domain/material';
import { compareNames } from '@/domain/text';
import { useNotebook } from '@/stores/notebook-context';

export const UNCATEGORISED_LABEL = 'Uncategorised';

export interface CountedCategory extends Category {
  materialCount: number;
  /** The image of the category's newest material. */
  coverFileName: string | null;
}

/** Returns the categories in alphabetical order, each with its number of `materials`. */
export function useCountedCategories(materials: readonly Material[]) {
  const categories = useNotebook((state) => state.categories);
  return useMemo(() => {
    const materialsByCategoryId = groupBy(materials, ({ categoryId }) => categoryId);
    const countedCategories = categories.map((category): CountedCategory => {
      const members = materialsByCategoryId.get(category.id) ?? [];
      return {
        ...category,
        materialCount: members.length,
        coverFileName: members[0]?.imageUri ?? null,
      };
    });
    return {
      categories: countedCategories.sort((left, right) => compareNames(left.name, right.name)),
      uncategorisedCount: materialsByCategoryId.get(null)?.length ?? 0,
    };
  }, [categories, materials]);
}
