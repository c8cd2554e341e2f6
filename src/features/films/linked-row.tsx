import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { DialogueLineCard } from '@/components/dialogue-line-card';
import { useImagePicker } from '@/components/image-picking/use-image-picker';
import { ReviewCard } from '@/components/review-card';
import { StoredPicture } from '@/components/stored-picture';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import type { Material } from '@/domain/material';
import { formatNumber } from '@/domain/text';

import { type LinkedRowData, type LinkedSection, MATERIALS_PER_ROW } from './use-linked-rows';

const SECTION_COPY: Record<LinkedSection, { title: string; addLabel: string; emptyHint: string }> =
  {
    materials: {
      title: 'Materials',
      addLabel: 'Add material',
      emptyHint: 'Save a still you want to come back to.',
    },
    reviews: {
      title: 'Reviews',
      addLabel: 'Add review',
      emptyHint: 'Write down what you made of it.',
    },
    dialogue: {
      title: 'Dialogue',
      addLabel: 'Add line',
      emptyHint: 'Keep a line worth repeating.',
    },
  };

interface SectionHeadingProps {
  section: LinkedSection;
  count: number;
  filmId: string;
}

function SectionHeading({ section, count, filmId }: SectionHeadingProps) {
  const navigation = useNavigation();
  const pickImage = useImagePicker();
  const { title, addLabel, emptyHint } = SECTION_COPY[section];

  async function addRecord() {
    if (section === 'reviews') return navigation.navigate('ReviewWriter', { filmId });
    if (section === 'dialogue')
      return navigation.navigate('DialogueEditor', { filmId, kind: 'excerpt' });
    const imageUri = await pickImage();
    if (imageUri !== null) navigation.navigate('MaterialEditor', { imageUri, filmId });
  }

  return (
    <View className="px-4 pt-2">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted" className="flex-1">
          {formatNumber(count)}
        </Text>
        <TextButton label="Add" aria-label={addLabel} icon="add" onPress={() => void addRecord()} />
      </View>
      {count === 0 && (
        <Text color="textMuted" className="-mt-1 pb-2">
          {emptyHint}
        </Text>
      )}
    </View>
  );
}

function MaterialPair({ materials, filmId }: { materials: Material[]; filmId: string }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2 px-4 pb-2">
      {materials.map(({ id, title, imageUri }, index) => (
        <Touchable
          key={index}
          aria-label={title}
          className="flex-1"
          onPress={() =>
            navigation.navigate('MaterialViewer', { materialId: id, filter: { filmId } })
          }
        >
          <StoredPicture fileName={imageUri} className="aspect-video rounded-image" />
        </Touchable>
      ))}
      {materials.length < MATERIALS_PER_ROW && <View className="flex-1" />}
    </View>
  );
}

export function LinkedRow({ row, filmId }: { row: LinkedRowData; filmId: string }) {
  if (row.type === 'heading')
    return <SectionHeading section={row.section} count={row.count} filmId={filmId} />;
  if (row.type === 'materials') return <MaterialPair materials={row.materials} filmId={filmId} />;
  return (
    <View className="px-4 pb-2">
      {row.type === 'review' ? (
        <ReviewCard review={row.review} isCompact />
      ) : (
        <DialogueLineCard line={row.line} />
      )}
    </View>
  );
}
