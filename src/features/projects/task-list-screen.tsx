import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { FilterChips } from '@/components/ui/filter-chips';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { findById } from '@/domain/collections';
import { countTasksByFilter } from '@/domain/statistics/counts';
import { type Task, TASK_FILTERS, type TaskFilter } from '@/domain/task';
import { listFilteredTasks } from '@/domain/task-list';
import { formatCount } from '@/domain/text';
import { useToday } from '@/hooks/use-today';
import type { StackScreenProps } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import { TaskCard } from './task-card';
import { useTaskCardHandlers } from './use-task-card-handlers';

const FILTER_LABELS: Record<TaskFilter, string> = {
  open: 'Open',
  overdue: 'Overdue',
  done: 'Done',
};

const EMPTY_LIST_COPY: Record<TaskFilter, { title: string; message: string }> = {
  open: { title: 'No open tasks', message: 'Add a task on a project’s board to see it here.' },
  overdue: { title: 'Nothing is overdue', message: 'Open tasks appear here after their due date.' },
  done: { title: 'Nothing done yet', message: 'Tasks appear here when they reach 100%.' },
};

export function TaskListScreen({ navigation, route }: StackScreenProps<'TaskList'>) {
  const { filter } = route.params;
  const projects = useNotebook((state) => state.projects);
  const tasks = useNotebook((state) => state.tasks);
  const today = useToday();
  const insets = useSafeAreaInsets();
  const handlers = useTaskCardHandlers();
  const matchingTasks = useMemo(
    () => listFilteredTasks(tasks, filter, today),
    [tasks, filter, today],
  );
  const taskCounts = useMemo(() => countTasksByFilter(tasks, today), [tasks, today]);

  function renderCard({ item: task }: { item: Task }) {
    const project = findById(projects, task.projectId);
    if (!project) return null;
    return (
      <TaskCard task={task} project={project} today={today} handlers={handlers} isProjectNamed />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={formatCount(matchingTasks.length, 'task')}
        title="Tasks"
      />
      <FilterChips
        label="Show tasks"
        options={TASK_FILTERS.map((value) => ({
          value,
          label: FILTER_LABELS[value],
          count: taskCounts[value],
        }))}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
      {matchingTasks.length === 0 ? (
        <EmptyState
          icon="task"
          {...EMPTY_LIST_COPY[filter]}
          action={{
            label: 'Go to projects',
            onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }),
          }}
        />
      ) : (
        <List
          data={matchingTasks}
          scrollResetKey={filter}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom }}
          renderItem={renderCard}
        />
      )}
    </Screen>
  );
}
