import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { findById } from '@/domain/collections';
import type { Material } from '@/domain/material';
import type { StackScreenProps } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import { UNCATEGORISED_LABEL } from '../use-counted-categories';

/** A longer title is set smaller, so that the start of the note stays in view. */
const LONG_TITLE_LENGTH = 50;

interface MaterialDetailsProps {
  material: Material;
  /** False on a neighbouring page or under a zoomed image, where nothing may take focus. */
  isInteractive: boolean;
}

/** The edge print, title, links and note under the film strip. */
export const MaterialDetails = memo(function MaterialDetails({
  material,
  isInteractive,
}: MaterialDetailsProps) {
  const navigation = useNavigation<StackScreenProps<'MaterialViewer'>['navigation']>();
  const { id, title, timecode, shotType, note, categoryId, filmId } = material;
  const film = useNotebook((state) => findById(state.films, filmId));
  const category = useNotebook((state) => findById(state.categories, categoryId));

  return (
    <ScrollView
      tabIndex={isInteractive ? 0 : -1}
      scrollEnabled={isInteractive}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      persistentScrollbar
      contentContainerClassName="gap-2 px-4 pb-4 pt-2"
    >
      <View className="mb-2 min-h-4 flex-row items-start gap-4">
        {timecode !== null && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="play" size={10} color="headerAccent" />
            <Text variant="overline" color="headerAccent">
              {timecode}
            </Text>
          </View>
        )}
        {shotType !== null && (
          <Text variant="overline" color="headerAccent" className="flex-1 text-right">
            {shotType}
          </Text>
        )}
      </View>
      <Text role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'headline'}>
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {film && (
          <Chip
            icon="film"
            label={film.title}
            aria-label={`Film: ${film.title}`}
            disabled={!isInteractive}
            onPress={() => navigation.navigate('FilmDetail', { filmId: film.id })}
          />
        )}
        <Chip
          icon="category"
          label={category?.name ?? UNCATEGORISED_LABEL}
          aria-label={`Category: ${category?.name ?? UNCATEGORISED_LABEL}`}
          disabled={!isInteractive}
          onPress={() => navigation.popTo('Tabs', { screen: 'Materials', params: { categoryId } })}
        />
      </View>
      {note === null ? (
        <View className="items-start">
          <TextButton
            icon="add"
            label="Add a note"
            // A neighbouring page is visible during a swipe, so it must not look disabled.
            className="opacity-100"
            disabled={!isInteractive}
            onPress={() => navigation.navigate('MaterialEditor', { materialId: id })}
          />
        </View>
      ) : (
        <Text variant="prose">{note}</Text>
      )}
    </ScrollView>
  );
});
