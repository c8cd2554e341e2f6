import { createProjectFixture, createTaskFixture } from '@test/support/record-fixtures';

import { formatProjectSummary } from './project-summary';
import type { Task } from './task';

const project = createProjectFixture({ name: 'The Last Ferry' });

function formatSummary(overrides: Partial<Task>[]): string {
  const tasks = overrides.map((fields) => createTaskFixture({ ...fields, projectId: project.id }));
  return formatProjectSummary(project, tasks, '2027-01-10');
}

it('lists the project, date and completion, then the tasks by column', () => {
  const summary = formatSummary([
    { title: 'Cast Ines', assignee: 'Mina', dueDate: '2027-01-02', status: 'done', progress: 100 },
    {
      title: 'Cut scene 2',
      assignee: 'Jon',
      dueDate: '2027-01-08',
      status: 'inProgress',
      progress: 60,
    },
    { title: 'Find a boat' },
    { title: 'Scout the pier', assignee: 'Mina', dueDate: '2027-01-15' },
  ]);

  expect(summary).toBe(`The Last Ferry
10 Jan 2027 · 40% complete

TO DO (2)
• Scout the pier
  Mina · due 15 Jan · 0%
• Find a boat
  Unassigned · 0%

IN PROGRESS (1)
• Cut scene 2
  Jon · due 8 Jan (overdue) · 60%

DONE (1)
• Cast Ines
  Mina · due 2 Jan · 100%
`);
});

it('says that a project has no tasks, and omits its empty columns', () => {
  expect(formatSummary([])).toBe('The Last Ferry\n10 Jan 2027 · No tasks\n');
});

it('omits task notes', () => {
  expect(formatSummary([{ notes: 'Fee is negotiable' }])).not.toContain('negotiable');
});
