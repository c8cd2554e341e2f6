import {
  drawDistorted,
  drawGlow,
  drawLamp,
  drawNoise,
  drawParticles,
  drawReflection,
} from '../atmosphere';
import { createRandom, mixColors } from '../geometry';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  type Markup,
  repeatShape,
} from '../shapes';
import { drawBirds, drawFigure, drawFoliage, drawGrass, drawTree } from '../silhouettes';
import { drawCredit, drawTitle } from './lettering';

export function drawPerfectDaysPoster(): Markup {
  const random = createRandom(4);
  const crown = ['#c4dc6c', '#7cb048', '#3c7c3c', '#1c5030'].map((color, layer) =>
    repeatShape(9 - layer, () =>
      drawFoliage([random(50, 350), random(50, 250), 78], 190 - layer * 30, 11, color),
    ),
  );
  return [
    drawRect([0, 0, 400, 600], ['#cfe8dc', '#fbf4d4', '#f6ecc8']),
    crown.slice(0, 2),
    drawTree([216, 440, 400], '#26301c', 3),
    crown.slice(2),
    drawLamp(132, 150, 9, '#fff0a0'),
    [60, 150, 260].map((x) =>
      drawPath(`M132 150L${x} 440h40Z`, ['#fffbd0aa', '#fffbd000'], { blur: 4 }),
    ),
    drawPath('M0 440Q200 424 400 440V600H0Z', ['#2c6438', '#123424']),
    drawFigure('coat', [130, 436, 84], '#17407c'),
    drawTitle(['Perfect', 'Days'], 492, { font: 'Display', size: 54, color: '#fbf4d4' }),
    drawCredit('Wim Wenders', 582, '#c4dc6c'),
  ];
}

export function drawParisTexasPoster(): Markup {
  return [
    drawRect([0, 0, 400, 410], ['#0c6478', '#48a8a0', '#f8d890', '#f8683c']),
    drawNoise([0, 190, 400, 190], '#fff0c8', { featureSize: [260, 30], opacity: 0.7 }),
    drawEllipse([200, 392, 54], '#fff4cc', { blur: 1 }),
    drawPath(
      'M0 402V372l30-4l8-30h52l10 34l40 24H270l30-18l6-40h30l6 26h20l8 22l30 6v30Z',
      '#8c3430',
    ),
    drawRect([0, 398, 400, 202], ['#c85c2c', '#5c2018']),
    drawNoise([0, 390, 400, 260], '#2c2410', { featureSize: [22, 6], contrast: 7, opacity: 0.5 }),
    drawPath('M196 398h8L370 600H30Z', ['#7c4848', '#1c1820']),
    drawPath(
      'M200 408l1 14h-2ZM199 436h2l1 24h-4ZM197 482h6l1 40h-8ZM195 550h10l2 50h-14Z',
      '#ffd060',
    ),
    drawFigure('walker', [160, 530, 128], '#1c1014', { rimColor: '#ffc070' }),
    drawTitle(['PARIS,', 'TEXAS'], 124, {
      font: 'SansBlack',
      size: 82,
      color: '#fff4dc',
      tracking: 2,
    }),
    drawCredit('Wim Wenders', 44, '#d4f4e4'),
  ];
}

export function drawPortraitOfALadyOnFirePoster(): Markup {
  const flame =
    'M200 400C90 400 74 300 124 222Q128 262 150 268C136 180 190 130 204 44C232 130 280 160 270 250Q290 238 292 210C336 300 306 400 200 400Z';
  return [
    drawRect([0, 0, 400, 600], ['#06202c', '#0c4450', '#04161c']),
    drawNoise([0, 330, 400, 130], '#70b8bc', { featureSize: [90, 6], opacity: 0.4 }),
    drawGlow([200, 290, 260, 300], '#f86820', 0.55),
    drawDistorted(drawPath(flame, ['#e83c14', '#ff8c24', '#ffe49c']), [30, 70], 20),
    drawParticles([90, 30, 220, 200], 30, ['#ffc060'], 2),
    drawFigure('gown', [206, 404, 214], '#06241f'),
    drawTitle(['Portrait of a', 'Lady on Fire'], 476, {
      font: 'Prose',
      size: 52,
      color: '#fdeed4',
    }),
    drawCredit('Céline Sciamma', 572, '#f8a050'),
  ];
}

export function drawAftersunPoster(): Markup {
  const gliders = [
    [96, 226, 1],
    [300, 190, 0.7],
    [246, 272, 0.45],
  ].map(([x, y, scale]) =>
    drawGroup(
      [
        drawPath('M-30 0Q0-30 30 0Q0-14-30 0Z', '#e8442c'),
        drawLine('M-28 0L0 36L28 0M0-8V36', '#fff', 0.7),
        drawEllipse([0, 38, 2.5, 4], '#16305c'),
      ],
      { transform: `translate(${x} ${y}) rotate(-12) scale(${scale})` },
    ),
  );
  const figures = [
    drawFigure('coat', [178, 524, 164], '#10244c'),
    drawFigure('child', [222, 524, 112], '#10244c'),
  ];
  return [
    drawRect([0, 0, 400, 400], ['#1c68b4', '#78b8dc', '#ffd8b0']),
    drawGlow([200, 400, 260, 170], '#ffe0a0'),
    gliders,
    drawRect([0, 398, 400, 202], ['#40b4c0', '#1470a4', '#0c3c78']),
    drawGlow([200, 440, 110, 170], '#ffe8c0', 0.9),
    drawNoise([0, 380, 400, 280], '#0c508c', { featureSize: [50, 5], contrast: 6, opacity: 0.6 }),
    drawReflection(figures, 523, 0.6, 14),
    figures,
    drawTitle(['aftersun'], 128, { font: 'Typewriter', size: 70, color: '#fff8e4', tracking: -2 }),
    drawCredit('Charlotte Wells', 54, '#dcf0ff'),
  ];
}

export function drawDaysOfHeavenPoster(): Markup {
  const wheat = repeatShape(9, (index) => {
    const grains = repeatShape(
      8,
      (row) => `M0 ${-row * 13}q-16-6-13-23q13 5 13 23q0-18 13-23q3 17-13 23Z`,
    );
    return drawGroup([drawLine('M0 0V260', '#2c1408', 3), drawPath(grains, '#2c1408')], {
      transform: `rotate(${(index - 4) * 8} 200 620) translate(200 ${400 + (index % 2) * 56})`,
    });
  });
  return [
    drawRect([0, 0, 400, 600], ['#5c2c3c', '#d8642c', '#ffc458', '#c8701c']),
    drawEllipse([200, 360, 136], ['#fff4c4', '#ffc458']),
    drawNoise([0, 200, 400, 220], '#d8642c', { featureSize: [320, 20], contrast: 5, opacity: 0.6 }),
    drawBirds(210, 246, 12, '#4c2014'),
    wheat,
    drawGrass([400, 604, 130], 240, '#2c1408'),
    drawTitle(['Days of', 'Heaven'], 118, { font: 'Display', size: 66, color: '#fff0cc' }),
    drawCredit('Terrence Malick', 44, '#ffc890'),
  ];
}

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

export function drawLawrenceOfArabiaPoster(): Markup {
  return [
    drawRect([0, 0, 400, 600], ['#f8e4b4', '#fcc068', '#f08030', '#f08030']),
    drawEllipse([200, 226, 116], ['#fffbe8', '#ffe4a0']),
    drawPath('M0 340Q90 290 200 330T400 300V600H0Z', ['#e88c3c', '#c85420']),
    drawPath('M0 390Q120 318 220 316Q320 326 400 380V600H0Z', ['#d8601c', '#a83814']),
    drawPath('M220 316C150 370 260 390 150 430T0 470V600H400V380Q320 326 220 316Z', [
      '#6c2018',
      '#2c0e14',
    ]),
    drawFigure('camelRider', [200, 320, 122], '#2c0e14'),
    drawTitle(['LAWRENCE', 'OF ARABIA'], 496, {
      font: 'Display',
      size: 46,
      color: '#fce4b0',
      tracking: 3,
    }),
    drawCredit('David Lean', 576, '#f09848'),
  ];
}

export function drawStalkerPoster(): Markup {
  const doorways = repeatShape(6, (index, fraction) => {
    const scale = 0.72 ** index;
    return drawRect(
      [200 - 200 * scale, 330 - 400 * scale, 400 * scale, 70 + 400 * scale],
      [
        mixColors('#141408', '#c8dc98', fraction ** 1.3),
        mixColors('#2c2810', '#f4fcd4', fraction ** 1.3),
      ],
    );
  });
  const room = [
    doorways,
    drawNoise([0, -100, 400, 560], '#0c1408', { featureSize: [26, 130], opacity: 0.4 }),
    drawGlow([200, 330, 170, 220], '#d4f0a0', 0.6),
    [
      drawFigure('coat', [200, 402, 96], '#0c0e06'),
      drawFigure('walker', [136, 402, 112], '#0c0e06'),
      drawFigure('coatAndHat', [270, 402, 116], '#0c0e06'),
    ],
  ];
  return [
    room,
    drawRect([0, 400, 400, 200], '#0c1008'),
    drawReflection(room, 400, 0.6, 22),
    drawRect([0, 430, 400, 170], ['#0c100800', '#0c1008dd', '#0c1008']),
    drawTitle(['STALKER'], 536, { font: 'Typewriter', size: 64, color: '#e4ecc0', tracking: 6 }),
    drawCredit('Andrei Tarkovsky', 570, '#a0b070'),
  ];
}
