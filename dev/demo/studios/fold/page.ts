import { at, clip, row } from "#dev/demo/kit/arrange";
import { circle, rect, type Svg } from "#dev/demo/kit/shapes";
import { heavy, mono, sans } from "#dev/demo/kit/type";

export const INK = "#17171c";
export const WHITE = "#fffdf7";

/** A browser window around a page of 720 by 490. */
export const browser = (address: string, ground: string, page: Svg): Svg =>
  at(40, 70, [
    rect(6, -22, 720, 520, "#0002", 12),
    clip(rect(0, -30, 720, 520, ground, 12), [
      rect(0, 0, 720, 490, ground),
      page,
      rect(0, -30, 720, 30, INK),
      row(
        18,
        -15,
        16,
        ["#ff6159", "#ffbd2e", "#28c941"].map((color) => circle(0, 0, 4.5, color)),
      ),
      mono.mid(address, 360, -11, 11, "#bbb"),
    ]),
  ]);

export const menu = (name: string, links: string[], ink: string): Svg => [
  heavy(name, 32, 44, 22, ink, -0.02),
  sans.end(links.join("        "), 688, 42, 14, ink),
];
