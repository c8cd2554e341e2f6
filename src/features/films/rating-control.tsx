import { View } from 'react-native';

import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { MAX_RATING, RATING_STEP } from '@/domain/film';

import { describeRating, Rating } from './rating';

interface RatingControlProps {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

export function RatingControl({ rating, onChange }: RatingControlProps) {
  return (
    <>
      <View className="min-h-11 flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          Rating
        </Text>
        {rating === null ? (
          <Text color="textMuted">Not rated</Text>
        ) : (
          <>
            <Rating rating={rating} variant="headline" />
            <TextButton
              label="Clear"
              aria-label="Clear rating"
              variant="label"
              color="textMuted"
              className="justify-end"
              onPress={() => onChange(null)}
            />
          </>
        )}
      </View>
      <Slider
        label="Rating"
        value={rating}
        valueLabel={rating === null ? 'Not rated' : describeRating(rating)}
        max={MAX_RATING}
        step={RATING_STEP}
        onChange={onChange}
      />
    </>
  );
}
