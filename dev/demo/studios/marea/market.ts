import { at, mirrored, times } from "#dev/demo/kit/arrange";
import { leaf, oval, path, pen, rect, star } from "#dev/demo/kit/shapes";
import { italic, mono, serif } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { CORAL, CREAM, DEEP, OLIVE, SUN } from "./palette";

export const market: Piece = {
  title: "Tomato fair poster",
  category: "print",
  tags: ["poster", "food", "market"],
  description: "Pasted round the market every August. Forty growers, and one very large tomato.",
  altText: "A huge red tomato on a checked cloth beside the words Festa do Tomate.",
  ground: CREAM,
  draw: () => [
    times(10, (i) => rect(i * 80, 440, 40, 160, "#1c45a866")),
    times(2, (i) => rect(0, 440 + i * 80, 800, 40, "#1c45a866")),
    at(
      545,
      350,
      [
        mirrored(oval(85, 0, 135, 165, "#cf3a1e")),
        oval(0, 8, 140, 178, CORAL),
        path("M-182-30q8-56 48-82", pen("#fff8", 13)),
        [-100, -130, 175, 130, 95].map((angle) => leaf(0, -155, 112, angle, OLIVE)),
        path("M0-150q-4-56 34-76", pen(OLIVE, 20)),
      ],
      1,
      8,
    ),
    italic("Festa do\nTomate", 40, 106, 86, DEEP),
    star(160, 370, 16, 106, 90, SUN),
    at(
      160,
      370,
      [serif.mid("21–23", 0, 8, 52, DEEP), mono.mid("AGOSTO", 0, 40, 20, DEEP, 0.1)],
      1,
      -10,
    ),
  ],
};
