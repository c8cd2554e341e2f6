import { matchesQuery } from '@/domain/search';
import type { FilmLookup, FilmLookupResult } from '@/services/film-lookup';

// Base64 in JSON loads the same way in Metro and in Node; an image asset does not.
import poster from './assets/lookup-poster.json';

export const FAKE_LOOKUP_MODES = [
  'results',
  'empty',
  'error',
  'slow',
  'poster-error',
  'unavailable',
] as const;

export type FakeLookupMode = (typeof FAKE_LOOKUP_MODES)[number];

/** Longer than `LOOKUP_TIMEOUT_MS`, so that the caller's timeout fires first. */
const SLOW_SEARCH_DELAY_MS = 10_000;

const FILMS: FilmLookupResult[] = [
  {
    externalId: 'tt0113277',
    title: 'Heat',
    year: 1995,
    director: 'Michael Mann',
    genre: 'Crime',
    plot: 'A crew of thieves plans one last job while a detective closes in.',
    posterUrl: 'bundled://heat.jpg',
  },
  {
    externalId: 'tt0061811',
    title: 'In the Heat of the Night',
    year: 1967,
    director: 'Norman Jewison',
    genre: 'Mystery',
    plot: 'A Philadelphia detective solves a Mississippi murder for the police chief who first arrested him for it.',
    posterUrl: 'bundled://in-the-heat-of-the-night.jpg',
  },
  {
    externalId: 'tt0082089',
    title: 'Body Heat',
    year: 1981,
    director: 'Lawrence Kasdan',
    genre: 'Thriller',
    plot: 'During a Florida heatwave, a careless lawyer is talked into killing his lover’s husband.',
    posterUrl: 'bundled://body-heat.jpg',
  },
  {
    // This result has no `posterUrl`, as a provider's results sometimes do not.
    externalId: 'tt0045555',
    title: 'The Big Heat',
    year: 1953,
    director: 'Fritz Lang',
    genre: 'Film noir',
    plot: 'A bereaved policeman gives up his badge to go after the syndicate that runs his city.',
  },
  {
    externalId: 'tt0369339',
    title: 'Collateral',
    year: 2004,
    director: 'Michael Mann',
    genre: 'Thriller',
    plot: 'A Los Angeles cab driver learns that his fare for the night is a contract killer with five stops to make.',
    posterUrl: 'bundled://collateral.jpg',
  },
  {
    externalId: 'tt0109424',
    title: 'Chungking Express',
    year: 1994,
    director: 'Wong Kar-wai',
    genre: 'Romance',
    plot: 'Two jilted Hong Kong policemen, regulars at one snack bar, each brush against someone new.',
    posterUrl: 'bundled://chungking-express.jpg',
  },
];

/** Searches a fixed list without a network. Assign `mode` to simulate a provider's failures. */
export class FakeFilmLookup implements FilmLookup {
  constructor(public mode: FakeLookupMode = 'results') {}

  get isAvailable(): boolean {
    return this.mode !== 'unavailable';
  }

  async search(title: string): Promise<FilmLookupResult[]> {
    const { mode } = this;
    if (mode === 'error' || mode === 'unavailable') {
      throw new Error(`Search for title ${title} failed in mode ${mode}`);
    }
    if (mode === 'empty') return [];
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_SEARCH_DELAY_MS));
    return FILMS.filter((film) => matchesQuery(film.title, title));
  }

  /** Returns the same JPEG for every `url`. */
  async posterBytes(url: string): Promise<Uint8Array> {
    if (this.mode === 'poster-error') {
      throw new Error(`Download of url ${url} failed in mode ${this.mode}`);
    }
    return Uint8Array.from(atob(poster.base64), (character) => character.charCodeAt(0));
  }
}
