import { useRef } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '@/components/overlay/use-overlay';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { findById } from '@/domain/collections';
import { type Film, FILM_STATUS_LABELS, FILM_STATUSES, type FilmStatus } from '@/domain/film';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
import type { StackScreenProps } from '@/navigation/routes';
import { useNotebook } from '@/stores/notebook-context';

import { FilmDetailBar } from './film-detail-bar';
import { FilmHero } from './film-hero';
import { LinkedRow } from './linked-row';
import { RatingSheet } from './rating-sheet';
import { useFilmCommands } from './use-film-commands';
import { useLinkedRows } from './use-linked-rows';

function FilmOverview({ film }: { film: Film }) {
  const { changeStatus } = useFilmCommands();
  // Want clears the rating and date. Switching back during the same visit restores them.
  const filmBeforeWantRef = useRef<Film | null>(null);

  function handleStatusChange(status: FilmStatus) {
    if (status === 'want') filmBeforeWantRef.current = film;
    const restoredFilm = film.status === 'want' ? filmBeforeWantRef.current : null;
    void changeStatus(film, status, restoredFilm ?? film);
  }

  return (
    <View className="gap-4 px-4 pt-4">
      <SegmentedControl
        label="Status"
        values={FILM_STATUSES}
        valueLabels={FILM_STATUS_LABELS}
        value={film.status}
        onChange={handleStatusChange}
      />
      {film.plot !== null && <Text selectable>{film.plot}</Text>}
      {film.note !== null && (
        <View className="border-l-[3px] border-accent pl-3">
          <Text selectable variant="proseItalic">
            {film.note}
          </Text>
        </View>
      )}
    </View>
  );
}

export function FilmDetailScreen({ navigation, route }: StackScreenProps<'FilmDetail'>) {
  const { filmId } = route.params;
  const insets = useSafeAreaInsets();
  const film = useNotebook((state) => findById(state.films, filmId));
  const { rows, newestMaterial } = useLinkedRows(filmId);
  const { deleteFilm } = useFilmCommands();
  const { openSheet } = useOverlay();
  const scrollOffset = useSharedValue(0);
  const editFilm = () => navigation.navigate('FilmEditor', { filmId });
  useLeaveWhenDeleted(film === undefined);
  if (!film) return null;
  const rateFilm = () => void openSheet((close) => <RatingSheet film={film} onSaved={close} />);

  return (
    <Screen>
      <List
        data={rows}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <LinkedRow row={item} filmId={filmId} />}
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
        contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
        ListHeaderComponent={
          <>
            <FilmHero film={film} backdropFileName={newestMaterial?.imageUri} onRate={rateFilm} />
            <FilmOverview film={film} />
          </>
        }
      />
      <FilmDetailBar
        title={film.title}
        scrollOffset={scrollOffset}
        onEdit={editFilm}
        onDelete={() => void deleteFilm(film)}
      />
    </Screen>
  );
}
