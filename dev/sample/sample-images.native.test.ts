import { listImageFileNames } from '@/domain/notebook';

import { SAMPLE_IMAGES } from './sample-images';
import { createSampleRecords } from './sample-records';

it('bundles an asset for each image that the sample records reference', () => {
  const referencedFileNames = listImageFileNames(createSampleRecords(new Date(2027, 0, 10)));

  expect(Object.keys(SAMPLE_IMAGES).sort()).toEqual(referencedFileNames.sort());
});
