import { drawGlow, drawNoise, drawReflection } from '../atmosphere';
import { mixColors } from '../geometry';
import { drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawStalkerPoster(): Markup {
  const doorways = repeatShape(6, (index, fraction) => {
    const scale = 0.72 ** index;
    return drawRect(
      [200 - 200 * scale, 330 - 400 * scale, 400 * scale, 70 + 400 * scale],
      [
        mixColors('#141408', '#c8dc98', fraction ** 1.3),
        mixColors('#2c2810', '#f4fcd4', fraction ** 1.3),
      ],
    );
  });
  const room = [
    doorways,
    drawNoise([0, -100, 400, 560], '#0c1408', { featureSize: [26, 130], opacity: 0.4 }),
    drawGlow([200, 330, 170, 220], '#d4f0a0', 0.6),
    [
      drawFigure('coat', [200, 402, 96], '#0c0e06'),
      drawFigure('walker', [136, 402, 112], '#0c0e06'),
      drawFigure('coatAndHat', [270, 402, 116], '#0c0e06'),
    ],
  ];
  return [
    room,
    drawRect([0, 400, 400, 200], '#0c1008'),
    drawReflection(room, 400, 0.6, 22),
    drawRect([0, 430, 400, 170], ['#0c100800', '#0c1008dd', '#0c1008']),
    drawTitle(['STALKER'], 536, { font: 'Typewriter', size: 64, color: '#e4ecc0', tracking: 6 }),
    drawCredit('Andrei Tarkovsky', 570, '#a0b070'),
  ];
}
