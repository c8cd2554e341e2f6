import { drawGlow, drawParticles } from '../atmosphere';
import { createRidgePath } from '../geometry';
import {
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawSymmetric,
  type Markup,
  repeatShape,
} from '../shapes';
import { drawFigure } from '../silhouettes';

export function drawHotelFacade(): Markup {
  const drawWindow = (x: number, y: number, isLit: boolean) => [
    drawPath(`M${x - 3} ${y + 43}v-31a15 15 0 0 1 30 0v31Z`, '#fff0ea'),
    drawPath(
      `M${x} ${y + 40}v-28a12 12 0 0 1 24 0v28Z`,
      isLit ? ['#fff0b8', '#ffb458'] : ['#50406e', '#8a6a96'],
    ),
    drawLine(`M${x + 12} ${y}v40M${x} ${y + 16}h24M${x - 5} ${y + 44}h34`, '#fff0ea', 2),
  ];
  const wing = [
    drawRect([270, 330, 372, 280], ['#f2a0ac', '#dc7890']),
    drawPath('M262 332L292 276H642V332Z', ['#f4ecfa', '#5c6498', '#44487c']),
    drawRect([200, 290, 104, 320], { horizontal: ['#d8708c', '#f8b4b8', '#e88c9e'] }),
    drawPath('M188 292Q240 240 252 170Q264 240 316 292Z', ['#f4ecfa', '#5c6498', '#44487c']),
    drawLine('M252 172V138', '#44487c', 2),
    drawPath('M252 138l-28 8l28 8Z', '#c42c48'),
    drawRect([526, 260, 14, 350], '#a84c7055'),
    drawRect([540, 240, 101, 370], ['#fcc4c4', '#ec94a4']),
    drawPath('M526 242Q570 228 578 180Q590 130 641 118V242Z', ['#f4ecfa', '#5c6498', '#44487c']),
    [334, 400, 466, 532].map((y) => drawRect([198, y, 443, 5], '#fff0ea')),
    repeatShape(16, (index) =>
      drawWindow(324 + (index % 4) * 52, 348 + Math.floor(index / 4) * 66, index % 3 === 1),
    ),
    repeatShape(4, (row) => [
      drawWindow(240, 348 + row * 66, row !== 1),
      drawWindow(566, 282 + row * 66, true),
    ]),
    [340, 410, 480].map((x) => drawEllipse([x, 308, 8, 10], '#ffe0a0')),
  ];
  const pines = repeatShape(9, (index) =>
    repeatShape(6, (tier) =>
      drawPath(
        `M${index * 24 - 10} ${400 + (index % 3) * 34 + index * 7 + tier * 24}l${12 + tier * 5} 46h${-24 - tier * 10}Z`,
        ['#d8d0f0', '#38386a', '#2a2a56'],
      ),
    ),
  );
  return [
    drawRect([0, 0, 1280, 720], ['#5a5c9e', '#d898bc', '#ffd8c8', '#ffd8c8']),
    drawPath(createRidgePath(5, 250, 62), ['#fbe4ec', '#a88cc0', '#a88cc0'], { opacity: 0.75 }),
    drawPath(createRidgePath(11, 400, 48), ['#8a78b0', '#e0b4cc']),
    drawRect([0, 600, 1280, 120], ['#fbe8f0', '#b4a4d4']),
    drawSymmetric(640, [wing, pines]),
    repeatShape(3, (row) => drawWindow(628, 282 + row * 66, true)),
    drawEllipse([640, 200, 22], '#fff4dc'),
    drawLine('M640 185v15l10 6M640 120V84', '#44487c', 3),
    drawPath('M610 610V548h60V610Z', ['#ffb458', '#fff0b8']),
    drawPath('M588 552q52-64 104 0Z', '#b82444'),
    drawPath('M610 610H670L730 720H550Z', ['#d83c54', '#8c1c3c']),
    drawGlow([640, 590, 200, 90], '#ffc070', 0.55),
    drawFigure('walker', [820, 672, 62], '#2c2450', { facesLeft: true }),
    drawParticles([0, 0, 1280, 720], 260, ['#fff'], 2.6),
  ];
}
