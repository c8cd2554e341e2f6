import fc from 'fast-check';

import { createTaskFixture } from '@test/support/record-fixtures';

import {
  applyTaskEdit,
  matchesTaskFilter,
  TASK_STATUSES,
  type TaskEdit,
  taskSchema,
  type TaskState,
} from './task';

describe('applyTaskEdit', () => {
  it.each([
    ['todo', 0, 100, 'done'],
    ['inProgress', 40, 100, 'done'],
    ['todo', 0, 1, 'inProgress'],
    ['todo', 0, 99, 'inProgress'],
    ['done', 100, 60, 'inProgress'],
    ['done', 100, 0, 'todo'],
    ['inProgress', 40, 0, 'inProgress'],
    ['todo', 90, 0, 'todo'],
  ] as const)('from %s at %i, progress %i gives %s', (status, progress, newProgress, expected) => {
    expect(applyTaskEdit({ status, progress }, { progress: newProgress })).toEqual({
      status: expected,
      progress: newProgress,
    });
  });

  it.each([
    ['todo', 0, 'done', 100],
    ['inProgress', 40, 'done', 100],
    ['done', 100, 'inProgress', 90],
    ['done', 100, 'todo', 90],
    ['inProgress', 40, 'todo', 40],
    ['todo', 0, 'inProgress', 0],
  ] as const)('from %s at %i, status %s gives %i', (status, progress, newStatus, expected) => {
    expect(applyTaskEdit({ status, progress }, { status: newStatus })).toEqual({
      status: newStatus,
      progress: expected,
    });
  });

  it('gives Done exactly at progress 100 after any sequence of edits', () => {
    const editArbitrary: fc.Arbitrary<TaskEdit> = fc.oneof(
      fc.record({ status: fc.constantFrom(...TASK_STATUSES) }),
      fc.record({ progress: fc.integer({ min: 0, max: 100 }) }),
      fc.record({ progress: fc.constantFrom(0, 1, 99, 100) }),
    );

    const property = fc.property(fc.array(editArbitrary, { maxLength: 30 }), (edits) => {
      let state: TaskState = { status: 'todo', progress: 0 };
      for (const edit of edits) {
        state = applyTaskEdit(state, edit);
        expect(state.status === 'done').toBe(state.progress === 100);
      }
    });

    fc.assert(property, { seed: 1888, numRuns: 1_000 });
  });
});

describe('taskSchema', () => {
  it('accepts To do at 90', () => {
    const task = createTaskFixture({ projectId: 'project', status: 'todo', progress: 90 });

    expect(taskSchema.parse(task)).toEqual(task);
  });

  it.each([
    ['done', 99],
    ['inProgress', 100],
    ['inProgress', 12.5],
    ['todo', -1],
  ] as const)('rejects %s at %d', (status, progress) => {
    const task = createTaskFixture({ projectId: 'project', status, progress });

    expect(taskSchema.safeParse(task).success).toBe(false);
  });
});

it.each([
  ['todo', '2027-01-09', true],
  ['inProgress', '2027-01-09', true],
  ['todo', '2027-01-10', false],
  ['todo', null, false],
  ['done', '2027-01-09', false],
] as const)('on 2027-01-10, a %s task due %s is overdue: %s', (status, dueDate, expected) => {
  const task = createTaskFixture({ projectId: 'project', status, dueDate });

  expect(matchesTaskFilter(task, 'overdue', '2027-01-10')).toBe(expected);
});
