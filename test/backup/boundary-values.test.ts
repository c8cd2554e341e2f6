import { reviewSchema } from '@/domain/review';
import {
  createFilmFixture,
  createMaterialFixture,
  createReviewFixture,
} from '@test/support/record-fixtures';

import { createBackupDocument, importOnNewDevice } from './backup-files';

it.each(['9999-12-31T23:59:59-01:00', '0000-01-01T00:00:00+01:00'])(
  'rejects the timestamp %s, whose UTC year does not have four digits',
  async (createdAt) => {
    const films = [createFilmFixture({ title: 'Heat', createdAt })];

    const { result } = await importOnNewDevice(createBackupDocument({ films }));

    expect(result).toMatchObject({
      message:
        'Film 1, “Heat”: the creation time must be between the years 0 and 9999. Nothing was imported.',
    });
  },
);

it.each([{ data: [] }, { data: [''] }])('imports an image with %j as missing', async ({ data }) => {
  const materials = [createMaterialFixture({ imageUri: 'a.jpg' })];
  const images = [{ name: 'a.jpg', data }];

  const { device, result } = await importOnNewDevice(createBackupDocument({ materials, images }));

  expect(result).toMatchObject({ value: { imageCount: 0, missingImageCount: 1 } });
  expect(await device.fileStorage.listFileNames('images')).toEqual([]);
});

it('strips only the leading U+FEFF from a review body', () => {
  const review = createReviewFixture({ body: '\uFEFF\uFEFF a\uFEFFb' });

  expect(reviewSchema.parse(review).body).toBe(' a\uFEFFb');
});
