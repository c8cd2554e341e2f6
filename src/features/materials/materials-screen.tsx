import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function MaterialsScreen() {
  return (
    <Screen>
      <ScreenHeader overline="Movie Notes" title="Materials" />
    </Screen>
  );
}
