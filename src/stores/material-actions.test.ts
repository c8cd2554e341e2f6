import { createMaterialFixture } from '@test/support/record-fixtures';
import { openTestNotebook, type TestDevice } from '@test/support/test-device';

import type { ImageDraft } from './image-files';

const material = createMaterialFixture();

function createTemporaryDraft(device: TestDevice, bytes?: Uint8Array): ImageDraft {
  return { kind: 'temporary', uri: device.createPickedImage(bytes).uri };
}

describe('saveMaterial', () => {
  it('stores a copy of the image under a relative file name', async () => {
    const { actions, device } = await openTestNotebook();
    const bytes = Uint8Array.of(1, 2, 3);

    const { imageUri } = await actions.saveMaterial(
      null,
      material,
      createTemporaryDraft(device, bytes),
    );

    expect(imageUri).toMatch(/^[\w-]+\.jpg$/);
    expect(device.fileStorage.readFile(device.fileStorage.getUri('images', imageUri))).toEqual(
      bytes,
    );
  });

  it('stores no row when the image cannot be copied', async () => {
    const { actions, device } = await openTestNotebook();
    jest.spyOn(device.fileStorage, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(
      actions.saveMaterial(null, material, createTemporaryDraft(device)),
    ).rejects.toThrow('ENOSPC');

    expect((await device.readStoredState()).materials).toEqual([]);
  });

  it('keeps the image and creation time when it updates the fields', async () => {
    const { actions, device } = await openTestNotebook({ materials: [material] });
    const { id, imageUri, createdAt } = material;

    await actions.saveMaterial(
      id,
      { ...material, title: 'Dawn' },
      { kind: 'stored', fileName: imageUri },
    );

    expect((await device.readStoredState()).materials).toMatchObject([
      { id, title: 'Dawn', imageUri, createdAt },
    ]);
    expect(await device.fileStorage.listFileNames('images')).toEqual([imageUri]);
  });

  it('deletes a replaced image', async () => {
    const { actions, device } = await openTestNotebook({ materials: [material] });

    const { imageUri } = await actions.saveMaterial(
      material.id,
      material,
      createTemporaryDraft(device),
    );

    expect(imageUri).not.toBe(material.imageUri);
    expect(await device.fileStorage.listFileNames('images')).toEqual([imageUri]);
  });

  it('keeps only the previous image when the commit fails', async () => {
    const { actions, device } = await openTestNotebook({ materials: [material] });
    device.isDiskFull = true;

    await expect(
      actions.saveMaterial(material.id, material, createTemporaryDraft(device)),
    ).rejects.toThrow();

    expect(await device.fileStorage.listFileNames('images')).toEqual([material.imageUri]);
  });
});

describe('deleteMaterial', () => {
  it('deletes the row and its image', async () => {
    const { actions, device } = await openTestNotebook({ materials: [material] });

    await actions.deleteMaterial(material.id);

    expect((await device.readStoredState()).materials).toEqual([]);
    expect(await device.fileStorage.listFileNames('images')).toEqual([]);
  });

  it('keeps the image when the commit fails', async () => {
    const { actions, device } = await openTestNotebook({ materials: [material] });
    device.isDiskFull = true;

    await expect(actions.deleteMaterial(material.id)).rejects.toThrow();

    expect(await device.fileStorage.listFileNames('images')).toEqual([material.imageUri]);
  });

  it('succeeds when the image cannot be deleted', async () => {
    const { actions, device, store } = await openTestNotebook({ materials: [material] });
    jest.spyOn(device.fileStorage, 'deleteFile').mockRejectedValue(new Error('EBUSY'));

    await actions.deleteMaterial(material.id);

    expect(store.getState().materials).toEqual([]);
  });
});
