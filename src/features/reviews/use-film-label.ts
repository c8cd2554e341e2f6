import { formatFilmLabel } from '@/components/film-picker';
import { findById } from '@/domain/collections';
import { useNotebook } from '@/stores/notebook-context';

/** Returns "Sintel · 2010" for `filmId`, or null when no film is linked. */
export function useFilmLabel(filmId: string | null): string | null {
  const film = useNotebook((state) => findById(state.films, filmId));
  return film ? formatFilmLabel(film) : null;
}
