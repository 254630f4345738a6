import { around, at, clip, column, row, times } from "#dev/demo/kit/arrange";
import { cycle, noise } from "#dev/demo/kit/numbers";
import { bars, button, entry, icon, phone } from "#dev/demo/kit/screens";
import {
  arc,
  circle,
  dashes,
  leaf,
  oval,
  path,
  pen,
  rect,
  type Svg,
  sparkle,
} from "#dev/demo/kit/shapes";
import { bold, heavy, mono, sans, serif, tall, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";

export const LIME = "#b9f26b";
export const PINE = "#10291f";
const INK = "#15151c";
const WHITE = "#ffffff";

const plant = (pot: string): Svg => [
  [-62, 62, -32, 32, 0].map((angle, i) =>
    leaf(0, 0, 92 + i * 12, angle, i % 2 ? "#2f9e62" : "#1c6b44"),
  ),
  path("M-44-6h88L32 66H-32Z", pot),
];

const watch = (strap: string, screen: Svg): Svg => [
  rect(-66, -300, 132, 600, strap),
  rect(104, -52, 16, 44, "#44444e", 6),
  rect(-110, -130, 220, 260, pen("#44444e", 7, "#000"), 58),
  screen,
];

const ramen = [
  circle(0, 0, 100, "#1e2a55"),
  circle(0, 0, 86, "#e9a548"),
  times(5, (i) => arc(-8, 16, 16 + i * 11, 120, 330, pen("#ffe9b0", 6))),
  [
    oval(38, -28, 26, 32, WHITE),
    circle(38, -24, 15, "#ff9b1f"),
    circle(42, 36, 26, pen("#a2503a", 5, "#f3b9a0")),
  ],
  times(7, (i) => circle(-34 + noise(i) * 44, -68 + i * 6, 5, pen("#2f9e62", 3))),
];

export const pieces: Piece[] = [
  {
    title: "Budget app",
    category: "mobile",
    tags: ["app", "finance", "chart"],
    isFeatured: true,
    description: "It opens on the one number that people came for: what is left to spend.",
    altText: "Two phones show a balance with a lime card, and a week's spending as bars.",
    ground: "#cde4d3",
    draw: () => [
      at(
        130,
        36,
        phone(PINE, WHITE, [
          sans("Left to spend", 18, 66, 14, LIME),
          bold("€4,280", 18, 114, 50, WHITE, -0.02),
          rect(18, 136, 204, 126, LIME, 16),
          times(4, (i) => arc(222, 136, 34 + i * 18, 184, 266, pen(PINE, 2))),
          heavy("kolo", 32, 170, 26, PINE),
          mono("•••• 2048", 32, 246, 14, PINE),
          bold("Today", 18, 298, 16, WHITE),
          column(18, 314, 52, [
            entry("coffee", "Low Tide", "Coffee", "−3.20", "#ffc66b", WHITE),
            entry("basket", "Corner market", "Groceries", "−28.45", LIME, WHITE),
            entry("tram", "City pass", "Travel", "−40.00", "#b9c6ff", WHITE),
          ]),
        ]),
      ),
      at(
        430,
        66,
        phone(WHITE, PINE, [
          sans("This week", 18, 66, 14, PINE),
          bold("€312", 18, 114, 50, PINE, -0.02),
          bars(20, 290, 30, [60, 96, 48, 150, 82, 118, 40], (i) => (i === 3 ? PINE : LIME)),
          row(
            30,
            310,
            30,
            [..."MTWTFSS"].map((day) => bold.mid(day, 0, 0, 11, PINE)),
          ),
          column(18, 330, 48, [
            entry("fork-knife", "Eating out", "6 payments", "€124", "#ffc66b", PINE),
            entry("house", "Home", "2 payments", "€88", "#b9c6ff", PINE),
          ]),
          button("Set a limit", 18, 434, 204, PINE, LIME),
        ]),
      ),
    ],
  },
  {
    title: "Weather, in a word",
    category: "mobile",
    tags: ["app", "weather", "colour"],
    isFeatured: true,
    description: "A forecast that you can read with one eye open.",
    altText: "Three phones in yellow, blue and navy show sun, rain and a clear night.",
    ground: "#f4eee4",
    draw: () =>
      row(
        32,
        68,
        256,
        [
          {
            city: "Lagos",
            heat: 31,
            word: "Blazing",
            ground: "#ffc933",
            ink: INK,
            art: [around(12, path("M0-66v-16", pen("#f2541b", 9))), circle(0, 0, 50, "#f2541b")],
          },
          {
            city: "Bergen",
            heat: 12,
            word: "Pouring",
            ground: "#2f6df0",
            ink: WHITE,
            art: [
              icon("cloud", 0, -20, 150, WHITE),
              times(5, (i) =>
                path(`M${i * 24 - 42} 48l-10 ${20 + (i % 2) * 14}`, pen("#a9e2ff", 7)),
              ),
            ],
          },
          {
            city: "Kyoto",
            heat: 18,
            word: "Clear",
            ground: "#1b1a45",
            ink: WHITE,
            art: [icon("moon", -8, 4, 160, "#ffe9a8"), sparkle(52, -42, 20, WHITE)],
          },
        ].map(({ city, heat, word, ground, ink, art }) =>
          at(
            0,
            0,
            phone(ground, ink, [
              bold.mid(city, 120, 68, 20, ink),
              at(120, 175, art),
              bold.mid(`${heat}°`, 128, 350, 96, ink, -0.03),
              sans.mid(word, 120, 382, 22, ink),
              rect(16, 408, 208, 62, "#fff3", 18),
              row(
                48,
                432,
                48,
                times(4, (i) => [
                  sans.mid(`+${i + 1} h`, 0, 0, 11, ink),
                  bold.mid(`${heat - i}°`, 0, 24, 18, ink),
                ]),
              ),
            ]),
            0.93,
          ),
        ),
      ),
  },
  {
    title: "Night radio player",
    category: "mobile",
    tags: ["app", "music", "dark mode"],
    description: "The waveform is the scrubber, and the station's colour fills the room.",
    altText: "A tilted phone plays Harmattan Nights in front of a large pink waveform.",
    ground: "#5b2be0",
    draw: () => [
      times(27, (i) =>
        path(`M${10 + i * 30} ${270 - noise(i) * 170}V${330 + noise(i) * 170}`, pen("#ff7ac1", 16)),
      ),
      at(
        236,
        52,
        phone(INK, WHITE, [
          clip(rect(18, 50, 204, 204, INK, 16), [
            rect(18, 50, 204, 204, "#2a1670"),
            ["#5b2be0", "#ff7ac1", "#ff8a3d", "#ffe066"].map((color, i) =>
              circle(120, 200, 130 - i * 28, color),
            ),
            times(5, (i) => rect(18, 196 + i * 13, 204, 5 + i * 2, "#2a1670")),
          ]),
          bold("Harmattan Nights", 18, 290, 23, WHITE),
          sans("The Yaba Social Club", 18, 312, 14, "#c7b8ff"),
          times(29, (i) =>
            path(
              `M${21 + i * 7} ${352 - noise(i) * 18}V${356 + noise(i) * 18}`,
              pen(i < 17 ? "#ff7ac1" : "#4a4a5c", 4),
            ),
          ),
          circle(120, 430, 34, WHITE),
          icon("pause", 120, 430, 28, INK),
          icon("skip-back", 50, 430, 26, WHITE),
          icon("skip-forward", 190, 430, 26, WHITE),
        ]),
        1.06,
        -8,
      ),
    ],
  },
  {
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
  },
  {
    title: "Three watch faces",
    category: "mobile",
    tags: ["watch", "fitness", "dark mode"],
    description: "Each has half a second to say its piece.",
    altText: "Three smart watches show a step dial, a bold clock and a heart rate.",
    ground: "#e9e4fb",
    draw: () =>
      row(145, 300, 255, [
        watch(LIME, [
          circle(0, 0, 78, pen("#26361a", 22)),
          arc(0, 0, 78, 0, 285, pen(LIME, 22)),
          bold.mid("7,912", 0, 8, 38, WHITE),
          sans.mid("steps", 0, 32, 17, LIME),
        ]),
        watch("#5b2be0", [wide.mid("10", 0, -10, 96, "#b9a2ff"), wide.mid("09", 0, 82, 96, WHITE)]),
        watch("#ff5a6e", [
          icon("heart", -54, -62, 46, "#ff5a6e"),
          bold("128", -22, -42, 58, WHITE),
          path("M-84 36h36l14-30 22 66 22-84 18 48h56", pen("#ff5a6e", 7)),
          sans.mid("Steady", 0, 104, 19, WHITE),
        ]),
      ]),
  },
  {
    title: "Plant care reminders",
    category: "mobile",
    tags: ["app", "plants", "onboarding"],
    description: "It asks for water on the plant's behalf, and never in red.",
    altText: "A phone shows a potted plant that needs water, with cards for light and warmth.",
    ground: "#f8cfc0",
    draw: () => [
      at(110, 520, plant("#d9603b"), 1.5),
      at(700, 545, plant("#fff6ea"), 1.1),
      at(
        280,
        50,
        phone("#fff9ee", PINE, [
          serif.mid("Fern is\nthirsty", 120, 84, 36, PINE),
          circle(120, 250, 98, "#dff0c8"),
          at(120, 292, plant("#d9603b")),
          sans.mid("Last watered 6 days ago", 120, 404, 14, PINE),
          button("I gave her 200 ml", 18, 428, 204, PINE, WHITE),
        ]),
      ),
      [
        { x: 50, y: 130, symbol: "sun", name: "Light", value: "Dappled" },
        { x: 560, y: 90, symbol: "drop", name: "Soil", value: "18% damp" },
        { x: 560, y: 210, symbol: "thermometer", name: "Room", value: "21 °C" },
      ].map(({ x, y, symbol, name, value }) =>
        at(x, y, [
          rect(0, 0, 196, 88, WHITE, 22),
          icon(symbol, 38, 44, 40, "#d9603b"),
          sans(name, 68, 36, 15, PINE),
          bold(value, 68, 62, 23, PINE),
        ]),
      ),
    ],
  },
  {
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
  },
  {
    title: "Noodle bar ordering",
    category: "mobile",
    tags: ["app", "food", "checkout"],
    description: "Three bowls on the menu, two taps to dinner.",
    altText: "A close view of a phone with a bowl of ramen, beside the words Slurp in 12 min.",
    ground: "#d92d20",
    draw: () => [
      tall("SLURP\nIN 12\nMIN.", 48, 196, 156, "#ffe9b0"),
      at(
        440,
        50,
        phone("#fff6e3", INK, [
          at(120, 150, ramen),
          path("M150 250L226 70M166 252L232 80", pen("#d92d20", 4)),
          bold("Miso ramen", 18, 290, 28, INK),
          sans("Soft egg, pork, spring onion", 18, 312, 14, INK),
          button("Add to order · €11", 18, 334, 204, "#d92d20", WHITE),
        ]),
        1.36,
      ),
    ],
  },
];
