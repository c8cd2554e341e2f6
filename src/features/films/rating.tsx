import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type ColorToken, TEXT_STYLES, type TextVariant } from '@/constants/tokens';
import { MAX_RATING } from '@/domain/film';

export function describeRating(rating: number): string {
  return `Rated ${rating} out of ${MAX_RATING}`;
}

interface RatingProps {
  rating: number;
  variant?: TextVariant;
  color?: ColorToken;
}

export function Rating({ rating, variant = 'subheading', color = 'accent' }: RatingProps) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star" size={TEXT_STYLES[variant].fontSize * 0.8} color={color} />
      <Text accessibilityLabel={describeRating(rating)} variant={variant} color={color}>
        {rating}
      </Text>
    </View>
  );
}
