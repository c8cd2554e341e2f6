import { createProjectFixture, createTaskFixture } from '@test/support/record-fixtures';

import { calculateProjectProgress, listProjectProgress } from './project-progress';
import type { Task } from '../task';

const TODAY = '2027-01-10';
const DONE = { status: 'done', progress: 100 } as const;
const project = createProjectFixture();

function calculateProgress(overrides: Partial<Task>[]) {
  const tasks = overrides.map((fields) => createTaskFixture({ ...fields, projectId: project.id }));
  return calculateProjectProgress(project, tasks, TODAY);
}

it('is finished when every task is done', () => {
  expect(calculateProgress([DONE, DONE]).isFinished).toBe(true);
});

it('is unfinished when completion only rounds to 100', () => {
  const progress = calculateProgress([DONE, { status: 'inProgress', progress: 99 }]);

  expect(progress).toMatchObject({ completion: 100, isFinished: false });
});

it('is unfinished without tasks', () => {
  expect(calculateProgress([])).toMatchObject({ completion: null, isFinished: false });
});

it('takes the next due date from open tasks that are not overdue', () => {
  const progress = calculateProgress([
    { dueDate: '2027-01-09' },
    { ...DONE, dueDate: '2027-01-11' },
    { dueDate: '2027-01-20' },
    { dueDate: '2027-01-14' },
  ]);

  expect(progress.nextDueDate).toBe('2027-01-14');
});

it('lists unfinished projects first', () => {
  const finishedProject = createProjectFixture();
  const tasks = [createTaskFixture({ ...DONE, projectId: finishedProject.id })];

  const progressList = listProjectProgress([finishedProject, project], tasks, TODAY);

  expect(progressList.map((progress) => progress.project)).toEqual([project, finishedProject]);
});
