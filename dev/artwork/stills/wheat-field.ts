import { drawGlow, drawLamp, drawNoise } from '../atmosphere';
import { createRandom } from '../geometry';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawBirds, drawFigure, drawGrass } from '../silhouettes';

export function drawWheatField(): Markup {
  const random = createRandom(5);
  const wheatEars = repeatShape(70, () => {
    const grains = repeatShape(
      7,
      (index) => `M0 ${-index * 7}q-9-4-7-13q7 3 7 13q0-10 7-13q2 9-7 13Z`,
    );
    return drawGroup(
      [
        drawLine('M0 0Q-2 90-14 200', '#1e0e06', 2),
        drawPath(grains, ['#e89838', '#2c1408', '#1e0e06']),
      ],
      {
        transform: `translate(${random(0, 1280)} ${random(590, 720)}) rotate(${random(-6, 24)}) scale(${random(0.7, 1.25)})`,
      },
    );
  });
  return [
    drawRect([0, 0, 1280, 480], ['#2c3660', '#86607c', '#ec8c5c', '#ffd684']),
    drawNoise([0, 20, 1280, 330], '#ffb488', {
      featureSize: [520, 64],
      contrast: 4,
      seed: 9,
      opacity: 0.75,
    }),
    drawNoise([0, 170, 1280, 250], '#6a3c5c', {
      featureSize: [620, 34],
      contrast: 5,
      seed: 3,
      opacity: 0.6,
    }),
    drawLamp(430, 452, 30, '#ffa848'),
    drawPath('M-20 470Q400 474 700 452T1300 456V740H-20Z', ['#d88c30', '#7a3e14', '#241006']),
    drawPath('M850 450V376L890 334L930 376H990L1008 400V450ZM956 378V354h11v24Z', '#26141a'),
    drawLine('M1060 450L1074 340L1088 450M1065 414h18M1069 380h10', '#26141a', 2.5),
    repeatShape(12, (index) =>
      drawPath('M0 0L-4-25H4Z', '#26141a', {
        transform: `translate(1074 338) rotate(${index * 30})`,
      }),
    ),
    [870, 898, 960].map((x) => drawRect([x, 404, 11, 19], '#ffcc70')),
    drawGlow([430, 480, 520, 110], '#ffb850', 0.8),
    drawGrass([1280, 520, 40], 900, ['#f0b050', '#9a541800']),
    drawFigure('gown', [580, 580, 180], '#26120c', { rimColor: '#ffc878', facesLeft: true }),
    drawFigure('coatAndHat', [670, 580, 196], '#26120c', { rimColor: '#ffc878', facesLeft: true }),
    drawGrass([1280, 630, 100], 1100, ['#e8a040', '#6a3410', '#4a220a00']),
    wheatEars,
    drawBirds(720, 230, 9, '#3a2030'),
  ];
}
