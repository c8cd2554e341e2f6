import { screen } from '@testing-library/react-native';

import { createCategoryFixture, createMaterialFixture } from '@test/support/record-fixtures';
import { choose, openTab, press, renderApp } from '@test/support/render-app';

it('acceptance 4: a denied photo permission shows an explanation and creates no material', async () => {
  const device = await renderApp();
  device.permissions.library = 'denied';
  device.nextImage = device.createPickedImage();
  await openTab('Materials');

  await press('Add material');

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  await press('Open Settings');
  expect(device.services.openSystemSettings).toHaveBeenCalledTimes(1);
  expect((await device.readStoredState()).materials).toEqual([]);
});

it('acceptance 5: deleting a category leaves its materials uncategorised', async () => {
  const category = createCategoryFixture({ name: 'Lighting' });
  const materials = ['Dunes', 'Ridge'].map((title) =>
    createMaterialFixture({ title, categoryId: category.id }),
  );
  await renderApp({ categories: [category], materials });
  await openTab('Materials');
  await press('Categories');

  await press('Delete Lighting');
  expect(screen.getByText('2 materials will be kept and become uncategorised.')).toBeOnTheScreen();
  await press('Delete category');
  await press('Back');

  await choose('Uncategorised, 2');
  expect(screen.getByRole('button', { name: 'Dunes' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ridge' })).toBeOnTheScreen();
});
