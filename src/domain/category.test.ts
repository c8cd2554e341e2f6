import { createCategoryFixture } from '@test/support/record-fixtures';

import { createCategoryNameSchema } from './category';

const lighting = createCategoryFixture({ name: 'Lighting' });
const newNameSchema = createCategoryNameSchema([lighting], null);

it('trims the name', () => {
  expect(newNameSchema.parse('  Colour ')).toBe('Colour');
});

it('accepts 30 code points', () => {
  expect(newNameSchema.safeParse('🎬'.repeat(30)).success).toBe(true);
});

it.each([
  ['   ', 'The name can’t be empty.'],
  ['a'.repeat(31), 'The name must be 30 characters or fewer.'],
  [' LIGHTING ', 'You already have a category with this name.'],
])('rejects %j', (name, expectedMessage) => {
  expect(newNameSchema.safeParse(name).error?.issues[0]?.message).toBe(expectedMessage);
});

it('lets a category change the case of its own name', () => {
  expect(createCategoryNameSchema([lighting], lighting.id).parse('lighting')).toBe('lighting');
});
