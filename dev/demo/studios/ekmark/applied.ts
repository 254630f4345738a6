import { clip, column, row, times } from "#dev/demo/kit/arrange";
import { icon } from "#dev/demo/kit/screens";
import { circle, dashes, path, rect, rule, type Svg } from "#dev/demo/kit/shapes";
import { bold, heavy } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { ACID, CHALK, INK } from "./palette";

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

export const signs: Piece = {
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
};

export const ferry: Piece = {
  title: "Oversund ferry livery",
  category: "branding",
  tags: ["livery", "identity", "sea"],
  description: "An electric ferry needs no funnel, so the stripes went on the hull.",
  altText: "A black ferry with green diagonal stripes crosses a fjord under pale mountains.",
  ground: "#dfe6e6",
  draw: () => [
    path("M0 300L150 90 290 250 440 50 640 260 730 160 800 230V460H0Z", "#b4c3c6"),
    path("M170 340l30-80H590l60 80ZM300 262l20-62H500l44 62Z", "#fff"),
    path("M420 200l-18-76", rule(INK, 6)),
    path("M402 124l8 32-62-10Z", "#2b50e0"),
    path("M334 216H494l18 26H326Z", INK),
    times(10, (i) => rect(216 + i * 38, 286, 26, 28, INK, 4)),
    clip(path("M60 338H750L680 470H100Z", INK), [
      rect(60, 338, 700, 140, INK),
      times(3, (i) => path(`M${60 + i * 56} 470l70-132h32l-70 132Z`, ACID)),
    ]),
    heavy("oversund", 300, 420, 80, CHALK, -0.03),
    rect(0, 456, 800, 144, "#2b50e0"),
    times(9, (i) => rect((i * 290) % 720, 478 + i * 12, 110, 4, "#fff6")),
  ],
};

export const totes: Piece = {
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
};
