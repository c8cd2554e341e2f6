import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function PrivacyCard() {
  return (
    <Card className="gap-2 border-headerRaised bg-header">
      <View className="flex-row items-center gap-1.5">
        <Icon name="lock" size={14} color="headerAccent" />
        <Text variant="overline" color="headerAccent">
          Privacy
        </Text>
      </View>
      <Text role="heading" variant="heading" color="onHeader">
        Kept only on this phone
      </Text>
      <Text color="onHeaderMuted">
        No account, no adverts and no tracking. Your notebook isn’t copied to the cloud, so if you
        lose this phone or delete the app, an export is your only copy.
      </Text>
    </Card>
  );
}
