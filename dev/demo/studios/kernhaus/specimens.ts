import { column, grid, times } from "#dev/demo/kit/arrange";
import { cycle, swing } from "#dev/demo/kit/numbers";
import { circle, dashes, path, pen, rect, rule, type Svg } from "#dev/demo/kit/shapes";
import { display, face, italic, mono } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { GOLD, INK, PAPER, PINK, RED } from "./palette";

const WEIGHTS = [100, 200, 300, 400, 500, 600, 700, 800, 900];

const serifs = WEIGHTS.map((weight) => face("fraunces", weight));

const grotesques = WEIGHTS.map((weight) => face("archivo", weight));

const callout = (label: string, x: number, y: number, dy: number): Svg => [
  circle(x, y, 30, pen(GOLD, 4)),
  path(`M${x} ${y + Math.sign(dy) * 30}V${y + dy}`, pen(GOLD, 2)),
  mono.mid(label, x, y + dy + (dy > 0 ? 24 : -12), 20, GOLD),
];

export const italicStudy: Piece = {
  title: "Italic study",
  category: "typography",
  tags: ["specimen", "italic", "serif"],
  isFeatured: true,
  description: "The two letters that we look at first in any italic. Set in Fraunces.",
  altText: "A red italic R and a black g between dashed guide lines, on cream.",
  ground: PAPER,
  draw: () => [
    Object.entries({ CAP: 92, X: 210, BASE: 430, DESC: 553 }).map(([name, y]) => [
      path(`M0 ${y}H800`, dashes(INK, 1.2, "4 6")),
      mono.end(name, 780, y - 8, 14, INK),
    ]),
    italic("R", 80, 430, 484, RED),
    italic("g", 420, 430, 484, INK),
  ],
};

export const weightWave: Piece = {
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
};

export const ampersand: Piece = {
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
};

export const anatomy: Piece = {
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
    callout("eye", 690, 262, -152),
  ],
};

export const waterfall: Piece = {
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
};

export const sorts: Piece = {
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
};
