import { drawGlow, drawLamp, drawNoise, drawReflection } from '../atmosphere';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFoliage } from '../silhouettes';

export function drawWaterTrain(): Markup {
  const sky = [
    drawRect([0, 0, 1280, 440], ['#3f86bc', '#8cc0dc', '#f6d4cc', '#ffe6bc']),
    drawGlow([330, 400, 420, 220], '#fff0c0', 0.7),
    drawNoise([0, 60, 1280, 380], '#f0bcc8', {
      featureSize: [330, 120],
      contrast: 5,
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
