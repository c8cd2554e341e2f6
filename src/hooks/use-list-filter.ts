import { useState } from 'react';

/**
 * Holds a list's filter state. Each navigation with new `routeParams` replaces the whole filter, so
 * a list opened from a count is never narrowed by an earlier search or chip.
 */
export function useListFilter<Filter extends object>(
  defaultFilter: Filter,
  routeParams: NoInfer<Partial<Filter>> | undefined,
) {
  const [state, setState] = useState({ routeParams, filter: { ...defaultFilter, ...routeParams } });
  if (state.routeParams !== routeParams) {
    setState({ routeParams, filter: { ...defaultFilter, ...routeParams } });
  }
  const filter: Filter = state.filter;
  return {
    filter,
    updateFilter: (changes: Partial<Filter>) =>
      setState((current) => ({ ...current, filter: { ...current.filter, ...changes } })),
    clearFilter: () => setState({ routeParams, filter: defaultFilter }),
  };
}
