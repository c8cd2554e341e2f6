import { drawDistorted, drawGlow, drawNoise } from '../atmosphere';
import { createRidgePath } from '../geometry';
import { drawGroup, drawLine, drawPath, drawRect, type Markup } from '../shapes';
import { drawCastShadow, drawFigure } from '../silhouettes';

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
