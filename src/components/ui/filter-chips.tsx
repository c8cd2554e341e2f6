import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/tokens';

import { Chip } from './chip';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterChipsProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sideways row of chips with one selected. It scrolls to keep the selected chip in view. */
export function FilterChips<Value extends string | null | undefined>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const chipCentersRef = useRef(new Map<Value, number>());

  const scrollToSelectedChip = useCallback(() => {
    const center = chipCentersRef.current.get(value) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, center - width / 2) });
  }, [value, width]);
  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      onContentSizeChange={scrollToSelectedChip}
      contentContainerStyle={{ gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 }}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) => {
            chipCentersRef.current.set(option.value, layout.x + layout.width / 2);
            if (option.value === value) scrollToSelectedChip();
          }}
        />
      ))}
    </ScrollView>
  );
}
