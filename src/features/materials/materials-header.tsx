import { useNavigation } from '@react-navigation/native';

import { type SearchFilter, SearchToggle } from '@/components/search-toggle';
import { AddButton, IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { formatCount } from '@/domain/text';

interface MaterialsHeaderProps {
  materialCount: number;
  query: string;
  isSearchOpen: boolean;
  onSearchChange: (changes: Partial<SearchFilter>) => void;
  onAdd: () => void;
}

export function MaterialsHeader({
  materialCount,
  query,
  isSearchOpen,
  onSearchChange,
  onAdd,
}: MaterialsHeaderProps) {
  const navigation = useNavigation();
  const hasMaterials = materialCount > 0;
  return (
    <ScreenHeader
      overline={hasMaterials ? formatCount(materialCount, 'material') : 'No materials yet'}
      title="Materials"
      actions={
        <>
          {hasMaterials && <SearchToggle isSearchOpen={isSearchOpen} onChange={onSearchChange} />}
          <IconButton
            icon="categories"
            label="Categories"
            color="onHeader"
            className="-ml-1"
            onPress={() => navigation.navigate('Categories')}
          />
          <AddButton label="Add material" onPress={onAdd} />
        </>
      }
    >
      {hasMaterials && isSearchOpen && (
        <SearchField
          autoFocus
          label="Search materials"
          query={query}
          onChange={(text) => onSearchChange({ query: text })}
        />
      )}
    </ScreenHeader>
  );
}
