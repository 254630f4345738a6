import { at, column, row, times } from "#dev/demo/kit/arrange";
import { cycle, noise, swing } from "#dev/demo/kit/numbers";
import { bars, button, entry, icon, phone, trend } from "#dev/demo/kit/screens";
import { arc, circle, dashes, path, pen, polar, type Svg } from "#dev/demo/kit/shapes";
import { bold, mono, sans } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { AMBER, CORAL, CYAN, PANEL, SLATE, WHITE } from "./palette";
import { panel } from "./panel";

const figure = (name: string, value: string, ink: string): Svg => [
  sans(name, 22, 36, 17, ink),
  bold(value, 22, 90, 50, ink, -0.02),
];

const SUNLIGHT = [14, 34, 70, 116, 164, 202, 226, 236, 226, 200, 160, 112, 66, 32, 14];

export const solar: Piece = {
  title: "Rooftop solar dashboard",
  category: "product_design",
  tags: ["dashboard", "chart", "energy", "dark mode"],
  isFeatured: true,
  description: "Made against used, and whether now is a good time for the washing.",
  altText: "A dark dashboard with yellow bars of solar power, a battery ring and three figures.",
  ground: SLATE,
  draw: () => [
    icon("sun", 50, 52, 38, AMBER),
    bold("Good time to run the washing", 82, 62, 30, WHITE),
    button("Today", 670, 32, 100, PANEL, WHITE),
    panel(30, 96, 236, 116, figure("Made", "28 kWh", SLATE), AMBER),
    panel(282, 96, 236, 116, figure("Used", "17 kWh", WHITE)),
    panel(534, 96, 236, 116, figure("Sold to the grid", "$3.40", WHITE)),
    panel(30, 228, 488, 342, [
      times(4, (i) => path(`M24 ${80 + i * 70}H464`, pen("#fff2", 1))),
      bars(26, 290, 29.6, SUNLIGHT, (i) => (i > 7 ? "#33425f" : AMBER)),
      [pen(PANEL, 12), pen(CYAN, 5)].map((line) =>
        path(trend(24, 290, 110, [50, 96, 48, 140, 70]), line),
      ),

      bold.mid("4.2 kW now", 244, 40, 20, WHITE),
      row(
        40,
        322,
        102,
        ["06", "09", "12", "15", "18"].map((hour) => mono.mid(hour, 0, 0, 14, "#9fb0cc")),
      ),
    ]),
    panel(534, 228, 236, 342, [
      sans("Battery", 22, 36, 17, WHITE),
      circle(118, 164, 80, pen(SLATE, 24)),
      arc(118, 164, 80, 0, 295, pen(CYAN, 24)),
      bold.mid("82%", 118, 180, 46, WHITE),
      sans.mid("Full by 14:20", 118, 304, 19, CYAN),
    ]),
  ],
};

export const weatherYear: Piece = {
  title: "A year of weather",
  category: "product_design",
  tags: ["data visualisation", "chart", "weather"],
  isFeatured: true,
  description:
    "A chart study with made-up readings. Each spoke runs from three days' low to their high.",
  altText:
    "A ring of spokes turns from blue in winter to red in summer, beside the year's extremes.",
  ground: "#f7f3ea",
  draw: () => [
    at(520, 262, [
      [90, 160, 230].map((radius) => circle(0, 0, radius, dashes("#0004", 1, "2 6"))),
      times(120, (i) => {
        const warmth = 0.5 - 0.5 * swing(i / 120 + 0.22);
        const low = 66 + warmth * 110 + noise(i) * 24;
        return path(
          `M${polar(low, i * 3)}L${polar(low + 52 + noise(i, 1) * 46, i * 3)}`,
          pen(
            cycle(["#2447d6", "#2aa5d6", "#2dbf9a", AMBER, "#ff8a3d", "#e8392a"], warmth * 5.99),
            3.5 + warmth * 4,
          ),
        );
      }),
      bold.mid("°C", 0, 14, 40, SLATE),
      mono.mid("JAN", 0, -200, 15, SLATE),
      mono.mid("JUL", 0, 130, 15, SLATE),
    ]),
    bold("Toronto,\nall year\nround", 36, 84, 52, SLATE, -0.02),
    at(16, 340, figure("Coldest night", "−21°", "#2447d6")),
    at(16, 456, figure("Hottest day", "34°", "#d02f20")),
  ],
};

export const thermostat: Piece = {
  title: "Thermostat app",
  category: "mobile",
  tags: ["app", "smart home", "dial"],
  description: "The same dial on the wall and in your hand.",
  altText: "A round wall thermostat and a phone both show 21 degrees on a glowing dial.",
  ground: "#ffb59e",
  draw: () => {
    const dial = [
      times(46, (i) =>
        path(
          `M${polar(132, i * 6 - 135)}L${polar(i === 32 ? 176 : 160, i * 6 - 135)}`,
          pen(i > 32 ? "#33425f" : cycle([CYAN, AMBER, CORAL], i / 11), 6),
        ),
      ),
      bold.mid("21°", 10, 38, 120, WHITE, -0.03),
      sans.mid("Warm by 6:30", 0, 140, 22, AMBER),
    ];
    return [
      at(250, 300, [
        circle(10, 14, 212, "#0002"),
        circle(0, 0, 200, pen("#f4f1ea", 20, SLATE)),
        dial,
      ]),
      at(
        515,
        50,
        phone(SLATE, WHITE, [
          bold("Living room", 18, 74, 26, WHITE),
          at(120, 200, dial, 0.6),
          column(18, 322, 52, [
            entry("bed", "Bedroom", "Off until 21:00", "17°", CYAN, WHITE),
            entry("cooking-pot", "Kitchen", "Holding", "20°", AMBER, WHITE),
            entry("bathtub", "Bathroom", "Heating", "23°", CORAL, WHITE),
          ]),
        ]),
      ),
    ];
  },
};
