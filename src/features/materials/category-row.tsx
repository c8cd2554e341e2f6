import { View } from 'react-native';

import { StoredPicture } from '@/components/stored-picture';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount } from '@/domain/text';

import type { CountedCategory } from './use-counted-categories';

const COVER_CLASS_NAME = 'h-12 w-14 rounded-image';

interface CategoryRowProps {
  category: CountedCategory;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function CategoryRow({ category, onOpen, onRename, onDelete }: CategoryRowProps) {
  const { name, materialCount, coverFileName } = category;
  const countLabel = materialCount === 0 ? 'No materials' : formatCount(materialCount, 'material');
  return (
    <Card className="mb-2 flex-row items-center p-0 pr-1">
      <Touchable
        aria-label={`${name}, ${countLabel}`}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
        onPress={onOpen}
      >
        {coverFileName === null ? (
          <View className={`${COVER_CLASS_NAME} items-center justify-center bg-surfaceMuted`}>
            <Icon name="category" size={20} color="textMuted" />
          </View>
        ) : (
          <StoredPicture fileName={coverFileName} className={COVER_CLASS_NAME} />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{name}</Text>
          <Text variant="caption" color="textMuted">
            {countLabel}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="edit"
        label={`Rename ${name}`}
        size={21}
        color="textMuted"
        onPress={onRename}
      />
      <IconButton
        icon="delete"
        label={`Delete ${name}`}
        size={21}
        color="danger"
        onPress={onDelete}
      />
    </Card>
  );
}
