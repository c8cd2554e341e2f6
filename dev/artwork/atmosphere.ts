import { createRandom, getCyclicColor } from './geometry';
import {
  type Bounds,
  createId,
  drawEllipse,
  drawGroup,
  drawLine,
  drawRect,
  type Ellipse,
  joinMarkup,
  type Markup,
  repeatShape,
} from './shapes';

/** Draws additive light that falls off from the centre. `color` must be `#rrggbb`. */
export function drawGlow(ellipse: Ellipse, color: string, opacity = 1): string {
  const radial = ['ff', 'a0', '58', '2a', '0e', '00'].map((alpha) => color + alpha);
  return drawEllipse(ellipse, { radial }, { opacity, blend: 'screen' });
}

/** Draws a white-hot bulb with a halo. `color` must be `#rrggbb`. */
export function drawLamp(x: number, y: number, radius: number, color: string): string {
  return joinMarkup([
    drawGlow([x, y, radius * 12], color, 0.55),
    drawGlow([x, y, radius * 3.5], color),
    drawEllipse([x, y, radius], '#fffaf0', { blur: radius / 5 }),
  ]);
}

interface NoiseOptions {
  /** The size in pixels of one feature of the noise. */
  featureSize: [width: number, height: number];
  opacity?: number;
  /** Higher values give harder edges. */
  contrast?: number;
  seed?: number;
}

/** Draws fractal noise in `color` that fades out at the top and bottom: cloud, fog or ripples. */
export function drawNoise(bounds: Bounds, color: string, options: NoiseOptions): string {
  const { featureSize, opacity = 1, contrast = 3, seed = 1 } = options;
  // SVG interpolates colour and alpha separately, so a `transparent` stop would fade through grey.
  const transparentColor = `rgb(from ${color} r g b / 0)`;
  const id = createId();
  return `
    <filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" numOctaves="5" seed="${seed}"
        baseFrequency="${featureSize.map((size) => 1 / size).join(' ')}"/>
      <feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 ${contrast} 0 0 0 ${0.2 - contrast / 2}"/>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter>
    <g filter="url(#${id})" opacity="${opacity}">
      ${drawRect(bounds, [transparentColor, color, color, transparentColor])}
    </g>`;
}

/** Displaces `children` by up to `distance` pixels with noise of the given feature size. */
export function drawDistorted(
  children: Markup,
  [width, height]: [number, number],
  distance: number,
) {
  const id = createId();
  return `
    <filter id="${id}" filterUnits="userSpaceOnUse" x="-100" y="-100" width="1480" height="920"
      color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${1 / width} ${1 / height}" numOctaves="3"/>
      <feDisplacementMap in="SourceGraphic" scale="${distance}" xChannelSelector="R" yChannelSelector="G"/>
    </filter>
    <g filter="url(#${id})">${joinMarkup(children)}</g>`;
}

/** Draws the rippled mirror image of `children` below `surfaceY`. */
export function drawReflection(children: Markup, surfaceY: number, opacity: number, ripple = 30) {
  const mirrored = drawGroup(children, { transform: `translate(0 ${surfaceY * 2}) scale(1 -1)` });
  const rippled = drawGroup(drawDistorted(mirrored, [70, 6], ripple), { blur: 1.2 });
  return drawGroup(rippled, { opacity, clip: `M0 ${surfaceY}H1280V720H0Z` });
}

/** Scatters `count` dots of varied size and opacity: stars, sparks, snow or dust. */
export function drawParticles(bounds: Bounds, count: number, colors: string[], maxRadius: number) {
  const [x, y, width, height] = bounds;
  const random = createRandom(count);
  return repeatShape(count, (index) =>
    drawEllipse(
      [random(x, x + width), random(y, y + height), maxRadius * random(0.55, 1) ** 2],
      getCyclicColor(colors, index),
      { opacity: random(0.25, 0.95) },
    ),
  );
}

export function drawRain([x, y, width, height]: Bounds, count: number, color: string): string {
  const random = createRandom(count);
  return repeatShape(count, () => {
    const length = random(18, 60);
    const start = `M${random(x, x + width)} ${random(y, y + height)}`;
    return drawLine(`${start}l${-length / 7} ${length}`, color, 1, { opacity: random(0.06, 0.32) });
  });
}

/** Returns `scene` with the bloom, vignette and grain of a photographed frame. */
export function applyFilmFinish(scene: Markup, width: number, height: number): string {
  const id = createId();
  const vignette = { radial: ['#0000', '#0000', '#0000', '#0002', '#0008'] };
  return `
    <filter id="${id}" filterUnits="userSpaceOnUse" x="0" y="0" width="${width}" height="${height}"
      color-interpolation-filters="sRGB">
      <feComponentTransfer>
        <feFuncR type="gamma" exponent="4" amplitude="0.42"/>
        <feFuncG type="gamma" exponent="4" amplitude="0.3"/>
        <feFuncB type="gamma" exponent="4" amplitude="0.26"/>
      </feComponentTransfer>
      <feGaussianBlur stdDeviation="${width / 110}"/>
      <feBlend in2="SourceGraphic" mode="screen" result="bloom"/>
      <feTurbulence type="fractalNoise" baseFrequency="0.6" numOctaves="2"/>
      <feColorMatrix values="1 0 0 0 0 1 0 0 0 0 1 0 0 0 0 0 0 0 0 1"/>
      <feComposite in2="bloom" operator="arithmetic" k2="0.1" k3="1" k4="-0.05"/>
    </filter>
    <g filter="url(#${id})">
      ${joinMarkup(scene)}
      ${drawEllipse([width / 2, height / 2, width * 0.76, height * 0.8], vignette)}
    </g>`;
}
