import { createMaterialFixture } from '@test/support/record-fixtures';

import { matchesMaterialFilter, materialFieldsSchema } from './material';

describe('materialFieldsSchema', () => {
  it('parses blank and absent optional fields to null', () => {
    expect(materialFieldsSchema.parse({ title: 'Dunes', timecode: ' ', note: '' })).toEqual({
      title: 'Dunes',
      categoryId: null,
      filmId: null,
      timecode: null,
      shotType: null,
      note: null,
    });
  });

  it('normalizes the timecode', () => {
    expect(materialFieldsSchema.parse({ title: 'Dunes', timecode: '2:03' }).timecode).toBe(
      '00:02:03',
    );
  });

  it.each([
    ['title', 120],
    ['shotType', 120],
    ['note', 10_000],
  ])('limits %s to %i characters', (fieldName, maxLength) => {
    const isAccepted = (length: number) =>
      materialFieldsSchema.safeParse({ title: 'Dunes', [fieldName]: 'a'.repeat(length) }).success;

    expect([isAccepted(maxLength), isAccepted(maxLength + 1)]).toEqual([true, false]);
  });

  it.each([
    [{ title: ' ' }, 'The title can’t be empty.'],
    [{ title: 'Dunes', timecode: '00:61:00' }, 'The timecode’s minutes and seconds go up to 59.'],
    [{ title: 'Dunes', timecode: '12' }, 'The timecode must look like 1:02:03 or 2:03.'],
  ])('rejects %j', (fields, expectedMessage) => {
    expect(materialFieldsSchema.safeParse(fields).error?.issues).toMatchObject([
      { message: expectedMessage },
    ]);
  });
});

describe('matchesMaterialFilter', () => {
  const material = createMaterialFixture({ categoryId: 'lighting', filmId: 'heat' });

  it.each([
    [{}, true],
    [{ categoryId: 'lighting' }, true],
    [{ categoryId: 'colour' }, false],
    [{ categoryId: null }, false],
    [{ filmId: 'heat' }, true],
    [{ categoryId: 'lighting', filmId: 'alien' }, false],
  ])('evaluates %j to %s', (filter, expectedResult) => {
    expect(matchesMaterialFilter(material, filter)).toBe(expectedResult);
  });

  it('matches an uncategorised material with a null categoryId', () => {
    expect(matchesMaterialFilter(createMaterialFixture(), { categoryId: null })).toBe(true);
  });
});
