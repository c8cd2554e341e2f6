import { useCallback } from 'react';

import { findById } from '@/domain/collections';
import type { Material } from '@/domain/material';
import { useSearch } from '@/hooks/use-search';
import { useNotebook } from '@/stores/notebook-context';

/** Returns the materials whose title, note, film title or shot type match `query`, newest first. */
export function useMaterialSearch(query: string) {
  const materials = useNotebook((state) => state.materials);
  const films = useNotebook((state) => state.films);
  const getFilmTitle = useCallback(
    ({ filmId }: Material) => findById(films, filmId)?.title,
    [films],
  );
  const getSearchText = useCallback(
    (material: Material) =>
      [material.title, getFilmTitle(material), material.shotType, material.note].join(' '),
    [getFilmTitle],
  );
  return { matchingMaterials: useSearch(materials, getSearchText, query), getFilmTitle };
}
