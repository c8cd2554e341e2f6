import { View } from 'react-native';

import { IconDisc } from '@/components/ui/badge';
import { TouchableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function ClearAllCard({ onPress }: { onPress: () => void }) {
  return (
    <TouchableCard
      aria-label="Clear all data"
      className="flex-row items-center gap-3"
      onPress={onPress}
    >
      <IconDisc icon="delete" tone="danger" />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" color="danger">
          Clear all data
        </Text>
        <Text variant="caption" color="textMuted">
          Removes every entry and picture.
        </Text>
      </View>
      <Icon name="forward" size={18} color="textMuted" />
    </TouchableCard>
  );
}
