import { type Ref, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';

import { type ColorToken, TEXT_STYLES, type TextVariant } from '@/constants/tokens';
import { useTextAttributesKey } from '@/hooks/use-text-attributes-key';
import { mergeClassNames } from '@/lib/class-names';

import { useColors, useThemeScheme } from './theme-scope';

export interface TextInputHandle {
  focus: () => void;
}

export interface TextInputProps extends Omit<NativeProps, 'value' | 'defaultValue' | 'maxLength'> {
  ref?: Ref<TextInputHandle>;
  value: string;
  onChangeText: (text: string) => void;
  variant?: TextVariant;
  color?: ColorToken;
  placeholderColor?: ColorToken;
}

/**
 * A text input with a controlled interface over an uncontrolled native input, because writing
 * `value` back on each keystroke breaks CJK composition on iOS. Only a `value` that the user did
 * not type reaches the native input: an empty one clears it, and any other remounts it. A change of
 * text attributes remounts it too; see `useTextAttributesKey`.
 */
export function TextInput({
  ref,
  value,
  onChangeText,
  variant = 'input',
  color = 'text',
  placeholderColor = 'textMuted',
  autoFocus = false,
  onFocus,
  onBlur,
  className,
  style,
  ...props
}: TextInputProps) {
  const colors = useColors();
  const inputRef = useRef<NativeTextInput>(null);
  const [nativeText, setNativeText] = useState(value);
  const attributesKey = useTextAttributesKey(colors[color]);
  const [mount, setMount] = useState({ key: 0, initialText: value, attributesKey, autoFocus });
  const [clearCount, setClearCount] = useState(0);
  const [isFocused, setIsFocused] = useState(false);

  // An unmounted input sends no blur event, so its replacement takes over the focus.
  const remountInput = () =>
    setMount({ key: mount.key + 1, initialText: value, attributesKey, autoFocus: isFocused });

  if (attributesKey !== mount.attributesKey) remountInput();
  if (value !== nativeText) {
    setNativeText(value);
    if (value === '') setClearCount(clearCount + 1);
    else remountInput();
  }

  useLayoutEffect(() => {
    if (clearCount > 0) inputRef.current?.clear();
  }, [clearCount]);

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  // A line height on a single-line input shifts its text off centre on iOS.
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  return (
    <NativeTextInput
      key={mount.key}
      ref={inputRef}
      defaultValue={mount.initialText}
      onChangeText={(text) => {
        setNativeText(text);
        onChangeText(text);
      }}
      autoFocus={mount.autoFocus}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      keyboardAppearance={useThemeScheme()}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors[placeholderColor]}
      cursorColor={colors.accent}
      selectionColor={colors.headerAccent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={mergeClassNames('min-w-0 outline-none', className)}
      style={[fontStyle, props.multiline && { lineHeight }, { color: colors[color] }, style]}
      {...props}
    />
  );
}
