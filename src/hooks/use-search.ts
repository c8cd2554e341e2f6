import { useMemo } from 'react';

import { containsAllTerms, normalizeSearchText, parseQueryTerms } from '@/domain/search';

/**
 * Returns the `items` that match `query`. Their text is normalized once per search rather than on
 * each keystroke, so `getSearchText` must be a stable function.
 */
export function useSearch<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
  query: string,
): readonly Item[] {
  const isSearching = query.trim() !== '';
  const normalizedTexts = useMemo(
    () => (isSearching ? items.map((item) => normalizeSearchText(getSearchText(item))) : null),
    [items, getSearchText, isSearching],
  );
  return useMemo(() => {
    if (normalizedTexts === null) return items;
    const terms = parseQueryTerms(query);
    return items.filter((_, index) => containsAllTerms(normalizedTexts[index] ?? '', terms));
  }, [items, normalizedTexts, query]);
}
