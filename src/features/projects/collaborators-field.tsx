import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Field, FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextButton } from '@/components/ui/text-button';
import { TextInput } from '@/components/ui/text-input';

import { Avatar } from './avatar';
import { useCollaboratorRows } from './use-collaborator-rows';
import type { ProjectForm } from './use-project-editor';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'done',
  className: 'min-h-[52px] flex-1',
} as const;

function RowError({ message }: { message: string | undefined }) {
  return message ? (
    <View className="px-3.5 pb-3">
      <FieldError message={message} />
    </View>
  ) : null;
}

interface CollaboratorRowProps {
  form: ProjectForm;
  index: number;
  onRemove: () => void;
}

function CollaboratorRow({ form, index, onRemove }: CollaboratorRowProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: `collaborators.${index}.name` });
  const label = `Collaborator ${index + 1}`;
  return (
    <View className="border-b border-border">
      <View className="flex-row items-center gap-3 pl-3.5 pr-1">
        <Avatar name={value} size={32} />
        <TextInput
          {...NAME_INPUT_PROPS}
          ref={ref}
          aria-label={label}
          placeholder="Name"
          value={value}
          onChangeText={onChange}
        />
        <IconButton
          icon="close"
          label={`Remove ${value.trim() || label}`}
          size={20}
          color="textMuted"
          onPress={onRemove}
        />
      </View>
      <RowError message={error?.message} />
    </View>
  );
}

function PendingNameRow({ form, onAdd }: { form: ProjectForm; onAdd: () => void }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'pendingName' });
  return (
    <View>
      <View className="flex-row items-center gap-3 pl-3.5">
        <View className="h-8 w-8 items-center justify-center rounded-full bg-accentTint">
          <Icon name="add" size={18} color="accent" />
        </View>
        <TextInput
          {...NAME_INPUT_PROPS}
          ref={ref}
          aria-label="New collaborator"
          placeholder="Add a name"
          submitBehavior={value.trim() === '' ? 'blurAndSubmit' : 'submit'}
          value={value}
          onChangeText={(text) => {
            form.clearErrors('pendingName');
            onChange(text);
          }}
          onSubmitEditing={value.trim() === '' ? undefined : onAdd}
        />
        <TextButton label="Add" aria-label="Add collaborator" className="px-3.5" onPress={onAdd} />
      </View>
      <RowError message={error?.message} />
    </View>
  );
}

interface CollaboratorsFieldProps {
  form: ProjectForm;
  projectId: string | undefined;
}

export function CollaboratorsField({ form, projectId }: CollaboratorsFieldProps) {
  const { rows, addPendingName, removeRow } = useCollaboratorRows(form, projectId);
  return (
    <Field
      label="Collaborators"
      hint={
        rows.length === 0
          ? 'The people you assign tasks to. Their names stay on this phone.'
          : 'Tap a name to change it. Their tasks stay with them.'
      }
    >
      <Card className="rounded-control p-0">
        {rows.map(({ id }, index) => (
          <CollaboratorRow
            key={id}
            form={form}
            index={index}
            onRemove={() => void removeRow(index)}
          />
        ))}
        <PendingNameRow form={form} onAdd={addPendingName} />
      </Card>
    </Field>
  );
}
