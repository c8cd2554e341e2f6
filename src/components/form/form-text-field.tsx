import { memo } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../ui/text-field';

type TextPath<Values extends FieldValues> = FieldPathByValue<Values, string | null | undefined>;

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  form: UseFormReturn<Values, unknown, Output>;
  name: TextPath<Values>;
  /** The field that the return key moves to. */
  nextName?: TextPath<Values>;
  /** For a narrow field whose parent shows the error across the full width. */
  isErrorHidden?: boolean;
}

function BoundTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  isErrorHidden = false,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name });
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: props.multiline ? 'default' : 'done' };
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={isErrorHidden ? undefined : error?.message}
      isInvalid={invalid}
      {...returnKeyProps}
      {...props}
    />
  );
}

/**
 * A `TextField` bound to `form`. Give text fields a default of '', so that `isDirty` is exact. It
 * subscribes to its own field, so it need not render with its editor. `memo` erases generics.
 */
export const FormTextField = memo(BoundTextField) as typeof BoundTextField;
