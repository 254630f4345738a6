import type { Locator, Page } from "@playwright/test";

type Point = { x: number; y: number };

const STEPS = 8;
const REST_MS = 150;

export const centreOf = async (target: Locator): Promise<Point> => {
  const box = await target.boundingBox();
  if (!box) throw new Error("The target isn't on screen");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
};

/** Moves a finger along each path at once. */
export const drag = async (page: Page, ...paths: [Point, Point][]) => {
  const session = await page.context().newCDPSession(page);
  const at = (share: number) =>
    paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));

  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: at(0),
  });
  for (let step = 1; step <= STEPS; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: at(step / STEPS),
    });
  }
  // Fingers that lift in motion fling, and the browser spends the next tap on stopping that.
  await page.waitForTimeout(REST_MS);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
};

/** Both taps are sent together, so that a busy machine can't pull them apart. */
export const doubleTap = (target: Locator) => target.dblclick();
