import { useNavigation } from '@react-navigation/native';
import { memo, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { formatLastEdited } from '@/domain/dates';
import type { Film } from '@/domain/film';
import { REVIEW_STATUS_LABELS, type ReviewStatus, type ReviewSummary } from '@/domain/review';
import { formatCount, joinDetails } from '@/domain/text';
import { useLongPressMenu } from '@/hooks/use-long-press-menu';

import type { MenuOptions } from './overlay/menu-sheet';
import { Poster } from './poster/poster';
import { Badge, type Tone } from './ui/badge';
import { TouchableCard } from './ui/card';
import { Text } from './ui/text';

const STATUS_TONES: Record<ReviewStatus, Tone> = { draft: 'accent', finished: 'success' };
const CLOCK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void) {
  const interval = setInterval(onChange, CLOCK_INTERVAL_MS);
  return () => clearInterval(interval);
}

interface ReviewCardProps {
  review: ReviewSummary;
  /** The linked film. */
  film?: Film;
  /** Shows only the title and one line of details. */
  isCompact?: boolean;
  /** Creates the long-press menu. Must be a stable function. */
  createMenu?: (review: ReviewSummary) => MenuOptions;
}

/** A review in a list. Pressing it opens the writer. */
export const ReviewCard = memo(function ReviewCard({
  review,
  film,
  isCompact = false,
  createMenu,
}: ReviewCardProps) {
  const navigation = useNavigation();
  const lastEdited = useSyncExternalStore(subscribeToClock, () =>
    formatLastEdited(review.updatedAt),
  );
  const statusLabel = REVIEW_STATUS_LABELS[review.status];
  const details = joinDetails([formatCount(review.wordCount, 'word'), lastEdited]);
  const label = [review.title, film?.title, statusLabel, details].filter(Boolean).join(', ');
  const openWriter = () => navigation.navigate('ReviewWriter', { reviewId: review.id });
  const menuProps = useLongPressMenu(createMenu?.(review));

  if (isCompact) {
    return (
      <TouchableCard aria-label={label} className="gap-0.5 py-3" onPress={openWriter}>
        <Text variant="subheading" numberOfLines={2}>
          {review.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([statusLabel, details])}
        </Text>
      </TouchableCard>
    );
  }

  return (
    <TouchableCard
      aria-label={label}
      className="gap-2.5 py-3.5"
      onPress={openWriter}
      {...menuProps}
    >
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          {film && (
            <Text variant="overline" color="textMuted" numberOfLines={1}>
              {film.title}
            </Text>
          )}
          <Text variant="subheading" numberOfLines={2}>
            {review.title}
          </Text>
          {review.excerpt !== '' && (
            <Text variant="excerpt" color="textMuted" numberOfLines={2}>
              {review.excerpt}
            </Text>
          )}
        </View>
        {film && <Poster film={film} width={48} />}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Badge label={statusLabel} tone={STATUS_TONES[review.status]} />
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
    </TouchableCard>
  );
});
