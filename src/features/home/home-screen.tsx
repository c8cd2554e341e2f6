import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function HomeScreen() {
  return (
    <Screen>
      <ScreenHeader overline="Movie Notes" title="Movie Notes" />
    </Screen>
  );
}
