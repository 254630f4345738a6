import { at, grid, times } from "#dev/demo/kit/arrange";
import { circle, oval, path, pen, rect, rule, sparkle, star } from "#dev/demo/kit/shapes";
import { display, italic, mono, script, serif, tall, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { GOLD, INK, PAPER, PINK, RED } from "./palette";

export const freshDaily: Piece = {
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
};

export const broadside: Piece = {
  title: "Wood type broadside",
  category: "typography",
  tags: ["poster", "letterpress", "lettering"],
  description: "Every line locked up to the same measure. Two passes through the proofing press.",
  altText: "Mind your p's and q's, stacked in red and black poster types on yellow.",
  ground: GOLD,
  draw: () => [
    wide.fit("MIND YOUR", 50, 122, 700, INK),
    path("M50 150H750M50 500H750", rule(INK, 10)),
    tall("P’S", 46, 424, 236, RED),
    tall.end("Q’S", 754, 424, 236, RED),
    circle(396, 322, 72, INK),
    italic.mid("&", 394, 360, 108, PAPER),
    [198, 448].map((y) => star(396, y, 5, 26, 11, INK)),
    mono.fit("SET BACKWARDS · READ FORWARDS · ANTWERP", 50, 552, 700, INK),
  ],
};

export const numerals: Piece = {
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
};
