import type { Category } from '@/domain/category';
import type { DialogueLine } from '@/domain/dialogue-line';
import type { Film } from '@/domain/film';
import type { Material } from '@/domain/material';
import type { Project } from '@/domain/project';
import type { Review } from '@/domain/review';
import type { Task } from '@/domain/task';

let fixtureCount = 0;

/** Each fixture is one second newer than the previous one. */
function createIdentity(prefix: string) {
  fixtureCount += 1;
  const createdAt = new Date(Date.UTC(2026, 0, 1, 12, 0, fixtureCount)).toISOString();
  return { id: `${prefix}-${fixtureCount}`, createdAt };
}

function createMetadata(prefix: string) {
  const identity = createIdentity(prefix);
  return { ...identity, updatedAt: identity.createdAt };
}

export function createFilmFixture(overrides: Partial<Film> = {}): Film {
  return {
    ...createMetadata('film'),
    title: 'Night Harbour',
    year: null,
    director: null,
    genre: null,
    plot: null,
    posterUri: null,
    externalId: null,
    status: 'want',
    rating: null,
    watchedOn: null,
    note: null,
    ...overrides,
  };
}

export function createCategoryFixture(overrides: Partial<Category> = {}): Category {
  return { ...createIdentity('category'), name: 'Lighting', ...overrides };
}

export function createMaterialFixture(overrides: Partial<Material> = {}): Material {
  const metadata = createMetadata('material');
  return {
    ...metadata,
    title: 'Harbour at dusk',
    imageUri: `${metadata.id}.jpg`,
    categoryId: null,
    filmId: null,
    timecode: null,
    shotType: null,
    note: null,
    ...overrides,
  };
}

export function createReviewFixture(overrides: Partial<Review> = {}): Review {
  return {
    ...createMetadata('review'),
    title: 'Sodium light and silence',
    filmId: null,
    body: 'The lamps do the talking.',
    status: 'draft',
    tags: [],
    ...overrides,
  };
}

export function createDialogueLineFixture(overrides: Partial<DialogueLine> = {}): DialogueLine {
  return {
    ...createMetadata('line'),
    kind: 'original',
    text: 'Leave the light on.',
    speaker: null,
    filmId: null,
    parentId: null,
    projectId: null,
    tags: [],
    ...overrides,
  };
}

export function createProjectFixture(overrides: Partial<Project> = {}): Project {
  return {
    ...createIdentity('project'),
    name: 'The Last Ferry',
    description: null,
    collaborators: [],
    ...overrides,
  };
}

export function createTaskFixture(overrides: Partial<Task> & Pick<Task, 'projectId'>): Task {
  return {
    ...createMetadata('task'),
    title: 'Scout the pier',
    type: 'other',
    assignee: null,
    dueDate: null,
    progress: 0,
    status: 'todo',
    notes: null,
    ...overrides,
  };
}
