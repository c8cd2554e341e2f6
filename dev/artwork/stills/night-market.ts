import { drawGlow, drawParticles } from '../atmosphere';
import { createRandom, getCyclicColor } from '../geometry';
import { drawGroup, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';

export function drawNightMarket(): Markup {
  const random = createRandom(21);
  const colors = ['#2ee6a8', '#ffc340', '#18a8e8', '#ff4a3c', '#c8ff9a'];
  const streaks = repeatShape(190, (index) => {
    const color = getCyclicColor(colors, index);
    const y = random(20, 660);
    return drawRect(
      [random(-200, 1200), y, random(120, 460), random(2, 26)],
      { horizontal: [`${color}00`, color, `${color}00`] },
      { opacity: random(0.2, 0.8), blend: 'screen', blur: random(1, 7) },
    );
  });
  const passersBy = [90, 260, 390, 930, 1090, 1220].map((x, index) =>
    repeatShape(7, (step) =>
      drawGroup(
        drawFigure('walker', [x + step * 13 - 40, 780, 470 + (index % 3) * 45], '#03161a', {
          facesLeft: index % 2 === 0,
        }),
        { opacity: 0.17, blur: 4 },
      ),
    ),
  );
  return [
    drawRect([0, 0, 1280, 720], ['#04262c', '#0a5a54', '#031418']),
    drawGroup(streaks, { transform: 'rotate(-4 640 360)' }),
    drawGroup(drawParticles([0, 30, 1280, 380], 44, colors, 36), {
      blend: 'screen',
      opacity: 0.6,
      blur: 1.5,
    }),
    drawGlow([660, 420, 460, 380], '#ffe08a', 0.8),
    passersBy,
    drawFigure('coat', [586, 760, 500], '#031014', { rimColor: '#7affd4' }),
    drawFigure('dress', [730, 760, 465], '#12080c', { facesLeft: true, rimColor: '#ffc860' }),
  ];
}
