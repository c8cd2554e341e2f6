import { mergeClassNames } from '@/lib/class-names';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import type { IconName } from './icon-names';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps extends Omit<FieldProps, 'children'> {
  /** The chosen value's text, or null to show `placeholder`. */
  valueLabel: string | null;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  valueLabel,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueLabel ?? placeholder}`}
        className={mergeClassNames(
          'min-h-12 flex-row items-center gap-2.5 rounded-control border bg-surface px-3.5 py-2',
          fieldProps.error ? 'border-danger' : 'border-border',
        )}
        onPress={onPress}
      >
        <Icon name={icon} size={18} color="textMuted" />
        <Text
          variant="input"
          color={valueLabel === null ? 'textMuted' : 'text'}
          numberOfLines={2}
          className="flex-1"
        >
          {valueLabel ?? placeholder}
        </Text>
        <Icon name="expand" size={16} color="textMuted" />
      </Touchable>
    </Field>
  );
}
