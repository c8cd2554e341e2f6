import dayjs from 'dayjs';
import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/text';
import { useColors } from '@/components/ui/theme-scope';
import { Touchable } from '@/components/ui/touchable';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { formatMonth, type LocalMonth } from '@/domain/dates';
import type { MonthBucket } from '@/domain/statistics/films-per-month';
import { formatCount } from '@/domain/text';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
/** Keeps a month with one film from drawing a full-height bar. */
const MIN_AXIS_MAXIMUM = 4;
const BAR_GAP = 7;
/** The card's padding and border on one side. */
const CARD_INSET = 17;
const VALUE_LABEL_HEIGHT = 18;

function ChartLabel({ text, isSelected = false }: { text: string; isSelected?: boolean }) {
  return (
    <Text
      variant={isSelected ? 'tickStrong' : 'tick'}
      color={isSelected ? 'accent' : 'textMuted'}
      allowFontScaling={false}
      className="w-10 text-center"
    >
      {text}
    </Text>
  );
}

function getMonthInitial(month: LocalMonth): string {
  return dayjs(`${month}-01`).format('MMM').charAt(0);
}

/** Abbreviates from 1,000, because a label has room for three characters. */
function formatBarValue(count: number): string {
  if (count === 0) return '';
  if (count < 1_000) return String(count);
  return `${Math.round(count / 1_000)}k`;
}

interface MonthChartProps {
  buckets: readonly MonthBucket[];
  selectedMonth: LocalMonth;
  onSelect: (month: LocalMonth) => void;
}

/** gifted-charts draws the bars. It has no accessibility props, so labelled targets lie on top. */
export function MonthChart({ buckets, selectedMonth, onSelect }: MonthChartProps) {
  const colors = useColors();
  const width = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_INSET);
  const counts = buckets.map(({ films }) => films.length);
  const maxCount = Math.max(MIN_AXIS_MAXIMUM, ...counts);

  function getBarColor({ month, films }: MonthBucket): string {
    if (month === selectedMonth) return colors.accent;
    return films.length > 0 ? colors.chartBar : colors.surfaceMuted;
  }

  return (
    <View className="mt-1">
      <View
        aria-hidden
        className="absolute right-0"
        style={{ top: VALUE_LABEL_HEIGHT, left: BAR_GAP / 2, pointerEvents: 'none' }}
      >
        <BarChart
          key={counts.join()}
          data={buckets.map((bucket) => ({
            value: bucket.films.length,
            frontColor: getBarColor(bucket),
          }))}
          width={width}
          height={PLOT_HEIGHT}
          minHeight={MIN_BAR_HEIGHT}
          maxValue={maxCount}
          noOfSections={1}
          barWidth={width / buckets.length - BAR_GAP}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          spacing={BAR_GAP}
          initialSpacing={0}
          yAxisExtraHeight={0}
          endSpacing={0}
          xAxisThickness={0}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
      </View>
      <View role="radiogroup" aria-label="Films watched per month" className="flex-row">
        {buckets.map(({ month, films }) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={month === selectedMonth}
            aria-label={`${formatMonth(month)}: ${formatCount(films.length, 'film')}`}
            haptic="selection"
            className="flex-1 items-center gap-1"
            onPress={() => onSelect(month)}
          >
            <View
              className="justify-end"
              style={{
                height: VALUE_LABEL_HEIGHT + PLOT_HEIGHT,
                paddingBottom:
                  Math.max(MIN_BAR_HEIGHT, (films.length / maxCount) * PLOT_HEIGHT) + 2,
                pointerEvents: 'none',
              }}
            >
              <ChartLabel
                text={formatBarValue(films.length)}
                isSelected={month === selectedMonth}
              />
            </View>
            <View style={{ pointerEvents: 'none' }}>
              <ChartLabel text={getMonthInitial(month)} isSelected={month === selectedMonth} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** The chart's baseline and month initials, for a period without films. */
export function EmptyMonthChart({ buckets }: Pick<MonthChartProps, 'buckets'>) {
  return (
    <View aria-hidden className="mt-5 flex-row" style={{ gap: BAR_GAP }}>
      {buckets.map(({ month }) => (
        <View key={month} className="flex-1 items-center gap-1">
          <View
            className="self-stretch rounded-t bg-surfaceMuted"
            style={{ height: MIN_BAR_HEIGHT }}
          />
          <ChartLabel text={getMonthInitial(month)} />
        </View>
      ))}
    </View>
  );
}
