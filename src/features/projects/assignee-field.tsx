import { useController } from 'react-hook-form';

import { PickerSheet } from '@/components/overlay/picker-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';
import { OptionRow } from '@/components/ui/option-row';
import { SelectField } from '@/components/ui/select-field';
import type { Project } from '@/domain/project';
import { findCollaboratorError } from '@/domain/project-form';
import { ensureCollaborator } from '@/domain/task-assignment';

import { Avatar } from './avatar';
import type { TaskForm } from './use-task-editor';

/** A collaborator's name is unique in a project, so it serves as the id. */
interface CollaboratorItem {
  id: string;
}

function getCollaboratorName({ id }: CollaboratorItem): string {
  return id;
}

function describeCollaborator({ id }: CollaboratorItem) {
  return { label: id, leading: <Avatar name={id} size={32} /> };
}

interface AssigneeSheetProps {
  collaborators: readonly string[];
  assignee: string | null;
  /** `name` is one of `collaborators`, a valid new name, or null for nobody. */
  onSelect: (name: string | null) => void;
}

function AssigneeSheet({ collaborators, assignee, onSelect }: AssigneeSheetProps) {
  return (
    <PickerSheet
      title="Assign to"
      searchLabel="Search or add a name"
      items={collaborators.map((name) => ({ id: name }))}
      selectedId={assignee}
      getSearchText={getCollaboratorName}
      describeItem={describeCollaborator}
      noneLabel="Nobody"
      emptyMessage="This project has no collaborators yet. Type a name to add the first."
      renderFooter={(query) =>
        findCollaboratorError(query, collaborators) === null && (
          <OptionRow
            icon="add"
            label={`Add “${query.trim()}”`}
            detail="Joins the project when you save"
            onPress={() => onSelect(query.trim())}
          />
        )
      }
      onSelect={onSelect}
    />
  );
}

/** Chooses a collaborator of `project`, or a new name that joins it when the task is saved. */
export function AssigneeField({ form, project }: { form: TaskForm; project: Project }) {
  const { field } = useController({ control: form.control, name: 'assignee' });
  const { openSheet } = useOverlay();
  const assignee = field.value ?? null;
  const { collaborators } = ensureCollaborator(project, assignee);

  async function pickAssignee() {
    const name = await openSheet<string | null>((close) => (
      <AssigneeSheet collaborators={collaborators} assignee={assignee} onSelect={close} />
    ));
    if (name !== undefined) field.onChange(name);
  }

  return (
    <SelectField
      label="Assignee"
      icon="person"
      placeholder={collaborators.length === 0 ? 'Add a collaborator' : 'Unassigned'}
      valueLabel={assignee}
      onPress={() => void pickAssignee()}
    />
  );
}
