import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function FilmDetailScreen() {
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="Film" />
    </Screen>
  );
}
