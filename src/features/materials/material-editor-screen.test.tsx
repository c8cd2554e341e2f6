import { fireEvent, screen } from '@testing-library/react-native';

import type { NotebookRecords } from '@/domain/notebook';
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
import type { TestDevice } from '@test/support/test-device';

async function openMaterials(records: Partial<NotebookRecords> = {}) {
  const device = await renderApp(records);
  await openTab('Materials');
  return device;
}

async function pickFromLibrary(device: TestDevice, buttonLabel = 'Add material') {
  device.nextImage = device.createPickedImage();
  await press(buttonLabel);
  await press('Choose from library');
}

async function openNewMaterial(records: Partial<NotebookRecords> = {}) {
  const device = await openMaterials(records);
  await pickFromLibrary(device);
  await enterText('Title', 'Dunes');
  return device;
}

describe('picking an image', () => {
  it('opens the editor with a photo from the camera', async () => {
    const device = await openMaterials();
    device.nextImage = device.createPickedImage();

    await press('Add material');
    await press('Take a photo');

    expect(screen.getByRole('heading', { name: 'New material' })).toBeOnTheScreen();
  });

  it('stays on the grid when the picker is cancelled', async () => {
    await openMaterials();

    await press('Add material');
    await press('Choose from library');

    expect(screen.getByRole('heading', { name: 'Materials' })).toBeOnTheScreen();
  });

  it('explains a denied camera permission', async () => {
    const device = await openMaterials();
    device.permissions.camera = 'denied';

    await press('Add material');
    await press('Take a photo');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('still offers the camera when photo access is denied', async () => {
    const device = await openMaterials();
    device.permissions.library = 'denied';
    device.nextImage = device.createPickedImage();

    await press('Add material');
    await press('Take a photo');

    expect(screen.getByRole('heading', { name: 'New material' })).toBeOnTheScreen();
  });

  it('reports an unreadable image', async () => {
    const device = await openMaterials();
    device.nextImage = { uri: 'file:///missing.jpg', width: 1, height: 1 };

    await press('Add material');
    await press('Choose from library');

    expect(screen.getByText('Couldn’t open that picture. Try another one.')).toBeOnTheScreen();
  });
});

describe('a new material', () => {
  it('stores every field', async () => {
    const film = createFilmFixture({ title: 'Heat' });
    const category = createCategoryFixture({ name: 'Lighting' });
    const device = await openNewMaterial({ films: [film], categories: [category] });

    await press(/^Category:/);
    await choose(/^Lighting/);
    await press(/^Film:/);
    await choose('Heat');
    await enterText('Timecode', '1:02:03');
    await choose('Close-up');
    await enterText('Note', 'One hard source.');
    await press('Save');

    expect((await device.readStoredState()).materials).toMatchObject([
      {
        title: 'Dunes',
        categoryId: category.id,
        filmId: film.id,
        timecode: '01:02:03',
        shotType: 'Close-up',
        note: 'One hard source.',
      },
    ]);
  });

  it('starts in the selected category', async () => {
    const device = await openMaterials({
      categories: [createCategoryFixture()],
      materials: [createMaterialFixture()],
    });
    await choose('Lighting, 0');

    await pickFromLibrary(device);

    expect(screen.getByRole('button', { name: 'Category: Lighting' })).toBeOnTheScreen();
  });

  it('joins a category that is created in the picker', async () => {
    await openNewMaterial();

    await press(/^Category:/);
    await enterText('Search or create a category', 'Colour');
    await press('Add “Colour”');
    await press('Save');

    expect(screen.getByRole('radio', { name: 'Colour, 1' })).toBeOnTheScreen();
  });

  it.each([
    ['Title', ' ', 'The title can’t be empty.'],
    ['Timecode', '00:61:00', 'The timecode’s minutes and seconds go up to 59.'],
    ['Timecode', '12', 'The timecode must look like 1:02:03 or 2:03.'],
  ])('shows an inline error when %s is %j', async (label, text, expectedMessage) => {
    await openNewMaterial();

    await enterText(label, text);
    await press('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is stored once on a double tap', async () => {
    const device = await openNewMaterial();

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect((await device.readStoredState()).materials).toHaveLength(1);
  });

  it('can be saved again after a failed write', async () => {
    const device = await openNewMaterial();
    device.isDiskFull = true;
    await press('Save');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

    device.isDiskFull = false;
    await press('Save');

    expect(screen.getByRole('button', { name: 'Dunes' })).toBeOnTheScreen();
  });

  it('leaves no file when it is discarded', async () => {
    const device = await openNewMaterial();
    await pickFromLibrary(device, 'Replace picture');

    await press('Cancel');
    await press('Discard changes');

    expect([...device.fileStorage.files.keys()]).toEqual([]);
  });
});

describe('a stored material', () => {
  const material = createMaterialFixture({ title: 'Dunes' });

  async function openStoredMaterial() {
    const device = await openMaterials({ materials: [material] });
    await press('Dunes');
    await press('Edit material');
    return device;
  }

  it('closes without a question when nothing changed', async () => {
    await openStoredMaterial();

    await press('Cancel');

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('keeps only the new image after Replace', async () => {
    const device = await openStoredMaterial();
    await pickFromLibrary(device, 'Replace picture');
    const expectedBytes = device.fileStorage.readFile(device.nextImage!.uri);

    await press('Save');

    expect([...device.fileStorage.files.values()]).toEqual([expectedBytes]);
  });
});
