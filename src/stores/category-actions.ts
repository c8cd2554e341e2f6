import {
  deleteRecord,
  selectRecords,
  upsertRecord,
} from '@/database/repositories/record-repository';
import { categories, materials } from '@/database/tables';
import { categorySchema, createCategoryNameSchema } from '@/domain/category';
import { removeById, replaceById, upsertById } from '@/domain/collections';

import type { ActionContext } from './notebook-state';
import { createRecordMetadata, listLinkedIds } from './record-metadata';

export function createCategoryActions({ database, services, store, runExclusive }: ActionContext) {
  return {
    /** Renames `categoryId`, or creates a category when it is null. Rejects a duplicate `name`. */
    saveCategory: (categoryId: string | null, name: string) =>
      runExclusive(async (state) => {
        const category = categorySchema.parse({
          ...createRecordMetadata(state.categories, categoryId, services.createId),
          name: createCategoryNameSchema(state.categories, categoryId).parse(name),
        });
        await database.run((client) => upsertRecord(client, categories, category));
        store.setState({ categories: upsertById(state.categories, category) });
        return category;
      }),

    /** Deletes the category. Its materials become uncategorised. */
    deleteCategory: (categoryId: string) =>
      runExclusive(async (state) => {
        const materialIds = listLinkedIds(state.materials, 'categoryId', categoryId);
        const unlinkedMaterials = await database.runTransaction(async (client) => {
          await deleteRecord(client, categories, categoryId);
          return selectRecords(client, materials, materialIds);
        });
        store.setState({
          categories: removeById(state.categories, categoryId),
          materials: replaceById(state.materials, unlinkedMaterials),
        });
      }),
  };
}
