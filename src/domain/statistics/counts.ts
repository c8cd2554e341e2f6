import { countWhere } from '../collections';
import type { LocalDate } from '../dates';
import type { Film, FilmStatus } from '../film';
import { matchesFilmFilter } from '../film-list';
import type { Material } from '../material';
import { matchesTaskFilter, type Task, type TaskFilter } from '../task';

export function countFilmsByStatus(films: readonly Film[]): Record<FilmStatus, number> {
  const countStatus = (status: FilmStatus) => {
    const filter = { status, watchedRange: null };
    return countWhere(films, (film) => matchesFilmFilter(film, filter));
  };
  return {
    want: countStatus('want'),
    watched: countStatus('watched'),
    rewatch: countStatus('rewatch'),
  };
}

export function countTasksByFilter(
  tasks: readonly Task[],
  today: LocalDate,
): Record<TaskFilter, number> {
  const countFilter = (filter: TaskFilter) =>
    countWhere(tasks, (task) => matchesTaskFilter(task, filter, today));
  return { open: countFilter('open'), overdue: countFilter('overdue'), done: countFilter('done') };
}

/** Counts the distinct films that `materials` link to. */
export function countSourceFilms(materials: readonly Material[]): number {
  const filmIds = new Set(materials.map((material) => material.filmId));
  filmIds.delete(null);
  return filmIds.size;
}
