import { drawGlow, drawNoise, drawParticles, drawRain, drawReflection } from '../atmosphere';
import { createRandom, getCyclicColor, mixColors } from '../geometry';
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
import { drawFigure } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawInTheMoodForLovePoster(): Markup {
  return [
    drawRect([0, 0, 400, 600], ['#3c040a', '#b0141a', '#5c060c', '#1c0204']),
    drawNoise([0, -200, 400, 900], '#1c0204', { featureSize: [16, 900], opacity: 0.55 }),
    [70, 214].map((x) => [
      drawGlow([x + 58, 250, 170, 230], '#ff6a28', 0.5),
      drawPath(`M${x} 400V140a58 58 0 0 1 116 0V400Z`, ['#ffd98a', '#ff9a3c', '#e8481c']),
      drawPath(`M${x} 400h116l${x - 110} 90h-170Z`, ['#e8481c88', '#e8481c00']),
    ]),
    drawFigure('dress', [140, 402, 228], '#240306'),
    drawFigure('coat', [264, 402, 246], '#240306'),
    drawTitle(['In the Mood', 'for Love'], 480, {
      font: 'DisplayItalic',
      size: 52,
      color: '#ffe6bc',
    }),
    drawCredit('Wong Kar-wai', 572, '#f0a070'),
  ];
}

export function drawChungkingExpressPoster(): Markup {
  const random = createRandom(3);
  const streaks = repeatShape(70, (index) => {
    const color = getCyclicColor(['#20e0b0', '#18a0f0', '#ffc838', '#20e0b0', '#ff5040'], index);
    return drawRect(
      [random(-60, 440), random(-150, 480), random(3, 22), random(140, 380)],
      [`${color}00`, color, `${color}00`],
      { opacity: random(0.2, 0.7), blur: random(0.5, 4), blend: 'screen' },
    );
  });
  return [
    drawRect([0, 0, 400, 600], ['#04283c', '#065058', '#03141c']),
    drawGroup(streaks, { transform: 'rotate(12 200 300)' }),
    drawEllipse([200, 240, 146], '#04202c', { opacity: 0.88 }),
    repeatShape(12, (index) =>
      drawLine('M0-138v10', '#ffe070', 3, {
        transform: `translate(200 240) rotate(${index * 30})`,
      }),
    ),
    drawTitle(['重庆', '森林'], 228, { font: 'Display', size: 88, color: '#ffe070', tracking: 4 }),
    drawRect([0, 440, 400, 160], ['#03141c00', '#03141c', '#03141c']),
    drawFigure('walker', [120, 522, 112], '#02090e', { facesLeft: true, rimColor: '#7affd4' }),
    drawFigure('dress', [276, 522, 106], '#02090e', { rimColor: '#ffe070' }),
    drawTitle(['CHUNGKING EXPRESS'], 564, {
      font: 'SansBlack',
      size: 24,
      color: '#e8fff4',
      tracking: 2,
    }),
  ];
}

export function drawTheThirdManPoster(): Markup {
  const cabins = repeatShape(16, (index) => {
    const [x, y] = [200 + Math.cos(index * 0.3927) * 150, 210 + Math.sin(index * 0.3927) * 150];
    return [
      drawLine(`M200 210L${x} ${y}`, '#16140f', 1.4),
      drawRect([x - 13, y, 26, 17], index === 13 ? '#c8321e' : '#16140f'),
      drawRect([x - 9, y + 4, 18, 5], '#efe4c8'),
    ];
  });
  const ground = 'M0 430L400 380V600H0Z';
  return [
    drawRect([0, 0, 400, 600], ['#8c8672', '#efe4c8', '#efe4c8']),
    drawNoise([0, -40, 400, 380], '#4a463a', { featureSize: [200, 70], opacity: 0.5 }),
    drawGroup(
      [
        drawLine('M50 210a150 150 0 1 1 0 1M68 210a132 132 0 1 1 0 1', '#16140f', 3),
        cabins,
        drawLine('M130 450L200 210L270 450', '#16140f', 7),
      ],
      { transform: 'rotate(-7 200 300)' },
    ),
    drawPath(ground, '#16140f'),
    drawFigure('walkerInHat', [322, 393, 92], '#16140f'),
    drawGroup(
      drawTitle(['THE THIRD', 'MAN'], 478, { font: 'SansBlack', size: 58, color: '#efe4c8' }),
      { transform: 'rotate(-7 200 490)' },
    ),
    drawCredit('Carol Reed', 576, '#e0563c'),
  ];
}

export function drawAmeliePoster(): Markup {
  const random = createRandom(6);
  const houses = repeatShape(3, (layer, fraction) =>
    repeatShape(6, (index) => {
      const [x, y] = [index * 76 - 30 * layer, 380 + layer * 62 + random(-22, 22)];
      return [
        drawPath(
          `M${x} 600V${y}l12-26h8v-14h9v14h35l12 26V600Z`,
          mixColors('#2f7a3c', '#06200f', fraction),
        ),
        repeatShape(6, (cell) =>
          drawRect(
            [x + 13 + (cell % 3) * 20, y + 8 + Math.floor(cell / 3) * 26, 9, 15],
            '#ffd25c',
            { opacity: random(0, 1) > 0.55 ? 1 : 0.12 },
          ),
        ),
      ];
    }),
  );
  return [
    drawRect([0, 0, 400, 600], ['#0a3c22', '#3f8c3c', '#f0d05c', '#f0d05c']),
    drawParticles([0, 0, 400, 240], 40, ['#fff0a8'], 1.6),
    drawPath(
      'M60 400V330h14q0-30 16-38q16 8 16 38h6q-4-66 28-84v-18h4v18q32 18 28 84h6q0-30 16-38q16 8 16 38h14V400Z',
      ['#fff4c8', '#b8c468'],
    ),
    houses,
    drawLine('M300 292q-12 30 0 50t-6 50', '#fff4c8', 1.2),
    drawEllipse([300, 256, 31, 37], { radial: ['#ff5a3c', '#d81c1c'] }),
    drawEllipse([289, 241, 6, 10], '#fff', { opacity: 0.5, blur: 2 }),
    drawTitle(['Amélie'], 150, { font: 'DisplayItalic', size: 98, color: '#ffe27a' }),
    drawCredit('Jean-Pierre Jeunet', 56, '#d8eca8'),
  ];
}

export function drawBladeRunnerPoster(): Markup {
  const random = createRandom(2);
  const towers = repeatShape(3, (layer, fraction) =>
    repeatShape(7, (index) => {
      const x = index * 62 - layer * 16;
      const y = 330 + layer * 60 - Math.abs(index - 3) * 44 + random(-24, 24);
      return [
        drawPath(`M${x} 600V${y}h12v-14h32v14h12V600Z`, mixColors('#6a2c6c', '#060716', fraction)),
        repeatShape(34, () =>
          drawRect(
            [x + 4 + Math.floor(random(0, 8)) * 6, y + 8 + Math.floor(random(0, 20)) * 8, 3, 2],
            layer === 1 ? '#6cecff' : '#ffc078',
            { opacity: random(0.2, 1) },
          ),
        ),
      ];
    }),
  );
  return [
    drawRect([0, 0, 400, 600], ['#080a28', '#5a1858', '#ff6a48', '#ff6a48']),
    drawEllipse([200, 240, 104], ['#ffd88a', '#ff4478']),
    drawNoise([0, 130, 400, 220], '#4a1450', { featureSize: [300, 18], contrast: 6, opacity: 0.8 }),
    ['M120 420L10 0H80Z', 'M290 420L330 0H400Z'].map((beam) =>
      drawPath(beam, ['#6cecff00', '#6cecff88'], { blur: 3 }),
    ),
    towers,
    drawRect([0, 400, 400, 200], ['#06071600', '#060716', '#060716']),
    drawRain([0, -30, 420, 520], 150, '#c8f4ff'),
    drawTitle(['BLADE', 'RUNNER'], 498, { font: 'Sans', size: 48, color: '#8cf2ff', tracking: 14 }),
    drawCredit('Ridley Scott', 578, '#ff7a98'),
  ];
}

export function drawParasitePoster(): Markup {
  const stairs = repeatShape(14, () => 'h-22v19');
  return [
    drawRect([0, 0, 400, 600], ['#e8ecd4', '#a8c0a0', '#3c6460', '#0c2024']),
    drawEllipse([96, 190, 44], '#fffbe4', { blur: 1 }),
    drawRain([0, 220, 400, 300], 130, '#fff'),
    drawPath(`M400 230H308${stairs}V600H400Z`, ['#1c302c', '#081214']),
    drawRect([268, 166, 132, 9], '#12201e'),
    drawRect([312, 175, 88, 55], ['#fff0b8', '#f0b850']),
    drawLine('M312 175v55M356 175v55', '#12201e', 3),
    drawFigure('dress', [380, 230, 42], '#12201e'),
    [
      [253, 287],
      [209, 325],
      [143, 382],
      [99, 420],
    ].map(([x = 0, y = 0]) => drawFigure('walker', [x, y, 58], '#0c1818')),
    drawGlow([300, 452, 110, 60], '#e84a28', 0.6),
    drawRect([262, 440, 80, 22], ['#ffb060', '#d8401c']),
    drawLine('M278 440v22m16 0v-22m16 0v22m16 0v-22', '#081214', 3),
    drawTitle(['PARASITE'], 544, { font: 'Display', size: 58, color: '#f0f0dc', tracking: 4 }),
    drawCredit('Bong Joon Ho', 574, '#8cb0a0'),
  ];
}

export function drawPastLivesPoster(): Markup {
  const random = createRandom(14);
  const skyline = repeatShape(22, (index) => {
    const height = random(20, 70) + 70 * Math.sin(index / 6.7) ** 4;
    return drawRect([index * 19 - 6, 400 - height, 20, height], ['#5a6c9c', '#8c8cb0']);
  });
  const sky = [
    drawRect([0, 0, 400, 400], ['#34548c', '#90a4c8', '#ffd0b0']),
    drawEllipse([200, 300, 84], ['#fff4dc', '#ffb898']),
    skyline,
  ];
  return [
    sky,
    drawRect([0, 400, 400, 200], ['#b098b0', '#1c2c58']),
    drawReflection(sky, 400, 0.5, 18),
    drawLine(
      `M0 498H400M0 524H400${repeatShape(11, (index) => `M${index * 40} 498v60`)}`,
      '#121a38',
      2.5,
    ),
    drawRect([0, 552, 400, 48], '#121a38'),
    drawFigure('coat', [138, 554, 140], '#121a38'),
    drawFigure('dress', [262, 554, 130], '#121a38'),
    drawTitle(['Past Lives'], 136, { font: 'Prose', size: 68, color: '#fff8ec' }),
    drawCredit('Celine Song', 58, '#dce4f8'),
  ];
}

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
    drawGroup(shoe, { transform: 'translate(176 420) rotate(3) scale(-1.2 1.2)' }),
    drawGroup(shoe, { transform: 'translate(226 424) rotate(-2) scale(1.2)' }),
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
