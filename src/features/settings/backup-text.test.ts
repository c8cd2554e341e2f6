import { describeMissingImages, formatFileSize } from './backup-text';

it.each([
  [200, '1 KB'],
  [999_499, '999 KB'],
  [999_500, '1 MB'],
  [52_440_000, '52.4 MB'],
  [1_240_000_000, '1.2 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});

it('names three missing images and counts the rest', () => {
  expect(describeMissingImages(['A', 'B', 'C', 'D', 'E'])).toBe(
    '5 pictures are no longer on this phone: “A”, “B”, “C” and 2 more. Everything else is in the backup.',
  );
});
