import { type TextStyle, View } from 'react-native';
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
import { TOOLBAR_HEIGHT } from './writer-layout';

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
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      className="flex-1 text-right"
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
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="flex-row items-center border-t border-border bg-background px-1.5"
        style={{ height: TOOLBAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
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
        <WordCount draft={draft} />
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
