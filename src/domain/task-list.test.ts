import { createTaskFixture } from '@test/support/record-fixtures';

import type { Task, TaskStatus } from './task';
import { findInitialStatus, findMovedTask, formatDueDate, listFilteredTasks } from './task-list';

const TODAY = '2027-01-10';

function createTask(overrides: Partial<Task> = {}): Task {
  return createTaskFixture({ projectId: 'project', ...overrides });
}

describe('listFilteredTasks', () => {
  it('orders open tasks by due date, with undated tasks last', () => {
    const tasks = [null, '2027-02-01', '2026-12-31'].map((dueDate) => createTask({ dueDate }));

    const dueDates = listFilteredTasks(tasks, 'open', TODAY).map((task) => task.dueDate);

    expect(dueDates).toEqual(['2026-12-31', '2027-02-01', null]);
  });

  it('orders undated tasks by creation time', () => {
    const [older, newer] = [createTask(), createTask()];

    expect(listFilteredTasks([newer, older], 'open', TODAY)).toEqual([older, newer]);
  });

  it('orders done tasks by latest change', () => {
    const [older, newer] = [createTask({ status: 'done' }), createTask({ status: 'done' })];

    expect(listFilteredTasks([older, newer], 'done', TODAY)).toEqual([newer, older]);
  });
});

it.each<[TaskStatus[], TaskStatus]>([
  [['todo', 'inProgress', 'done'], 'inProgress'],
  [['done', 'todo'], 'todo'],
  [['done'], 'done'],
  [[], 'todo'],
])('opens a board with tasks in %j on %s', (statuses, expectedStatus) => {
  expect(findInitialStatus(statuses.map((status) => createTask({ status })))).toBe(expectedStatus);
});

describe('findMovedTask', () => {
  const task = createTask();

  it('finds a new task', () => {
    const newTask = createTask();

    expect(findMovedTask([task], [task, newTask])).toBe(newTask);
  });

  it.each<Partial<Task>>([{ status: 'inProgress' }, { dueDate: TODAY }])(
    'finds a task changed by %j',
    (changes) => {
      expect(findMovedTask([task], [{ ...task, ...changes }])?.id).toBe(task.id);
    },
  );

  it('ignores a change of assignee', () => {
    expect(findMovedTask([task], [{ ...task, assignee: 'Mina' }])).toBeNull();
  });
});

describe('formatDueDate', () => {
  it.each([
    ['2027-01-08', '2 days overdue'],
    ['2027-01-09', '1 day overdue'],
    ['2027-01-10', 'Today'],
    ['2027-01-11', 'Tomorrow'],
    ['2027-01-15', '15 Jan'],
    ['2028-01-15', '15 Jan 2028'],
    [null, null],
  ])('formats %s as %s', (dueDate, expectedLabel) => {
    expect(formatDueDate(createTask({ dueDate }), TODAY)).toBe(expectedLabel);
  });

  it('does not call a done task overdue', () => {
    const task = createTask({ status: 'done', dueDate: '2027-01-08' });

    expect(formatDueDate(task, TODAY)).toBe('8 Jan');
  });
});
