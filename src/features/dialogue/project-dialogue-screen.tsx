import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function ProjectDialogueScreen() {
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="Dialogue" />
    </Screen>
  );
}
