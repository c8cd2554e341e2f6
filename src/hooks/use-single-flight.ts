import { useCallback, useRef } from 'react';

/**
 * Returns a stable function that runs `operation` unless an earlier one is still pending, so that a
 * double tap runs it once. The ignored call resolves to undefined.
 */
export function useSingleFlight() {
  const isPendingRef = useRef(false);
  return useCallback(async <Result>(operation: () => Promise<Result>) => {
    if (isPendingRef.current) return undefined;
    isPendingRef.current = true;
    try {
      return await operation();
    } finally {
      isPendingRef.current = false;
    }
  }, []);
}
