import { createDialogueLineFixture } from '@test/support/record-fixtures';

import { collectSubtreeIds, listParentCandidates, listRewrites } from './dialogue-links';

/** Creates `length` lines, each a rewrite of the previous one. */
function createRewriteChain(length: number) {
  return Array.from({ length }, (_, index) =>
    createDialogueLineFixture({
      id: `depth-${index}`,
      kind: 'rewrite',
      parentId: index === 0 ? null : `depth-${index - 1}`,
    }),
  );
}

describe('listRewrites', () => {
  it('lists direct rewrites only', () => {
    expect(listRewrites(createRewriteChain(3), 'depth-0')).toMatchObject([{ id: 'depth-1' }]);
  });
});

describe('listParentCandidates', () => {
  it('excludes the line and its descendants', () => {
    expect(listParentCandidates(createRewriteChain(4), 'depth-1')).toMatchObject([
      { id: 'depth-0' },
    ]);
  });

  it('offers every line to a new line', () => {
    expect(listParentCandidates(createRewriteChain(4), null)).toHaveLength(4);
  });
});

describe('collectSubtreeIds', () => {
  it('traverses a chain of 20,000 rewrites without overflowing the stack', () => {
    expect(collectSubtreeIds(createRewriteChain(20_000), 'depth-0').size).toBe(20_000);
  });
});
