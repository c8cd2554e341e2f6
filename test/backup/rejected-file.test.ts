import { openNotebook } from '@/stores/open-notebook';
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

import { createBackupDocument, createPickedFile, type FileContent } from './backup-files';

async function validateContent(content: FileContent, device = new TestDevice()) {
  const { actions } = await openNotebook(device.services);
  return actions.validateBackup(createPickedFile(device, content));
}

function createRewrite(id: string, parentId: string) {
  return createDialogueLineFixture({ id, text: id, kind: 'rewrite', parentId });
}

const heat = createFilmFixture({ title: 'Heat', status: 'watched' });
const still = createMaterialFixture({ title: 'Pier', imageUri: 'pier.jpg' });
const image = { name: 'pier.jpg', data: [btoa('still')] };
const project = createProjectFixture({ collaborators: ['Ana'] });
const validText = JSON.stringify(createBackupDocument({ films: [heat] }));

describe('an invalid record', () => {
  const elevenFilms = Array.from({ length: 11 }, () => createFilmFixture());

  it.each<[string, Record<string, unknown>]>([
    [
      'Film 12, “Heat”: the rating must be between 0 and 10.',
      { films: [...elevenFilms, { ...heat, rating: 11 }, { ...heat, id: 'later', rating: -1 }] },
    ],
    ['Film 1: the title can’t be empty.', { films: [{ ...heat, title: undefined }] }],
    ['Film 2: it has no details.', { films: [heat, null] }],
    [
      `Film 1, “${'🎬'.repeat(40)}…”: the title must be 120 characters or fewer.`,
      { films: [{ ...heat, title: '🎬'.repeat(121) }] },
    ],
    [
      'Film 1, “Heat”: the watched date must be a real date, as YYYY-MM-DD.',
      { films: [{ ...heat, watchedOn: '2026-02-31' }] },
    ],
    ['Film 2, “Heat”: an earlier entry has the same id.', { films: [heat, heat] }],
    [
      'Film 1, “Heat”: its image isn’t in the backup.',
      { films: [{ ...heat, posterUri: 'a.jpg' }] },
    ],
    [
      'Category 2, “LIGHTING”: an earlier category has the same name.',
      { categories: [createCategoryFixture(), createCategoryFixture({ name: ' LIGHTING ' })] },
    ],
    ['Material 1, “Pier”: its image isn’t in the backup.', { materials: [still] }],
    [
      'Material 1, “Pier”: its category isn’t in the backup.',
      { materials: [{ ...still, categoryId: 'absent' }], images: [image] },
    ],
    [
      'Material 1, “Pier”: its film isn’t in the backup.',
      { materials: [{ ...still, filmId: 'absent' }], images: [image] },
    ],
    [
      'Material 2, “Pier”: an earlier entry uses the same image.',
      { materials: [still, { ...still, id: 'second' }], images: [image] },
    ],
    [
      'Review 1, “Notes”: its film isn’t in the backup.',
      { reviews: [createReviewFixture({ title: 'Notes', filmId: 'absent' })] },
    ],
    [
      'Review 1, “Notes”: the review must be 100,000 characters or fewer.',
      { reviews: [createReviewFixture({ title: 'Notes', body: 'x'.repeat(100_001) })] },
    ],
    [
      'Task 1, “Scout the pier”: its project isn’t in the backup.',
      { tasks: [createTaskFixture({ projectId: 'absent', assignee: 'Ana' })] },
    ],
    [
      'Task 1, “Scout the pier”: the assignee must be one of the project’s collaborators.',
      {
        projects: [project],
        tasks: [createTaskFixture({ projectId: project.id, assignee: 'Bo' })],
      },
    ],
    [
      'Dialogue line 1, “Two lines”: its film isn’t in the backup.',
      { dialogueLines: [createDialogueLineFixture({ text: 'Two\nlines', filmId: 'absent' })] },
    ],
    [
      'Dialogue line 1, “Go”: its project isn’t in the backup.',
      { dialogueLines: [createDialogueLineFixture({ text: 'Go', projectId: 'absent' })] },
    ],
    [
      'Dialogue line 1, “a”: its parent line isn’t in the backup.',
      { dialogueLines: [createRewrite('a', 'absent')] },
    ],
    [
      'Dialogue line 1, “a”: it is a rewrite of itself.',
      { dialogueLines: [createRewrite('a', 'a')] },
    ],
    [
      'Dialogue line 2, “b”: it is a rewrite of itself.',
      {
        dialogueLines: [createRewrite('a', 'c'), createRewrite('b', 'c'), createRewrite('c', 'b')],
      },
    ],
    ['Image 1, “pier.jpg”: the picture is damaged.', { images: [{ ...image, data: ['c3R!'] }] }],
    ['Image 1, “pier.jpg”: the picture is damaged.', { images: [{ name: 'pier.jpg' }] }],
    ['Image 2, “pier.jpg”: an earlier image has the same name.', { images: [image, image] }],
  ])('is named: %s', async (description, lists) => {
    expect(await validateContent(createBackupDocument(lists))).toEqual({
      status: 'failure',
      code: 'invalidRecord',
      message: `${description} Nothing was imported.`,
    });
  });

  it('is named when its broken link precedes a record with an invalid field', async () => {
    const films = [{ ...heat, posterUri: 'absent.jpg' }, createFilmFixture({ year: 1 })];

    expect(await validateContent(createBackupDocument({ films }))).toMatchObject({
      message: expect.stringMatching(/^Film 1,/),
    });
  });

  it('is named instead of an earlier entry that links to it', async () => {
    const materials = [still];
    const images = [{ ...image, data: 7 }];

    expect(await validateContent(createBackupDocument({ materials, images }))).toMatchObject({
      message: expect.stringMatching(/^Image 1,/),
    });
  });
});

describe('an unreadable file', () => {
  const NOT_BACKUP = 'This file isn’t a Movie Notes backup.';
  const TRUNCATED = 'This file is incomplete. It may not have finished copying or downloading.';
  const DAMAGED = 'This backup is damaged and can’t be read.';
  const DAMAGED_FILMS = 'This backup is damaged: its “films” part can’t be read.';
  const NEWER = 'This backup was made by a newer version of Movie Notes. Update the app first.';

  it.each<[string, FileContent, string]>([
    ['an empty file', '', TRUNCATED],
    ['a truncated backup', validText.slice(0, -1), TRUNCATED],
    ['a JPEG', new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), NOT_BACKUP],
    ['plain text', 'title,year\nHeat,1995', NOT_BACKUP],
    ['a JSON list', [heat], NOT_BACKUP],
    ['another app’s JSON with a films list', { films: [{ name: 'Heat' }] }, NOT_BACKUP],
    ['another app’s JSON with a high version', { schemaVersion: 9, format: 'other' }, NOT_BACKUP],
    ['a newer version', createBackupDocument({ schemaVersion: 2 }), NEWER],
    [
      'a newer version stated after records of a new shape',
      { films: [{ titles: ['Heat'] }], tasks: {}, format: 'movie-notes-backup', schemaVersion: 2 },
      NEWER,
    ],
    ['a missing comma', validText.replace(',"title"', '"title"'), DAMAGED_FILMS],
    ['text after the end', `${validText}{}`, DAMAGED],
    ['invalid UTF-8', Buffer.from(validText.replace('Heat', 'Amélie'), 'latin1'), DAMAGED_FILMS],
    [
      'no schema version',
      createBackupDocument({ schemaVersion: undefined }),
      'This backup is damaged: its “schemaVersion” part isn’t valid.',
    ],
    [
      'a lookup setting that is not a boolean',
      createBackupDocument({ settings: { lookupEnabled: 'no' } }),
      'This backup is damaged: its “settings” part isn’t valid.',
    ],
    [
      'an absent list',
      createBackupDocument({ reviews: undefined }),
      'This backup is damaged: its “reviews” part is missing or isn’t a list.',
    ],
    [
      'an object in place of a list',
      createBackupDocument({ films: { heat } }),
      'This backup is damaged: its “films” part is missing or isn’t a list.',
    ],
    [
      'a repeated list',
      validText.replace('"images"', '"films":[],"images"'),
      'This backup is damaged: its “films” part appears twice.',
    ],
  ])('has its own message for %s', async (_description, content, expectedMessage) => {
    expect(await validateContent(content)).toMatchObject({
      message: `${expectedMessage} Nothing was imported.`,
    });
  });
});

// The files that exceed a limit are also truncated, so a refusal at their end would say that.
describe('the limits', () => {
  const HEADER = '{"format":"movie-notes-backup","schemaVersion":1';
  const TOO_LARGE =
    'A backup can’t hold an image or entry larger than 32 MB. Nothing was imported.';

  function createImageDocument(byteCount: number) {
    const data = [Buffer.alloc(byteCount).toString('base64')];
    return createBackupDocument({ images: [{ name: 'a.jpg', data }] });
  }

  it('refuse record 200,001', async () => {
    expect(await validateContent(`${HEADER},"films":[${'0,'.repeat(200_001)}`)).toMatchObject({
      message: 'A backup can hold at most 200,000 entries. Nothing was imported.',
    });
  });

  it('refuse a record of more than 32 MB', async () => {
    const content = `${HEADER},"films":[{"note":"${'x'.repeat(32_500_000)}`;

    expect(await validateContent(content)).toMatchObject({ message: TOO_LARGE });
  });

  it('accept an image of exactly 32 MB', async () => {
    expect((await validateContent(createImageDocument(32_000_000))).status).toBe('success');
  });

  it('refuse an image of one byte more than 32 MB', async () => {
    expect(await validateContent(createImageDocument(32_000_001))).toMatchObject({
      message: TOO_LARGE,
    });
  });

  it('accept nesting depth 16', async () => {
    const extra: unknown = JSON.parse('['.repeat(15) + ']'.repeat(15));

    expect((await validateContent(createBackupDocument({ extra }))).status).toBe('success');
  });

  it('refuse nesting depth 17', async () => {
    expect(await validateContent(`${HEADER},"extra":${'['.repeat(16)}`)).toMatchObject({
      message: 'A backup can’t be nested more than 16 levels deep. Nothing was imported.',
    });
  });

  it('refuse a file larger than the free space', async () => {
    const device = new TestDevice();
    device.fileStorage.freeSpace = validText.length - 1;

    expect(await validateContent(validText, device)).toMatchObject({
      message: 'There isn’t enough free space on this phone. Nothing was imported.',
    });
  });
});
