import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="Settings" />
    </Screen>
  );
}
