import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatMonthRange, type LocalMonth } from '@/domain/dates';
import {
  calculateFilmsPerMonth,
  type FilmsPerMonth,
  findLatestBucketWithFilms,
} from '@/domain/statistics/films-per-month';
import { formatCount, formatNumber } from '@/domain/text';
import { useToday } from '@/hooks/use-today';
import { useNotebook } from '@/stores/notebook-context';

import { EmptyMonthChart, MonthChart } from './month-chart';
import { MonthDetail } from './month-detail';
import { useOpenTab } from './use-open-tab';

function describeChange(change: number): string {
  if (change === 0) return 'As many as the same period a year earlier';
  return `${formatNumber(Math.abs(change))} ${change > 0 ? 'more' : 'fewer'} than the same period a year earlier`;
}

function PeriodTotal({ range, filmCount, yearOnYearChange }: FilmsPerMonth) {
  const openTab = useOpenTab();
  const comparison = yearOnYearChange === null ? null : describeChange(yearOnYearChange);
  const summary = `${formatCount(filmCount, 'film')} watched, ${formatMonthRange(range)}`;
  return (
    <Touchable
      aria-label={comparison ? `${summary}. ${comparison}` : summary}
      className="mt-2 min-h-11 flex-row items-center gap-2.5"
      onPress={() => openTab('Collection', { watchedRange: range })}
    >
      <Text variant="figure" color="accent">
        {formatNumber(filmCount)}
      </Text>
      <View className="flex-1">
        <Text variant="label">{filmCount === 1 ? 'film' : 'films'} in twelve months</Text>
        {comparison !== null && (
          <Text variant="caption" color="textMuted">
            {comparison}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function FilmsPerMonthCard() {
  const today = useToday();
  const films = useNotebook((state) => state.films);
  const [pageIndex, setPageIndex] = useState(0);
  const [chosenMonth, setChosenMonth] = useState<LocalMonth | null>(null);
  const page = useMemo(
    () => calculateFilmsPerMonth(films, today, pageIndex),
    [films, today, pageIndex],
  );
  const { buckets, filmCount, hasEarlierFilms } = page;
  const selectedBucket =
    buckets.find(({ month }) => month === chosenMonth) ?? findLatestBucketWithFilms(buckets);
  const hasOtherPages = hasEarlierFilms || pageIndex > 0;
  const isUnused = filmCount === 0 && !hasOtherPages;

  return (
    <Card>
      <View className="flex-row">
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            Films watched
          </Text>
          <Text variant={isUnused ? 'caption' : 'overline'} color="textMuted">
            {isUnused
              ? 'Mark a film as watched and its month fills in here.'
              : formatMonthRange(page.range)}
          </Text>
        </View>
        {hasOtherPages && (
          <View className="-mr-3 -mt-2 flex-row">
            <IconButton
              icon="back"
              label="Earlier year"
              size={18}
              haptic="selection"
              disabled={!hasEarlierFilms}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
            <IconButton
              icon="forward"
              label="Later year"
              size={18}
              haptic="selection"
              disabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
          </View>
        )}
      </View>
      {!isUnused && <PeriodTotal {...page} />}
      {filmCount > 0 && selectedBucket ? (
        <>
          <MonthChart
            buckets={buckets}
            selectedMonth={selectedBucket.month}
            onSelect={setChosenMonth}
          />
          <MonthDetail {...selectedBucket} />
        </>
      ) : (
        <EmptyMonthChart buckets={buckets} />
      )}
    </Card>
  );
}
