import { useRef } from 'react';
import { Keyboard } from 'react-native';

import type { FilmLookupResult } from '@/services/film-lookup';

import type { FilmForm } from './use-film-editor';
import { type PosterDraft, useLookupPoster } from './use-lookup-poster';
import { useLookupSearch } from './use-lookup-search';

const LOOKUP_FIELDS = ['title', 'year', 'director', 'genre', 'plot', 'externalId'] as const;

type LookupField = (typeof LOOKUP_FIELDS)[number];

/**
 * Connects the title search to the editor. A result fills empty fields and replaces what an earlier
 * result filled. It never overwrites a value that the user typed or edited.
 */
export function useFilmLookup(form: FilmForm, poster: PosterDraft) {
  const { searchTitle, ...search } = useLookupSearch();
  const { replacePoster, ...posterDownload } = useLookupPoster(poster);
  const filledValuesRef = useRef(new Map<LookupField, string>());

  async function startSearch() {
    if (!(await form.trigger('title', { shouldFocus: true }))) return;
    Keyboard.dismiss();
    await searchTitle(form.getValues('title').trim());
  }

  function fillField(name: LookupField, value: string) {
    const currentValue = form.getValues(name) ?? '';
    const isTyped =
      currentValue.trim() !== '' && currentValue !== filledValuesRef.current.get(name);
    if (isTyped) return;
    filledValuesRef.current.set(name, value);
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function applyResult(result: FilmLookupResult) {
    search.dismissSearch();
    for (const name of LOOKUP_FIELDS) fillField(name, String(result[name] ?? ''));
    replacePoster(result.posterUrl);
  }

  return { ...search, ...posterDownload, startSearch, applyResult };
}

export type FilmLookupController = ReturnType<typeof useFilmLookup>;
