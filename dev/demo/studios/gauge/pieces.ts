import { at, column, grid, row, times } from "#dev/demo/kit/arrange";
import { cycle, noise, swing } from "#dev/demo/kit/numbers";
import { button, entry, icon, phone, trend } from "#dev/demo/kit/screens";
import { arc, circle, dashes, path, pen, polar, rect, type Svg } from "#dev/demo/kit/shapes";
import { bold, mono, sans } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";

export const SLATE = "#0d1524";
export const CYAN = "#3fe0d0";
const PANEL = "#19253c";
const AMBER = "#ffc043";
const CORAL = "#ff6b6b";
const VIOLET = "#8f83ff";
const WHITE = "#ffffff";
const TINTS = [CYAN, AMBER, CORAL, VIOLET];

const panel = (
  x: number,
  y: number,
  width: number,
  height: number,
  content: Svg,
  color = PANEL,
): Svg => at(x, y, [rect(0, 0, width, height, color, 20), content]);

const figure = (name: string, value: string, ink: string): Svg => [
  sans(name, 22, 36, 17, ink),
  bold(value, 22, 90, 50, ink, -0.02),
];

const BOARD = {
  "To do": ["Name the\nnew plan", "Empty state\nfor search", "Check the\ncontrast"],
  Doing: ["Shorter\nsign-up", "Redraw the\ninvoice"],
  Shipped: ["Dark\ntheme", "Undo for\neverything", "Keyboard\nshortcuts"],
};
const SHIFTS = [
  { name: "Amara", start: 0, days: 3, job: "Ovens" },
  { name: "Ben", start: 2, days: 4, job: "Counter" },
  { name: "Chloé", start: 1, days: 2, job: "Pastry" },
  { name: "Dev", start: 4, days: 3, job: "Deliveries" },
  { name: "Esme", start: 0, days: 5, job: "Sourdough" },
];

export const pieces: Piece[] = [
  {
    title: "Rooftop solar dashboard",
    category: "product_design",
    tags: ["dashboard", "chart", "energy", "dark mode"],
    isFeatured: true,
    description: "Made against used, and whether now is a good time for the washing.",
    altText:
      "A dark dashboard with a yellow curve of solar power, a battery ring and three figures.",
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
        path(
          `${trend(24, 290, 55, [0, 24, 110, 200, 236, 180, 120, 30, 0])}Z`,
          pen(AMBER, 5, `${AMBER}55`),
        ),
        path(trend(24, 290, 55, [40, 86, 54, 44, 76, 50, 84, 140, 70]), pen(CYAN, 5)),
        circle(244, 54, 9, pen(PANEL, 4, WHITE)),
        bold("4.2 kW", 264, 44, 20, WHITE),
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
  },
  {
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
  },
  {
    title: "Controls for a booking tool",
    category: "product_design",
    tags: ["design system", "components", "ui kit"],
    description: "The first page of a design system: everything that you can press, drag or tick.",
    altText: "White cards with switches, sliders, buttons, a calendar and a message, on violet.",
    ground: "#5a48e8",
    draw: () => [
      panel(
        36,
        36,
        340,
        170,
        column(
          26,
          26,
          66,
          ["Reminders", "Sounds"].map((name, i) => [
            bold(name, 0, 35, 26, SLATE),
            rect(196, 0, 92, 52, i ? "#d9d5fa" : "#19b885", 26),
            circle(i ? 222 : 262, 26, 20, WHITE),
          ]),
        ),
        WHITE,
      ),
      panel(
        36,
        226,
        340,
        130,
        [
          bold("Brightness", 26, 46, 22, SLATE),
          bold.end("70%", 314, 46, 22, SLATE),
          path("M34 88H306", pen("#0002", 16)),
          path("M34 88H224", pen(SLATE, 16)),
          circle(224, 88, 18, pen(SLATE, 5, WHITE)),
        ],
        AMBER,
      ),
      at(
        36,
        376,
        [
          button("Publish", 0, 0, 104, SLATE, WHITE),
          button("Preview", 112, 0, 100, pen(WHITE, 1.5), WHITE),
        ],
        1.6,
      ),
      panel(
        396,
        36,
        368,
        404,
        [
          bold("June", 28, 54, 32, SLATE),
          icon("caret-right", 326, 44, 26, SLATE, "bold"),
          rect(66, 216, 236, 46, "#d9d5fa", 23),
          [88, 280].map((x) => circle(x, 239, 23, CORAL)),
          row(
            40,
            98,
            48,
            [..."MTWTFSS"].map((day) => mono.mid(day, 0, 0, 15, "#5a48e8")),
          ),
          grid(
            40,
            142,
            7,
            48,
            52,
            times(30, (i) => bold.mid(`${i + 1}`, 0, 0, 20, SLATE)),
          ),
        ],
        WHITE,
      ),
      panel(
        36,
        460,
        728,
        104,
        [
          icon("check-circle", 56, 52, 54, SLATE),
          bold("Five days booked", 100, 62, 30, SLATE),
          bold.end("Undo", 696, 60, 24, SLATE),
        ],
        CYAN,
      ),
    ],
  },
  {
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
  },
  {
    title: "A calmer task board",
    category: "web_design",
    tags: ["dashboard", "kanban", "saas"],
    description: "Cards hold a title and a date, and the rest waits inside.",
    altText: "A board of coloured task cards in three columns, with one card being dragged.",
    ground: "#eef1f8",
    draw: () => [
      rect(0, 0, 80, 600, SLATE),
      column(
        40,
        52,
        68,
        ["kanban", "calendar-blank", "chat-circle", "users"].map((name, i) =>
          icon(name, 0, 0, 32, i ? "#7586a6" : CYAN),
        ),
      ),
      bold("Spring release", 110, 70, 40, SLATE, -0.02),
      button("New task", 650, 36, 120, SLATE, WHITE),
      rect(334, 436, 210, 128, dashes("#7586a6", 2, "6 8"), 20),
      row(
        110,
        130,
        224,
        Object.entries(BOARD).map(([stage, tasks], x) => [
          bold(`${stage} · ${tasks.length}`, 4, 0, 20, SLATE),
          tasks.map((task, y) => {
            const card = panel(
              0,
              0,
              210,
              128,
              [
                bold(task, 18, 40, 24, SLATE),
                icon(x === 2 ? "check-circle" : "clock", 28, 102, 20, SLATE),
                sans(`${24 - x * 9 + y * 2} April`, 44, 107, 15, SLATE),
              ],
              cycle([AMBER, "#b9b1ff", CYAN], x),
            );
            return x === 0 && y === 2
              ? at(
                  70,
                  322,
                  [rect(8, 12, 210, 128, "#0002", 20), card, icon("cursor", 186, 104, 40, SLATE)],
                  1,
                  -7,
                )
              : at(0, 22 + y * 142, card);
          }),
        ]),
      ),
    ],
  },
  {
    title: "Bakery shift planner",
    category: "product_design",
    tags: ["dashboard", "calendar", "dark mode"],
    description: "Dark, because it is read at four in the morning.",
    altText: "A week's timeline with five people's shifts as coloured bars.",
    ground: PANEL,
    draw: () => [
      bold("Week 23", 32, 72, 44, WHITE, -0.02),
      button("Every shift is covered", 568, 38, 200, pen(CYAN, 2), CYAN),
      row(
        166,
        110,
        87,
        ["MON", "TUE", "WED", "THU", "FRI", "SAT", "SUN"].map((day, i) => [
          rect(0, 0, 81, 462, i === 2 ? "#33425f" : SLATE, 14),
          mono.mid(day, 40, 32, 16, WHITE),
        ]),
      ),
      column(
        32,
        164,
        80,
        SHIFTS.map(({ name, start, days, job }, i) => [
          bold(name, 0, 40, 26, WHITE),
          panel(
            140 + start * 87,
            0,
            days * 87 - 18,
            64,
            [
              icon(
                cycle(["fire", "storefront", "cookie", "bicycle", "bread"], i),
                32,
                32,
                30,
                SLATE,
              ),
              bold(job, 58, 40, 23, SLATE),
            ],
            cycle(TINTS, i),
          ),
        ]),
      ),
    ],
  },
];
