import { useNavigation } from '@react-navigation/native';

import { AddButton, IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { formatCount } from '@/domain/text';

interface MaterialsHeaderProps {
  materialCount: number;
  query: string;
  isSearchOpen: boolean;
  onSearchChange: (changes: { query: string; isSearchOpen?: boolean }) => void;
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
          {hasMaterials && (
            <IconButton
              icon={isSearchOpen ? 'close' : 'search'}
              label={isSearchOpen ? 'Close search' : 'Search'}
              color="onHeader"
              onPress={() => onSearchChange({ query: '', isSearchOpen: !isSearchOpen })}
            />
          )}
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
