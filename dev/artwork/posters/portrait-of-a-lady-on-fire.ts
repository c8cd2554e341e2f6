import { drawDistorted, drawGlow, drawNoise, drawParticles } from '../atmosphere';
import { drawPath, drawRect, type Markup } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawPortraitOfALadyOnFirePoster(): Markup {
  const flame =
    'M200 400C90 400 74 300 124 222Q128 262 150 268C136 180 190 130 204 44C232 130 280 160 270 250Q290 238 292 210C336 300 306 400 200 400Z';
  return [
    drawRect([0, 0, 400, 600], ['#06202c', '#0c4450', '#04161c']),
    drawNoise([0, 330, 400, 130], '#70b8bc', { featureSize: [90, 6], opacity: 0.4 }),
    drawGlow([200, 290, 260, 300], '#f86820', 0.55),
    drawDistorted(drawPath(flame, ['#e83c14', '#ff8c24', '#ffe49c']), [30, 70], 20),
    drawParticles([90, 30, 220, 200], 30, ['#ffc060'], 2),
    drawFigure('gown', [206, 404, 214], '#06241f'),
    drawTitle(['Portrait of a', 'Lady on Fire'], 476, {
      font: 'Prose',
      size: 52,
      color: '#fdeed4',
    }),
    drawCredit('Céline Sciamma', 572, '#f8a050'),
  ];
}
