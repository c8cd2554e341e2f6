import { drawDistorted, drawLamp, drawNoise } from '../atmosphere';
import { createRidgePath } from '../geometry';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';

export function drawDesertRidge(): Markup {
  const dune = 'M-20 500Q240 440 470 372Q640 330 860 346Q1080 380 1300 470V740H-20Z';
  return [
    drawRect([0, 0, 1280, 460], ['#2a6484', '#8fb0ac', '#fbd79c', '#ffc078']),
    drawLamp(250, 230, 30, '#ffd08a'),
    drawPath(createRidgePath(4, 404, 16), ['#d49a7c', '#f4b878', '#f4b878']),
    drawPath('M-20 420Q120 400 330 460L900 420Q1130 370 1300 400V740H-20Z', ['#e8a05c', '#c86c34']),
    drawPath(dune, ['#f09c40', '#dc7428', '#a8441a']),
    drawGroup(
      drawDistorted(
        repeatShape(46, (index) =>
          drawLine(`M-20 ${400 + index ** 1.55}q400-70 900-30`, '#9a4014', 0.6 + index / 22, {
            opacity: 0.22,
          }),
        ),
        [90, 40],
        26,
      ),
      { clip: dune },
    ),
    drawPath('M860 346C700 400 900 450 760 520S470 620 420 740H1300V470Q1080 380 860 346Z', [
      '#7a3428',
      '#42182a',
      '#24101e',
    ]),
    drawPath('M-20 620Q200 590 480 740H-20Z', ['#7c3018', '#3a1418']),
    drawNoise([0, 320, 1280, 130], '#ffe0a8', { featureSize: [300, 36], opacity: 0.16 }),
    drawFigure('camelRider', [530, 365, 64], '#2a1210'),
    drawFigure('camelRider', [612, 353, 66], '#2a1210'),
    drawFigure('camelRider', [730, 346, 70], '#2a1210'),
  ];
}
