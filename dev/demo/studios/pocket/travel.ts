import { at, column, row, times } from "#dev/demo/kit/arrange";
import { cycle, noise } from "#dev/demo/kit/numbers";
import { button, entry, icon, phone } from "#dev/demo/kit/screens";
import { dashes, path, pen, rect } from "#dev/demo/kit/shapes";
import { bold, heavy, mono, sans } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { INK, LIME, WHITE } from "./palette";

export const boardingPass: Piece = {
  title: "Boarding pass",
  category: "mobile",
  tags: ["app", "travel", "tickets"],
  description: "Gate and seat come first, at a size for people who are already running.",
  altText: "A boarding pass from Lagos to Lisbon beside a seat map, on orange.",
  ground: "#ff7438",
  draw: () => [
    path("M-10 520Q300 560 420 300T810 70", dashes(WHITE, 5, "1 16")),
    at(
      92,
      72,
      phone("#14286b", WHITE, [
        heavy("LOS", 18, 104, 62, WHITE),
        heavy.end("LIS", 222, 170, 62, WHITE),
        icon("airplane-tilt", 190, 80, 40, "#ff7438"),
        sans("Leaves 22:40\nLands 05:15", 18, 142, 14, WHITE),
        rect(14, 196, 212, 274, WHITE, 18),
        row(
          32,
          226,
          104,
          Object.entries({ Gate: "D4", Seat: "14A" }).map(([name, value]) => [
            sans(name, 0, 0, 13, INK),
            bold(value, 0, 40, 42, "#14286b"),
          ]),
        ),
        path("M14 290H226", dashes("#14286b", 2, "4 6")),
        times(36, (i) => rect(32 + i * 4.9, 312, 1 + noise(i) * 3, 100, INK)),
        mono.mid("ADA OKONKWO", 120, 446, 14, INK),
      ]),
      1,
      -5,
    ),
    at(
      472,
      42,
      phone(WHITE, INK, [
        bold("Pick a seat", 18, 74, 26, INK),
        times(28, (i) =>
          rect(
            20 + (i % 4) * 44 + (i % 4 > 1 ? 32 : 0),
            98 + Math.floor(i / 4) * 46,
            36,
            38,
            i === 12 ? "#ff7438" : cycle(["#14286b", "#d5defa"], noise(i) * 2),
            10,
          ),
        ),
        column(
          120,
          122,
          46,
          times(7, (i) => mono.mid(`${11 + i}`, 0, 0, 12, INK)),
        ),
        icon("check", 38, 255, 20, WHITE, "bold"),
        button("Take 14A, window", 18, 434, 204, "#14286b", WHITE),
      ]),
      1,
      5,
    ),
  ],
};

export const planner: Piece = {
  title: "Ferry and metro planner",
  category: "mobile",
  tags: ["app", "map", "travel"],
  description: "The map runs off the edge of the screen, so we let it run off the phone too.",
  altText: "Coloured transit lines cross the picture and a phone that shows the next departures.",
  ground: "#14213d",
  draw: () => {
    const lines = Object.entries({
      "#ff5a6e": "M0 110H200L320 230H520L640 350H800",
      "#ffc933": "M90 600V420L390 120H800",
      "#35c7e8": "M0 300H420L470 250V0",
      [LIME]: "M690 0V440L560 570V600",
    }).map(([color, d]) => path(d, pen(color, 14)));
    const stops = [
      "110 110",
      "210 300",
      "300 210",
      "390 230",
      "470 230",
      "470 120",
      "690 120",
      "690 350",
      "90 480",
      "360 300",
    ].map((place) => [path(`M${place}h0`, pen(INK, 28)), path(`M${place}h0`, pen(WHITE, 18))]);
    return [
      lines,
      stops,
      at(
        280,
        50,
        phone("#eef1f7", INK, [
          at(-280, -50, [lines, stops]),
          button("Marina", 62, 118, 96, INK, WHITE),
          rect(0, 286, 240, 230, WHITE, 24),
          bold("Leave in 4 min", 18, 324, 24, INK),
          column(18, 342, 46, [
            entry("boat", "Ikoyi ferry", "Jetty 2", "4 min", "#35c7e8", INK),
            entry("train", "Red line", "To Yaba", "7 min", "#ff5a6e", INK),
            entry("bus", "Bus 12", "To Lekki", "11 min", "#ffc933", INK),
          ]),
        ]),
      ),
    ];
  },
};
