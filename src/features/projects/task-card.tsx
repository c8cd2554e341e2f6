import { memo } from 'react';
import { View } from 'react-native';

import { useOverlay } from '@/components/overlay/use-overlay';
import { TouchableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { LocalDate } from '@/domain/dates';
import type { Project } from '@/domain/project';
import { matchesTaskFilter, type Task, TASK_STATUS_LABELS, TASK_TYPE_LABELS } from '@/domain/task';
import { formatDueDate } from '@/domain/task-list';
import { joinDetails } from '@/domain/text';
import { useLongPressMenu } from '@/hooks/use-long-press-menu';
import { mergeClassNames } from '@/lib/class-names';

import { Avatar } from './avatar';
import type { TaskCardHandlers } from './use-task-card-handlers';

function DueDate({ label, isOverdue }: { label: string; isOverdue: boolean }) {
  const color = isOverdue ? 'danger' : 'textMuted';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={isOverdue ? 'alert' : 'calendar'} size={14} color={color} />
      <Text variant={isOverdue ? 'label' : 'caption'} color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

interface TaskCardProps {
  task: Task;
  project: Project;
  today: LocalDate;
  handlers: TaskCardHandlers;
  /** Names the project in place of the task's type, for a list that spans projects. */
  isProjectNamed?: boolean;
  isHighlighted?: boolean;
}

export const TaskCard = memo(function TaskCard(props: TaskCardProps) {
  const { task, project, today, handlers, isProjectNamed, isHighlighted } = props;
  const overline = isProjectNamed ? project.name : TASK_TYPE_LABELS[task.type];
  const assigneeLabel = task.assignee ?? 'Unassigned';
  const dueLabel = formatDueDate(task, today);
  const isOverdue = matchesTaskFilter(task, 'overdue', today);
  const hasNotes = task.notes !== null;
  const { showMenu } = useOverlay();
  const menu = handlers.createMenu(task);
  const menuProps = useLongPressMenu(menu);

  return (
    <View className="pb-2.5">
      <TouchableCard
        aria-label={joinDetails([
          task.title,
          overline,
          assigneeLabel,
          dueLabel && (isOverdue ? dueLabel : `Due ${dueLabel}`),
          hasNotes && 'Has notes',
          TASK_STATUS_LABELS[task.status],
          `${task.progress}%`,
        ])}
        className={mergeClassNames(
          'gap-2 rounded-control px-3.5 py-3',
          isHighlighted && 'border-accent',
        )}
        onPress={() => handlers.openEditor(task)}
        {...menuProps}
      >
        <View className="gap-1">
          <View className="flex-row items-center gap-1.5 pr-8">
            <Text variant="overline" color="textMuted" numberOfLines={1} className="shrink">
              {overline}
            </Text>
            {hasNotes && <Icon name="notes" size={14} color="textMuted" />}
          </View>
          <Text variant="button" numberOfLines={3}>
            {task.title}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
          <View className="max-w-full flex-row items-center gap-2">
            <Avatar name={task.assignee} />
            <Text
              variant="caption"
              color={task.assignee === null ? 'textMuted' : 'text'}
              numberOfLines={2}
              className="shrink"
            >
              {assigneeLabel}
            </Text>
          </View>
          {dueLabel !== null && <DueDate label={dueLabel} isOverdue={isOverdue} />}
        </View>
        <View className="flex-row items-center gap-2">
          <ProgressBar
            percentage={task.progress}
            color={task.status === 'done' ? 'success' : 'accent'}
            className="flex-1"
          />
          <Text variant="label" className="min-w-8 text-right">
            {task.progress}%
          </Text>
        </View>
      </TouchableCard>
      <IconButton
        icon="more"
        label={`Move or delete ${task.title}`}
        size={18}
        color="textMuted"
        className="absolute right-0.5 top-0"
        onPress={() => showMenu(menu)}
      />
    </View>
  );
});
