import { drawGlow, drawNoise } from '../atmosphere';
import { drawEllipse, drawGroup, drawLine, drawPath, drawRect, type Markup } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawAftersunPoster(): Markup {
  const gliders = [
    [96, 226, 1],
    [300, 190, 0.7],
    [246, 272, 0.45],
  ].map(([x, y, scale]) =>
    drawGroup(
      [
        drawPath('M-30 0Q0-30 30 0Q0-14-30 0Z', '#e8442c'),
        drawLine('M-28 0L0 36L28 0M0-8V36', '#fff', 0.7),
        drawEllipse([0, 38, 2.5, 4], '#16305c'),
      ],
      { transform: `translate(${x} ${y}) rotate(-12) scale(${scale})` },
    ),
  );
  const figures = [
    drawFigure('coat', [178, 524, 164], '#10244c'),
    drawFigure('child', [222, 524, 112], '#10244c'),
  ];
  return [
    drawRect([0, 0, 400, 400], ['#1c68b4', '#78b8dc', '#ffd8b0']),
    drawGlow([200, 400, 260, 170], '#ffe0a0'),
    gliders,
    drawRect([0, 398, 400, 202], ['#40b4c0', '#1470a4', '#0c3c78']),
    drawGlow([200, 440, 110, 170], '#ffe8c0', 0.9),
    drawNoise([0, 380, 400, 280], '#0c508c', { featureSize: [50, 5], contrast: 6, opacity: 0.6 }),
    drawPath('M140 508H260L330 600H70Z', ['#28407c', '#0c1838']),
    drawLine('M130 522H270M117 540H283M100 562H300M81 587H319', '#081028', 1.5),
    figures,
    drawTitle(['aftersun'], 128, { font: 'Typewriter', size: 70, color: '#fff8e4', tracking: -2 }),
    drawCredit('Charlotte Wells', 54, '#dcf0ff'),
  ];
}
