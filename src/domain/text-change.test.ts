import { measureUnchangedEnds } from './text-change';

describe('measureUnchangedEnds', () => {
  it.each([
    ['an insertion', 'the end', 'the very end', 4, 3],
    ['a deletion', 'the very end', 'the end', 4, 3],
    ['a complete replacement', 'abc', 'xyz', 0, 0],
    ['a repeated character, without overlap', 'aa', 'aaa', 2, 0],
    ['empty text', '', 'a', 0, 0],
  ])('measures %s', (_name, previous, next, prefixLength, suffixLength) => {
    expect(measureUnchangedEnds(previous, next)).toEqual({ prefixLength, suffixLength });
  });
});
