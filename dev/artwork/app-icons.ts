import type { Artwork } from './artwork';

const ICON_SIZE = 1024;
const FILM_BROWN = '#2B1A10';
const FILM_WHITE = '#F7F1E6';
const AMBER = '#E9A63F';

interface MarkColors {
  page: string;
  frame: string;
  playSymbol: string;
  fold: string;
}

const BRAND_COLORS = { page: FILM_WHITE, frame: AMBER, playSymbol: FILM_BROWN, fold: AMBER };

/** Android tints a monochrome icon and reads only its alpha channel. */
const MONOCHROME_COLORS = { page: '#FFF', frame: 'none', playSymbol: '#FFF', fold: '#FFF' };

/**
 * Draws the mark at the centre of the icon: a page that is bound by film perforations, with a
 * picture frame, two lines of notes and a folded corner. At `scale` 1 it is 560 by 680 pixels.
 */
function drawMark(scale: number, colors: MarkColors): string {
  const perforations = [56, 178, 300, 422, 544]
    .map((y) => `<rect x="44" y="${y}" width="68" height="80" rx="18"/>`)
    .join('');
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-280 -340)">
      <mask id="cutouts">
        <rect width="560" height="680" fill="#FFF"/>
        ${perforations}
        <rect x="164" y="56" width="344" height="262" rx="26"/>
        <rect x="164" y="372" width="344" height="44" rx="22"/>
        <rect x="164" y="458" width="176" height="44" rx="22"/>
        <rect x="388" y="508" width="260" height="260" rx="56"/>
      </mask>
      <rect x="160" y="52" width="352" height="270" fill="${colors.frame}"/>
      <rect width="560" height="680" rx="56" fill="${colors.page}" mask="url(#cutouts)"/>
      <path d="M406 680V564a38 38 0 0 1 38-38H560Z" fill="${colors.fold}"/>
      <path d="M304 137V237L388 187Z" fill="${colors.playSymbol}" stroke="${colors.playSymbol}"
        stroke-width="22" stroke-linejoin="round"/>
    </g>`;
}

function createIcon(fileName: string, markup: string): Artwork {
  return { outputPath: `assets/${fileName}`, width: ICON_SIZE, height: ICON_SIZE, markup };
}

/** Keeps the mark inside Android's safe zone, a circle of 66/108 of the icon's width. */
const ADAPTIVE_SCALE = 0.66;

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#412A1A"/><stop offset="1" stop-color="${FILM_BROWN}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

export const APP_ICONS: Artwork[] = [
  createIcon('icon.png', BACKGROUND + drawMark(1.02, BRAND_COLORS)),
  createIcon('adaptive-icon.png', drawMark(ADAPTIVE_SCALE, BRAND_COLORS)),
  createIcon('monochrome-icon.png', drawMark(ADAPTIVE_SCALE, MONOCHROME_COLORS)),
  createIcon('splash-icon.png', drawMark(1.1, BRAND_COLORS)),
];
