import { useState } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { Field, type FieldProps } from './field';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps extends TextInputProps, Omit<FieldProps, 'children'> {
  /** Marks the border only, for a field whose parent shows the error. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  isInvalid = error !== undefined,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <TextInput
        aria-label={label}
        className={mergeClassNames(
          'min-h-12 rounded-control border border-border bg-surface px-3.5 py-3',
          props.multiline && 'min-h-28',
          isFocused && 'border-primary',
          isInvalid && 'border-danger',
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
    </Field>
  );
}
