import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSymmetric,
  type Markup,
  repeatShape,
} from '../shapes';
import { drawCredit, drawTitle } from './lettering';

export function drawTheRedShoesPoster(): Markup {
  const shoe = [
    drawPath('M-12-330Q-30-230-11-150Q-8-120-20-98L14-60Q22-100 13-140Q14-230 26-330Z', [
      '#f4dcc800',
      '#f4dcc8',
      '#f8e8d8',
    ]),
    drawPath('M-19-108Q-32-92-20-66Q-10-40-9-4Q0 3 10-4Q22-40 18-66Q0-56-19-108Z', {
      horizontal: ['#8c0814', '#f02c2c', '#c0101c'],
    }),
    drawLine('M-16-92L13-132L-12-150L13-168M16-80L-11-128', '#d81820', 5),
  ];
  return [
    drawRect([0, 0, 400, 600], ['#0a1430', '#142850', '#060a18']),
    drawPath('M160 0H240L340 420H60Z', ['#b8d4ff55', '#b8d4ff18'], { blur: 6 }),
    drawEllipse([200, 420, 144, 26], '#c8d8f0', { blur: 4, opacity: 0.8 }),
    drawGroup(shoe, { transform: 'translate(164 420) rotate(-1) scale(-1.2 1.2)' }),
    drawGroup(shoe, { transform: 'translate(236 424) rotate(1) scale(1.2)' }),
    drawSymmetric(
      200,
      repeatShape(5, (index) =>
        drawPath(
          `M${110 - index * 26} 0Q${100 - index * 26} 220 ${44 - index * 12} 330V600H-20V0Z`,
          { horizontal: ['#30040a', '#48060e', '#b01420'] },
        ),
      ),
    ),
    drawTitle(['The Red', 'Shoes'], 498, { font: 'DisplayItalic', size: 50, color: '#ffe8d8' }),
    drawCredit('Powell · Pressburger', 580, '#f08078'),
  ];
}
