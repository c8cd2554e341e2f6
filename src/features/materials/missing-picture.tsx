import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** The fallback for a material whose image file is missing or cannot be decoded. */
export function MissingPicture({ hint }: { hint?: string }) {
  return (
    <View className="items-center gap-1 px-6">
      <Icon name="image" size={32} color="textMuted" />
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} className="text-center">
        This picture is missing
      </Text>
      {hint !== undefined && (
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {hint}
        </Text>
      )}
    </View>
  );
}
