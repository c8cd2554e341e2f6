import { drawDistorted, drawGlow, drawNoise, drawParticles, drawReflection } from '../atmosphere';
import { createCamera, createRandom, createRidgePath, mixColors } from '../geometry';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  type Markup,
  repeatShape,
} from '../shapes';
import { drawCastShadow, drawFigure } from '../silhouettes';

export function drawRedCorridor(): Markup {
  const { projectPoint, projectPath, projectWall } = createCamera(700, 340);
  const random = createRandom(4);
  const curtains = repeatShape(64, (index, fraction) => {
    const depth = 13 * 0.964 ** index;
    const top = projectPoint([-1.4, -1.7, depth]);
    const bottom = projectPoint([-1.4, 1.3, depth]);
    const width = top.scale * random(0.07, 0.11);
    const billow = top.scale * (0.16 + 0.16 * Math.sin(index / 3.1));
    const pathData = `M${top.x} ${top.y}Q${top.x} ${bottom.y - top.scale} ${top.x + billow} ${bottom.y}h${-width * 2}L${top.x - width} ${top.y}Z`;
    const highlight = mixColors('#ff6a34', '#a80a16', fraction);
    return drawPath(pathData, { horizontal: ['#2a0206', '#5c040c', highlight, '#4a030a'] });
  });
  const doors = [10.5, 7.6, 5.2, 3.4, 2].map((depth) => {
    const lamp = projectPoint([1.3, -0.65, depth - 0.4]);
    return [
      drawPath(projectWall(1.4, [-0.95, 1.3], [depth, depth + 0.8]), ['#2a0806', '#140303']),
      drawLine(projectWall(1.4, [-0.95, 1.3], [depth, depth + 0.8]), '#b8642a', 5 / depth),
      drawGlow([lamp.x, lamp.y, lamp.scale * 0.6, lamp.scale * 1.3], '#ff9a3c', 0.8),
      drawPath('M-3-6H3L6 6H-6Z', ['#ffc470', '#fff2cc'], {
        transform: `translate(${lamp.x} ${lamp.y}) scale(${lamp.scale / 80})`,
      }),
    ];
  });
  const endWindow = drawRect([650, 270, 100, 138], ['#ffe9b0', '#ffb257']);
  const figure = drawFigure('dress', [712, 546, 282], '#120204', { rimColor: '#ffb469' });
  return [
    drawRect([0, 0, 1280, 720], ['#140204', '#4a0a0a', '#1c0305']),
    drawPath(projectWall(1.4, [-1.7, 1.3], [1, 13]), {
      horizontal: ['#9a3a16', '#4a140a', '#1c0605', '#0e0303'],
    }),
    drawPath(projectPath([-1.4, 1.3, 13], [1.4, 1.3, 13], [1.4, 1.3, 1], [-1.4, 1.3, 1]), [
      '#a82a14',
      '#2c0407',
      '#100203',
      '#100203',
    ]),
    repeatShape(9, (index) =>
      drawLine(
        projectPath([-1.4, -1.7, 3 + index * 1.2], [1.4, -1.7, 3 + index * 1.2]),
        '#7a1a10',
        9 - index,
        { opacity: 0.6 },
      ),
    ),
    endWindow,
    drawLine('M700 270V408M650 312H750M650 356H750', '#8a2a10', 3),
    drawReflection(drawRect([650, 130, 100, 278], ['#ffb25700', '#ffd08a']), 410, 0.75, 22),
    doors,
    curtains,
    drawGlow([700, 350, 420, 360], '#ff5a24', 0.6),
    drawReflection(figure, 545, 0.7, 10),
    figure,
  ];
}

export function drawVenetianBlinds(): Markup {
  const slatLight = repeatShape(11, (index) =>
    drawPath(`M470 ${70 + index * 40}L1160 ${170 + index * 50}v27L470 ${91 + index * 40}Z`, {
      horizontal: ['#f4e2b8', '#c9ad78', '#5a4a3000'],
    }),
  );
  return [
    drawRect([0, 0, 1280, 720], { horizontal: ['#0b0906', '#262016', '#1b160f', '#080705'] }),
    drawGroup(slatLight, { blur: 2.5, opacity: 0.9 }),
    drawGroup(drawFigure('coatAndHat', [880, 1130, 900], '#15110b'), { blur: 6, opacity: 0.92 }),
    drawPath('M90 10L330 60V500L90 540Z', ['#fff6dc', '#e3c991']),
    repeatShape(17, (index) =>
      drawPath(`M84 ${index * 33}L334 ${52 + index * 27.5}v13L84 ${16 + index * 33}Z`, '#19140c'),
    ),
    drawLine('M140 10V540M282 40V512', '#19140c', 4),
    repeatShape(8, (index) =>
      drawPath(
        `M320 ${70 + index * 52}L1000 ${190 + index * 66}v30L320 ${88 + index * 52}Z`,
        { horizontal: ['#ffeec4', '#ffeec400'] },
        { blur: 7, opacity: 0.2 },
      ),
    ),
    drawNoise([0, 40, 1280, 520], '#e8d6ac', { featureSize: [260, 130], opacity: 0.2 }),
    drawParticles([330, 120, 420, 400], 70, ['#fff2d0'], 1.5),
    drawFigure('coatAndHat', [590, 1000, 800], '#070604', { facesLeft: true, rimColor: '#f8e6bc' }),
    drawRect([0, 640, 1280, 80], ['#2c2314', '#070604', '#070604']),
    drawPath('M290 644v-84q0-14 14-22v-36h16v36q14 8 14 22v84ZM356 644l-4-46h40l-4 46Z', '#080604'),
    drawLine('M294 566v66M357 604l3 34', '#d9bf88', 2, { opacity: 0.7 }),
  ];
}

export function drawSpiralStairwell(): Markup {
  const stepCount = 150;
  const stepAngle = (Math.PI * 2) / 30;
  function getPoint(step: number, radiusRatio: number): string {
    const radius = 900 * 0.978 ** step;
    const angle = step * stepAngle + 2.2;
    const centerX = 730 - radius * 0.12;
    return `${centerX + Math.cos(angle) * radius * radiusRatio} ${350 + Math.sin(angle) * radius * radiusRatio}`;
  }
  const steps = repeatShape(stepCount + 30, (index) => {
    const step = stepCount - index;
    const depth = Math.min(1, Math.max(0, step / 110));
    const light = 0.5 + 0.5 * Math.cos(step * stepAngle + 1.2);
    const color = mixColors(mixColors('#06201f', '#4fae90', light), '#ffd58a', depth ** 1.7);
    const tread = `M${getPoint(step, 0.6)}L${getPoint(step, 1.3)}L${getPoint(step + 1.05, 1.3)}L${getPoint(step + 1.05, 0.6)}Z`;
    const railWidth = 15 * 0.978 ** step;
    const rail = `M${getPoint(step, 0.63)}L${getPoint(step + 0.5, 0.63)}L${getPoint(step + 1, 0.63)}`;
    return [
      drawLine(`M${getPoint(step, 0.6)}L${getPoint(step + 1, 0.6)}`, '#021010', railWidth * 6, {
        opacity: 0.22,
        blur: railWidth * 2,
      }),
      drawPath(tread, color),
      drawPath(
        `M${getPoint(step + 0.7, 0.6)}L${getPoint(step + 0.7, 1.3)}L${getPoint(step + 1, 1.3)}L${getPoint(step + 1, 0.6)}Z`,
        '#021212',
        { opacity: 0.4 },
      ),
      drawLine(rail, '#1c0806', railWidth * 1.5),
      drawLine(rail, mixColors('#8a1c12', '#ff7a44', light), railWidth * 0.7),
    ];
  });
  return [
    drawRect([0, 0, 1280, 720], '#ffe9b8'),
    steps,
    drawGlow([726, 350, 260], '#ffb85c', 0.75),
  ];
}

export function drawBrickTunnel(): Markup {
  const random = createRandom(9);
  const rings = repeatShape(34, (index, fraction) => {
    const radius = 128 * 1.062 ** index;
    const color = mixColors(
      '#c9d2d6',
      '#050607',
      Math.min(1, fraction ** 0.55 + (index % 6 === 5 ? 0.16 : 0)),
    );
    const bricks = repeatShape(36, (brickIndex) => {
      const angle = Math.PI * (0.88 + (brickIndex + (index % 2) / 2) * 0.035);
      const getPoint = (offset: number) =>
        `${690 + Math.cos(angle + offset) * radius} ${400 + Math.sin(angle + offset) * radius}`;
      return drawLine(`M${getPoint(0)}L${getPoint(0.085)}`, '#f2f7fa', radius / 130, {
        opacity: random(0, 1) ** 3 * (0.75 - fraction * 0.6),
      });
    });
    return [
      drawLine(`M${690 - radius} 400a${radius} ${radius} 0 1 1 0 1`, color, radius * 0.075),
      bricks,
    ];
  });
  const figure = drawFigure('coatAndHat', [676, 502, 178], '#060708');
  const scene = [
    drawEllipse([690, 400, 135], { horizontal: ['#aab6bc', '#ffffff', '#ffffff'] }),
    rings,
    drawPath('M570 456H810L1500 820H-120Z', ['#aeb9be', '#22272a', '#08090a', '#050607']),
    drawPath('M610 456H780L960 820H400Z', ['#ffffff', '#b7c3c9aa', '#5a646a22'], { blur: 14 }),
    drawNoise([-100, 440, 1480, 380], '#050607', {
      featureSize: [110, 7],
      contrast: 6,
      opacity: 0.75,
    }),
    drawGlow([710, 390, 400, 320], '#dfeaf0', 0.7),
    drawNoise([0, 280, 1280, 260], '#dfeaf0', { featureSize: [300, 110], opacity: 0.2 }),
    drawCastShadow('coatAndHat', [676, 500, 178], '#060708dd', { stretch: 1.5, skewDegrees: -12 }),
    figure,
  ];
  return [
    drawRect([0, 0, 1280, 720], '#050607'),
    drawGroup(scene, { transform: 'rotate(-7 640 360)' }),
  ];
}

export function drawPorchFrame(): Markup {
  const buttes =
    'M380 440L450 392L458 300L474 288L540 292L552 310L556 380L570 384L574 318L584 316L590 392L670 440ZM820 440L880 404L886 350L960 344L1010 352L1016 400L1100 440Z';
  return [
    drawRect([0, 0, 1280, 450], ['#1f6492', '#6aa9c2', '#f6dcae']),
    drawNoise([0, 90, 1280, 250], '#fff6e4', { featureSize: [300, 70], contrast: 5, seed: 7 }),
    drawPath(createRidgePath(3, 426, 7), '#c0989a'),
    drawDistorted(
      [
        drawPath(buttes, { horizontal: ['#e08a4c', '#a8482c', '#b8684e', '#8f4a40'] }),
        drawNoise([380, 270, 720, 190], '#5a2018', { featureSize: [12, 120], opacity: 0.55 }),
      ].map((layer) => drawGroup(layer, { clip: buttes })),
      [14, 20],
      7,
    ),
    drawRect([0, 436, 1280, 284], ['#eab070', '#cf7436', '#a04a22']),
    drawNoise([0, 430, 1280, 260], '#5e4a22', { featureSize: [34, 7], contrast: 9, opacity: 0.5 }),
    drawGlow([700, 440, 700, 70], '#ffe2b0', 0.6),
    drawCastShadow('coatAndHat', [770, 548, 128], '#5a221299', { stretch: 0.16, skewDegrees: 78 }),
    drawFigure('coatAndHat', [770, 548, 128], '#34160e'),
    drawPath('M0 0H1280V720H1120V150L1050 76H240L170 150V720H0ZM0 650H1280V720H0Z', '#0d0604'),
    drawLine('M960 70V660M960 150L890 72M960 150L1030 72M960 520H1130M960 590H1130', '#0d0604', 18),
    drawLine('M171 150V648M950 160V648', '#c9702e', 2, { opacity: 0.6 }),
    drawFigure('gown', [330, 672, 440], '#0d0604', { rimColor: '#f0a860' }),
  ];
}
