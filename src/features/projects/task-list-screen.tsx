import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function TaskListScreen() {
  return (
    <Screen>
      <ScreenHeader hasBackButton overline="Movie Notes" title="Tasks" />
    </Screen>
  );
}
