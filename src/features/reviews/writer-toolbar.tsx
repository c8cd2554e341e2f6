import { type TextStyle, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FONT_FAMILIES } from '@/constants/tokens';
import { toggleInlineMarker, toggleLineMarker } from '@/domain/markdown-format';
import { formatCount } from '@/domain/text';

import type { ReviewDraft } from './review-draft';
import type { TextEdit } from './use-body-editor';
import { TOOLBAR_BUTTON_ROW_HEIGHT, TOOLBAR_GUTTER_HEIGHT } from './writer-layout';

const WORD_COUNT_MAX_FONT_SCALE = 1.2;
/** The narrowest window that fits the longest word count beside six buttons, at font scale 1. */
const INLINE_WORD_COUNT_MIN_WIDTH = 375;

interface FormatButton {
  label: string;
  glyph: string;
  glyphStyle?: TextStyle;
  edit: TextEdit;
}

const FORMAT_BUTTONS: readonly FormatButton[] = [
  { label: 'Heading 1', glyph: 'H1', edit: (state) => toggleLineMarker(state, '# ') },
  {
    label: 'Heading 2',
    glyph: 'H2',
    glyphStyle: { fontSize: 15 },
    edit: (state) => toggleLineMarker(state, '## '),
  },
  {
    label: 'Quote',
    glyph: '“',
    // A quotation mark sits at the top of its line, so it is shifted down to the others' centre.
    glyphStyle: { fontSize: 32, lineHeight: 36, top: 7 },
    edit: (state) => toggleLineMarker(state, '> '),
  },
  {
    label: 'Bold',
    glyph: 'B',
    glyphStyle: { fontFamily: FONT_FAMILIES.serifBold, fontSize: 18 },
    edit: (state) => toggleInlineMarker(state, '**'),
  },
  {
    label: 'Italic',
    glyph: 'I',
    glyphStyle: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 18 },
    edit: (state) => toggleInlineMarker(state, '*'),
  },
];

function WordCount({ draft }: { draft: ReviewDraft }) {
  const wordCount = useStore(draft.store, (state) => state.wordCount);
  return (
    <Text
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={WORD_COUNT_MAX_FONT_SCALE}
      className="text-right"
    >
      {formatCount(wordCount, 'word')}
    </Text>
  );
}

interface WriterToolbarProps {
  draft: ReviewDraft;
  isPreviewing: boolean;
  onFormat: (edit: TextEdit) => void;
  onTogglePreview: () => void;
}

/** Rests above the home indicator, and moves up with the keyboard. */
export function WriterToolbar({
  draft,
  isPreviewing,
  onFormat,
  onTogglePreview,
}: WriterToolbarProps) {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isWordCountInline =
    isPreviewing ||
    width >= INLINE_WORD_COUNT_MIN_WIDTH * Math.min(fontScale, WORD_COUNT_MAX_FONT_SCALE);
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="justify-center bg-surface px-4" style={{ height: TOOLBAR_GUTTER_HEIGHT }}>
        {!isWordCountInline && <WordCount draft={draft} />}
      </View>
      <View
        className="flex-row items-center border-t border-border bg-background px-1.5"
        style={{ height: TOOLBAR_BUTTON_ROW_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
      >
        {isPreviewing ? (
          <Text variant="overline" color="accent" maxFontSizeMultiplier={1.5} className="pl-[18px]">
            Preview
          </Text>
        ) : (
          FORMAT_BUTTONS.map(({ label, glyph, glyphStyle, edit }) => (
            <Touchable
              key={label}
              aria-label={label}
              haptic="selection"
              className="h-11 w-11 items-center justify-center"
              onPress={() => onFormat(edit)}
            >
              <Text aria-hidden variant="subheading" maxFontSizeMultiplier={1.2} style={glyphStyle}>
                {glyph}
              </Text>
            </Touchable>
          ))
        )}
        <View className="flex-1">{isWordCountInline && <WordCount draft={draft} />}</View>
        <IconButton
          icon={isPreviewing ? 'edit' : 'preview'}
          label={isPreviewing ? 'Edit' : 'Preview'}
          haptic="selection"
          onPress={onTogglePreview}
        />
      </View>
    </KeyboardStickyView>
  );
}
