import { Switch, View } from 'react-native';

import { useOverlay } from '@/components/overlay/use-overlay';
import { IconDisc } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useColors } from '@/components/ui/theme-scope';
import { useActions, useNotebook, useServices } from '@/stores/notebook-context';

function describeLookup(isEnabled: boolean, isAvailable: boolean): string {
  if (!isEnabled) return 'Off, so nothing is sent.';
  if (!isAvailable) return 'Not available in this version, so nothing is sent.';
  return 'Sends only the title you search for.';
}

export function LookupCard() {
  const colors = useColors();
  const { filmLookup } = useServices();
  const { setLookupEnabled } = useActions();
  const { reportFailure } = useOverlay();
  const isEnabled = useNotebook((state) => state.settings.lookupEnabled);

  function handleChange(value: boolean) {
    void reportFailure(setLookupEnabled(value), 'Couldn’t change film lookup. Try again.');
  }

  return (
    <Card className="flex-row items-center gap-3">
      <IconDisc icon="search" tone="info" />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">Film lookup</Text>
        <Text variant="caption" color="textMuted">
          {describeLookup(isEnabled, filmLookup.isAvailable)}
        </Text>
      </View>
      <Switch
        aria-label="Film lookup"
        value={isEnabled}
        trackColor={{ false: colors.chartBar, true: colors.info }}
        ios_backgroundColor={colors.chartBar}
        thumbColor={colors.onHeader}
        onValueChange={handleChange}
      />
    </Card>
  );
}
