import { PickerSheet } from '@/components/overlay/picker-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';
import { IconDisc } from '@/components/ui/badge';
import { SelectField } from '@/components/ui/select-field';
import { findById } from '@/domain/collections';
import type { Project } from '@/domain/project';
import { useNotebook } from '@/stores/notebook-context';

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

interface ProjectFieldProps {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

export function ProjectField({ projectId, onChange }: ProjectFieldProps) {
  const projects = useNotebook((state) => state.projects);
  const { openSheet } = useOverlay();

  async function pickProject() {
    const selectedId = await openSheet<string | null>((close) => (
      <PickerSheet
        title="Choose a project"
        searchLabel="Search projects"
        items={projects}
        selectedId={projectId}
        getSearchText={getProjectSearchText}
        describeItem={describeProject}
        noneLabel="No project"
        emptyMessage="No projects yet. Start one in the Projects tab, then link this line to it."
        onSelect={close}
      />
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
