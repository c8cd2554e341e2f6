import { findDevelopmentFiles } from './find-development-files';

test.each(['/dev/fake-film-lookup.ts', '/dev/assets/still.jpg', '/test/a.ts', '/e2e/a.ts'])(
  'reports %s',
  (source) => {
    expect(findDevelopmentFiles(['/index.ts', source])).toEqual([source]);
  },
);

test.each(['/src/services/device/file-storage.ts', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (source) => {
    expect(findDevelopmentFiles(['/index.ts', source])).toEqual([]);
  },
);

test('throws when the paths do not start at the project root', () => {
  expect(() => findDevelopmentFiles(['/app/index.ts', '/app/dev/a.ts'])).toThrow('/index.ts');
});
