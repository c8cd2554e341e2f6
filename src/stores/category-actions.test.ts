import { createCategoryFixture, createMaterialFixture } from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

const category = createCategoryFixture({ name: 'Lighting' });
const material = createMaterialFixture({ categoryId: category.id });
const records = { categories: [category], materials: [material] };

describe('saveCategory', () => {
  it('stores a new category with its name trimmed', async () => {
    const { actions, device } = await openTestNotebook();

    await actions.saveCategory(null, ' Colour ');

    expect((await device.readStoredState()).categories).toMatchObject([{ name: 'Colour' }]);
  });

  it('keeps the materials of a renamed category', async () => {
    const { actions, device } = await openTestNotebook(records);

    await actions.saveCategory(category.id, 'Light');

    expect(await device.readStoredState()).toMatchObject({
      categories: [{ ...category, name: 'Light' }],
      materials: [material],
    });
  });

  it('rejects the second of two concurrent saves of one name', async () => {
    const { actions } = await openTestNotebook();

    const results = await Promise.allSettled([
      actions.saveCategory(null, 'Colour'),
      actions.saveCategory(null, 'colour'),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });
});

describe('deleteCategory', () => {
  it('unlinks its materials in the store and the database', async () => {
    const { actions, device, store } = await openTestNotebook(records);

    await actions.deleteCategory(category.id);

    const expectedState = { categories: [], materials: [{ ...material, categoryId: null }] };
    expect(store.getState()).toMatchObject(expectedState);
    expect(await device.readStoredState()).toMatchObject(expectedState);
  });

  it('changes nothing when the write fails', async () => {
    const { actions, device, store } = await openTestNotebook(records);
    device.isDiskFull = true;

    await expect(actions.deleteCategory(category.id)).rejects.toThrow();

    expect(store.getState()).toMatchObject(records);
  });
});
