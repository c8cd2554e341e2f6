import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/empty-state';
import { formatCount } from '@/domain/text';
import { useNotebook } from '@/stores/notebook-context';

import { DialogueList } from './dialogue-list';
import { WritingHeader, type WritingPaneProps } from '../writing/writing-header';

export function DialoguePane({ filter, updateFilter }: WritingPaneProps) {
  const navigation = useNavigation();
  const lines = useNotebook((state) => state.dialogueLines);
  const hasLines = lines.length > 0;

  function addLine() {
    // An empty notebook hides the chips, so a kind that is still selected must not apply.
    const kind = hasLines ? filter.dialogueKind : null;
    navigation.navigate('DialogueEditor', { kind: kind ?? undefined });
  }

  return (
    <>
      <WritingHeader
        filter={filter}
        updateFilter={updateFilter}
        overline={formatCount(lines.length, 'line')}
        searchLabel="Search lines, speakers, tags"
        addLabel="New line"
        onAdd={addLine}
      />
      {hasLines ? (
        <DialogueList
          lines={lines}
          kind={filter.dialogueKind}
          query={filter.query}
          onKindChange={(dialogueKind) => updateFilter({ dialogueKind })}
          onClearFilters={() => updateFilter({ dialogueKind: null, query: '' })}
        />
      ) : (
        <EmptyState
          icon="dialogue"
          title="No lines yet"
          message="Keep a line you loved, rewrite it in your own voice, or start one from nothing."
          action={{ label: 'Write a line', onPress: addLine }}
        />
      )}
    </>
  );
}
