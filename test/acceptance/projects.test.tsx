import { screen } from '@testing-library/react-native';

import { dragProgressSlider, renderBoard, withinColumn } from '@test/support/project-screens';
import { createProjectFixture, createTaskFixture } from '@test/support/record-fixtures';
import { openTab, press, renderApp } from '@test/support/render-app';

const project = createProjectFixture();

it('acceptance 8: tasks at progress 50 and 100 give a completion of 75%', async () => {
  const tasks = [
    createTaskFixture({ projectId: project.id, status: 'inProgress', progress: 50 }),
    createTaskFixture({ projectId: project.id, status: 'done', progress: 100 }),
  ];
  await renderApp({ projects: [project], tasks });

  await openTab('Projects');

  expect(screen.getByRole('button', { name: /^The Last Ferry/ })).toHaveTextContent(/75%/);
});

it('acceptance 9: a task in To do moves to the Done column at progress 100', async () => {
  const tasks = [createTaskFixture({ projectId: project.id, title: 'Scout the pier' })];
  await renderBoard(project, { tasks });

  await press(/^Scout the pier/);
  await dragProgressSlider(100);
  await press('Save');

  expect(withinColumn('Done').getByText('Scout the pier')).toBeOnTheScreen();
  expect(withinColumn('To do').queryByText('Scout the pier')).toBeNull();
  expect(screen.getByRole('radio', { name: 'Done 1' })).toBeChecked();
});
