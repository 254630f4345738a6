import { around, at, clip, row, times } from "#dev/demo/kit/arrange";
import { cycle, noise } from "#dev/demo/kit/numbers";
import { button, icon } from "#dev/demo/kit/screens";
import { circle, oval, path, pen, rect, sparkle } from "#dev/demo/kit/shapes";
import { bold, display, mono, sans, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { browser, INK, menu, WHITE } from "./page";

export const surf: Piece = {
  title: "Surf report",
  category: "web_design",
  tags: ["landing page", "sea", "chart"],
  description: "The headline answers the only question. The wave is drawn from the day's swell.",
  altText: "A web page says Go now beside a curling blue wave, above swell, wind and tide figures.",
  ground: "#ff8f6b",
  draw: () =>
    browser("offshore.example", "#fff1dc", [
      menu("Offshore", ["Breaks", "Tides", "Cameras"], "#0b3563"),
      circle(640, 130, 44, "#ff8f6b"),
      ["#0b3563", "#1466b8", "#43a7e0", "#bfe8f5"].map((color, i) =>
        at(
          520,
          400,
          path(
            "M-330 0C-150-10-150-290 20-290C120-290 160-210 120-170C90-220 10-200 10-130C10-50 110-20 260-20V0Z",
            color,
          ),
          1 - i * 0.2,
        ),
      ),
      wide("Go\nnow.", 30, 170, 96, "#0b3563", -0.03),
      sans("Clean and chest high\nuntil about eleven.", 34, 312, 18, "#0b3563"),
      rect(0, 390, 720, 100, "#0b3563"),
      row(
        32,
        426,
        176,
        Object.entries({ SWELL: "1.4 m", PERIOD: "13 s", WIND: "6 kn", "HIGH TIDE": "9:12" }).map(
          ([name, value]) => [mono(name, 0, 0, 12, "#bfe8f5"), bold(value, 0, 38, 36, WHITE)],
        ),
      ),
    ]),
};

export const architects: Piece = {
  title: "Architects' portfolio",
  category: "web_design",
  tags: ["portfolio", "architecture", "editorial"],
  description: "One building to a screen. The shadows follow the visitor's clock.",
  altText: "A web page with a terracotta arcade and a pool beside the words Rooms for light.",
  ground: "#2f3b33",
  draw: () =>
    browser("halden.example", "#f4ecdf", [
      menu("Halden", ["Houses", "Practice", "Contact"], INK),
      display("Rooms\nfor\nlight.", 32, 170, 80, INK),
      mono("01 / 14\nCourtyard House", 34, 432, 13, INK),
      at(300, 70, [
        rect(0, 0, 420, 420, "#a9d3e0"),
        circle(90, 60, 32, WHITE),
        path("M0 120H250V50H420V340H0Z", "#db7a4e"),
        circle(335, 112, 28, "#7a3420"),
        row(
          30,
          340,
          130,
          times(3, () => [
            path("M0 0V-120a50 50 0 0 1 100 0V0Z", "#7a3420"),
            path("M22 0L100-110V0Z", "#f5b98a"),
          ]),
        ),
        rect(0, 340, 420, 80, "#f0d7b5"),
        path("M70 362H420V420H20Z", "#2b8fa3"),
        path("M150 382h90M260 402h110", pen("#fff8", 3)),
      ]),
    ]),
};

export const lostPage: Piece = {
  title: "Lost in orbit, a 404",
  category: "web_design",
  tags: ["404", "space", "error page"],
  description: "The planetarium's most visited page, until we fixed their links.",
  altText: "A dark page shows 404 with a ringed orange planet as the zero.",
  ground: "#c9bfff",
  draw: () =>
    browser("planetarium.example/pluto", "#16123d", [
      times(50, (i) => sparkle(noise(i) * 720, 60 + noise(i, 7) * 300, 2 + (i % 4), "#fff9")),
      menu("Planetarium", ["Shows", "Schools", "Tickets"], WHITE),
      wide("4", 44, 294, 200, WHITE),
      wide.end("4", 676, 294, 200, WHITE),
      at(
        360,
        218,
        [
          oval(0, 0, 146, 32, pen("#c9bfff", 12)),
          clip(
            circle(0, 0, 96, INK),
            times(7, (i) =>
              rect(-100, -98 + i * 28, 200, 30, cycle(["#ff8a3d", "#ffb866", "#f0602f"], i)),
            ),
          ),
          path("M-146 0a146 32 0 0 0 292 0", pen("#c9bfff", 12)),
        ],
        1,
        -32,
      ),
      bold.mid("This page is no longer a planet.", 360, 392, 28, WHITE),
      button("Back to Earth", 280, 418, 160, "#ff8a3d", INK),
    ]),
};

export const conference: Piece = {
  title: "Conference site",
  category: "web_design",
  tags: ["landing page", "event", "grid"],
  description: "A grid of boxes that reshuffles as the speakers are announced.",
  altText: "A conference page of bright boxes with the title Shape Shift, dates and a ticket link.",
  ground: "#f1eee6",
  draw: () =>
    browser("shapeshift.example", INK, [
      rect(12, 8, 460, 270, "#ff5fa2", 22),
      wide("SHAPE\nSHIFT", 34, 118, 93, INK, -0.03),
      mono("TWO DAYS ON DESIGN AND CODE", 38, 258, 14, INK),
      rect(482, 8, 226, 270, "#2447d6", 113),
      at(595, 143, [around(8, oval(0, -54, 22, 38, WHITE)), circle(0, 0, 28, "#ffd93d")]),
      rect(12, 288, 190, 190, "#ffd93d", 22),
      wide("9–10", 28, 362, 52, INK),
      bold("September\nMelbourne", 30, 428, 24, INK),
      circle(307, 383, 95, "#27c78a"),
      wide.mid("24", 307, 396, 70, INK),
      bold.mid("speakers", 307, 428, 20, INK),
      rect(412, 288, 296, 190, WHITE, 22),
      wide("Get a\nticket", 434, 412, 42, INK),
      icon("arrow-up-right", 652, 342, 80, INK, "bold"),
    ]),
};
