import { appendTags, listTagSuggestions, parseTagInput } from './tags';

describe('parseTagInput', () => {
  it.each([
    ['  deadpan ', ['deadpan']],
    ['#deadpan', ['deadpan']],
    ['last line, #subtext', ['last line', 'subtext']],
    ['告别，记忆、雨', ['告别', '记忆', '雨']],
    ['c#', ['c#']],
    [' , #, ', []],
  ])('parses %j as %j', (input, expectedNames) => {
    expect(parseTagInput(input)).toEqual(expectedNames);
  });
});

describe('appendTags', () => {
  it('skips a duplicate that differs in case, without an error', () => {
    expect(appendTags(['Pride'], ['pride'])).toEqual({ tags: ['Pride'], rejectedNames: [] });
  });

  it('accepts a name of 30 code points', () => {
    expect(appendTags([], ['𠮷'.repeat(30)]).tags).toHaveLength(1);
  });

  it('rejects a name of 31 characters and keeps the others', () => {
    const longName = 'a'.repeat(31);

    expect(appendTags([], [longName, 'pride'])).toEqual({
      tags: ['pride'],
      rejectedNames: [longName],
      error: 'The tag must be 30 characters or fewer.',
    });
  });

  it('rejects the 21st tag', () => {
    const names = Array.from({ length: 21 }, (_, index) => `tag ${index + 1}`);

    expect(appendTags([], names)).toMatchObject({
      rejectedNames: ['tag 21'],
      error: 'There can be at most 20 tags.',
    });
  });
});

describe('listTagSuggestions', () => {
  it('orders by use count, then alphabetically', () => {
    const records = [{ tags: ['pride', 'subtext'] }, { tags: ['subtext', 'family'] }];

    expect(listTagSuggestions(records)).toEqual(['subtext', 'family', 'pride']);
  });

  it('merges spellings that differ in case', () => {
    expect(listTagSuggestions([{ tags: ['Noir'] }, { tags: ['noir'] }])).toEqual(['Noir']);
  });
});
