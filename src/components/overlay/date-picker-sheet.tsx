import { View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { RADII, TEXT_STYLES } from '@/constants/tokens';
import { getToday, type LocalDate, toLocalDate } from '@/domain/dates';

import { SheetBody } from './sheet-body';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { useColors } from '../ui/theme-scope';

const MONDAY = 1;

function useCalendarStyles() {
  const colors = useColors();
  const cell = { borderRadius: RADII.control };
  const selectedCell = { ...cell, backgroundColor: colors.primary };
  const label = { ...TEXT_STYLES.input, color: colors.text };
  const selectedLabel = { ...TEXT_STYLES.button, color: colors.onPrimary };
  const selectorLabel = { ...TEXT_STYLES.subheading, color: colors.text, padding: 11 };
  const arrowButton = { padding: 11 };
  return {
    day: cell,
    day_label: label,
    month_label: label,
    year_label: label,
    today: { borderWidth: 1, borderColor: colors.accent },
    selected: { ...selectedCell, borderColor: colors.primary },
    selected_month: selectedCell,
    selected_year: selectedCell,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
    disabled: { opacity: 0.3 },
    weekday_label: { ...TEXT_STYLES.overline, color: colors.textMuted },
    month_selector_label: { ...selectorLabel, paddingRight: 3 },
    year_selector_label: { ...selectorLabel, paddingLeft: 3 },
    button_prev: arrowButton,
    button_next: arrowButton,
  };
}

const CALENDAR_ICONS = { IconPrev: <Icon name="back" />, IconNext: <Icon name="forward" /> };

interface DatePickerSheetProps {
  title: string;
  date: LocalDate | null;
  maxDate?: LocalDate;
  /** The label of the button that clears the date. Omit it where a date is required. */
  noneLabel?: string;
  onSelect: (date: LocalDate | null) => void;
}

export function DatePickerSheet({
  title,
  date,
  maxDate,
  noneLabel,
  onSelect,
}: DatePickerSheetProps) {
  return (
    <SheetBody title={title}>
      <DateTimePicker
        mode="single"
        // A time of day keeps a one-hour error in the library's time zone handling within the day.
        date={date === null ? undefined : `${date}T12:00:00`}
        maxDate={maxDate && `${maxDate}T23:59:59`}
        firstDayOfWeek={MONDAY}
        components={CALENDAR_ICONS}
        styles={useCalendarStyles()}
        onChange={(selection) => onSelect(toLocalDate(selection.date))}
      />
      <View className="flex-row gap-3">
        <Button
          label="Today"
          variant="secondary"
          className="flex-1"
          onPress={() => onSelect(getToday())}
        />
        {noneLabel !== undefined && (
          <Button
            label={noneLabel}
            variant="secondary"
            className="flex-1"
            onPress={() => onSelect(null)}
          />
        )}
      </View>
    </SheetBody>
  );
}
