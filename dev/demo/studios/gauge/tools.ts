import { at, column, grid, row, times } from "#dev/demo/kit/arrange";
import { cycle } from "#dev/demo/kit/numbers";
import { button, icon } from "#dev/demo/kit/screens";
import { circle, dashes, path, pen, rect } from "#dev/demo/kit/shapes";
import { bold, mono, sans } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { AMBER, CORAL, CYAN, PANEL, SLATE, TINTS, WHITE } from "./palette";
import { panel } from "./panel";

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

export const controls: Piece = {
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
};

export const taskBoard: Piece = {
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
};

export const shiftPlanner: Piece = {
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
            icon(cycle(["fire", "storefront", "cookie", "bicycle", "bread"], i), 32, 32, 30, SLATE),
            bold(job, 58, 40, 23, SLATE),
          ],
          cycle(TINTS, i),
        ),
      ]),
    ),
  ],
};
