import { drawGlow, drawRain } from '../atmosphere';
import { drawEllipse, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawParasitePoster(): Markup {
  const stairs = repeatShape(14, () => 'h-22v19');
  return [
    drawRect([0, 0, 400, 600], ['#e8ecd4', '#a8c0a0', '#3c6460', '#0c2024']),
    drawEllipse([96, 190, 44], '#fffbe4', { blur: 1 }),
    drawRain([0, 220, 400, 300], 130, '#fff'),
    drawPath(`M400 230H308${stairs}V600H400Z`, ['#1c302c', '#081214']),
    drawRect([268, 166, 132, 9], '#12201e'),
    drawRect([312, 175, 88, 55], ['#fff0b8', '#f0b850']),
    drawLine('M312 175v55M356 175v55', '#12201e', 3),
    drawFigure('dress', [380, 230, 42], '#12201e'),
    [
      [253, 287],
      [209, 325],
      [143, 382],
      [99, 420],
    ].map(([x = 0, y = 0]) => drawFigure('walker', [x, y, 58], '#0c1818')),
    drawGlow([300, 452, 110, 60], '#e84a28', 0.6),
    drawRect([262, 440, 80, 22], ['#ffb060', '#d8401c']),
    drawLine('M278 440v22m16 0v-22m16 0v22m16 0v-22', '#081214', 3),
    drawTitle(['PARASITE'], 544, { font: 'Display', size: 58, color: '#f0f0dc', tracking: 4 }),
    drawCredit('Bong Joon Ho', 574, '#8cb0a0'),
  ];
}
