import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { FilmField } from '@/components/film-picker';
import { EditorScreen } from '@/components/form/editor-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { getById } from '@/domain/collections';
import type { Material } from '@/domain/material';
import type { StackParams, StackScreenProps } from '@/navigation/routes';
import { useNotebookReader } from '@/stores/notebook-context';

import { CategoryField } from './category-field';
import { ImagePreview } from './image-preview';
import { ShotFields } from './shot-fields';
import { type MaterialEditorOptions, useMaterialEditor } from './use-material-editor';

function createEditorOptions(
  params: StackParams['MaterialEditor'],
  materials: readonly Material[],
): MaterialEditorOptions {
  if ('materialId' in params) {
    const material = getById(materials, params.materialId);
    return {
      initialValues: material,
      initialImage: { kind: 'stored', fileName: material.imageUri },
    };
  }
  const { imageUri, categoryId, filmId } = params;
  return {
    initialValues: { categoryId, filmId },
    initialImage: { kind: 'temporary', uri: imageUri },
  };
}

export function MaterialEditorScreen({ route: { params } }: StackScreenProps<'MaterialEditor'>) {
  const readNotebook = useNotebookReader();
  const [options] = useState(() => createEditorOptions(params, readNotebook().materials));
  const { form, imageUri, replaceImage, save } = useMaterialEditor(options);

  return (
    <EditorScreen title={'materialId' in params ? 'Edit material' : 'New material'} onSave={save}>
      {imageUri !== null && <ImagePreview uri={imageUri} onReplace={() => void replaceImage()} />}
      <FormTextField form={form} name="title" label="Title" placeholder="What caught your eye?" />
      <Controller
        control={form.control}
        name="categoryId"
        render={({ field }) => (
          <CategoryField categoryId={field.value ?? null} onChange={field.onChange} />
        )}
      />
      <Controller
        control={form.control}
        name="filmId"
        render={({ field }) => (
          <FilmField label="Film" filmId={field.value ?? null} onChange={field.onChange} />
        )}
      />
      <ShotFields form={form} />
      <FormTextField
        form={form}
        name="note"
        label="Note"
        placeholder="Why does this shot work?"
        multiline
      />
    </EditorScreen>
  );
}
