import { View } from 'react-native';

import { StoredPicture } from '@/components/stored-picture';
import { Icon } from '@/components/ui/icon';

const ASPECT_RATIO = 1.2;

interface CategoryCoverProps {
  /** Null for a category without materials, which shows an icon. */
  fileName: string | null;
  height: number;
}

export function CategoryCover({ fileName, height }: CategoryCoverProps) {
  const style = { height, width: Math.round(height * ASPECT_RATIO) };
  if (fileName !== null)
    return <StoredPicture fileName={fileName} className="rounded-image" style={style} />;
  return (
    <View className="items-center justify-center rounded-image bg-surfaceMuted" style={style}>
      <Icon name="category" size={20} color="textMuted" />
    </View>
  );
}
