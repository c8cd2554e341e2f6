import type { Category } from './category';
import type { DialogueLine } from './dialogue-line';
import type { Film } from './film';
import type { Material } from './material';
import type { Project } from './project';
import type { Review, ReviewSummary } from './review';
import type { Task } from './task';

/** Every record in full. */
export interface NotebookRecords {
  films: readonly Film[];
  categories: readonly Category[];
  materials: readonly Material[];
  reviews: readonly Review[];
  dialogueLines: readonly DialogueLine[];
  projects: readonly Project[];
  tasks: readonly Task[];
}

/**
 * The records held in memory. Reviews are ordered by `updatedAt` and all others by `createdAt`,
 * newest first.
 */
export interface NotebookIndex extends Omit<NotebookRecords, 'reviews'> {
  reviews: readonly ReviewSummary[];
}

export function listImageFileNames({
  films,
  materials,
}: Pick<NotebookIndex, 'films' | 'materials'>): string[] {
  return [
    ...films.flatMap((film) => film.posterUri ?? []),
    ...materials.map((material) => material.imageUri),
  ];
}
