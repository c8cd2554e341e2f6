import { memo } from 'react';
import { View } from 'react-native';

import { StoredPicture } from '@/components/stored-picture';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Material } from '@/domain/material';
import { joinDetails } from '@/domain/text';
import { useLongPressMenu } from '@/hooks/use-long-press-menu';

const IMAGE_STYLE = { aspectRatio: 1.4 };

/** Half of the gap between the grid's columns. */
export const TILE_PADDING = 4;

interface MaterialTileProps {
  material: Material;
  filmTitle: string | undefined;
  onOpen: (material: Material) => void;
  onEdit: (material: Material) => void;
  onDelete: (material: Material) => unknown;
}

export const MaterialTile = memo(function MaterialTile({
  material,
  filmTitle,
  onOpen,
  onEdit,
  onDelete,
}: MaterialTileProps) {
  const { title, timecode, shotType } = material;
  const details = joinDetails([filmTitle, shotType]);
  const menuProps = useLongPressMenu({
    title,
    items: [
      { label: 'Edit', icon: 'edit', onPress: () => onEdit(material) },
      { label: 'Delete', icon: 'delete', isDestructive: true, onPress: () => onDelete(material) },
    ],
  });

  return (
    <Touchable
      aria-label={[title, filmTitle, shotType, timecode].filter(Boolean).join(', ')}
      className="pb-3.5"
      style={{ paddingHorizontal: TILE_PADDING }}
      onPress={() => onOpen(material)}
      {...menuProps}
    >
      <View className="mb-1.5">
        <StoredPicture fileName={material.imageUri} className="rounded-image" style={IMAGE_STYLE} />
        {timecode !== null && (
          <View className="absolute bottom-1.5 right-1.5 rounded-badge bg-header px-1.5 py-0.5">
            <Text
              variant="overline"
              color="headerAccent"
              maxFontSizeMultiplier={1.3}
              style={{ letterSpacing: 0 }}
            >
              {timecode}
            </Text>
          </View>
        )}
      </View>
      <Text variant="label" numberOfLines={1}>
        {title}
      </Text>
      {details !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {details}
        </Text>
      )}
    </Touchable>
  );
});
