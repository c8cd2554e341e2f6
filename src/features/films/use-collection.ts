import { useMemo } from 'react';

import type { FilterOption } from '@/components/ui/filter-chips';
import { type Film, FILM_STATUS_LABELS, FILM_STATUSES, type FilmStatus } from '@/domain/film';
import {
  type FilmFilter,
  type FilmSortOrder,
  matchesFilmFilter,
  sortFilms,
} from '@/domain/film-list';
import { countFilmsByStatus } from '@/domain/statistics/counts';
import { useListFilter } from '@/hooks/use-list-filter';
import { useSearch } from '@/hooks/use-search';
import { useNotebook } from '@/stores/notebook-context';

const DEFAULT_FILTER: FilmFilter & { query: string } = {
  status: null,
  watchedRange: null,
  query: '',
};

function getFilmTitle(film: Film): string {
  return film.title;
}

/** Sorts, searches and filters the films. Each chip counts the films that choosing it would show. */
export function useCollection(
  routeFilter: Partial<FilmFilter> | undefined,
  sortOrder: FilmSortOrder,
) {
  const films = useNotebook((state) => state.films);
  const { filter, updateFilter, clearFilter } = useListFilter(DEFAULT_FILTER, routeFilter);
  const { status, watchedRange, query } = filter;

  // The store already holds films in the order that they were added.
  const sortedFilms = useMemo(
    () => (sortOrder === 'added' ? films : sortFilms(films, sortOrder)),
    [films, sortOrder],
  );
  const searchedFilms = useSearch(sortedFilms, getFilmTitle, query);
  const visibleFilms = useMemo(
    () => searchedFilms.filter((film) => matchesFilmFilter(film, { status, watchedRange })),
    [searchedFilms, status, watchedRange],
  );

  const statusOptions = useMemo((): FilterOption<FilmStatus | null>[] => {
    const filmsInRange = searchedFilms.filter((film) =>
      matchesFilmFilter(film, { status: null, watchedRange }),
    );
    const counts = countFilmsByStatus(filmsInRange);
    return [
      { value: null, label: 'All', count: filmsInRange.length },
      ...FILM_STATUSES.map((value) => ({
        value,
        label: FILM_STATUS_LABELS[value],
        count: counts[value],
      })),
    ];
  }, [searchedFilms, watchedRange]);

  return {
    filmCount: films.length,
    visibleFilms,
    statusOptions,
    filter,
    updateFilter,
    clearFilter,
  };
}
