import {
  drawGlow,
  drawLamp,
  drawNoise,
  drawParticles,
  drawRain,
  drawReflection,
} from '../atmosphere';
import {
  createCamera,
  createRandom,
  createRidgePath,
  getCyclicColor,
  mixColors,
} from '../geometry';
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
import { drawCastShadow, drawFigure } from '../silhouettes';

const NEON_COLORS = ['#ff2f8e', '#27e0ff', '#ffb040', '#ff4438', '#48f0c8'];

/** Draws a vertical sign whose invented glyphs are random strokes on a grid. */
function drawNeonSign(x: number, y: number, width: number, seed: number): Markup {
  const random = createRandom(seed);
  const color = getCyclicColor(NEON_COLORS, seed);
  const glyphs = repeatShape(4, (row) => {
    const getY = () => 4 + row * 11 + Math.floor(random(0, 3)) * 3.5;
    const getX = () => 2.5 + Math.floor(random(0, 3)) * 2.5;
    return `M2.5 ${getY()}H7.5M${getX()} ${4 + row * 11}v7M${getX()} ${getY()}L${getX()} ${getY()}M2.5 ${getY()}h2.5`;
  });
  const tubes = `M0 0H10V48H0Z${glyphs}`;
  return [
    drawGlow([x + width / 2, y + width * 2.4, width * 3.6, width * 5], color, 0.6),
    drawGroup(
      [
        drawRect([0, 0, 10, 48], '#0b0616bb'),
        drawLine(tubes, color, 1.3, { blur: 0.5 }),
        drawLine(tubes, '#fff', 0.4, { opacity: 0.85 }),
      ],
      { transform: `translate(${x} ${y}) scale(${width / 10})` },
    ),
  ];
}

export function drawNeonAlley(): Markup {
  const { projectPoint, projectWall } = createCamera(640, 470);
  const random = createRandom(12);
  const buildings = repeatShape(18, (index, fraction) => {
    const side = index % 2 === 0 ? -1 : 1;
    const depth = 36 * 0.88 ** index;
    const corner = projectPoint([side * 3.4, -random(9, 15), depth]);
    const windows = repeatShape(18, () => {
      const [top, near] = [-Math.floor(random(0, 9)), depth * random(1, 1.15)];
      return drawPath(projectWall(side * 3.4, [top, top + 0.45], [near, near + 0.35]), '#8fe8f0', {
        opacity: random(0.04, 0.4),
      });
    });
    const left = side < 0 ? corner.x - 700 : corner.x;
    return [
      drawRect(
        [left, corner.y, 700, 520 - corner.y],
        mixColors('#22788c', '#080818', fraction ** 0.6),
      ),
      windows,
    ];
  });
  const street = [
    drawRect([0, 0, 1280, 520], ['#0c1e3a', '#1e6a84', '#9ff0ea']),
    buildings,
    drawLine(
      'M200 60Q640 230 1100 30M380 190Q640 290 900 170M300 110Q600 190 980 120',
      '#070a16',
      2.5,
    ),
    [
      drawNeonSign(540, 350, 18, 2),
      drawNeonSign(730, 310, 24, 5),
      drawNeonSign(440, 250, 36, 4),
      drawNeonSign(830, 200, 48, 8),
      drawNeonSign(250, 70, 76, 10),
      drawNeonSign(1020, 40, 84, 6),
    ],
    drawNoise([0, 300, 1280, 300], '#9adfee', { featureSize: [240, 120], opacity: 0.4 }),
  ];
  const figure = drawFigure('coatAndUmbrella', [628, 596, 220], '#05050e', { rimColor: '#7ff0ff' });
  return [
    street,
    drawRect([0, 518, 1280, 202], ['#123040', '#05050e']),
    drawReflection(drawGroup(street, { transform: 'translate(0 208) scale(1 0.6)' }), 519, 0.8, 44),
    drawGlow([640, 510, 520, 60], '#6fe0f0', 0.6),
    drawReflection(figure, 595, 0.85, 16),
    figure,
    drawRain([0, -40, 1320, 760], 520, '#d4f6ff'),
  ];
}

export function drawNightMarket(): Markup {
  const random = createRandom(21);
  const colors = ['#2ee6a8', '#ffc340', '#18a8e8', '#ff4a3c', '#c8ff9a'];
  const streaks = repeatShape(130, (index) => {
    const color = getCyclicColor(colors, index);
    const y = random(20, 500);
    return drawRect(
      [random(-200, 1200), y, random(120, 460), random(2, 26)],
      { horizontal: [`${color}00`, color, `${color}00`] },
      { opacity: random(0.2, 0.8), blend: 'screen', blur: random(1, 7) },
    );
  });
  const passersBy = [90, 260, 390, 930, 1090, 1220].map((x, index) =>
    repeatShape(7, (step) =>
      drawGroup(
        drawFigure('walker', [x + step * 13 - 40, 800, 520 + (index % 3) * 45], '#03161a', {
          facesLeft: index % 2 === 0,
        }),
        { opacity: 0.2, blur: 4 },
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
    drawGlow([660, 320, 420, 300], '#ffe08a', 0.8),
    passersBy,
    drawFigure('coat', [572, 900, 700], '#031014', { rimColor: '#7affd4' }),
    drawFigure('dress', [756, 900, 650], '#12080c', { facesLeft: true, rimColor: '#ffc860' }),
  ];
}

export function drawGreenForecourt(): Markup {
  const station = [
    drawRect([760, 400, 300, 130], ['#1d7a4c', '#0a2c20']),
    drawRect([790, 428, 130, 64], ['#eaffc8', '#8fe89a']),
    drawLine('M833 428v64M876 428v64', '#0c3a26', 4),
    drawRect([950, 428, 44, 102], ['#ffd98a', '#d8863a']),
    drawPath('M470 372H1040L1120 540H380Z', ['#6dffa066', '#6dffa00c'], {
      blur: 14,
      blend: 'screen',
    }),
    drawLine('M520 370V530M740 370V530', '#a8f0b8', 7),
    [590, 660].map((x) => [
      drawRect([x, 462, 30, 68], ['#e8503a', '#6a1c18']),
      drawRect([x + 5, 470, 20, 16], '#f4ffd8'),
      drawLine(`M${x + 30} 478q14 20 6 40`, '#06140f', 3),
    ]),
    drawPath('M420 330H1090L1070 368H450Z', '#08161a'),
    drawLine('M426 338H1084', '#ff5238', 3),
    [480, 630, 780, 930].map((x) => [
      drawGlow([x + 55, 376, 170, 80], '#4dff94', 0.8),
      drawLine(`M${x} 371h110`, '#f0fff0', 5),
    ]),
    drawLine('M1160 530V250', '#08101a', 7),
    drawGlow([1160, 220, 150], '#ff4430', 0.8),
    drawEllipse([1160, 220, 46], '#2a0a10'),
    drawLine('M1160 186l9 24h25l-20 16l8 25l-22-15l-22 15l8-25l-20-16h25Z', '#ffd0a8', 3),
  ];
  return [
    drawRect([0, 0, 1280, 510], ['#0c1438', '#2a2458', '#8a2c52', '#f0482a', '#ffb050']),
    drawNoise([0, 130, 1280, 330], '#24123a', {
      featureSize: [520, 50],
      contrast: 4,
      opacity: 0.8,
      seed: 4,
    }),
    drawPath(createRidgePath(8, 484, 12), '#2a1026'),
    drawRect([0, 508, 1280, 212], ['#0c1418', '#05080c']),
    [
      [90, 250],
      [230, 370],
      [305, 430],
    ].map(([x = 0, y = 0]) =>
      drawLine(`M${x} 520V${y}m${(y - 520) / 8} 14h${(520 - y) / 4}`, '#0c0814', (540 - y) / 45),
    ),
    drawLine('M-20 220Q30 270 90 264Q160 380 230 384Q270 440 305 444', '#0c0814', 1.3),
    drawGlow([740, 560, 620, 110], '#2ed878', 0.7),
    drawReflection(station, 530, 0.34, 36),
    station,
    drawCastShadow('coat', [450, 596, 150], '#020608cc', { stretch: 0.6, skewDegrees: -62 }),
    drawFigure('coat', [450, 596, 150], '#04080a', { rimColor: '#8dffb4' }),
  ];
}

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

export function drawOrangeHaze(): Markup {
  const random = createRandom(31);
  const towers = repeatShape(4, (layer, fraction) => {
    const color = mixColors('#e8801c', '#6a2004', fraction);
    const shapes = repeatShape(8 - layer * 2, (index, position) => {
      const width = 50 + layer * 44 + random(0, 30);
      const x = layer === 3 ? index * 1090 - 20 : 90 + position * 1020 + random(-70, 30);
      const top = random(190, 340) - layer * 100;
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
      drawRect([0, 120, 1280, 480], ['#f8982c00', '#f8982c44', '#f8982cdd']),
    ];
  });
  return [
    drawRect([0, 0, 1280, 720], ['#c4540a', '#f89a28', '#f8982c']),
    drawLamp(700, 210, 34, '#ffb84c'),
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
