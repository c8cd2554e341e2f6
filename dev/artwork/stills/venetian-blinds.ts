import { drawNoise, drawParticles } from '../atmosphere';
import { drawGroup, drawLine, drawPath, drawRect, type Markup, repeatShape } from '../shapes';
import { drawFigure } from '../silhouettes';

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
