import { type Ref, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { TEXT_STYLES } from '@/constants/tokens';
import type { EditorState, TextRange } from '@/domain/editor-state';
import { useTextAttributesKey } from '@/hooks/use-text-attributes-key';

import { useColors, useThemeScheme } from './theme-scope';

export interface DocumentInputHandle {
  focus: () => void;
  getSelection: () => TextRange;
  /** Writes text and selection into the input, without calling `onChangeText`. */
  write: (state: EditorState) => void;
}

interface DocumentInputProps {
  ref: Ref<DocumentInputHandle>;
  /** The accessibility label. */
  label: string;
  placeholder: string;
  /** Returns the current text. It is called each time the native input mounts. */
  getText: () => string;
  onChangeText: (text: string) => void;
}

/** An uncontrolled input for long prose, which grows with its text. Typing renders nothing here. */
export function DocumentInput(props: DocumentInputProps) {
  const attributesKey = useTextAttributesKey(useColors().text);
  return <MountedDocumentInput key={attributesKey} {...props} />;
}

/**
 * React Native sends `setTextAndSelection` to the native view only when its `value` or `selection`
 * prop disagrees with it, so `write` passes both for one commit. `defaultValue` follows, because
 * the native view would otherwise revert to the initial text when `value` is withdrawn.
 */
function MountedDocumentInput({
  ref,
  label,
  placeholder,
  getText,
  onChangeText,
}: DocumentInputProps) {
  const colors = useColors();
  const inputRef = useRef<NativeTextInput>(null);
  const [defaultText, setDefaultText] = useState(getText);
  const selectionRef = useRef<TextRange>({ start: defaultText.length, end: defaultText.length });
  const [pendingWrite, setPendingWrite] = useState<EditorState | null>(null);

  // The native input's own layout effect has applied `pendingWrite` by the time this one runs.
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The second commit is the purpose.
    if (pendingWrite) setPendingWrite(null);
  }, [pendingWrite]);

  useImperativeHandle(
    ref,
    () => ({
      focus: () => inputRef.current?.focus(),
      getSelection: () => selectionRef.current,
      write: (state) => {
        selectionRef.current = state.selection;
        setDefaultText(state.text);
        setPendingWrite(state);
      },
    }),
    [],
  );

  return (
    <NativeTextInput
      ref={inputRef}
      multiline
      aria-label={label}
      placeholder={placeholder}
      defaultValue={defaultText}
      value={pendingWrite?.text}
      selection={pendingWrite?.selection}
      onChangeText={onChangeText}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        selectionRef.current = selection;
      }}
      // The enclosing scroll view scrolls the page, and must be able to take over a drag.
      scrollEnabled={false}
      rejectResponderTermination={false}
      keyboardAppearance={useThemeScheme()}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionColor={colors.headerAccent}
      textAlignVertical="top"
      className="shrink-0 grow p-0 outline-none"
      style={[TEXT_STYLES.prose, { color: colors.text }]}
    />
  );
}
