import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Call `startAdding` just before opening the editor of a new record. When the screen regains focus,
 * `onAdded` receives the record that has appeared in `readRecords`, if one was saved.
 */
export function useAddedRecord<Item extends { id: string }>(
  readRecords: () => readonly Item[],
  onAdded: (record: Item) => void,
) {
  const navigation = useNavigation();
  const earlierIdsRef = useRef<Set<string> | null>(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const earlierIds = earlierIdsRef.current;
        earlierIdsRef.current = null;
        const addedRecord = earlierIds && readRecords().find(({ id }) => !earlierIds.has(id));
        if (addedRecord) onAdded(addedRecord);
      }),
    [navigation, readRecords, onAdded],
  );

  return {
    startAdding: () => {
      earlierIdsRef.current = new Set(readRecords().map(({ id }) => id));
    },
    isAdding: () => earlierIdsRef.current !== null,
  };
}
