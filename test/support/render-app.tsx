import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app';
import type { NotebookRecords } from '@/domain/notebook';

import { TestDevice } from './test-device';

/** Screen tests run at noon, local time, on this date. */
export const TODAY = '2027-01-10';

beforeEach(() => {
  // sql.js loads its WebAssembly module through real asynchronous callbacks.
  jest.useFakeTimers({
    now: new Date(`${TODAY}T12:00:00`),
    doNotFake: ['nextTick', 'setImmediate'],
  });
});

/** Advances the clock by `durationMs` and lets pending promises and renders settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts a new app instance on `device`, without waiting for its first screen. */
export async function launchApp(device: TestDevice) {
  // The notebook is cached by the identity of `services`, and a new process has a new object.
  render(<App services={{ ...device.services }} />);
  await advanceTime();
}

/** Adds `records` to `device`, starts the real navigator, stores and SQLite, and waits for Home. */
export async function renderApp(records: Partial<NotebookRecords> = {}, device = new TestDevice()) {
  await device.seedRecords(records);
  await launchApp(device);
  await screen.findByLabelText('Home');
  return device;
}

/** Kills the app, so that no unmount handler can write, and starts a new instance. */
export async function restartApp(device: TestDevice) {
  device.databaseFile.readBytes();
  screen.unmount();
  await advanceTime();
  await renderApp({}, device);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Presses a chip, a segment or a picker row. */
export async function choose(name: string | RegExp) {
  await press(name, 'radio');
}

export async function openTab(name: 'Home' | 'Collection' | 'Materials' | 'Writing' | 'Projects') {
  const tabs = await screen.findAllByLabelText(name);
  fireEvent.press(tabs.at(-1)!);
  await advanceTime();
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Calls the `AppState` listeners, as the system does when the app leaves or regains the screen. */
export async function setAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([type, listener]) => type === 'change' && listener(status)));
  await advanceTime();
}
