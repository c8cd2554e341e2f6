import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SCHEMA_VERSION } from '@/database/schema-version';
import { useServices } from '@/stores/notebook-context';

export function VersionFooter() {
  const { appVersion } = useServices();
  return (
    <View className="items-center gap-0.5 pt-3">
      <Text variant="overline" color="textMuted">{`Movie Notes ${appVersion}`}</Text>
      <Text variant="tick" color="textMuted">{`Schema version ${SCHEMA_VERSION}`}</Text>
    </View>
  );
}
