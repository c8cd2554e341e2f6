import { drawGlow, drawNoise, drawParticles, drawReflection } from '../atmosphere';
import { drawEllipse, drawGroup, drawRect, type Markup } from '../shapes';
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawMoonlightPoster(): Markup {
  const figures = [
    drawFigure('child', [140, 400, 76], '#070830'),
    drawFigure('walker', [194, 400, 116], '#070830'),
    drawFigure('coat', [258, 400, 140], '#070830'),
  ];
  const moon = [
    drawEllipse([200, 270, 138], ['#e4f8ff', '#78c4f8', '#b070e8']),
    drawGroup(drawNoise([50, 100, 300, 340], '#4c78d0', { featureSize: [70, 60], opacity: 0.4 }), {
      clip: 'M62 270a138 138 0 1 1 0 1Z',
    }),
  ];
  return [
    drawRect([0, 0, 400, 600], ['#06082c', '#20208c', '#06082c']),
    drawParticles([0, 0, 400, 300], 50, ['#cfe0ff'], 1.3),
    drawGlow([200, 270, 300], '#4c78ff', 0.7),
    moon,
    drawRect([0, 398, 400, 202], ['#141870', '#06082c']),
    drawReflection([moon, figures], 398, 0.55, 30),
    drawRect([0, 420, 400, 180], ['#06082c00', '#06082cdd', '#06082c']),
    figures,
    drawTitle(['MOONLIGHT'], 534, { font: 'Sans', size: 46, color: '#e4f4ff', tracking: 7 }),
    drawCredit('Barry Jenkins', 568, '#a898f8'),
  ];
}
