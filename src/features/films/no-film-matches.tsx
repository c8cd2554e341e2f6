import { EmptyState, NoMatchesState } from '@/components/ui/empty-state';
import { TextButton } from '@/components/ui/text-button';
import { includesName } from '@/domain/text';
import { useNotebook } from '@/stores/notebook-context';

const TITLE = 'No films match';

interface NoFilmMatchesProps {
  query: string;
  onAdd: (title: string) => void;
  onClear: () => void;
}

/** Offers to add `query` as a film, unless that title is stored and only a chip hides it. */
export function NoFilmMatches({ query, onAdd, onClear }: NoFilmMatchesProps) {
  const films = useNotebook((state) => state.films);
  const searchedTitle = query.trim();
  const storedTitles = films.map((film) => film.title);
  if (searchedTitle === '' || includesName(storedTitles, searchedTitle)) {
    return <NoMatchesState title={TITLE} onClear={onClear} />;
  }
  return (
    <EmptyState
      icon="search"
      title={TITLE}
      message="Add it to your collection, or try another search."
      action={{ label: `Add “${searchedTitle}”`, onPress: () => onAdd(searchedTitle) }}
    >
      <TextButton label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}
