import { type Dispatch, type SetStateAction, useState } from 'react';
import { Keyboard } from 'react-native';

import { useOverlay } from '@/components/overlay/use-overlay';
import type { FilmLookupResult } from '@/services/film-lookup';
import type { ImageDraft } from '@/stores/image-files';
import { useActions, useServices } from '@/stores/notebook-context';

import type { FilmForm } from './use-film-editor';
import { useLookupSearch } from './use-lookup-search';

const LOOKUP_FIELDS = ['title', 'year', 'director', 'genre', 'plot', 'externalId'] as const;

interface PosterDraft {
  draft: ImageDraft | null;
  setDraft: Dispatch<SetStateAction<ImageDraft | null>>;
}

/** Connects the title search to the editor. It only ever fills what is empty at that moment. */
export function useFilmLookup(form: FilmForm, poster: PosterDraft) {
  const { filmLookup, createId } = useServices();
  const { writeTemporaryFile } = useActions();
  const { showToast } = useOverlay();
  const { searchTitle, ...search } = useLookupSearch();
  const [posterDownload, setPosterDownload] = useState<Promise<ImageDraft | null> | null>(null);

  async function startSearch() {
    if (!(await form.trigger('title', { shouldFocus: true }))) return;
    Keyboard.dismiss();
    await searchTitle(form.getValues('title').trim());
  }

  async function downloadPoster(url: string): Promise<ImageDraft | null> {
    try {
      const uri = await writeTemporaryFile(`${createId()}.jpg`, await filmLookup.posterBytes(url));
      const downloadedDraft: ImageDraft = { kind: 'temporary', uri };
      poster.setDraft((draft) => draft ?? downloadedDraft);
      return downloadedDraft;
    } catch {
      showToast({
        message: 'Couldn’t download the poster. You can add one yourself.',
        isError: true,
      });
      return null;
    }
  }

  function applyResult(result: FilmLookupResult) {
    search.dismissSearch();
    for (const name of LOOKUP_FIELDS) {
      const value = result[name];
      if (value === undefined || form.getValues(name)?.trim()) continue;
      form.setValue(name, String(value), { shouldDirty: true, shouldValidate: true });
    }
    if (result.posterUrl !== undefined && poster.draft === null) {
      setPosterDownload(downloadPoster(result.posterUrl).finally(() => setPosterDownload(null)));
    }
  }

  return {
    ...search,
    startSearch,
    applyResult,
    isDownloadingPoster: posterDownload !== null,
    /** Resolves to the poster that is being downloaded, or to null when there is none. */
    waitForPoster: async () => posterDownload,
  };
}

export type FilmLookupController = ReturnType<typeof useFilmLookup>;
