import { useEffect, useRef, useState } from 'react';

import { TimeoutError, withTimeout } from '@/lib/with-timeout';
import { type FilmLookupResult, LOOKUP_TIMEOUT_MS } from '@/services/film-lookup';
import { useNotebook, useServices } from '@/stores/notebook-context';

export type SearchState =
  | { status: 'idle' | 'searching' | 'failed' | 'timedOut' }
  | { status: 'answered'; results: FilmLookupResult[] };

/** Returns why Look up is disabled, or null when it is available. */
function useDisabledHint(): string | null {
  const { connectivity, filmLookup } = useServices();
  const isEnabled = useNotebook((state) => state.settings.lookupEnabled);
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);

  if (!isOnline) return 'Lookup needs a connection; enter details by hand.';
  if (!isEnabled) return 'Lookup is off in Settings; enter details by hand.';
  if (!filmLookup.isAvailable)
    return 'Lookup isn’t available in this version; enter details by hand.';
  return null;
}

/** Runs one title search at a time. A response to a replaced or dismissed search is ignored. */
export function useLookupSearch() {
  const { filmLookup } = useServices();
  const [searchState, setSearchState] = useState<SearchState>({ status: 'idle' });
  const latestSearchId = useRef(0);

  async function searchTitle(title: string) {
    const searchId = ++latestSearchId.current;
    setSearchState({ status: 'searching' });
    const outcome = await withTimeout(filmLookup.search(title), LOOKUP_TIMEOUT_MS).then(
      (results): SearchState => ({ status: 'answered', results }),
      (error: unknown): SearchState => ({
        status: error instanceof TimeoutError ? 'timedOut' : 'failed',
      }),
    );
    if (searchId === latestSearchId.current) setSearchState(outcome);
  }

  function dismissSearch() {
    latestSearchId.current += 1;
    setSearchState({ status: 'idle' });
  }

  return { disabledHint: useDisabledHint(), searchState, searchTitle, dismissSearch };
}
