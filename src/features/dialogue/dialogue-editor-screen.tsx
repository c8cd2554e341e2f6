import { useMemo, useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { EditorScreen } from '@/components/form/editor-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { TagsField } from '@/components/tags-field';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { findById } from '@/domain/collections';
import { listTagSuggestions } from '@/domain/tags';
import type { StackScreenProps } from '@/navigation/routes';
import { useNotebook, useNotebookReader } from '@/stores/notebook-context';

import { DialogueSourceFields } from './dialogue-source-fields';
import { ProjectField } from './project-field';
import { RewritesSection } from './rewrites-section';
import { useDialogueEditor } from './use-dialogue-editor';

export function DialogueEditorScreen({ route }: StackScreenProps<'DialogueEditor'>) {
  const { lineId, ...preset } = route.params ?? {};
  const readNotebook = useNotebookReader();
  // Read once, so that the form keeps its content while the screen closes after a delete.
  const [savedLine] = useState(() => findById(readNotebook().dialogueLines, lineId));
  const { form, hasChanges, setIsTagInvalid, save, rewriteLine, deleteLine } = useDialogueEditor(
    savedLine,
    preset,
  );
  const lines = useNotebook((state) => state.dialogueLines);
  const tagSuggestions = useMemo(() => listTagSuggestions(lines), [lines]);

  return (
    <EditorScreen title={savedLine ? 'Edit line' : 'New line'} onSave={save}>
      <DialogueSourceFields form={form} savedLine={savedLine} />
      <FormTextField
        form={form}
        name="text"
        label="Line"
        placeholder="What is said"
        variant="script"
        multiline
      />
      <FormTextField
        form={form}
        name="speaker"
        label="Speaker"
        placeholder="Who says it"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="projectId"
        render={({ field }) => (
          <ProjectField projectId={field.value ?? null} onChange={field.onChange} />
        )}
      />
      <Controller
        control={form.control}
        name="tags"
        render={({ field }) => (
          <TagsField
            tags={field.value ?? []}
            suggestions={tagSuggestions}
            onChange={field.onChange}
            onInvalidChange={setIsTagInvalid}
          />
        )}
      />
      {savedLine && (
        <View className="gap-4 border-t border-border pt-5">
          <View className="gap-1.5">
            <Button label="Rewrite this line" icon="rewrite" onPress={rewriteLine} />
            {hasChanges && (
              <Text variant="caption" color="textMuted" className="text-center">
                Your changes will be saved first.
              </Text>
            )}
          </View>
          <RewritesSection lineId={savedLine.id} />
          <Button
            label="Delete this line"
            icon="delete"
            variant="dangerSubtle"
            onPress={() => void deleteLine()}
          />
        </View>
      )}
    </EditorScreen>
  );
}
