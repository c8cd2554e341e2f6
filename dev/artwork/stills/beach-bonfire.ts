import { drawDistorted, drawGlow, drawNoise, drawParticles } from '../atmosphere';
import { createRidgePath } from '../geometry';
import { drawLine, drawPath, drawRect, type Markup } from '../shapes';
import { drawCastShadow, drawFigure } from '../silhouettes';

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
