import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { findById } from '@/domain/collections';
import { DIALOGUE_KIND_LABELS, type DialogueKind, type DialogueLine } from '@/domain/dialogue-line';
import { findMissingLink, listRewrites } from '@/domain/dialogue-links';
import { formatTags } from '@/domain/tags';
import { formatCount, joinDetails } from '@/domain/text';
import { useLongPressMenu } from '@/hooks/use-long-press-menu';
import type { StackParams } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import type { MenuOptions } from './overlay/menu-sheet';
import { Badge, type Tone } from './ui/badge';
import { TouchableCard } from './ui/card';
import { Icon } from './ui/icon';
import { Text } from './ui/text';

export const DIALOGUE_KIND_TONES: Record<DialogueKind, Tone> = {
  excerpt: 'info',
  rewrite: 'accent',
  original: 'success',
};
const VISIBLE_TEXT_LINE_COUNT = 6;

/** Returns a function that opens the editor of `lineId` on top of the current screen. */
function useDialogueEditorOpener() {
  const navigation = useNavigation();
  return (lineId: string) => {
    const params: StackParams['DialogueEditor'] = { lineId };
    // `navigate` would reuse an editor that is already open. `push` does not, so the focus check
    // drops the second tap of a double tap.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('DialogueEditor', params));
  };
}

interface ScreenplayTextProps {
  line: Pick<DialogueLine, 'speaker' | 'text'>;
  numberOfLines?: number;
}

/** A speech as a screenplay sets it: the speaker centred in capitals, over an indented block. */
export function ScreenplayText({ line, numberOfLines }: ScreenplayTextProps) {
  return (
    <View className="gap-0.5 px-[7%]">
      {line.speaker !== null && (
        <Text variant="scriptBold" numberOfLines={2} className="text-center uppercase">
          {line.speaker}
        </Text>
      )}
      <Text variant="script" numberOfLines={numberOfLines}>
        {line.text}
      </Text>
    </View>
  );
}

/** Resolves the links of `line` to the text that its card shows. */
function useLinkLabels(line: DialogueLine) {
  const film = useNotebook((state) => findById(state.films, line.filmId));
  const project = useNotebook((state) => findById(state.projects, line.projectId));
  const parent = useNotebook((state) => findById(state.dialogueLines, line.parentId));
  const rewriteCount = useNotebook((state) => listRewrites(state.dialogueLines, line.id).length);
  const missingLink = findMissingLink(line);
  const filmLabel = missingLink === 'filmId' ? 'Film deleted' : film?.title;
  const [sourceLabel, secondSourceLabel] = (
    line.kind === 'excerpt' ? [filmLabel, project?.name] : [project?.name, filmLabel]
  ).filter(Boolean);
  return {
    sourceLabel,
    parentLabel: missingLink === 'parentId' ? 'Parent line deleted' : parent?.text,
    detailsLabel: joinDetails([
      formatTags(line.tags),
      secondSourceLabel,
      rewriteCount > 0 && formatCount(rewriteCount, 'rewrite'),
    ]),
  };
}

interface DialogueLineCardProps {
  line: DialogueLine;
  /** For a card that is listed under its parent. */
  isParentHidden?: boolean;
  /** Creates the long-press menu. Must be a stable function. */
  createMenu?: (line: DialogueLine) => MenuOptions;
}

/** A line set like a screenplay, with its kind and links. Pressing it opens the editor. */
export const DialogueLineCard = memo(function DialogueLineCard({
  line,
  isParentHidden = false,
  createMenu,
}: DialogueLineCardProps) {
  const openEditor = useDialogueEditorOpener();
  const { sourceLabel, parentLabel, detailsLabel } = useLinkLabels(line);
  const kindLabel = DIALOGUE_KIND_LABELS[line.kind];
  const speech = line.speaker === null ? line.text : `${line.speaker}: ${line.text}`;
  const menuProps = useLongPressMenu(createMenu?.(line));

  return (
    <TouchableCard
      aria-label={[speech, kindLabel, sourceLabel, detailsLabel].filter(Boolean).join(', ')}
      className="gap-2.5 p-3.5"
      onPress={() => openEditor(line.id)}
      {...menuProps}
    >
      <View className="flex-row items-center gap-3">
        <Badge label={kindLabel} tone={DIALOGUE_KIND_TONES[line.kind]} />
        <Text variant="caption" color="textMuted" numberOfLines={1} className="flex-1 text-right">
          {sourceLabel}
        </Text>
      </View>
      <ScreenplayText line={line} numberOfLines={VISIBLE_TEXT_LINE_COUNT} />
      {detailsLabel !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {detailsLabel}
        </Text>
      )}
      {parentLabel !== undefined && !isParentHidden && (
        <View className="flex-row items-center gap-2 border-t border-border pt-2.5">
          <Icon name="rewrite" size={15} color="textMuted" />
          <Text variant="caption" color="textMuted" numberOfLines={1} className="flex-1">
            {parentLabel}
          </Text>
        </View>
      )}
    </TouchableCard>
  );
});
