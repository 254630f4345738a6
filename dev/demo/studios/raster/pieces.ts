import { around, at, clip, grid, overprint, times } from "#dev/demo/kit/arrange";
import { cycle, noise, swing } from "#dev/demo/kit/numbers";
import {
  arc,
  circle,
  dashes,
  oval,
  path,
  pen,
  polar,
  rect,
  rule,
  type Svg,
  wave,
} from "#dev/demo/kit/shapes";
import { bold, heavy, mono, sans, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";

export const RED = "#e8402a";
export const WHITE = "#f4efe3";
const BLUE = "#1f3fbf";
const YELLOW = "#f9c932";
const BLACK = "#141414";

const TILES = [
  (ink: string): Svg => circle(100, 100, 72, ink),
  (ink: string): Svg => path("M0 200A200 200 0 0 1 200 0V200Z", ink),
  (ink: string): Svg => path("M0 0a100 100 0 0 0 200 0ZM0 100a100 100 0 0 0 200 0Z", ink),
  (ink: string): Svg => times(4, (i) => rect(i * 50, 0, 25, 200, ink)),
  (ink: string): Svg => path("M0 0L100 100 0 200ZM100 0L200 100 100 200Z", ink),
];

const ticket = (day: string, color: string, ink: string, index: number): Svg => [
  rect(0, 0, 640, 160, color),
  at(0, 0, cycle(TILES, index)(ink), 0.8),
  heavy(day, 182, 84, 70, ink, -0.04),
  sans("Theater am Rhein\nDoors 19.30", 184, 116, 17, ink),
  path("M530 0V160", dashes(BLACK, 5, "0 12")),
  times(17, (i) => rect(556, 20 + i * 7.2, 60, 1.5 + noise(i, index) * 4.5, ink)),
];

export const pieces: Piece[] = [
  {
    title: "Late Set poster",
    category: "print",
    tags: ["poster", "music", "motion"],
    isFeatured: true,
    description: "For the screens at the tram stop. The printed one holds still.",
    altText: "A black record spins beside the words Late Set, on hot pink.",
    ground: "#ff5fa2",
    motion: { format: "mp4", seconds: 3 },
    draw: (time) => [
      circle(560, 300, 275, BLACK),
      times(9, (i) => circle(560, 300, 122 + i * 17, rule("#3a3a3a", 1.5))),
      [40, 220].map((angle) => arc(560, 300, 190, angle, angle + 24, rule("#ffffff18", 150))),
      at(
        560,
        300,
        [
          circle(0, 0, 100, YELLOW),
          mono.ring("SIDE A · 33 RPM", 68, 19, BLACK),
          path("M-70 22H70A73 73 0 0 1-70 22", RED),
          circle(0, 0, 9, BLACK),
        ],
        1,
        time * 360,
      ),
      wide("LATE\nSET", 36, 200, 118, "#fff", -0.03),
      times(8, (i) => {
        const height = 50 + 36 * swing(time * (3 + (i % 3)) + noise(i));
        return rect(42 + i * 26, 500 - height, 17, height, BLACK);
      }),
      mono("12–14 JUNE", 40, 550, 32, BLACK),
    ],
  },
  {
    title: "Rhine swim",
    category: "print",
    tags: ["poster", "swiss", "sport"],
    isFeatured: true,
    description: "Once a year the whole city floats to work. This tells it when.",
    altText: "A swimmer in a red cap reaches through bold blue and white waves.",
    ground: WHITE,
    draw: () => [
      heavy("rheinschwimmen", 36, 104, 91, BLUE, -0.04),
      bold("17 August\n18.00, Basel", 40, 160, 26, RED),
      path("M270 420L350 210 560 190 690 310", pen("#f5a08c", 62)),
      circle(490, 350, 88, "#f5a08c"),
      at(
        490,
        350,
        [
          path("M-90 0a90 90 0 0 1 180 0Z", RED),
          path("M-88 12H88", rule(BLACK, 8)),
          oval(44, 16, 27, 19, pen(BLACK, 7, WHITE)),
        ],
        1,
        -18,
      ),
      times(7, (i) =>
        path(`${wave(-200 + i * 22, 410 + i * 30, 100, 20, 11)}V640H-200Z`, i % 2 ? WHITE : BLUE),
      ),
    ],
  },
  {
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
  },
  {
    title: "Nocturnes concert poster",
    category: "print",
    tags: ["poster", "swiss", "music"],
    description: "Nine evenings, nine moons. Screen-printed on black paper.",
    altText: "A moon waxes across a black poster above the word nocturnes.",
    ground: BLACK,
    size: [600, 848],
    draw: () => [
      grid(
        120,
        124,
        3,
        180,
        172,
        times(9, (i) =>
          clip(circle(0, 0, 78, WHITE), [
            circle(0, 0, 77, i === 8 ? RED : YELLOW),
            circle(-18 - i * 18, 0, 79, BLACK),
          ]),
        ),
      ),
      heavy.fit("nocturnes", 38, 646, 524, WHITE),
      sans("Piano at midnight\nMartinskirche, Basel", 42, 760, 22, WHITE),
      sans.end("3 to 11 November\nEntry is free", 560, 760, 22, YELLOW),
    ],
  },
  {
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
      heavy("open eye", 34, 562, 92, WHITE, -0.04),
      sans.end("Documentary days\n4–13 October", 766, 532, 25, YELLOW),
    ],
  },
  {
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
      heavy("beton", 32, 160, 176, WHITE, -0.05),
      bold("Building in Switzerland\n1955–2015", 40, 214, 26, BLACK),
    ],
  },
  {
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
  },
  {
    title: "Overprint sleeve",
    category: "print",
    tags: ["music", "record sleeve", "overprint"],
    description: "A trio, so three inks. Where they play together you get four more.",
    altText: "Yellow, pink and blue striped discs overlap on a square record sleeve.",
    ground: WHITE,
    size: [700, 700],
    draw: () => [
      [YELLOW, "#ff5fa2", "#27a9e8"].map((ink, i) =>
        overprint(
          at(
            ...polar(112, i * 120, 350, 372),
            clip(
              circle(0, 0, 205, ink),
              times(14, (line) => rect(-210, -206 + line * 30, 420, 10 + line * 1.6, ink)),
            ),
            1,
            i * 120,
          ),
        ),
      ),
      heavy("trio", 30, 100, 96, BLACK, -0.04),
      bold.end("Live in\nBasel", 668, 56, 26, BLACK),
      mono("PIANO · BASS · DRUMS", 32, 672, 16, BLACK),
    ],
  },
];
