import { around, at, clip, column, grid, mirrored, row, times } from "#dev/demo/kit/arrange";
import { ease, noise, swing } from "#dev/demo/kit/numbers";
import { icon } from "#dev/demo/kit/screens";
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
import { bold, heavy, mono, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";

export const INK = "#141414";
export const ACID = "#c8f542";
const CHALK = "#f2f1ec";

const fox = (color: string): Svg => mirrored(path("M6-28L96-110V6L6 112V66L52 12 6 30Z", color));

const bloom = (turn: number, color: string): Svg =>
  around(4, at(54, -54, path("M-50 50V0A50 50 0 0 1 0-50H50V0A50 50 0 0 1 0 50Z", color), 1, turn));

const tote = (cloth: string, print: Svg): Svg => [
  path("M-62 0V-80a62 70 0 0 1 124 0V0", rule(cloth, 18)),
  rect(-142, 10, 300, 330, "#0002"),
  rect(-150, 0, 300, 330, cloth),
  clip(rect(-150, 0, 300, 330, cloth), print),
  path("M-142 18h284", dashes("#888", 1.5, "6 6")),
];

const sign = (label: string, symbol: string, arrow: string, ground: string, ink: string): Svg => [
  rect(0, 0, 660, 136, ground, 6),
  icon(symbol, 72, 68, 82, ink),
  bold(label, 140, 94, 76, ink, -0.02),
  icon(`arrow-${arrow}`, 586, 68, 88, ink, "bold"),
];

export const pieces: Piece[] = [
  {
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
      heavy("wren", 580, 550, 76, INK, -0.04),
      mono("R 160\nR 90\nR 80", 42, 506, 16, INK),
    ],
  },
  {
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
  },
  {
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
  },
  {
    title: "Rev Outdoor logo, black",
    category: "branding",
    tags: ["logo", "fox", "monochrome"],
    description: "The master artwork, on transparency. Rev is Norwegian for fox.",
    altText: "An angular black fox's head above the word REV.",
    ground: "none",
    draw: () => [at(400, 225, fox("#000"), 1.35), wide.mid("REV", 400, 505, 104, "#000", 0.08)],
  },
  {
    title: "Harbour terminal signs",
    category: "branding",
    tags: ["wayfinding", "signage", "sea"],
    description: "Readable at forty metres, in sleet, while running for the 07:10.",
    altText: "Three hanging signs point to Ferries, Tickets and Bicycles.",
    ground: "#2b50e0",
    draw: () => [
      path("M170 0V500M630 0V500", rule(INK, 6)),
      column(70, 80, 152, [
        sign("Ferries", "boat", "up-right", ACID, INK),
        sign("Tickets", "ticket", "right", INK, CHALK),
        sign("Bicycles", "bicycle", "down", CHALK, INK),
      ]),
    ],
  },
  {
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
  },
  {
    title: "Fjordlinje ferry livery",
    category: "branding",
    tags: ["livery", "identity", "sea"],
    description: "An electric ferry needs no funnel, so the stripes went on the hull.",
    altText: "A black ferry with green diagonal stripes crosses a fjord under pale mountains.",
    ground: "#dfe6e6",
    draw: () => [
      path("M0 300L150 90 290 250 440 50 640 260 730 160 800 230V460H0Z", "#b4c3c6"),
      path("M170 340l30-80H590l60 80ZM300 262l20-62H500l44 62Z", "#fff"),
      path("M400 200v-64m-24 24h48", rule(INK, 6)),
      path("M334 216H494l18 26H326Z", INK),
      times(10, (i) => rect(216 + i * 38, 286, 26, 28, INK, 4)),
      clip(path("M60 338H750L680 470H100Z", INK), [
        rect(60, 338, 700, 140, INK),
        times(3, (i) => path(`M${60 + i * 56} 470l70-132h32l-70 132Z`, ACID)),
      ]),
      heavy("fjordlinje", 300, 420, 80, CHALK, -0.03),
      rect(0, 456, 800, 144, "#2b50e0"),
      times(9, (i) => rect(noise(i) * 700, 478 + i * 12, 110, 4, "#fff6")),
    ],
  },
  {
    title: "Kunsthall Øst totes",
    category: "branding",
    tags: ["logo", "merch", "museum"],
    description: "The Ø is the whole identity. It may be any size, as long as it is too big.",
    altText: "A black and a white tote bag, each printed with a huge slashed O.",
    ground: "#ff6a3d",
    draw: () =>
      row(215, 200, 370, [
        tote(INK, [circle(30, 190, 115, rule(ACID, 56)), path("M-130 350L180 30", rule(ACID, 44))]),
        tote(CHALK, [
          heavy("Kunst\nhall", -128, 92, 66, INK, -0.03),
          circle(70, 250, 74, rule(INK, 38)),
          path("M-40 360L180 140", rule(INK, 30)),
        ]),
      ]),
  },
];
