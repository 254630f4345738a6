import { around, at, grid, times, warp } from "#dev/demo/kit/arrange";
import { cycle, noise } from "#dev/demo/kit/numbers";
import { circle, dashes, path, pen, rect, rule, type Svg, wave } from "#dev/demo/kit/shapes";
import { bold, heavy, sans } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { BLACK, BLUE, RED, WHITE, YELLOW } from "./palette";

const TILES = [
  (ink: string): Svg => circle(100, 100, 72, ink),
  (ink: string): Svg => path("M0 200A200 200 0 0 1 200 0V200Z", ink),
  (ink: string): Svg => path("M0 0a100 100 0 0 0 200 0ZM0 100a100 100 0 0 0 200 0Z", ink),
  (ink: string): Svg => times(4, (i) => rect(i * 50, 0, 25, 200, ink)),
  (ink: string): Svg => path("M0 0L100 100 0 200ZM100 0L200 100 100 200Z", ink),
];

const swimmer = (suit: string, skin: string, side: number): Svg =>
  warp(`scale(1 ${side})`, [
    times(7, (i) => circle(-250 - noise(i) * 50, i * 13 - 40, 4 + noise(i, 1) * 7, WHITE)),
    path("M-10-26L64-56 150-44M-10 26L-44 74-112 70", pen(skin, 22)),
    path("M-110-16L-240-28M-110 16L-232 30", pen(skin, 28)),
    rect(-60, -36, 76, 72, skin, 26),
    rect(-138, -35, 116, 70, suit, 22),
    path("M-52-35v70M-74-35v70M-96-35v70", rule(BLACK, 8)),
    circle(42, 0, 29, suit),
    path("M13 0h58", rule(BLACK, 7)),
  ]);

const ticket = (day: string, color: string, ink: string, index: number): Svg => [
  rect(0, 0, 640, 160, color),
  at(0, 0, cycle(TILES, index)(ink), 0.8),
  heavy(day, 182, 84, 70, ink, -0.02),
  sans("Theater am Rhein\nDoors 19.30", 184, 116, 17, ink),
  path("M530 0V160", dashes(BLACK, 5, "0 12")),
  times(17, (i) => rect(556, 20 + i * 7.2, 60, 1.5 + noise(i, index) * 4.5, ink)),
];

export const swim: Piece = {
  title: "Rhine swim",
  category: "print",
  tags: ["poster", "swiss", "sport"],
  isFeatured: true,
  description: "Once a year the whole city floats to work. This tells it when.",
  altText: "Three swimmers seen from above cross a blue river of wavy lines.",
  ground: BLUE,
  draw: () => [
    times(17, (i) => path(wave(-200 + i * 10, 160 + i * 30, 70, 11, 15), rule("#4f74e8", 9))),
    rect(0, 0, 800, 140, WHITE),
    heavy.fit("rheinschwimmen", 34, 102, 732, BLUE),
    at(560, 250, swimmer(RED, "#f5b49c", 1), 0.95, -6),
    at(290, 375, swimmer(YELLOW, "#9a5a3a", -1), 0.95, -6),
    at(620, 490, swimmer(WHITE, "#dd9468", 1), 0.95, -6),
    heavy("17.8.", 34, 566, 84, WHITE, -0.02),
  ],
};

export const tileSystem: Piece = {
  title: "Tile system",
  category: "print",
  tags: ["pattern", "geometric", "grid"],
  description: "Five shapes and five inks make a different cover for each of 3,000 programmes.",
  altText: "Twelve squares of circles, stripes and arrows in red, blue, yellow and black.",
  ground: WHITE,
  draw: () =>
    grid(
      0,
      0,
      4,
      200,
      200,
      times(12, (i) => {
        const inks = [BLUE, WHITE, BLACK, RED, YELLOW, BLUE, WHITE];
        return [
          rect(0, 0, 200, 200, cycle(inks, i)),
          cycle(TILES, i * 2 + Math.floor(i / 4))(cycle(inks, i + 3)),
        ];
      }),
    ),
};

export const openEye: Piece = {
  title: "Open Eye film festival",
  category: "print",
  tags: ["poster", "film", "op art"],
  description: "Ten days of documentaries. The poster watches you read it.",
  altText: "An eye with a ringed iris at the centre of red and yellow rays.",
  ground: YELLOW,
  draw: () => [
    at(400, 245, [
      around(28, path("M0 0L-32-560H32Z", RED)),
      path("M-310 0Q0-310 310 0Q0 310-310 0Z", pen(BLACK, 14, WHITE)),
      times(6, (i) => circle(0, 0, 140 - i * 16, i % 2 ? WHITE : BLUE)),
      circle(0, 0, 56, BLACK),
      circle(26, -26, 16, WHITE),
    ]),
    rect(0, 480, 800, 120, BLACK),
    heavy("open eye", 34, 562, 92, WHITE, -0.02),
    sans.end("Documentary days\n4–13 October", 766, 532, 25, YELLOW),
  ],
};

export const concrete: Piece = {
  title: "Concrete, an exhibition",
  category: "print",
  tags: ["poster", "architecture", "geometric"],
  description: "Sixty years of stairs that lead somewhere, at the architecture museum.",
  altText: "A small figure climbs a white and black staircase under the word beton, on red.",
  ground: RED,
  draw: () => [
    times(9, (i) =>
      at(40 + i * 84, 600 - i * 58, [
        path("M0 0v-58l260 90v58Z", BLACK),
        path("M0-58h84l260 90h-84Z", WHITE),
        path("M260 32h700v60H260Z", BLUE),
      ]),
    ),
    at(560, 272, [
      circle(0, -84, 11, BLACK),
      path("M0-64V-34L-14 0M0-34l20 4 2 22M0-62l-16 24", pen(YELLOW, 12)),
    ]),
    heavy("beton", 32, 160, 176, WHITE, -0.015),
    bold("Building in Switzerland\n1955–2015", 40, 214, 26, BLACK),
  ],
};

export const tickets: Piece = {
  title: "Season tickets",
  category: "print",
  tags: ["tickets", "theatre", "swiss"],
  description: "A shape for each night, so the ushers can check a ticket from across the foyer.",
  altText: "Yellow, white and red theatre tickets for Friday, Saturday and Sunday, on blue.",
  ground: BLUE,
  draw: () => [
    at(60, 62, ticket("freitag", YELLOW, BLACK, 2), 1, -3),
    at(104, 210, ticket("samstag", WHITE, RED, 1), 1, 2),
    at(66, 404, ticket("sonntag", RED, WHITE, 4), 1, -2),
  ],
};
