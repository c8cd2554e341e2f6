import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function TaskEditorScreen() {
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="New task" />
    </Screen>
  );
}
