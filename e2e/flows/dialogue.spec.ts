import type { Preview } from '../support/preview';
import { expect, test } from '../support/preview-test';

async function openNewLine(preview: Preview) {
  await preview.openTab('Writing');
  await preview.choose('Dialogue');
  await preview.press('New line');
}

test('acceptance 7: an Excerpt without a film shows an inline error', async ({ preview }) => {
  await preview.launch({ notebook: 'empty' });
  await openNewLine(preview);
  await preview.choose('Excerpt');
  await preview.enterText('Line', 'The tide keeps better time than any man I ever married.');

  await preview.press('Save');

  await expect(preview.getText('Choose the film this line is from.')).toBeVisible();
});

test('a line is excerpted, rewritten for a project and kept after a restart', async ({
  preview,
}) => {
  await preview.launch();
  await openNewLine(preview);
  await preview.press('Source film: Choose a film');
  await preview.enterText('Search or add a film', 'casab');
  await preview.choose(/^Casablanca/);
  await preview.enterText('Line', 'Round up the usual suspects.');
  await preview.enterText('Speaker', 'Renault');
  await preview.press('Save');

  await preview.press(/^Renault: /);
  await preview.press('Rewrite this line');
  await expect(preview.getButton('Parent line: Round up the usual suspects.')).toBeVisible();
  await preview.enterText('Line', 'Count the usual passengers.');
  await preview.enterText('Speaker', 'Skipper');
  await preview.press('Project: Choose a project');
  await preview.enterText('Search or add a project', 'ferry');
  await preview.choose(/^The Last Ferry/);
  await preview.getInput('Tags').pressSequentially('#routine, night');
  await preview.press('Save');
  await preview.getButton(/^Skipper: /).waitFor();

  await preview.restart();
  await preview.openTab('Writing');
  await preview.choose('Dialogue');
  await expect(
    preview.getButton(
      'Skipper: Count the usual passengers., Rewrite, The Last Ferry, #routine #night',
    ),
  ).toBeVisible();
  await expect(preview.getButton(/^Renault: .*Excerpt, Casablanca, 1 rewrite$/)).toBeVisible();
});
