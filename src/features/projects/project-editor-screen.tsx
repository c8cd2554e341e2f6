import { EditorScreen } from '@/components/form/editor-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import type { StackScreenProps } from '@/navigation/routes';

import { CollaboratorsField } from './collaborators-field';
import { useProjectEditor } from './use-project-editor';

export function ProjectEditorScreen(props: StackScreenProps<'ProjectEditor'>) {
  const { project, form, save, confirmAndDelete } = useProjectEditor(props);
  return (
    <EditorScreen title={project ? 'Edit project' : 'New project'} onSave={save}>
      <FormTextField
        form={form}
        name="name"
        nextName="description"
        label="Name"
        placeholder="A working title will do"
        autoCapitalize="words"
        autoFocus={!project}
      />
      <FormTextField
        form={form}
        name="description"
        label="Description"
        placeholder="What are you making?"
        multiline
      />
      <CollaboratorsField form={form} projectId={project?.id} />
      {project && (
        <Button
          label="Delete project"
          icon="delete"
          variant="dangerSubtle"
          className="mt-4"
          onPress={() => void confirmAndDelete(project)}
        />
      )}
    </EditorScreen>
  );
}
