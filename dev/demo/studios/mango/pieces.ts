import { around, at, clip, grid, mirrored, row, times } from "#dev/demo/kit/arrange";
import { cycle, swing } from "#dev/demo/kit/numbers";
import {
  circle,
  leaf,
  oval,
  path,
  pen,
  polar,
  rect,
  type Svg,
  sparkle,
  star,
} from "#dev/demo/kit/shapes";
import { script, tall, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { BLUE, GREEN, INK, inked, mango, ORANGE, PINK, RED, smile, WHITE, YELLOW } from "./ink";

const jungle = (x: number, y: number, angle: number, color: string): Svg =>
  at(
    x,
    y,
    [-56, 56, -28, 28, 0].map((turn) =>
      at(0, 0, [leaf(0, 0, 250, 0, inked(color)), path("M0 0V-200", pen(INK, 4))], 1, turn),
    ),
    1,
    angle,
  );

const mask = (cloth: string, trim: string, crest: Svg): Svg => [
  path("M0-150C130-150 126 10 96 80Q70 150 0 150T-96 80C-126 10-130-150 0-150Z", inked(cloth)),
  mirrored([
    path("M10 8Q14-50 98-72Q112 36 40 30Z", inked(trim)),
    path("M26 4Q48-32 78-18Q70 18 26 4Z", inked(WHITE)),
    circle(50, -7, 8, INK),
  ]),
  rect(-52, 58, 104, 64, inked(trim), 32),
  rect(-34, 74, 68, 32, inked(WHITE), 16),
  path("M-32 90h64M-12 76v28M12 76v28", pen(INK, 3)),
  at(0, -92, crest),
];

const house = (height: number, wall: string, door: string, name: string): Svg => [
  path(`M0 0V${-height}h40a50 44 0 0 1 100 0h40V0Z`, inked(wall)),
  circle(90, -height, 14, inked(WHITE)),
  grid(
    28,
    44 - height,
    2,
    80,
    92,
    times(height > 340 ? 4 : 2, () => [
      path("M0 62V22a22 22 0 0 1 44 0V62Z", inked(INK)),
      rect(-6, 46, 56, 18, inked(door)),
    ]),
  ),
  rect(16, -152, 148, 40, inked(WHITE), 6),
  tall.mid(name, 90, -121, 26, INK, 0.08),
  path("M56 0V-62a34 34 0 0 1 68 0V0Z", inked(door)),
];

const marigold = (color: string): Svg => [
  around(10, circle(0, -36, 15, inked(color))),
  circle(0, 0, 37, color),
  circle(0, 0, 22, INK),
];

export const pieces: Piece[] = [
  {
    title: "Tiger in the ferns",
    category: "illustration",
    tags: ["character", "animals", "jungle"],
    isFeatured: true,
    description: "He believes that he is hiding. For a children's zoo trail.",
    altText: "A round orange tiger's face looks out from big green leaves, on pink.",
    ground: PINK,
    draw: () => [
      jungle(60, 330, -10, "#0e8a66"),
      jungle(740, 330, 10, "#0e8a66"),
      at(400, 300, [
        rect(-150, 120, 300, 260, inked(ORANGE), 90),
        oval(0, 280, 80, 110, inked(WHITE)),
        mirrored([circle(150, -150, 60, inked(ORANGE)), circle(150, -150, 30, INK)]),
        oval(0, 0, 220, 186, inked(ORANGE)),
        mirrored([
          path(
            "M216-34L140-8 220 8ZM214 40L146 46 198 80ZM0-168L70-150 0-134ZM0-118L48-104 0-90Z",
            INK,
          ),
          circle(84, -36, 38, inked(WHITE)),
          circle(76, -32, 19, INK),
          circle(70, -40, 6, WHITE),
        ]),
        rect(-26, 96, 52, 66, inked(RED), 26),
        mirrored([
          oval(52, 78, 58, 48, inked(WHITE)),
          circle(52, 72, 4, INK),
          circle(74, 82, 4, INK),
          circle(52, 94, 4, INK),
        ]),
        path("M-34 22H34L0 62Z", pen(INK, 14, INK)),
      ]),
      jungle(70, 670, 16, GREEN),
      jungle(730, 670, -16, GREEN),
    ],
  },
  {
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
            path(
              "M0-92C44-92 44-40 64-4C110 110-110 110-64-4C-44-40-44-92 0-92Z",
              inked("#c5e86c"),
            ),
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
  },
  {
    title: "Friday night lucha",
    category: "print",
    tags: ["poster", "character", "masks"],
    description: "Three falls, no time limit, four inks.",
    altText: "Three wrestling masks in blue, red and green under the words Lucha Libre.",
    ground: YELLOW,
    draw: () => [
      at(400, 340, around(18, path("M0 0L-50-600H50Z", "#ffb01f"))),
      wide.mid("¡LUCHA LIBRE!", 404, 112, 76, pen(INK, 12, INK)),
      wide.mid("¡LUCHA LIBRE!", 400, 108, 76, WHITE),
      at(
        150,
        345,
        mask(BLUE, WHITE, path("M10-36L-22 6H-2L-10 36 22-8H2Z", inked(YELLOW))),
        0.95,
        -10,
      ),
      at(650, 345, mask(GREEN, PINK, sparkle(0, 0, 34, inked(WHITE))), 0.95, 10),
      at(400, 330, mask(RED, YELLOW, star(0, 0, 5, 36, 16, inked(WHITE))), 1.15),
      rect(0, 532, 800, 68, INK),
      tall.mid("VIERNES · 20:30 · ARENA DEL BARRIO", 400, 580, 34, YELLOW, 0.12),
    ],
  },
  {
    title: "Calle Limón",
    category: "illustration",
    tags: ["street", "architecture", "colour"],
    description: "Our street, in the order that we visit it each morning.",
    altText: "Four bright shopfronts under a string of paper flags.",
    ground: "#bfeee0",
    draw: () => [
      row(40, 540, 180, [
        house(300, PINK, YELLOW, "CAFÉ"),
        house(372, YELLOW, RED, "PANADERÍA"),
        house(290, BLUE, ORANGE, "FLORES"),
        house(366, RED, GREEN, "TACOS"),
      ]),
      rect(-10, 540, 820, 80, inked("#f3d9b1")),
      times(12, (i) =>
        at(
          12 + i * 66,
          14 + 46 * swing(i / 23),
          path(
            "M-8 0H60M0 0V44l13-9 13 9 13-9 13 9V0Z",
            pen(INK, 4, cycle([PINK, WHITE, ORANGE, GREEN], i)),
          ),
          1,
          10 - i * 1.85,
        ),
      ),
    ],
  },
  {
    title: "Toucan, off duty",
    category: "illustration",
    tags: ["bird", "animals", "character"],
    description: "Mostly beak. Drawn for the lid of a jigsaw.",
    altText: "A toucan with a huge striped beak sits on a branch before a yellow sun.",
    ground: "#0e8a66",
    draw: () => [
      circle(420, 280, 240, inked(YELLOW)),
      jungle(0, 640, 35, GREEN),
      jungle(820, 640, -30, GREEN),
      path("M270 420L220 570H300L330 430Z", inked(INK)),
      rect(-20, 462, 840, 34, inked("#a85a2e"), 17),
      path("M340 100C220 100 200 300 236 430Q420 480 430 300V160Q410 100 340 100Z", inked(INK)),
      path("M410 140C320 90 280 180 310 260S424 340 424 280Z", WHITE),
      clip(
        path("M404 124C540 80 680 130 690 250Q560 210 408 226Z", INK),
        [ORANGE, PINK, RED, INK].map((color, i) => rect(400 + i * 80, 80, 90, 180, color)),
      ),
      path("M404 124C540 80 680 130 690 250Q560 210 408 226ZM408 184Q580 160 684 240", inked()),
      circle(360, 172, 25, inked(BLUE)),
      circle(362, 172, 10, INK),
      path("M262 290q-8 80 30 110M292 316q0 44 26 66", pen("#6b548a", 6)),
      path("M320 450v34M340 450v34M372 440v44", pen(BLUE, 13)),
    ],
  },
  {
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
  },
  {
    title: "Sugar skull",
    category: "illustration",
    tags: ["character", "flowers", "festival"],
    description: "For our grandmother's altar, with the marigolds that she grew.",
    altText: "A white sugar skull with flower eyes, ringed by marigolds on purple.",
    ground: "#5a2a9e",
    draw: () =>
      at(400, 300, [
        mirrored(
          times(4, (i) =>
            at(...polar(305, 44 + i * 31), [
              leaf(0, 0, 100, 20 + i * 45, inked(GREEN)),
              marigold(i % 2 ? YELLOW : ORANGE),
            ]),
          ),
        ),
        path(
          "M0-240C220-240 230 20 150 90Q120 110 120 160Q120 240 0 240T-120 160Q-120 110-150 90C-230 20-220-240 0-240Z",
          inked(WHITE),
        ),
        mirrored([
          at(80, -30, marigold(PINK), 1.3),
          leaf(14, -140, 70, 58, inked(GREEN)),
          times(4, (i) => circle(...polar(88, 140 + i * 16, 80, -24), 6, BLUE)),
        ]),
        leaf(0, -130, 88, 0, inked(RED)),
        path("M0 30C-50 84-16 100 0 82C16 100 50 84 0 30Z", INK),
        grid(
          -78,
          128,
          6,
          26,
          30,
          times(12, () => rect(0, 0, 26, 30, pen(INK, 5), 9)),
        ),
      ]),
  },
  {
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
  },
];
