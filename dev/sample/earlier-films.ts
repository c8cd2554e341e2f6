import type { SampleWatchedFilm } from './sample-film';

/** Films watched 12 to 23 months ago, by id, newest first. */
export const EARLIER_FILMS = {
  jaws: {
    credits: ['Jaws', 1975, 'Steven Spielberg', 'Thriller'],
    viewing: ['rewatch', 8.5, 12, 9],
    plot: 'A police chief who hates the water goes to sea after a shark.',
  },
  'the-apartment': {
    credits: ['The Apartment', 1960, 'Billy Wilder', 'Comedy'],
    viewing: ['watched', 9, 13, 27],
    plot: 'A clerk lends his flat to adulterous bosses and falls for the lift operator.',
    note: 'The cracked mirror does the work of three pages of dialogue.',
  },
  carol: {
    credits: ['Carol', 2015, 'Todd Haynes', 'Romance'],
    viewing: ['watched', 8, 13, 19],
    plot: 'A shop assistant and an older customer fall in love in 1950s New York.',
  },
  fargo: {
    credits: ['Fargo', 1996, 'Joel Coen', 'Crime'],
    viewing: ['watched', 8.5, 13, 6],
    plot: 'A pregnant police chief politely unpicks a car salesman’s kidnapping scheme.',
  },
  alien: {
    credits: ['Alien', 1979, 'Ridley Scott', 'Horror'],
    viewing: ['watched', 8.5, 15, 28],
    plot: 'The crew of a space freighter answers a signal and brings something aboard.',
  },
  whiplash: {
    credits: ['Whiplash', 2014, 'Damien Chazelle', 'Drama'],
    viewing: ['watched', 7.5, 16, 11],
    plot: 'A young drummer gives up everything to satisfy a bullying teacher.',
  },
  'mad-max-fury-road': {
    credits: ['Mad Max: Fury Road', 2015, 'George Miller', 'Action'],
    viewing: ['watched', 8.5, 18, 21],
    plot: 'A driver flees across the desert with a tyrant’s wives, then turns round.',
  },
  'y-tu-mama-tambien': {
    credits: ['Y tu mamá también', 2001, 'Alfonso Cuarón', 'Drama'],
    viewing: ['watched', 7.5, 18, 5],
    plot: 'Two teenagers drive an older woman towards a beach that they made up.',
  },
  'lost-in-translation': {
    credits: ['Lost in Translation', 2003, 'Sofia Coppola', 'Drama'],
    viewing: ['watched', 6.5, 20, 15],
    plot: 'Two sleepless Americans keep each other company in a Tokyo hotel.',
  },
  'rear-window': {
    credits: ['Rear Window', 1954, 'Alfred Hitchcock', 'Thriller'],
    viewing: ['watched', 9, 22, 10],
    plot: 'A photographer with a broken leg decides that a neighbour has killed his wife.',
    note: 'Look, see, react. All of editing in three shots.',
  },
} satisfies Record<string, SampleWatchedFilm>;
