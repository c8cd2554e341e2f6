import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Touchable, type TouchableProps } from './touchable';

const CARD_CLASS_NAME = 'rounded-card border border-border bg-surface p-4';

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClassNames(CARD_CLASS_NAME, className)} {...props} />;
}

export function TouchableCard({ className, ...props }: TouchableProps) {
  return <Touchable className={mergeClassNames(CARD_CLASS_NAME, className)} {...props} />;
}
