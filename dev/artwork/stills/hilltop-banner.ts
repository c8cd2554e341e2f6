import { drawDistorted, drawGlow, drawNoise } from '../atmosphere';
import { createRidgePath } from '../geometry';
import { drawLine, drawPath, drawRect, type Markup } from '../shapes';
import { drawFigure, drawGrass } from '../silhouettes';

export function drawHilltopBanner(): Markup {
  const warriors = [
    [330, 452],
    [392, 440],
    [446, 433],
    [520, 426],
    [566, 424],
    [628, 423],
    [960, 456],
  ].map(([x = 0, y = 0], index) => [
    drawFigure(index % 3 === 1 ? 'walker' : 'coat', [x, y + 4, 104 + (index % 3) * 7], '#0a0a0a'),
    drawLine(
      index % 2 === 0 ? `M${x + 17} ${y}l7-150` : `M${x - 28} ${y - 40}l46-20`,
      '#0a0a0a',
      2.4,
    ),
    index % 3 === 0 ? drawPath(`M${x - 19} ${y - 91}l19-13l19 13Z`, '#0a0a0a') : '',
  ]);
  return [
    drawRect([0, 0, 1280, 560], ['#1a1b1c', '#6c6e6e', '#e6e4dc', '#b0aea8']),
    drawGlow([720, 330, 560, 280], '#fffdf4', 0.8),
    drawNoise([0, -200, 1280, 580], '#101112', {
      featureSize: [360, 150],
      contrast: 4.5,
      seed: 12,
    }),
    [560, 720, 860].map((x) =>
      drawPath(`M${x} 110h40l${(x - 500) / 2 + 70} 420h-130Z`, ['#fff0', '#fff6', '#fff0'], {
        blur: 14,
      }),
    ),
    drawPath(createRidgePath(14, 470, 26), ['#747574', '#aaa9a4']),
    warriors,
    drawLine('M706 430V190M706 202h62', '#0a0a0a', 4),
    drawPath('M710 204h56q4 44 20 76t10 76l-58 8q2-40-14-78t-14-82Z', ['#3a3a3a', '#141414']),
    drawDistorted(
      drawPath('M-40 560Q260 424 620 420T1320 550V760H-40Z', ['#1c1c1b', '#060606']),
      [4, 16],
      14,
    ),
    drawNoise([0, 470, 1280, 200], '#b8b6b0', { featureSize: [420, 70], opacity: 0.28 }),
    drawGrass([1280, 730, 170], 420, ['#8c8b86', '#0a0a0a', '#050505']),
  ];
}
