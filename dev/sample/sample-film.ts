export interface SampleFilm {
  credits: [title: string, year: number, director: string, genre: string];
  plot: string;
  note?: string;
  /** Whether `images/poster-<id>.jpg` exists. */
  hasPoster?: boolean;
}

export interface SampleWatchedFilm extends SampleFilm {
  /** `dayOfMonth` is at most 28, so that it exists in every month. */
  viewing: [status: 'watched' | 'rewatch', rating: number, monthsAgo: number, dayOfMonth: number];
}

export interface SampleUnwatchedFilm extends SampleFilm {
  addedDaysAgo: number;
}
