import fc from "fast-check";
import { forAll } from "@/testing/property";
import { zoomedTo } from "./zoom";

const STAGE = {
  frame: { width: 400, height: 800 },
  content: { width: 400, height: 300 },
  maxScale: 4,
};
const AT_REST = { scale: 1, x: 0, y: 0 };

test("the point between the fingers stays between them", () => {
  const { scale, x } = zoomedTo(STAGE, AT_REST, 2.5, 120, 0);
  expect(x + 120 * scale).toBe(120);
});

test("after any pinches, the picture covers the frame where it can and is centred where it can't", () => {
  const point = fc.integer({ min: -400, max: 400 });
  const pinch = fc.tuple(
    fc.integer({ min: 0, max: 60 }).map((tenths) => tenths / 10),
    point,
    point,
  );
  return forAll(fc.array(pinch), (pinches) => {
    const { scale, x, y } = pinches.reduce((from, to) => zoomedTo(STAGE, from, ...to), AT_REST);
    expect(scale).toBeGreaterThanOrEqual(1);
    expect(scale).toBeLessThanOrEqual(4);
    expect(200 * scale - Math.abs(x)).toBeGreaterThan(199.99);
    if (300 * scale <= 800) expect(Math.abs(y)).toBe(0);
    else expect(150 * scale - Math.abs(y)).toBeGreaterThan(399.99);
  });
});
