import { useController } from 'react-hook-form';

import { DatePickerSheet } from '@/components/overlay/date-picker-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatDate, type LocalDate } from '@/domain/dates';
import { FILM_STATUS_LABELS, FILM_STATUSES } from '@/domain/film';
import { useToday } from '@/hooks/use-today';

import { RatingControl } from './rating-control';
import type { FilmForm } from './use-film-editor';

function RatingField({ form }: { form: FilmForm }) {
  const { value: rating = null, onChange } = useController({
    control: form.control,
    name: 'rating',
  }).field;
  return <RatingControl rating={rating} onChange={onChange} />;
}

/** An empty `watchedOn` shows as today, which is what Save stores. */
function WatchedOnField({ form }: { form: FilmForm }) {
  const today = useToday();
  const { openSheet } = useOverlay();
  const { value, onChange } = useController({ control: form.control, name: 'watchedOn' }).field;
  const date = value ?? today;
  const dateLabel = date === today ? `Today, ${formatDate(date)}` : formatDate(date);

  async function pickDate() {
    const pickedDate = await openSheet<LocalDate | null>((close) => (
      <DatePickerSheet title="Watched on" date={date} maxDate={today} onSelect={close} />
    ));
    if (pickedDate) onChange(pickedDate);
  }

  return (
    <Touchable
      aria-label={`Watched on: ${dateLabel}`}
      className="min-h-[52px] flex-row items-center gap-2 border-t border-border"
      onPress={() => void pickDate()}
    >
      <Text variant="label">Watched on</Text>
      <Text className="flex-1 text-right">{dateLabel}</Text>
      <Icon name="calendar" size={20} color="textMuted" />
    </Touchable>
  );
}

/** Want hides the rating and date but keeps their values, so switching back restores them. */
export function ViewingFields({ form }: { form: FilmForm }) {
  const { value: status, onChange } = useController({
    control: form.control,
    name: 'status',
  }).field;
  const hadViewing = Boolean(form.formState.defaultValues?.watchedOn);
  return (
    <>
      <Field
        label="Status"
        hint={
          status === 'want' && hadViewing ? 'Saving as Want clears the rating and date.' : undefined
        }
      >
        <SegmentedControl
          label="Status"
          values={FILM_STATUSES}
          valueLabels={FILM_STATUS_LABELS}
          value={status}
          onChange={onChange}
        />
      </Field>
      {status !== 'want' && (
        <Card className="pb-0 pt-2">
          <RatingField form={form} />
          <WatchedOnField form={form} />
        </Card>
      )}
    </>
  );
}
