import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import type { LocalDate } from '@/domain/dates';
import type { Project } from '@/domain/project';
import { type Task, TASK_STATUS_LABELS, type TaskStatus } from '@/domain/task';

import { TaskCard } from './task-card';
import { TASK_STATUS_ICONS, useTaskCardHandlers } from './use-task-card-handlers';

const EMPTY_COLUMN_COPY: Record<TaskStatus, { title: string; message: string }> = {
  todo: {
    title: 'Nothing to do',
    message: 'Add a task, such as a table read or a location to scout.',
  },
  inProgress: {
    title: 'Nothing in progress',
    message: 'Touch and hold a task in another column to move it here.',
  },
  done: { title: 'Nothing done yet', message: 'Tasks move here when they reach 100%.' },
};

function EmptyColumn({ status }: { status: TaskStatus }) {
  const { title, message } = EMPTY_COLUMN_COPY[status];
  return (
    <View className="items-center gap-1 px-6 pb-4 pt-12">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-surface">
        <Icon name={TASK_STATUS_ICONS[status]} size={26} color="accent" />
      </View>
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

interface BoardColumnProps {
  project: Project;
  status: TaskStatus;
  tasks: readonly Task[];
  today: LocalDate;
  /** The task to scroll into view and highlight, when it is in this column. */
  movedTaskId: string | null;
}

export const BoardColumn = memo(function BoardColumn(props: BoardColumnProps) {
  const { project, status, tasks, today, movedTaskId } = props;
  const navigation = useNavigation();
  const handlers = useTaskCardHandlers();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Task>>(null);
  const movedTaskIndex = tasks.findIndex((task) => task.id === movedTaskId);
  const statusLabel = TASK_STATUS_LABELS[status];

  useEffect(() => {
    if (movedTaskIndex === -1) return;
    // The delay lets the editor close, and the list measure the card that it has gained.
    const timeout = setTimeout(() => {
      void listRef.current?.scrollToIndex({
        index: movedTaskIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [movedTaskIndex, isMotionReduced]);

  return (
    <View
      role="group"
      aria-label={`${statusLabel} column`}
      className="flex-1 overflow-hidden rounded-card bg-surfaceMuted"
    >
      <List
        listRef={listRef}
        data={tasks}
        contentContainerStyle={{ padding: 10, paddingBottom: 0 }}
        renderItem={({ item }) => (
          <TaskCard
            task={item}
            project={project}
            today={today}
            handlers={handlers}
            isHighlighted={item.id === movedTaskId}
          />
        )}
        ListEmptyComponent={<EmptyColumn status={status} />}
      />
      <TextButton
        label="Add task"
        aria-label={`Add task to ${statusLabel}`}
        icon="add"
        className="min-h-12 border-t border-border"
        onPress={() => navigation.navigate('TaskEditor', { projectId: project.id, status })}
      />
    </View>
  );
});
