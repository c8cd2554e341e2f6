import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Calls `clearFilter` when the user leaves a list that `isEmpty`. An empty list hides its filter
 * controls, so a filter from a count of 0 would otherwise hide the first record without warning.
 */
export function useClearFilterWhenEmpty(isEmpty: boolean, clearFilter: () => void): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isEmpty) return navigation.addListener('blur', clearFilter);
  }, [isEmpty, clearFilter, navigation]);
}
