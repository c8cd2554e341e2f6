import { View } from 'react-native';

import { FILM_STATUS_STYLES } from '@/components/film-status';
import { Poster } from '@/components/poster/poster';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/domain/dates';
import { type Film, FILM_STATUS_LABELS } from '@/domain/film';
import { joinDetails } from '@/domain/text';

import { describeRating, Rating } from './rating';

export function describeFilmRow({
  title,
  year,
  director,
  status,
  watchedOn,
  rating,
}: Film): string {
  return joinDetails([
    title,
    year,
    director,
    FILM_STATUS_LABELS[status],
    watchedOn && formatDate(watchedOn),
    rating !== null && describeRating(rating),
  ]);
}

export function FilmRowContent({ film }: { film: Film }) {
  const credits = joinDetails([film.year, film.director]);
  return (
    <View className="flex-row items-center gap-3.5 pl-4">
      <Poster film={film} width={56} />
      <View className="min-h-[105px] flex-1 flex-row items-center gap-2 border-b border-border py-2.5 pr-4">
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={2}>
            {film.title}
          </Text>
          {credits !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {credits}
            </Text>
          )}
          <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Badge label={FILM_STATUS_LABELS[film.status]} {...FILM_STATUS_STYLES[film.status]} />
            {film.watchedOn !== null && (
              <Text variant="caption" color="textMuted">
                {formatDate(film.watchedOn)}
              </Text>
            )}
          </View>
        </View>
        {film.rating !== null && <Rating rating={film.rating} />}
      </View>
    </View>
  );
}
