import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { parseTagInput } from '@/domain/tags';
import { includesName } from '@/domain/text';
import { useSearch } from '@/hooks/use-search';
import { mergeClassNames } from '@/lib/class-names';

import { useSheetAutoFocus } from './overlay/use-sheet-auto-focus';
import { Chip } from './ui/chip';
import { Field } from './ui/field';
import { Icon } from './ui/icon';
import { Text } from './ui/text';
import { TextInput, type TextInputHandle } from './ui/text-input';
import { Touchable } from './ui/touchable';
import { type TagDraftOptions, useTagDraft } from './use-tag-draft';

const SUGGESTION_MAX_COUNT = 10;

interface TagsFieldProps extends TagDraftOptions {
  suggestions: string[];
  /** Focuses the input once the enclosing sheet has opened. */
  autoFocus?: boolean;
}

function getTagSearchText(tag: string): string {
  return tag;
}

function RemovableTag({ tag, onRemove }: { tag: string; onRemove: () => void }) {
  return (
    <Touchable
      aria-label={`Remove tag ${tag}`}
      haptic="selection"
      className="min-h-11 max-w-full justify-center py-1"
      onPress={onRemove}
    >
      <View className="min-h-8 flex-row items-center gap-1 rounded-full bg-accentTint pl-3 pr-2">
        <Text variant="label" color="accent" numberOfLines={1} className="shrink">
          #{tag}
        </Text>
        <Icon name="close" size={15} color="accent" />
      </View>
    </Touchable>
  );
}

/** Edits a list of tags: a comma or the return key adds one, and tapping one removes it. */
export function TagsField({ suggestions, autoFocus = false, ...props }: TagsFieldProps) {
  const { draft, confirmedTags, confirmTags, confirmText, changeText, removeTag } =
    useTagDraft(props);
  const [isFocused, setIsFocused] = useState(false);
  const visibleSuggestions = useSearch(
    suggestions,
    getTagSearchText,
    parseTagInput(draft.text).join(' '),
  )
    .slice(0, SUGGESTION_MAX_COUNT + confirmedTags.length)
    .filter((tag) => !includesName(confirmedTags, tag))
    .slice(0, SUGGESTION_MAX_COUNT);

  const inputRef = useRef<TextInputHandle>(null);
  useSheetAutoFocus(() => inputRef.current?.focus(), autoFocus);

  return (
    <View className="gap-1">
      <Field label="Tags" error={draft.error}>
        <View
          className={mergeClassNames(
            'flex-row flex-wrap items-center gap-x-1.5 rounded-control border border-border bg-surface px-2 py-px',
            isFocused && 'border-primary',
            draft.error !== undefined && 'border-danger',
          )}
        >
          {confirmedTags.map((tag) => (
            <RemovableTag key={tag} tag={tag} onRemove={() => removeTag(tag)} />
          ))}
          <TextInput
            ref={inputRef}
            aria-label="Tags"
            placeholder="Add a tag"
            value={draft.text}
            onChangeText={changeText}
            onSubmitEditing={() => confirmText(draft.text)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            submitBehavior={draft.text === '' ? 'blurAndSubmit' : 'submit'}
            returnKeyType="done"
            autoCapitalize="none"
            className="min-h-11 w-24 grow px-1.5 py-2"
          />
        </View>
      </Field>
      {visibleSuggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1.5"
        >
          {visibleSuggestions.map((tag) => (
            <Chip
              key={tag}
              icon="add"
              label={tag}
              aria-label={`Add tag ${tag}`}
              onPress={() => confirmTags([tag])}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
