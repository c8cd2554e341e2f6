import { createMaterialFixture, createReviewFixture } from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

import {
  createBackupDocument,
  createLinkedRecords,
  exportBytes,
  importOnNewDevice,
} from './backup-files';
import { readSnapshot } from './notebook-snapshot';

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function omitEmptyFields(key: string, value: unknown): unknown {
  const isEmptyNameList = ['tags', 'collaborators'].includes(key) && String(value) === '';
  return value === null || isEmptyNameList ? undefined : value;
}

function escapeNonAscii(text: string): string {
  return text.replace(
    /[\u0080-\uFFFF]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

describe('a backup saved again by an editor', () => {
  it.each<[string, (text: string) => string]>([
    ['indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['no whitespace', (text) => JSON.stringify(JSON.parse(text))],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['every key in reverse order', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
    ['absent optional fields', (text) => JSON.stringify(JSON.parse(text), omitEmptyFields)],
    ['null name lists', (text) => text.replaceAll('"tags":[]', '"tags":null')],
    ['escaped non-ASCII characters', escapeNonAscii],
    ['an unreadable export time', (text) => text.replace(/("exportedAt":)".*?"/, '$1"Sunday"')],
    ['unknown keys', (text) => text.replaceAll('{', '{"comment":{"films":[1]},')],
  ])('imports the same with %s', async (_description, editText) => {
    const source = await openTestNotebook(createLinkedRecords());
    const text = new TextDecoder().decode(await exportBytes(source));

    const { device } = await importOnNewDevice(editText(text));

    expect(await readSnapshot(device)).toEqual(await readSnapshot(source.device));
  });
});

describe('a backup written by hand', () => {
  it('has its word counts recomputed', async () => {
    const reviews = [{ ...createReviewFixture({ body: '你好 world' }), wordCount: 999 }];

    const { store } = await importOnNewDevice(createBackupDocument({ reviews }));

    expect(store.getState().reviews).toMatchObject([{ wordCount: 3 }]);
  });

  it.each(['../../database.png', '/etc/still.png', 'file:///app/images/a.png', '__proto__.PNG'])(
    'has the image name %s replaced by a new one',
    async (name) => {
      const materials = [createMaterialFixture({ imageUri: name })];
      const images = [{ name, data: [btoa('still')] }];

      const { device } = await importOnNewDevice(createBackupDocument({ materials, images }));

      expect([...device.fileStorage.files.keys()]).toEqual([
        'file:///second-phone/temporary/picked.json',
        expect.stringMatching(/^file:\/\/\/second-phone\/images\/[0-9a-f-]{36}\.png$/),
      ]);
    },
  );

  it('can split an image into chunks of any size', async () => {
    const materials = [createMaterialFixture({ imageUri: 'a' })];
    const images = [{ name: 'a', data: [btoa('s'), btoa('ti'), btoa('ll!')] }];

    const { device } = await importOnNewDevice(createBackupDocument({ materials, images }));

    expect((await readSnapshot(device)).materials).toMatchObject([{ image: btoa('still!') }]);
  });

  it('leaves no file for an image that no record uses', async () => {
    const images = [{ name: 'unused.jpg', data: [btoa('still')] }];

    const { device, result } = await importOnNewDevice(createBackupDocument({ images }));

    expect(result.status).toBe('success');
    expect(await device.fileStorage.listFileNames('images')).toEqual([]);
  });
});
