import { useState } from 'react';
import { View } from 'react-native';

import { useOverlay } from '@/components/overlay/use-overlay';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { FilterChips } from '@/components/ui/filter-chips';
import { AddButton, IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { formatMonthRange } from '@/domain/dates';
import { FILM_SORT_ORDERS, type FilmSortOrder, matchesFilmFilter } from '@/domain/film-list';
import { formatCount, joinDetails } from '@/domain/text';
import { useAddedRecord } from '@/hooks/use-added-record';
import { useClearFilterWhenEmpty } from '@/hooks/use-clear-filter-when-empty';
import type { TabScreenProps } from '@/navigation/routes';
import { useNotebookReader } from '@/stores/notebook-context';

import { FilmList } from './film-list';
import { NoFilmMatches } from './no-film-matches';
import { useCollection } from './use-collection';

const SORT_LABELS: Record<FilmSortOrder, string> = {
  added: 'Recently added',
  title: 'Title',
  year: 'Year',
  rating: 'Rating',
  watchedOn: 'Date watched',
};

export function CollectionScreen({ navigation, route }: TabScreenProps<'Collection'>) {
  const { showMenu } = useOverlay();
  const [sortOrder, setSortOrder] = useState<FilmSortOrder>('added');
  const { filmCount, visibleFilms, statusOptions, filter, updateFilter, clearFilter } =
    useCollection(route.params, sortOrder);
  useClearFilterWhenEmpty(filmCount === 0, clearFilter);
  const readNotebook = useNotebookReader();
  const { startAdding } = useAddedRecord(
    () => readNotebook().films,
    (film) => {
      if (!matchesFilmFilter(film, filter)) clearFilter();
    },
  );

  function addFilm(title?: string) {
    const status = filmCount > 0 ? filter.status : null;
    // A search could hide the new film. The chips stay unless they turn out to hide it too.
    updateFilter({ query: '' });
    startAdding();
    navigation.navigate('FilmEditor', { status: status ?? undefined, title });
  }

  function showSortMenu() {
    showMenu({
      title: 'Sort by',
      items: FILM_SORT_ORDERS.map((order) => ({
        label: SORT_LABELS[order],
        isSelected: order === sortOrder,
        onPress: () => setSortOrder(order),
      })),
    });
  }

  if (filmCount === 0) {
    return (
      <Screen>
        <ScreenHeader
          overline="No films yet"
          title="Collection"
          actions={<AddButton label="Add film" onPress={() => addFilm()} />}
        />
        <EmptyState
          icon="film"
          title="Start your collection"
          message="List the films you want to watch, have watched and would watch again."
          action={{ label: 'Add a film', onPress: () => addFilm() }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        overline={joinDetails([
          formatCount(filmCount, 'film'),
          sortOrder !== 'added' && `by ${SORT_LABELS[sortOrder]}`,
        ])}
        title="Collection"
        actions={
          <>
            <IconButton icon="sort" label="Sort" color="onHeader" onPress={showSortMenu} />
            <AddButton label="Add film" onPress={() => addFilm()} />
          </>
        }
      >
        <SearchField
          label="Search by title"
          query={filter.query}
          onChange={(query) => updateFilter({ query })}
        />
      </ScreenHeader>
      <FilterChips
        label="Status"
        options={statusOptions}
        value={filter.status}
        onChange={(status) => updateFilter({ status })}
      />
      {filter.watchedRange && (
        <View className="-mt-2 flex-row px-4 pb-1">
          <Chip
            icon="calendar"
            label={formatMonthRange(filter.watchedRange)}
            aria-label={`Remove filter: ${formatMonthRange(filter.watchedRange)}`}
            trailingIcon="close"
            onPress={() => updateFilter({ watchedRange: null })}
          />
        </View>
      )}
      {visibleFilms.length === 0 ? (
        <NoFilmMatches query={filter.query} onAdd={addFilm} onClear={clearFilter} />
      ) : (
        <FilmList films={visibleFilms} scrollResetKey={JSON.stringify([filter, sortOrder])} />
      )}
    </Screen>
  );
}
