import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

/** A block that stands for content still loading. Size it with `className`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={mergeClassNames('rounded-image bg-surfaceMuted', className)} />;
}
