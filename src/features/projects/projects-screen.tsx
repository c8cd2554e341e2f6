import { useCallback, useMemo } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { CARD_GAP, SCREEN_MARGIN } from '@/constants/tokens';
import { countWhere } from '@/domain/collections';
import { listProjectProgress } from '@/domain/statistics/project-progress';
import { matchesTaskFilter } from '@/domain/task';
import { useToday } from '@/hooks/use-today';
import type { TabScreenProps } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import { ProjectCard } from './project-card';
import { ProjectsHeader } from './projects-header';

export function ProjectsScreen({ navigation }: TabScreenProps<'Projects'>) {
  const projects = useNotebook((state) => state.projects);
  const tasks = useNotebook((state) => state.tasks);
  const today = useToday();
  const rows = useMemo(
    () =>
      listProjectProgress(projects, tasks, today).map((progress) => ({
        id: progress.project.id,
        progress,
      })),
    [projects, tasks, today],
  );

  const addProject = () => navigation.navigate('ProjectEditor');
  const openBoard = useCallback(
    (projectId: string) => navigation.navigate('ProjectBoard', { projectId }),
    [navigation],
  );

  return (
    <Screen>
      <ProjectsHeader
        openTaskCount={countWhere(tasks, (task) => matchesTaskFilter(task, 'open', today))}
        onOpenTasks={() => navigation.navigate('TaskList', { filter: 'open' })}
        onAddProject={addProject}
      />
      {rows.length === 0 ? (
        <EmptyState
          icon="project"
          title="No projects yet"
          message="Plan a film with your crew, from script discussion to shoot prep."
          action={{ label: 'Start a project', onPress: addProject }}
        />
      ) : (
        <List
          data={rows}
          scrollResetKey={projects[0]?.id}
          contentContainerStyle={{
            padding: SCREEN_MARGIN,
            paddingBottom: SCREEN_MARGIN - CARD_GAP,
          }}
          renderItem={({ item }) => (
            <ProjectCard progress={item.progress} today={today} onOpen={openBoard} />
          )}
        />
      )}
    </Screen>
  );
}
