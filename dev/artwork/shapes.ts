/** A colour, or evenly spaced gradient stops that run downwards (an array) or along one axis. */
export type Paint = string | string[] | { horizontal: string[] } | { radial: string[] };

export interface Effects {
  opacity?: number;
  /** Gaussian blur radius in pixels. */
  blur?: number;
  blend?: 'screen' | 'multiply' | 'overlay';
  transform?: string;
  /** Path data outside which nothing is drawn. */
  clip?: string;
}

export type Markup = string | Markup[];

let nextId = 0;

/** Returns an id that is unique among the gradients, filters and masks of this process. */
export function createId(): string {
  return `id-${nextId++}`;
}

export function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function drawGroup(children: Markup, effects: Effects = {}): string {
  const { opacity, blur, blend, transform, clip } = effects;
  const style = [
    opacity !== undefined && `opacity:${opacity}`,
    blur && `filter:blur(${blur}px)`,
    blend && `mix-blend-mode:${blend}`,
    clip && `clip-path:path('${clip}') view-box`,
  ].filter(Boolean);
  return `<g style="${style.join(';')}" transform="${transform ?? ''}">${joinMarkup(children)}</g>`;
}

function defineGradient(id: string, paint: Exclude<Paint, string>): string {
  const createStops = (colors: string[]) =>
    colors
      .map(
        (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
      )
      .join('');
  if (Array.isArray(paint)) {
    return `<linearGradient id="${id}" x2="0" y2="1">${createStops(paint)}</linearGradient>`;
  }
  return 'horizontal' in paint
    ? `<linearGradient id="${id}">${createStops(paint.horizontal)}</linearGradient>`
    : `<radialGradient id="${id}">${createStops(paint.radial)}</radialGradient>`;
}

function drawShape(tagContent: string, paint: Paint, effects?: Effects): string {
  if (typeof paint === 'string') return drawGroup(`<${tagContent} fill="${paint}"/>`, effects);
  const id = createId();
  return drawGroup([defineGradient(id, paint), `<${tagContent} fill="url(#${id})"/>`], effects);
}

export type Bounds = [x: number, y: number, width: number, height: number];

/** `radiusY` defaults to `radiusX`. */
export type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY?: number];

export function drawRect([x, y, width, height]: Bounds, paint: Paint, effects?: Effects): string {
  return drawShape(`rect x="${x}" y="${y}" width="${width}" height="${height}"`, paint, effects);
}

export function drawEllipse([x, y, rx, ry = rx]: Ellipse, paint: Paint, effects?: Effects): string {
  return drawShape(`ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"`, paint, effects);
}

export function drawPath(pathData: string, paint: Paint, effects?: Effects): string {
  return drawShape(`path d="${pathData}"`, paint, effects);
}

export function drawLine(pathData: string, color: string, width: number, effects?: Effects) {
  const stroke = `stroke="${color}" stroke-width="${width}" stroke-linecap="round"`;
  return drawShape(`path d="${pathData}" ${stroke} stroke-linejoin="round"`, 'none', effects);
}

/** Calls `draw` `count` times. `fraction` runs from 0 for the first call to 1 for the last. */
export function repeatShape(count: number, draw: (index: number, fraction: number) => Markup) {
  return joinMarkup(Array.from({ length: count }, (_, index) => draw(index, index / (count - 1))));
}

/** Returns `children` and their mirror image about the vertical line at `axisX`. */
export function drawSymmetric(axisX: number, children: Markup): string {
  const transform = `translate(${axisX * 2} 0) scale(-1 1)`;
  return joinMarkup([children, drawGroup(children, { transform })]);
}
