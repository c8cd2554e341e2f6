import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function DialogueEditorScreen() {
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="New line" />
    </Screen>
  );
}
