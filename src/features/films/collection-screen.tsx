import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function CollectionScreen() {
  return (
    <Screen>
      <ScreenHeader overline="Movie Notes" title="Collection" />
    </Screen>
  );
}
