import { drawGlow, drawNoise, drawRain, drawReflection } from '../atmosphere';
import { createCamera, createRandom, getCyclicColor, mixColors } from '../geometry';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';

const NEON_COLORS = ['#ff2f8e', '#27e0ff', '#ffb040', '#ff4438', '#48f0c8'];

/** Draws a vertical sign whose invented glyphs are random strokes on a grid. */
function drawNeonSign(x: number, y: number, width: number, seed: number): Markup {
  const random = createRandom(seed);
  const color = getCyclicColor(NEON_COLORS, seed);
  const glyphs = repeatShape(4, (row) => {
    const getY = () => 4 + row * 11 + Math.floor(random(0, 3)) * 3.5;
    const getX = () => 2.5 + Math.floor(random(0, 3)) * 2.5;
    return `M2.5 ${getY()}H7.5M${getX()} ${4 + row * 11}v7M${getX()} ${getY()}L${getX()} ${getY()}M2.5 ${getY()}h2.5`;
  });
  const tubes = `M0 0H10V48H0Z${glyphs}`;
  return [
    drawGlow([x + width / 2, y + width * 2.4, width * 3.6, width * 5], color, 0.6),
    drawGroup(
      [
        drawRect([0, 0, 10, 48], '#0b0616bb'),
        drawLine(tubes, color, 1.3, { blur: 0.5 }),
        drawLine(tubes, '#fff', 0.4, { opacity: 0.85 }),
      ],
      { transform: `translate(${x} ${y}) scale(${width / 10})` },
    ),
  ];
}

export function drawNeonAlley(): Markup {
  const { projectPoint, projectWall } = createCamera(640, 470);
  const random = createRandom(12);
  const buildings = repeatShape(18, (index, fraction) => {
    const side = index % 2 === 0 ? -1 : 1;
    const depth = 36 * 0.88 ** index;
    const corner = projectPoint([side * 3.4, -random(9, 15), depth]);
    const windows = repeatShape(18, () => {
      const [top, near] = [-Math.floor(random(0, 9)), depth * random(1, 1.15)];
      return drawPath(projectWall(side * 3.4, [top, top + 0.45], [near, near + 0.35]), '#8fe8f0', {
        opacity: random(0.04, 0.4),
      });
    });
    const left = side < 0 ? corner.x - 700 : corner.x;
    return [
      drawRect(
        [left, corner.y, 700, 520 - corner.y],
        mixColors('#22788c', '#080818', fraction ** 0.6),
      ),
      windows,
    ];
  });
  const street = [
    drawRect([0, 0, 1280, 520], ['#0c1e3a', '#1e6a84', '#9ff0ea']),
    buildings,
    drawLine(
      'M200 60Q640 230 1100 30M380 190Q640 290 900 170M300 110Q600 190 980 120',
      '#070a16',
      2.5,
    ),
    [
      drawNeonSign(540, 350, 18, 2),
      drawNeonSign(730, 310, 24, 5),
      drawNeonSign(440, 250, 36, 4),
      drawNeonSign(830, 200, 48, 8),
      drawNeonSign(250, 70, 76, 10),
      drawNeonSign(1020, 40, 84, 6),
    ],
    drawNoise([0, 300, 1280, 300], '#9adfee', { featureSize: [240, 120], opacity: 0.4 }),
  ];
  const figure = drawFigure('coatAndUmbrella', [628, 596, 220], '#05050e', { rimColor: '#7ff0ff' });
  return [
    street,
    drawRect([0, 518, 1280, 202], ['#123040', '#05050e']),
    drawReflection(drawGroup(street, { transform: 'translate(0 208) scale(1 0.6)' }), 519, 0.8, 44),
    drawGlow([640, 510, 520, 60], '#6fe0f0', 0.6),
    drawReflection(figure, 595, 0.85, 16),
    figure,
    drawRain([0, -40, 1320, 760], 520, '#d4f6ff'),
  ];
}
