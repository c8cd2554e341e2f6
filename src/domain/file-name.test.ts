import { toSafeFileName } from './file-name';

it.each([
  ['Blade Runner 2049', 'Blade Runner 2049'],
  ['Amélie 重庆森林', 'Amélie 重庆森林'],
  ['Don’t Look Now', 'Dont Look Now'],
  ['Face/Off: 100%?', 'Face Off 100'],
  ['../../notes', 'notes'],
])('reduces %j to %j', (title, expectedName) => {
  expect(toSafeFileName(title)).toBe(expectedName);
});

it('uses the app name for a title without letters or digits', () => {
  expect(toSafeFileName('?!…')).toBe('Movie Notes');
});

it('truncates to 50 code points without splitting a surrogate pair', () => {
  expect(toSafeFileName('𠮷'.repeat(120))).toBe('𠮷'.repeat(50));
});
