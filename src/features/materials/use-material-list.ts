import { useMemo } from 'react';

import { CLOSED_SEARCH, type SearchFilter } from '@/components/search-toggle';
import type { FilterOption } from '@/components/ui/filter-chips';
import { findById } from '@/domain/collections';
import { type MaterialFilter, matchesMaterialFilter } from '@/domain/material';
import { useListFilter } from '@/hooks/use-list-filter';
import type { TabParams } from '@/navigation/routes';

import { UNCATEGORISED_LABEL, useCountedCategories } from './use-counted-categories';
import { useMaterialSearch } from './use-material-search';

const DEFAULT_FILTER: SearchFilter & Pick<MaterialFilter, 'categoryId'> = CLOSED_SEARCH;

/** The Materials tab's filter, its chips and the materials that pass it. */
export function useMaterialList(routeParams: TabParams['Materials']) {
  const { filter, updateFilter, clearFilter } = useListFilter(DEFAULT_FILTER, routeParams);
  const { matchingMaterials, getFilmTitle } = useMaterialSearch(filter.query);
  const { categories, uncategorisedCount } = useCountedCategories(matchingMaterials);

  const category = findById(categories, filter.categoryId);
  // The id of a deleted category resolves to undefined, which selects All.
  const categoryId = filter.categoryId === null ? null : category?.id;

  const materials = useMemo(
    () => matchingMaterials.filter((material) => matchesMaterialFilter(material, { categoryId })),
    [matchingMaterials, categoryId],
  );

  const categoryOptions: FilterOption<MaterialFilter['categoryId']>[] = [
    { value: undefined, label: 'All', count: matchingMaterials.length },
    ...categories.map(({ id, name, materialCount }) => ({
      value: id,
      label: name,
      count: materialCount,
    })),
    { value: null, label: UNCATEGORISED_LABEL, count: uncategorisedCount },
  ];

  return {
    filter: { ...filter, categoryId },
    updateFilter,
    clearFilter,
    category,
    categoryOptions,
    materials,
    getFilmTitle,
  };
}
