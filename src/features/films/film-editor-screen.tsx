import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function FilmEditorScreen() {
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="New film" />
    </Screen>
  );
}
