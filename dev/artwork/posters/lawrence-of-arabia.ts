import { drawEllipse, drawPath, drawRect, type Markup } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawLawrenceOfArabiaPoster(): Markup {
  return [
    drawRect([0, 0, 400, 600], ['#f8e4b4', '#fcc068', '#f08030', '#f08030']),
    drawEllipse([200, 226, 116], ['#fffbe8', '#ffe4a0']),
    drawPath('M0 340Q90 290 200 330T400 300V600H0Z', ['#e88c3c', '#c85420']),
    drawPath('M0 390Q120 318 220 316Q320 326 400 380V600H0Z', ['#d8601c', '#a83814']),
    drawPath('M220 316C150 370 260 390 150 430T0 470V600H400V380Q320 326 220 316Z', [
      '#6c2018',
      '#2c0e14',
    ]),
    drawFigure('camelRider', [200, 320, 122], '#2c0e14'),
    drawTitle(['LAWRENCE', 'OF ARABIA'], 496, {
      font: 'Display',
      size: 46,
      color: '#fce4b0',
      tracking: 3,
    }),
    drawCredit('David Lean', 576, '#f09848'),
  ];
}
