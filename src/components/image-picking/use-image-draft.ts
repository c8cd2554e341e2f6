import { useEffect, useState } from 'react';

import { ignoreFailure } from '@/lib/ignore-failure';
import type { ImageDraft } from '@/stores/image-files';
import { useServices } from '@/stores/notebook-context';

/** Holds a form's image, and deletes a temporary file once it is replaced or the form closes. */
export function useImageDraft<Draft extends ImageDraft | null>(initialDraft: Draft) {
  const { fileStorage } = useServices();
  const [firstDraft] = useState(initialDraft);
  const [draft, setDraft] = useState<Draft | ImageDraft>(firstDraft);
  const temporaryUri = draft?.kind === 'temporary' ? draft.uri : null;

  useEffect(() => {
    if (temporaryUri === null) return;
    return () => void ignoreFailure(fileStorage.deleteTemporaryFile(temporaryUri));
  }, [fileStorage, temporaryUri]);

  return {
    draft,
    setDraft,
    uri: draft?.kind === 'stored' ? fileStorage.getUri('images', draft.fileName) : temporaryUri,
    hasChanged: temporaryUri !== null || draft !== firstDraft,
  };
}
