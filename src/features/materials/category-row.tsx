import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount } from '@/domain/text';

import { CategoryCover } from './category-cover';
import type { CountedCategory } from './use-counted-categories';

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
        <CategoryCover fileName={coverFileName} height={48} />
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
