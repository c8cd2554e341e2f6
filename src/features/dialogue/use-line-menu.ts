import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { MenuOptions } from '@/components/overlay/menu-sheet';
import { createRewritePreset } from '@/domain/dialogue-form';
import type { DialogueLine } from '@/domain/dialogue-line';

import { useLineDeletion } from './use-line-deletion';

/** Returns a stable function that creates the long-press menu of a line in a list. */
export function useLineMenu() {
  const navigation = useNavigation();
  const deleteLine = useLineDeletion();

  return useCallback(
    (line: DialogueLine): MenuOptions => ({
      title: line.text,
      message: line.speaker ?? undefined,
      items: [
        {
          label: 'Edit',
          icon: 'edit',
          onPress: () => navigation.navigate('DialogueEditor', { lineId: line.id }),
        },
        {
          label: 'Rewrite this line',
          icon: 'rewrite',
          onPress: () => navigation.navigate('DialogueEditor', createRewritePreset(line)),
        },
        {
          label: 'Delete',
          icon: 'delete',
          isDestructive: true,
          onPress: () => void deleteLine(line.id),
        },
      ],
    }),
    [deleteLine, navigation],
  );
}
