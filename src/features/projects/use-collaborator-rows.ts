import { useFieldArray } from 'react-hook-form';

import { useOverlay } from '@/components/overlay/use-overlay';
import { countWhere } from '@/domain/collections';
import { findCollaboratorError } from '@/domain/project-form';
import { describeCollaboratorRemoval } from '@/domain/project-messages';
import { useNotebookReader } from '@/stores/notebook-context';

import type { ProjectForm } from './use-project-editor';

/** Edits the collaborator rows of `form`. `projectId` is undefined for a new project. */
export function useCollaboratorRows(form: ProjectForm, projectId: string | undefined) {
  const readNotebook = useNotebookReader();
  const { confirm } = useOverlay();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'collaborators',
  });

  function addPendingName() {
    const { collaborators, pendingName } = form.getValues();
    if (pendingName.trim() === '') return form.setFocus('pendingName');
    const message = findCollaboratorError(
      pendingName,
      collaborators.map(({ name }) => name),
    );
    if (message !== null) return form.setError('pendingName', { message });
    form.setValue('pendingName', '', { shouldDirty: true });
    append({ storedName: null, name: pendingName.trim() }, { shouldFocus: false });
  }

  async function confirmRemoval(storedName: string | null): Promise<boolean> {
    if (storedName === null) return true;
    const taskCount = countWhere(
      readNotebook().tasks,
      (task) => task.projectId === projectId && task.assignee === storedName,
    );
    if (taskCount === 0) return true;
    return confirm({
      icon: 'person',
      title: `Remove ${storedName}?`,
      message: describeCollaboratorRemoval(taskCount),
      confirmLabel: 'Remove collaborator',
      isDestructive: true,
    });
  }

  async function removeRow(index: number) {
    if (await confirmRemoval(fields[index]?.storedName ?? null)) remove(index);
  }

  return { rows: fields, addPendingName, removeRow };
}
