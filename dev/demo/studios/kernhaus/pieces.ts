import { at, column, grid, overprint, times } from "#dev/demo/kit/arrange";
import { cycle, swing } from "#dev/demo/kit/numbers";
import {
  circle,
  dashes,
  oval,
  path,
  pen,
  rect,
  rule,
  type Svg,
  sparkle,
  star,
} from "#dev/demo/kit/shapes";
import { display, face, italic, mono, script, serif, tall, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";

export const RED = "#d9331f";
export const PAPER = "#f3e9d6";
const INK = "#181410";
const PINK = "#f7c3c0";
const GOLD = "#f0b429";

const WEIGHTS = [100, 200, 300, 400, 500, 600, 700, 800, 900];
const serifs = WEIGHTS.map((weight) => face("fraunces", weight));
const grotesques = WEIGHTS.map((weight) => face("archivo", weight));

const callout = (label: string, x: number, y: number, dy: number): Svg => [
  circle(x, y, 30, pen(GOLD, 4)),
  path(`M${x} ${y + Math.sign(dy) * 30}V${y + dy}`, pen(GOLD, 2)),
  mono.mid(label, x, y + dy + (dy > 0 ? 24 : -12), 20, GOLD),
];

export const pieces: Piece[] = [
  {
    title: "Italic study",
    category: "typography",
    tags: ["specimen", "italic", "serif"],
    isFeatured: true,
    description: "The two letters that we look at first in any italic. Set in Fraunces.",
    altText: "A red italic R and a black g between dashed guide lines, on cream.",
    ground: PAPER,
    draw: () => [
      Object.entries({ CAP: 92, X: 210, BASE: 430, DESC: 545 }).map(([name, y]) => [
        path(`M0 ${y}H800`, dashes(INK, 1.2, "4 6")),
        mono.end(name, 780, y - 8, 14, INK),
      ]),
      italic("R", 80, 430, 484, RED),
      italic("g", 420, 430, 484, INK),
    ],
  },
  {
    title: "Fresh Daily script",
    category: "typography",
    tags: ["lettering", "script", "sign"],
    isFeatured: true,
    description: "A layout for a florist's window, with the drop shade worked out for the painter.",
    altText: "Fresh Daily in cream script with a deep red shade and gold sparkles, on green.",
    ground: "#12503e",
    draw: () => [
      at(
        390,
        300,
        times(21, (i) => {
          const ink = i === 20 ? PAPER : pen(i < 8 ? "#082c22" : RED, 9, RED);
          return at(20 - i, 20 - i, [
            script.mid("Fresh", -30, -40, 200, ink),
            script.mid("Daily", 30, 160, 190, ink),
          ]);
        }),
        1,
        -8,
      ),
      [sparkle(700, 110, 44, GOLD), sparkle(742, 180, 20, GOLD), sparkle(92, 450, 38, GOLD)],
    ],
  },
  {
    title: "Wood type broadside",
    category: "typography",
    tags: ["poster", "letterpress", "lettering"],
    description: "Every line locked up to the same measure. Two passes through the proofing press.",
    altText: "Mind your p's and q's, stacked in red and black poster types on yellow.",
    ground: GOLD,
    draw: () => [
      wide.fit("MIND YOUR", 50, 122, 700, INK),
      path("M50 150H750M50 500H750", rule(INK, 10)),
      tall("P’S", 46, 462, 316, RED, -0.03),
      tall.end("Q’S", 754, 462, 316, RED, -0.03),
      overprint(italic.mid("&", 400, 420, 270, "#27406b")),
      mono.fit("SET BACKWARDS · READ FORWARDS · ANTWERP", 50, 552, 700, INK),
    ],
  },
  {
    title: "Weight wave",
    category: "animation",
    tags: ["kinetic type", "loop", "specimen"],
    description: "Nine weights of Archivo, passed along the line like a rumour.",
    altText: "Rows of the word BREATHE swell from hairline to black in a wave, on red.",
    ground: RED,
    motion: { format: "gif", seconds: 1.2 },
    draw: (time) =>
      grid(
        100,
        150,
        7,
        100,
        128,
        times(28, (i) => {
          const weight = 4.5 + 4.4 * swing((i % 7) / 9 + Math.floor(i / 7) / 7 - time);
          return cycle(grotesques, weight).mid(cycle([..."BREATHE"], i), 0, 0, 128, PAPER);
        }),
      ),
  },
  {
    title: "Ampersand no. 31",
    category: "typography",
    tags: ["ampersand", "serif", "poster"],
    description: "The last of a month of ampersands, and the one that we printed.",
    altText: "A huge pink ampersand over rows of paired words, on dark blue.",
    ground: "#1b2653",
    draw: () => [
      [
        "salt & pepper & rock & roll",
        "thick & thin & pen & ink",
        "now & then & to & fro & so",
        "bread & butter & by & by",
        "this & that & odds & ends",
        "up & down & in & out & on",
        "black & white & p & q & a",
      ].map((line, i) => italic.fit(line, 20, 66 + i * 84, 760, "#2f3f80")),
      italic.mid("&", 412, 522, 620, RED),
      italic.mid("&", 398, 510, 620, PINK),
    ],
  },
  {
    title: "House numerals",
    category: "typography",
    tags: ["numerals", "enamel", "sign"],
    description: "Enamel plates for one street, where no two neighbours agreed on anything.",
    altText: "Six enamel house numbers in different shapes, colours and typefaces.",
    ground: PINK,
    draw: () =>
      grid(150, 165, 3, 250, 270, [
        [
          rect(-105, -100, 210, 200, "#1b3f9c", 22),
          rect(-92, -87, 184, 174, pen(PAPER, 4), 12),
          display.mid("27", 0, 50, 150, PAPER),
        ],
        [circle(0, 0, 112, RED), italic.mid("8", -2, 62, 176, PAPER)],
        [path("M-95 110V-15a95 95 0 0 1 190 0V110Z", INK), tall.mid("41", 0, 78, 150, GOLD)],
        [star(0, 0, 14, 118, 102, GOLD), wide.mid("5", 0, 52, 140, INK)],
        [
          oval(0, 0, 120, 90, PAPER),
          oval(0, 0, 108, 78, pen(RED, 4)),
          script.mid("63", 0, 38, 110, RED),
        ],
        [star(0, 0, 2, 122, 122, "#12503e"), serif.mid("9", 0, 50, 146, PAPER)],
      ]),
  },
  {
    title: "Anatomy lesson",
    category: "typography",
    tags: ["specimen", "teaching", "serif"],
    description:
      "The first slide of our evening class. By week two everyone says spur with confidence.",
    altText: "The word Shape in cream on black, with five parts of its letters ringed and named.",
    ground: INK,
    draw: () => [
      path("M0 370H800M0 232H800", rule("#fff3", 1.5)),
      display.fit("Shape", 45, 370, 710, PAPER),
      callout("spine", 118, 280, 170),
      callout("ascender", 225, 190, -80),
      callout("bowl", 372, 335, 115),
      callout("descender", 520, 412, 90),
      callout("eye", 692, 266, -156),
    ],
  },
  {
    title: "Waterfall in nine weights",
    category: "typography",
    tags: ["specimen", "serif", "weights"],
    description: "From a whisper to a foghorn: a page from our specimen of Fraunces.",
    altText: "Nine lines of sound words grow from hairline to black, on white.",
    ground: "#fffaf0",
    draw: () =>
      column(
        40,
        72,
        61,
        [
          "Hush of falling snow",
          "A whisper next door",
          "Murmur in the stalls",
          "Small talk at lunch",
          "Kettle on the boil",
          "The market at noon",
          "Brass band passing",
          "Thunder overhead",
          "Foghorn, very near",
        ].map((line, i) => [
          mono(`${i + 1}00`, 0, -4, 17, RED),
          cycle(serifs, i)(line, 66, 0, 62, i === 8 ? RED : INK),
        ]),
      ),
  },
  {
    title: "The sorts drawer",
    category: "typography",
    tags: ["glyphs", "punctuation", "grid"],
    description: "Twelve characters that rarely get to be this big.",
    altText: "Twelve large punctuation marks and symbols on red, black, pink and cream squares.",
    ground: PAPER,
    draw: () =>
      grid(
        0,
        0,
        4,
        200,
        200,
        [..."§?æ*@ß¶£%«ð!"].map((glyph, i) => {
          const turn = i + Math.floor(i / 4) * 3;
          return [
            rect(0, 0, 200, 200, cycle([RED, PAPER, INK, PINK, GOLD], turn)),
            display.mid(glyph, 100, 152, 168, cycle([PAPER, INK, GOLD, RED, INK], turn)),
          ];
        }),
      ),
  },
];
