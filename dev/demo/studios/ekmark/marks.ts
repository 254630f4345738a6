import { around, at, grid, times } from "#dev/demo/kit/arrange";
import { ease, swing } from "#dev/demo/kit/numbers";
import {
  arc,
  circle,
  dashes,
  path,
  pen,
  rect,
  rule,
  type Svg,
  sparkle,
} from "#dev/demo/kit/shapes";
import { heavy, mono, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { ACID, CHALK, INK } from "./palette";

// The cheeks are holes, since there is no background to paint them with.
const fox = path(
  "M-92-112L-30-52H30L92-112 104-14 132 22 0 120-132 22-104-14ZM-108 22L-16 90Q-22 14-108 22ZM108 22Q22 14 16 90ZM-66-8Q-54 18-26 20Q-36-8-66-8ZM66-8Q36-8 26 20Q54 18 66-8Z",
  "#000",
);

const bloom = (turn: number, color: string): Svg =>
  around(4, at(54, -54, path("M-50 50V0A50 50 0 0 1 0-50H50V0A50 50 0 0 1 0 50Z", color), 1, turn));

export const wren: Piece = {
  title: "Wren, on its grid",
  category: "branding",
  tags: ["logo", "grid", "bird", "process"],
  isFeatured: true,
  description: "A savings bank's bird, from three circles and two straight cuts.",
  altText: "A black geometric bird on acid green, with its construction circles showing.",
  ground: ACID,
  draw: () => [
    times(20, (i) => path(`M${i * 40} 0V600M0 ${i * 40}H800`, rule("#0002", 1))),
    path(
      "M240 280H560A160 160 0 0 1 240 280ZM400 280V200a80 80 0 0 1 160 0v82ZM556 176l70 24-70 24ZM240 282L160 120h80l80 162Z",
      INK,
    ),
    path("M300 280H480A90 90 0 0 1 300 280Z", CHALK),
    circle(500, 190, 14, CHALK),
    path("M370 430v84h40M440 430v84h40", rule(INK, 12)),
    [
      circle(400, 280, 160, pen("#4d6b00", 1.5)),
      circle(480, 200, 80, pen("#4d6b00", 1.5)),
      circle(390, 280, 90, pen("#4d6b00", 1.5)),
    ],
    path("M100 0L400 600M180 0L480 600M0 280H800", dashes("#4d6b00", 1.5, "6 7")),
    heavy("wren", 580, 550, 76, INK, -0.02),
    mono("R 160\nR 90\nR 80", 42, 506, 16, INK),
  ],
};

export const twelveMarks: Piece = {
  title: "Twelve marks",
  category: "branding",
  tags: ["logo", "logofolio", "geometric"],
  isFeatured: true,
  description: "A year of symbols. Nine were chosen, and we still think about the other three.",
  altText: "Twelve white geometric symbols in a grid on black, two of them in green.",
  ground: INK,
  draw: () =>
    grid(130, 125, 4, 180, 175, [
      at(0, 0, bloom(0, CHALK), 0.52),
      times(3, (i) => arc(-54, 54, 26 + i * 36, 0, 90, rule(CHALK, 22))),
      around(12, rect(-5, -58, 10, 34, CHALK)),
      path("M0-54L58 54H22L0 10-22 54H-58Z", CHALK),
      times(3, (i) => path(`M-54 ${-54 + i * 37}h108a54 35 0 0 1-108 0`, CHALK)),
      sparkle(0, 0, 66, ACID),
      around(3, path("M0-6L-46-32 0-58 46-32Z", CHALK)),
      [path("M-64 0Q0-76 64 0Q0 76-64 0", CHALK), circle(0, 0, 24, INK), circle(9, -9, 9, CHALK)],
      [circle(-22, 0, 33, rule(CHALK, 15)), circle(22, 0, 33, rule(CHALK, 15))],
      around(4, path("M3-3V-58A28 28 0 0 1 3-3", CHALK)),
      path("M-48 54V-6a48 48 0 0 1 96 0V54H18V0a18 18 0 0 0-36 0V54Z", CHALK),
      path("M18-60L-46 12H-6L-18 60 46-12H6Z", ACID),
    ]),
};

export const clover: Piece = {
  title: "Clover logo reveal",
  category: "animation",
  tags: ["logo", "motion", "identity"],
  description: "Four leaves turn over and settle. It opens every film that the co-op makes.",
  altText: "Four green leaves rotate into a clover above the word kløver.",
  ground: "#0f3324",
  motion: { format: "mp4", seconds: 3 },
  draw: (time) => [
    at(
      400,
      225,
      bloom(180 * ease(time, 0.3, 0.9), ACID),
      1.35 - 0.3 * swing(ease(time, 0.3, 0.9) / 2),
      90 * ease(time, 0.4, 1),
    ),
    heavy.mid("kløver", 400, 510, 124, CHALK, -0.03 + 0.12 * swing(ease(time, 0.3, 1) / 2)),
  ],
};

export const blackLogo: Piece = {
  title: "Rev Outdoor logo, black",
  category: "branding",
  tags: ["logo", "fox", "monochrome"],
  description: "The master artwork, on transparency. Rev is Norwegian for fox.",
  altText: "An angular black fox's head above the word REV.",
  ground: "none",
  draw: () => [at(400, 225, fox, 1.35), wide.mid("REV", 400, 505, 104, "#000", 0.08)],
};

export const whiteLogo: Piece = {
  title: "Polar Natt logo, white",
  category: "branding",
  tags: ["logo", "music", "monochrome"],
  description: "The reversed version, on transparency: a record's grooves round the pole star.",
  altText: "White broken rings circle a four-pointed star above the words Polar Natt.",
  ground: "none",
  draw: () => [
    times(4, (i) => arc(400, 235, 72 + i * 28, 40 + i * 22, 320 + i * 22, pen("#fff", 14))),
    sparkle(400, 235, 52, "#fff"),
    heavy.mid("POLAR NATT", 400, 505, 68, "#fff", 0.1),
  ],
};
