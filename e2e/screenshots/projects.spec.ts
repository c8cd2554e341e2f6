import { test } from '../support/preview-test';
import { LONGEST_TITLE } from '../support/sample-text';

test('projects, board and task list', async ({ preview, capture }) => {
  await preview.launch();
  await preview.openTab('Projects');
  await capture('projects-list');

  await preview.press(/^The Last Ferry/);
  await capture('projects-board');
  await preview.press('About this project');
  await capture('projects-board-about');
  await preview.press('Close');
  await preview.longPress(/^Test lenses in fog/);
  await capture('projects-board-menu');
  await preview.press('Move to To do');
  await preview.waitUntilSettled();
  await capture('projects-board-moved');
  await preview.press('Undo');

  await preview.press(/^Get the harbour filming permit/);
  await capture('projects-task-editor');
  await preview.press(/^Assignee/);
  await capture('projects-task-assignee');
  await preview.choose('Jonah');
  await preview.press(/^Due date/);
  await capture('projects-task-due-date');
  await preview.press('No date');
  await preview.press('Delete task');
  await capture('projects-task-delete');
  await preview.press('Delete task');

  await preview.press('Edit project');
  await capture('projects-editor');
  await preview.press('Remove Priya');
  await capture('projects-editor-remove-collaborator');
  await preview.press('Cancel');
  await preview.press('Delete project');
  await capture('projects-editor-delete');
  await preview.press('Delete project');

  await preview.press(/^Showreel/);
  await capture('projects-board-finished');
  await preview.press('Back');
  await preview.press(/^\d+ open tasks$/);
  await capture('projects-tasks-open');
  await preview.choose(/^Overdue/);
  await capture('projects-tasks-none-overdue');
});

test('first project, with long and CJK text', async ({ preview, capture }) => {
  await preview.launch({ notebook: 'empty' });
  await preview.openTab('Projects');
  await capture('projects-empty');

  await preview.press('New project');
  await capture('projects-editor-new');
  await preview.enterText('Name', 'Winter documentary');
  await preview.press('Save');
  await capture('projects-board-empty');
  await preview.press('Add task to To do');
  await preview.press('Save');
  await capture('projects-task-editor-invalid');
  await preview.press(/^Assignee/);
  await capture('projects-task-no-collaborators');
  await preview.enterText('Search or add a name', 'Mina');
  await capture('projects-task-add-collaborator');
  await preview.press(/^Add “Mina”/);
  await preview.press('Cancel');
  await preview.press('Discard changes');
  await preview.press('Back');

  await preview.press('New project');
  for (const name of [
    '王家卫',
    '🎬 Crew',
    'Maximiliana Wolkenstein-Ashworth',
    'Jo',
    'Ana',
    'ana',
  ]) {
    await preview.enterText('New collaborator', name);
    await preview.press('Add collaborator');
  }
  await capture('projects-editor-duplicate-collaborator');
  await preview.press('Save');
  await capture('projects-editor-invalid');
  await preview.enterText('Name', LONGEST_TITLE);
  await preview.enterText('Description', '一部关于末班渡轮的短片。'.repeat(6));
  await preview.enterText('New collaborator', '');
  await preview.press('Save');

  for (const [title, assignee] of [
    [LONGEST_TITLE, /^Maximiliana/],
    ['重写码头那场戏的对白', '王家卫'],
  ] as const) {
    await preview.press('Add task to To do');
    await preview.enterText('Title', title);
    await preview.press(/^Assignee/);
    await preview.choose(assignee);
    await preview.press(/^Due date/);
    await preview.press('Today');
    await preview.press('Save');
  }
  await preview.waitUntilSettled();
  await capture('projects-board-long-text');
  await preview.press('Back');
  await capture('projects-list-long-text');
});

test('failed save', async ({ preview, capture }) => {
  await preview.launch({ database: 'full' });
  await preview.openTab('Projects');
  await preview.press(/^The Last Ferry/);
  await preview.longPress(/^Get the harbour filming permit/);
  await preview.press('Move to Done');
  await capture('projects-board-move-failed');
});
