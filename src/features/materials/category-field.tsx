import { PickerSheet } from '@/components/overlay/picker-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';
import { FieldError } from '@/components/ui/field';
import { OptionRow } from '@/components/ui/option-row';
import { SelectField } from '@/components/ui/select-field';
import { createCategoryNameSchema } from '@/domain/category';
import { findById } from '@/domain/collections';
import { formatCount, includesName } from '@/domain/text';
import { useNotebook } from '@/stores/notebook-context';

import { CategoryCover } from './category-cover';
import { type CountedCategory, useCountedCategories } from './use-counted-categories';
import { useSaveCategory } from './use-save-category';

function getCategoryName({ name }: { name: string }): string {
  return name;
}

function describeCategory({ name, materialCount, coverFileName }: CountedCategory) {
  return {
    label: name,
    detail: formatCount(materialCount, 'material'),
    leading: <CategoryCover fileName={coverFileName} height={40} />,
  };
}

interface CreateCategoryRowProps {
  name: string;
  onCreate: (categoryId: string) => void;
}

/** Creates a category from the search text, so that adding one never means leaving the form. */
function CreateCategoryRow({ name, onCreate }: CreateCategoryRowProps) {
  const categories = useNotebook((state) => state.categories);
  const saveCategory = useSaveCategory(null, ({ id }) => onCreate(id));
  if (name.trim() === '' || includesName(categories.map(getCategoryName), name)) return null;

  const result = createCategoryNameSchema(categories, null).safeParse(name);
  if (!result.success) return <FieldError message={result.error.issues[0]?.message} />;
  return (
    <OptionRow
      icon="add"
      label={`Add “${result.data}”`}
      onPress={() => void saveCategory(result.data)}
    />
  );
}

interface CategoryFieldProps {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

function CategoryPickerSheet({ categoryId, onChange }: CategoryFieldProps) {
  const { categories } = useCountedCategories(useNotebook((state) => state.materials));
  return (
    <PickerSheet
      title="Choose a category"
      searchLabel="Search or create a category"
      items={categories}
      selectedId={categoryId}
      getSearchText={getCategoryName}
      describeItem={describeCategory}
      noneLabel="No category"
      emptyMessage="You have no categories yet. Type a name, such as Lighting, to create the first."
      renderFooter={(query) => <CreateCategoryRow name={query} onCreate={onChange} />}
      onSelect={onChange}
    />
  );
}

export function CategoryField({ categoryId, onChange }: CategoryFieldProps) {
  const category = useNotebook((state) => findById(state.categories, categoryId));
  const { openSheet } = useOverlay();

  async function pickCategory() {
    const chosenId = await openSheet<string | null>((close) => (
      <CategoryPickerSheet categoryId={categoryId} onChange={close} />
    ));
    if (chosenId !== undefined) onChange(chosenId);
  }

  return (
    <SelectField
      label="Category"
      icon="category"
      placeholder="Choose or create one"
      valueLabel={category?.name ?? null}
      onPress={() => void pickCategory()}
    />
  );
}
