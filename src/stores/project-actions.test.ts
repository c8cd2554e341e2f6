import {
  createDialogueLineFixture,
  createProjectFixture,
  createTaskFixture,
} from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

const project = createProjectFixture({ collaborators: ['Mina', 'Jon'] });
const otherProject = createProjectFixture({ collaborators: ['Mina'] });
const otherTask = createTaskFixture({ projectId: otherProject.id, assignee: 'Mina' });
const jonTask = createTaskFixture({ projectId: project.id, assignee: 'Jon' });
const minaTask = createTaskFixture({ projectId: project.id, assignee: 'Mina' });
const records = {
  projects: [otherProject, project],
  tasks: [minaTask, jonTask, otherTask],
  dialogueLines: [createDialogueLineFixture({ projectId: project.id })],
};

describe('deleteProject', () => {
  it('deletes the tasks of that project only', async () => {
    const { actions, device } = await openTestNotebook(records);

    await actions.deleteProject(project.id);

    expect(await device.readStoredState()).toMatchObject({
      projects: [otherProject],
      tasks: [otherTask],
    });
  });

  it('keeps its dialogue lines, unlinked', async () => {
    const { actions, device } = await openTestNotebook(records);

    await actions.deleteProject(project.id);

    expect((await device.readStoredState()).dialogueLines).toMatchObject([{ projectId: null }]);
  });

  it('leaves the store equal to the database', async () => {
    const { actions, device, store } = await openTestNotebook(records);

    await actions.deleteProject(project.id);

    expect(store.getState()).toEqual(await device.readStoredState());
  });
});

describe('saveProject', () => {
  /** Returns the stored assignees of `minaTask`, `jonTask` and `otherTask` after the save. */
  async function saveCollaborators(
    collaborators: string[],
    renames: Record<string, string | null>,
  ) {
    const { actions, device } = await openTestNotebook(records);
    const renameMap = new Map(Object.entries(renames));
    await actions.saveProject(project.id, { ...project, collaborators }, renameMap);
    return (await device.readStoredState()).tasks.map((task) => task.assignee);
  }

  it('clears a removed collaborator from the tasks of that project only', async () => {
    expect(await saveCollaborators(['Jon'], { Mina: null })).toEqual([null, 'Jon', 'Mina']);
  });

  it('keeps the tasks of a renamed collaborator', async () => {
    expect(await saveCollaborators(['Ana', 'Jon'], { Mina: 'Ana' })).toEqual([
      'Ana',
      'Jon',
      'Mina',
    ]);
  });

  it('keeps the tasks of two collaborators whose names are swapped', async () => {
    const assignees = await saveCollaborators(['Jon', 'Mina'], { Mina: 'Jon', Jon: 'Mina' });

    expect(assignees).toEqual(['Jon', 'Mina', 'Mina']);
  });

  it('does not pass the tasks of a removed collaborator to one who takes the name', async () => {
    const assignees = await saveCollaborators(['Mina'], { Mina: null, Jon: 'Mina' });

    expect(assignees).toEqual([null, 'Mina', 'Mina']);
  });
});
