import { act, fireEvent, screen } from '@testing-library/react-native';

import type { DialogueLine } from '@/domain/dialogue-line';
import {
  createDialogueLineFixture,
  createFilmFixture,
  createProjectFixture,
} from '@test/support/record-fixtures';
import {
  advanceTime,
  choose,
  enterText,
  openTab,
  press,
  renderApp,
} from '@test/support/render-app';
import type { TestDevice } from '@test/support/test-device';

const film = createFilmFixture({ title: 'Night Harbour' });
const project = createProjectFixture({ name: 'The Last Ferry' });
const excerpt = createDialogueLineFixture({
  kind: 'excerpt',
  text: 'The tide keeps time.',
  speaker: 'Pilot',
  filmId: film.id,
  tags: ['deadpan'],
});
const rewrite = createDialogueLineFixture({
  kind: 'rewrite',
  text: 'Only the ferry came back.',
  speaker: 'Mara',
  parentId: excerpt.id,
  projectId: project.id,
});
const original = createDialogueLineFixture({
  text: 'Don’t wait up.',
  speaker: 'Zoë',
  tags: ['farewell'],
});

async function renderDialoguePane(dialogueLines = [excerpt, rewrite, original]) {
  const device = await renderApp({ films: [film], projects: [project], dialogueLines });
  await openTab('Writing');
  await choose('Dialogue');
  return device;
}

async function renderEditor(line: DialogueLine, dialogueLines?: DialogueLine[]) {
  const device = await renderDialoguePane(dialogueLines);
  await press(new RegExp(`^${line.speaker}: `));
  return device;
}

function listVisibleSpeakers() {
  return screen.queryAllByText(/^(Pilot|Mara|Zoë)$/).map((speaker) => speaker.props.children);
}

async function readStoredLine(device: TestDevice, text: string) {
  return (await device.readStoredState()).dialogueLines.find((line) => line.text === text);
}

/** Delivers both presses before React renders the result of the first. */
async function pressTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

describe('the Dialogue pane', () => {
  it('opens the editor from its empty state', async () => {
    await renderDialoguePane([]);

    await press('Write a line');

    expect(screen.getByRole('heading', { name: 'New line' })).toBeOnTheScreen();
  });

  it('filters by kind', async () => {
    await renderDialoguePane();

    await choose('Rewrite, 1');

    expect(listVisibleSpeakers()).toEqual(['Mara']);
  });

  it.each([
    ['text', "don't", 'Zoë'],
    ['speaker', 'zoe', 'Zoë'],
    ['tag', '#dead', 'Pilot'],
  ])('searches by %s', async (_, query, expectedSpeaker) => {
    await renderDialoguePane();
    await press('Search');

    await enterText('Search lines, speakers, tags', query);

    expect(listVisibleSpeakers()).toEqual([expectedSpeaker]);
  });

  it('restores the list from the no-matches state', async () => {
    await renderDialoguePane([original]);
    await choose('Excerpt, 0');

    await press('Clear filters');

    expect(listVisibleSpeakers()).toEqual(['Zoë']);
  });

  it('starts a new line with the selected kind', async () => {
    await renderDialoguePane();
    await choose('Original, 1');

    await press('New line');

    expect(screen.getByRole('radio', { name: 'Original' })).toBeChecked();
  });

  it('opens one editor on a double tap', async () => {
    await renderDialoguePane();

    await pressTwice(/^Pilot: /);

    expect(screen.getAllByText('Edit line', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('offers a menu item as an accessibility action', async () => {
    await renderDialoguePane();

    fireEvent(screen.getByRole('button', { name: /^Pilot: / }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Rewrite this line' },
    });
    await advanceTime();

    expect(screen.getByRole('button', { name: `Parent line: ${excerpt.text}` })).toBeOnTheScreen();
  });

  it('marks a rewrite whose parent is deleted from the long-press menu', async () => {
    await renderDialoguePane();
    fireEvent(screen.getByRole('button', { name: /^Pilot: / }), 'longPress');

    await press('Delete');
    await press('Delete line');

    expect(screen.getByText('Parent line deleted')).toBeOnTheScreen();
  });
});

describe('the dialogue editor', () => {
  it('asks for the parent of a new Rewrite', async () => {
    await renderDialoguePane();
    await press('New line');
    await choose('Rewrite');

    await press('Save');

    expect(screen.getByText('Choose the line you’re rewriting.')).toBeOnTheScreen();
  });

  it('reports a missing link in a toast, since its field can be off screen', async () => {
    await renderDialoguePane();
    await press('New line');

    await press('Save');

    expect(screen.getByText('Not saved. An excerpt needs a film.')).toBeOnTheScreen();
  });

  it('removes the film error once a film is chosen', async () => {
    await renderDialoguePane();
    await press('New line');
    await press('Save');

    await press('Source film: Choose a film');
    await choose('Night Harbour');

    expect(screen.queryByText('Choose the film this line is from.')).not.toBeOnTheScreen();
  });

  it('asks for a film when the user clears the film of an Excerpt', async () => {
    await renderEditor(excerpt);
    await press('Source film: Night Harbour');
    await press('No film');

    await press('Save');

    expect(screen.getByText('Choose the film this line is from.')).toBeOnTheScreen();
  });

  it('excludes the line and its rewrites from the parent picker', async () => {
    await renderEditor(excerpt);
    await choose('Rewrite');

    await press('Parent line: Choose a line');

    expect(screen.getByRole('radio', { name: /^Don’t wait up/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /The tide|Only the ferry/ })).not.toBeOnTheScreen();
  });

  it('opens a listed rewrite with its parent shown', async () => {
    await renderEditor(excerpt);

    await press(/^Mara: /);

    expect(screen.getByRole('button', { name: `Parent line: ${excerpt.text}` })).toBeOnTheScreen();
  });

  it('states the rewrite count before a delete', async () => {
    await renderEditor(excerpt);

    await press('Delete this line');

    expect(screen.getByText(/^It has 1 rewrite, which will be kept/)).toBeOnTheScreen();
  });

  it('closes after a delete without asking about unsaved edits', async () => {
    await renderEditor(original);
    await enterText('Line', 'Wait up.');

    await press('Delete this line');
    await press('Delete line');

    expect(listVisibleSpeakers()).toEqual(['Mara', 'Pilot']);
  });

  describe.each([
    ['film', { ...excerpt, filmId: null }, /^The film this line came from was deleted/],
    ['parent', { ...rewrite, parentId: null }, /^The line this one rewrites was deleted/],
  ])('for a line whose %s was deleted', (_, line, expectedNotice) => {
    it('shows a notice', async () => {
      await renderEditor(line, [line]);

      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    });

    it('saves an edit without the link', async () => {
      const device = await renderEditor(line, [line]);
      await enterText('Line', 'Edited.');

      await press('Save');

      expect(await readStoredLine(device, 'Edited.')).toMatchObject({ id: line.id });
    });
  });
});

describe('the project picker', () => {
  async function searchProjects(query: string) {
    const device = await renderEditor(original);
    await press('Project: Choose a project');
    await enterText('Search or add a project', query);
    return device;
  }

  it('links the line to a project that it adds', async () => {
    const device = await searchProjects(' Neon Orchard ');

    await press(/^Add “Neon Orchard”/);
    await press('Save');

    const { projects } = await device.readStoredState();
    const line = await readStoredLine(device, original.text);
    expect(projects.find(({ id }) => id === line?.projectId)?.name).toBe('Neon Orchard');
  });

  it('adds one project on a double tap', async () => {
    const device = await searchProjects('Neon Orchard');

    await pressTwice(/^Add “Neon Orchard”/);

    expect((await device.readStoredState()).projects).toHaveLength(2);
  });

  it('does not offer to add an existing name', async () => {
    await searchProjects('the last ferry');

    expect(screen.queryByRole('button', { name: /^Add “/ })).not.toBeOnTheScreen();
  });

  it('shows a message when the project cannot be added', async () => {
    const device = await searchProjects('Neon Orchard');
    device.isDiskFull = true;

    await press(/^Add “Neon Orchard”/);

    expect(screen.getByText('Couldn’t add the project. Try again.')).toBeOnTheScreen();
  });
});

describe('Rewrite this line', () => {
  it('links the new line to its parent and to the project of the parent', async () => {
    const device = await renderEditor(rewrite);

    await press('Rewrite this line');
    await enterText('Line', 'The ferry always came back.');
    await press('Save');

    expect(await readStoredLine(device, 'The ferry always came back.')).toMatchObject({
      kind: 'rewrite',
      parentId: rewrite.id,
      projectId: project.id,
    });
  });

  it('saves unsaved edits first', async () => {
    const device = await renderEditor(original);
    await enterText('Line', 'Wait up.');

    await press('Rewrite this line');

    expect(screen.getByRole('button', { name: 'Parent line: Wait up.' })).toBeOnTheScreen();
    expect(await readStoredLine(device, 'Wait up.')).toMatchObject({ id: original.id });
  });

  it('stays on the line when its edits cannot be saved', async () => {
    const device = await renderEditor(original);
    await enterText('Line', 'Wait up.');
    device.isDiskFull = true;

    await press('Rewrite this line');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Line')).toHaveDisplayValue('Wait up.');
  });

  it('opens one editor on a double tap', async () => {
    await renderEditor(original);

    await pressTwice('Rewrite this line');

    expect(screen.getAllByLabelText('Line', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('the tags field', () => {
  it('saves a tag that is typed but not confirmed', async () => {
    const device = await renderEditor(original);
    await enterText('Tags', 'nig');
    await enterText('Tags', 'night');

    await press('Save');

    expect((await readStoredLine(device, original.text))?.tags).toEqual(['farewell', 'night']);
  });

  it('adds a chip on a comma, without the leading #', async () => {
    await renderEditor(original);

    await enterText('Tags', '#night,');

    expect(screen.getByRole('button', { name: 'Remove tag night' })).toBeOnTheScreen();
  });

  it('adds a chip on return', async () => {
    await renderEditor(original);
    await enterText('Tags', 'night');

    fireEvent(screen.getByLabelText('Tags'), 'submitEditing');

    expect(screen.getByRole('button', { name: 'Remove tag night' })).toBeOnTheScreen();
  });

  it('keeps an existing tag while a longer one with the same prefix is typed', async () => {
    const device = await renderEditor(original);
    await enterText('Tags', 'farewell');
    await enterText('Tags', 'farewells');

    await press('Save');

    expect((await readStoredLine(device, original.text))?.tags).toEqual(['farewell', 'farewells']);
  });

  it('removes a pressed tag and keeps the one being typed', async () => {
    const device = await renderEditor(original);
    await enterText('Tags', 'night');

    await press('Remove tag farewell');
    await press('Save');

    expect((await readStoredLine(device, original.text))?.tags).toEqual(['night']);
  });

  it('hides the suggestions that do not match the typed text', async () => {
    await renderEditor(rewrite);

    await enterText('Tags', 'dead');

    expect(screen.getByRole('button', { name: /^Add tag / })).toHaveAccessibleName(
      'Add tag deadpan',
    );
  });

  it('replaces the typed text with a pressed suggestion', async () => {
    const device = await renderEditor(rewrite);
    await enterText('Tags', 'dead');

    await press('Add tag deadpan');
    await press('Save');

    expect((await readStoredLine(device, rewrite.text))?.tags).toEqual(['deadpan']);
  });

  it.each([
    ['is too long', 'a'.repeat(31), 1],
    ['is the 21st', 'night', 20],
  ])('keeps the typed text on a comma after a tag that %s', async (_, name, tagCount) => {
    const line = { ...original, tags: Array.from({ length: tagCount }, (_, index) => `t${index}`) };
    await renderEditor(line, [line]);

    await enterText('Tags', `${name},`);

    expect(screen.getByLabelText('Tags')).toHaveDisplayValue(`${name},`);
  });

  it('keeps the editor open while the typed tag is too long', async () => {
    await renderEditor(original);
    await enterText('Tags', 'a'.repeat(31));

    await press('Save');

    expect(screen.getByText('The tag must be 30 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('the dialogue of a project', () => {
  async function renderProjectDialogue(dialogueLines: DialogueLine[]) {
    const device = await renderApp({ films: [film], projects: [project], dialogueLines });
    await openTab('Projects');
    await press(/^The Last Ferry/);
    await press('Dialogue');
    return device;
  }

  it('lists only the lines of that project', async () => {
    await renderProjectDialogue([excerpt, rewrite, original]);

    expect(listVisibleSpeakers()).toEqual(['Mara']);
  });

  it('pre-links a new line to the project', async () => {
    const device = await renderProjectDialogue([]);

    await press('New line');
    await enterText('Line', 'Single or return?');
    await press('Save');

    expect(await readStoredLine(device, 'Single or return?')).toMatchObject({
      kind: 'original',
      projectId: project.id,
    });
  });
});

describe('the dialogue of a film', () => {
  it('pre-links a new line to the film', async () => {
    const device = await renderApp({ films: [film] });
    await openTab('Collection');
    await press(/^Night Harbour/);

    await press('Add line');
    await enterText('Line', 'The tide keeps time.');
    await press('Save');

    expect(await readStoredLine(device, 'The tide keeps time.')).toMatchObject({
      kind: 'excerpt',
      filmId: film.id,
    });
  });
});
