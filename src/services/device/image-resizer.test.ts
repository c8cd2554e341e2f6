import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from './image-resizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks a manipulator that, like the native one, also upscales. The output URI holds the size. */
function mockManipulator(width: number, height: number) {
  let scale = 1;
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async ({ format }: { format: string }) => ({
      uri: `${Math.round(width * scale)}x${Math.round(height * scale)}.${format}`,
    })),
  };
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
    resize: (size: { width: number } | { height: number }) => {
      scale = 'width' in size ? size.width / width : size.height / height;
    },
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image, pickedImage: { uri: 'file:///cache/source.png', width, height } };
}

test.each([
  [8000, 6000, '2048x1536.jpeg'],
  [6000, 8000, '1536x2048.jpeg'],
  [5000, 5000, '2048x2048.jpeg'],
  [2048, 1000, '2048x1000.jpeg'],
  [1600, 900, '1600x900.jpeg'],
])('encodes a %d × %d image as %s', async (width, height, expectedUri) => {
  const { pickedImage } = mockManipulator(width, height);

  expect(await imageResizer.downscaleImage(pickedImage, 2048)).toBe(expectedUri);
});

test('releases the native objects after saving', async () => {
  const { context, image, pickedImage } = mockManipulator(8000, 6000);

  await imageResizer.downscaleImage(pickedImage, 2048);

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('releases the native objects when saving fails', async () => {
  const { context, image, pickedImage } = mockManipulator(8000, 6000);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(imageResizer.downscaleImage(pickedImage, 2048)).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('releases the context when decoding fails', async () => {
  const { context, pickedImage } = mockManipulator(8000, 6000);
  context.renderAsync.mockRejectedValue(new Error('Invalid image'));

  await expect(imageResizer.downscaleImage(pickedImage, 2048)).rejects.toThrow('Invalid image');

  expect(context.release).toHaveBeenCalledTimes(1);
});
