import { File, Paths } from 'expo-file-system';

import { openReader, openWriter } from './file-handles';

const file = new File(Paths.cache, 'new directory', '重庆森林 notes.txt');

async function writeChunks(...chunks: number[][]) {
  const writer = await openWriter(file.uri);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  await writer.close();
}

beforeEach(() => {
  jest.useRealTimers();
  for (const entry of Paths.cache.list()) entry.delete();
});

afterEach(() => jest.restoreAllMocks());

test('writes chunks in order to a file whose directory does not exist yet', async () => {
  await writeChunks([1, 2], [3]);

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});

test('replaces a longer existing file', async () => {
  await writeChunks([1, 2, 3]);
  await writeChunks([9]);

  expect([...(await file.bytes())]).toEqual([9]);
});

test('reads a full chunk, then the remainder, then no bytes', async () => {
  await writeChunks([1, 2, 3]);
  const reader = await openReader(file.uri);

  const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)];

  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});

test('rejects opening a missing file for reading', async () => {
  await expect(openReader(file.uri)).rejects.toThrow('not exist');
});

test('rejects a read after closing', async () => {
  await writeChunks([1]);
  const reader = await openReader(file.uri);

  await reader.close();

  await expect(reader.read(1)).rejects.toThrow('closed');
});

test('rejects a write after closing', async () => {
  const writer = await openWriter(file.uri);

  await writer.close();

  await expect(writer.write(Uint8Array.of(1))).rejects.toThrow('closed');
});

describe.each([
  {
    operationName: 'read',
    openOperation: async () => {
      await writeChunks([1]);
      const reader = await openReader(file.uri);
      return () => reader.read(1);
    },
  },
  {
    operationName: 'write',
    openOperation: async () => {
      const writer = await openWriter(file.uri);
      return () => writer.write(Uint8Array.of(1));
    },
  },
])('$operationName', ({ openOperation }) => {
  test.each([
    { elapsedMs: 15, expectedCallCount: 0 },
    { elapsedMs: 16, expectedCallCount: 1 },
  ])(
    'lets a queued timer run $expectedCallCount times after $elapsedMs ms',
    async ({ elapsedMs, expectedCallCount }) => {
      const getTime = jest.spyOn(performance, 'now').mockReturnValue(0);
      const runOperation = await openOperation();
      const queuedCallback = jest.fn();
      setTimeout(queuedCallback, 0);

      getTime.mockReturnValue(elapsedMs);
      await runOperation();

      expect(queuedCallback).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});
