import { deleteRecord, upsertRecord } from '@/database/repositories/record-repository';
import { materials } from '@/database/tables';
import { findById, getById, removeById, upsertById } from '@/domain/collections';
import { type MaterialFields, materialSchema } from '@/domain/material';

import { commitWithImage, deleteImageFile, type ImageDraft } from './image-files';
import type { ActionContext } from './notebook-state';
import { createRecordMetadata } from './record-metadata';

export function createMaterialActions(context: ActionContext) {
  const { database, services, store, runExclusive } = context;
  return {
    /** Updates `materialId`, or creates a material when it is null. */
    saveMaterial: (materialId: string | null, fields: MaterialFields, image: ImageDraft) =>
      runExclusive((state) => {
        const metadata = createRecordMetadata(state.materials, materialId, services.createId);
        const previousFileName = findById(state.materials, materialId)?.imageUri ?? null;
        return commitWithImage(context, { draft: image, previousFileName }, async (imageUri) => {
          const material = materialSchema.parse({ ...fields, ...metadata, imageUri });
          await database.run((client) => upsertRecord(client, materials, material));
          store.setState({ materials: upsertById(state.materials, material) });
          return material;
        });
      }),

    deleteMaterial: (materialId: string) =>
      runExclusive(async (state) => {
        const { imageUri } = getById(state.materials, materialId);
        await database.run((client) => deleteRecord(client, materials, materialId));
        store.setState({ materials: removeById(state.materials, materialId) });
        await deleteImageFile(context, imageUri);
      }),
  };
}
