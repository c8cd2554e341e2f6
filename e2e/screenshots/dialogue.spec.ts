import type { Preview } from '../support/preview';
import { test } from '../support/preview-test';
import { LONGEST_TITLE } from '../support/sample-text';

async function openDialoguePane(preview: Preview) {
  await preview.openTab('Writing');
  await preview.choose('Dialogue');
}

test('list, menu and editor', async ({ preview, capture }) => {
  await preview.launch();
  await openDialoguePane(preview);
  await capture('dialogue-list');

  await preview.choose(/^Rewrite, /);
  await preview.press(/^Walter: /);
  await capture('dialogue-editor-rewrite');
  await preview.press(/^Parent line: /);
  await capture('dialogue-parent-picker');
  await preview.choose(/^We’ll always have Paris/);
  await preview.press(/^Project: /);
  await capture('dialogue-project-picker');
  await preview.choose(/^The Last Ferry/);
  await preview.press('Cancel');

  await preview.choose(/^All, /);
  await preview.press('Search');
  await preview.enterText('Search lines, speakers, tags', 'rosebud');
  await capture('dialogue-no-matches');
  await preview.enterText('Search lines, speakers, tags', 'farewell');
  await capture('dialogue-search');

  await preview.press(/^Rick: /);
  await capture('dialogue-editor-excerpt');
  await preview.enterText('Tags', 'm');
  await preview.scrollBy(1_000);
  await capture('dialogue-editor-rewrites');
  await preview.press('Save');

  await preview.longPress(/^Rick: /);
  await capture('dialogue-menu');
  await preview.press('Delete');
  await capture('dialogue-delete');
  await preview.press('Delete line');
  await preview.getText('Parent line deleted').waitFor();
  await capture('dialogue-list-parent-deleted');
  await preview.press(/^Walter: /);
  await capture('dialogue-editor-parent-deleted');
});

test('empty notebook, validation and long text', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'empty' });
  await openDialoguePane(preview);
  await capture('dialogue-empty');

  await preview.press('Write a line');
  await capture('dialogue-editor-new');
  await preview.choose('Rewrite');
  await preview.press(/^Parent line: /);
  await capture('dialogue-parent-picker-empty');
  await preview.getButton('Dismiss').click({ position: { x: 20, y: 20 } });

  await preview.press(/^Project: /);
  await capture('dialogue-project-picker-empty');
  await preview.enterText('Search or add a project', 'Night Harbour');
  await capture('dialogue-project-picker-add');
  await preview.press(/^Add “Night Harbour”/);

  await preview.choose('Excerpt');
  await preview.enterText('Tags', 'a tag that runs on for far too long');
  await preview.press('Save');
  await capture('dialogue-editor-errors');

  await preview.press(/^Source film: /);
  await preview.enterText('Search or add a film', LONGEST_TITLE);
  await preview.press(/^Add “/);
  await preview.enterText('Line', '如果记忆是一个罐头，我希望它永远不会过期。'.repeat(6));
  await preview.enterText('Speaker', LONGEST_TITLE);
  await preview.enterText('Tags', '记忆, voice-over, a tag of exactly thirty chars., rain');
  await capture('dialogue-editor-long-text');
  await preview.press('Save');
  await preview.getChoice('All, 1').waitFor();
  await capture('dialogue-list-long-text');
});

test('project dialogue and a deleted film', async ({ preview, capture }) => {
  await preview.launch();
  await preview.openTab('Projects');
  await preview.press(/^The Last Ferry/);
  await preview.press('Dialogue');
  await capture('dialogue-project');
  await preview.press('Back');
  await preview.press('Back');
  await preview.press(/^Showreel/);
  await preview.press('Dialogue');
  await capture('dialogue-project-empty');
  await preview.press('Back');
  await preview.press('Back');

  await preview.openTab('Collection');
  await preview.enterText('Search by title', 'casablanca');
  await preview.press(/^Casablanca/);
  await preview.getButton('Edit film').waitFor();
  await preview.press('Delete');
  await preview.press('Delete film');
  await openDialoguePane(preview);
  await preview.choose(/^Excerpt, /);
  await capture('dialogue-list-film-deleted');
  await preview.press(/^Rick: /);
  await capture('dialogue-editor-film-deleted');
});
