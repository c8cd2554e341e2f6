import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function MaterialEditorScreen() {
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="New material" />
    </Screen>
  );
}
