import { fireEvent, screen, within } from '@testing-library/react-native';

import type { NotebookRecords } from '@/domain/notebook';
import type { Project } from '@/domain/project';

import { advanceTime, openTab, press, renderApp } from './render-app';

/** Starts the app with `project` and `records`, and opens the project's board. */
export async function renderBoard(project: Project, records: Partial<NotebookRecords> = {}) {
  const device = await renderApp({ projects: [project], ...records });
  await openTab('Projects');
  await press(new RegExp(`^${project.name}`));
  return device;
}

export function withinColumn(statusLabel: 'To do' | 'In progress' | 'Done') {
  return within(screen.getByLabelText(`${statusLabel} column`));
}

/** Moves the task editor's slider through each of `progressValues`, then releases it. */
export async function dragProgressSlider(...progressValues: number[]) {
  for (const progress of progressValues) {
    fireEvent(screen.getByLabelText('Progress'), 'valueChange', progress);
    await advanceTime();
  }
  fireEvent(screen.getByLabelText('Progress'), 'slidingComplete', progressValues.at(-1));
  await advanceTime();
}
