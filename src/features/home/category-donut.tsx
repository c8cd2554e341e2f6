import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/text';
import { useColors } from '@/components/ui/theme-scope';
import { formatCount, formatNumber } from '@/domain/text';

const RADIUS = 62;
const INNER_RADIUS = 41;

interface CategoryDonutProps {
  /** Every slice must have a positive count. None draws an empty ring. */
  slices: readonly { count: number; color: string }[];
}

export function CategoryDonut({ slices }: CategoryDonutProps) {
  const colors = useColors();
  const total = slices.reduce((sum, { count }) => sum + count, 0);
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${formatCount(total, 'material')} by category`}
      className="items-center justify-center"
      style={{ width: 2 * RADIUS, height: 2 * RADIUS }}
    >
      {slices.length > 1 ? (
        <PieChart
          key={slices.map(({ count }) => count).join()}
          data={slices.map(({ count, color }) => ({ value: count, color }))}
          donut
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={2}
        />
      ) : (
        <View
          className="h-full w-full rounded-full"
          style={{
            borderWidth: RADIUS - INNER_RADIUS,
            borderColor: slices[0]?.color ?? colors.surfaceMuted,
          }}
        />
      )}
      <View className="absolute items-center">
        <Text variant={total < 10_000 ? 'headline' : 'heading'} allowFontScaling={false}>
          {formatNumber(total)}
        </Text>
        <Text variant="caption" color="textMuted" allowFontScaling={false} className="-mt-1">
          {total === 1 ? 'material' : 'materials'}
        </Text>
      </View>
    </View>
  );
}
