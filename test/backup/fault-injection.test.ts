import { type NotebookActions, openNotebook } from '@/stores/open-notebook';
import { createFilmFixture, createMaterialFixture } from '@test/support/record-fixtures';
import { openTestNotebook, TestDevice } from '@test/support/test-device';

import { createLinkedRecords, createPickedFile, exportBytes } from './backup-files';
import { FaultInjector, type FaultMode } from './fault-injector';
import { readSnapshot } from './notebook-snapshot';

/** Resolves to whether the app tells the user that it succeeded. */
type Scenario = (actions: NotebookActions, device: TestDevice) => Promise<boolean>;

const film = createFilmFixture({ posterUri: 'poster.jpg' });
const material = createMaterialFixture({ filmId: film.id });
const oldRecords = { films: [film], materials: [material] };
let backupBytes: Uint8Array;

function pickImage(device: TestDevice) {
  const { uri } = device.createPickedImage(new TextEncoder().encode('new image'));
  return { kind: 'temporary', uri } as const;
}

const SCENARIOS: Record<string, Scenario> = {
  import: async (actions, device) =>
    (await actions.importBackup(createPickedFile(device, backupBytes))).status === 'success',
  'adding a material': (actions, device) =>
    actions.saveMaterial(null, createMaterialFixture(), pickImage(device)).then(() => true),
  'replacing a material’s image': (actions, device) =>
    actions.saveMaterial(material.id, material, pickImage(device)).then(() => true),
  'replacing a poster': (actions, device) =>
    actions.saveFilm(film.id, film, pickImage(device)).then(() => true),
  'removing a poster': (actions) => actions.saveFilm(film.id, film, null).then(() => true),
  'deleting a material': (actions) => actions.deleteMaterial(material.id).then(() => true),
  'deleting a film': (actions) => actions.deleteFilm(film.id).then(() => true),
  'Clear all': (actions) => actions.clearAllData().then(() => true),
};

async function launchWithInjector(mode: FaultMode) {
  const device = new TestDevice();
  let idCount = 0;
  device.services.createId = () => `id-${(idCount += 1)}`;
  await device.seedRecords(oldRecords);
  const injector = new FaultInjector(device.services, mode);
  return { device, injector, ...(await openNotebook(injector.services)) };
}

/** Runs `scenario` with a fault at `operationIndex`, restarts the app and reads what is stored. */
async function runAndRestart(scenario: Scenario, mode: FaultMode, operationIndex: number) {
  const { device, injector, actions, store } = await launchWithInjector(mode);
  const outcome = await injector.runWithFault(operationIndex, () => scenario(actions, device));
  const restarted = await openNotebook(device.services);
  await restarted.actions.deleteLeftoverFiles();
  return {
    outcome,
    failedOperation: injector.failedOperation,
    stateBeforeRestart: store.getState(),
    stateAfterRestart: restarted.store.getState(),
    temporaryFileNames: await device.fileStorage.listFileNames('temporary'),
    snapshot: await readSnapshot(device),
  };
}

/** Runs `scenario` once for each of its operations, with that operation failing. */
async function runWithEachFault(scenario: Scenario, mode: FaultMode) {
  const runs = [];
  for (;;) {
    const run = await runAndRestart(scenario, mode, runs.length);
    if (run.failedOperation === null) return { runs, newSnapshot: run.snapshot };
    runs.push(run);
  }
}

let oldSnapshot: Awaited<ReturnType<typeof readSnapshot>>;

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z'), doNotFake: ['nextTick'] });
  backupBytes = await exportBytes(await openTestNotebook(createLinkedRecords()));
  oldSnapshot = await readSnapshot((await openTestNotebook(oldRecords)).device);
});

afterAll(() => {
  jest.useRealTimers();
});

describe.each(Object.entries(SCENARIOS))('%s', (_name, scenario) => {
  it('leaves the notebook that it reports when any one operation throws', async () => {
    const { runs, newSnapshot } = await runWithEachFault(scenario, 'error');

    expect(runs[0]?.outcome).toBe('failed');
    for (const run of runs) {
      expect(run).toEqual({
        ...run,
        snapshot: run.outcome === 'succeeded' ? newSnapshot : oldSnapshot,
        stateBeforeRestart: run.stateAfterRestart,
        temporaryFileNames: [],
      });
    }
  });

  it('leaves the old or the new notebook when killed at any operation', async () => {
    const { runs, newSnapshot } = await runWithEachFault(scenario, 'kill');

    expect(newSnapshot).not.toEqual(oldSnapshot);
    expect(newSnapshot.orphanedFileNames).toEqual([]);
    for (const run of runs) {
      expect([oldSnapshot, newSnapshot]).toContainEqual(run.snapshot);
      expect(run.temporaryFileNames).toEqual([]);
    }
  });
});

it('exports a complete file or none when any one operation throws', async () => {
  const expectedBytes = await exportBytes(await launchWithInjector('error'));

  for (let operationIndex = 0; ; operationIndex += 1) {
    const { device, injector, actions } = await launchWithInjector('error');
    const outcome = await injector.runWithFault(
      operationIndex,
      async () => (await actions.exportBackup()).status === 'success',
    );
    const { fileStorage } = device;
    const files = (await fileStorage.listFileNames('temporary')).map((fileName) =>
      fileStorage.readFile(fileStorage.getUri('temporary', fileName)),
    );

    expect(files).toEqual(outcome === 'succeeded' ? [expectedBytes] : []);
    if (injector.failedOperation === null) break;
  }
});
