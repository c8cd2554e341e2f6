import type { NotebookRecords } from '@/domain/notebook';

import { generateNotebookRecords } from './generated-notebook';

const CATEGORY_COUNT = 30;
const FILM_COUNT = 12_000;
const MATERIAL_COUNT = 10_000;

/** Five-digit counts and 30 categories, for checking Home's layout. Its materials have no files. */
export function createCrowdedRecords(now: Date): NotebookRecords {
  const records = generateNotebookRecords(1, 1, now);
  const watchedFilms = records.films.filter((film) => film.status === 'watched');
  const categories = repeatRecords(records.categories, CATEGORY_COUNT).map((category, index) => ({
    ...category,
    name: `${category.name} ${index + 1}`,
  }));
  return {
    ...records,
    categories,
    films: [...records.films, ...repeatRecords(watchedFilms, FILM_COUNT)].map((film) => ({
      ...film,
      posterUri: null,
    })),
    materials: repeatRecords(records.materials, MATERIAL_COUNT).map((material, index) => ({
      ...material,
      // Squaring skews the distribution, so that the first categories are the largest.
      categoryId:
        categories[Math.floor((index / MATERIAL_COUNT) ** 2 * CATEGORY_COUNT)]?.id ?? null,
    })),
  };
}

function repeatRecords<Item extends { id: string }>(
  records: readonly Item[],
  count: number,
): Item[] {
  return Array.from({ length: Math.ceil(count / records.length) }, (_, copyIndex) =>
    records.map((record) => ({ ...record, id: `${record.id}-${copyIndex}` })),
  )
    .flat()
    .slice(0, count);
}
