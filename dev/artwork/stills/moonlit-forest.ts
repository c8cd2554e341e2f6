import { drawGlow, drawLamp, drawNoise, drawParticles } from '../atmosphere';
import { createRandom, createRidgePath, mixColors } from '../geometry';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure, drawGrass, drawTree } from '../silhouettes';

/** Draws a tapering trunk that leaves the top of the frame, with roots and side branches. */
function drawTrunk(x: number, groundY: number, width: number, color: string): Markup {
  const random = createRandom(Math.round(x));
  const lean = random(-60, 60);
  const sway = random(-40, 40);
  const left = `M${x - width * 1.5} ${groundY}q${width} ${-width * 0.3} ${width} ${-width * 2}`;
  const top = `Q${x + sway - width / 2} 220 ${x + lean - width * 0.3} -40h${width * 0.6}`;
  const right = `Q${x + sway + width / 2} 220 ${x + width / 2} ${groundY - width * 2}q0 ${width * 1.7} ${width} ${width * 2}Z`;
  const branches = repeatShape(2, (index) =>
    drawGroup(drawTree([0, 0, 150 + width * 3.4], color, Math.round(x) + index), {
      transform: `translate(${x + (sway + lean) * 0.42} ${random(130, 250)}) rotate(${index === 0 ? -52 : 48})`,
    }),
  );
  return [drawPath(left + top + right, color), branches];
}

/** From the farthest layer to the nearest. */
const TRUNK_LAYERS = [
  { width: 14, positions: [40, 150, 260, 350, 440, 540, 830, 910, 1010, 1120, 1230] },
  { width: 26, positions: [110, 300, 480, 880, 1060, 1200] },
  { width: 46, positions: [20, 380, 970] },
  { width: 84, positions: [190, 1150] },
];

export function drawMoonlitForest(): Markup {
  const layers = TRUNK_LAYERS.map(({ width, positions }, layer) => {
    const color = mixColors('#3a8098', '#020c14', (layer / 3) ** 0.8);
    const groundY = 490 + layer * 52;
    const trunks = positions.map((x) => drawTrunk(x, groundY + 18, width, color));
    return [
      drawGroup([trunks, drawPath(createRidgePath(layer + 30, groundY, 9), color)], {
        blur: 2 - layer * 0.5,
      }),
      drawNoise([0, groundY - 170, 1280, 260], '#7cc4d4', {
        featureSize: [380, 100],
        contrast: 2,
        opacity: 0.55 - layer * 0.15,
        seed: layer,
      }),
    ];
  });
  return [
    drawRect([0, 0, 1280, 720], ['#0a2c48', '#2f7490', '#7cc0cc', '#3f8ca4']),
    drawLamp(690, 170, 42, '#7cc4e8'),
    layers,
    [330, 520, 760, 980].map((x) =>
      drawPath(`M690 170L${x} 680h90Z`, ['#d4f4ff55', '#d4f4ff00'], { blur: 10, blend: 'screen' }),
    ),
    drawGlow([660, 640, 240, 50], '#ffa040', 0.8),
    drawGlow([660, 580, 190], '#ff9a30', 0.7),
    drawFigure('girl', [626, 652, 160], '#030a10', { rimColor: '#ffc070' }),
    drawLine('M650 582v12', '#030a10', 2),
    drawLamp(651, 600, 7, '#ffa030'),
    drawParticles([400, 400, 520, 230], 34, ['#ffe090'], 2.4),
    drawGrass([1280, 725, 100], 380, '#01070c'),
  ];
}
