import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/form/form-text-field';
import { FieldError } from '@/components/ui/field';
import { FilterChips } from '@/components/ui/filter-chips';
import { toNameKey } from '@/domain/text';

import type { MaterialForm } from './use-material-editor';

const SHOT_TYPE_OPTIONS = [
  'Extreme wide',
  'Wide',
  'Full',
  'Medium',
  'Medium close-up',
  'Close-up',
  'Extreme close-up',
  'Establishing',
  'Insert',
  'Over the shoulder',
  'Two shot',
  'POV',
].map((label) => ({ value: label, label }));

/** The timecode and shot type, side by side, above the shot type suggestions. */
export function ShotFields({ form }: { form: MaterialForm }) {
  const { control } = form;
  const { errors } = useFormState({ control, name: ['timecode', 'shotType'] });
  const { field: shotType } = useController({ control, name: 'shotType' });
  const shotTypeKey = toNameKey(shotType.value ?? '');
  const selectedOption = SHOT_TYPE_OPTIONS.find(({ value }) => toNameKey(value) === shotTypeKey);

  return (
    <View className="-mb-3">
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <FormTextField
            form={form}
            name="timecode"
            nextName="shotType"
            label="Timecode"
            placeholder="hh:mm:ss"
            // The numeric keypads have no colon. Android shows its full keyboard for this type.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            isErrorHidden
            className="flex-[2]"
          />
          <FormTextField
            form={form}
            name="shotType"
            nextName="note"
            label="Shot type"
            placeholder="Type or pick one"
            isErrorHidden
            className="flex-[3]"
          />
        </View>
        <FieldError message={errors.timecode?.message} />
        <FieldError message={errors.shotType?.message} />
      </View>
      <View className="-mx-4">
        <FilterChips
          label="Shot type suggestions"
          options={SHOT_TYPE_OPTIONS}
          value={selectedOption?.value}
          onChange={(value) => shotType.onChange(value === selectedOption?.value ? '' : value)}
        />
      </View>
    </View>
  );
}
