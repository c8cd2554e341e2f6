import { useEffect, useMemo } from 'react';

import { containsAllTerms, normalizeSearchText, parseQueryTerms } from '@/domain/search';

const INDEX_BATCH_SIZE = 100;
const INDEX_START_DELAY_MS = 300;

/** Normalizes the search text of each of `items` on first use, and keeps it. */
function createSearchIndex<Item>(items: readonly Item[], getSearchText: (item: Item) => string) {
  const normalizedTexts: string[] = [];
  return {
    normalizedTexts,
    /** Indexes up to `itemCount` more items. Returns whether any remain. */
    indexItems: (itemCount: number): boolean => {
      const start = normalizedTexts.length;
      for (const item of items.slice(start, start + itemCount)) {
        normalizedTexts.push(normalizeSearchText(getSearchText(item)));
      }
      return normalizedTexts.length < items.length;
    },
  };
}

/**
 * Returns the `items` that match `query`. `getSearchText` must be a stable function. The index is
 * built in small batches after the list appears, so that the first keystroke need not build it.
 */
export function useSearch<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
  query: string,
): readonly Item[] {
  const searchIndex = useMemo(
    () => createSearchIndex(items, getSearchText),
    [items, getSearchText],
  );

  useEffect(() => {
    let timeout = setTimeout(function indexBatch() {
      if (searchIndex.indexItems(INDEX_BATCH_SIZE)) timeout = setTimeout(indexBatch, 0);
    }, INDEX_START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [searchIndex]);

  return useMemo(() => {
    const terms = parseQueryTerms(query);
    if (terms.length === 0) return items;
    searchIndex.indexItems(Infinity);
    return items.filter((_, index) =>
      containsAllTerms(searchIndex.normalizedTexts[index] ?? '', terms),
    );
  }, [items, searchIndex, query]);
}
