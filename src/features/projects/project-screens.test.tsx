import { screen } from '@testing-library/react-native';
import { type ColorValue, StyleSheet, type ViewStyle } from 'react-native';

import { renderBoard, withinColumn } from '@test/support/project-screens';
import {
  createDialogueLineFixture,
  createProjectFixture,
  createTaskFixture,
} from '@test/support/record-fixtures';
import { choose, enterText, openTab, press, renderApp } from '@test/support/render-app';
import { TestDevice } from '@test/support/test-device';

const project = createProjectFixture({ collaborators: ['Mina', 'Jon'] });
const projectId = project.id;
const tasks = [
  createTaskFixture({ projectId, title: 'Find a boat', dueDate: '2027-01-20' }),
  createTaskFixture({
    projectId,
    title: 'Get the permit',
    assignee: 'Mina',
    dueDate: '2027-01-08',
  }),
  createTaskFixture({ projectId, title: 'Cast Ines', status: 'done', progress: 100 }),
];

describe('Projects tab', () => {
  it('says that a project has no tasks', async () => {
    await renderApp({ projects: [project] });

    await openTab('Projects');

    expect(screen.getByText('No tasks')).toBeOnTheScreen();
  });

  it('shows the overdue count', async () => {
    await renderApp({ projects: [project], tasks });

    await openTab('Projects');

    expect(screen.getByText('1 of 3 tasks done · 1 overdue')).toBeOnTheScreen();
  });

  it('counts the collaborators that do not fit a card', async () => {
    const collaborators = ['Ana', 'Bo', 'Cy', 'Di', 'Ed', 'Flo'];
    await renderApp({ projects: [{ ...project, collaborators }] });

    await openTab('Projects');

    expect(screen.getByText('+3', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('task list', () => {
  function listCardLabels() {
    return screen
      .getAllByRole('button', { name: / · The Last Ferry · / })
      .map((card) => card.props.accessibilityLabel);
  }

  async function renderTaskList(listedTasks = tasks) {
    await renderApp({ projects: [project], tasks: listedTasks });
    await openTab('Projects');
    await press(/^\d+ open tasks?$/);
  }

  it('lists the open tasks with their project, soonest due first', async () => {
    await renderTaskList();

    expect(listCardLabels()).toEqual([
      'Get the permit · The Last Ferry · Mina · 2 days overdue · To do · 0%',
      'Find a boat · The Last Ferry · Unassigned · Due 20 Jan · To do · 0%',
    ]);
  });

  it.each([
    ['Overdue, 1', 'Get the permit'],
    ['Done, 1', 'Cast Ines'],
  ])('lists the task counted by the chip "%s"', async (chipLabel, expectedTitle) => {
    await renderTaskList();

    await choose(chipLabel);

    expect(listCardLabels()).toEqual([expect.stringContaining(expectedTitle)]);
  });

  it('counts the listed tasks in its header', async () => {
    await renderTaskList();

    await choose('Overdue, 1');

    expect(screen.getByText('1 task')).toBeOnTheScreen();
  });

  it('leads from its empty state to the projects', async () => {
    await renderTaskList([]);

    await press('Go to projects');

    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });
});

describe('new project', () => {
  async function renderNewProject(device = new TestDevice()) {
    await renderApp({}, device);
    await openTab('Projects');
    await press('New project');
    await enterText('Name', 'Neon Orchard');
    return device;
  }

  async function addCollaborator(name: string) {
    await enterText('New collaborator', name);
    await press('Add collaborator');
  }

  it('opens its board after saving', async () => {
    await renderNewProject();

    await press('Save');

    expect(await screen.findByRole('heading', { name: 'Neon Orchard' })).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await renderNewProject();
    await enterText('Name', ' ');

    await press('Save');

    expect(screen.getByText('The name can’t be empty.')).toBeOnTheScreen();
  });

  it('saves a collaborator who was typed but not added', async () => {
    const device = await renderNewProject();
    await addCollaborator('Mina');
    await enterText('New collaborator', 'Jon');

    await press('Save');

    expect((await device.readStoredState()).projects).toMatchObject([
      { collaborators: ['Mina', 'Jon'] },
    ]);
  });

  it('refuses a collaborator who differs only in case', async () => {
    await renderNewProject();
    await addCollaborator('Mina');

    await addCollaborator(' MINA');

    expect(screen.getByText('That name is already on this project.')).toBeOnTheScreen();
  });

  it('stays open with a message when the write fails', async () => {
    const device = await renderNewProject();
    device.isDiskFull = true;

    await press('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Neon Orchard');
  });
});

describe('existing project', () => {
  async function renderProjectEditor() {
    await renderBoard(project, {
      tasks,
      dialogueLines: [createDialogueLineFixture({ projectId })],
    });
    await press('Edit project');
  }

  /** Returns the background of the last avatar with `initials`, which is on the top screen. */
  function getAvatarColor(initials: string): ColorValue {
    let element = screen.getAllByText(initials, { includeHiddenElements: true }).at(-1) ?? null;
    while (element) {
      const color = StyleSheet.flatten<ViewStyle>(element.props.style)?.backgroundColor;
      if (color) return color;
      element = element.parent;
    }
    throw new Error(`No avatar has the initials "${initials}".`);
  }

  it('shows a renamed collaborator on their task', async () => {
    await renderProjectEditor();

    await enterText('Collaborator 1', 'Mina Okafor');
    await press('Save');

    expect(withinColumn('To do').getByText('Mina Okafor')).toBeOnTheScreen();
  });

  it('warns before removing a collaborator who has tasks', async () => {
    await renderProjectEditor();

    await press('Remove Mina');

    expect(screen.getByText('Their task will be left unassigned when you save.')).toBeOnTheScreen();
  });

  it('unassigns the task of a removed collaborator', async () => {
    await renderProjectEditor();

    await press('Remove Mina');
    await press('Remove collaborator');
    await press('Save');

    expect(screen.getByRole('button', { name: /^Get the permit/ })).toHaveTextContent(/Unassigned/);
  });

  it('removes a collaborator without tasks at once', async () => {
    await renderProjectEditor();

    await press('Remove Jon');

    expect(screen.queryByDisplayValue('Jon', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the colour of an avatar when an earlier collaborator is removed', async () => {
    await renderProjectEditor();
    const initialColor = getAvatarColor('J');

    await press('Remove Mina');
    await press('Remove collaborator');

    expect(getAvatarColor('J')).toBe(initialColor);
  });

  it('states the task count and the kept dialogue before deleting', async () => {
    await renderProjectEditor();

    await press('Delete project');

    expect(
      screen.getByText(/^Its 3 tasks will be deleted too. Its dialogue line will be kept/),
    ).toBeOnTheScreen();
  });

  it('returns to the list after deleting, despite unsaved changes', async () => {
    await renderProjectEditor();
    await enterText('Name', 'Renamed');

    await press('Delete project');
    await press('Delete project');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});
