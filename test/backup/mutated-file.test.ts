import fc from 'fast-check';

import { openTestNotebook } from '@test/support/test-device';

import { createLinkedRecords, createPickedFile, exportBytes } from './backup-files';
import { readSnapshot } from './notebook-snapshot';

const SEED = 20_270_110;

let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await exportBytes(await openTestNotebook(createLinkedRecords()));
});

/** Imports `bytes` over a notebook. A rejection must be explained and must change nothing. */
async function expectWholeNotebookAfterImport(bytes: Uint8Array) {
  const { actions, device, store } = await openTestNotebook(createLinkedRecords());
  const previousState = store.getState();
  const previousFiles = new Map(device.fileStorage.files);
  const uri = createPickedFile(device, bytes);

  const validation = await actions.validateBackup(uri);
  const result = await actions.importBackup(uri);
  device.fileStorage.files.delete(uri);

  expect(result.status).toBe(validation.status);
  if (result.status === 'success') {
    expect((await actions.exportBackup()).status).toBe('success');
    expect((await readSnapshot(device)).orphanedFileNames).toEqual([]);
  } else {
    expect(validation).not.toMatchObject({ code: 'storageFailure' });
    expect(await device.readStoredState()).toEqual(previousState);
    expect(device.fileStorage.files).toEqual(previousFiles);
  }
  return result;
}

function replaceValue(text: string, valueIndex: number, replacement: unknown): string {
  let visitedCount = 0;
  return JSON.stringify(JSON.parse(text), (_key, value: unknown) => {
    visitedCount += 1;
    return visitedCount === valueIndex ? replacement : value;
  });
}

it('rejects a backup truncated at a random byte as incomplete', async () => {
  // The last byte is a line break, without which the file is still complete.
  const byteCounts = fc.nat(backupBytes.length - 2);

  await fc.assert(
    fc.asyncProperty(byteCounts, async (byteCount) => {
      const result = await expectWholeNotebookAfterImport(backupBytes.slice(0, byteCount));

      expect(result).toMatchObject({ code: 'truncated' });
    }),
    { seed: SEED, numRuns: 40 },
  );
});

it('leaves a whole notebook after random bytes are replaced, inserted or removed', async () => {
  const splices = fc.record({
    offset: fc.noBias(fc.nat(backupBytes.length - 1)),
    removedCount: fc.nat(3),
    inserted: fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc.string({ maxLength: 3 }).map((text) => new TextEncoder().encode(text)),
    ),
  });

  await fc.assert(
    fc.asyncProperty(splices, async ({ offset, removedCount, inserted }) => {
      const parts = [
        backupBytes.slice(0, offset),
        inserted,
        backupBytes.slice(offset + removedCount),
      ];

      await expectWholeNotebookAfterImport(Buffer.concat(parts));
    }),
    { seed: SEED, numRuns: 80 },
  );
});

it('leaves a whole notebook after a random JSON value is replaced or removed', async () => {
  const text = new TextDecoder().decode(backupBytes);
  const valueIndexes = fc.noBias(fc.integer({ min: 2, max: text.split(/[,[{]/).length }));
  const replacements = fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined });

  await fc.assert(
    fc.asyncProperty(valueIndexes, replacements, async (valueIndex, replacement) => {
      await expectWholeNotebookAfterImport(
        Buffer.from(replaceValue(text, valueIndex, replacement)),
      );
    }),
    { seed: SEED, numRuns: 80 },
  );
});
