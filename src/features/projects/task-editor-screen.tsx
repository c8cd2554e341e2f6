import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { EditorScreen } from '@/components/form/editor-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { DatePickerSheet } from '@/components/overlay/date-picker-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { findById } from '@/domain/collections';
import { formatDate, type LocalDate } from '@/domain/dates';
import { TASK_TYPE_LABELS, TASK_TYPES } from '@/domain/task';
import type { StackScreenProps } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import { AssigneeField } from './assignee-field';
import { TaskStateFields } from './task-state-fields';
import { type TaskForm, useTaskEditor } from './use-task-editor';

function TypeField({ form }: { form: TaskForm }) {
  const { field } = useController({ control: form.control, name: 'type' });
  return (
    <Field label="Type" className="-mb-1 gap-0.5">
      <View role="radiogroup" aria-label="Type" className="flex-row flex-wrap gap-x-1">
        {TASK_TYPES.map((type) => (
          <Chip
            key={type}
            label={TASK_TYPE_LABELS[type]}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </View>
    </Field>
  );
}

function DueDateField({ form }: { form: TaskForm }) {
  const { field } = useController({ control: form.control, name: 'dueDate' });
  const { openSheet } = useOverlay();
  const dueDate = field.value ?? null;

  async function pickDueDate() {
    const date = await openSheet<LocalDate | null>((close) => (
      <DatePickerSheet title="Due date" date={dueDate} noneLabel="No date" onSelect={close} />
    ));
    if (date !== undefined) field.onChange(date);
  }

  return (
    <SelectField
      label="Due date"
      icon="calendar"
      placeholder="No date"
      valueLabel={dueDate && formatDate(dueDate)}
      onPress={() => void pickDueDate()}
    />
  );
}

export function TaskEditorScreen({ route }: StackScreenProps<'TaskEditor'>) {
  const project = useNotebook((state) => findById(state.projects, route.params.projectId));
  const { task, form, save, confirmAndDelete } = useTaskEditor(route.params);
  return (
    <EditorScreen title={task ? 'Edit task' : 'New task'} onSave={save}>
      <Text variant="overline" color="accent" numberOfLines={1} className="-mb-1">
        {project?.name}
      </Text>
      <FormTextField
        form={form}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!task}
      />
      <TypeField form={form} />
      <TaskStateFields form={form} />
      {project && <AssigneeField form={form} project={project} />}
      <DueDateField form={form} />
      <FormTextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Decisions, contacts, things to bring"
        multiline
      />
      {task && (
        <Button
          label="Delete task"
          icon="delete"
          variant="dangerSubtle"
          className="mt-4"
          onPress={() => void confirmAndDelete(task)}
        />
      )}
    </EditorScreen>
  );
}
