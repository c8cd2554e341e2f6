import { drawLamp, drawParticles } from '../atmosphere';
import { createRandom } from '../geometry';
import { drawGroup, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFoliage, drawTree } from '../silhouettes';

export function drawCanopyLight(): Markup {
  const random = createRandom(8);
  const foliage = ['#b8cc50', '#5c9030', '#245824', '#0a2412'].map((color, layer) => {
    const clusters = repeatShape(30 - layer * 3, () => {
      const angle = random(0, 6.28);
      const distance = random(130 + layer * 80, 560 + layer * 50);
      return drawFoliage(
        [760 + Math.cos(angle) * distance * 1.25, 270 + Math.sin(angle) * distance * 0.8, 120],
        130 - layer * 22,
        15 + layer * 8,
        color,
      );
    });
    return drawGroup(clusters, { blur: layer === 2 ? 1.8 : 4, opacity: 0.92 });
  });
  return [
    drawRect([0, 0, 1280, 720], { radial: ['#fff4c0', '#8cb468', '#1c4830'] }),
    foliage.slice(0, 2),
    drawGroup(drawTree([130, 860, 1150], '#1c2612', 3), { transform: 'rotate(32 130 860)' }),
    drawGroup(drawTree([1260, 860, 800], '#2a3a18', 8), { transform: 'rotate(-24 1260 860)' }),
    foliage.slice(2),
    repeatShape(14, (index) =>
      drawPath('M0 0L-26 760H26Z', ['#ffeeb066', '#fffbd000'], {
        transform: `translate(760 270) rotate(${index * 26 + random(-9, 9)})`,
        blur: 7,
        blend: 'screen',
      }),
    ),
    drawLamp(760, 270, 30, '#ffd870'),
    drawGroup(drawParticles([200, 100, 900, 560], 18, ['#f8ffb8'], 24), {
      opacity: 0.35,
      blur: 2,
      blend: 'screen',
    }),
  ];
}
