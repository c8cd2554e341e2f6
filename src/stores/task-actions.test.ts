import { createProjectFixture, createTaskFixture } from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

const project = createProjectFixture({ collaborators: ['Mina'] });
const task = createTaskFixture({ projectId: project.id, status: 'inProgress', progress: 37 });
const records = { projects: [project], tasks: [task] };

it('deletes one task and keeps its project and the other tasks', async () => {
  const otherTask = createTaskFixture({ projectId: project.id });
  const { actions, device } = await openTestNotebook({ ...records, tasks: [task, otherTask] });

  await actions.deleteTask(task.id);

  expect(await device.readStoredState()).toMatchObject({ projects: [project], tasks: [otherTask] });
});

it('stores progress 100 for a task moved to Done', async () => {
  const { actions, device } = await openTestNotebook(records);

  await actions.moveTask(task.id, 'done');

  expect((await device.readStoredState()).tasks).toMatchObject([{ status: 'done', progress: 100 }]);
});

it('restores the progress that a move replaced', async () => {
  const { actions, device } = await openTestNotebook(records);
  await actions.moveTask(task.id, 'done');

  await actions.restoreTaskState(task.id, task);

  expect((await device.readStoredState()).tasks).toMatchObject([
    { status: 'inProgress', progress: 37 },
  ]);
});

it('adds an assignee who is not a collaborator to the project', async () => {
  const { actions, device } = await openTestNotebook(records);

  await actions.saveTask(task.id, project.id, { ...task, assignee: 'Jon' });

  expect(await device.readStoredState()).toMatchObject({
    projects: [{ collaborators: [...project.collaborators, 'Jon'] }],
    tasks: [{ assignee: 'Jon' }],
  });
});

it('adds no collaborator when the task is rejected', async () => {
  const { actions, device } = await openTestNotebook(records);

  const saving = actions.saveTask(task.id, project.id, { ...task, title: '', assignee: 'Jon' });

  await expect(saving).rejects.toThrow('The title can’t be empty.');
  expect((await device.readStoredState()).projects).toEqual([project]);
});

it('rejects Done below 100', async () => {
  const { actions } = await openTestNotebook(records);

  const saving = actions.saveTask(task.id, project.id, { ...task, status: 'done' });

  await expect(saving).rejects.toThrow('The progress must be 100 when a task is done');
});
