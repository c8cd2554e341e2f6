import { openTestNotebook } from '@test/support/test-device';

const TEN_MEGABYTES = 10_000_000;

describe('prepareImage', () => {
  it('returns an image of exactly 10 MB unchanged', async () => {
    const { actions, device } = await openTestNotebook();
    const image = device.createPickedImage(new Uint8Array(TEN_MEGABYTES));

    expect(await actions.prepareImage(image)).toBe(image.uri);
  });

  it('downscales a larger image to a 2,048 px long edge', async () => {
    const { actions, device } = await openTestNotebook();
    const image = device.createPickedImage(new Uint8Array(TEN_MEGABYTES + 1));

    await actions.prepareImage(image);

    expect(device.services.imageResizer.downscaleImage).toHaveBeenCalledWith(image, 2048);
  });

  it('keeps only the downscaled file', async () => {
    const { actions, device } = await openTestNotebook();

    const uri = await actions.prepareImage(
      device.createPickedImage(new Uint8Array(TEN_MEGABYTES + 1)),
    );

    expect([...device.fileStorage.files.keys()]).toEqual([uri]);
  });

  it('leaves no file when downscaling fails', async () => {
    const { actions, device } = await openTestNotebook();
    const image = device.createPickedImage(new Uint8Array(TEN_MEGABYTES + 1));
    jest.mocked(device.services.imageResizer.downscaleImage).mockRejectedValue(new Error('ENOMEM'));

    await expect(actions.prepareImage(image)).rejects.toThrow('ENOMEM');

    expect(device.fileStorage.files.size).toBe(0);
  });

  it('keeps an original that is outside the app’s cache', async () => {
    const { actions, device } = await openTestNotebook();
    const uri = 'file:///photos/original.jpg';
    device.fileStorage.files.set(uri, new Uint8Array(TEN_MEGABYTES + 1));

    await actions.prepareImage({ uri, width: 4000, height: 3000 });

    expect(device.fileStorage.files.has(uri)).toBe(true);
  });

  it('rejects a uri without a file', async () => {
    const { actions } = await openTestNotebook();

    await expect(
      actions.prepareImage({ uri: 'file:///missing.jpg', width: 1, height: 1 }),
    ).rejects.toThrow('No image file exists at uri file:///missing.jpg');
  });
});

describe('shareText', () => {
  it('shares the text as a UTF-8 file named after the title', async () => {
    const { actions, device } = await openTestNotebook();

    await actions.shareText('Face/Off', 'Amélie 森林');

    expect(device.sharedFiles).toMatchObject([
      {
        fileName: 'Face Off.txt',
        mimeType: 'text/plain',
        bytes: new TextEncoder().encode('Amélie 森林'),
      },
    ]);
  });
});
