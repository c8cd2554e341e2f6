import { drawLamp } from '../atmosphere';
import { createRandom } from '../geometry';
import { drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure, drawFoliage, drawTree } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawPerfectDaysPoster(): Markup {
  const random = createRandom(4);
  const crown = ['#c4dc6c', '#7cb048', '#3c7c3c', '#1c5030'].map((color, layer) =>
    repeatShape(9 - layer, () =>
      drawFoliage([random(50, 350), random(50, 250), 78], 190 - layer * 30, 11, color),
    ),
  );
  return [
    drawRect([0, 0, 400, 600], ['#cfe8dc', '#fbf4d4', '#f6ecc8']),
    crown.slice(0, 2),
    drawTree([216, 440, 400], '#26301c', 3),
    crown.slice(2),
    drawLamp(132, 150, 9, '#fff0a0'),
    [60, 150, 260].map((x) =>
      drawPath(`M132 150L${x} 440h40Z`, ['#fffbd0aa', '#fffbd000'], { blur: 4 }),
    ),
    drawPath('M0 440Q200 424 400 440V600H0Z', ['#2c6438', '#123424']),
    drawFigure('coat', [130, 436, 84], '#17407c'),
    drawTitle(['Perfect', 'Days'], 492, { font: 'Display', size: 54, color: '#fbf4d4' }),
    drawCredit('Wim Wenders', 582, '#c4dc6c'),
  ];
}
