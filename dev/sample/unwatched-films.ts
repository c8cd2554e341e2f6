import type { SampleUnwatchedFilm } from './sample-film';

/** Films with the status `want`, by id, newest first. */
export const UNWATCHED_FILMS = {
  stalker: {
    credits: ['Stalker', 1979, 'Andrei Tarkovsky', 'Science fiction'],
    addedDaysAgo: 2,
    plot: 'A guide leads two men through a forbidden zone to a room that is said to grant wishes.',
    note: 'Priya says to wait for a cinema screening.',
    hasPoster: true,
  },
  'yi-yi': {
    credits: ['Yi Yi', 2000, 'Edward Yang', 'Drama'],
    addedDaysAgo: 8,
    plot: 'A Taipei family passes from a wedding to a funeral, each member seeing half the truth.',
    note: 'Yi Yi. Needs a whole free Sunday.',
  },
  'the-red-shoes': {
    credits: ['The Red Shoes', 1948, 'Michael Powell, Emeric Pressburger', 'Drama'],
    addedDaysAgo: 15,
    plot: 'A ballerina is made to choose between an impresario’s stage and a composer’s love.',
    hasPoster: true,
  },
  'beau-travail': {
    credits: ['Beau Travail', 1999, 'Claire Denis', 'Drama'],
    addedDaysAgo: 29,
    plot: 'A former legionnaire recalls the jealousy that ended his service in Djibouti.',
  },
  'la-chimera': {
    credits: ['La Chimera', 2023, 'Alice Rohrwacher', 'Drama'],
    addedDaysAgo: 44,
    plot: 'A grieving Englishman finds Etruscan tombs for a band of grave robbers.',
  },
  'the-night-of-the-hunter': {
    credits: ['The Night of the Hunter', 1955, 'Charles Laughton', 'Thriller'],
    addedDaysAgo: 63,
    plot: 'A false preacher pursues two children downriver for their father’s stolen money.',
    note: 'For the river at night. Reference for Neon Orchard.',
  },
  'pather-panchali': {
    credits: ['Pather Panchali', 1955, 'Satyajit Ray', 'Drama'],
    addedDaysAgo: 90,
    plot: 'A brother and sister grow up poor and curious in a Bengal village.',
  },
  'eight-and-a-half': {
    credits: ['8½', 1963, 'Federico Fellini', 'Drama'],
    addedDaysAgo: 128,
    plot: 'A director with no film to make retreats into memory and daydream.',
  },
  'le-samourai': {
    credits: ['Le Samouraï', 1967, 'Jean-Pierre Melville', 'Crime'],
    addedDaysAgo: 170,
    plot: 'A meticulous hitman is caught between the police and his employers.',
  },
  'close-up': {
    credits: ['Close-Up', 1990, 'Abbas Kiarostami', 'Docufiction'],
    addedDaysAgo: 236,
    plot: 'A man on trial for posing as a film director re-enacts the deception.',
  },
  'touki-bouki': {
    credits: ['Touki Bouki', 1973, 'Djibril Diop Mambéty', 'Drama'],
    addedDaysAgo: 310,
    plot: 'Two young lovers in Dakar scheme to pay for the boat to France.',
  },
  'barry-lyndon': {
    credits: ['Barry Lyndon', 1975, 'Stanley Kubrick', 'Period drama'],
    addedDaysAgo: 420,
    plot: 'An Irish chancer duels, gambles and marries his way up, then down again.',
    note: 'For the candlelight.',
  },
} satisfies Record<string, SampleUnwatchedFilm>;
