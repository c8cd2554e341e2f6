import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import {
  applyTaskEdit,
  MAX_PROGRESS,
  TASK_STATUS_LABELS,
  TASK_STATUSES,
  type TaskEdit,
  type TaskState,
} from '@/domain/task';

import type { TaskForm } from './use-task-editor';

const PROGRESS_PRESETS = [0, 25, 50, 75, MAX_PROGRESS];

function useTaskState({ control }: TaskForm) {
  const { field: statusField } = useController({ control, name: 'status' });
  const { field: progressField } = useController({ control, name: 'progress' });
  const state: TaskState = { status: statusField.value, progress: progressField.value };
  // A drag reports every value that it passes. Applying each to the state at the start of the drag
  // keeps those values from counting, so a drag that ends at 0 can still end in To do.
  const dragStartStateRef = useRef<TaskState | null>(null);

  function updateFields({ status, progress }: TaskState) {
    statusField.onChange(status);
    progressField.onChange(progress);
  }

  function dragProgress(progress: number) {
    dragStartStateRef.current ??= state;
    updateFields(applyTaskEdit(dragStartStateRef.current, { progress }));
  }

  function endDrag() {
    dragStartStateRef.current = null;
  }

  function applyEdit(edit: TaskEdit) {
    // A screen reader can change the slider without a release event.
    endDrag();
    updateFields(applyTaskEdit(state, edit));
  }

  return { ...state, applyEdit, dragProgress, endDrag };
}

/** Status and progress, each of which follows an edit of the other. */
export function TaskStateFields({ form }: { form: TaskForm }) {
  const { status, progress, applyEdit, dragProgress, endDrag } = useTaskState(form);
  return (
    <>
      <Field label="Status">
        <SegmentedControl
          label="Status"
          values={TASK_STATUSES}
          valueLabels={TASK_STATUS_LABELS}
          value={status}
          onChange={(value) => applyEdit({ status: value })}
        />
      </Field>
      <View className="-mb-1">
        <View aria-hidden className="-mb-1 flex-row items-center justify-between">
          <Text variant="label">Progress</Text>
          <Text variant="heading" color={status === 'done' ? 'success' : 'accent'}>
            {progress}%
          </Text>
        </View>
        <Slider
          label="Progress"
          value={progress}
          valueLabel={`${progress}%`}
          max={MAX_PROGRESS}
          step={1}
          onChange={dragProgress}
          onDragEnd={endDrag}
        />
        <View role="radiogroup" aria-label="Set progress" className="flex-row flex-wrap gap-x-1">
          {PROGRESS_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={`${preset}%`}
              isSelected={preset === progress}
              className="grow"
              onPress={() => applyEdit({ progress: preset })}
            />
          ))}
        </View>
      </View>
    </>
  );
}
