import { drawGlow, drawNoise, drawReflection } from '../atmosphere';
import { createRidgePath } from '../geometry';
import { drawLine, drawPath, drawRect, type Markup } from '../shapes';
import { drawCastShadow, drawFigure } from '../silhouettes';

export function drawGreenForecourt(): Markup {
  const station = [
    drawRect([760, 400, 300, 130], ['#1d7a4c', '#0a2c20']),
    drawRect([790, 428, 130, 64], ['#eaffc8', '#8fe89a']),
    drawLine('M833 428v64M876 428v64', '#0c3a26', 4),
    drawRect([950, 428, 44, 102], ['#ffd98a', '#d8863a']),
    drawPath('M470 372H1040L1120 540H380Z', ['#6dffa066', '#6dffa00c'], {
      blur: 14,
      blend: 'screen',
    }),
    drawLine('M520 370V530M740 370V530', '#a8f0b8', 7),
    [590, 660].map((x) => [
      drawRect([x, 462, 30, 68], ['#e8503a', '#6a1c18']),
      drawRect([x + 5, 470, 20, 16], '#f4ffd8'),
      drawLine(`M${x + 30} 478q14 20 6 40`, '#06140f', 3),
    ]),
    drawPath('M420 330H1090L1070 368H450Z', '#08161a'),
    drawLine('M426 338H1084', '#ff5238', 3),
    [480, 630, 780, 930].map((x) => [
      drawGlow([x + 55, 376, 170, 80], '#4dff94', 0.8),
      drawLine(`M${x} 371h110`, '#f0fff0', 5),
    ]),
    drawLine('M1160 530V250', '#08101a', 7),
    drawGlow([1160, 220, 150], '#ff4430', 0.8),
    drawRect([1114, 186, 92, 68], '#2a0a10'),
    drawLine('M1119 191h82v58h-82Z', '#ff5238', 2),
    drawLine('M1186 220h-52l18-18m-18 18l18 18', '#ffd0a8', 3),
  ];
  return [
    drawRect([0, 0, 1280, 510], ['#0c1438', '#2a2458', '#8a2c52', '#f0482a', '#ffb050']),
    drawNoise([0, 130, 1280, 330], '#24123a', {
      featureSize: [520, 50],
      contrast: 4,
      opacity: 0.8,
      seed: 4,
    }),
    drawPath(createRidgePath(8, 484, 12), '#2a1026'),
    drawRect([0, 508, 1280, 212], ['#0c1418', '#05080c']),
    [
      [90, 250],
      [230, 370],
      [305, 430],
    ].map(([x = 0, y = 0]) =>
      drawLine(`M${x} 520V${y}m${(y - 520) / 8} 14h${(520 - y) / 4}`, '#0c0814', (540 - y) / 45),
    ),
    drawLine('M-20 220Q30 270 90 264Q160 380 230 384Q270 440 305 444', '#0c0814', 1.3),
    drawGlow([740, 560, 620, 110], '#2ed878', 0.7),
    drawReflection(station, 530, 0.34, 36),
    station,
    drawCastShadow('coat', [450, 596, 150], '#020608cc', { stretch: 0.6, skewDegrees: -62 }),
    drawFigure('coat', [450, 596, 150], '#04080a', { rimColor: '#8dffb4' }),
  ];
}
