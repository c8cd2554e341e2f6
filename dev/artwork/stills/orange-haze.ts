import { drawLamp, drawNoise } from '../atmosphere';
import { createRandom, createRidgePath, mixColors } from '../geometry';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  type Markup,
  repeatShape,
} from '../shapes';
import { drawFigure } from '../silhouettes';

export function drawOrangeHaze(): Markup {
  const random = createRandom(31);
  const towers = repeatShape(4, (layer, fraction) => {
    const color = mixColors('#e8801c', '#4a1202', fraction);
    const shapes = repeatShape(8 - layer * 2, (index, position) => {
      const width = 46 + layer * 34 + random(0, 30);
      const x = layer === 3 ? index * 900 + 110 : 90 + position * 1020 + random(-70, 30);
      const top = random(190, 340) - layer * 62;
      const floors = repeatShape(
        22,
        (floor) => `M${x + 8} ${top + 70 + floor * (12 + layer * 7)}h${width * random(0.3, 0.85)}`,
      );
      return [
        drawPath(
          `M${x} 600V${top + 30}h${width * 0.2}v-30h${width * 0.35}l${width * 0.15} 44h${width * 0.3}V600Z`,
          color,
        ),
        drawLine(floors, '#f8982c', 2 + layer, { opacity: 0.2 }),
      ];
    });
    return [
      drawGroup(shapes, { blur: 4 - layer * 0.8 }),
      drawRect([0, 120, 1280, 480], ['#f8982c00', '#f8982c28', '#f8982cdd']),
    ];
  });
  return [
    drawRect([0, 0, 1280, 720], ['#c4540a', '#f89a28', '#f8982c']),
    drawLamp(640, 130, 34, '#ffb84c'),
    towers,
    drawPath(createRidgePath(2, 572, 6), ['#ec8820', '#9a3a06', '#3c1002'], { blur: 2 }),
    drawNoise([0, 240, 1280, 440], '#ffb040', { featureSize: [420, 100], opacity: 0.55 }),
    repeatShape(11, (index) =>
      drawEllipse(
        [606 - index * 5 + (index % 2) * 14, 630 + index * 9, 4 + index / 3, 1.8],
        '#4a1402',
        { opacity: 0.5 },
      ),
    ),
    drawFigure('coat', [616, 622, 150], '#240a02'),
  ];
}
