import { View } from 'react-native';

import type { ColorToken } from '@/constants/tokens';
import { mergeClassNames } from '@/lib/class-names';

import { useColors } from './theme-scope';

interface ProgressBarProps {
  percentage: number;
  color?: ColorToken;
  className?: string;
}

/** Decorative: the text beside it states the percentage. */
export function ProgressBar({ percentage, color = 'accent', className }: ProgressBarProps) {
  return (
    <View
      aria-hidden
      className={mergeClassNames('h-1.5 overflow-hidden rounded-full bg-surfaceMuted', className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: useColors()[color] }}
      />
    </View>
  );
}
