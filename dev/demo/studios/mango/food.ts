import { around, at, grid, times } from "#dev/demo/kit/arrange";
import { cycle } from "#dev/demo/kit/numbers";
import { circle, leaf, oval, path, pen, polar, rect, star } from "#dev/demo/kit/shapes";
import { script } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { BLUE, GREEN, INK, inked, mango, ORANGE, PINK, RED, smile, WHITE, YELLOW } from "./ink";

export const stickers: Piece = {
  title: "Fruit stall stickers",
  category: "illustration",
  tags: ["stickers", "character", "food"],
  isFeatured: true,
  description: "One with every kilo. The avocado always runs out first.",
  altText: "Six smiling fruits: mango, watermelon, avocado, pineapple, strawberry and lemon.",
  ground: "#8fd8ff",
  draw: () =>
    grid(
      150,
      165,
      3,
      250,
      272,
      [
        mango,
        [
          path("M-100-36a100 106 0 0 0 200 0Z", inked(GREEN)),
          path("M-80-36a80 84 0 0 0 160 0Z", inked(PINK)),
          smile(0, -8),
        ],
        [
          path("M0-92C44-92 44-40 64-4C110 110-110 110-64-4C-44-40-44-92 0-92Z", inked("#c5e86c")),
          circle(0, 34, 30, inked("#a85a2e")),
          smile(0, -36),
        ],
        [
          [-40, 40, 0].map((angle) => leaf(0, -30, 76, angle, inked(GREEN))),
          rect(-58, -42, 116, 136, inked(YELLOW), 52),
          path("M-32 58l10 10 10-10M12 58l10 10 10-10M-10-24l10 10 10-10", pen(INK, 4)),
          smile(0, 14),
        ],
        [
          path("M0 92C-50 80-120-60 0-60S50 80 0 92Z", inked(RED)),
          [-80, 80, -30, 30].map((angle) => leaf(0, -52, 54, angle, inked(GREEN))),
          path("M-18 48v4M18 48v4M0 66v4M-46-22v4M46-22v4", pen(YELLOW, 6)),
          smile(0, 2),
        ],
        [
          path(
            "M-98 0Q-84-10-78-26C-50-86 50-86 78-26Q84-10 98 0Q84 10 78 26C50 86-50 86-78 26Q-84 10-98 0Z",
            inked(YELLOW),
          ),
          smile(0, -4),
        ],
      ].map((fruit, i) => [
        circle(5, 8, 117, "#0002"),
        circle(0, 0, 117, WHITE),
        at(0, 0, fruit, 0.98, i % 2 ? 10 : -10),
      ]),
    ),
};

export const breakfast: Piece = {
  title: "Breakfast icon set",
  category: "illustration",
  tags: ["icons", "food", "menu"],
  description: "Six of forty icons for a diner's menu, all on one six-point line.",
  altText: "Icons of an egg, coffee, toast, pancakes, a doughnut and juice on coloured squares.",
  ground: INK,
  draw: () =>
    grid(
      136,
      152,
      3,
      264,
      296,
      [
        [
          path("M-10-80C50-100 60-50 84-20S70 70 20 74-50 96-76 44-70-66-10-80Z", inked(WHITE)),
          circle(0, 0, 36, inked(YELLOW)),
        ],
        [
          circle(62, 10, 26, pen(INK, 12)),
          path("M-66-26H62V20a54 54 0 0 1-54 54h-20a54 54 0 0 1-54-54Z", inked(RED)),
          path("M-84 76H80M-24-48q-14-16 0-28t0-24M20-48q-14-16 0-28t0-24", inked()),
        ],
        [
          path("M-64 80V-20C-110-100 110-100 64-20V80Z", inked("#f3c27a")),
          at(0, 12, rect(-24, -20, 48, 40, inked(YELLOW), 6), 1, -12),
        ],
        [
          times(4, (i) => rect(-84, 44 - i * 28, 168, 28, inked("#f3c27a"), 14)),
          path("M-56-40H56v24q-12 20-24 0v34q-14 20-28 0v-30q-60 14-60-28Z", inked("#a85a2e")),
          rect(-20, -62, 40, 22, inked(YELLOW), 4),
        ],
        [
          circle(0, 0, 86, inked("#f3c27a")),
          circle(0, -2, 68, inked(PINK)),
          circle(0, 0, 24, inked(WHITE)),
          around(9, path("M-5-50l10 6", pen(WHITE, 6))),
        ],
        [
          circle(52, -54, 32, inked(GREEN)),
          path("M-6-40l-12-56h-30", pen(INK, 10)),
          path("M-56-56H56L42 88H-42Z", inked(WHITE)),
          path("M-52-20H52L42 88H-42Z", inked(YELLOW)),
        ],
      ].map((food, i) => [
        rect(-128, -144, 256, 288, cycle([BLUE, YELLOW, PINK, GREEN, WHITE, ORANGE], i), 14),
        at(0, 0, food, 1.1),
      ]),
    ),
};

export const taco: Piece = {
  title: "Señor Taco mascot",
  category: "branding",
  tags: ["logo", "mascot", "food", "character"],
  description: "A logo with legs, for a truck that is never in the same place twice.",
  altText: "A smiling taco strides along in red shoes above the words Señor Taco.",
  ground: "#fff0cf",
  draw: () => [
    star(400, 240, 20, 222, 196, BLUE),
    path(
      "M360 320l-34 80M440 320l50 30-6 52M250 280q-60-4-64-70M550 270q56 10 50 60",
      pen(INK, 11),
    ),
    [
      oval(312, 408, 38, 18, inked(RED)),
      oval(502, 408, 38, 18, inked(RED)),
      circle(186, 200, 21, inked(WHITE)),
      circle(598, 336, 21, inked(WHITE)),
    ],
    at(
      400,
      320,
      [
        times(9, (i) =>
          circle(...polar(162, -76 + i * 19, 0, -12), 30, inked(i % 3 === 1 ? RED : GREEN)),
        ),
        path("M-164 0a164 172 0 0 1 328 0Z", inked(YELLOW)),
        at(0, -92, smile(0, 0), 2.1),
      ],
      1,
      -5,
    ),
    script.mid("Señor Taco", 400, 548, 104, pen(INK, 14, INK)),
    script.mid("Señor Taco", 400, 545, 104, ORANGE),
  ],
};
