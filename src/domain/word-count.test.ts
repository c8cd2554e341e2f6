import fc from 'fast-check';

import { countWordChange, countWords } from './word-count';

describe('countWords', () => {
  it.each([
    ['你好 world', 3],
    ['我爱Heat。', 3],
    ["don't stop", 2],
    ['## Act one', 3],
    ['', 0],
    [' \n\t\u3000', 0],
    ['ラーメン', 4],
    ['か\u3099', 1],
    ['기생충', 3],
    ['𠮷野', 2],
    ['one，two', 2],
    ['「」。', 0],
  ])('counts %j as %i', (text, expectedCount) => {
    expect(countWords(text)).toBe(expectedCount);
  });
});

describe('countWordChange', () => {
  it('equals the difference of two full counts for any replacement', () => {
    const unit = fc.constantFrom('a', 'b', ' ', '\n', '\t', '。', '，', '森', '𠮷', '𠮟', '🎬');
    const text = fc.string({ unit, maxLength: 12 });

    fc.assert(
      fc.property(text, text, text, text, (prefix, removed, inserted, suffix) => {
        const previous = prefix + removed + suffix;
        const next = prefix + inserted + suffix;

        expect(countWordChange(previous, next)).toBe(countWords(next) - countWords(previous));
      }),
      { seed: 1895, numRuns: 2_000 },
    );
  });
});
