import type { FileStorage, StorageDirectory } from '@/services/file-storage';

/** Resolves once public/file-worker.js controls this page. */
async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/file-worker.js');
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active?.postMessage('claim');
  });
}

async function readBlob(uri: string): Promise<Blob | null> {
  const response = await fetch(uri);
  return response.ok ? response.blob() : null;
}

async function requireBlob(uri: string): Promise<Blob> {
  const blob = await readBlob(uri);
  if (!blob) throw new Error(`No file exists at uri ${uri}`);
  return blob;
}

/** Keeps files in Cache Storage, one cache per directory. Pickers supply `blob:` URIs. */
export function createBrowserFileStorage(notebookName: string): FileStorage {
  const workerStarted = startFileWorker();

  function getUri(directory: StorageDirectory, fileName: string): string {
    return `${location.origin}/files/${notebookName}/${directory}/${encodeURIComponent(fileName)}`;
  }

  async function openParentCache(uri: string): Promise<Cache> {
    await workerStarted;
    return caches.open(uri.slice(0, uri.lastIndexOf('/')));
  }

  async function listUris(directory: StorageDirectory): Promise<string[]> {
    const cache = await openParentCache(getUri(directory, ''));
    return (await cache.keys()).map((request) => request.url);
  }

  async function writeBlob(uri: string, blob: Blob): Promise<void> {
    await (await openParentCache(uri)).put(uri, new Response(blob));
  }

  async function deleteFile(uri: string): Promise<void> {
    await (await openParentCache(uri)).delete(uri);
  }

  return {
    getUri,
    deleteFile,
    listFileNames: async (directory) =>
      (await listUris(directory)).map((uri) =>
        decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1)),
      ),
    getSize: async (uri) => (await readBlob(uri))?.size ?? null,
    getFreeSpace: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    copyFile: async (sourceUri, destinationUri) =>
      writeBlob(destinationUri, await requireBlob(sourceUri)),
    openReader: async (uri) => {
      const blob = await requireBlob(uri);
      let offset = 0;
      return {
        read: async (byteCount) => {
          const chunk = blob.slice(offset, offset + byteCount);
          offset += chunk.size;
          return new Uint8Array(await chunk.arrayBuffer());
        },
        close: async () => undefined,
      };
    },
    openWriter: async (uri) => {
      const chunks: Blob[] = [];
      return {
        write: async (bytes) => void chunks.push(new Blob([bytes.slice()])),
        close: () => writeBlob(uri, new Blob(chunks)),
      };
    },
    deleteTemporaryFile: async (uri) => {
      if (uri.startsWith('blob:')) URL.revokeObjectURL(uri);
      else if (uri.startsWith(getUri('temporary', ''))) await deleteFile(uri);
    },
    clearTemporaryFiles: async (keepUri) => {
      for (const uri of await listUris('temporary')) {
        if (uri !== keepUri) await deleteFile(uri);
      }
    },
    clearImageCaches: async () => undefined,
  };
}
