import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Task } from '@/domain/task';
import { dragProgressSlider, renderBoard, withinColumn } from '@test/support/project-screens';
import {
  createDialogueLineFixture,
  createProjectFixture,
  createTaskFixture,
} from '@test/support/record-fixtures';
import { advanceTime, choose, enterText, press, TODAY } from '@test/support/render-app';

const CARD_NAME = /^Scout the pier/;
const project = createProjectFixture({ collaborators: ['Mina'] });

function renderBoardWithTask(overrides: Partial<Task> = {}) {
  const task = createTaskFixture({ projectId: project.id, title: 'Scout the pier', ...overrides });
  return renderBoard(project, { tasks: [task] });
}

function getCard() {
  return screen.getByRole('button', { name: CARD_NAME });
}

function getChoice(name: string) {
  return screen.getByRole('radio', { name });
}

async function chooseFromCardMenu(itemLabel: string) {
  fireEvent(getCard(), 'longPress');
  await press(itemLabel);
}

describe('board', () => {
  it('selects the column that a swipe reaches', async () => {
    await renderBoardWithTask();

    fireEvent.scroll(screen.getByLabelText('Board'), {
      nativeEvent: { contentOffset: { x: Dimensions.get('window').width, y: 0 } },
    });

    expect(getChoice('In progress 0')).toBeChecked();
  });

  it('keeps a chosen column selected while it scrolls past another', async () => {
    await renderBoardWithTask();
    await choose('Done 0');

    fireEvent.scroll(screen.getByLabelText('Board'), {
      nativeEvent: { contentOffset: { x: Dimensions.get('window').width, y: 0 } },
    });

    expect(getChoice('Done 0')).toBeChecked();
  });

  it('stays on its column when a card is moved from the long-press menu', async () => {
    await renderBoardWithTask();

    await chooseFromCardMenu('Move to In progress');

    expect(withinColumn('In progress').getByText('Scout the pier')).toBeOnTheScreen();
    expect(getChoice('To do 0')).toBeChecked();
  });

  it('does not follow an earlier menu move on returning from another screen', async () => {
    await renderBoardWithTask();
    await chooseFromCardMenu('Move to Done');

    await press('Edit project');
    await press('Cancel');

    expect(getChoice('To do 0')).toBeChecked();
  });

  it.each([
    ['Bring boots.', 'Scout the pier · Other · Unassigned · Has notes · To do · 0%'],
    [null, 'Scout the pier · Other · Unassigned · To do · 0%'],
  ])('labels a card whose notes are %j', async (notes, expectedLabel) => {
    await renderBoardWithTask({ type: 'other', notes });

    expect(getCard()).toHaveAccessibleName(expectedLabel);
  });

  it('shows the description in its header', async () => {
    await renderBoard({ ...project, description: 'A short film.' });

    expect(screen.getByRole('button', { name: /^About/ })).toHaveTextContent(/A short film\./);
  });

  it('lists the collaborators in the sheet that its header opens', async () => {
    await renderBoard(project);

    await press(/^About this project/);

    expect(screen.getByText('Mina')).toBeOnTheScreen();
  });

  it('has no About row for a project without a description or collaborators', async () => {
    await renderBoard({ ...project, description: null, collaborators: [] });

    expect(screen.queryByRole('button', { name: /^About this project/ })).toBeNull();
  });

  it('moves a card through an accessibility action', async () => {
    await renderBoardWithTask();

    fireEvent(getCard(), 'accessibilityAction', { nativeEvent: { actionName: 'Move to Done' } });
    await advanceTime();

    expect(withinColumn('Done').getByText('100%')).toBeOnTheScreen();
  });

  it('restores the column and progress on Undo', async () => {
    await renderBoardWithTask({ status: 'inProgress', progress: 37 });
    await chooseFromCardMenu('Move to Done');

    await press('Undo');

    expect(withinColumn('In progress').getByText('37%')).toBeOnTheScreen();
  });

  it('keeps a card in its column when the move fails', async () => {
    const device = await renderBoardWithTask();
    device.isDiskFull = true;

    await chooseFromCardMenu('Move to Done');

    expect(screen.getByText('Couldn’t move the task. Try again.')).toBeOnTheScreen();
    expect(getChoice('To do 1')).toBeChecked();
  });

  it('deletes a card from its menu after confirmation', async () => {
    await renderBoardWithTask();

    await chooseFromCardMenu('Delete');
    await press('Delete task');

    expect(withinColumn('To do').getByText('Nothing to do')).toBeOnTheScreen();
  });

  it('opens the dialogue lines of the project', async () => {
    const line = createDialogueLineFixture({ projectId: project.id, text: 'Leave the light on.' });
    await renderBoard(project, { dialogueLines: [line] });

    await press('Dialogue');

    expect(await screen.findByText('Leave the light on.')).toBeOnTheScreen();
  });

  it('shares the summary as a text file', async () => {
    const device = await renderBoardWithTask({ assignee: 'Mina' });

    await press('Share summary');

    const sharedText = new TextDecoder().decode(device.sharedFiles[0]?.bytes);
    expect(sharedText).toContain('• Scout the pier\n  Mina · 0%');
  });

  it('opens one share sheet on a double tap', async () => {
    const device = await renderBoardWithTask();
    const shareFile = jest
      .spyOn(device.services.fileTransfer, 'shareFile')
      .mockReturnValue(new Promise(() => {}));

    await press('Share summary');
    await press('Share summary');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('shows a message when sharing fails', async () => {
    const device = await renderBoardWithTask();
    jest.spyOn(device.services.fileTransfer, 'shareFile').mockRejectedValue(new Error('EIO'));

    await press('Share summary');

    expect(screen.getByText('Couldn’t share the summary. Try again.')).toBeOnTheScreen();
  });
});

describe('new task', () => {
  it('stores every field', async () => {
    const device = await renderBoard(project);
    await press('Add task to To do');

    await enterText('Title', 'Table read');
    await choose('Script discussion');
    await dragProgressSlider(37);
    await press(/^Assignee/);
    await choose('Mina');
    await press(/^Due date/);
    await press('Today');
    await enterText('Notes', 'Time it.');
    await press('Save');

    expect((await device.readStoredState()).tasks).toMatchObject([
      {
        projectId: project.id,
        title: 'Table read',
        type: 'script',
        status: 'inProgress',
        progress: 37,
        assignee: 'Mina',
        dueDate: TODAY,
        notes: 'Time it.',
      },
    ]);
  });

  it('takes the status of the column that it was added to', async () => {
    await renderBoard(project);

    await press('Add task to Done');
    await enterText('Title', 'Table read');
    await press('Save');

    expect(withinColumn('Done').getByText('100%')).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await renderBoard(project);
    await press('Add task to To do');

    await press('Save');

    expect(screen.getByText('The title can’t be empty.')).toBeOnTheScreen();
  });

  it('adds the first collaborator from the assignee picker', async () => {
    const device = await renderBoard({ ...project, collaborators: [] });
    await press('Add task to To do');
    await enterText('Title', 'Table read');

    await press('Assignee: Add a collaborator');
    await enterText('Search or add a name', 'Jon ');
    await press(/^Add “Jon”/);
    await press('Save');

    expect(await device.readStoredState()).toMatchObject({
      projects: [{ collaborators: ['Jon'] }],
      tasks: [{ assignee: 'Jon' }],
    });
  });

  it('discards a new collaborator with the task', async () => {
    const device = await renderBoard(project);
    await press('Add task to To do');
    await press(/^Assignee/);
    await enterText('Search or add a name', 'Jon');
    await press(/^Add “Jon”/);

    await press('Cancel');
    await press('Discard changes');

    expect((await device.readStoredState()).projects).toMatchObject([{ collaborators: ['Mina'] }]);
  });
});

describe('existing task', () => {
  it.each([
    ['todo', 0, [40, 100], 'Done'],
    ['todo', 0, [40, 100, 80], 'In progress'],
    ['todo', 0, [40, 100, 80, 0], 'To do'],
    ['inProgress', 40, [100, 80, 0], 'In progress'],
    ['done', 100, [80, 0], 'To do'],
  ] as const)(
    'from %s at %i, a drag through %j selects %s',
    async (status, progress, path, expected) => {
      await renderBoardWithTask({ status, progress });
      await press(CARD_NAME);

      await dragProgressSlider(...path);

      expect(getChoice(expected)).toBeChecked();
    },
  );

  it('stays in To do when the 0% chip is pressed again', async () => {
    await renderBoardWithTask({ status: 'inProgress', progress: 40 });
    await press(CARD_NAME);
    await choose('100%');
    await choose('0%');

    await choose('0%');

    expect(getChoice('To do')).toBeChecked();
  });

  it('starts a second drag from the state that the first one left', async () => {
    await renderBoardWithTask({ status: 'inProgress', progress: 40 });
    await press(CARD_NAME);
    await dragProgressSlider(100);

    await dragProgressSlider(80, 0);

    expect(getChoice('To do')).toBeChecked();
  });

  it('selects its new column on the board after Save', async () => {
    await renderBoardWithTask();
    await press(CARD_NAME);
    await choose('50%');

    await press('Save');

    expect(getChoice('In progress 1')).toBeChecked();
  });

  it('shows 90% on leaving Done', async () => {
    await renderBoardWithTask({ status: 'done', progress: 100 });
    await press(CARD_NAME);

    await choose('To do');

    expect(screen.getByLabelText('Progress')).toHaveAccessibilityValue({ text: '90%' });
  });

  it('keeps its status and progress when another field is edited', async () => {
    const device = await renderBoardWithTask({ status: 'todo', progress: 37 });
    await press(CARD_NAME);

    await enterText('Title', 'Scout the east pier');
    await press('Save');

    expect((await device.readStoredState()).tasks).toMatchObject([
      { title: 'Scout the east pier', status: 'todo', progress: 37 },
    ]);
  });

  it('asks before discarding a progress change', async () => {
    await renderBoardWithTask();
    await press(CARD_NAME);
    await choose('50%');

    await press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('returns to the board after a confirmed delete', async () => {
    await renderBoardWithTask();
    await press(CARD_NAME);

    await press('Delete task');
    await press('Delete task');

    expect(getChoice('To do 0')).toBeOnTheScreen();
  });
});
