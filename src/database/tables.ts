import {
  type AnySQLiteColumn,
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { DIALOGUE_KINDS } from '../domain/dialogue-line';
import { FILM_STATUSES } from '../domain/film';
import { REVIEW_STATUSES } from '../domain/review';
import { TASK_STATUSES, TASK_TYPES } from '../domain/task';

const createdColumns = {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
};

const updatedColumns = { ...createdColumns, updatedAt: text('updated_at').notNull() };

function createStringListColumn(name: string) {
  return text(name, { mode: 'json' }).$type<string[]>().notNull();
}

/** A foreign key that is cleared when the referenced row is deleted. */
function createLinkColumn(name: string, getTarget: () => AnySQLiteColumn) {
  return text(name).references(getTarget, { onDelete: 'set null' });
}

export const films = sqliteTable('films', {
  ...updatedColumns,
  title: text('title').notNull(),
  year: integer('year'),
  director: text('director'),
  genre: text('genre'),
  posterUri: text('poster_uri'),
  externalId: text('external_id'),
  status: text('status', { enum: FILM_STATUSES }).notNull(),
  rating: real('rating'),
  watchedOn: text('watched_on'),
  plot: text('plot'),
  note: text('note'),
});

export const categories = sqliteTable('categories', {
  ...createdColumns,
  name: text('name').notNull().unique(),
});

export const materials = sqliteTable(
  'materials',
  {
    ...updatedColumns,
    title: text('title').notNull(),
    imageUri: text('image_uri').notNull(),
    categoryId: createLinkColumn('category_id', () => categories.id),
    filmId: createLinkColumn('film_id', () => films.id),
    timecode: text('timecode'),
    shotType: text('shot_type'),
    note: text('note'),
  },
  (table) => [
    index('materials_category_id').on(table.categoryId),
    index('materials_film_id').on(table.filmId),
  ],
);

export const reviews = sqliteTable(
  'reviews',
  {
    ...updatedColumns,
    title: text('title').notNull(),
    filmId: createLinkColumn('film_id', () => films.id),
    status: text('status', { enum: REVIEW_STATUSES }).notNull(),
    tags: createStringListColumn('tags'),
    wordCount: integer('word_count').notNull(),
    excerpt: text('excerpt').notNull(),
    // Last, so that reading the other columns does not load the body's overflow pages.
    body: text('body').notNull(),
  },
  (table) => [index('reviews_film_id').on(table.filmId)],
);

export const projects = sqliteTable('projects', {
  ...createdColumns,
  name: text('name').notNull(),
  collaborators: createStringListColumn('collaborators'),
  description: text('description'),
});

export const dialogueLines = sqliteTable(
  'dialogue_lines',
  {
    ...updatedColumns,
    kind: text('kind', { enum: DIALOGUE_KINDS }).notNull(),
    speaker: text('speaker'),
    filmId: createLinkColumn('film_id', () => films.id),
    parentId: createLinkColumn('parent_id', (): AnySQLiteColumn => dialogueLines.id),
    projectId: createLinkColumn('project_id', () => projects.id),
    tags: createStringListColumn('tags'),
    text: text('text').notNull(),
  },
  (table) => [
    index('dialogue_lines_film_id').on(table.filmId),
    index('dialogue_lines_parent_id').on(table.parentId),
    index('dialogue_lines_project_id').on(table.projectId),
  ],
);

export const tasks = sqliteTable(
  'tasks',
  {
    ...updatedColumns,
    projectId: text('project_id')
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    title: text('title').notNull(),
    type: text('type', { enum: TASK_TYPES }).notNull(),
    assignee: text('assignee'),
    dueDate: text('due_date'),
    progress: integer('progress').notNull(),
    status: text('status', { enum: TASK_STATUSES }).notNull(),
    notes: text('notes'),
  },
  (table) => [index('tasks_project_id').on(table.projectId)],
);
