import { View } from 'react-native';

import { DIALOGUE_KIND_TONES, ScreenplayText } from '@/components/dialogue-line-card';
import { PickerSheet } from '@/components/overlay/picker-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';
import { IconDisc } from '@/components/ui/badge';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-names';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { findById } from '@/domain/collections';
import { DIALOGUE_KIND_LABELS, type DialogueKind, type DialogueLine } from '@/domain/dialogue-line';
import { listParentCandidates } from '@/domain/dialogue-links';
import { getDialogueSearchText } from '@/domain/dialogue-list';
import type { NotebookIndex } from '@/domain/notebook';
import { joinDetails } from '@/domain/text';
import { useNotebook, useNotebookReader } from '@/stores/notebook-context';

const FIELD_LABEL = 'Parent line';
const KIND_ICONS: Record<DialogueKind, IconName> = {
  excerpt: 'film',
  rewrite: 'rewrite',
  original: 'edit',
};

/** Formats the kind of `line` with its film or project: "Excerpt · Casablanca". */
function formatLineSource({ films, projects }: NotebookIndex, line: DialogueLine): string {
  const sourceName =
    findById(films, line.filmId)?.title ?? findById(projects, line.projectId)?.name;
  return joinDetails([DIALOGUE_KIND_LABELS[line.kind], sourceName]);
}

function ParentLineQuote({ parent, onPress }: { parent: DialogueLine; onPress: () => void }) {
  const sourceLabel = useNotebook((state) => formatLineSource(state, parent));
  return (
    <Field label={FIELD_LABEL}>
      <Touchable
        aria-label={`${FIELD_LABEL}: ${parent.text}`}
        className="gap-2.5 rounded-control bg-surfaceMuted px-3.5 pb-4 pt-3"
        onPress={onPress}
      >
        <View className="flex-row items-center gap-1">
          <Text variant="caption" color="textMuted" numberOfLines={1} className="flex-1">
            {sourceLabel}
          </Text>
          <Text variant="label" color="accent">
            Change
          </Text>
          <Icon name="expand" size={14} color="accent" />
        </View>
        <ScreenplayText line={parent} />
      </Touchable>
    </Field>
  );
}

interface ParentLineFieldProps {
  /** The line being edited, or null for a new one. */
  lineId: string | null;
  parentId: string | null;
  error: string | undefined;
  onChange: (parentId: string | null) => void;
}

/** Shows the parent of a Rewrite in full, and picks another from the lines that form no cycle. */
export function ParentLineField({ lineId, parentId, error, onChange }: ParentLineFieldProps) {
  const parent = useNotebook((state) => findById(state.dialogueLines, parentId));
  const readNotebook = useNotebookReader();
  const { openSheet } = useOverlay();

  async function pickParent() {
    const notebook = readNotebook();
    const selectedId = await openSheet<string | null>((close) => (
      <PickerSheet
        title="Choose a line to rewrite"
        searchLabel="Search lines"
        items={listParentCandidates(notebook.dialogueLines, lineId)}
        selectedId={parentId}
        getSearchText={getDialogueSearchText}
        describeItem={(line) => ({
          label: line.text,
          detail: joinDetails([line.speaker, formatLineSource(notebook, line)]),
          leading: <IconDisc icon={KIND_ICONS[line.kind]} tone={DIALOGUE_KIND_TONES[line.kind]} />,
        })}
        noneLabel="No parent line"
        emptyMessage="There’s no line to rewrite yet. Save an excerpt or an original first."
        onSelect={close}
      />
    ));
    if (selectedId !== undefined) onChange(selectedId);
  }

  if (parent) return <ParentLineQuote parent={parent} onPress={() => void pickParent()} />;
  return (
    <SelectField
      label={FIELD_LABEL}
      icon="dialogue"
      placeholder="Choose a line"
      valueLabel={null}
      error={error}
      onPress={() => void pickParent()}
    />
  );
}
