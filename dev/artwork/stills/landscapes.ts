import { drawDistorted, drawGlow, drawLamp, drawNoise, drawParticles } from '../atmosphere';
import { createCamera, createRandom, createRidgePath, mixColors } from '../geometry';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawBirds, drawFigure, drawFoliage, drawGrass, drawTree } from '../silhouettes';

export function drawDesertRidge(): Markup {
  const dune = 'M-20 500Q240 440 470 372Q640 330 860 346Q1080 380 1300 470V740H-20Z';
  return [
    drawRect([0, 0, 1280, 460], ['#2a6484', '#8fb0ac', '#fbd79c', '#ffc078']),
    drawLamp(250, 230, 30, '#ffd08a'),
    drawPath(createRidgePath(4, 404, 16), ['#d49a7c', '#f4b878', '#f4b878']),
    drawPath('M-20 420Q120 400 330 460L900 420Q1130 370 1300 400V740H-20Z', ['#e8a05c', '#c86c34']),
    drawPath(dune, ['#ffc468', '#ec8c34', '#b8521c']),
    drawGroup(
      drawDistorted(
        repeatShape(46, (index) =>
          drawLine(`M-20 ${400 + index ** 1.55}q400-70 900-30`, '#9a4014', 0.6 + index / 22, {
            opacity: 0.22,
          }),
        ),
        [90, 40],
        26,
      ),
      { clip: dune },
    ),
    drawPath('M860 346C700 400 900 450 760 520S470 620 420 740H1300V470Q1080 380 860 346Z', [
      '#7a3428',
      '#42182a',
      '#24101e',
    ]),
    drawPath('M-20 620Q200 590 480 740H-20Z', ['#7c3018', '#3a1418']),
    drawNoise([0, 320, 1280, 130], '#ffe0a8', { featureSize: [300, 36], opacity: 0.4 }),
    drawFigure('camelRider', [530, 362, 64], '#2a1210'),
    drawFigure('camelRider', [612, 350, 66], '#2a1210'),
    drawFigure('camelRider', [730, 344, 70], '#2a1210'),
  ];
}

export function drawWheatField(): Markup {
  const random = createRandom(5);
  const wheatEars = repeatShape(70, () => {
    const grains = repeatShape(
      7,
      (index) => `M0 ${-index * 7}q-9-4-7-13q7 3 7 13q0-10 7-13q2 9-7 13Z`,
    );
    return drawGroup(
      [
        drawLine('M0 0Q-2 90-14 200', '#1e0e06', 2),
        drawPath(grains, ['#e89838', '#2c1408', '#1e0e06']),
      ],
      {
        transform: `translate(${random(0, 1280)} ${random(590, 720)}) rotate(${random(-6, 24)}) scale(${random(0.7, 1.25)})`,
      },
    );
  });
  return [
    drawRect([0, 0, 1280, 480], ['#2c3660', '#86607c', '#ec8c5c', '#ffd684']),
    drawNoise([0, 20, 1280, 330], '#ffb488', {
      featureSize: [520, 64],
      contrast: 4,
      seed: 9,
      opacity: 0.75,
    }),
    drawNoise([0, 170, 1280, 250], '#6a3c5c', {
      featureSize: [620, 34],
      contrast: 5,
      seed: 3,
      opacity: 0.6,
    }),
    drawLamp(430, 452, 30, '#ffa848'),
    drawPath('M-20 470Q400 474 700 452T1300 456V740H-20Z', ['#d88c30', '#7a3e14', '#241006']),
    drawPath('M850 450V376L890 334L930 376H990L1008 400V450ZM956 378V354h11v24Z', '#26141a'),
    drawLine('M1060 450L1074 340L1088 450M1065 414h18M1069 380h10', '#26141a', 2.5),
    repeatShape(12, (index) =>
      drawPath('M0 0L-4-25H4Z', '#26141a', {
        transform: `translate(1074 338) rotate(${index * 30})`,
      }),
    ),
    [870, 898, 960].map((x) => drawRect([x, 404, 11, 19], '#ffcc70')),
    drawGlow([430, 480, 520, 110], '#ffb850', 0.8),
    drawGrass([1280, 520, 40], 900, ['#f0b050', '#9a541800']),
    drawFigure('gown', [580, 580, 180], '#26120c', { rimColor: '#ffc878', facesLeft: true }),
    drawFigure('coatAndHat', [670, 580, 196], '#26120c', { rimColor: '#ffc878', facesLeft: true }),
    drawGrass([1280, 630, 100], 1100, ['#e8a040', '#6a3410', '#4a220a00']),
    wheatEars,
    drawBirds(720, 230, 9, '#3a2030'),
  ];
}

export function drawHilltopBanner(): Markup {
  const warriors = [
    [330, 452],
    [392, 440],
    [446, 433],
    [520, 426],
    [566, 424],
    [628, 423],
    [960, 456],
  ].map(([x = 0, y = 0], index) => [
    drawFigure(index % 3 === 1 ? 'walker' : 'coat', [x, y + 4, 104 + (index % 3) * 7], '#0a0a0a'),
    drawLine(
      index % 2 === 0 ? `M${x + 17} ${y}l7-150` : `M${x - 28} ${y - 40}l46-20`,
      '#0a0a0a',
      2.4,
    ),
    index % 3 === 0 ? drawPath(`M${x - 19} ${y - 91}l19-13l19 13Z`, '#0a0a0a') : '',
  ]);
  return [
    drawRect([0, 0, 1280, 560], ['#1a1b1c', '#6c6e6e', '#e6e4dc', '#b0aea8']),
    drawGlow([720, 330, 560, 280], '#fffdf4', 0.8),
    drawNoise([0, -200, 1280, 580], '#101112', {
      featureSize: [360, 150],
      contrast: 4.5,
      seed: 12,
    }),
    [560, 720, 860].map((x) =>
      drawPath(`M${x} 110h40l${(x - 500) / 2 + 70} 420h-130Z`, ['#fff0', '#fff6', '#fff0'], {
        blur: 14,
      }),
    ),
    drawPath(createRidgePath(14, 470, 26), ['#747574', '#aaa9a4']),
    warriors,
    drawLine('M706 430V190M706 202h62', '#0a0a0a', 4),
    drawPath('M710 204h56q4 44 20 76t10 76l-58 8q2-40-14-78t-14-82Z', ['#3a3a3a', '#141414']),
    drawDistorted(
      drawPath('M-40 560Q260 424 620 420T1320 550V760H-40Z', ['#1c1c1b', '#060606']),
      [4, 16],
      14,
    ),
    drawNoise([0, 470, 1280, 200], '#b8b6b0', { featureSize: [420, 70], opacity: 0.28 }),
    drawGrass([1280, 730, 170], 420, ['#8c8b86', '#0a0a0a', '#050505']),
  ];
}

export function drawMoonlitForest(): Markup {
  const random = createRandom(17);
  const layers = repeatShape(4, (layer, fraction) => {
    const color = mixColors('#3a8098', '#020c14', fraction ** 0.8);
    const groundY = 500 + layer * 50;
    const trees = repeatShape(10 - layer * 2, (index, position) => {
      const x = position * 1240 + random(-30, 70);
      const blocksClearing = layer > 1 && Math.abs(x - 640) < 170;
      return blocksClearing
        ? ''
        : drawTree([x, groundY + 20, 640 + layer * 260], color, layer * 20 + index);
    });
    return [
      drawGroup([trees, drawPath(createRidgePath(layer + 30, groundY, 11), color)], {
        blur: 2 - layer * 0.55,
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
    drawRect([0, 0, 1280, 720], ['#0c3450', '#3f8ca4', '#7cc0cc', '#3f8ca4']),
    drawLamp(720, 150, 46, '#9ad8f0'),
    layers,
    [330, 520, 760, 980].map((x) =>
      drawPath(`M720 150L${x} 680h90Z`, ['#d4f4ff55', '#d4f4ff00'], { blur: 10, blend: 'screen' }),
    ),
    drawGlow([660, 630, 240, 50], '#ffa040', 0.7),
    drawGlow([660, 570, 190], '#ff9a30', 0.6),
    drawFigure('child', [626, 646, 160], '#030a10', { rimColor: '#ffc070' }),
    drawLine('M650 576v12', '#030a10', 2),
    drawLamp(651, 594, 7, '#ffa030'),
    drawParticles([400, 400, 520, 230], 34, ['#ffe090'], 2.4),
    drawGrass([1280, 725, 100], 380, '#01070c'),
  ];
}

export function drawCanopyLight(): Markup {
  const random = createRandom(8);
  const foliage = ['#d4e86c', '#8cc040', '#3f8430', '#17461f'].map((color, layer) => {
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
    return drawGroup(clusters, { blur: layer === 2 ? 1.2 : 2.6, opacity: 0.92 });
  });
  return [
    drawRect([0, 0, 1280, 720], { radial: ['#ffffe8', '#d8f0dc', '#90c4b8'] }),
    foliage.slice(0, 2),
    drawGroup(drawTree([130, 860, 1150], '#1c2612', 3), { transform: 'rotate(32 130 860)' }),
    drawGroup(drawTree([1260, 860, 800], '#2a3a18', 8), { transform: 'rotate(-24 1260 860)' }),
    foliage.slice(2),
    repeatShape(14, (index) =>
      drawPath('M0 0L-26 760H26Z', ['#fffbd088', '#fffbd000'], {
        transform: `translate(760 270) rotate(${index * 26 + random(-9, 9)})`,
        blur: 7,
        blend: 'screen',
      }),
    ),
    drawLamp(760, 270, 30, '#fff0a0'),
    drawGroup(drawParticles([200, 100, 900, 560], 18, ['#f8ffb8'], 24), {
      opacity: 0.35,
      blur: 2,
      blend: 'screen',
    }),
  ];
}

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
