import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { PosterPalette } from '@/constants/poster-palettes';

/** Draws in the top 80 units of a 100 × 150 poster. */
export type PosterMotif = (palette: PosterPalette) => ReactNode;

const drawEclipse: PosterMotif = ({ light, shade }) => (
  <G>
    <Circle cx={61} cy={43} r={23} fill={shade} />
    <Circle cx={45} cy={43} r={25} fill={light} />
  </G>
);

const drawSunset: PosterMotif = ({ light, shade }) => (
  <G>
    <Path d="M22 50a28 28 0 0 1 56 0z" fill={light} />
    <Path d="M10 54h80v4H10zM22 62h56v4H22zM36 70h28v4H36z" fill={shade} />
  </G>
);

const drawMountains: PosterMotif = ({ light, shade, ink }) => (
  <G>
    <Circle cx={76} cy={22} r={8} fill={ink} />
    <Path d="M38 74l30-38 32 38z" fill={shade} />
    <Path d="M0 74l36-54 36 54z" fill={light} />
  </G>
);

const drawIris: PosterMotif = ({ light, shade, ground }) => (
  <G>
    <Circle cx={50} cy={43} r={28} fill="none" stroke={shade} strokeWidth={5} />
    <Circle cx={50} cy={43} r={19} fill={light} />
    <Circle cx={50} cy={43} r={7} fill={ground} />
  </G>
);

const drawSearchlights: PosterMotif = ({ light, shade }) => (
  <G>
    <Path d="M72 76L0 12V0h26z" fill={shade} />
    <Path d="M28 76L66 0h34z" fill={light} />
  </G>
);

const drawDoorway: PosterMotif = ({ light, shade, ground }) => (
  <G>
    <Path d="M24 74V40a26 26 0 0 1 52 0v34z" fill={shade} />
    <Path d="M34 74V42a16 16 0 0 1 32 0v32z" fill={light} />
    <Circle cx={50} cy={52} r={3.5} fill={ground} />
    <Path d="M45 74l1.5-17h7L55 74z" fill={ground} />
  </G>
);

const drawStaircase: PosterMotif = ({ light, shade }) => (
  <G>
    <Circle cx={29} cy={29} r={13} fill={light} />
    <Path d="M10 74V64h18V53h18V42h18V31h18V20h18v54z" fill={shade} />
  </G>
);

const drawBlinds: PosterMotif = ({ light, shade }) => (
  <G>
    <Path d="M18 24l64-12v8L18 32zM18 52l64-12v8L18 60z" fill={light} />
    <Path d="M18 38l64-12v8L18 46zM18 66l64-12v8L18 74z" fill={shade} />
  </G>
);

export const POSTER_MOTIFS: readonly [PosterMotif, ...PosterMotif[]] = [
  drawEclipse,
  drawSunset,
  drawMountains,
  drawIris,
  drawSearchlights,
  drawDoorway,
  drawStaircase,
  drawBlinds,
];
