import { around, at, clip, grid, mirrored, row, times } from "#dev/demo/kit/arrange";
import { noise } from "#dev/demo/kit/numbers";
import {
  circle,
  leaf,
  oval,
  path,
  pen,
  polar,
  rect,
  type Svg,
  star,
  wave,
} from "#dev/demo/kit/shapes";
import { italic, mono, script, serif } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { tideMark } from "./identity";
import { COBALT, CORAL, CREAM, DEEP, OLIVE, ROSE, SUN } from "./palette";

const shadow = (width: number): Svg => oval(8, 0, width, 12, "#0002");

const can = (flavour: string, color: string, flesh: string): Svg => [
  shadow(105),
  rect(-76, -420, 152, 420, "#c4c7cc", 10),
  clip(rect(-92, -404, 184, 396, color, 24), [
    rect(-92, -404, 184, 396, color),
    at(22, -140, [
      circle(0, 0, 104, pen(flesh, 9, CREAM)),
      around(8, path("M0-16L-25-78Q0-88 25-78Z", pen(flesh, 8, flesh))),
    ]),
    rect(-76, -404, 14, 400, "#fff3"),
    rect(62, -404, 30, 400, "#0001"),
  ]),
  italic.mid("Zest", 0, -312, 72, CREAM),
  mono.mid(flavour, 0, -278, 15, CREAM, 0.15),
];

export const zest: Piece = {
  title: "Zest cans",
  category: "branding",
  tags: ["packaging", "drinks", "can"],
  isFeatured: true,
  description: "Three sodas, one slice. The fruit wraps round the side, so a full shelf joins up.",
  altText: "Orange, green and pink soda cans, each with a big citrus slice.",
  ground: CREAM,
  draw: () =>
    row(175, 515, 225, [
      can("ORANGE", "#f2611d", "#ffac33"),
      can("LIME", "#1f8f57", "#a6d645"),
      can("GRAPEFRUIT", "#dc3a74", "#ff9a94"),
    ]),
};

const sardine = (body: string, ink: string): Svg => [
  path("M-150 0Q-70-62 110-8L156-36 144 0 156 36 110 8Q-70 62-150 0Z", body),
  circle(-118, -4, 6, ink),
  path("M-96-20q14 20 0 40", pen(ink, 3)),
  times(7, (i) => path(`M${-72 + i * 22} -14q10 7 0 14q10 7 0 14`, pen(ink, 2.5))),
];

const tin = (recipe: string, color: string, ink: string): Svg => [
  rect(-182, -106, 380, 236, "#0003", 60),
  rect(-190, -118, 380, 236, pen("#b98a35", 3, "#ebc777"), 60),
  rect(-176, -104, 352, 208, color, 48),
  serif.mid("Dona Sardinha", 0, -48, 40, ink),
  at(0, 10, sardine(ink, color)),
  mono.mid(recipe, 0, 80, 16, ink, 0.2),
];

export const sardines: Piece = {
  title: "Dona Sardinha tins",
  category: "branding",
  tags: ["packaging", "fish", "food"],
  isFeatured: true,
  description: "Two inks a tin, printed straight on the metal, for a cannery in Matosinhos.",
  altText: "Four sardine tins in red, blue, cream and green, each with one patterned fish.",
  ground: ROSE,
  draw: () => [
    at(212, 165, tin("IN TOMATO", CORAL, CREAM), 0.92, -8),
    at(592, 170, tin("IN SEA SALT", COBALT, CREAM), 0.92, 6),
    at(208, 435, tin("WITH LEMON", CREAM, DEEP), 0.92, 5),
    at(588, 438, tin("IN OLIVE OIL", OLIVE, SUN), 0.92, -7),
  ],
};

const bottle = (harvest: string, label: string, ink: string): Svg => [
  shadow(90),
  path(
    "M-22-450h44v80C22-330 78-330 78-280V-16q0 16-16 16H-62q-16 0-16-16V-280C-78-330-22-330-22-370Z",
    "#1d2f1c",
  ),
  rect(-26, -470, 52, 70, label, 5),
  rect(-78, -265, 156, 230, label),
  path("M-48-140L40-218", pen(ink, 3)),
  times(3, (i) => [
    leaf(-36 + i * 27, -151 - i * 24, 50, -8, ink),
    leaf(-36 + i * 27, -151 - i * 24, 50, 96, ink),
  ]),
  oval(38, -146, 11, 14, "#1d2f1c"),
  serif.mid("Oliva", 0, -78, 48, ink),
  mono.mid(harvest, 0, -52, 12, ink, 0.15),
  path("M-58-284q4-22 28-36", pen("#fff5", 6)),
];

export const oil: Piece = {
  title: "Oliva, three harvests",
  category: "branding",
  tags: ["packaging", "label", "food"],
  description: "The label ripens with the fruit, from the first green pressing to the last.",
  altText: "Three dark bottles of olive oil with a sprig on each label, before a yellow sun.",
  ground: "#b9c48a",
  draw: () => [
    circle(400, 330, 285, "#f3dc86"),
    rect(0, 500, 800, 100, "#8b9c5c"),
    row(200, 540, 200, [
      bottle("OCTOBER", CREAM, OLIVE),
      bottle("NOVEMBER", SUN, DEEP),
      bottle("DECEMBER", CORAL, CREAM),
    ]),
  ],
};

const bag = (origin: string, color: string, sun: string, ink: string): Svg => [
  shadow(150),
  path("M-125-410h250l12 370-10 40h-254l-10-40Z", color),
  path("M-125-410h250l1 36h-252ZM-137-40h274l-10 40h-254Z", "#0002"),
  at(0, -262, tideMark(sun, ink, color), 0.68),
  serif.mid("Low Tide", 0, -122, 50, ink),
  mono.mid(origin, 0, -82, 16, ink, 0.2),
];

export const coffee: Piece = {
  title: "Low Tide coffee bags",
  category: "branding",
  tags: ["packaging", "coffee"],
  description: "Morning and evening roasts. The decaf gets the moon.",
  altText: "A cream coffee bag with a red sun and a navy one with a pale moon.",
  ground: SUN,
  draw: () => [
    rect(400, 0, 400, 600, "#6fb1b5"),
    rect(0, 480, 800, 120, "#0001"),
    row(205, 515, 390, [
      bag("EARLY · BRAZIL", CREAM, CORAL, DEEP),
      bag("LATE · DECAF", DEEP, "#cfe6e4", CREAM),
    ]),
  ],
};

const bar = (name: string, color: string, motif: Svg): Svg => [
  rect(8, 10, 200, 440, "#0004", 4),
  clip(rect(0, 0, 200, 440, color, 4), [
    rect(0, 0, 200, 440, color),
    grid(
      0,
      0,
      5,
      50,
      55,
      times(45, () => motif),
    ),
  ]),
  path("M24 330V190a76 76 0 0 1 152 0V330Z", CREAM),
  leaf(100, 205, 62, 0, "#4a2417"),
  path("M100 196v-44", pen(CREAM, 2)),
  italic.mid("Roça", 100, 262, 56, "#4a2417"),
  mono.mid(name, 100, 305, 14, "#4a2417"),
];

export const chocolate: Piece = {
  title: "Roça chocolate wrappers",
  category: "branding",
  tags: ["packaging", "pattern", "chocolate"],
  description: "A pattern for each bar, so that people can ask for the wavy one.",
  altText: "Three chocolate bars wrapped in leaves, waves and suns, on dark brown.",
  ground: "#4a2417",
  draw: () => [
    at(50, 100, bar("70% MINT", OLIVE, leaf(5, 45, 56, 42, "#9fd3a0")), 1, -5),
    at(
      300,
      70,
      bar(
        "62% SEA SALT",
        COBALT,
        path(`${wave(0, 14, 25, 7, 2)}${wave(0, 41, 25, 7, 2)}`, pen(ROSE, 8)),
      ),
    ),
    at(550, 84, bar("55% ORANGE", CORAL, star(25, 27, 10, 24, 13, SUN)), 1, 5),
  ],
};

const tub = (flavour: string, color: string, scoop: string): Svg => [
  shadow(95),
  at(40, -230, rect(-11, -110, 22, 120, CREAM, 11), 1, 22),
  circle(0, -195, 92, scoop),
  times(5, (i) => circle(-80 + i * 40, -168, 27, scoop)),
  times(9, (i) => oval(...polar(22 + i * 5, i * 137, 0, -218), 5, 3, color)),
  clip(path("M-108-150h216L84 0H-84Z", color), [
    rect(-110, -150, 220, 150, color),
    times(8, (i) => circle(-98 + i * 28, 0, 14, CREAM)),
  ]),
  rect(-114, -160, 228, 16, CREAM, 8),
  script.mid("Neve", 0, -74, 58, CREAM),
  mono.mid(flavour, 0, -36, 15, CREAM, 0.15),
];

export const gelato: Piece = {
  title: "Neve gelato cups",
  category: "branding",
  tags: ["packaging", "ice cream", "lettering"],
  description: "The scalloped foot of each cup comes from the awning over the shop.",
  altText: "Three cups of gelato under a red and white awning, on sky blue.",
  ground: "#a9dbe0",
  draw: () => [
    times(10, (i) => rect(i * 80, -50, 80, 165, i % 2 ? CREAM : CORAL, 40)),
    rect(0, 490, 800, 110, "#7cc0c9"),
    row(155, 530, 245, [
      tub("PISTACHIO", OLIVE, "#cfe08f"),
      tub("CHERRY", "#b8234a", ROSE),
      tub("MANGO", "#e06a12", "#ffd562"),
    ]),
  ],
};

export const honey: Piece = {
  title: "Mel da Serra jar",
  category: "branding",
  tags: ["packaging", "label", "honey"],
  description: "A small label, because the honey is the best colour we had.",
  altText: "A jar of amber honey with a bee on a six-sided label, before a dark honeycomb.",
  ground: "#2a1c12",
  draw: () => [
    times(56, (i) =>
      star(
        (i % 8) * 114 + (Math.floor(i / 8) % 2) * 57,
        Math.floor(i / 8) * 99,
        3,
        60,
        60,
        noise(i) > 0.7 ? "#7a4a12" : "#3b2815",
      ),
    ),
    rect(270, 110, 260, 70, "#d98410"),
    rect(220, 150, 360, 400, "#f5a31a", 70),
    path("M248 240v220", pen("#fff6", 12)),
    rect(255, 60, 290, 68, CREAM, 12),
    times(14, (i) => path(`M${276 + i * 19} 74v40`, pen("#0002", 3))),
    star(400, 350, 3, 156, 156, CREAM),
    at(400, 290, [
      mirrored([leaf(8, -12, 76, 72, "#8fc3c9"), path("M4-42q4-16 16-18", pen(DEEP, 3))]),
      clip(oval(0, 10, 25, 38, SUN), [
        oval(0, 10, 25, 38, SUN),
        times(3, (i) => rect(-30, -8 + i * 20, 60, 10, DEEP)),
      ]),
      circle(0, -30, 16, DEEP),
    ]),
    serif.mid("Mel", 400, 416, 84, DEEP),
    mono.mid("DA SERRA", 400, 448, 18, CORAL, 0.2),
  ],
};
