import {
  drawDistorted,
  drawGlow,
  drawLamp,
  drawNoise,
  drawParticles,
  drawReflection,
} from '../atmosphere';
import { createCamera, createRidgePath, mixColors } from '../geometry';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawBirds, drawCastShadow, drawFigure, drawFoliage } from '../silhouettes';

export function drawHarbourFog(): Markup {
  const { projectPoint, projectPath } = createCamera(760, 400);
  const ferry = [
    drawPath(
      'M850 410H1200L1180 452H880ZM900 410V372H940V342H1110V372H1160V410ZM1030 342l5-48h30l3 48Z',
      '#1d4452',
    ),
    drawLine('M965 342V262', '#1d4452', 3),
    repeatShape(12, (index) => [
      drawGlow([920 + index * 20, 390, 24], '#ffc070', 0.5),
      drawRect([915 + index * 20, 384, 9, 11], '#ffdca0'),
    ]),
    repeatShape(6, (index) => drawRect([956 + index * 24, 352, 13, 9], '#ffe6b8')),
    drawLamp(965, 262, 3, '#ff5a44'),
  ];
  const lamps = [34, 22, 14.5, 9.5, 6.2, 4].map((depth) => {
    const { x, y, scale } = projectPoint([-3.1, -1.75, depth]);
    const baseY = y + scale * 3.3;
    const color = mixColors('#06141c', '#4a7884', depth / 40);
    return [
      drawPath(
        `M${x} ${y}L${x + scale * 1.3} ${baseY}H${x - scale * 1.3}Z`,
        ['#ffc47870', '#ffc47800'],
        { blur: scale / 10, blend: 'screen' },
      ),
      drawGlow([x + scale * 0.5, baseY, scale * 1.8, scale * 0.36], '#ffb060', 0.7),
      drawLine(`M${x} ${baseY}V${y + scale * 0.16}`, color, scale * 0.06),
      drawLamp(x, y, scale * 0.115, '#ffb45c'),
      drawPath(
        `M${x - scale * 0.2} ${y - scale * 0.08}h${scale * 0.4}L${x} ${y - scale * 0.26}Z`,
        color,
      ),
    ];
  });
  return [
    drawRect([0, 0, 1280, 720], ['#0a2030', '#27566a', '#5f919a', '#173846', '#07161e']),
    drawNoise([0, 420, 1280, 340], '#7fb0b8', { featureSize: [120, 7], opacity: 0.3 }),
    drawReflection(ferry, 452, 0.6),
    drawGroup(ferry, { blur: 1.4 }),
    drawPath(projectPath([-3.4, 1.55, 50], [0.1, 1.55, 50], [0.1, 1.55, 2], [-3.4, 1.55, 2]), [
      '#52808a',
      '#10242c',
      '#060e14',
      '#060e14',
    ]),
    repeatShape(30, (index) =>
      drawLine(
        projectPath([-3.4, 1.55, 3 * 1.06 ** index], [0.1, 1.55, 3 * 1.06 ** index]),
        '#02080c',
        1.5,
        { opacity: 0.5 - index / 70 },
      ),
    ),
    [3.8, 5.2, 7.4, 11, 17].map((depth) =>
      drawLine(
        projectPath([0.1, 1.6, depth], [0.1, 1.1, depth]),
        mixColors('#06141c', '#4a7884', depth / 26),
        90 / depth,
      ),
    ),
    drawNoise([0, 180, 1280, 380], '#9cc4c8', {
      featureSize: [420, 120],
      opacity: 0.5,
      contrast: 2,
    }),
    lamps,
    drawFigure('coat', [610, 552, 170], '#07141a', { facesLeft: true, rimColor: '#ffc98a' }),
    drawBirds(980, 170, 5, '#0e2a38'),
  ];
}

export function drawWaterTrain(): Markup {
  const sky = [
    drawRect([0, 0, 1280, 440], ['#3f86bc', '#8cc0dc', '#f6d4cc', '#ffe6bc']),
    drawGlow([330, 400, 420, 220], '#fff0c0', 0.7),
    drawNoise([0, 60, 1280, 380], '#c898bc', {
      featureSize: [330, 120],
      contrast: 9,
      seed: 14,
      opacity: 0.7,
    }),
    drawGroup(
      drawNoise([0, 60, 1280, 380], '#fff4e6', { featureSize: [330, 120], contrast: 6, seed: 14 }),
      { transform: 'translate(0 -12)' },
    ),
  ];
  const train = [
    [560, 742].map((x) => [
      drawPath(`M${x} 434v-48q0-12 14-12h148q14 0 14 12v48Z`, [
        '#3c3448',
        '#f4dcb0',
        '#f4dcb0',
        '#a83a34',
        '#7c2828',
      ]),
      repeatShape(7, (index) =>
        drawRect([x + 10 + index * 23, 390, 17, 17], index % 3 === 1 ? '#ffd070' : '#3e5c78'),
      ),
      drawRect([x + 8, 433, 160, 7], '#2a2838'),
    ]),
    drawLine(
      'M620 374l16-14l-16-12M0 346Q90 356 180 342Q340 358 500 342Q720 356 980 342Q1140 358 1280 344',
      '#3c3c58',
      1.2,
    ),
    [180, 500, 980].map((x) => drawLine(`M${x} 440V332m-12 10h24`, '#3c3c58', 3)),
    drawLamp(560, 418, 3, '#ffd890'),
    drawPath('M1060 440q60-24 150 0ZM1104 432v-24l17-14l17 14v24Z', '#4a6478'),
    drawFoliage([1164, 398, 26], 160, 8, '#3f6468'),
    drawLine('M1164 432V400', '#3f5060', 3),
  ];
  return [
    sky,
    drawRect([0, 440, 1280, 280], ['#a8d4d8', '#1f6c9c']),
    drawReflection(sky, 440, 0.55, 26),
    drawReflection(train, 440, 0.6, 12),
    drawNoise([0, 440, 1280, 330], '#1c6494', { featureSize: [260, 9], opacity: 0.4 }),
    drawLine('M0 440H1280', '#4a6080', 1.6),
    train,
    drawRect([900, 439, 170, 3], { horizontal: ['#fff', '#fff0'] }),
  ];
}

export function drawBlueShore(): Markup {
  const waves = [450, 505, 580].map((y, index) => [
    drawDistorted(
      drawPath(
        createRidgePath(index + 20, y, 6 + index * 5),
        ['#c4e4ff', '#2a5cb800', '#0000', '#0000', '#0000', '#0000', '#0000', '#0000'],
        { opacity: 0.55 },
      ),
      [50, 10],
      24,
    ),
  ]);
  const figure = drawFigure('child', [520, 664, 350], '#030824', { rimColor: '#8cc4ff' });
  return [
    drawRect([0, 0, 1280, 380], ['#060e40', '#14308c', '#5a84dc']),
    drawParticles([0, 0, 1280, 240], 60, ['#cfe0ff'], 1.3),
    drawLamp(830, 150, 34, '#6a9cff'),
    drawNoise([0, 130, 1280, 250], '#0e2070', { featureSize: [460, 60], opacity: 0.8, seed: 6 }),
    drawRect([0, 378, 1280, 342], ['#183c9c', '#0e2878', '#040a30']),
    drawGlow([830, 470, 190, 330], '#b8d8ff', 0.95),
    drawNoise([0, 340, 1280, 440], '#071654', { featureSize: [70, 6], contrast: 6, opacity: 0.85 }),
    waves,
    drawReflection(figure, 662, 0.7, 20),
    figure,
  ];
}

export function drawBeachBonfire(): Markup {
  const flames = [
    drawPath(
      'M560 590Q540 510 596 440Q600 480 618 470Q610 390 652 320Q650 410 680 450Q696 440 696 414Q750 510 720 590Z',
      ['#e8300800', '#f85a10', '#ff9020'],
      { blur: 3 },
    ),
    drawPath(
      'M586 590Q580 530 616 490L630 506Q630 450 650 410Q660 480 682 500Q710 540 696 590Z',
      ['#ff9a20', '#ffd860', '#fff6d0'],
      { blur: 3 },
    ),
  ];
  return [
    drawRect([0, 0, 1280, 450], ['#050c1c', '#0e2a44', '#35687c']),
    drawParticles([0, 0, 1280, 300], 90, ['#cfe6ff'], 1.3),
    drawRect([0, 440, 1280, 80], ['#12364c', '#0a1c2c']),
    drawNoise([0, 430, 1280, 100], '#6aa0b4', { featureSize: [120, 5], opacity: 0.4 }),
    drawDistorted(
      drawPath(
        'M-40 230L90 250L150 330L190 350L230 450L320 500H-40ZM1320 330L1200 350L1160 430L1090 490H1320Z',
        '#060e18',
      ),
      [40, 30],
      30,
    ),
    drawPath(createRidgePath(6, 516, 5), ['#1c1210', '#080506']),
    drawGlow([640, 600, 640, 140], '#f87820'),
    drawNoise([0, 510, 1280, 260], '#140806', { featureSize: [44, 8], opacity: 0.55 }),
    drawGlow([640, 480, 420, 380], '#f86418', 0.7),
    drawDistorted(flames, [26, 60], 44),
    drawLine('M566 604L690 570M716 606L596 572M610 612L680 596', '#1c0a04', 13),
    drawParticles([580, 200, 170, 260], 46, ['#ffc060', '#ff8030'], 2.2),
    drawParticles([600, 50, 300, 240], 24, ['#ff9a40'], 1.7),
    drawCastShadow('gown', [350, 628, 340], '#050303bb', { stretch: 0.22, skewDegrees: -76 }),
    drawCastShadow('gown', [930, 616, 322], '#050303bb', { stretch: 0.22, skewDegrees: 76 }),
    drawFigure('gown', [350, 630, 340], '#24080a', { rimColor: '#ffa850' }),
    drawFigure('gown', [930, 618, 322], '#071614', { facesLeft: true, rimColor: '#ffa850' }),
  ];
}
