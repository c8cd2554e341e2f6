import {
  calculateDecodeScale,
  calculateFrame,
  clampOffset,
  getOffsetBounds,
  scaleOffset,
} from './frame-geometry';

const PAGE = { width: 400, height: 600 };

describe('calculateFrame', () => {
  it.each([16 / 9, 2.39, 6])('spans the page with a landscape image of ratio %f', (aspectRatio) => {
    expect(calculateFrame(PAGE, aspectRatio)).toMatchObject({ left: 0, height: 400 / aspectRatio });
  });

  it('centres a portrait image and leaves room for the details', () => {
    const { left, top, width, height } = calculateFrame(PAGE, 2 / 3);

    expect(left + width / 2).toBeCloseTo(PAGE.width / 2);
    expect(top + height).toBeLessThan(PAGE.height * (2 / 3));
  });
});

describe('offsets', () => {
  const axis = { center: 150, imageLength: 200, pageLength: 600 };

  it('returns an unzoomed image to its frame', () => {
    expect(clampOffset(axis, 1, 80)).toBe(0);
  });

  it('centres a zoomed image that is shorter than the page', () => {
    expect(getOffsetBounds(axis, 2.5)).toEqual([150, 150]);
  });

  it('lets a longer image pan as far as its edges', () => {
    expect(getOffsetBounds(axis, 4)).toEqual([50, 250]);
  });

  it('keeps the point under the focus still while scaling', () => {
    const distanceFromCenter = 40;
    const focus = axis.center + distanceFromCenter;

    const offset = scaleOffset(axis, 0, focus, 3);

    expect(axis.center + offset + distanceFromCenter * 3).toBe(focus);
  });
});

describe('calculateDecodeScale', () => {
  it.each([
    { width: 512, height: 288 },
    { width: 128, height: 512 },
  ])('limits the longer side of %j to 4,096 pixels', (frame) => {
    expect(calculateDecodeScale(frame, 2)).toBe(4);
  });

  it('never decodes below the size of the frame', () => {
    expect(calculateDecodeScale({ width: 2000, height: 1000 }, 3)).toBe(1);
  });
});
