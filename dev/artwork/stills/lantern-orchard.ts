import { drawGlow, drawNoise, drawParticles } from '../atmosphere';
import { createCamera, mixColors } from '../geometry';
import { drawLine, drawRect, type Markup } from '../shapes';
import { drawFigure, drawFoliage, drawGrass, drawTree } from '../silhouettes';

export function drawLanternOrchard(): Markup {
  const { projectPoint } = createCamera(640, 420);
  const rows = [26, 19, 14, 10, 7, 4.8].map((depth, index, depths) => {
    const color = mixColors('#6a3890', '#0a0418', (index / (depths.length - 1)) ** 0.7);
    return [-1, 1].map((side) => {
      const { x, y, scale } = projectPoint([side * 3, 1.3, depth]);
      const tubeColor = side < 0 ? '#ff3c9c' : '#34d4ff';
      const tubeX = x - side * scale * 0.6;
      const tube = `M${tubeX} ${y}v${-scale * 1.1}`;
      return [
        drawTree([x, y, scale * 4.2], color, index * 2 + side + 3),
        drawFoliage([x, y - scale * 3.1, scale * 1.7], 420, scale * 0.16, color),
        drawParticles(
          [x - scale * 1.2, y - scale * 3.4, scale * 2.4, scale * 1.3],
          14 + index + side,
          ['#ff7a8c'],
          scale * 0.055,
        ),
        drawGlow([tubeX, y - scale * 0.6, scale * 1.7, scale * 2.2], tubeColor, 0.6),
        drawGlow([tubeX, y, scale * 2.2, scale * 0.4], tubeColor, 0.8),
        drawLine(tube, tubeColor, scale * 0.1, { blur: 3 }),
        drawLine(tube, '#fff', scale * 0.035),
      ];
    });
  });
  return [
    drawRect([0, 0, 1280, 450], ['#0a0828', '#2c1a60', '#a860b8']),
    drawParticles([300, 0, 680, 280], 70, ['#fff'], 1.3),
    drawRect([0, 446, 1280, 274], ['#6a3a90', '#1a0c34', '#080414']),
    drawNoise([0, 330, 1280, 230], '#d8a0e8', { featureSize: [320, 70], opacity: 0.55 }),
    rows,
    drawFigure('coat', [612, 540, 150], '#0c0518', { facesLeft: true, rimColor: '#ff8cc4' }),
    drawFigure('dress', [664, 540, 140], '#0c0518', { rimColor: '#8ce8ff' }),
    drawGrass([1280, 725, 90], 520, '#060210'),
  ];
}
