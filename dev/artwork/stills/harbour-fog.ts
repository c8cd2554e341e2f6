import { drawGlow, drawLamp, drawNoise, drawReflection } from '../atmosphere';
import { createCamera, mixColors } from '../geometry';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawBirds, drawFigure } from '../silhouettes';

export function drawHarbourFog(): Markup {
  const { projectPoint, projectPath } = createCamera(760, 400);
  const ferry = [
    drawPath(
      'M850 410H1200L1180 452H880ZM900 410V372H940V342H1110V372H1160V410ZM1030 342l5-48h30l3 48Z',
      '#1d4452',
    ),
    drawLine('M965 342V262', '#1d4452', 3),
    repeatShape(12, (index) => [
      drawGlow([920 + index * 20, 390, 24], '#ffc070', 0.5),
      drawRect([915 + index * 20, 384, 9, 11], '#ffdca0'),
    ]),
    repeatShape(6, (index) => drawRect([956 + index * 24, 352, 13, 9], '#ffe6b8')),
    drawLamp(965, 262, 3, '#ff5a44'),
  ];
  const lamps = [34, 22, 14.5, 9.5, 6.2, 4].map((depth) => {
    const { x, y, scale } = projectPoint([-3.1, -1.75, depth]);
    const baseY = y + scale * 3.3;
    const color = mixColors('#06141c', '#4a7884', depth / 40);
    return [
      drawPath(
        `M${x} ${y}L${x + scale * 1.3} ${baseY}H${x - scale * 1.3}Z`,
        ['#ffc47870', '#ffc47800'],
        { blur: scale / 10, blend: 'screen' },
      ),
      drawGlow([x + scale * 0.5, baseY, scale * 1.8, scale * 0.36], '#ffb060', 0.7),
      drawLine(`M${x} ${baseY}V${y + scale * 0.16}`, color, scale * 0.06),
      drawLamp(x, y, scale * 0.115, '#ffb45c'),
      drawPath(
        `M${x - scale * 0.2} ${y - scale * 0.08}h${scale * 0.4}L${x} ${y - scale * 0.26}Z`,
        color,
      ),
    ];
  });
  return [
    drawRect([0, 0, 1280, 720], ['#0a2030', '#27566a', '#5f919a', '#173846', '#07161e']),
    drawNoise([0, 420, 1280, 340], '#7fb0b8', { featureSize: [120, 7], opacity: 0.3 }),
    drawReflection(ferry, 452, 0.6),
    drawGroup(ferry, { blur: 1.4 }),
    drawPath(projectPath([-3.4, 1.55, 50], [0.1, 1.55, 50], [0.1, 1.55, 2], [-3.4, 1.55, 2]), [
      '#52808a',
      '#10242c',
      '#060e14',
      '#060e14',
    ]),
    repeatShape(30, (index) =>
      drawLine(
        projectPath([-3.4, 1.55, 3 * 1.06 ** index], [0.1, 1.55, 3 * 1.06 ** index]),
        '#02080c',
        1.5,
        { opacity: 0.5 - index / 70 },
      ),
    ),
    [3.8, 5.2, 7.4, 11, 17].map((depth) =>
      drawLine(
        projectPath([0.1, 1.6, depth], [0.1, 1.1, depth]),
        mixColors('#06141c', '#4a7884', depth / 26),
        90 / depth,
      ),
    ),
    drawNoise([0, 180, 1280, 380], '#9cc4c8', {
      featureSize: [420, 120],
      opacity: 0.5,
      contrast: 2,
    }),
    lamps,
    drawFigure('coat', [610, 552, 170], '#07141a', { facesLeft: true, rimColor: '#ffc98a' }),
    drawBirds(980, 170, 5, '#0e2a38'),
  ];
}
