import { IconButton } from './ui/icon-button';

/** The part of a list's filter that belongs to a collapsible search field. */
export interface SearchFilter {
  query: string;
  isSearchOpen: boolean;
}

export const CLOSED_SEARCH: SearchFilter = { query: '', isSearchOpen: false };

interface SearchToggleProps {
  isSearchOpen: boolean;
  onChange: (search: SearchFilter) => void;
}

/** A header button that opens an empty search field, or closes it and clears the query. */
export function SearchToggle({ isSearchOpen, onChange }: SearchToggleProps) {
  return (
    <IconButton
      icon={isSearchOpen ? 'close' : 'search'}
      label={isSearchOpen ? 'Close search' : 'Search'}
      color="onHeader"
      onPress={() => onChange({ query: '', isSearchOpen: !isSearchOpen })}
    />
  );
}
