import { findBlockIndex } from './markdown-block-search';
import { splitMarkdownBlocks } from './markdown-blocks';

describe('findBlockIndex', () => {
  it.each([
    ['empty text', '|', 0],
    ['leading blank lines', '|\n\none\n\ntwo', 0],
    ['the end of a block', 'one|\n\ntwo', 0],
    ['the start of a block', 'one\n\n|two\n\nthree', 1],
    ['blank lines between blocks', 'one\n\ntwo\n|\n\nthree', 1],
    ['trailing blank lines', 'one\n\ntwo\n\n|', 1],
    ['identical blocks', 'one\n\none\n\no|ne\n\none', 2],
    ['a paragraph that is split', `${'a'.repeat(5_001)}|${'a'.repeat(9_000)}`, 1],
  ])('finds the cursor’s block for %s', (_name, notation, expectedIndex) => {
    const body = notation.replace('|', '');

    const index = findBlockIndex(body, splitMarkdownBlocks(body), notation.indexOf('|'));

    expect(index).toBe(expectedIndex);
  });
});
