import { drawGlow } from '../atmosphere';
import { mixColors } from '../geometry';
import { drawLine, drawPath, drawRect, type Markup } from '../shapes';

export function drawSpiralStairwell(): Markup {
  const stepCount = 150;
  const stepAngle = (Math.PI * 2) / 30;
  function getPoint(step: number, radiusRatio: number): string {
    const radius = 900 * 0.978 ** step;
    const angle = step * stepAngle + 2.2;
    const centerX = 730 - radius * 0.12;
    return `${centerX + Math.cos(angle) * radius * radiusRatio} ${350 + Math.sin(angle) * radius * radiusRatio}`;
  }
  function getBrightness(step: number): number {
    return 0.5 + 0.5 * Math.cos(step * stepAngle + 1.2);
  }
  /** Returns path data for the part of the flight between two fractional steps. */
  function createTreadPath(firstStep: number, lastStep: number): string {
    return `M${getPoint(firstStep, 0.6)}L${getPoint(firstStep, 1.3)}L${getPoint(lastStep, 1.3)}L${getPoint(lastStep, 0.6)}Z`;
  }
  // The flight is drawn from the bottom up, and continues for one turn above the camera.
  const steps = Array.from({ length: stepCount + 30 }, (_, index) => stepCount - index);
  const treads = steps.map((step) => {
    const depth = Math.min(1, Math.max(0, step / 110));
    const color = mixColors(
      mixColors('#041a1a', '#5cc4a0', getBrightness(step)),
      '#ffd58a',
      depth ** 1.7,
    );
    const shadowWidth = 150 * 0.978 ** step;
    return [
      drawLine(`M${getPoint(step, 0.6)}L${getPoint(step + 1, 0.6)}`, '#010a0a', shadowWidth, {
        opacity: 0.42,
        blur: shadowWidth / 4,
      }),
      drawPath(createTreadPath(step, step + 1.05), color),
      drawPath(createTreadPath(step + 0.62, step + 1), '#021212', { opacity: 0.22 }),
      drawPath(createTreadPath(step + 0.86, step + 1), '#021212', { opacity: 0.45 }),
      drawPath(createTreadPath(step, step + 0.06), '#e8ffd8', { opacity: 0.35 }),
    ];
  });
  const drawRail = (width: number, shadedColor: string, litColor: string) =>
    steps.map((step) =>
      drawLine(
        `M${getPoint(step, 0.62)}L${getPoint(step + 0.5, 0.62)}L${getPoint(step + 1, 0.62)}`,
        mixColors(shadedColor, litColor, getBrightness(step)),
        width * 0.978 ** step,
      ),
    );
  return [
    drawRect([0, 0, 1280, 720], '#ffe9b8'),
    treads,
    drawRail(38, '#140404', '#4a0e08'),
    drawRail(24, '#5c100a', '#d8442a'),
    drawRail(5, '#8a2414', '#ffb088'),
    drawGlow([726, 350, 260], '#ffb85c', 0.75),
  ];
}
