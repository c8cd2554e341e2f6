import fc from 'fast-check';

import { createCategoryFixture, createMaterialFixture } from '@test/support/record-fixtures';

import { calculateMaterialsByCategory } from './materials-by-category';

function calculateFromCounts(categoryCounts: number[], uncategorisedCount = 0) {
  const categories = categoryCounts.map((_, index) =>
    createCategoryFixture({ name: `Category ${index}` }),
  );
  const createMaterials = (length: number, categoryId: string | null) =>
    Array.from({ length }, () => createMaterialFixture({ categoryId }));
  const materials = [
    ...categories.flatMap(({ id }, index) => createMaterials(categoryCounts[index]!, id)),
    ...createMaterials(uncategorisedCount, null),
  ];
  const result = calculateMaterialsByCategory(materials, categories);
  const { largest, grouped, uncategorised } = result;
  return {
    ...result,
    materialCount: materials.length,
    collapsedRows: [...largest, grouped, uncategorised].filter((row) => row !== null),
    expandedRows: [...largest, ...(grouped?.members ?? []), uncategorised].filter(
      (row) => row !== null,
    ),
  };
}

function assertProperty(check: (result: ReturnType<typeof calculateFromCounts>) => void) {
  const resultArbitrary = fc
    .tuple(fc.array(fc.nat(12), { maxLength: 30, size: 'max' }), fc.nat(12))
    .map(([counts, uncategorisedCount]) => calculateFromCounts(counts, uncategorisedCount))
    .filter(({ materialCount }) => materialCount > 0);
  fc.assert(fc.property(resultArbitrary, check), { seed: 20270110, numRuns: 200 });
}

describe.each(['collapsedRows', 'expandedRows'] as const)('%s', (rowsKey) => {
  it('have counts that sum to the material count', () => {
    assertProperty((result) => {
      expect(result[rowsKey].reduce((sum, row) => sum + row.count, 0)).toBe(result.materialCount);
    });
  });

  it('have percentages that sum to 100', () => {
    assertProperty((result) => {
      expect(result[rowsKey].reduce((sum, row) => sum + row.percentage, 0)).toBe(100);
    });
  });
});

it('keeps each percentage within one point of the exact share', () => {
  assertProperty(({ collapsedRows, materialCount }) => {
    for (const { count, percentage } of collapsedRows) {
      expect(Math.abs(percentage - (100 * count) / materialCount)).toBeLessThan(1);
    }
  });
});

it('groups nothing with six categories', () => {
  expect(calculateFromCounts([1, 2, 3, 4, 5, 6], 9).grouped).toBeNull();
});

it('groups the smallest categories past the sixth', () => {
  const { grouped } = calculateFromCounts([1, 2, 3, 4, 5, 6, 7, 8]);

  expect(grouped?.members.map(({ count }) => count)).toEqual([2, 1]);
});

it('omits a category without materials', () => {
  expect(calculateFromCounts([0, 3]).collapsedRows).toMatchObject([{ count: 3, percentage: 100 }]);
});
