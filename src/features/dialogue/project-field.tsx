import { useState } from 'react';

import { PickerSheet } from '@/components/overlay/picker-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';
import { IconDisc } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { SelectField } from '@/components/ui/select-field';
import { findById } from '@/domain/collections';
import { type Project, projectFieldsSchema } from '@/domain/project';
import { includesName } from '@/domain/text';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useActions, useNotebook } from '@/stores/notebook-context';

function getProjectSearchText(project: Project): string {
  return project.name;
}

function describeProject(project: Project) {
  return {
    label: project.name,
    detail: project.description ?? undefined,
    leading: <IconDisc icon="project" />,
  };
}

interface AddProjectRowProps {
  name: string;
  onAdd: (projectId: string) => void;
}

/** Adds the searched name as a project, so that linking one never means leaving the form. */
function AddProjectRow({ name, onAdd }: AddProjectRowProps) {
  const projectNames = useNotebook((state) => state.projects).map((project) => project.name);
  const { saveProject } = useActions();
  const [hasFailed, setHasFailed] = useState(false);
  const runSingleFlight = useSingleFlight();
  const { data: fields } = projectFieldsSchema.safeParse({ name, collaborators: [] });
  if (!fields || includesName(projectNames, fields.name)) return null;

  const addProject = async () => {
    try {
      onAdd((await saveProject(null, fields)).id);
    } catch {
      setHasFailed(true);
    }
  };

  return (
    <>
      <OptionRow
        icon="add"
        label={`Add “${fields.name}”`}
        detail="Creates a new project"
        onPress={() => void runSingleFlight(addProject)}
      />
      {/* A screen reader cannot reach a toast while the modal sheet is open. */}
      {hasFailed && <Notice tone="danger" message="Couldn’t add the project. Try again." />}
    </>
  );
}

interface ProjectPickerSheetProps {
  selectedId: string | null;
  onSelect: (projectId: string | null) => void;
}

function ProjectPickerSheet({ selectedId, onSelect }: ProjectPickerSheetProps) {
  return (
    <PickerSheet
      title="Choose a project"
      searchLabel="Search or add a project"
      items={useNotebook((state) => state.projects)}
      selectedId={selectedId}
      getSearchText={getProjectSearchText}
      describeItem={describeProject}
      noneLabel="No project"
      emptyMessage="No projects yet. Type a name to add the first."
      renderFooter={(query) => <AddProjectRow name={query} onAdd={onSelect} />}
      onSelect={onSelect}
    />
  );
}

interface ProjectFieldProps {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

export function ProjectField({ projectId, onChange }: ProjectFieldProps) {
  const projects = useNotebook((state) => state.projects);
  const { openSheet } = useOverlay();

  async function pickProject() {
    const selectedId = await openSheet<string | null>((close) => (
      <ProjectPickerSheet selectedId={projectId} onSelect={close} />
    ));
    if (selectedId !== undefined) onChange(selectedId);
  }

  return (
    <SelectField
      label="Project"
      icon="project"
      placeholder="Choose a project"
      valueLabel={findById(projects, projectId)?.name ?? null}
      onPress={() => void pickProject()}
    />
  );
}
