import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { DialogueLineCard } from '@/components/dialogue-line-card';
import { NoMatchesState } from '@/components/ui/empty-state';
import { FilterChips } from '@/components/ui/filter-chips';
import { List } from '@/components/ui/list';
import { SCREEN_MARGIN } from '@/constants/tokens';
import {
  DIALOGUE_KIND_LABELS,
  DIALOGUE_KINDS,
  type DialogueKind,
  type DialogueLine,
} from '@/domain/dialogue-line';
import { filterLinesByKind, getDialogueSearchText } from '@/domain/dialogue-list';
import { useSearch } from '@/hooks/use-search';

import { useLineMenu } from './use-line-menu';

interface DialogueListProps {
  lines: readonly DialogueLine[];
  kind: DialogueKind | null;
  query?: string;
  bottomInset?: number;
  onKindChange: (kind: DialogueKind | null) => void;
  onClearFilters: () => void;
}

function listKindOptions(lines: readonly DialogueLine[]) {
  return [null, ...DIALOGUE_KINDS].map((kind) => ({
    value: kind,
    label: kind === null ? 'All' : DIALOGUE_KIND_LABELS[kind],
    count: filterLinesByKind(lines, kind).length,
  }));
}

/** Kind chips over the cards of the `lines` that match `query` and `kind`. */
export function DialogueList({
  lines,
  kind,
  query = '',
  bottomInset = 0,
  onKindChange,
  onClearFilters,
}: DialogueListProps) {
  const matchingLines = useSearch(lines, getDialogueSearchText, query);
  const kindOptions = useMemo(() => listKindOptions(matchingLines), [matchingLines]);
  const visibleLines = useMemo(() => filterLinesByKind(matchingLines, kind), [matchingLines, kind]);
  const createLineMenu = useLineMenu();
  const renderLine = useCallback(
    ({ item }: { item: DialogueLine }) => (
      <View className="pb-3">
        <DialogueLineCard line={item} createMenu={createLineMenu} />
      </View>
    ),
    [createLineMenu],
  );

  return (
    <>
      <FilterChips label="Kind" options={kindOptions} value={kind} onChange={onKindChange} />
      {visibleLines.length === 0 ? (
        <NoMatchesState title="No lines match" onClear={onClearFilters} />
      ) : (
        <List
          data={visibleLines}
          renderItem={renderLine}
          // The newest id is part of the key, so that a line that was just added scrolls into view.
          scrollResetKey={`${kind}:${query}:${lines[0]?.id}`}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
        />
      )}
    </>
  );
}
