import { around, at, grid, mirrored, row, times } from "#dev/demo/kit/arrange";
import { cycle, swing } from "#dev/demo/kit/numbers";
import {
  circle,
  leaf,
  path,
  pen,
  polar,
  rect,
  type Svg,
  sparkle,
  star,
} from "#dev/demo/kit/shapes";
import { tall, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { BLUE, GREEN, INK, inked, ORANGE, PINK, RED, WHITE, YELLOW } from "./ink";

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

export const lucha: Piece = {
  title: "Friday night lucha",
  category: "print",
  tags: ["poster", "character", "masks"],
  description: "Three falls, no time limit, and every ink in the shop.",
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
};

export const street: Piece = {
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
};

export const skull: Piece = {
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
};
