import fc from 'fast-check';

import {
  convertPointToPosition,
  convertPositionToPoint,
  getContainedFrame,
  getPhotoFrame,
  getZoomedFrame,
} from '../../src/utils/tagGeometry';

const TOLERANCE = 1e-6;

const lengthArbitrary = fc.integer({ min: 40, max: 4_000 });
const sizeArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });
const fractionArbitrary = fc.integer({ min: 0, max: 1_000 }).map((value) => value / 1_000);
const positionArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });

fc.configureGlobal({ seed: 2_027 });

it.each([
  ['a card', getPhotoFrame],
  ['the editor', getContainedFrame],
])('round-trips a tag position through %s', (_description, getFrame) => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, positionArbitrary, (photo, container, position) => {
      const frame = getFrame(photo, container);

      const result = convertPointToPosition(convertPositionToPoint(position, frame), frame);

      expect(result).toEqual({
        x: expect.closeTo(position.x, 6),
        y: expect.closeTo(position.y, 6),
      });
    }),
  );
});

it("keeps the photo's aspect ratio in any container", () => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (photo, container) => {
      const frame = getPhotoFrame(photo, container);

      expect(frame.width / frame.height).toBeCloseTo(photo.width / photo.height, 6);
    }),
  );
});

it('fills a product thumbnail wherever the tag is', () => {
  fc.assert(
    fc.property(sizeArbitrary, positionArbitrary, (photo, position) => {
      const frame = getZoomedFrame(photo, { width: 64, height: 64 }, position, 2.6);

      expect(Math.max(frame.left, frame.top)).toBeLessThanOrEqual(0);
      expect(Math.min(frame.left + frame.width, frame.top + frame.height)).toBeGreaterThan(
        64 - TOLERANCE,
      );
    }),
  );
});

it("crops a photo whose shape is close to the card's", () => {
  const frame = getPhotoFrame({ width: 900, height: 1_200 }, { width: 300, height: 480 });

  expect(frame).toEqual({ left: -30, top: 0, width: 360, height: 480 });
});

it('shows a landscape photo whole on a portrait card', () => {
  const frame = getPhotoFrame({ width: 1_200, height: 800 }, { width: 300, height: 400 });

  expect(frame).toEqual({ left: 0, top: 100, width: 300, height: 200 });
});

it('clamps a point outside the photo to its edge', () => {
  const frame = { left: 10, top: 10, width: 100, height: 100 };

  expect(convertPointToPosition({ x: -50, y: 500 }, frame)).toEqual({ x: 0, y: 1 });
});
