import { drawNoise } from '../atmosphere';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawTheThirdManPoster(): Markup {
  const cabins = repeatShape(16, (index) => {
    const [x, y] = [200 + Math.cos(index * 0.3927) * 150, 210 + Math.sin(index * 0.3927) * 150];
    return [
      drawLine(`M200 210L${x} ${y}`, '#16140f', 1.4),
      drawRect([x - 13, y, 26, 17], index === 13 ? '#c8321e' : '#16140f'),
      drawRect([x - 9, y + 4, 18, 5], '#efe4c8'),
    ];
  });
  const ground = 'M0 430L400 380V600H0Z';
  return [
    drawRect([0, 0, 400, 600], ['#8c8672', '#efe4c8', '#efe4c8']),
    drawNoise([0, -40, 400, 380], '#4a463a', { featureSize: [200, 70], opacity: 0.5 }),
    drawGroup(
      [
        drawLine('M50 210a150 150 0 1 1 0 1M68 210a132 132 0 1 1 0 1', '#16140f', 3),
        cabins,
        drawLine('M130 450L200 210L270 450', '#16140f', 7),
      ],
      { transform: 'rotate(-7 200 300)' },
    ),
    drawPath(ground, '#16140f'),
    drawFigure('walkerInHat', [322, 393, 92], '#16140f'),
    drawGroup(
      drawTitle(['THE THIRD', 'MAN'], 478, { font: 'SansBlack', size: 58, color: '#efe4c8' }),
      { transform: 'rotate(-7 200 490)' },
    ),
    drawCredit('Carol Reed', 576, '#e0563c'),
  ];
}
