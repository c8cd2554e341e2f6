import { drawParticles } from '../atmosphere';
import { createRandom, mixColors } from '../geometry';
import { drawEllipse, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawCredit, drawTitle } from './lettering';

export function drawAmeliePoster(): Markup {
  const random = createRandom(6);
  const houses = repeatShape(3, (layer, fraction) =>
    repeatShape(6, (index) => {
      const [x, y] = [index * 76 - 30 * layer, 380 + layer * 62 + random(-22, 22)];
      return [
        drawPath(
          `M${x} 600V${y}l12-26h8v-14h9v14h35l12 26V600Z`,
          mixColors('#2f7a3c', '#06200f', fraction),
        ),
        repeatShape(6, (cell) =>
          drawRect(
            [x + 13 + (cell % 3) * 20, y + 8 + Math.floor(cell / 3) * 26, 9, 15],
            '#ffd25c',
            { opacity: random(0, 1) > 0.55 ? 1 : 0.12 },
          ),
        ),
      ];
    }),
  );
  return [
    drawRect([0, 0, 400, 600], ['#0a3c22', '#3f8c3c', '#f0d05c', '#f0d05c']),
    drawParticles([0, 0, 400, 240], 40, ['#fff0a8'], 1.6),
    drawPath(
      'M60 400V330h14q0-30 16-38q16 8 16 38h6q-4-66 28-84v-18h4v18q32 18 28 84h6q0-30 16-38q16 8 16 38h14V400Z',
      ['#fff4c8', '#b8c468'],
    ),
    houses,
    drawLine('M300 292q-12 30 0 50t-6 50', '#fff4c8', 1.2),
    drawEllipse([300, 256, 31, 37], { radial: ['#ff5a3c', '#d81c1c'] }),
    drawEllipse([289, 241, 6, 10], '#fff', { opacity: 0.5, blur: 2 }),
    drawTitle(['Amélie'], 150, { font: 'DisplayItalic', size: 98, color: '#ffe27a' }),
    drawCredit('Jean-Pierre Jeunet', 56, '#d8eca8'),
  ];
}
