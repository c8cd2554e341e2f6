import { drawNoise } from '../atmosphere';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  type Markup,
  repeatShape,
} from '../shapes';
import { drawBirds, drawGrass } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawDaysOfHeavenPoster(): Markup {
  const wheat = repeatShape(9, (index) => {
    const grains = repeatShape(
      8,
      (row) => `M0 ${-row * 13}q-16-6-13-23q13 5 13 23q0-18 13-23q3 17-13 23Z`,
    );
    return drawGroup([drawLine('M0 0V260', '#2c1408', 3), drawPath(grains, '#2c1408')], {
      transform: `rotate(${(index - 4) * 8} 200 620) translate(200 ${400 + (index % 2) * 56})`,
    });
  });
  return [
    drawRect([0, 0, 400, 600], ['#5c2c3c', '#d8642c', '#ffc458', '#c8701c']),
    drawEllipse([200, 360, 136], ['#fff4c4', '#ffc458']),
    drawNoise([0, 200, 400, 220], '#d8642c', { featureSize: [320, 20], contrast: 5, opacity: 0.6 }),
    drawBirds(210, 246, 12, '#4c2014'),
    wheat,
    drawGrass([400, 604, 130], 240, '#2c1408'),
    drawTitle(['Days of', 'Heaven'], 118, { font: 'Display', size: 66, color: '#fff0cc' }),
    drawCredit('Terrence Malick', 44, '#ffc890'),
  ];
}
