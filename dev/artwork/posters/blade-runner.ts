import { drawNoise, drawRain } from '../atmosphere';
import { createRandom, mixColors } from '../geometry';
import { drawEllipse, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawCredit, drawTitle } from './lettering';

export function drawBladeRunnerPoster(): Markup {
  const random = createRandom(2);
  const towers = repeatShape(3, (layer, fraction) =>
    repeatShape(7, (index) => {
      const x = index * 62 - layer * 16;
      const y = 330 + layer * 60 - Math.abs(index - 3) * 44 + random(-24, 24);
      return [
        drawPath(`M${x} 600V${y}h12v-14h32v14h12V600Z`, mixColors('#6a2c6c', '#060716', fraction)),
        repeatShape(34, () =>
          drawRect(
            [x + 4 + Math.floor(random(0, 8)) * 6, y + 8 + Math.floor(random(0, 20)) * 8, 3, 2],
            layer === 1 ? '#6cecff' : '#ffc078',
            { opacity: random(0.2, 1) },
          ),
        ),
      ];
    }),
  );
  return [
    drawRect([0, 0, 400, 600], ['#080a28', '#5a1858', '#ff6a48', '#ff6a48']),
    drawEllipse([200, 240, 104], ['#ffd88a', '#ff4478']),
    drawNoise([0, 130, 400, 220], '#4a1450', { featureSize: [300, 18], contrast: 6, opacity: 0.8 }),
    ['M120 420L10 0H80Z', 'M290 420L330 0H400Z'].map((beam) =>
      drawPath(beam, ['#6cecff00', '#6cecff88'], { blur: 3 }),
    ),
    towers,
    drawRect([0, 400, 400, 200], ['#06071600', '#060716', '#060716']),
    drawRain([0, -30, 420, 520], 150, '#c8f4ff'),
    drawTitle(['BLADE', 'RUNNER'], 498, { font: 'Sans', size: 48, color: '#8cf2ff', tracking: 14 }),
    drawCredit('Ridley Scott', 578, '#ff7a98'),
  ];
}
