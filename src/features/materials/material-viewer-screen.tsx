import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function MaterialViewerScreen() {
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="Material" />
    </Screen>
  );
}
