import { MEDIA_RULES } from "@tackwall/contract/media-rules";
import fc from "fast-check";
import { zoomedTo } from "@/shared/ui/gestures/zoom";
import { forAll } from "@/testing/property";
import { cropOf, cropStage } from "./crop";

const SIDE = 280;

const cropAfter = ({ width, height, scale, x, y }) =>
  cropOf(
    { width, height },
    SIDE,
    zoomedTo(cropStage({ width, height }, SIDE), { scale, x, y }, scale),
  );

test("whatever the fingers do, the crop is whole pixels inside the picture, and large enough", () => {
  const length = fc.integer({ min: MEDIA_RULES.minAvatarSide, max: 12_000 });
  const offset = fc.integer({ min: -5000, max: 5000 });
  const scale = fc.double({ min: 0.1, max: 20, noNaN: true });
  return forAll(
    fc.record({ width: length, height: length, scale, x: offset, y: offset }),
    (input) => {
      const { left, top, size } = cropAfter(input);
      expect([left, top, size].every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
      expect(size).toBeGreaterThanOrEqual(MEDIA_RULES.minAvatarSide);
      expect(left + size).toBeLessThanOrEqual(input.width);
      expect(top + size).toBeLessThanOrEqual(input.height);
    },
  );
});

test.each([
  ["untouched, it is the centre", { scale: 1, x: 0, y: 0 }, { left: 200, top: 0, size: 1200 }],
  [
    "a drag to the right shows the left",
    { scale: 1, x: 28, y: 0 },
    { left: 80, top: 0, size: 1200 },
  ],
  [
    "zoomed, it reaches a corner",
    { scale: 2, x: -999, y: -999 },
    { left: 1000, top: 600, size: 600 },
  ],
])("%s", (_, zoom, crop) => {
  expect(cropAfter({ width: 1600, height: 1200, ...zoom })).toEqual(crop);
});
