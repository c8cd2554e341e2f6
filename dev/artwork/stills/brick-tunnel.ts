import { drawGlow, drawNoise } from '../atmosphere';
import { createRandom, mixColors } from '../geometry';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  type Markup,
  repeatShape,
} from '../shapes';
import { drawCastShadow, drawFigure } from '../silhouettes';

export function drawBrickTunnel(): Markup {
  const random = createRandom(9);
  const rings = repeatShape(34, (index, fraction) => {
    const radius = 128 * 1.062 ** index;
    const color = mixColors(
      '#c9d2d6',
      '#050607',
      Math.min(1, fraction ** 0.55 + (index % 6 === 5 ? 0.16 : 0)),
    );
    const bricks = repeatShape(36, (brickIndex) => {
      const angle = Math.PI * (0.88 + (brickIndex + (index % 2) / 2) * 0.035);
      const getPoint = (offset: number) =>
        `${690 + Math.cos(angle + offset) * radius} ${400 + Math.sin(angle + offset) * radius}`;
      return drawLine(`M${getPoint(0)}L${getPoint(0.085)}`, '#f2f7fa', radius / 130, {
        opacity: random(0, 1) ** 3 * (0.75 - fraction * 0.6),
      });
    });
    return [
      drawLine(`M${690 - radius} 400a${radius} ${radius} 0 1 1 0 1`, color, radius * 0.075),
      bricks,
    ];
  });
  const figure = drawFigure('coatAndHat', [676, 502, 178], '#060708');
  const scene = [
    drawEllipse([690, 400, 135], { horizontal: ['#aab6bc', '#ffffff', '#ffffff'] }),
    rings,
    drawPath('M570 456H810L1500 820H-120Z', ['#aeb9be', '#22272a', '#08090a', '#050607']),
    drawPath('M610 456H780L960 820H400Z', ['#ffffff', '#b7c3c9aa', '#5a646a22'], { blur: 14 }),
    drawNoise([-100, 440, 1480, 380], '#050607', {
      featureSize: [110, 7],
      contrast: 6,
      opacity: 0.75,
    }),
    drawGlow([710, 390, 400, 320], '#dfeaf0', 0.7),
    drawNoise([0, 280, 1280, 260], '#dfeaf0', { featureSize: [300, 110], opacity: 0.2 }),
    drawCastShadow('coatAndHat', [676, 500, 178], '#060708dd', { stretch: 1.5, skewDegrees: -12 }),
    figure,
  ];
  return [
    drawRect([0, 0, 1280, 720], '#050607'),
    drawGroup(scene, { transform: 'rotate(-7 640 360)' }),
  ];
}
