import { createDialogueLineFixture } from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

const root = createDialogueLineFixture();
const child = createDialogueLineFixture({ kind: 'rewrite', parentId: root.id });
const grandchild = createDialogueLineFixture({ kind: 'rewrite', parentId: child.id });
const records = { dialogueLines: [root, child, grandchild] };

describe('saveDialogueLine', () => {
  it('clears the parent when the kind changes away from Rewrite', async () => {
    const { actions, device } = await openTestNotebook(records);

    await actions.saveDialogueLine(child.id, { ...child, kind: 'original' });

    expect((await device.readStoredState()).dialogueLines[1]).toMatchObject({
      id: child.id,
      parentId: null,
    });
  });

  it('keeps the rewrites of an updated line linked', async () => {
    const { actions, device } = await openTestNotebook(records);

    await actions.saveDialogueLine(root.id, { ...root, text: 'Turn it off.' });

    expect((await device.readStoredState()).dialogueLines).toContainEqual(child);
  });

  it.each([
    ['the line itself', root],
    ['its rewrite', child],
    ['a rewrite of its rewrite', grandchild],
  ])('refuses %s as the parent', async (_, parent) => {
    const { actions, device } = await openTestNotebook(records);
    const fields = { ...root, kind: 'rewrite' as const, parentId: parent.id };

    await expect(actions.saveDialogueLine(root.id, fields)).rejects.toThrow('descendants');

    expect((await device.readStoredState()).dialogueLines).toContainEqual(root);
  });
});

describe('deleteDialogueLine', () => {
  const expectedLines = [grandchild, { ...child, parentId: null }];

  it('keeps its rewrites in the database and clears only their parent link', async () => {
    const { actions, device } = await openTestNotebook(records);

    await actions.deleteDialogueLine(root.id);

    expect((await device.readStoredState()).dialogueLines).toEqual(expectedLines);
  });

  it('applies the cleared links to the store', async () => {
    const { actions, store } = await openTestNotebook(records);

    await actions.deleteDialogueLine(root.id);

    expect(store.getState().dialogueLines).toEqual(expectedLines);
  });

  it('leaves the store unchanged when the write fails', async () => {
    const { actions, device, store } = await openTestNotebook(records);
    device.isDiskFull = true;

    await expect(actions.deleteDialogueLine(root.id)).rejects.toThrow();

    expect(store.getState().dialogueLines).toEqual([grandchild, child, root]);
  });
});
