import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '@/components/overlay/use-overlay';
import { EmptyState } from '@/components/ui/empty-state';
import { AddButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { SCREEN_MARGIN } from '@/constants/tokens';
import type { Category } from '@/domain/category';
import { formatCount } from '@/domain/text';
import type { StackScreenProps } from '@/navigation/routes';
import { useActions, useNotebook } from '@/stores/notebook-context';

import { CategoryNameSheet } from './category-name-sheet';
import { CategoryRow } from './category-row';
import { type CountedCategory, useCountedCategories } from './use-counted-categories';

function describeDeletion(materialCount: number): string {
  if (materialCount === 0) return 'No materials are in this category.';
  return `${formatCount(materialCount, 'material')} will be kept and become uncategorised.`;
}

export function CategoriesScreen({ navigation }: StackScreenProps<'Categories'>) {
  const insets = useSafeAreaInsets();
  const materials = useNotebook((state) => state.materials);
  const { categories, uncategorisedCount } = useCountedCategories(materials);
  const { deleteCategory } = useActions();
  const { confirmDelete, openSheet } = useOverlay();

  function openNameSheet(category?: Category) {
    void openSheet((close) => <CategoryNameSheet category={category} close={close} />);
  }

  function openMaterials(categoryId: string) {
    navigation.popTo('Tabs', { screen: 'Materials', params: { categoryId } });
  }

  function confirmAndDelete({ id, name, materialCount }: CountedCategory) {
    return confirmDelete({
      noun: 'category',
      title: `Delete “${name}”?`,
      message: describeDeletion(materialCount),
      onDelete: () => deleteCategory(id),
    });
  }

  const isEmpty = categories.length === 0;
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={
          isEmpty ? 'No categories yet' : formatCount(categories.length, 'category', 'categories')
        }
        title="Categories"
        actions={<AddButton label="Add category" onPress={() => openNameSheet()} />}
      />
      {isEmpty ? (
        <EmptyState
          icon="category"
          title="Sort your stills your way"
          message="Group them by lighting, colour, composition or whatever you look for."
          action={{ label: 'Add a category', onPress: () => openNameSheet() }}
        />
      ) : (
        <List
          data={categories}
          contentContainerStyle={{
            padding: SCREEN_MARGIN,
            paddingBottom: insets.bottom + SCREEN_MARGIN,
          }}
          renderItem={({ item }) => (
            <CategoryRow
              category={item}
              onOpen={() => openMaterials(item.id)}
              onRename={() => openNameSheet(item)}
              onDelete={() => void confirmAndDelete(item)}
            />
          )}
          ListFooterComponent={
            uncategorisedCount > 0 ? (
              <Text variant="caption" color="textMuted" className="pt-2 text-center">
                {formatCount(uncategorisedCount, 'material is', 'materials are')} uncategorised.
              </Text>
            ) : null
          }
        />
      )}
    </Screen>
  );
}
