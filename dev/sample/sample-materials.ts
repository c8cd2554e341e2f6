import type { SampleFilmId } from './sample-films';

export const SAMPLE_CATEGORY_NAMES = {
  lighting: 'Lighting',
  composition: 'Composition',
  colour: 'Colour',
  blocking: 'Blocking',
};

interface SampleMaterial {
  title: string;
  categoryId?: keyof typeof SAMPLE_CATEGORY_NAMES;
  source?: [filmId: SampleFilmId, timecode: string];
  shotType: string;
  addedDaysAgo: number;
  note: string;
}

/** By id, newest first. The images are original drawings, so the timecodes are illustrative. */
export const SAMPLE_MATERIALS: Record<string, SampleMaterial> = {
  'red-corridor': {
    title: 'Red, held at a distance',
    categoryId: 'colour',
    source: ['in-the-mood-for-love', '01:02:14'],
    shotType: 'Wide',
    addedDaysAgo: 0,
    note: 'The curtains move and she does not. All the feeling that she will not show has been handed to the set.',
  },
  'harbour-fog': {
    title: 'Harbour lamps in fog',
    shotType: 'Establishing',
    addedDaysAgo: 1,
    note: 'For the opening of The Last Ferry. Each lamp is dimmer than the one before, so the fog measures the pier for us. Be there by six.',
  },
  'desert-ridge': {
    title: 'One hard ridge of light',
    categoryId: 'composition',
    source: ['lawrence-of-arabia', '00:18:40'],
    shotType: 'Extreme wide',
    addedDaysAgo: 3,
    note: 'The riders take up a sliver of the frame and you still look nowhere else. The line of the dune does the pointing.',
  },
  'neon-alley': {
    title: 'Neon through rain',
    categoryId: 'lighting',
    source: ['blade-runner', '00:08:05'],
    shotType: 'Wide',
    addedDaysAgo: 4,
    note: 'Rain only reads when it is lit from behind. The wet road doubles every sign, so half the lighting comes free.',
  },
  'water-train': {
    title: 'A train across the water',
    categoryId: 'composition',
    source: ['spirited-away', '01:39:20'],
    shotType: 'Extreme wide',
    addedDaysAgo: 6,
    note: 'One level line and nothing to do but travel along it. The film rests just where another would start its chase.',
  },
  'venetian-blinds': {
    title: 'Bars before the crime',
    categoryId: 'lighting',
    source: ['double-indemnity', '00:09:32'],
    shotType: 'Medium',
    addedDaysAgo: 9,
    note: 'One hard source through the slats puts him behind bars before he has done anything. Dust in the air gives the beam a body.',
  },
  'green-forecourt': {
    title: 'Green tubes, red dusk',
    categoryId: 'colour',
    source: ['paris-texas', '00:24:48'],
    shotType: 'Wide',
    addedDaysAgo: 12,
    note: 'Nobody corrected the fluorescents. Set against the last of the sunset, the shelter looks less welcoming than the desert.',
  },
  'hotel-facade': {
    title: 'Dead centre',
    categoryId: 'composition',
    source: ['the-grand-budapest-hotel', '00:09:50'],
    shotType: 'Establishing',
    addedDaysAgo: 16,
    note: 'Symmetry turns a building into a cake. It also means that one small figure off the centre line reads as a joke.',
  },
  'beach-bonfire': {
    title: 'The fire between them',
    categoryId: 'blocking',
    source: ['portrait-of-a-lady-on-fire', '01:18:26'],
    shotType: 'Two shot',
    addedDaysAgo: 19,
    note: 'They stand as far apart as the light allows. The fire is both the obstacle and the only reason they can see each other.',
  },
  'canopy-light': {
    title: 'Light through leaves',
    categoryId: 'lighting',
    source: ['perfect-days', '00:21:10'],
    shotType: 'Low angle',
    addedDaysAgo: 22,
    note: 'Expose for the leaves and let the sun burn out. The same tree every lunchtime, and never the same picture.',
  },
  'brick-tunnel': {
    title: 'Backlight and wet brick',
    categoryId: 'lighting',
    source: ['the-third-man', '01:35:12'],
    shotType: 'Wide',
    addedDaysAgo: 26,
    note: 'The lamp is hidden round the bend, so the way out and the danger are in the same place. A tilt of a few degrees is enough.',
  },
  'wheat-field': {
    title: 'Twenty minutes of dusk',
    categoryId: 'lighting',
    source: ['days-of-heaven', '00:31:55'],
    shotType: 'Extreme wide',
    addedDaysAgo: 38,
    note: 'The sky is the only lamp. Rehearse all afternoon, then shoot until the meter gives up.',
  },
  'night-market': {
    title: 'The city smears, they stay',
    categoryId: 'colour',
    source: ['chungking-express', '00:56:03'],
    shotType: 'Two shot',
    addedDaysAgo: 41,
    note: 'A slow shutter melts the crowd into colour while the actors hold still. Loneliness, done in the camera.',
  },
  'blue-shore': {
    title: 'Blue on blue',
    categoryId: 'colour',
    source: ['moonlight', '01:46:30'],
    shotType: 'Wide',
    addedDaysAgo: 52,
    note: 'One hue from top to bottom, separated only by brightness. It feels like being remembered rather than watched.',
  },
  'spiral-stairwell': {
    title: 'Looking down the stairwell',
    categoryId: 'composition',
    source: ['vertigo', '01:16:44'],
    shotType: 'Overhead',
    addedDaysAgo: 74,
    note: 'Every line leads to the drop. With no horizon in the frame, the eye has nothing to hold on to.',
  },
  'moonlit-forest': {
    title: 'Cold moon, warm lantern',
    categoryId: 'lighting',
    source: ['pans-labyrinth', '00:21:37'],
    shotType: 'Wide',
    addedDaysAgo: 83,
    note: 'Blue belongs to the wood and amber belongs to her. Haze parts the trunks into layers, so the dark has depth.',
  },
  'lantern-orchard': {
    title: 'Tubes among the apple trees',
    shotType: 'Wide',
    addedDaysAgo: 96,
    note: 'Lighting idea for Neon Orchard. Keep the tubes low and let the mist carry the colour up into the branches.',
  },
  'orange-haze': {
    title: 'A single colour of dust',
    categoryId: 'colour',
    source: ['blade-runner-2049', '01:37:18'],
    shotType: 'Extreme wide',
    addedDaysAgo: 150,
    note: 'With hue taken away, contrast is the only cue for distance. The figure is the darkest thing in the frame.',
  },
  'hilltop-banner': {
    title: 'Spaced along the skyline',
    categoryId: 'blocking',
    source: ['seven-samurai', '02:12:09'],
    shotType: 'Wide',
    addedDaysAgo: 171,
    note: 'Six stand together and one stands apart. You can read the group’s whole story from the gaps.',
  },
  'porch-frame': {
    title: 'She stays in, he stays out',
    categoryId: 'blocking',
    source: ['the-searchers', '00:01:45'],
    shotType: 'Wide',
    addedDaysAgo: 204,
    note: 'The edge of the shade is a border. Who may cross it, and who never will, is settled before anyone speaks.',
  },
};
