import { File, FileMode } from 'expo-file-system';

import type { ByteReader, ByteWriter } from '../file-storage';

const FRAME_DURATION_MS = 16;

/**
 * Returns a function that waits for a macrotask once per frame of elapsed time. File handles are
 * synchronous, so a loop that awaited only them would block rendering and touch events.
 */
function createFrameYielder(): () => Promise<void> {
  let lastYieldTime = performance.now();
  return async () => {
    if (performance.now() - lastYieldTime < FRAME_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTime = performance.now();
  };
}

export async function openReader(uri: string): Promise<ByteReader> {
  // In its default read-write mode, Android creates a missing file instead of throwing.
  const handle = new File(uri).open(FileMode.ReadOnly);
  const yieldIfDue = createFrameYielder();
  return {
    read: async (byteCount) => {
      await yieldIfDue();
      return handle.readBytes(byteCount);
    },
    close: async () => handle.close(),
  };
}

export async function openWriter(uri: string): Promise<ByteWriter> {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const yieldIfDue = createFrameYielder();
  return {
    write: async (bytes) => {
      handle.writeBytes(bytes);
      await yieldIfDue();
    },
    close: async () => handle.close(),
  };
}
