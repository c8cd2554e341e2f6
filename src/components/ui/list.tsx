import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

/** How far beyond the viewport rows are mounted, in points. */
export const DRAW_DISTANCE = 250;
/** FlashList lays out its first screenful in passes of this many rows, and defaults to 2. */
const FIRST_DRAW = { initialDrawBatchSize: 6 };

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes. Pass the filter and sort state. */
  scrollResetKey?: unknown;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A recycling list. A row is reused for other items, so any state in it must reset with its item. */
export function List<Item extends { id: string }>({
  listRef: externalRef,
  scrollResetKey,
  ...props
}: ListProps<Item>) {
  const internalRef = useRef<FlashListRef<Item>>(null);
  const listRef = externalRef ?? internalRef;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyExtractor={getItemId}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Anchoring would keep a record that was just added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}
