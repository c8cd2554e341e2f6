import { createFilmFixture } from '@test/support/record-fixtures';

import { applyStatusRules, createFilmFormSchema, filmSchema } from './film';
import { sortFilms } from './film-list';

const TODAY = '2027-01-10';

function parseForm(values: object) {
  return createFilmFormSchema(TODAY).safeParse({
    title: 'Heat',
    year: '',
    status: 'want',
    ...values,
  });
}

describe('film form', () => {
  it.each([
    [' 1995 ', 1995],
    ['１９９５', 1995],
    ['1888', 1888],
    ['2032', 2032],
    ['', null],
  ])('parses the year "%s" as %s', (year, expected) => {
    expect(parseForm({ year }).data?.year).toBe(expected);
  });

  it.each(['1887', '2033', '95', '19x5', '1995.5', '2e03'])('rejects the year "%s"', (year) => {
    expect(parseForm({ year }).error?.issues).toMatchObject([
      { message: 'Enter a year from 1888 to 2032.' },
    ]);
  });

  it('counts the title in code points after trimming', () => {
    const title = '🎬'.repeat(120);

    expect(parseForm({ title: `  ${title}  ` }).data?.title).toBe(title);
  });

  it.each([
    ['   ', 'The title can’t be empty.'],
    ['x'.repeat(121), 'The title must be 120 characters or fewer.'],
  ])('rejects the title "%s"', (title, message) => {
    expect(parseForm({ title }).error?.issues).toMatchObject([{ message }]);
  });
});

describe('filmSchema', () => {
  it.each([-0.5, 10.5, 7.25])('rejects the rating %s', (rating) => {
    expect(filmSchema.safeParse(createFilmFixture({ status: 'watched', rating })).success).toBe(
      false,
    );
  });

  it('rejects a date that does not exist', () => {
    expect(
      filmSchema.safeParse(createFilmFixture({ status: 'watched', watchedOn: '2026-02-31' }))
        .success,
    ).toBe(false);
  });
});

describe('applyStatusRules', () => {
  it('clears the rating and date for Want', () => {
    expect(applyStatusRules({ status: 'want', rating: 8, watchedOn: '2026-05-01' }, TODAY)).toEqual(
      { status: 'want', rating: null, watchedOn: null },
    );
  });

  it('defaults the date to today', () => {
    expect(
      applyStatusRules({ status: 'rewatch', rating: null, watchedOn: null }, TODAY).watchedOn,
    ).toBe(TODAY);
  });

  it('keeps an existing date and a rating of 0', () => {
    const viewing = { status: 'rewatch', rating: 0, watchedOn: '2026-05-01' } as const;

    expect(applyStatusRules(viewing, TODAY)).toEqual(viewing);
  });
});

describe('sortFilms', () => {
  it('ignores leading punctuation in titles', () => {
    const quotedFilms = ['Brazil', '«Z»', '¡Átame!'].map((title) => createFilmFixture({ title }));

    expect(sortFilms(quotedFilms, 'title').map(({ title }) => title)).toEqual([
      '¡Átame!',
      'Brazil',
      '«Z»',
    ]);
  });

  it('orders numbers in titles by value', () => {
    const numberedFilms = ['12 Angry Men', '9 to 5', '2046'].map((title) =>
      createFilmFixture({ title }),
    );

    expect(sortFilms(numberedFilms, 'title').map(({ title }) => title)).toEqual([
      '9 to 5',
      '12 Angry Men',
      '2046',
    ]);
  });

  const films = [
    createFilmFixture({ title: 'Zodiac' }),
    createFilmFixture({ title: 'Éclair', year: 1950, rating: 0, watchedOn: '2026-06-01' }),
    createFilmFixture({ title: 'alien', year: 1979, rating: 9, watchedOn: '2026-01-01' }),
  ];

  it.each([
    ['added', ['alien', 'Éclair', 'Zodiac']],
    ['title', ['alien', 'Éclair', 'Zodiac']],
    ['year', ['alien', 'Éclair', 'Zodiac']],
    ['rating', ['alien', 'Éclair', 'Zodiac']],
    ['watchedOn', ['Éclair', 'alien', 'Zodiac']],
  ] as const)('orders by %s, with missing values last', (sortOrder, expectedTitles) => {
    expect(sortFilms(films, sortOrder).map(({ title }) => title)).toEqual(expectedTitles);
  });
});
