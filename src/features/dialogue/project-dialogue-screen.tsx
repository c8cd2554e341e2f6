import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { AddButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { findById } from '@/domain/collections';
import type { DialogueKind } from '@/domain/dialogue-line';
import { formatCount, joinDetails } from '@/domain/text';
import type { StackScreenProps } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import { DialogueList } from './dialogue-list';

export function ProjectDialogueScreen({ navigation, route }: StackScreenProps<'ProjectDialogue'>) {
  const { projectId } = route.params;
  const insets = useSafeAreaInsets();
  const [kind, setKind] = useState<DialogueKind | null>(null);
  const project = useNotebook((state) => findById(state.projects, projectId));
  const allLines = useNotebook((state) => state.dialogueLines);
  const lines = useMemo(
    () => allLines.filter((line) => line.projectId === projectId),
    [allLines, projectId],
  );

  function addLine() {
    navigation.navigate('DialogueEditor', { projectId: project?.id, kind: kind ?? undefined });
  }

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={joinDetails([formatCount(lines.length, 'line'), project?.name])}
        title="Dialogue"
        actions={<AddButton label="New line" onPress={addLine} />}
      />
      {lines.length > 0 ? (
        <DialogueList
          lines={lines}
          kind={kind}
          bottomInset={insets.bottom}
          onKindChange={setKind}
          onClearFilters={() => setKind(null)}
        />
      ) : (
        <EmptyState
          icon="dialogue"
          title="No lines yet"
          message="Lines you write or rewrite for this project are gathered here."
          action={{ label: 'Write a line', onPress: addLine }}
        />
      )}
    </Screen>
  );
}
