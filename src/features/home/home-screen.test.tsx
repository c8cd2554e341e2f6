import { screen } from '@testing-library/react-native';

import {
  createCategoryFixture,
  createDialogueLineFixture,
  createFilmFixture,
  createMaterialFixture,
  createProjectFixture,
  createReviewFixture,
  createTaskFixture,
} from '@test/support/record-fixtures';
import {
  choose,
  enterText,
  openTab,
  press,
  renderApp,
  setAppState,
} from '@test/support/render-app';

const films = [
  createFilmFixture({ title: 'Alien', status: 'want' }),
  createFilmFixture({ title: 'Brazil', status: 'watched', watchedOn: '2026-12-01', rating: 0 }),
  createFilmFixture({ title: 'Charade', status: 'rewatch', watchedOn: '2026-12-31', rating: 9 }),
  createFilmFixture({ title: 'Dune', status: 'watched', watchedOn: '2026-11-30' }),
  createFilmFixture({ title: 'Eraserhead', status: 'watched', watchedOn: '2025-06-15' }),
];

function listFilmRowTitles(): string[] {
  return screen
    .getAllByRole('button', { name: / · (Want|Watched|Rewatch)/ })
    .map((row) => row.props.accessibilityLabel.split(' · ')[0])
    .sort();
}

function createCategorisedMaterials(categoryCount: number) {
  const categories = Array.from({ length: categoryCount }, (_, index) =>
    createCategoryFixture({ name: `Category ${index + 1}` }),
  );
  return {
    categories,
    materials: categories.map(({ id }) => createMaterialFixture({ categoryId: id })),
  };
}

describe('film statistics', () => {
  it.each([
    ['Want: 1 film', ['Alien']],
    ['Watched: 3 films', ['Brazil', 'Dune', 'Eraserhead']],
    ['Rewatch: 1 film', ['Charade']],
    ['See all films from December 2026', ['Brazil', 'Charade']],
    [/^3 films watched, Feb 2026 – Jan 2027/, ['Brazil', 'Charade', 'Dune']],
  ])('"%s" opens exactly the films that it counts', async (name, expectedTitles) => {
    await renderApp({ films });

    await press(name);

    expect(listFilmRowTitles()).toEqual(expectedTitles);
  });

  it('replaces an earlier search when the same count is opened again', async () => {
    await renderApp({ films });
    await press('Watched: 3 films');
    await enterText('Search by title', 'dune');
    await openTab('Home');

    await press('Watched: 3 films');

    expect(listFilmRowTitles()).toHaveLength(3);
  });

  it('shows every film once the month filter is removed', async () => {
    await renderApp({ films });
    await press('See all films from December 2026');

    await press('Remove filter: December 2026');

    expect(listFilmRowTitles()).toHaveLength(5);
  });

  it('starts on the latest month with films, whose average includes a rating of 0', async () => {
    await renderApp({ films });

    expect(screen.getByText('2 films · average 4.5')).toBeOnTheScreen();
  });

  it('shows the posters of a selected month', async () => {
    await renderApp({ films });

    await choose('November 2026: 1 film');

    expect(screen.getByRole('button', { name: 'Dune' })).toBeOnTheScreen();
  });

  it('compares with a year earlier', async () => {
    await renderApp({ films });

    expect(screen.getByText('2 more than the same period a year earlier')).toBeOnTheScreen();
  });

  it('pages back only as far as the oldest film', async () => {
    await renderApp({ films });

    await press('Earlier year');

    expect(screen.getByText('Feb 2025 – Jan 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Earlier year' })).toBeDisabled();
  });

  it('moves to the new month when the app returns to the foreground', async () => {
    await renderApp({ films });
    jest.setSystemTime(new Date('2027-02-01T08:00:00'));

    await setAppState('active');

    expect(screen.getByText('Mar 2026 – Feb 2027')).toBeOnTheScreen();
  });
});

describe('count cards', () => {
  const project = createProjectFixture();
  const filmId = films[0]!.id;
  const projectId = project.id;
  const records = {
    films,
    projects: [project],
    reviews: [
      createReviewFixture({ title: 'Record: draft' }),
      createReviewFixture({ title: 'Record: finished', status: 'finished' }),
    ],
    materials: [
      createMaterialFixture({ title: 'Record: linked', filmId }),
      createMaterialFixture({ title: 'Record: unlinked' }),
    ],
    dialogueLines: [
      createDialogueLineFixture({ text: 'Record: excerpt', kind: 'excerpt', filmId }),
      createDialogueLineFixture({ text: 'Record: original' }),
    ],
    tasks: [
      createTaskFixture({ projectId, title: 'Record: done', status: 'done', progress: 100 }),
      createTaskFixture({ projectId, title: 'Record: overdue', dueDate: '2027-01-09' }),
      createTaskFixture({ projectId, title: 'Record: undated' }),
    ],
  };

  it.each([
    ['Reviews: 2', ['draft', 'finished']],
    ['Reviews: 1 draft', ['draft']],
    ['Reviews: 1 finished', ['finished']],
    ['Materials: 2', ['linked', 'unlinked']],
    ['Dialogue: 2 lines', ['excerpt', 'original']],
    ['Dialogue: 1 original', ['original']],
    ['Tasks: 2 open', ['overdue', 'undated']],
    ['Tasks: 1 done', ['done']],
    ['Tasks: 1 overdue', ['overdue']],
  ])('"%s" opens exactly the records that it counts', async (name, expectedNames) => {
    await renderApp(records);

    await press(name);

    const titles = screen.getAllByText(/^Record: /).map(({ props }) => props.children);
    expect(titles.sort()).toEqual(expectedNames.map((expectedName) => `Record: ${expectedName}`));
  });

  it('shows the number of source films as plain text', async () => {
    await renderApp(records);

    expect(screen.getByText('from 1 film')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /from 1 film/ })).toBeNull();
  });
});

describe('a count of 0', () => {
  it('does not hide the first review', async () => {
    await renderApp();
    await press('Reviews: 0 finished');

    await press('Write a review');
    await enterText('Title', 'Blue');
    await press('Back');

    expect(await screen.findByRole('button', { name: /^Blue, Draft/ })).toBeOnTheScreen();
  });

  it('does not hide a first film that is added from Home', async () => {
    await renderApp();
    await press('Watched: 0 films');
    await openTab('Home');

    await press('Start by adding a film');
    await enterText('Title', 'Alien');
    await press('Save');
    await openTab('Collection');

    expect(listFilmRowTitles()).toEqual(['Alien']);
  });
});

describe('materials by category', () => {
  it('expands the grouped categories', async () => {
    await renderApp(createCategorisedMaterials(30));

    await press('24 more: 24 materials, 80%');

    expect(screen.getAllByRole('button', { name: /^Category \d+: 1 material/ })).toHaveLength(30);
  });

  it('opens Materials on the chosen category', async () => {
    await renderApp(createCategorisedMaterials(2));

    await press('Category 2: 1 material, 50%');

    expect(screen.getByRole('radio', { name: 'Category 2, 1' })).toBeChecked();
  });
});

describe('project completion', () => {
  it('says "No tasks" for a project without tasks', async () => {
    await renderApp({ projects: [createProjectFixture()] });

    expect(screen.getByRole('button', { name: 'The Last Ferry · No tasks' })).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-09', '1 overdue'],
    ['2027-01-10', 'next due today'],
    ['2027-01-14', 'next due 14 Jan'],
  ])('describes an open task due %s as "%s"', async (dueDate, expected) => {
    const project = createProjectFixture();
    await renderApp({
      projects: [project],
      tasks: [createTaskFixture({ projectId: project.id, dueDate })],
    });

    expect(screen.getByText(`0 of 1 task done · ${expected}`)).toBeOnTheScreen();
  });

  it('shows five projects and offers the rest', async () => {
    await renderApp({ projects: Array.from({ length: 6 }, () => createProjectFixture()) });

    expect(screen.getAllByText('No tasks')).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'See all 6 projects' })).toBeOnTheScreen();
  });
});
