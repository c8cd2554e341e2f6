import { readdirSync } from 'node:fs';
import path from 'node:path';

import { categorySchema } from '@/domain/category';
import { countWhere, findById, getById } from '@/domain/collections';
import { addMonths, toLocalDate, toMonth } from '@/domain/dates';
import { dialogueLineSchema } from '@/domain/dialogue-line';
import { filmSchema } from '@/domain/film';
import { materialSchema } from '@/domain/material';
import { listImageFileNames } from '@/domain/notebook';
import { projectSchema } from '@/domain/project';
import { reviewSchema } from '@/domain/review';
import { matchesTaskFilter, taskSchema } from '@/domain/task';

import { createSampleRecords } from './sample-records';

describe('sample records', () => {
  const records = createSampleRecords(new Date(2027, 0, 10, 12));
  const { films, categories, materials, reviews, dialogueLines, projects, tasks } = records;

  it.each([
    ['films', filmSchema],
    ['categories', categorySchema],
    ['materials', materialSchema],
    ['reviews', reviewSchema],
    ['dialogueLines', dialogueLineSchema],
    ['projects', projectSchema],
    ['tasks', taskSchema],
  ] as const)('%s pass their schema unchanged', (key, schema) => {
    expect(records[key].map((record) => schema.parse(record))).toEqual(records[key]);
  });

  it.each([
    ['filmId', [...materials, ...reviews, ...dialogueLines].map(({ filmId }) => filmId), films],
    ['categoryId', materials.map(({ categoryId }) => categoryId), categories],
    ['parentId', dialogueLines.map(({ parentId }) => parentId), dialogueLines],
    ['projectId', [...dialogueLines, ...tasks].map(({ projectId }) => projectId), projects],
  ])('resolve every %s', (_field, ids, targets: readonly { id: string }[]) => {
    expect(ids.filter((id) => id !== null && !findById(targets, id))).toEqual([]);
  });

  it('assign tasks only to collaborators of their project', () => {
    const invalidTasks = tasks.filter(
      ({ assignee, projectId }) =>
        assignee !== null && !getById(projects, projectId).collaborators.includes(assignee),
    );

    expect(invalidTasks).toEqual([]);
  });

  it('reference exactly the files in the image directory', () => {
    const fileNames = readdirSync(path.join(__dirname, 'images'));

    expect(listImageFileNames(records).sort()).toEqual(fileNames.sort());
  });
});

describe.each([
  ['the first instant of a year', new Date(2027, 0, 1)],
  ['a leap day', new Date(2028, 1, 29, 12)],
  ['the last minute of a 31-day month', new Date(2027, 2, 31, 23, 59)],
])('sample records created at %s', (_description, now) => {
  const { films, categories, materials, reviews, dialogueLines, projects, tasks } =
    createSampleRecords(now);
  const today = toLocalDate(now);
  const watchedDates = films.flatMap((film) => film.watchedOn ?? []);

  it('have no timestamp in the future', () => {
    const timestamps = [
      ...[...categories, ...projects].map(({ createdAt }) => createdAt),
      ...[...films, ...materials, ...reviews, ...dialogueLines, ...tasks].flatMap(
        ({ createdAt, updatedAt }) => [createdAt, updatedAt],
      ),
    ];

    expect(timestamps.filter((timestamp) => timestamp > now.toISOString())).toEqual([]);
  });

  it('have no watched date in the future', () => {
    expect(watchedDates.filter((date) => date > today)).toEqual([]);
  });

  it.each([
    [4, 0],
    [7, -1],
  ])('have %i films watched at month offset %i', (expectedCount, monthOffset) => {
    const month = addMonths(toMonth(today), monthOffset);

    expect(countWhere(watchedDates, (date) => toMonth(date) === month)).toBe(expectedCount);
  });

  it('have two overdue tasks', () => {
    expect(countWhere(tasks, (task) => matchesTaskFilter(task, 'overdue', today))).toBe(2);
  });
});
