import { type Dispatch, type SetStateAction, useRef, useState } from 'react';

import { useOverlay } from '@/components/overlay/use-overlay';
import type { ImageDraft } from '@/stores/image-files';
import { useActions, useServices } from '@/stores/notebook-context';

const DOWNLOAD_FAILURE_MESSAGE = 'Couldn’t download the poster. You can add one yourself.';

export interface PosterDraft {
  draft: ImageDraft | null;
  setDraft: Dispatch<SetStateAction<ImageDraft | null>>;
}

/** Downloads the poster of a lookup result into `poster`, unless the user has chosen one. */
export function useLookupPoster(poster: PosterDraft) {
  const { filmLookup, fileStorage, createId } = useServices();
  const { writeTemporaryFile } = useActions();
  const { showToast } = useOverlay();
  const [download, setDownload] = useState<Promise<ImageDraft | null> | null>(null);
  const downloadedDraftRef = useRef<ImageDraft | null>(null);
  const latestRequestIdRef = useRef(0);

  /** Resolves to null when the download fails, or when a later request supersedes `requestId`. */
  async function downloadPoster(url: string, requestId: number): Promise<ImageDraft | null> {
    const isLatest = () => requestId === latestRequestIdRef.current;
    try {
      const uri = await writeTemporaryFile(`${createId()}.jpg`, await filmLookup.posterBytes(url));
      if (!isLatest()) {
        await fileStorage.deleteTemporaryFile(uri);
        return null;
      }
      const downloadedDraft: ImageDraft = { kind: 'temporary', uri };
      downloadedDraftRef.current = downloadedDraft;
      poster.setDraft((draft) => draft ?? downloadedDraft);
      return downloadedDraft;
    } catch {
      if (isLatest()) showToast({ message: DOWNLOAD_FAILURE_MESSAGE, isError: true });
      return null;
    } finally {
      if (isLatest()) setDownload(null);
    }
  }

  /** Removes the poster of an earlier result, then downloads `url` if there is one. */
  function replacePoster(url: string | undefined) {
    const requestId = ++latestRequestIdRef.current;
    const isChosenByUser = poster.draft !== null && poster.draft !== downloadedDraftRef.current;
    if (!isChosenByUser) poster.setDraft(null);
    setDownload(url === undefined || isChosenByUser ? null : downloadPoster(url, requestId));
  }

  return {
    replacePoster,
    isDownloadingPoster: download !== null,
    /** Resolves to the poster that is being downloaded, or to null when there is none. */
    waitForPoster: async () => download,
  };
}
