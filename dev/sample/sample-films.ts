import dayjs, { type Dayjs } from 'dayjs';

import { toLocalDate } from '@/domain/dates';
import type { Film } from '@/domain/film';

import { EARLIER_FILMS } from './earlier-films';
import { RECENT_FILMS } from './recent-films';
import type { SampleFilm, SampleUnwatchedFilm, SampleWatchedFilm } from './sample-film';
import { UNWATCHED_FILMS } from './unwatched-films';

const WATCHED_FILMS = { ...RECENT_FILMS, ...EARLIER_FILMS };
const MAX_DAY_OF_MONTH = 28;

export type SampleFilmId = keyof typeof WATCHED_FILMS;

/** Compresses the days of the current month into the part of it that has elapsed at `now`. */
function getViewingTime(now: Date, monthsAgo: number, dayOfMonth: number): Dayjs {
  const elapsedFraction = monthsAgo === 0 ? Math.min(1, now.getDate() / MAX_DAY_OF_MONTH) : 1;
  return dayjs(now)
    .subtract(monthsAgo, 'month')
    .date(Math.ceil(dayOfMonth * elapsedFraction));
}

function createUnwatchedFilm(id: string, sample: SampleFilm, addedTime: Dayjs): Film {
  const [title, year, director, genre] = sample.credits;
  return {
    id,
    title,
    year,
    director,
    genre,
    plot: sample.plot,
    note: sample.note ?? null,
    posterUri: sample.hasPoster ? `poster-${id}.jpg` : null,
    externalId: null,
    status: 'want',
    rating: null,
    watchedOn: null,
    createdAt: addedTime.toISOString(),
    updatedAt: addedTime.toISOString(),
  };
}

export function createSampleFilms(now: Date): Film[] {
  const watchedFilms = Object.entries<SampleWatchedFilm>(WATCHED_FILMS).map(
    ([id, sample], index) => {
      const [status, rating, monthsAgo, dayOfMonth] = sample.viewing;
      const viewingTime = getViewingTime(now, monthsAgo, dayOfMonth);
      // The offset keeps the listed order among films that share a day.
      const film = createUnwatchedFilm(id, sample, viewingTime.subtract(index, 'second'));
      return { ...film, status, rating, watchedOn: toLocalDate(viewingTime) };
    },
  );
  const unwatchedFilms = Object.entries<SampleUnwatchedFilm>(UNWATCHED_FILMS).map(([id, sample]) =>
    createUnwatchedFilm(id, sample, dayjs(now).subtract(sample.addedDaysAgo, 'day')),
  );
  return [...watchedFilms, ...unwatchedFilms];
}
