import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { CARD_GAP, SCREEN_MARGIN } from '@/constants/tokens';

import { BackupCard } from './backup-card';
import { ClearAllCard } from './clear-all-card';
import { LookupCard } from './lookup-card';
import { PrivacyCard } from './privacy-card';
import { useDataFlows } from './use-data-flows';
import { VersionFooter } from './version-footer';

export function SettingsScreen() {
  const insets = useSafeAreaInsets();
  const { startExport, startImport, startClearAll } = useDataFlows();
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="Settings" />
      <ScrollView
        contentContainerStyle={{
          gap: CARD_GAP,
          padding: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
      >
        <BackupCard onExport={startExport} onImport={startImport} />
        <PrivacyCard />
        <LookupCard />
        <ClearAllCard onPress={startClearAll} />
        <VersionFooter />
      </ScrollView>
    </Screen>
  );
}
