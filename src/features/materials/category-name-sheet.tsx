import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/form/form-text-field';
import { SheetBody } from '@/components/overlay/sheet-body';
import { useSheetAutoFocus } from '@/components/overlay/use-sheet-auto-focus';
import { Button } from '@/components/ui/button';
import { type Category, createCategoryNameSchema } from '@/domain/category';
import { useNotebook } from '@/stores/notebook-context';

import { useSaveCategory } from './use-save-category';

interface CategoryNameSheetProps {
  /** The category to rename. Omit it to create one. */
  category?: Category;
  close: () => void;
}

export function CategoryNameSheet({ category, close }: CategoryNameSheetProps) {
  const categoryId = category?.id ?? null;
  const categories = useNotebook((state) => state.categories);
  const form = useForm({
    resolver: zodResolver(z.object({ name: createCategoryNameSchema(categories, categoryId) })),
    defaultValues: { name: category?.name ?? '' },
  });
  const saveCategory = useSaveCategory(categoryId, () => close());
  const submitName = () => void form.handleSubmit(({ name }) => saveCategory(name))();

  useSheetAutoFocus(() => form.setFocus('name'));

  return (
    <SheetBody title={category ? 'Rename category' : 'New category'}>
      <FormTextField
        form={form}
        name="name"
        label="Name"
        placeholder="Lighting, Colour, Costume…"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
      <Button
        label={category ? 'Save name' : 'Create category'}
        className="mt-1"
        onPress={submitName}
      />
      <Button label="Cancel" variant="secondary" onPress={() => close()} />
    </SheetBody>
  );
}
