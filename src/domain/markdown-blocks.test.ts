import { findBlockIndex, hasExcessiveMarkup, splitMarkdownBlocks } from './markdown-blocks';

function listSources(body: string): string[] {
  return splitMarkdownBlocks(body).map((block) => block.source);
}

describe('splitMarkdownBlocks', () => {
  it('splits at blank lines and keeps single line breaks', () => {
    expect(listSources('\n# One\ntwo\n \n\nthree\n')).toEqual(['# One\ntwo', 'three']);
  });

  it('returns no block for blank text', () => {
    expect(listSources(' \n ')).toEqual([]);
  });

  it.each([
    ['sentences', 'It rains. '.repeat(9_999).trim()],
    ['list items', '- a\n'.repeat(25_000).trim()],
    ['one word', 'a'.repeat(100_000)],
  ])('divides a paragraph of %s into bounded blocks without losing text', (_name, body) => {
    const sources = listSources(body);

    expect(sources.join('')).toBe(body);
    expect(Math.max(...sources.map((source) => source.length))).toBeLessThanOrEqual(5_000);
  });

  it('does not divide a surrogate pair', () => {
    expect(listSources(`a${'𠮷'.repeat(3_000)}`)[1]).toMatch(/^𠮷+$/u);
  });
});

describe('hasExcessiveMarkup', () => {
  it.each(['>'.repeat(50), '- '.repeat(50), '*a '.repeat(500)])('detects source %#', (source) => {
    expect(hasExcessiveMarkup(source)).toBe(true);
  });

  it('accepts ordinary nesting', () => {
    expect(hasExcessiveMarkup('> - **one** and *two*\n>   - three')).toBe(false);
  });
});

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
