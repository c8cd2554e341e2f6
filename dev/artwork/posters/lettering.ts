import { type Markup } from '../shapes';

interface TextStyle {
  /** A key of `FONT_FILES` in render-artwork.ts. */
  font: 'Display' | 'DisplayItalic' | 'Prose' | 'Sans' | 'SansBlack' | 'Typewriter';
  size: number;
  color: string;
  tracking?: number;
}

const POSTER_CENTER_X = 200;
const LINE_HEIGHT = 1.02;

/** Draws centred `lines`, the first with its baseline at `y`. */
export function drawTitle(lines: string[], y: number, style: TextStyle): Markup {
  const { font, size, color, tracking = 0 } = style;
  // Tracking also follows the last letter, which would shift the text left by half of it.
  const x = POSTER_CENTER_X + tracking / 2;
  return lines.map(
    (line, index) => `
      <text x="${x}" y="${y + index * size * LINE_HEIGHT}" text-anchor="middle" fill="${color}"
        font-family="${font}, Noto Serif CJK SC, serif" font-size="${size}" letter-spacing="${tracking}">${line}</text>`,
  );
}

export function drawCredit(text: string, y: number, color: string): Markup {
  return drawTitle([text.toUpperCase()], y, { font: 'Sans', size: 12, color, tracking: 4 });
}
