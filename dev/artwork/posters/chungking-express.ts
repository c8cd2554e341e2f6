import { createRandom, getCyclicColor } from '../geometry';
import { drawEllipse, drawGroup, drawLine, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawTitle } from './lettering';

export function drawChungkingExpressPoster(): Markup {
  const random = createRandom(3);
  const streaks = repeatShape(70, (index) => {
    const color = getCyclicColor(['#20e0b0', '#18a0f0', '#ffc838', '#20e0b0', '#ff5040'], index);
    return drawRect(
      [random(-60, 440), random(-150, 480), random(3, 22), random(140, 380)],
      [`${color}00`, color, `${color}00`],
      { opacity: random(0.2, 0.7), blur: random(0.5, 4), blend: 'screen' },
    );
  });
  return [
    drawRect([0, 0, 400, 600], ['#04283c', '#065058', '#03141c']),
    drawGroup(streaks, { transform: 'rotate(12 200 300)' }),
    drawEllipse([200, 240, 146], '#04202c', { opacity: 0.88 }),
    repeatShape(12, (index) =>
      drawLine('M0-138v10', '#ffe070', 3, {
        transform: `translate(200 240) rotate(${index * 30})`,
      }),
    ),
    drawTitle(['重庆', '森林'], 228, { font: 'Display', size: 88, color: '#ffe070', tracking: 4 }),
    drawRect([0, 440, 400, 160], ['#03141c00', '#03141c', '#03141c']),
    drawFigure('walker', [120, 522, 112], '#02090e', { facesLeft: true, rimColor: '#7affd4' }),
    drawFigure('dress', [276, 522, 106], '#02090e', { rimColor: '#ffe070' }),
    drawTitle(['CHUNGKING EXPRESS'], 564, {
      font: 'SansBlack',
      size: 24,
      color: '#e8fff4',
      tracking: 2,
    }),
  ];
}
