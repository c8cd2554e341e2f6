import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useFilmPicker } from '@/components/film-picker';
import { Chip } from '@/components/ui/chip';
import { DocumentInput } from '@/components/ui/document-input';
import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { Touchable } from '@/components/ui/touchable';
import { TEXT_STYLES } from '@/constants/tokens';
import { REVIEW_OUTLINE } from '@/domain/review';

import type { ReviewDraft } from './review-draft';
import type { BodyEditor } from './use-body-editor';
import { useFilmLabel } from './use-film-label';
import { PAGE_MARGIN, TOOLBAR_HEIGHT } from './writer-layout';

/** Keeps the cursor a line and a half above the toolbar, which sits on the keyboard. */
const KEYBOARD_CLEARANCE = TOOLBAR_HEIGHT + TEXT_STYLES.prose.lineHeight * 1.5;
const OUTLINE_CURSOR_INDEX = REVIEW_OUTLINE.indexOf('\n') + 1;

// The offer lies over the empty body, which must still receive the taps beside its chip.
const styles = StyleSheet.create({
  offer: { pointerEvents: 'box-none' },
  offerCaption: { pointerEvents: 'none' },
});

interface WriterPageProps {
  draft: ReviewDraft;
  bodyEditor: BodyEditor;
}

function FilmLink({ draft }: { draft: ReviewDraft }) {
  const filmId = useStore(draft.store, (state) => state.filmId);
  const filmLabel = useFilmLabel(filmId);
  const pickFilm = useFilmPicker();

  function linkFilm(pickedId: string | null) {
    if (pickedId !== filmId) draft.setDetails({ filmId: pickedId });
  }

  return (
    <Touchable
      aria-label={filmLabel ? `Film, ${filmLabel}` : 'Link a film'}
      className="min-h-11 max-w-full flex-row items-center gap-2 self-start"
      onPress={() => void pickFilm(filmId, linkFilm)}
    >
      <Icon name="film" size={16} color="accent" />
      <Text variant="overline" color="accent" numberOfLines={1} className="shrink">
        {filmLabel ?? 'Link a film'}
      </Text>
    </Touchable>
  );
}

function TitleInput({ draft, bodyEditor }: WriterPageProps) {
  const title = useStore(draft.store, (state) => state.title);
  const titleError = useStore(draft.store, (state) => state.titleError);
  return (
    <View className="gap-1.5 pb-4">
      <TextInput
        multiline
        aria-label="Title"
        placeholder="Title"
        variant="title"
        autoFocus={draft.isNew}
        scrollEnabled={false}
        maxFontSizeMultiplier={1.4}
        returnKeyType="next"
        submitBehavior="submit"
        className="min-h-11 p-0"
        value={title}
        onChangeText={draft.setTitle}
        onSubmitEditing={bodyEditor.focus}
      />
      <FieldError message={titleError} />
    </View>
  );
}

function OutlineOffer({ draft, bodyEditor }: WriterPageProps) {
  const isBodyEmpty = useStore(draft.store, (state) => state.body === '');
  if (!isBodyEmpty) return null;
  const selection = { start: OUTLINE_CURSOR_INDEX, end: OUTLINE_CURSOR_INDEX };
  return (
    <View style={styles.offer} className="absolute top-14 max-w-full items-start gap-1">
      <Chip
        icon="review"
        label="Start from an outline"
        onPress={() => bodyEditor.applyEdit(() => ({ text: REVIEW_OUTLINE, selection }))}
      />
      <Text variant="caption" color="textMuted" style={styles.offerCaption}>
        Adds the headings Narrative structure and Colour.
      </Text>
    </View>
  );
}

/** The film, title and body as one scrolling page. Each part subscribes to its own state. */
export const WriterPage = memo(function WriterPage({ draft, bodyEditor }: WriterPageProps) {
  const { inputRef, handleChangeText } = bodyEditor;
  return (
    <KeyboardAwareScrollView
      disableScrollOnKeyboardHide
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: 48 }}
    >
      <FilmLink draft={draft} />
      <TitleInput draft={draft} bodyEditor={bodyEditor} />
      <View className="min-h-40 grow">
        <DocumentInput
          ref={inputRef}
          label="Review"
          placeholder="Start writing…"
          getText={() => draft.store.getState().body}
          onChangeText={handleChangeText}
        />
        <OutlineOffer draft={draft} bodyEditor={bodyEditor} />
      </View>
    </KeyboardAwareScrollView>
  );
});
