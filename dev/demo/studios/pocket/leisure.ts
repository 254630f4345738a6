import { at, clip, row, times } from "#dev/demo/kit/arrange";
import { noise } from "#dev/demo/kit/numbers";
import { button, icon, phone } from "#dev/demo/kit/screens";
import { arc, circle, oval, path, pen, rect, type Svg } from "#dev/demo/kit/shapes";
import { bold, sans, tall, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { INK, LIME, WHITE } from "./palette";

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

export const player: Piece = {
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
};

export const watchFaces: Piece = {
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
};

export const noodles: Piece = {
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
};
