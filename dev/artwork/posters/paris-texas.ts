import { drawNoise } from '../atmosphere';
import { drawEllipse, drawPath, drawRect, type Markup } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawParisTexasPoster(): Markup {
  return [
    drawRect([0, 0, 400, 410], ['#0c6478', '#48a8a0', '#f8d890', '#f8683c']),
    drawNoise([0, 190, 400, 190], '#fff0c8', { featureSize: [260, 30], opacity: 0.7 }),
    drawEllipse([200, 392, 54], '#fff4cc', { blur: 1 }),
    drawPath(
      'M0 402V372l30-4l8-30h52l10 34l40 24H270l30-18l6-40h30l6 26h20l8 22l30 6v30Z',
      '#8c3430',
    ),
    drawRect([0, 398, 400, 202], ['#c85c2c', '#5c2018']),
    drawNoise([0, 390, 400, 260], '#2c2410', { featureSize: [22, 6], contrast: 7, opacity: 0.5 }),
    drawPath('M196 398h8L370 600H30Z', ['#7c4848', '#1c1820']),
    drawPath(
      'M200 408l1 14h-2ZM199 436h2l1 24h-4ZM197 482h6l1 40h-8ZM195 550h10l2 50h-14Z',
      '#ffd060',
    ),
    drawFigure('walker', [160, 530, 128], '#1c1014', { rimColor: '#ffc070' }),
    drawTitle(['PARIS,', 'TEXAS'], 124, {
      font: 'SansBlack',
      size: 82,
      color: '#fff4dc',
      tracking: 2,
    }),
    drawCredit('Wim Wenders', 44, '#d4f4e4'),
  ];
}
