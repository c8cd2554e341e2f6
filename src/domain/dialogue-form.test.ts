import { createDialogueLineFixture } from '@test/support/record-fixtures';

import { createDialogueFormSchema, type DialoguePreset, getDefaultKind } from './dialogue-form';
import type { DialogueLine } from './dialogue-line';

function listInvalidFields(values: Partial<DialogueLine>, savedValues?: Partial<DialogueLine>) {
  const schema = createDialogueFormSchema(savedValues && createDialogueLineFixture(savedValues));
  const { error } = schema.safeParse(createDialogueLineFixture(values));
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

describe.each([
  { kind: 'excerpt', link: 'filmId' },
  { kind: 'rewrite', link: 'parentId' },
] as const)('the $link rule of kind $kind', ({ kind, link }) => {
  it('accepts a line with the link', () => {
    expect(listInvalidFields({ kind, [link]: 'linked-id' })).toEqual([]);
  });

  it('applies on creation', () => {
    expect(listInvalidFields({ kind })).toEqual([link]);
  });

  it('applies on a change of kind', () => {
    expect(listInvalidFields({ kind }, { kind: 'original' })).toEqual([link]);
  });

  it('applies when the user clears the link', () => {
    expect(listInvalidFields({ kind }, { kind, [link]: 'linked-id' })).toEqual([link]);
  });

  it('does not apply when a delete cleared the link', () => {
    expect(listInvalidFields({ kind }, { kind })).toEqual([]);
  });

  it('is reported together with the errors of other fields', () => {
    const values = { kind, text: '', speaker: 'a'.repeat(121) };

    expect(listInvalidFields(values)).toEqual(['text', 'speaker', link]);
  });
});

describe('the text limit', () => {
  it('accepts 2,000 code points', () => {
    expect(listInvalidFields({ text: '𠮷'.repeat(2_000) })).toEqual([]);
  });

  it.each([
    ['2,001 characters', 'a'.repeat(2_001)],
    ['only whitespace', ' \n '],
  ])('rejects %s', (_, text) => {
    expect(listInvalidFields({ text })).toEqual(['text']);
  });
});

describe('getDefaultKind', () => {
  it.each<[DialoguePreset, string]>([
    [{}, 'excerpt'],
    [{ filmId: 'film' }, 'excerpt'],
    [{ projectId: 'project' }, 'original'],
    [{ parentId: 'line', projectId: 'project' }, 'rewrite'],
    [{ kind: 'rewrite', projectId: 'project' }, 'rewrite'],
  ])('maps preset %j to %s', (preset, expectedKind) => {
    expect(getDefaultKind(preset, true)).toBe(expectedKind);
  });

  it('is original when the notebook has no films', () => {
    expect(getDefaultKind({}, false)).toBe('original');
  });
});
