import { drawGlow, drawReflection } from '../atmosphere';
import { createCamera, createRandom, mixColors } from '../geometry';
import { drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';

export function drawRedCorridor(): Markup {
  const { projectPoint, projectPath, projectWall } = createCamera(700, 340);
  const random = createRandom(4);
  const curtains = repeatShape(64, (index, fraction) => {
    const depth = 13 * 0.964 ** index;
    const top = projectPoint([-1.4, -1.7, depth]);
    const bottom = projectPoint([-1.4, 1.3, depth]);
    const width = top.scale * random(0.07, 0.11);
    const billow = top.scale * (0.16 + 0.16 * Math.sin(index / 3.1));
    const pathData = `M${top.x} ${top.y}Q${top.x} ${bottom.y - top.scale} ${top.x + billow} ${bottom.y}h${-width * 2}L${top.x - width} ${top.y}Z`;
    const highlight = mixColors('#ff6a34', '#a80a16', fraction);
    return drawPath(pathData, { horizontal: ['#2a0206', '#5c040c', highlight, '#4a030a'] });
  });
  const doors = [10.5, 7.6, 5.2, 3.4, 2].map((depth) => {
    const lamp = projectPoint([1.3, -0.65, depth - 0.4]);
    return [
      drawPath(projectWall(1.4, [-0.95, 1.3], [depth, depth + 0.8]), ['#2a0806', '#140303']),
      drawLine(projectWall(1.4, [-0.95, 1.3], [depth, depth + 0.8]), '#b8642a', 5 / depth),
      drawGlow([lamp.x, lamp.y, lamp.scale * 0.6, lamp.scale * 1.3], '#ff9a3c', 0.8),
      drawPath('M-3-6H3L6 6H-6Z', ['#ffc470', '#fff2cc'], {
        transform: `translate(${lamp.x} ${lamp.y}) scale(${lamp.scale / 80})`,
      }),
    ];
  });
  const endWindow = drawRect([650, 270, 100, 138], ['#ffe9b0', '#ffb257']);
  const figure = drawFigure('dress', [712, 546, 282], '#120204', { rimColor: '#ffb469' });
  return [
    drawRect([0, 0, 1280, 720], ['#140204', '#4a0a0a', '#1c0305']),
    drawPath(projectWall(1.4, [-1.7, 1.3], [1, 13]), {
      horizontal: ['#9a3a16', '#4a140a', '#1c0605', '#0e0303'],
    }),
    drawPath(projectPath([-1.4, 1.3, 13], [1.4, 1.3, 13], [1.4, 1.3, 1], [-1.4, 1.3, 1]), [
      '#a82a14',
      '#2c0407',
      '#100203',
      '#100203',
    ]),
    repeatShape(9, (index) =>
      drawLine(
        projectPath([-1.4, -1.7, 3 + index * 1.2], [1.4, -1.7, 3 + index * 1.2]),
        '#7a1a10',
        9 - index,
        { opacity: 0.6 },
      ),
    ),
    endWindow,
    drawLine('M700 270V408M650 312H750M650 356H750', '#8a2a10', 3),
    drawReflection(drawRect([650, 130, 100, 278], ['#ffb25700', '#ffd08a']), 410, 0.75, 22),
    doors,
    curtains,
    drawGlow([700, 350, 420, 360], '#ff5a24', 0.6),
    drawReflection(figure, 545, 0.7, 10),
    figure,
  ];
}
