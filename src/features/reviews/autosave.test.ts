import { createAutosave, type SaveStatus } from './autosave';

const SAVE_DURATION_MS = 3_000;

function createTestAutosave() {
  const save = jest.fn(async (): Promise<void> => undefined);
  const statuses: SaveStatus[] = [];
  const autosave = createAutosave({ save, onStatusChange: (status) => statuses.push(status) });
  return { autosave, save, statuses };
}

function saveSlowly(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SAVE_DURATION_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves 1 s after the last edit', async () => {
  const { autosave, save } = createTestAutosave();
  autosave.recordEdit();
  await jest.advanceTimersByTimeAsync(900);
  autosave.recordEdit();

  await jest.advanceTimersByTimeAsync(999);
  expect(save).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(save).toHaveBeenCalledTimes(1);
});

it('saves every 5 s during continuous typing', async () => {
  const { autosave, save } = createTestAutosave();

  for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 250) {
    autosave.recordEdit();
    await jest.advanceTimersByTimeAsync(250);
  }

  expect(save).toHaveBeenCalledTimes(2);
});

it('starts no save while another is in progress', async () => {
  const { autosave, save } = createTestAutosave();
  save.mockImplementation(saveSlowly);
  autosave.recordEdit();
  await jest.advanceTimersByTimeAsync(1_000);

  autosave.recordEdit();
  await jest.advanceTimersByTimeAsync(SAVE_DURATION_MS - 1);

  expect(save).toHaveBeenCalledTimes(1);
});

it('reports saved only after the commit of the latest edit', async () => {
  const { autosave, save, statuses } = createTestAutosave();
  save.mockImplementation(saveSlowly);
  autosave.recordEdit();
  await jest.advanceTimersByTimeAsync(1_000);
  autosave.recordEdit();

  await jest.advanceTimersByTimeAsync(2 * SAVE_DURATION_MS - 1);
  expect(statuses).toEqual(['saving']);
  await jest.advanceTimersByTimeAsync(1);
  expect(statuses).toEqual(['saving', 'saved']);
});

it('stays failed through further typing, until a save succeeds', async () => {
  const { autosave, save, statuses } = createTestAutosave();
  save.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  autosave.recordEdit();
  await jest.advanceTimersByTimeAsync(1_000);

  autosave.recordEdit();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(statuses).toEqual(['saving', 'failed', 'saved']);
});

describe('flush', () => {
  it('does not save when nothing was edited', async () => {
    const { autosave, save } = createTestAutosave();

    await autosave.flush();

    expect(save).not.toHaveBeenCalled();
  });

  it('includes an edit made during its save', async () => {
    const { autosave, save } = createTestAutosave();
    save.mockImplementationOnce(async () => autosave.recordEdit());
    autosave.recordEdit();

    await autosave.flush();

    expect(save).toHaveBeenCalledTimes(2);
  });

  it('resolves to false when the save fails', async () => {
    const { autosave, save } = createTestAutosave();
    save.mockRejectedValue(new Error('SQLITE_FULL'));
    autosave.recordEdit();

    expect(await autosave.flush()).toBe(false);
  });
});

it('cancels the scheduled save on pause', async () => {
  const { autosave, save } = createTestAutosave();
  autosave.recordEdit();

  await autosave.pause();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(save).not.toHaveBeenCalled();
});
