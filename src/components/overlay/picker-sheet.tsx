import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSearch } from '@/hooks/use-search';

import { List } from '../ui/list';
import { OptionRow, type OptionRowProps } from '../ui/option-row';
import { SearchField } from '../ui/search-field';
import { Text } from '../ui/text';

const HEIGHT_FRACTION = 0.68;

interface PickerSheetProps<Item> {
  title: string;
  searchLabel: string;
  items: readonly Item[];
  selectedId: string | null;
  /** Must be a stable function. */
  getSearchText: (item: Item) => string;
  describeItem: (item: Item) => Pick<OptionRowProps, 'label' | 'detail' | 'leading'>;
  /** The label of the row that clears the choice. Omit it where a choice is required. */
  noneLabel?: string;
  /** Shown when `items` is empty. */
  emptyMessage: string;
  /** Renders a row under the matches, such as one that creates a record named `query`. */
  renderFooter?: (query: string) => ReactNode;
  onSelect: (itemId: string | null) => void;
}

/** The content of a sheet that chooses one record from a searchable list. */
export function PickerSheet<Item extends { id: string }>(props: PickerSheetProps<Item>) {
  const { title, searchLabel, items, selectedId, noneLabel, onSelect } = props;
  const [query, setQuery] = useState('');
  const matchingItems = useSearch(items, props.getSearchText, query);
  const isSearching = query.trim() !== '';
  const canClear = noneLabel !== undefined && selectedId !== null && !isSearching;

  return (
    <View
      className="shrink gap-3"
      style={{ height: useWindowDimensions().height * HEIGHT_FRACTION }}
    >
      <View className="gap-3 px-5">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <SearchField label={searchLabel} appearance="page" query={query} onChange={setQuery} />
      </View>
      <List
        data={matchingItems}
        scrollResetKey={query}
        contentContainerStyle={{ paddingHorizontal: 20 }}
        renderItem={({ item }) => (
          <OptionRow
            {...props.describeItem(item)}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListHeaderComponent={
          canClear ? (
            <OptionRow label={noneLabel} icon="close" onPress={() => onSelect(null)} />
          ) : null
        }
        ListEmptyComponent={
          props.renderFooter && isSearching ? null : (
            <Text color="textMuted" className="py-6 text-center">
              {isSearching ? 'Nothing matches this search.' : props.emptyMessage}
            </Text>
          )
        }
        ListFooterComponent={<>{props.renderFooter?.(query)}</>}
      />
    </View>
  );
}
