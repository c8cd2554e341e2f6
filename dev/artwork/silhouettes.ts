import { createRandom } from './geometry';
import { drawGroup, drawLine, drawPath, type Paint, repeatShape } from './shapes';

const HEAD = 'M-4.6-93a4.6 6 0 1 0 9.2 0a4.6 6 0 1 0-9.2 0Z';
const HAIR_BUN = 'M-7.5-96a3.4 3.2 0 1 0 6.8 0a3.4 3.2 0 1 0-6.8 0Z';
const HAT = 'M-10-94.5Q-7-96.5-5-96.5L-4-102Q0-101 4-102.5L5.2-96.5Q8-96.5 10-95Q0-92.5-10-94.5Z';
const UMBRELLA =
  'M-29-99Q-22-117 2-117Q24-116 31-96Q23-100 16-97Q9-101 2-98V-80H1V-98Q-7-102-14-99Q-21-103-29-99Z';
const COAT =
  'M-2.6-89L-3-86.5L-4.6-84.6L-10-82Q-12.2-81-12.6-77Q-14.6-65-14-60Q-12.6-53-10.2-49L-12.2-29Q-10-27.6-7.6-27.4L-6-3L-8 0H-2L-1-27H1.2L3-3L2.6 0H9L7-3L7.8-27.6Q11-28 13.4-30L10.2-49Q12.6-53 13.8-60Q14.4-65 12.6-77Q12.2-81 10-82L4.6-84.6L3-86.5L2.6-89ZM-9.4-69L-8.6-60L-9.4-54L-10.4-61ZM9.4-69L8.6-60L9.4-54L10.4-61Z';
const DRESS =
  'M-1.8-89L-2.2-84.5L-8-82Q-10-81-10.3-77L-11.5-63L-10.4-48H-8.8L-8.8-62L-7.2-73L-5.2-63Q-9-55-8.5-47L-6.5-25H-5.2Q-5.8-17-3.4-5L-4.2 0H-1.2L-1-25H1L2-5L1.4 0H4.6L4-5Q6-17 5.4-25H6.8L8.5-47Q9-55 5.2-63L7.2-73L8.8-62L8.8-48H10.4L11.5-63L10.3-77Q10-81 8-82L2.2-84.5L1.8-89Z';
const GOWN =
  'M-2.4-89L-2.6-84.5Q-7.5-82-7.5-76L-5-63Q-15-56-18-34Q-21-12-29 0H17Q15-20 12-42Q11-52 8-57L10-59L5.5-65L7.5-74Q6-80 1.8-84L1.8-89Z';
const STRIDE =
  'M-2.5-89L-3-85Q-8.5-82-8.5-73L-9.5-56L-15-32L-9-30L-18-7L-19-3L-11 0L-13-5L-1-28L3-28L10-3L10 0H20L15-4L10-29L12-30L7.5-54L8-72Q7-81 2.5-85L2.5-89Z';
const CHILD_HEAD = 'M-7-91a7 8.5 0 1 0 14 0a7 8.5 0 1 0-14 0Z';
const CHILD =
  'M-3-85Q-3-80.5-5-79.5L-10-77.5Q-13-76-13.4-71L-14.8-58L-15.6-45Q-15.4-40-13-42L-12-57L-9.6-68Q-8.4-58-9-51Q-10.6-42-10-30H-8.2Q-8.8-18-6.4-4L-8 0H-3L-3.2-5Q-2-18-2.6-30H-1.4L0-39L1.8-30H3Q3-18 5-5L4.8 0H10L8.2-4Q9.6-18 8.6-30H10.4Q10.6-42 9-51Q8.4-58 9.6-68L12-57L13-42Q15.4-40 15.6-45L14.8-58L13.4-71Q13-76 10-77.5L5-79.5Q3-80.5 3-85Z';
const BOB_AND_SKIRT = 'M-7-94Q-10-84-8-80H8Q10-84 7-94ZM-8-60L-16-26Q0-22 16-26L8-60Z';
const CAMEL =
  'M-34-50Q-32-62-18-66L-14-84L-10-90Q-12-100-6-100Q0-99-3-90L1-82L8-72L2-72L4-66Q14-60 20-54Q30-52 31-66Q32-77 40-76L51-72L50-68L40-67Q40-44 22-41L14-39L18-20L24 0H20L13-20L8-34L6-18L4 0H0L1-38Q-10-36-19-41L-20-22L-14 0H-18L-25-22L-27-34L-32-20L-35 0H-39L-36-22Z';

/** Path data for each figure, 100 units tall with its feet at the origin. Profiles face right. */
const FIGURE_PATHS = {
  coat: [HEAD, COAT],
  coatAndHat: [HEAD, HAT, COAT],
  coatAndUmbrella: [HEAD, UMBRELLA, COAT],
  dress: [HEAD, HAIR_BUN, DRESS],
  gown: [HEAD, HAIR_BUN, GOWN],
  walker: [HEAD, STRIDE],
  walkerInHat: [HEAD, HAT, STRIDE],
  child: [CHILD_HEAD, CHILD],
  girl: [CHILD_HEAD, BOB_AND_SKIRT, CHILD],
  camelRider: [CAMEL],
};

type Placement = [x: number, groundY: number, height: number];

interface FigureOptions {
  facesLeft?: boolean;
  /** The colour of a thin backlight around the outline. */
  rimColor?: string;
}

export function drawFigure(
  name: keyof typeof FIGURE_PATHS,
  [x, groundY, height]: Placement,
  color: string,
  { facesLeft = false, rimColor }: FigureOptions = {},
): string {
  const scale = height / 100;
  const paths = FIGURE_PATHS[name];
  const rim = rimColor
    ? paths.map((path) =>
        drawPath(path, rimColor, { transform: 'translate(0.45 -0.3)', blur: 0.3 }),
      )
    : '';
  return drawGroup([rim, paths.map((path) => drawPath(path, color))], {
    transform: `translate(${x} ${groundY}) scale(${facesLeft ? -scale : scale} ${scale})`,
  });
}

/** Draws the shadow of a figure towards the viewer, leaning by `skewDegrees`. */
export function drawCastShadow(
  name: keyof typeof FIGURE_PATHS,
  [x, groundY, height]: Placement,
  color: string,
  { stretch, skewDegrees }: { stretch: number; skewDegrees: number },
): string {
  return drawGroup(drawFigure(name, [0, 0, height], color), {
    transform: `translate(${x} ${groundY}) skewX(${skewDegrees}) scale(1 ${-stretch})`,
    blur: 2,
  });
}

/** Draws a bare tree by recursive branching. */
export function drawTree([x, groundY, height]: Placement, color: string, seed: number): string {
  const random = createRandom(seed);
  function drawBranch(startX: number, startY: number, angle: number, length: number): string {
    if (length < height / 30) return '';
    const endX = startX + Math.sin(angle) * length;
    const endY = startY - Math.cos(angle) * length;
    const bend = `${(startX + endX) / 2 + length * random(-0.12, 0.12)} ${(startY + endY) / 2}`;
    const width = (length / height) ** 1.6 * height * 0.36;
    return (
      drawLine(`M${startX} ${startY}Q${bend} ${endX} ${endY}`, color, width) +
      drawBranch(endX, endY, angle * 0.85 - random(0.25, 0.7), length * random(0.66, 0.82)) +
      drawBranch(endX, endY, angle * 0.85 + random(0.25, 0.7), length * random(0.66, 0.82))
    );
  }
  return drawBranch(x, groundY, random(-0.1, 0.1), height * 0.29);
}

/** Draws `count` curved blades across `width`, rising from `groundY` and leaning right. */
export function drawGrass(
  [width, groundY, height]: Placement,
  count: number,
  paint: Paint,
): string {
  const random = createRandom(count + groundY);
  const blades = repeatShape(count, () => {
    const length = height * random(0.35, 1);
    const lean = length * random(-0.15, 0.45);
    const base = `M${random(-20, width)} ${groundY}`;
    return `${base}q0 ${-length * 0.6} ${lean} ${-length}q${-lean * 0.8} ${length * 0.4} ${1 + height / 50 - lean} ${length}Z`;
  });
  return drawPath(blades, paint);
}

/** Draws `count` pointed leaves in a disc, densest at its centre. */
export function drawFoliage(
  [centerX, centerY, radius]: [number, number, number],
  count: number,
  leafLength: number,
  color: string,
): string {
  const random = createRandom(centerX * 7 + centerY + count);
  const leaves = repeatShape(count, () => {
    const [angle, distance, direction] = [
      random(0, 6.28),
      radius * random(0, 1) ** 0.7,
      random(0, 6.28),
    ];
    const length = leafLength * random(0.6, 1.2);
    const [dx, dy] = [Math.cos(direction) * length, Math.sin(direction) * length];
    const start = `M${centerX + Math.cos(angle) * distance} ${centerY + Math.sin(angle) * distance * 0.75}`;
    return `${start}q${(dx - dy) / 2} ${(dy + dx) / 2} ${dx} ${dy}q${(dy - dx) / 2} ${(-dx - dy) / 2} ${-dx} ${-dy}Z`;
  });
  return drawPath(leaves, color);
}

export function drawBirds(x: number, y: number, count: number, color: string): string {
  const random = createRandom(x + count);
  return repeatShape(count, () =>
    drawPath('M-9-2Q-4-5 0 0Q4-6 9-4Q4-3 0 2.5Q-4-2-9-2Z', color, {
      transform: `translate(${x + random(-110, 110)} ${y + random(-40, 40)}) rotate(${random(-25, 25)}) scale(${random(0.5, 1.1)})`,
    }),
  );
}
