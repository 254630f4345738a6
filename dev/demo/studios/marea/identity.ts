import { around, at, clip, column, grid, mirrored, times } from "#dev/demo/kit/arrange";
import { cycle, swing } from "#dev/demo/kit/numbers";
import {
  arc,
  circle,
  leaf,
  oval,
  path,
  pen,
  rect,
  type Svg,
  sparkle,
  star,
  wave,
} from "#dev/demo/kit/shapes";
import { italic, mono, serif } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { COBALT, CORAL, CREAM, DEEP, OLIVE, ROSE, SUN } from "./palette";

export const tideMark = (sun: string, sea: string, ground: string, time = 0): Svg =>
  clip(circle(0, 0, 120, sun), [
    arc(0, 8 - 8 * swing(time + 0.25), 118, 260, 460, sun),
    path(`${wave(-260 + time * 80, 8, 40, 9, 12)}V130H-260Z`, pen(ground, 12, ground)),
    times(4, (i) => path(wave(-260 + time * 80, 22 + i * 27, 40, 9, 12), pen(sea, 12))),
  ]);

export const lowTide: Piece = {
  title: "Low Tide identity",
  category: "branding",
  tags: ["logo", "coffee", "identity"],
  isFeatured: true,
  description: "A mark for a roastery by the harbour, drawn to hold up on a rubber stamp.",
  altText: "A yellow sun sets into four cream waves above the words Low Tide, on deep blue.",
  ground: DEEP,
  draw: () => [
    at(400, 215, tideMark(SUN, CREAM, DEEP), 1.15),
    serif.mid("Low Tide", 400, 465, 100, CREAM),
    mono.mid("COFFEE ROASTERS", 400, 516, 22, SUN, 0.35),
  ],
};

export const tideLoop: Piece = {
  title: "Low Tide, rolling",
  category: "animation",
  tags: ["logo", "loop", "coffee"],
  description: "The roastery's seal, set moving for the screen above the counter.",
  altText: "Waves roll under a bobbing red sun inside a ring of lettering, on yellow.",
  ground: SUN,
  motion: { format: "gif", seconds: 1.2 },
  draw: (time) =>
    at(400, 300, [
      circle(0, 0, 255, CREAM),
      circle(0, 0, 241, pen(DEEP, 3)),
      at(0, 0, tideMark(CORAL, DEEP, CREAM, time), 1.25),
      serif.ring("LOW TIDE", 172, 64, DEEP),
      mono.ring("ROASTED BY THE HARBOUR", -204, 27, DEEP),
      mirrored(sparkle(194, -24, 18, CORAL)),
    ]),
};

const wheat = [
  path("M0 110V-60", pen(SUN, 6)),
  times(4, (i) => mirrored(leaf(3, 60 - i * 36, 62, 42, SUN))),
  leaf(0, -62, 62, 0, SUN),
];

export const bakery: Piece = {
  title: "Padaria Aurora seal",
  category: "branding",
  tags: ["logo", "badge", "bakery"],
  description: "One ear of wheat for a bakery that has opened at five since 1962.",
  altText: "A round red seal with a golden ear of wheat, on pink and cream stripes.",
  ground: CREAM,
  draw: () => [
    times(10, (i) => rect(20 + i * 80, 0, 40, 600, ROSE)),
    at(
      400,
      300,
      [
        around(28, circle(0, -232, 29, "#9c2a1c")),
        circle(0, 0, 238, "#9c2a1c"),
        [222, 140].map((radius) => circle(0, 0, radius, pen(CREAM, 3))),
        serif.ring("PADARIA AURORA", 163, 50, CREAM, 0.06),
        mono.ring("LISBOA · DESDE 1962", -191, 26, SUN),
        at(0, 6, wheat),
      ],
      1,
      -8,
    ),
  ],
};

const tile = clip(rect(-99, -99, 198, 198, CREAM), [
  rect(-99, -99, 198, 198, "#fffaf0"),
  around(4, [
    circle(100, 100, 56, COBALT),
    circle(100, 100, 38, pen(CREAM, 4)),
    circle(100, 100, 20, SUN),
    leaf(0, -16, 78, 0, COBALT),
    leaf(16, -16, 48, 45, "#7fa6e0"),
  ]),
  circle(0, 0, 11, CORAL),
]);

export const azulejo: Piece = {
  title: "Casa Anil wrapping paper",
  category: "print",
  tags: ["pattern", "tiles", "packaging"],
  description: "Redrawn from the tiles in the shop's own doorway. It repeats every 10 cm.",
  altText: "Blue and yellow flower tiles behind a label that reads Casa Anil.",
  ground: "#c9d4e8",
  draw: () => [
    grid(
      100,
      100,
      4,
      200,
      200,
      times(12, () => tile),
    ),
    rect(200, 200, 400, 200, COBALT),
    rect(212, 212, 376, 176, pen(CREAM, 2)),
    italic.mid("Casa Anil", 400, 312, 72, CREAM),
    mono.mid("SOAP AND LINEN", 400, 354, 17, SUN, 0.3),
  ],
};

const sheet = (width: number, height: number, color: string): Svg => [
  rect(6, 8, width, height, "#0003"),
  rect(0, 0, width, height, color),
];

const fig = (skin: string): Svg => [
  path("M-9-78h18C12-36 62-22 62 22 62 86-62 86-62 22-62-22-12-36-9-78Z", skin),
  path("M0-30C14-12 44-2 44 24 44 66-44 66-44 24-44-2-14-12 0-30Z", CORAL),
  at(0, 22, around(9, oval(0, -19, 2.5, 7, CREAM))),
];

export const stationery: Piece = {
  title: "Figo menu and cards",
  category: "print",
  tags: ["menu", "stationery", "restaurant", "logo"],
  description:
    "The menu changes daily, so the kitchen prints it on sheets that carry only the fig.",
  altText: "A menu, two cards and a coaster with a cut fig, on a green table.",
  ground: OLIVE,
  draw: () => [
    at(
      60,
      80,
      [
        sheet(330, 470, CREAM),
        at(165, 100, fig("#4a1f45"), 0.85),
        italic.mid("Figo", 165, 240, 76, "#4a1f45"),
        column(
          40,
          305,
          38,
          ["Clams, coriander", "Tomato rice", "Grilled bream", "Figs and honey"].map((dish, i) => [
            serif(dish, 0, 0, 19, DEEP),
            mono.end(`${cycle([12, 9, 18, 6], i)}`, 250, 0, 16, CORAL),
            path("M0 12h250", pen("#0003", 1)),
          ]),
        ),
      ],
      1,
      -5,
    ),
    at(470, 50, [sheet(270, 160, "#4a1f45"), italic.mid("Figo", 135, 104, 84, ROSE)], 1, 7),
    at(
      450,
      262,
      [
        sheet(270, 160, ROSE),
        serif("A table\nfor two?", 22, 52, 36, "#4a1f45"),
        mono("figo.example", 22, 136, 14, DEEP),
      ],
      1,
      -4,
    ),
    at(665, 475, [
      circle(5, 7, 92, "#0003"),
      circle(0, 0, 92, SUN),
      at(0, 0, fig("#4a1f45"), 0.85, 14),
    ]),
  ],
};

export const salt: Piece = {
  title: "Sal e Sol lettering",
  category: "typography",
  tags: ["lettering", "sign", "shadow"],
  description: "For the shutter of a beach kiosk. The shadow falls as it does at six in August.",
  altText: "Sal e Sol in cream italics with a long striped shadow, above blue waves.",
  ground: CORAL,
  draw: () => [
    star(655, 135, 18, 100, 70, SUN),
    path(`${wave(-20, 545, 60, 12, 14)}V600H0Z`, DEEP),
    times(31, (i) => {
      const ink = i === 30 ? CREAM : cycle([SUN, ROSE, DEEP], i / 10);
      return at(30 - i, 30 - i, [
        italic("Sal", 80, 245, 260, ink),
        italic("e Sol", 140, 465, 245, ink),
      ]);
    }),
  ],
};
