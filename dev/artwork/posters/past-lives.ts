import { drawGlow, drawReflection } from '../atmosphere';
import { createRandom } from '../geometry';
import { drawLine, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawPastLivesPoster(): Markup {
  const random = createRandom(14);
  const skyline = repeatShape(22, (index) => {
    const height = random(20, 70) + 70 * Math.sin(index / 6.7) ** 4;
    return drawRect([index * 19 - 6, 400 - height, 20, height], ['#5a6c9c', '#8c8cb0']);
  });
  const hangers = repeatShape(
    21,
    (index, fraction) => `M${60 + index * 14} 368V${236 + 440 * fraction * (1 - fraction)}`,
  );
  const bridge = [
    drawLine(hangers, '#2c3864', 0.7),
    drawLine('M-20 330Q30 300 60 236Q200 456 340 236Q370 300 420 330', '#2c3864', 2),
    drawLine('M60 236V400M340 236V400M0 368H400', '#2c3864', 8),
  ];
  const sky = [
    drawRect([0, 0, 400, 400], ['#34548c', '#90a4c8', '#ffd0b0']),
    drawGlow([200, 370, 260, 150], '#ffb070', 0.8),
    skyline,
    bridge,
  ];
  return [
    sky,
    drawRect([0, 400, 400, 200], ['#b098b0', '#1c2c58']),
    drawReflection(sky, 400, 0.5, 18),
    drawLine(
      `M0 498H400M0 524H400${repeatShape(11, (index) => `M${index * 40} 498v60`)}`,
      '#121a38',
      2.5,
    ),
    drawRect([0, 552, 400, 48], '#121a38'),
    drawFigure('coat', [138, 554, 140], '#121a38'),
    drawFigure('dress', [262, 554, 130], '#121a38'),
    drawTitle(['Past Lives'], 136, { font: 'Prose', size: 68, color: '#fff8ec' }),
    drawCredit('Celine Song', 58, '#dce4f8'),
  ];
}
