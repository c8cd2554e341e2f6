import { findById } from '@/domain/collections';
import { getToday } from '@/domain/dates';
import { createFilmFormSchema, type Film } from '@/domain/film';
import { joinDetails, toNameKey } from '@/domain/text';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useActions, useNotebook } from '@/stores/notebook-context';

import { PickerSheet } from './overlay/picker-sheet';
import { useOverlay } from './overlay/use-overlay';
import { Poster } from './poster/poster';
import { OptionRow } from './ui/option-row';
import { SelectField } from './ui/select-field';

/** Returns "Sintel · 2010". */
export function formatFilmLabel(film: Film): string {
  return joinDetails([film.title, film.year]);
}

function getFilmSearchText(film: Film): string {
  return `${film.title} ${film.year ?? ''}`;
}

function describeFilm(film: Film) {
  return {
    label: film.title,
    detail: joinDetails([film.year, film.director]),
    leading: <Poster film={film} width={32} />,
  };
}

interface AddFilmRowProps {
  title: string;
  onAdd: (filmId: string) => void;
}

/** Adds the searched title as a watched film, so that linking one never means leaving the form. */
function AddFilmRow({ title, onAdd }: AddFilmRowProps) {
  const films = useNotebook((state) => state.films);
  const { saveFilm } = useActions();
  const { reportFailure } = useOverlay();
  const runSingleFlight = useSingleFlight();
  const { data: fields } = createFilmFormSchema(getToday()).safeParse({
    title,
    year: '',
    status: 'watched',
  });
  const titleKey = toNameKey(title);
  if (!fields || films.some((film) => toNameKey(film.title) === titleKey)) return null;

  const addFilm = () =>
    reportFailure(
      saveFilm(null, fields, null).then((film) => onAdd(film.id)),
      'Couldn’t add the film. Try again.',
    );

  return (
    <OptionRow
      icon="add"
      label={`Add “${fields.title}”`}
      detail="To your collection, as watched today"
      onPress={() => void runSingleFlight(addFilm)}
    />
  );
}

interface FilmPickerSheetProps {
  selectedId: string | null;
  onSelect: (filmId: string | null) => void;
}

function FilmPickerSheet({ selectedId, onSelect }: FilmPickerSheetProps) {
  return (
    <PickerSheet
      title="Choose a film"
      searchLabel="Search or add a film"
      items={useNotebook((state) => state.films)}
      selectedId={selectedId}
      getSearchText={getFilmSearchText}
      describeItem={describeFilm}
      noneLabel="No film"
      emptyMessage="Your collection is empty. Type a title to add the first film."
      renderFooter={(query) => <AddFilmRow title={query} onAdd={onSelect} />}
      onSelect={onSelect}
    />
  );
}

/** Returns a function that opens the film picker and calls `onChange` with the choice. */
export function useFilmPicker() {
  const { openSheet } = useOverlay();
  return async (selectedId: string | null, onChange: (filmId: string | null) => void) => {
    const filmId = await openSheet<string | null>((close) => (
      <FilmPickerSheet selectedId={selectedId} onSelect={close} />
    ));
    if (filmId !== undefined) onChange(filmId);
  };
}

interface FilmFieldProps {
  label: string;
  filmId: string | null;
  onChange: (filmId: string | null) => void;
  error?: string;
  hint?: string;
}

export function FilmField({ filmId, onChange, ...fieldProps }: FilmFieldProps) {
  const film = useNotebook((state) => findById(state.films, filmId));
  const pickFilm = useFilmPicker();
  return (
    <SelectField
      {...fieldProps}
      icon="film"
      placeholder="Choose a film"
      valueLabel={film ? formatFilmLabel(film) : null}
      onPress={() => void pickFilm(filmId, onChange)}
    />
  );
}
