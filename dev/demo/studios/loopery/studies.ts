import { at, fade, row, times } from "#dev/demo/kit/arrange";
import { cycle, ease, swing } from "#dev/demo/kit/numbers";
import { circle, dashes, path, pen, rect, type Svg, sparkle } from "#dev/demo/kit/shapes";
import { bold, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { CANDY, MILK, NIGHT } from "./palette";

const cube = (height: number): Svg => [
  path(`M-36 0L0 20V${20 - height}L-36 ${-height}Z`, "#ff5fa2"),
  path(`M36 0L0 20V${20 - height}L36 ${-height}Z`, "#4a34c9"),
  path(`M0 ${20 - height}l36-20-36-20-36 20Z`, MILK),
];

const CURVES = {
  Glide: "C90 0 70-160 160-160",
  Snap: "C10-150 30-160 160-160",
  Overshoot: "C50-250 80-160 160-160",
};

export const ripple: Piece = {
  title: "Ripple city",
  category: "animation",
  tags: ["isometric", "loop", "geometric"],
  description: "Eighty-one towers and one sine wave.",
  altText: "An isometric block of pink and violet towers rises and falls in a ripple.",
  ground: "#4de0c0",
  motion: { format: "mp4", seconds: 3 },
  draw: (time) =>
    times(81, (i) => {
      const [x, y] = [(i % 9) - 4, Math.floor(i / 9) - 4];
      const height = 100 + 80 * swing(time + 0.36 - Math.hypot(x, y) / 11);
      return at(400 + (x - y) * 39, 390 + (x + y) * 21, cube(height));
    }),
};

export const titles: Piece = {
  title: "Keep moving titles",
  category: "animation",
  tags: ["kinetic type", "titles", "motion"],
  description: "Opening titles for a dance festival. Six moves, on a three-second loop.",
  altText: "Slanted ribbons of words such as Jump, Spin and Sway slide past each other.",
  ground: NIGHT,
  motion: { format: "mp4", seconds: 3 },
  draw: (time) =>
    at(
      -60,
      -20,
      ["STEP", "JUMP", "SPIN", "SWAY", "DROP", "LEAP"].map((word, i) => [
        rect(-200, i * 130, 1200, 122, cycle(CANDY, i + 4)),
        row(
          -700 + (i % 2 ? time : 1 - time) * 480 - i * 70,
          i * 130,
          480,
          times(5, () => [wide.mid(word, 0, 98, 100, NIGHT), sparkle(240, 61, 34, MILK)]),
        ),
      ]),
      1,
      -9,
    ),
};

export const curves: Piece = {
  title: "House easing curves",
  category: "animation",
  tags: ["easing", "guidelines", "chart"],
  description: "The only three curves in our motion guidelines. If none fits, don't move it.",
  altText: "Three easing curves named Glide, Snap and Overshoot, above a trail of dots.",
  ground: "#2a1f7a",
  draw: () => [
    wide("How we move", 44, 98, 58, MILK),
    row(
      44,
      140,
      244,
      Object.entries(CURVES).map(([name, curve], i) => [
        rect(0, 0, 224, 300, cycle(CANDY, i + Math.sign(i)), 24),
        at(32, 216, [
          rect(0, -160, 160, 160, dashes(NIGHT, 1.5, "2 7")),
          path(`M0 0${curve}`, pen(NIGHT, 10)),
          circle(0, 0, 12, MILK),
          circle(160, -160, 12, MILK),
        ]),
        bold(name, 24, 274, 32, NIGHT),
      ]),
    ),
    times(16, (i) => fade(0.15 + (i / 15) ** 3, circle(80 + ease(i / 15) * 640, 518, 36, MILK))),
  ],
};
