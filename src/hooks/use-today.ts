import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type LocalDate } from '@/domain/dates';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the local date, read at every render and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
