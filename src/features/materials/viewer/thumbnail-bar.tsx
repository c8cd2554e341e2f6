import { View } from 'react-native';

import { StoredPicture } from '@/components/stored-picture';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import type { Material } from '@/domain/material';
import { mergeClassNames } from '@/lib/class-names';

const THUMBNAIL_COUNT = 5;

interface ThumbnailBarProps {
  materials: readonly Material[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Previous and Next, around thumbnails of the materials nearest to `index`. */
export function ThumbnailBar({ materials, index, onIndexChange }: ThumbnailBarProps) {
  const centeredStart = index - Math.floor(THUMBNAIL_COUNT / 2);
  const startIndex = Math.max(0, Math.min(centeredStart, materials.length - THUMBNAIL_COUNT));
  return (
    <View className="flex-row items-center justify-between border-t border-headerRaised px-1 py-1.5">
      <IconButton
        icon="back"
        label="Previous"
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <View
        role="radiogroup"
        aria-label="Nearby materials"
        className="flex-1 flex-row justify-center"
      >
        {materials.slice(startIndex, startIndex + THUMBNAIL_COUNT).map((material, offset) => {
          const isCurrent = startIndex + offset === index;
          return (
            <Touchable
              key={material.id}
              role="radio"
              aria-checked={isCurrent}
              aria-label={material.title}
              haptic="selection"
              className={mergeClassNames(
                'h-11 max-w-14 flex-1 rounded-image border-2 p-px',
                isCurrent ? 'border-headerAccent' : 'border-header',
              )}
              onPress={() => onIndexChange(startIndex + offset)}
            >
              <StoredPicture fileName={material.imageUri} className="flex-1 rounded-[5px]" />
            </Touchable>
          );
        })}
      </View>
      <IconButton
        icon="forward"
        label="Next"
        disabled={index === materials.length - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}
