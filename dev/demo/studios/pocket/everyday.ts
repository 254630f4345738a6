import { around, at, column, row, times } from "#dev/demo/kit/arrange";
import { bars, button, entry, icon, phone } from "#dev/demo/kit/screens";
import { arc, circle, leaf, path, pen, rect, type Svg, sparkle } from "#dev/demo/kit/shapes";
import { bold, heavy, mono, sans, serif } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { INK, LIME, PINE, WHITE } from "./palette";

const plant = (pot: string): Svg => [
  [-62, 62, -32, 32, 0].map((angle, i) =>
    leaf(0, 0, 92 + i * 12, angle, i % 2 ? "#2f9e62" : "#1c6b44"),
  ),
  path("M-44-6h88L32 66H-32Z", pot),
];

export const budget: Piece = {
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
};

export const weather: Piece = {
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
            times(5, (i) => path(`M${i * 24 - 42} 48l-10 ${20 + (i % 2) * 14}`, pen("#a9e2ff", 7))),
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
};

export const plantCare: Piece = {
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
        serif.mid("Aloe is\nthirsty", 120, 84, 36, PINE),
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
};
