import { BACKUP_FORMAT } from '@/backup/backup-format';
import type { BackupResult } from '@/backup/backup-operation';
import type { NotebookRecords } from '@/domain/notebook';
import { type Notebook, openNotebook } from '@/stores/open-notebook';
import {
  createCategoryFixture,
  createDialogueLineFixture,
  createFilmFixture,
  createMaterialFixture,
  createProjectFixture,
  createReviewFixture,
  createTaskFixture,
} from '@test/support/record-fixtures';
import { TestDevice } from '@test/support/test-device';

/** Two or more records of every kind, with every optional field set on one and every link used. */
export function createLinkedRecords(): NotebookRecords {
  const film = createFilmFixture({
    title: 'Heat',
    year: 1995,
    director: 'Michael Mann',
    genre: 'Crime',
    plot: 'A crew of thieves…',
    posterUri: 'heat.png',
    externalId: 'tt0113277',
    status: 'rewatch',
    rating: 8.5,
    watchedOn: '2026-03-01',
    note: 'The diner.\nTwo shots, no master.',
  });
  const category = createCategoryFixture();
  const project = createProjectFixture({ description: 'A short', collaborators: ['Zoë', '王芳'] });
  const excerpt = createDialogueLineFixture({
    kind: 'excerpt',
    speaker: 'Neil',
    filmId: film.id,
    tags: ['diner'],
  });
  return {
    films: [film, createFilmFixture({ title: '重庆森林' })],
    categories: [category, createCategoryFixture({ name: 'Colour' })],
    materials: [
      createMaterialFixture({
        categoryId: category.id,
        filmId: film.id,
        timecode: '01:02:03',
        shotType: 'Two shot',
        note: 'Blue hour 🎬',
      }),
      createMaterialFixture(),
    ],
    reviews: [
      createReviewFixture({ filmId: film.id, status: 'finished', tags: ['noir'] }),
      createReviewFixture({ body: '## Act one\n\n> 你好 world\n' }),
    ],
    projects: [project, createProjectFixture({ name: 'Second feature' })],
    tasks: [
      createTaskFixture({
        projectId: project.id,
        type: 'shootPrep',
        assignee: 'Zoë',
        dueDate: '2027-02-01',
        progress: 40,
        status: 'inProgress',
        notes: 'Check the tide',
      }),
      createTaskFixture({ projectId: project.id }),
    ],
    dialogueLines: [
      excerpt,
      createDialogueLineFixture({ kind: 'rewrite', parentId: excerpt.id, projectId: project.id }),
    ],
  };
}

/** A valid, empty backup document with `overrides` applied. */
export function createBackupDocument(overrides: Record<string, unknown> = {}) {
  return {
    format: BACKUP_FORMAT,
    schemaVersion: 1,
    films: [],
    categories: [],
    materials: [],
    reviews: [],
    projects: [],
    tasks: [],
    dialogueLines: [],
    images: [],
    ...overrides,
  };
}

/** Bytes and text are the file's content as they are; any other value is written as JSON. */
export type FileContent = Uint8Array | string | object;

/** Writes `content` where the document picker leaves its copy, and returns the URI. */
export function createPickedFile({ fileStorage }: TestDevice, content: FileContent): string {
  const uri = fileStorage.getUri('temporary', 'picked.json');
  if (ArrayBuffer.isView(content)) {
    fileStorage.files.set(uri, content as Uint8Array);
  } else {
    const text = typeof content === 'string' ? content : JSON.stringify(content);
    fileStorage.files.set(uri, new TextEncoder().encode(text));
  }
  return uri;
}

export function getSuccessValue<Value>(result: BackupResult<Value>): Value {
  if (result.status === 'success') return result.value;
  throw new Error(`Expected status success, received ${JSON.stringify(result)}`);
}

export async function exportBytes({
  actions,
  device,
}: Pick<Notebook, 'actions'> & { device: TestDevice }): Promise<Uint8Array> {
  return device.fileStorage.readFile(getSuccessValue(await actions.exportBackup()).uri);
}

/** Imports `content` on a new device, whose files are in a different directory. */
export async function importOnNewDevice(content: FileContent) {
  const device = new TestDevice('file:///second-phone');
  const notebook = await openNotebook(device.services);
  const result = await notebook.actions.importBackup(createPickedFile(device, content));
  return { device, result, ...notebook };
}
