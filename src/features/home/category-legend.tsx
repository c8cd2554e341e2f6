import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount, formatNumber } from '@/domain/text';

export interface LegendEntry {
  key: string;
  label: string;
  color: string;
  count: number;
  percentage: number;
  /** True for the "N more" row, which expands in place. */
  isGroup?: boolean;
  onPress: () => void;
}

export function CategoryLegend({ entries }: { entries: readonly LegendEntry[] }) {
  return entries.map(({ key, label, color, count, percentage, isGroup, onPress }) => (
    <Touchable
      key={key}
      aria-label={`${label}: ${formatCount(count, 'material')}, ${percentage}%`}
      aria-expanded={isGroup ? false : undefined}
      className="min-h-11 flex-row items-center gap-2"
      onPress={onPress}
    >
      <View className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor: color }} />
      <View className="flex-1 flex-row items-center gap-1">
        <Text variant="caption" numberOfLines={2} className="shrink">
          {label}
        </Text>
        {isGroup && <Icon name="expand" size={14} color="textMuted" />}
      </View>
      <Text variant="label">{formatNumber(count)}</Text>
      <Text variant="caption" color="textMuted" className="min-w-8 text-right">
        {percentage}%
      </Text>
    </Touchable>
  ));
}
