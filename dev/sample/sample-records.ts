import dayjs from 'dayjs';

import type { Category } from '@/domain/category';
import { toLocalDate } from '@/domain/dates';
import type { DialogueLine } from '@/domain/dialogue-line';
import type { Material } from '@/domain/material';
import type { NotebookRecords } from '@/domain/notebook';
import type { Project } from '@/domain/project';
import type { Review } from '@/domain/review';
import { applyTaskEdit, type Task } from '@/domain/task';

import { SAMPLE_DIALOGUE_LINES } from './sample-dialogue';
import { createSampleFilms } from './sample-films';
import { SAMPLE_CATEGORY_NAMES, SAMPLE_MATERIALS } from './sample-materials';
import { SAMPLE_PROJECTS } from './sample-projects';
import { SAMPLE_REVIEWS } from './sample-reviews';

const CATEGORY_AGE_DAYS = 365;
const REVIEW_WRITING_HOURS = 20;

function getPastTimestamp(now: Date, amount: number, unit: 'day' | 'hour'): string {
  return dayjs(now).subtract(amount, unit).toISOString();
}

function createTimestamps(now: Date, daysAgo: number) {
  const timestamp = getPastTimestamp(now, daysAgo, 'day');
  return { createdAt: timestamp, updatedAt: timestamp };
}

function createCategories(now: Date): Category[] {
  return Object.entries(SAMPLE_CATEGORY_NAMES).map(([id, name], index) => ({
    id,
    name,
    createdAt: getPastTimestamp(now, CATEGORY_AGE_DAYS - index, 'day'),
  }));
}

function createMaterials(now: Date): Material[] {
  return Object.entries(SAMPLE_MATERIALS).map(([id, { source, addedDaysAgo, ...fields }]) => {
    const [filmId, timecode] = source ?? [null, null];
    return {
      id,
      categoryId: null,
      ...fields,
      filmId,
      timecode,
      imageUri: `still-${id}.jpg`,
      ...createTimestamps(now, addedDaysAgo),
    };
  });
}

function createReviews(now: Date): Review[] {
  return Object.entries(SAMPLE_REVIEWS).map(([id, { editedHoursAgo, ...fields }]) => ({
    id,
    ...fields,
    createdAt: getPastTimestamp(now, editedHoursAgo + REVIEW_WRITING_HOURS, 'hour'),
    updatedAt: getPastTimestamp(now, editedHoursAgo, 'hour'),
  }));
}

function createDialogueLines(now: Date): DialogueLine[] {
  return Object.entries(SAMPLE_DIALOGUE_LINES).map(([id, { addedDaysAgo, ...fields }]) => ({
    id,
    filmId: null,
    parentId: null,
    projectId: null,
    ...fields,
    ...createTimestamps(now, addedDaysAgo),
  }));
}

function createProjects(now: Date): Project[] {
  return Object.entries(SAMPLE_PROJECTS).map(([id, { addedDaysAgo, tasks, ...fields }]) => ({
    id,
    ...fields,
    createdAt: getPastTimestamp(now, addedDaysAgo, 'day'),
  }));
}

function createTasks(now: Date): Task[] {
  return Object.entries(SAMPLE_PROJECTS).flatMap(([projectId, { addedDaysAgo, tasks }]) =>
    tasks.map(([title, type, assignee, dueInDays, progress, notes], index) => ({
      id: `${projectId}-task-${index + 1}`,
      projectId,
      title,
      type,
      assignee,
      dueDate: dueInDays === null ? null : toLocalDate(dayjs(now).add(dueInDays, 'day')),
      ...applyTaskEdit({ status: 'todo', progress: 0 }, { progress }),
      notes: notes ?? null,
      ...createTimestamps(now, addedDaysAgo - tasks.length + index),
    })),
  );
}

/** Returns the sample notebook, dated relative to `now`. Only due dates can be later than `now`. */
export function createSampleRecords(now: Date): NotebookRecords {
  return {
    films: createSampleFilms(now),
    categories: createCategories(now),
    materials: createMaterials(now),
    reviews: createReviews(now),
    dialogueLines: createDialogueLines(now),
    projects: createProjects(now),
    tasks: createTasks(now),
  };
}
