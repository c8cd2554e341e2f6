import { View } from 'react-native';

import { RAISED_SHADOW } from '@/constants/tokens';
import { mergeClassNames } from '@/lib/class-names';

import { Text } from './text';
import { Touchable } from './touchable';

const APPEARANCES = {
  page: {
    trackClassName: 'bg-surfaceMuted',
    thumbClassName: 'bg-surfaceRaised',
    color: 'textMuted',
    selectedColor: 'text',
  },
  header: {
    trackClassName: 'bg-headerRaised',
    thumbClassName: 'bg-onHeader',
    color: 'onHeaderMuted',
    selectedColor: 'header',
  },
} as const;

interface SegmentedControlProps<Value extends string> {
  /** The group's accessibility label. */
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  appearance?: keyof typeof APPEARANCES;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  valueLabels,
  value,
  onChange,
  appearance = 'page',
  className,
}: SegmentedControlProps<Value>) {
  const { trackClassName, thumbClassName, color, selectedColor } = APPEARANCES[appearance];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames('flex-row rounded-control', trackClassName, className)}
    >
      {values.map((segmentValue) => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            key={segmentValue}
            role="radio"
            aria-checked={isSelected}
            aria-label={valueLabels[segmentValue]}
            haptic="selection"
            className="min-h-11 flex-1 p-[3px]"
            onPress={() => {
              if (!isSelected) onChange(segmentValue);
            }}
          >
            <View
              className={mergeClassNames(
                'grow items-center justify-center rounded-[9px] py-1',
                isSelected && thumbClassName,
              )}
              style={isSelected && { boxShadow: RAISED_SHADOW }}
            >
              <Text
                variant="label"
                color={isSelected ? selectedColor : color}
                maxFontSizeMultiplier={1.5}
                className="text-center"
              >
                {valueLabels[segmentValue]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
