import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useEditor } from '@/components/form/use-editor';
import { useOverlay } from '@/components/overlay/use-overlay';
import { countWhere, findById } from '@/domain/collections';
import type { Project } from '@/domain/project';
import {
  listCollaboratorRenames,
  type ProjectFormOutput,
  projectFormSchema,
  type ProjectFormValues,
  toProjectFields,
  toProjectFormValues,
} from '@/domain/project-form';
import { describeProjectDeletion } from '@/domain/project-messages';
import type { StackScreenProps } from '@/navigation/routes';
import { useActions, useNotebookReader } from '@/stores/notebook-context';

export type ProjectForm = UseFormReturn<ProjectFormValues, unknown, ProjectFormOutput>;

export function useProjectEditor({ navigation, route }: StackScreenProps<'ProjectEditor'>) {
  const readNotebook = useNotebookReader();
  const { saveProject, deleteProject } = useActions();
  const { confirmDelete } = useOverlay();
  const [project] = useState(() => findById(readNotebook().projects, route.params?.projectId));
  const form: ProjectForm = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: toProjectFormValues(project),
  });

  const { save, leave } = useEditor({
    form,
    onSave: async (output) => {
      const renames = listCollaboratorRenames(project?.collaborators ?? [], output.collaborators);
      const { id } = await saveProject(project?.id ?? null, toProjectFields(output), renames);
      if (!project) leave(() => navigation.replace('ProjectBoard', { projectId: id }));
    },
  });

  async function confirmAndDelete({ id, name }: Project) {
    const { tasks, dialogueLines } = readNotebook();
    const isDeleted = await confirmDelete({
      noun: 'project',
      title: `Delete “${name}”?`,
      message: describeProjectDeletion(
        countWhere(tasks, (task) => task.projectId === id),
        countWhere(dialogueLines, (line) => line.projectId === id),
      ),
      onDelete: () => deleteProject(id),
    });
    if (isDeleted) leave(() => navigation.popToTop());
  }

  return { project, form, save, confirmAndDelete };
}
