import {
  createDialogueLineFixture,
  createFilmFixture,
  createMaterialFixture,
  createReviewFixture,
} from '@test/support/record-fixtures';
import { openTestNotebook } from '@test/support/test-device';

describe('saveFilm', () => {
  it('stores SQL metacharacters as text', async () => {
    const { actions, device } = await openTestNotebook();
    const title = `'); DROP TABLE films; -- 100% "_"`;

    await actions.saveFilm(null, createFilmFixture({ title }), null);

    expect((await device.readStoredState()).films).toMatchObject([{ title }]);
  });

  it('keeps the text that follows a null character', async () => {
    const { actions, device } = await openTestNotebook();

    await actions.saveFilm(null, createFilmFixture({ note: 'before\0 after' }), null);

    expect((await device.readStoredState()).films).toMatchObject([{ note: 'before after' }]);
  });

  it('keeps linked records when it updates a film', async () => {
    const film = createFilmFixture();
    const materials = [createMaterialFixture({ filmId: film.id })];
    const { actions, device } = await openTestNotebook({ films: [film], materials });

    await actions.saveFilm(film.id, { ...film, title: 'Renamed' }, null);

    expect((await device.readStoredState()).materials).toEqual(materials);
  });

  it('replaces the previous poster file', async () => {
    const film = createFilmFixture({ posterUri: 'previous.jpg' });
    const { actions, device } = await openTestNotebook({ films: [film] });
    const { uri } = device.createPickedImage();

    const savedFilm = await actions.saveFilm(film.id, film, { kind: 'temporary', uri });

    expect(await device.fileStorage.listFileNames('images')).toEqual([savedFilm.posterUri]);
  });

  it('keeps only the previous poster file when the commit fails', async () => {
    const film = createFilmFixture({ posterUri: 'previous.jpg' });
    const { actions, device } = await openTestNotebook({ films: [film] });
    const { uri } = device.createPickedImage();
    device.isDiskFull = true;

    await expect(actions.saveFilm(film.id, film, { kind: 'temporary', uri })).rejects.toThrow();

    expect(await device.fileStorage.listFileNames('images')).toEqual(['previous.jpg']);
  });
});

describe('deleteFilm', () => {
  it('keeps and unlinks its materials, reviews and dialogue lines', async () => {
    const film = createFilmFixture();
    const { actions, device, store } = await openTestNotebook({
      films: [film],
      materials: [createMaterialFixture({ filmId: film.id })],
      reviews: [createReviewFixture({ filmId: film.id })],
      dialogueLines: [createDialogueLineFixture({ kind: 'excerpt', filmId: film.id })],
    });

    await actions.deleteFilm(film.id);

    const unlinked = [{ filmId: null }];
    const expected = { films: [], materials: unlinked, reviews: unlinked, dialogueLines: unlinked };
    expect(store.getState()).toMatchObject(expected);
    expect(await device.readStoredState()).toMatchObject(expected);
  });

  it('deletes the poster file', async () => {
    const film = createFilmFixture({ posterUri: 'poster.jpg' });
    const { actions, device } = await openTestNotebook({ films: [film] });

    await actions.deleteFilm(film.id);

    expect(await device.fileStorage.listFileNames('images')).toEqual([]);
  });
});
