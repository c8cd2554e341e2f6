import fc from 'fast-check';

import type { EditorState } from './editor-state';
import { toggleInlineMarker, toggleLineMarker } from './markdown-format';

/** Reads "|" as a cursor, and "[" and "]" as the ends of a selection. */
function parseState(notation: string): EditorState {
  const start = notation.search(/[|[]/);
  const end = notation.includes(']') ? notation.indexOf(']') - 1 : start;
  return { text: notation.replace(/[|[\]]/g, ''), selection: { start, end } };
}

describe('toggleLineMarker', () => {
  it.each([
    ['marks empty text', '|', '# ', '# |'],
    ['marks only the cursor’s line', 'one\ntw|o\nthree', '## ', 'one\n## tw|o\nthree'],
    ['marks an empty first line', '|\ntwo', '> ', '> |\ntwo'],
    ['removes the same marker', '## tw|o', '## ', 'tw|o'],
    ['keeps a cursor inside the marker on its line', 'a\n#|# two', '## ', 'a\n|two'],
    ['changes the heading level', '## tw|o', '# ', '# tw|o'],
    ['turns a heading into a quote', '# tw|o', '> ', '> tw|o'],
    ['leaves a hashtag intact', '#noir|', '# ', '# #noir|'],
    ['marks each selected line that has text', '[a\n\nb]', '> ', '> [a\n\n> b]'],
    ['completes a partly marked selection', '> [a\nb]', '> ', '> [a\n> b]'],
    ['skips the line after a selected line break', '[a\n]b', '> ', '> [a\n]b'],
  ] as const)('%s', (_name, before, marker, after) => {
    expect(toggleLineMarker(parseState(before), marker)).toEqual(parseState(after));
  });
});

describe('toggleInlineMarker', () => {
  it.each([
    ['wraps the selection', 'a [red door] b', '**', 'a **[red door]** b'],
    ['keeps outer spaces outside', 'a[ red ]b', '*', 'a[ *red* ]b'],
    ['wraps the word at the cursor', 'a re|d door', '*', 'a *re|d* door'],
    ['inserts an empty pair between words', 'a |', '**', 'a **|**'],
    ['removes an empty pair', 'a **|** b', '**', 'a | b'],
    ['unwraps around the selection', '**[red]**', '**', '[red]'],
    ['unwraps selected markers', '[**red**]', '**', '[red]'],
    ['unwraps the phrase at the cursor', '**red do|or**', '**', 'red do|or'],
    ['moves the cursor out of bold', '**very good|**', '**', '**very good**|'],
    ['moves the cursor out of italic', 'a\n> *good|*\nb', '*', 'a\n> *good*|\nb'],
    ['moves a trailing space out of bold', '**very good |**', '**', '**very good** |'],
    ['moves a trailing space out of italic', '*good |* film', '*', '*good* | film'],
    ['moves the cursor out of italic inside bold', '**a *b|***', '*', '**a *b*|**'],
    ['moves the cursor out of bold after italic', '**a *b*|**', '**', '**a *b***|'],
    ['removes an empty pair after a phrase', '**a** **|**', '**', '**a** |'],
    ['unwraps from before an opening marker', '*a* |*b*', '*', '*a* |b'],
    ['merges an adjacent phrase', '**你好**[然后]', '**', '**你好[然后]**'],
    ['adds italic to bold', '**[red]**', '*', '***[red]***'],
    ['removes only bold from bold italic', '***[red]***', '**', '*[red]*'],
    ['removes only italic from bold italic', '***[red]***', '*', '**[red]**'],
    ['wraps a word between two phrases', '*a* b|c *d*', '*', '*a* *b|c* *d*'],
    ['merges a phrase inside the selection', '[a **b** c]', '**', '**[a b c]**'],
    ['wraps each line separately', '[a\n\nb]', '*', '*[a*\n\n*b]*'],
    ['keeps a heading marker outside', '[## Colour]', '*', '[## *Colour]*'],
    ['ignores a list bullet', '* *re|d*', '*', '* re|d'],
    ['ignores an asterisk between spaces', '2 * 3 *re|d*', '*', '2 * 3 re|d'],
    ['wraps CJK text', '我爱[森林]。', '**', '我爱**[森林]**。'],
  ] as const)('%s', (_name, before, marker, after) => {
    expect(toggleInlineMarker(parseState(before), marker)).toEqual(parseState(after));
  });

  it('changes nothing but asterisks, for any text and selection', () => {
    const unit = fc.constantFrom('a', ' ', '\n', '*', '**', '# ', '> ');

    fc.assert(
      fc.property(
        fc.string({ unit }),
        fc.string({ unit }),
        fc.string({ unit }),
        fc.constantFrom('*' as const, '**' as const),
        (prefix, selected, suffix, marker) => {
          const state = parseState(`${prefix}[${selected}]${suffix}`);

          const { text } = toggleInlineMarker(state, marker);

          expect(text.replaceAll('*', '')).toBe(state.text.replaceAll('*', ''));
        },
      ),
      { seed: 1895, numRuns: 5_000 },
    );
  });
});

describe('an invalid selection', () => {
  it('is limited to the text', () => {
    const state = { text: 'Short', selection: { start: 0, end: 40 } };

    expect(toggleLineMarker(state, '> ')).toEqual(parseState('> [Short]'));
  });

  it('is put in order', () => {
    const state = { text: 'a red door', selection: { start: 5, end: 2 } };

    expect(toggleInlineMarker(state, '*')).toEqual(parseState('a *[red]* door'));
  });

  it('never splits a surrogate pair', () => {
    const state = { text: '🎬', selection: { start: 1, end: 1 } };

    expect(toggleInlineMarker(state, '*')).toEqual(parseState('*|*🎬'));
  });

  it.each([
    ['heading', (state: EditorState) => toggleLineMarker(state, '## ')],
    ['quote', (state: EditorState) => toggleLineMarker(state, '> ')],
    ['bold', (state: EditorState) => toggleInlineMarker(state, '**')],
    ['italic', (state: EditorState) => toggleInlineMarker(state, '*')],
  ])('becomes an ordered range of the text after toggling %s', (_name, toggleMarker) => {
    const unit = fc.oneof(
      fc.constantFrom('a', ' ', '\n', '*', '**', '## ', '> ', '- '),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const index = fc.oneof(fc.integer({ min: -3, max: 20 }), fc.integer());
    const range = fc.record({ start: index, end: index });

    fc.assert(
      fc.property(fc.record({ text: fc.string({ unit }), selection: range }), (state) => {
        const { text, selection } = toggleMarker(state);

        expect(selection.start).toBeGreaterThanOrEqual(0);
        expect(selection.end).toBeGreaterThanOrEqual(selection.start);
        expect(selection.end).toBeLessThanOrEqual(text.length);
      }),
      { seed: 1895, numRuns: 2_000 },
    );
  });
});
