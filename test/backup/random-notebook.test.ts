import fc from 'fast-check';

import { openNotebook } from '@/stores/open-notebook';
import { openTestNotebook } from '@test/support/test-device';

import { createPickedFile, exportBytes, getSuccessValue } from './backup-files';
import { readSnapshot } from './notebook-snapshot';
import { actionSequences } from './random-actions';

it('restores an equal notebook after any sequence of actions, export, clear and import', async () => {
  const property = fc.asyncProperty(actionSequences, async (steps) => {
    const source = await openTestNotebook();
    const { device } = source;
    for (const step of steps) await step.run({ ...source, state: source.store.getState() });
    const bytes = await exportBytes(source);
    const { lookupEnabled } = source.store.getState().settings;
    const expectedSnapshot = await readSnapshot(device);

    const { actions, store } = await openNotebook(device.services);
    await actions.clearAllData();
    await actions.setLookupEnabled(!lookupEnabled);
    getSuccessValue(await actions.importBackup(createPickedFile(device, bytes)));

    expect(await readSnapshot(device)).toEqual(expectedSnapshot);
    expect(store.getState().settings.lookupEnabled).toBe(lookupEnabled);
  });

  await fc.assert(property, { seed: 20_270_110, numRuns: 50 });
});
