import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useEditor } from '@/components/form/use-editor';
import { useImageDraft } from '@/components/image-picking/use-image-draft';
import { useImagePicker } from '@/components/image-picking/use-image-picker';
import { type Material, materialFieldsSchema } from '@/domain/material';
import type { ImageDraft } from '@/stores/image-files';
import { useActions } from '@/stores/notebook-context';

export interface MaterialEditorOptions {
  /** A stored material, or the preset links of a new one, which has no `id`. */
  initialValues: Partial<Material>;
  initialImage: ImageDraft;
}

export function useMaterialEditor({ initialValues, initialImage }: MaterialEditorOptions) {
  const { saveMaterial } = useActions();
  const pickImage = useImagePicker();
  const image = useImageDraft(initialImage);
  const form = useForm({
    resolver: zodResolver(materialFieldsSchema),
    defaultValues: {
      title: initialValues.title ?? '',
      categoryId: initialValues.categoryId ?? null,
      filmId: initialValues.filmId ?? null,
      timecode: initialValues.timecode ?? '',
      shotType: initialValues.shotType ?? '',
      note: initialValues.note ?? '',
    },
  });
  const { save } = useEditor({
    form,
    hasOtherChanges: image.hasChanged,
    onSave: (fields) => saveMaterial(initialValues.id ?? null, fields, image.draft),
  });

  async function replaceImage() {
    const uri = await pickImage();
    if (uri !== null) image.setDraft({ kind: 'temporary', uri });
  }

  return { form, imageUri: image.uri, replaceImage, save };
}

export type MaterialForm = ReturnType<typeof useMaterialEditor>['form'];
