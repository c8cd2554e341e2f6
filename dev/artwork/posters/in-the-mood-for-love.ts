import { drawGlow, drawNoise } from '../atmosphere';
import { drawPath, drawRect, type Markup } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawInTheMoodForLovePoster(): Markup {
  return [
    drawRect([0, 0, 400, 600], ['#3c040a', '#b0141a', '#5c060c', '#1c0204']),
    drawNoise([0, -200, 400, 900], '#1c0204', { featureSize: [16, 900], opacity: 0.55 }),
    [70, 214].map((x) => [
      drawGlow([x + 58, 250, 170, 230], '#ff6a28', 0.5),
      drawPath(`M${x} 400V140a58 58 0 0 1 116 0V400Z`, ['#ffd98a', '#ff9a3c', '#e8481c']),
      drawPath(`M${x} 400h116l${x - 110} 90h-170Z`, ['#e8481c88', '#e8481c00']),
    ]),
    drawFigure('dress', [140, 402, 228], '#240306'),
    drawFigure('coat', [264, 402, 246], '#240306'),
    drawTitle(['In the Mood', 'for Love'], 480, {
      font: 'DisplayItalic',
      size: 52,
      color: '#ffe6bc',
    }),
    drawCredit('Wong Kar-wai', 572, '#f0a070'),
  ];
}
