import { around, at, column, row, times } from "#dev/demo/kit/arrange";
import { button, icon } from "#dev/demo/kit/screens";
import { circle, leaf, path, pen, rect, type Svg } from "#dev/demo/kit/shapes";
import { heavy, italic, mono, sans, serif } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { menu, WHITE } from "./page";

const GREEN = "#1d4a2f";
const RED = "#d9402a";
const GOLD = "#f6c445";
const BLUSH = "#fbd9c4";

const apple = (color: string): Svg => [
  path("M0-60q0-34 16-50", pen("#4a2a1a", 9)),
  leaf(10, -84, 70, 62, "#4f9d4a"),
  path("M0-62C110-120 130 60 44 92Q20 100 0 90Q-20 100-44 92C-130 60-110-120 0-62Z", color),
  path("M-66-14q4-28 26-34", pen("#fff8", 9)),
];

const tree = [
  rect(-8, -70, 16, 70, BLUSH),
  circle(0, -120, 72, "#4f9d4a"),
  at(0, -120, around(7, circle(0, -44, 9, RED))),
];

const VARIETIES = [
  { name: "Ruby Russet", note: "Sharp, then honey", color: RED },
  { name: "Huon Gold", note: "Made for pies", color: GOLD },
  { name: "Early Green", note: "Loudest crunch", color: "#9cc84b" },
];
const STEPS = {
  basket: "We pick on Monday",
  package: "Pack in straw on Tuesday",
  truck: "You crunch by Thursday",
};

export const orchard: Piece = {
  title: "Orchard shop, the whole page",
  category: "web_design",
  tags: ["landing page", "shop", "food"],
  isFeatured: true,
  description: "From the first apple to the footer. Zoom in to read it.",
  altText:
    "A very tall page for an orchard: a big red apple, three varieties, delivery steps, a quotation and box prices.",
  ground: WHITE,
  size: [720, 2800],
  draw: () => [
    rect(0, 0, 720, 540, GOLD),
    menu("Windfall", ["Apples", "Cider", "Visit", "Basket"], GREEN),
    serif("Picked\non\nMonday.", 32, 196, 80, GREEN),
    sans("Old varieties, posted from the tree.", 34, 424, 19, GREEN),
    button("Choose a box", 32, 452, 160, GREEN, WHITE),
    at(544, 300, apple(RED), 1.48, 8),
    serif.mid("Ripe this week", 360, 640, 48, GREEN),
    row(
      32,
      680,
      224,
      VARIETIES.map(({ name, note, color }) => [
        rect(0, 0, 208, 300, BLUSH, 16),
        at(104, 124, apple(color), 0.72),
        serif.mid(name, 104, 242, 25, GREEN),
        sans.mid(note, 104, 270, 16, GREEN),
      ]),
    ),
    rect(0, 1050, 720, 640, GREEN),
    serif("Three days, tree to door", 32, 1140, 48, WHITE),
    column(
      68,
      1220,
      84,
      Object.entries(STEPS).map(([symbol, step]) => [
        circle(0, 0, 32, GOLD),
        icon(symbol, 0, 0, 34, GREEN),
        sans(step, 54, 10, 28, WHITE),
      ]),
    ),
    row(
      96,
      1690,
      170,
      times(4, (i) => at(0, 0, tree, i % 2 ? 1.25 : 1)),
    ),
    rect(0, 1690, 720, 340, RED),
    italic.mid("“I had forgotten that\napples taste of\nsomething.”", 360, 1800, 56, WHITE),
    mono.mid("A NOTE LEFT IN AN EMPTY BOX", 360, 1974, 15, BLUSH, 0.15),
    serif.mid("Pick your box", 360, 2126, 48, GREEN),
    row(
      32,
      2166,
      336,
      ["Lunchbox", "Household"].map((name, i) => [
        rect(0, 0, 320, 300, i ? GOLD : BLUSH, 16),
        serif(name, 28, 56, 30, GREEN),
        serif(`$${18 + i * 16}`, 28, 152, 88, GREEN),
        sans(`${2 + i * 3} kg, every fortnight`, 28, 198, 18, GREEN),
        button("Start with this", 28, 230, 264, GREEN, WHITE),
      ]),
    ),
    rect(0, 2540, 720, 260, GREEN),
    heavy.fit("Windfall", 32, 2710, 656, GOLD),
    sans("Huon Valley, Tasmania · The gate is open on weekends", 34, 2762, 16, WHITE),
  ],
};
