import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useImagePicker } from '@/components/image-picking/use-image-picker';
import { CLOSED_SEARCH } from '@/components/search-toggle';
import { EmptyState, NoMatchesState } from '@/components/ui/empty-state';
import { FilterChips } from '@/components/ui/filter-chips';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { TextButton } from '@/components/ui/text-button';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { type Material, matchesMaterialFilter } from '@/domain/material';
import { useAddedRecord } from '@/hooks/use-added-record';
import { useClearFilterWhenEmpty } from '@/hooks/use-clear-filter-when-empty';
import type { TabScreenProps } from '@/navigation/routes';
import { useNotebook, useNotebookReader } from '@/stores/notebook-context';

import { MaterialTile, TILE_PADDING } from './material-tile';
import { MaterialsHeader } from './materials-header';
import { useDeleteMaterial } from './use-delete-material';
import { useMaterialList } from './use-material-list';

const GRID_STYLE = { paddingHorizontal: SCREEN_MARGIN - TILE_PADDING };

export function MaterialsScreen({ navigation, route }: TabScreenProps<'Materials'>) {
  const materialCount = useNotebook((state) => state.materials.length);
  const { filter, updateFilter, clearFilter, category, categoryOptions, materials, getFilmTitle } =
    useMaterialList(route.params);
  const { categoryId, query } = filter;
  const pickImage = useImagePicker();
  const deleteMaterial = useDeleteMaterial();
  const readNotebook = useNotebookReader();
  const { startAdding, isAdding } = useAddedRecord(
    () => readNotebook().materials,
    (material) => {
      if (!matchesMaterialFilter(material, { categoryId })) clearFilter();
    },
  );
  useClearFilterWhenEmpty(materialCount === 0, () => {
    // A category opened from Categories stays selected while its first material is added.
    if (!isAdding()) clearFilter();
  });

  const openViewer = useCallback(
    ({ id }: Material) => {
      Keyboard.dismiss();
      navigation.navigate('MaterialViewer', { materialId: id, filter: { categoryId }, query });
    },
    [navigation, categoryId, query],
  );
  const openEditor = useCallback(
    ({ id }: Material) => navigation.navigate('MaterialEditor', { materialId: id }),
    [navigation],
  );

  async function addMaterial() {
    const imageUri = await pickImage();
    if (imageUri === null) return;
    // A search could hide the new material. The chip stays unless it turns out to hide it too.
    updateFilter(CLOSED_SEARCH);
    startAdding();
    navigation.navigate('MaterialEditor', { imageUri, categoryId: category?.id });
  }

  const addAction = { label: 'Add a still', onPress: () => void addMaterial() };

  function renderContent() {
    if (materialCount === 0) {
      return (
        <EmptyState
          icon="image"
          title="Collect the shots you love"
          message="Save a still, note why it works, and find it again by category."
          action={addAction}
        />
      );
    }
    if (materials.length === 0 && category && query.trim() === '') {
      return (
        <EmptyState
          icon="category"
          title={`Nothing in “${category.name}” yet`}
          message="Add a still here, or edit one that you already have and choose this category."
          action={addAction}
        >
          <TextButton label="Clear filters" onPress={clearFilter} />
        </EmptyState>
      );
    }
    if (materials.length === 0) {
      return <NoMatchesState title="No materials match" onClear={clearFilter} />;
    }
    return (
      <List
        data={materials}
        numColumns={2}
        scrollResetKey={`${categoryId}:${query}`}
        contentContainerStyle={GRID_STYLE}
        renderItem={({ item }) => (
          <MaterialTile
            material={item}
            filmTitle={getFilmTitle(item)}
            onOpen={openViewer}
            onEdit={openEditor}
            onDelete={deleteMaterial}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <MaterialsHeader
        materialCount={materialCount}
        query={query}
        isSearchOpen={filter.isSearchOpen}
        onSearchChange={updateFilter}
        onAdd={addAction.onPress}
      />
      {materialCount > 0 && (
        <FilterChips
          label="Category"
          options={categoryOptions}
          value={categoryId}
          onChange={(value) => updateFilter({ categoryId: value })}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
