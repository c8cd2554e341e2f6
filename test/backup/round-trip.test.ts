import { randomBytes } from 'node:crypto';

import type { NotebookRecords } from '@/domain/notebook';
import {
  createDialogueLineFixture,
  createFilmFixture,
  createMaterialFixture,
  createProjectFixture,
  createReviewFixture,
  createTaskFixture,
} from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

import {
  createLinkedRecords,
  exportBytes,
  getSuccessValue,
  importOnNewDevice,
} from './backup-files';
import { readSnapshot } from './notebook-snapshot';

type TestNotebook = Awaited<ReturnType<typeof openTestNotebook>>;

/** Returns snapshots of `source` and of a new device that imported its export. */
async function runRoundTrip(source: TestNotebook) {
  const target = await importOnNewDevice(await exportBytes(source));
  getSuccessValue(target.result);
  return {
    original: await readSnapshot(source.device),
    restored: await readSnapshot(target.device),
  };
}

const project = createProjectFixture();
const AWKWARD_TEXT = '👩‍👩‍👧 重庆森林 "quoted" \\n </script>\r\n\ttab\u2028line\u0001 end';

describe('export then import', () => {
  it.each<[string, Partial<NotebookRecords>]>([
    ['an empty notebook', {}],
    ['every field and link of every kind of record', createLinkedRecords()],
    [
      'an Excerpt without a film',
      { dialogueLines: [createDialogueLineFixture({ kind: 'excerpt' })] },
    ],
    [
      'a Rewrite without a parent',
      { dialogueLines: [createDialogueLineFixture({ kind: 'rewrite' })] },
    ],
    [
      'a To do task at 90',
      { projects: [project], tasks: [createTaskFixture({ projectId: project.id, progress: 90 })] },
    ],
    ['a rating of 0', { films: [createFilmFixture({ status: 'watched', rating: 0 })] }],
    [
      'a year and a watched date in the future',
      { films: [createFilmFixture({ year: 2999, status: 'watched', watchedOn: '2999-01-01' })] },
    ],
    ['emoji, CJK, escapes and line breaks', { films: [createFilmFixture({ note: AWKWARD_TEXT })] }],
    [
      'a review of 100,000 emoji',
      { reviews: [createReviewFixture({ body: '🎬'.repeat(100_000) })] },
    ],
    ['whitespace around a review', { reviews: [createReviewFixture({ body: '\n  text \n\n' })] }],
    ['an empty review body', { reviews: [createReviewFixture({ body: '' })] }],
    [
      'U+FEFF inside text',
      { reviews: [createReviewFixture({ body: 'a\uFEFFb \uFEFF森\n\uFEFF' })] },
    ],
    ['an unpaired surrogate', { reviews: [createReviewFixture({ body: 'cut \uD83C here' })] }],
  ])('restores %s', async (_description, records) => {
    const { original, restored } = await runRoundTrip(await openTestNotebook(records));

    expect(restored).toEqual(original);
  });

  it.each([1, 2, 49_151, 49_152, 49_153, 600_001])(
    'restores an image of %i bytes',
    async (byteCount) => {
      const source = await openTestNotebook();
      const bytes = randomBytes(byteCount);
      const { uri } = source.device.createPickedImage(bytes);
      await source.actions.saveMaterial(null, createMaterialFixture(), { kind: 'temporary', uri });

      const { restored } = await runRoundTrip(source);

      expect(restored.materials).toMatchObject([{ image: bytes.toString('base64') }]);
    },
  );

  it('keeps the order of records with equal timestamps', async () => {
    const timestamps = { createdAt: project.createdAt, updatedAt: project.createdAt };
    const ids = Array.from({ length: 120 }, (_, index) => `id-${(index * 37) % 120}`);
    const source = await openTestNotebook({
      films: ids.map((id) => createFilmFixture({ id, ...timestamps })),
      reviews: ids.map((id) => createReviewFixture({ id, ...timestamps })),
    });

    const { original, restored } = await runRoundTrip(source);

    expect(restored).toEqual(original);
  });

  it('restores a rewrite whose parent comes in a later chunk of the file', async () => {
    const parent = createDialogueLineFixture();
    const rewrite = createDialogueLineFixture({ kind: 'rewrite', parentId: parent.id });
    const fillers = Array.from({ length: 150 }, () =>
      createDialogueLineFixture({ text: 'x'.repeat(2_000) }),
    );
    const source = await openTestNotebook({ dialogueLines: [rewrite, ...fillers, parent] });

    const { original, restored } = await runRoundTrip(source);

    expect(restored).toEqual(original);
  });

  it('restores a material whose image file was missing, with its note', async () => {
    const material = createMaterialFixture({ note: 'Backlit' });
    const source = await openTestNotebook({ materials: [material] });
    source.device.fileStorage.files.clear();

    const { restored } = await runRoundTrip(source);

    expect(restored.materials).toMatchObject([{ note: 'Backlit', image: null }]);
  });

  it('restores the lookup setting', async () => {
    const source = await openTestNotebook();
    await source.actions.setLookupEnabled(false);

    const { device } = await importOnNewDevice(await exportBytes(source));

    expect((await device.readStoredState()).settings.lookupEnabled).toBe(false);
  });
});
