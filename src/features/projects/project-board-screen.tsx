import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CARD_GAP } from '@/constants/tokens';
import { findById } from '@/domain/collections';
import type { Project } from '@/domain/project';
import { calculateProjectProgress } from '@/domain/statistics/project-progress';
import { TASK_STATUS_LABELS, TASK_STATUSES, type TaskStatus } from '@/domain/task';
import { groupTasksByStatus, listProjectTasks } from '@/domain/task-list';
import { formatNumber } from '@/domain/text';
import { useToday } from '@/hooks/use-today';
import type { StackScreenProps } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import { BoardColumn } from './board-column';
import { BoardHeader } from './board-header';
import { ColumnPager } from './column-pager';
import { useBoardSelection } from './use-board-selection';
import { useShareSummary } from './use-share-summary';

function ProjectBoard({ project }: { project: Project }) {
  const allTasks = useNotebook((state) => state.tasks);
  const today = useToday();
  const insets = useSafeAreaInsets();
  const tasks = useMemo(() => listProjectTasks(allTasks, project.id), [allTasks, project.id]);
  const columns = useMemo(() => groupTasksByStatus(tasks), [tasks]);
  const { selectedStatus, movedTaskId, selectStatus } = useBoardSelection(project.id, allTasks);
  const shareSummary = useShareSummary(project, tasks);

  const formatSegmentLabel = (status: TaskStatus) =>
    `${TASK_STATUS_LABELS[status]} ${formatNumber(columns[status].length)}`;

  return (
    <>
      <BoardHeader
        progress={calculateProjectProgress(project, tasks, today)}
        onShare={shareSummary}
      />
      <SegmentedControl
        label="Column"
        values={TASK_STATUSES}
        valueLabels={{
          todo: formatSegmentLabel('todo'),
          inProgress: formatSegmentLabel('inProgress'),
          done: formatSegmentLabel('done'),
        }}
        value={selectedStatus}
        className="mx-4 my-3"
        onChange={selectStatus}
      />
      <View className="flex-1" style={{ paddingBottom: Math.max(insets.bottom, CARD_GAP) }}>
        <ColumnPager
          status={selectedStatus}
          onChange={selectStatus}
          renderColumn={(status) => (
            <BoardColumn
              project={project}
              status={status}
              tasks={columns[status]}
              today={today}
              movedTaskId={movedTaskId}
            />
          )}
        />
      </View>
    </>
  );
}

export function ProjectBoardScreen({ route }: StackScreenProps<'ProjectBoard'>) {
  const project = useNotebook((state) => findById(state.projects, route.params.projectId));
  return (
    <Screen>
      {project ? (
        <ProjectBoard key={project.id} project={project} />
      ) : (
        <ScreenHeader hasBackButton overline="Projects" title="Project deleted" />
      )}
    </Screen>
  );
}
