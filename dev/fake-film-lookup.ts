import { matchesQuery } from '@/domain/search';
import type { FilmLookup, FilmLookupResult } from '@/services/film-lookup';

const FILMS: FilmLookupResult[] = [
  {
    externalId: 'tt0113277',
    title: 'Heat',
    year: 1995,
    director: 'Michael Mann',
    plot: 'A crew of thieves plans one last job while a detective closes in.',
  },
];

export class FakeFilmLookup implements FilmLookup {
  readonly isAvailable = true;

  async search(title: string): Promise<FilmLookupResult[]> {
    return FILMS.filter((film) => matchesQuery(film.title, title));
  }

  async posterBytes(url: string): Promise<Uint8Array> {
    throw new Error(`No poster is bundled for url ${url}`);
  }
}
