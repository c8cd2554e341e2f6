import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { ScrollView, View } from 'react-native';

import { POSTER_HEIGHT_RATIO } from '@/components/poster/placeholder-poster';
import { Poster } from '@/components/poster/poster';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { formatMonth, getMonthRange } from '@/domain/dates';
import { sortFilms } from '@/domain/film-list';
import { calculateAverageRating, type MonthBucket } from '@/domain/statistics/films-per-month';
import { formatCount, joinDetails } from '@/domain/text';

import { useOpenTab } from './use-open-tab';

const POSTER_WIDTH = 56;
const MAX_POSTER_COUNT = 12;

/** The selected month's count, average rating and most recently watched posters. */
export function MonthDetail({ month, films }: MonthBucket) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const averageRating = calculateAverageRating(films);
  const shownFilms = sortFilms(films, 'watchedOn').slice(0, MAX_POSTER_COUNT);

  return (
    <View className="mt-2.5 border-t border-border">
      <View className="min-h-11 flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-x-2 py-1">
          <Text variant="label">{dayjs(`${month}-01`).format('MMMM')}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([
              formatCount(films.length, 'film'),
              averageRating !== null && `average ${averageRating.toFixed(1)}`,
            ])}
          </Text>
        </View>
        {films.length > 0 && (
          <TextButton
            label="See all"
            aria-label={`See all films from ${formatMonth(month)}`}
            variant="label"
            onPress={() => openTab('Collection', { watchedRange: getMonthRange(month) })}
          />
        )}
      </View>
      {films.length === 0 ? (
        <View
          className="items-center justify-center rounded-image bg-background px-3"
          style={{ minHeight: POSTER_WIDTH * POSTER_HEIGHT_RATIO }}
        >
          <Text variant="caption" color="textMuted">
            Nothing watched this month
          </Text>
        </View>
      ) : (
        <ScrollView
          key={month}
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {shownFilms.map((film) => (
            <Touchable
              key={film.id}
              aria-label={film.title}
              onPress={() => navigation.navigate('FilmDetail', { filmId: film.id })}
            >
              <Poster film={film} width={POSTER_WIDTH} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
