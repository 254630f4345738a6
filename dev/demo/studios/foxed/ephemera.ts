import { at, clip, grid, mirrored, times } from "#dev/demo/kit/arrange";
import { noise } from "#dev/demo/kit/numbers";
import { circle, dashes, oval, path, pen, rect, type Svg, star, wave } from "#dev/demo/kit/shapes";
import { display, face, mono } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { fern, fox, GILT, LINEN, MOSS, moth, NAVY, PLUM, RUST, sun } from "./cuts";

const text = face("fraunces", 400, "normal", 1.55);

const stamp = (price: string, color: string, cut: Svg): Svg => [
  rect(-100, -120, 200, 240, LINEN),
  rect(-100, -120, 200, 240, dashes(NAVY, 11, "0 20")),
  rect(-84, -104, 168, 208, color),
  at(0, -18, cut, 0.72),
  display(price, -74, 92, 32, LINEN),
  mono.end("ISLES\nPOST", 74, 76, 11, LINEN),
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

export const stamps: Piece = {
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
};

export const spread: Piece = {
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
};

export const pressMark: Piece = {
  title: "Foxed Press mark",
  category: "branding",
  tags: ["logo", "fox", "bookplate"],
  description: "Our own device, cut for title pages and spines. It still reads at six millimetres.",
  altText: "A seated cream fox in an oval frame between two ferns, on rust red.",
  ground: RUST,
  draw: () => [
    at(400, 240, [
      oval(0, 0, 160, 190, pen(LINEN, 6)),
      oval(0, 0, 146, 176, dashes(LINEN, 4, "0 11")),
      at(-12, 0, fox(LINEN, RUST), 1.25),
      mirrored(at(275, 40, fern(GILT), 1.15, 16)),
    ]),
    display.mid("Foxed Press", 400, 516, 80, LINEN),
    mono.mid("EDINBURGH", 400, 558, 18, GILT, 0.5),
  ],
};
