import { around, at, clip, column, grid, mirrored, row, times } from "#dev/demo/kit/arrange";
import { cycle, noise } from "#dev/demo/kit/numbers";
import {
  circle,
  dashes,
  leaf,
  oval,
  path,
  pen,
  rect,
  rule,
  type Svg,
  sparkle,
  star,
  wave,
} from "#dev/demo/kit/shapes";
import { display, face, italic, mono } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { fern, fox, GILT, LINEN, MOSS, moth, NAVY, PLUM, RUST, sun } from "./cuts";

const text = face("fraunces", 400, "normal", 1.55);

const cover = (title: string, author: string, cloth: string, cut: Svg): Svg => [
  rect(-106, -172, 226, 360, "#0003", 5),
  rect(-113, -180, 226, 360, cloth, 5),
  rect(-104, -180, 3, 360, "#0004"),
  rect(-90, -166, 190, 332, pen(GILT, 2)),
  at(5, -62, cut, 0.8),
  display.mid(title, 5, 72, 32, LINEN),
  mono.mid(author, 5, 146, 11, GILT, 0.15),
];

const stamp = (price: string, color: string, cut: Svg): Svg => [
  rect(-100, -120, 200, 240, LINEN),
  rect(-100, -120, 200, 240, dashes(NAVY, 11, "0 20")),
  rect(-84, -104, 168, 208, color),
  at(0, -18, cut, 0.72),
  display(price, -74, 92, 32, LINEN),
  mono.end("ISLES\nPOST", 74, 76, 11, LINEN),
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

const PROSE = `he ferry leaves when the
ferryman has finished his tea,
and not before. We waited
on the slip with the post, a crate of
hens and a piano. Nobody asked
about the piano. Out past the skerry
the water changed from green to
slate, and the island, which had been
a rumour all morning, stood up out
of the sea with its one white house.`.split("\n");

export const pieces: Piece[] = [
  {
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
  },
  {
    title: "The Lodger Upstairs",
    category: "print",
    tags: ["books", "book cover", "crime"],
    description:
      "The full jacket. One window is lit on the front, and by the back it has gone out.",
    altText: "A book jacket with dark tenements under a red sky and a figure in one yellow window.",
    ground: "#d6452a",
    draw: () => [
      circle(300, 290, 70, LINEN),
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
      display.mid("The Lodger\nUpstairs", 614, 104, 66, LINEN),
      mono.mid("E. M. STRAKE", 614, 222, 20, "#16141c", 0.25),
      italic("He paid on time.\nHe made no noise.\nHe died in 1931.", 36, 84, 34, LINEN),
    ],
  },
  {
    title: "Island post stamps",
    category: "print",
    tags: ["stamps", "animals", "linocut"],
    isFeatured: true,
    description: "Six values for a post office that is also the shop and the pub.",
    altText: "Six perforated stamps show a fox, a sun, a fern, a moth, a boat and a star.",
    ground: NAVY,
    draw: () =>
      grid(
        160,
        162,
        3,
        240,
        276,
        [
          stamp("20p", RUST, fox(LINEN, RUST)),
          stamp("45p", "#c98a1e", sun(LINEN, "#c98a1e")),
          stamp("60p", MOSS, fern(LINEN)),
          stamp("85p", PLUM, moth(LINEN, PLUM)),
          stamp("£1", "#2d6f8f", [
            path("M6 26V-90L76 26ZM-6 26V-60L-62 26ZM-80 38H84L56 70H-56Z", LINEN),
            path(wave(-90, 86, 30, 5, 6), pen(LINEN, 4)),
          ]),
          stamp("£2", "#16141c", [
            circle(0, 0, 66, pen(GILT, 3)),
            at(0, 0, star(0, 0, 4, 62, 16, GILT), 1, 45),
            star(0, 0, 4, 98, 20, LINEN),
          ]),
        ].map((each, i) => at(0, 0, each, 1, noise(i, 2) * 10 - 5)),
      ),
  },
  {
    title: "Travel quarterly spread",
    category: "print",
    tags: ["editorial", "magazine", "sea"],
    description: "The opener for an essay on slow ferries, with a three-line drop cap.",
    altText:
      "An open magazine with an island at sunset on the left and the essay The Slow Boat on the right.",
    ground: "#7d9a8a",
    draw: () => [
      rect(48, 72, 720, 480, "#0003"),
      rect(40, 60, 720, 480, "#fbf5e6"),
      clip(rect(40, 60, 360, 480, GILT), [
        rect(40, 60, 360, 480, GILT),
        circle(220, 240, 110, RUST),
        path("M70 370Q150 270 230 286T380 370Z", MOSS),
        path("M196 290v-26l18-16 18 16v26Z", "#fff"),
        times(8, (i) =>
          path(`${wave(-i * 14, 360 + i * 24, 30, 5, 18)}V560H0Z`, i % 2 ? "#2d6f8f" : NAVY),
        ),
      ]),
      rect(400, 60, 14, 480, "#0001"),
      mono("CROSSINGS", 446, 104, 12, RUST, 0.3),
      display("The Slow\nBoat", 444, 180, 68, NAVY),
      display("T", 445, 342, 88, RUST),
      PROSE.map((line, i) => text(line, i < 3 ? 502 : 446, 296 + i * 22.5, 15.5, NAVY)),
      mono.end("47", 736, 524, 11, NAVY),
    ],
  },
  {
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
  },
  {
    title: "Foxed Press mark",
    category: "branding",
    tags: ["logo", "fox", "bookplate"],
    description:
      "Our own device, cut for title pages and spines. It still reads at six millimetres.",
    altText: "A seated cream fox in an oval frame between two ferns, on rust red.",
    ground: RUST,
    draw: () => [
      at(400, 240, [
        oval(0, 0, 160, 190, pen(LINEN, 6)),
        oval(0, 0, 146, 176, dashes(LINEN, 4, "0 11")),
        at(-12, 0, fox(LINEN, RUST), 1.25),
        mirrored(at(246, 50, fern(GILT), 1.15, 16)),
      ]),
      display.mid("Foxed Press", 400, 516, 80, LINEN),
      mono.mid("EDINBURGH", 400, 558, 18, GILT, 0.5),
    ],
  },
  {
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
        around(12, at(0, -140, fern("#35664f"), 0.9)),
        around(4, sparkle(200, 200, 22, GILT)),
        display.mid("M", 8, 142, 400, RUST),
        display.mid("M", 0, 134, 400, LINEN),
      ]),
  },
];
