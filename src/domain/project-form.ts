import { z } from 'zod';

import { createRequiredTextSchema } from './field-schemas';
import { type Project, type ProjectFields, projectFieldsSchema } from './project';
import type { CollaboratorRenames } from './task-assignment';
import { includesName } from './text';

const collaboratorNameSchema = createRequiredTextSchema('name');

/** Returns why `name` cannot join `otherNames` as a collaborator, or null when it can. */
export function findCollaboratorError(name: string, otherNames: readonly string[]): string | null {
  const result = collaboratorNameSchema.safeParse(name);
  if (!result.success) return result.error.issues[0]?.message ?? null;
  return includesName(otherNames, result.data) ? 'That name is already on this project.' : null;
}

/** `storedName` is the name that tasks refer to, or null for a collaborator added in the form. */
const collaboratorRowSchema = z.object({ storedName: z.string().nullable(), name: z.string() });

export const projectFormSchema = projectFieldsSchema
  .extend({
    collaborators: z.array(collaboratorRowSchema),
    /** A name that was typed but not yet added. Saving adds it. */
    pendingName: z.string().trim(),
  })
  .superRefine(({ collaborators, pendingName }, context) => {
    const names = collaborators.map(({ name }) => name);
    const addIssue = (message: string | null, path: (string | number)[]) => {
      if (message !== null) context.addIssue({ code: 'custom', message, path });
    };
    names.forEach((name, index) => {
      addIssue(findCollaboratorError(name, names.slice(0, index)), [
        'collaborators',
        index,
        'name',
      ]);
    });
    if (pendingName !== '') addIssue(findCollaboratorError(pendingName, names), ['pendingName']);
  });

export type ProjectFormValues = z.input<typeof projectFormSchema>;
export type ProjectFormOutput = z.output<typeof projectFormSchema>;

export function toProjectFormValues(project: Project | undefined): ProjectFormValues {
  return {
    name: project?.name ?? '',
    description: project?.description ?? '',
    collaborators: project?.collaborators.map((name) => ({ storedName: name, name })) ?? [],
    pendingName: '',
  };
}

export function toProjectFields({ pendingName, ...output }: ProjectFormOutput): ProjectFields {
  const names = output.collaborators.map(({ name }) => name);
  return projectFieldsSchema.parse({
    ...output,
    collaborators: pendingName === '' ? names : [...names, pendingName],
  });
}

/** Maps each of `storedNames` to the name in its row, or to null when its row was removed. */
export function listCollaboratorRenames(
  storedNames: readonly string[],
  rows: ProjectFormOutput['collaborators'],
): CollaboratorRenames {
  return new Map(
    storedNames.map((storedName) => {
      const row = rows.find((candidate) => candidate.storedName === storedName);
      return [storedName, row ? collaboratorNameSchema.parse(row.name) : null];
    }),
  );
}
