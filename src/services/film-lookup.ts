export const LOOKUP_TIMEOUT_MS = 8_000;

export interface FilmLookupResult {
  externalId: string;
  title: string;
  year?: number;
  director?: string;
  genre?: string;
  plot?: string;
  posterUrl?: string;
}

export interface FilmLookup {
  /** False when no film-data provider is configured; `search` then rejects. */
  readonly isAvailable: boolean;
  search(title: string): Promise<FilmLookupResult[]>;
  posterBytes(url: string): Promise<Uint8Array>;
}
