import { at, mirrored } from "#dev/demo/kit/arrange";
import { leaf, oval, type Paint, path, pen, type Svg } from "#dev/demo/kit/shapes";

export const INK = "#22142b";
export const PINK = "#ff6fae";
export const YELLOW = "#ffcf33";
export const ORANGE = "#ff8a2b";
export const GREEN = "#1fb57a";
export const BLUE = "#4aa8ff";
export const RED = "#f0402f";
export const WHITE = "#fffaf0";

export const inked = (fill = "none"): Paint => pen(INK, 6, fill);

export const smile = (x: number, y: number): Svg =>
  at(x, y, [
    mirrored([oval(20, 0, 5, 8, INK), oval(36, 14, 9, 6, "#ff4f8b88")]),
    path("M-10 12q10 14 20 0", pen(INK, 5)),
  ]);

export const mango = [
  leaf(4, -76, 72, 68, inked(GREEN)),
  path("M0-78C90-80 104 40 20 82C-20 100-70 90-62 56C-90-10-70-76 0-78Z", inked(ORANGE)),
  smile(2, 0),
];
