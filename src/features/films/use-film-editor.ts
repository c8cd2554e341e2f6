import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useEditor } from '@/components/form/use-editor';
import { useImageDraft } from '@/components/image-picking/use-image-draft';
import { useOverlay } from '@/components/overlay/use-overlay';
import { findById } from '@/domain/collections';
import {
  createFilmFormSchema,
  type Film,
  type FilmFields,
  type FilmFormValues,
  hasSameTitleAndYear,
} from '@/domain/film';
import { useToday } from '@/hooks/use-today';
import type { StackParams } from '@/navigation/routes';
import type { ImageDraft } from '@/stores/image-files';
import { useActions, useNotebookReader } from '@/stores/notebook-context';

import { useFilmLookup } from './use-film-lookup';

export type FilmForm = UseFormReturn<FilmFormValues, unknown, FilmFields>;

function createDefaultValues(
  film: Film | undefined,
  { status = 'want', title = '' }: StackParams['FilmEditor'] = {},
): FilmFormValues {
  return {
    title: film?.title ?? title,
    year: film?.year?.toString() ?? '',
    director: film?.director ?? '',
    genre: film?.genre ?? '',
    plot: film?.plot ?? '',
    note: film?.note ?? '',
    externalId: film?.externalId ?? '',
    status: film?.status ?? status,
    rating: film?.rating ?? null,
    watchedOn: film?.watchedOn ?? null,
  };
}

export function useFilmEditor(params: StackParams['FilmEditor']) {
  const readNotebook = useNotebookReader();
  const { saveFilm } = useActions();
  const { confirm } = useOverlay();
  const [film] = useState(() => findById(readNotebook().films, params?.filmId));
  const form: FilmForm = useForm({
    resolver: zodResolver(createFilmFormSchema(useToday())),
    defaultValues: createDefaultValues(film, params),
  });
  const poster = useImageDraft<ImageDraft | null>(
    film?.posterUri ? { kind: 'stored', fileName: film.posterUri } : null,
  );
  const lookup = useFilmLookup(form, poster);

  async function confirmDuplicate(fields: FilmFields): Promise<boolean> {
    if (film && hasSameTitleAndYear(film, fields)) return true;
    if (!readNotebook().films.some((otherFilm) => hasSameTitleAndYear(otherFilm, fields)))
      return true;
    return confirm({
      icon: 'film',
      title: 'Already in your collection',
      message: `You already have “${fields.title}”${fields.year ? ` (${fields.year})` : ''}. Keep both?`,
      confirmLabel: 'Keep both',
    });
  }

  const { save } = useEditor({
    form,
    hasOtherChanges: poster.hasChanged,
    confirmSave: confirmDuplicate,
    onSave: async (fields) =>
      saveFilm(film?.id ?? null, fields, poster.draft ?? (await lookup.waitForPoster())),
  });

  return { form, poster, lookup, save };
}
