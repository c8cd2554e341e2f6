import type { Category } from '../category';
import { groupBy, sumValues } from '../collections';
import type { Material } from '../material';
import { compareNames } from '../text';

const MAX_SEPARATE_CATEGORIES = 6;

interface Share {
  count: number;
  percentage: number;
}

export interface CategoryShare extends Share {
  category: Category;
}

/** The percentages of `largest`, `grouped` and `uncategorised` sum to 100. Empty parts are omitted. */
export interface MaterialsByCategory {
  largest: CategoryShare[];
  /** The categories past the sixth. Their percentages sum to the group's. */
  grouped: (Share & { members: CategoryShare[] }) | null;
  uncategorised: Share | null;
}

/** Splits `total` into integers in proportion to `counts`, by the largest remainder method. */
function apportionTotal(total: number, counts: readonly number[]): number[] {
  const countSum = sumValues(counts);
  if (countSum === 0) return counts.map(() => 0);
  const floors = counts.map((count) => Math.floor((count * total) / countSum));
  const roundedUpIndexes = new Set(
    counts
      .map((count, index) => ({ index, remainder: (count * total) % countSum }))
      .sort((left, right) => right.remainder - left.remainder || left.index - right.index)
      .slice(0, total - sumValues(floors))
      .map(({ index }) => index),
  );
  return floors.map((floor, index) => (roundedUpIndexes.has(index) ? floor + 1 : floor));
}

export function calculateMaterialsByCategory(
  materials: readonly Material[],
  categories: readonly Category[],
): MaterialsByCategory {
  const materialsByCategoryId = groupBy(materials, (material) => material.categoryId);
  const countMaterials = (categoryId: string | null) =>
    materialsByCategoryId.get(categoryId)?.length ?? 0;
  const ranking = categories
    .map((category) => ({ category, count: countMaterials(category.id) }))
    .filter(({ count }) => count > 0)
    .sort(
      (left, right) =>
        right.count - left.count || compareNames(left.category.name, right.category.name),
    );

  const largest = ranking.slice(0, MAX_SEPARATE_CATEGORIES);
  const members = ranking.slice(MAX_SEPARATE_CATEGORIES);
  const memberCounts = members.map(({ count }) => count);
  const groupedCount = sumValues(memberCounts);
  const uncategorisedCount = countMaterials(null);

  const percentages = apportionTotal(100, [
    ...largest.map(({ count }) => count),
    groupedCount,
    uncategorisedCount,
  ]);
  const [groupedPercentage = 0, uncategorisedPercentage = 0] = percentages.slice(largest.length);
  const attachPercentages = (entries: typeof ranking, values: number[]) =>
    entries.map((entry, index) => ({ ...entry, percentage: values[index] ?? 0 }));

  return {
    largest: attachPercentages(largest, percentages),
    grouped:
      groupedCount === 0
        ? null
        : {
            count: groupedCount,
            percentage: groupedPercentage,
            members: attachPercentages(members, apportionTotal(groupedPercentage, memberCounts)),
          },
    uncategorised:
      uncategorisedCount === 0
        ? null
        : { count: uncategorisedCount, percentage: uncategorisedPercentage },
  };
}
