export type Random = (min: number, max: number) => number;

/** Returns a seeded linear congruential generator, so that every render is identical. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 2654435761) >>> 0;
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

/** Returns the item of `colors` at `index`, wrapping around. */
export function getCyclicColor(colors: string[], index: number): string {
  return colors[index % colors.length] ?? 'none';
}

/** Interpolates from `startColor` at `fraction` 0 to `endColor` at 1. */
export function mixColors(startColor: string, endColor: string, fraction: number): string {
  return `color-mix(in oklab, ${startColor}, ${endColor} ${(fraction * 100).toFixed(1)}%)`;
}

/** Returns path data for a fractal skyline around `baseY`, filled to below the frame. */
export function createRidgePath(seed: number, baseY: number, amplitude: number): string {
  const random = createRandom(seed);
  const octaves = [1, 2.1, 4.7, 9.3, 21, 43].map((scale) => ({ scale, phase: random(0, 7) }));
  const points = Array.from({ length: 330 }, (_, index) => {
    const x = index * 4 - 20;
    const offset = octaves.reduce(
      (sum, { scale, phase }) => sum + Math.sin((x * scale) / 170 + phase) / scale ** 1.1,
      0,
    );
    return `${x} ${(baseY + offset * amplitude).toFixed(1)}`;
  });
  return `M-20 900L${points.join('L')}V900Z`;
}

/** `x` is to the right of the camera, `y` below it and `depth` in front of it, all in metres. */
type ScenePoint = [x: number, y: number, depth: number];

const FOCAL_LENGTH_PIXELS = 700;

/** Returns a one-point perspective projection with the given vanishing point. */
export function createCamera(vanishingX: number, vanishingY: number) {
  function projectPoint([x, y, depth]: ScenePoint) {
    const scale = FOCAL_LENGTH_PIXELS / depth;
    return { x: vanishingX + x * scale, y: vanishingY + y * scale, scale };
  }

  function projectPath(...points: ScenePoint[]): string {
    return `M${points
      .map(projectPoint)
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}`;
  }

  /** Returns path data for a rectangle on the vertical plane at `x`. */
  function projectWall(x: number, [top, bottom]: [number, number], [near, far]: [number, number]) {
    return `${projectPath([x, top, near], [x, top, far], [x, bottom, far], [x, bottom, near])}Z`;
  }

  return { projectPoint, projectPath, projectWall };
}
