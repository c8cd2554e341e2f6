import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  createCategoryFixture,
  createFilmFixture,
  createMaterialFixture,
} from '@test/support/record-fixtures';
import {
  advanceTime,
  choose,
  enterText,
  openTab,
  press,
  renderApp,
} from '@test/support/render-app';

const film = createFilmFixture({ title: 'Amélie' });
const lighting = createCategoryFixture({ name: 'Lighting' });
const costume = createCategoryFixture({ name: 'Costume' });
const materials = [
  createMaterialFixture({ title: 'Still C', shotType: 'Insert' }),
  createMaterialFixture({ title: 'Still B', categoryId: lighting.id, note: 'One warm source.' }),
  createMaterialFixture({
    title: 'Still A',
    categoryId: lighting.id,
    filmId: film.id,
    timecode: '00:03:41',
  }),
];

async function openMaterials() {
  const device = await renderApp({ films: [film], categories: [lighting, costume], materials });
  await openTab('Materials');
  return device;
}

function listTileTitles() {
  return screen
    .queryAllByText(/^Still [A-C]$/)
    .map((element) => element.props.children)
    .sort();
}

async function searchMaterials(query: string) {
  await press('Search');
  await enterText('Search materials', query);
}

async function deleteCurrentMaterial() {
  await press('Delete');
  await press('Delete material');
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('grid', () => {
  it('invites the first still in an empty notebook', async () => {
    await renderApp();

    await openTab('Materials');

    expect(screen.getByRole('button', { name: 'Add a still' })).toBeOnTheScreen();
  });

  it('counts each category, in alphabetical order between All and Uncategorised', async () => {
    await openMaterials();

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'All, 3',
      'Costume, 0',
      'Lighting, 2',
      'Uncategorised, 1',
    ]);
  });

  it.each([
    ['Lighting, 2', ['Still A', 'Still B']],
    ['Uncategorised, 1', ['Still C']],
  ])('filters by the chip %j', async (chipLabel, expectedTitles) => {
    await openMaterials();

    await choose(chipLabel);

    expect(listTileTitles()).toEqual(expectedTitles);
  });

  it.each([
    ['amelie', 'Still A'],
    ['WARM', 'Still B'],
    ['insert', 'Still C'],
  ])('finds %j in %s', async (query, expectedTitle) => {
    await openMaterials();

    await searchMaterials(query);

    expect(listTileTitles()).toEqual([expectedTitle]);
  });

  it('clears a search without matches', async () => {
    await openMaterials();
    await searchMaterials('zeppelin');

    await press('Clear filters');

    expect(listTileTitles()).toHaveLength(3);
  });

  it('shows a new material that the earlier search and chip would hide', async () => {
    const device = await openMaterials();
    device.nextImage = device.createPickedImage();
    await choose('Uncategorised, 1');
    await searchMaterials('insert');

    await press('Add material');
    await press('Choose from library');
    await enterText('Title', 'Dunes');
    await press(/^Category/);
    await choose(/^Costume/);
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Dunes' })).toBeOnTheScreen();
  });

  it('offers Edit on a long press', async () => {
    await openMaterials();
    fireEvent(screen.getByRole('button', { name: 'Still B' }), 'longPress');

    await press('Edit');

    expect(screen.getByDisplayValue('One warm source.')).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  it('pages through the selected category only', async () => {
    await openMaterials();
    await choose('Lighting, 2');
    await press(/^Still A/);

    await press('Next');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('One warm source.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('pages through the search results only', async () => {
    await openMaterials();
    await searchMaterials('warm');

    await press('Still B');

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('mounts only the adjacent pages', async () => {
    const manyMaterials = Array.from({ length: 10 }, (_, index) =>
      createMaterialFixture({ title: `Still ${index}`, note: `Note ${index}` }),
    );
    await renderApp({ materials: manyMaterials });
    await openTab('Materials');

    await press('Still 5');

    expect(screen.getAllByText(/^Note \d$/, { includeHiddenElements: true })).toHaveLength(3);
  });

  it('opens the linked film', async () => {
    await openMaterials();
    await press(/^Still A/);

    await press('Film: Amélie');

    expect(getHeading('Amélie')).toBeOnTheScreen();
  });

  it('opens the grid on the material’s category', async () => {
    await openMaterials();
    await press(/^Still C/);

    await press('Category: Uncategorised');

    expect(screen.getByRole('radio', { name: 'Uncategorised, 1' })).toBeChecked();
  });

  it('keeps a material on screen when an edit moves it out of the filter', async () => {
    await openMaterials();
    await choose('Lighting, 2');
    await press('Still B');

    await press('Edit material');
    await press('Category: Lighting');
    await choose(/^Costume/);
    await press('Save');

    expect(getHeading('Still B')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Category: Costume' })).toBeOnTheScreen();
  });

  it('shows the next material after a delete', async () => {
    await openMaterials();
    await press('Still B');

    await deleteCurrentMaterial();

    expect(getHeading('Still C')).toBeOnTheScreen();
  });

  it('shows the previous material after deleting the last in order', async () => {
    await openMaterials();
    await press(/^Still C/);

    await deleteCurrentMaterial();

    expect(getHeading('Still B')).toBeOnTheScreen();
  });

  it('closes when its only material is deleted', async () => {
    await openMaterials();
    await choose('Uncategorised, 1');
    await press(/^Still C/);

    await deleteCurrentMaterial();

    expect(screen.getByRole('radio', { name: 'Uncategorised, 0' })).toBeOnTheScreen();
  });

  it('reports a failed delete and keeps the material', async () => {
    const device = await openMaterials();
    await press('Still B');
    device.isDiskFull = true;

    await deleteCurrentMaterial();

    expect(screen.getByText('Couldn’t delete the material. Try again.')).toBeOnTheScreen();
    expect(getHeading('Still B')).toBeOnTheScreen();
  });

  it('shows a placeholder and the note when the image fails to load', async () => {
    await openMaterials();
    await press('Still B');

    for (const image of screen.UNSAFE_getAllByType(Image)) fireEvent(image, 'error');

    expect(screen.getByText('This picture is missing')).toBeOnTheScreen();
    expect(screen.getByText('One warm source.')).toBeOnTheScreen();
  });
});

describe('categories', () => {
  it('adds a category once on a double tap', async () => {
    const device = await renderApp();
    await openTab('Materials');
    await press('Categories');
    await press('Add a category');
    await enterText('Name', 'Colour');

    const button = screen.getByRole('button', { name: 'Create category' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(screen.queryByText(/^Couldn’t save/)).not.toBeOnTheScreen();
    expect((await device.readStoredState()).categories).toMatchObject([{ name: 'Colour' }]);
  });

  it('renames a category', async () => {
    await openMaterials();
    await press('Categories');

    await press('Rename Lighting');
    await enterText('Name', 'Light');
    await press('Save name');

    expect(screen.getByRole('button', { name: 'Light, 2 materials' })).toBeOnTheScreen();
  });

  it('refuses a duplicate name beside the field', async () => {
    await openMaterials();
    await press('Categories');

    await press('Add category');
    await enterText('Name', ' lighting ');
    await press('Create category');

    expect(screen.getByRole('alert')).toHaveTextContent(/already have a category with this name/);
  });

  it('returns the grid to All when the selected category is deleted', async () => {
    await openMaterials();
    await choose('Lighting, 2');
    await press('Categories');

    await press('Delete Lighting');
    await press('Delete category');
    await press('Back');

    expect(screen.getByRole('radio', { name: 'All, 3' })).toBeChecked();
  });
});
