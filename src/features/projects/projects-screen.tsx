import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function ProjectsScreen() {
  return (
    <Screen>
      <ScreenHeader overline="Movie Notes" title="Projects" />
    </Screen>
  );
}
