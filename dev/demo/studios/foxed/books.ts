import { around, at, column, grid, mirrored, row, times } from "#dev/demo/kit/arrange";
import { cycle, noise } from "#dev/demo/kit/numbers";
import {
  circle,
  dashes,
  leaf,
  path,
  pen,
  rect,
  rule,
  type Svg,
  sparkle,
} from "#dev/demo/kit/shapes";
import { display, italic, mono } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { fern, fox, GILT, LINEN, MOSS, moth, NAVY, PLUM, RUST, sun } from "./cuts";

const cover = (title: string, author: string, cloth: string, cut: Svg): Svg => [
  rect(-106, -172, 226, 360, "#0003", 5),
  rect(-113, -180, 226, 360, cloth, 5),
  rect(-104, -180, 3, 360, "#0004"),
  rect(-90, -166, 190, 332, pen(GILT, 2)),
  at(5, -62, cut, 0.8),
  display.mid(title, 5, 72, 32, LINEN),
  mono.mid(author, 5, 146, 11, GILT, 0.15),
];

const SPINES = [
  "The Salt Year",
  "Night Moths",
  "North of Here",
  "A Small Rain",
  "Winter Sun",
  "The Long Field",
  "Low Water",
  "Under Fern",
];

export const natureSeries: Piece = {
  title: "Clothbound nature series",
  category: "print",
  tags: ["books", "book cover", "foil"],
  isFeatured: true,
  description: "One brass die and one foil for each book. The cloth does the rest.",
  altText: "Three clothbound books with a gold fern, moth and sun on their covers.",
  ground: "#e7c9a9",
  draw: () =>
    row(
      142,
      300,
      258,
      [
        cover("Under\nFern", "ISLA RENNICK", MOSS, fern(GILT)),
        cover("Night\nMoths", "TOBIAS ARLE", NAVY, moth(GILT, NAVY)),
        cover("Winter\nSun", "MAUD KERRIN", RUST, sun(GILT, RUST)),
      ].map((book) => at(0, 0, book, 1.07)),
    ),
};

export const lodger: Piece = {
  title: "The Lodger Upstairs",
  category: "print",
  tags: ["books", "book cover", "crime"],
  description: "The full jacket. One window is lit on the front, and by the back it has gone out.",
  altText: "A book jacket with dark tenements under a red sky and a figure in one yellow window.",
  ground: "#d6452a",
  draw: () => [
    circle(270, 285, 70, LINEN),
    row(
      0,
      0,
      160,
      [350, 320, 380, 300, 340].map((top, house) => [
        path(`M0 600V${top}h20v-34h26v34l34-40 40 40h41V600Z`, "#16141c"),
        grid(
          24,
          top + 34,
          3,
          42,
          72,
          times(12, (i) => rect(0, 0, 28, 48, house === 3 && i === 2 ? "#ffd35c" : "#2c2836")),
        ),
      ]),
    ),
    circle(602, 355, 6, "#16141c"),
    rect(593, 362, 18, 26, "#16141c", 7),
    rect(372, 0, 56, 600, LINEN),
    at(
      390,
      36,
      [
        display("The Lodger Upstairs", 0, 0, 32, "#16141c"),
        mono("E. M. STRAKE", 340, -3, 16, RUST),
      ],
      1,
      90,
    ),
    at(398, 556, fox(RUST, LINEN), 0.22),
    display.mid("The Lodger\nUpstairs", 614, 104, 60, LINEN),
    mono.mid("E. M. STRAKE", 614, 222, 20, "#16141c", 0.25),
    italic("He paid on time.\nHe made no noise.\nHe died in 1931.", 36, 84, 34, LINEN),
  ],
};

export const spines: Piece = {
  title: "Eight spines",
  category: "print",
  tags: ["books", "series", "pattern"],
  description: "Most books are only ever seen from the side, so we began there.",
  altText: "Eight coloured book spines with gold patterns stand on a shelf.",
  ground: LINEN,
  draw: () => [
    rect(0, 540, 800, 60, "#4a2c1c"),
    row(
      50,
      540,
      88,
      SPINES.map((title, i) => {
        const height = 420 + noise(i, 4) * 70;
        const ornament = cycle(
          [sparkle(0, 0, 11, GILT), circle(0, 0, 7, pen(GILT, 2)), leaf(-7, 8, 22, 42, GILT)],
          i,
        );
        const cloth = cycle([RUST, NAVY, "#2d6f8f", PLUM, MOSS], i);
        return [
          rect(0, -height, 84, height, cloth, 6),
          rect(70, -height, 14, height, "#0002"),
          grid(
            18,
            24 - height,
            3,
            24,
            24,
            times(9, () => ornament),
          ),
          at(32, 104 - height, display(title, 0, 0, 34, LINEN), 1, 90),
          path("M0-72H84", rule(GILT, 3)),
          at(40, -36, fox(GILT, cloth), 0.24),
        ];
      }),
    ),
  ],
};

export const initial: Piece = {
  title: "Illuminated M",
  category: "typography",
  tags: ["drop cap", "lettering", "books"],
  description: "The first of twenty-six initials for a book of night creatures.",
  altText: "A large cream M framed by green ferns and gold moths, on plum.",
  ground: PLUM,
  draw: () =>
    at(400, 300, [
      mirrored([
        column(
          330,
          -200,
          200,
          times(3, (i) => at(0, 0, moth(GILT, PLUM), 0.5, 20 - i * 20)),
        ),
        column(
          330,
          -100,
          200,
          times(2, () => sparkle(0, 0, 14, LINEN)),
        ),
      ]),
      rect(-256, -256, 512, 512, pen(GILT, 6, "#171326")),
      rect(-240, -240, 480, 480, dashes(GILT, 5, "0 12")),
      around(8, at(0, -140, fern("#35664f"), 0.9)),
      around(4, sparkle(200, 200, 22, GILT)),
      display.mid("M", 8, 142, 400, RUST),
      display.mid("M", 0, 134, 400, LINEN),
    ]),
};
