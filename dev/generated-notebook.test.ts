import { countRecords } from '@/backup/backup-format';
import { openTestNotebook } from '@test/support/test-device';

import { generateNotebookRecords } from './generated-notebook';

const NOW = new Date('2027-01-10T12:00:00Z');

describe('generateNotebookRecords', () => {
  it('returns the same records for the same seed', () => {
    expect(generateNotebookRecords(7, 0.1, NOW)).toEqual(generateNotebookRecords(7, 0.1, NOW));
  });

  it('returns the usual notebook at scale 1', async () => {
    const { store } = await openTestNotebook(generateNotebookRecords(7, 1, NOW));

    expect(countRecords(store.getState())).toMatchObject({
      films: 500,
      materials: 500,
      reviews: 100,
      dialogueLines: 500,
      projects: 10,
      tasks: 200,
    });
  });

  it('returns records that pass backup validation', async () => {
    const { actions } = await openTestNotebook(generateNotebookRecords(7, 0.2, NOW));

    expect(await actions.exportBackup()).toMatchObject({ status: 'success' });
  });
});
