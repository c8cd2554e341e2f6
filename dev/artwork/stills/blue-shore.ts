import {
  drawDistorted,
  drawGlow,
  drawLamp,
  drawNoise,
  drawParticles,
  drawReflection,
} from '../atmosphere';
import { createRidgePath } from '../geometry';
import { drawPath, drawRect, type Markup } from '../shapes';
import { drawFigure } from '../silhouettes';

export function drawBlueShore(): Markup {
  const waves = [450, 505, 580].map((y, index) => [
    drawDistorted(
      drawPath(
        createRidgePath(index + 20, y, 6 + index * 5),
        ['#c4e4ff', '#2a5cb800', '#0000', '#0000', '#0000', '#0000', '#0000', '#0000'],
        { opacity: 0.4 },
      ),
      [50, 10],
      24,
    ),
  ]);
  const figure = drawFigure('child', [790, 590, 190], '#030824', { rimColor: '#8cc4ff' });
  return [
    drawRect([0, 0, 1280, 380], ['#060e40', '#14308c', '#5a84dc']),
    drawParticles([0, 0, 1280, 240], 60, ['#cfe0ff'], 1.3),
    drawLamp(830, 150, 34, '#6a9cff'),
    drawNoise([0, 130, 1280, 250], '#0e2070', { featureSize: [460, 60], opacity: 0.8, seed: 6 }),
    drawRect([0, 378, 1280, 342], ['#183c9c', '#0e2878', '#040a30']),
    drawGlow([830, 470, 190, 330], '#b8d8ff'),
    drawGlow([820, 520, 300, 170], '#6a9cff', 0.7),
    drawNoise([0, 340, 1280, 440], '#071654', { featureSize: [70, 6], contrast: 6, opacity: 0.85 }),
    waves,
    drawReflection(figure, 588, 0.85, 16),
    figure,
  ];
}
