import { around, at, mirrored, row, times } from "#dev/demo/kit/arrange";
import { cycle } from "#dev/demo/kit/numbers";
import { arc, circle, dashes, oval, path, pen, polar, rect, wave } from "#dev/demo/kit/shapes";
import { bold, mono } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { BONE, COAL, caption, grille, knob, OAK, ORANGE, tabletop } from "./parts";

export const radio: Piece = {
  title: "Kitchen radio",
  category: "product_design",
  tags: ["industrial design", "audio", "minimal"],
  isFeatured: true,
  description: "Two knobs and no menu. Four screws open it for repair.",
  altText: "A cream radio with a round dotted speaker, a tuning scale and two knobs, on orange.",
  ground: ORANGE,
  draw: () => [
    tabletop(510, 310),
    caption("Radio 2", "280 × 160 × 70 MM", BONE),
    path("M620 176L400 78", pen(COAL, 6)),
    circle(400, 78, 8, COAL),
    [
      rect(160, 490, 60, 20, COAL, 5),
      rect(580, 490, 60, 20, COAL, 5),
      rect(160, 156, 70, 20, COAL, 5),
    ],
    rect(110, 170, 580, 326, "#d8d2c4", 36),
    rect(110, 170, 580, 312, BONE, 36),
    grille(270, 326, 8),
    rect(432, 208, 222, 104, COAL, 12),
    times(20, (i) => path(`M${448 + i * 10} 296v${i % 5 ? -14 : -28}`, pen(BONE, 2))),
    row(
      456,
      242,
      56,
      times(4, (i) => mono.mid(`${88 + i * 6}`, 0, 0, 17, BONE)),
    ),
    path("M562 254v50", pen(ORANGE, 5)),
    knob(474, 392, 36, COAL, -40),
    knob(596, 392, 56, ORANGE, 30),
  ],
};

export const synthesiser: Piece = {
  title: "Pocket synthesiser",
  category: "product_design",
  tags: ["industrial design", "music", "hardware"],
  isFeatured: true,
  description: "Each knob changes the line of its own colour on the screen.",
  altText: "A small synthesiser from above, with four coloured knobs, a screen and rounded keys.",
  ground: "#3f6fd1",
  draw: () => [
    caption("Synth 4", "25 CM · 410 G", BONE),
    at(
      44,
      160,
      [
        path("M620 0C620-70 720-20 790-50", pen(ORANGE, 8)),
        rect(6, 12, 690, 380, "#0004", 24),
        rect(0, 0, 690, 380, "#d9d6ce", 24),
        grille(80, 84, 4),
        rect(154, 26, 196, 116, "#111", 10),
        ["#3d7bff", "#22b573", "#f5b81c", ORANGE].map((color, i) => [
          path(wave(168, 48 + i * 24, 168 / (3 + i * 3), 8, 3 + i * 3), pen(color, 3)),
          knob(400 + i * 78, 76, 31, color, i * 70 - 90),
          mono.mid(cycle(["WAVE", "TONE", "ECHO", "GRIT"], i), 400 + i * 78, 136, 13, COAL),
        ]),
        row(
          26,
          166,
          64,
          times(10, () => [rect(0, 4, 60, 186, "#0003", 14), rect(0, 0, 60, 184, "#fff", 14)]),
        ),
        [1, 2, 4, 5, 6, 8, 9].map((key) =>
          rect(4 + key * 64, 162, 40, 108, key === 5 ? ORANGE : COAL, 12),
        ),
      ],
      1,
      -4,
    ),
  ],
};

export const camera: Piece = {
  title: "Instant camera",
  category: "product_design",
  tags: ["camera", "hardware", "industrial design"],
  description: "One button, in the only colour that you can find without looking.",
  altText: "A cream camera with a large black lens prints a picture of a sunset.",
  ground: "#f2c14e",
  draw: () => [
    caption("Camera 5", "60 MM · F/8", COAL),
    rect(202, 104, 420, 310, "#0002", 48),
    rect(190, 90, 420, 310, BONE, 48),
    path("M190 340H610v12a48 48 0 0 1-48 48H238a48 48 0 0 1-48-48Z", COAL),
    at(400, 218, [
      circle(4, 7, 108, "#0002"),
      circle(0, 0, 106, COAL),
      around(60, path("M0-94v-9", pen("#666", 2))),
      circle(0, 0, 70, pen("#555", 3, "#0c0c14")),
      circle(0, 0, 42, "#27357a"),
      circle(0, 0, 18, "#0c0c14"),
      circle(-22, -24, 12, "#fffc"),
    ]),
    rect(528, 120, 54, 44, COAL, 10),
    rect(218, 120, 54, 76, pen("#bbb", 3, "#fff"), 10),
    circle(244, 286, 26, ORANGE),
    bold("oda", 530, 314, 28, COAL),
    rect(296, 364, 208, 12, "#000", 6),
    rect(318, 400, 180, 178, "#0002"),
    rect(310, 370, 180, 200, "#fff"),
    rect(324, 370, 152, 154, "#ffb48a"),
    circle(400, 462, 40, ORANGE),
    rect(324, 470, 152, 54, "#274b8f"),
  ],
};

export const watch: Piece = {
  title: "Field watch",
  category: "product_design",
  tags: ["watch", "dial", "minimal"],
  description: "Thirty-six millimetres, wound by hand, and nothing on the dial but the time.",
  altText: "A cream watch dial with an orange second hand on an olive strap.",
  ground: "#b8cbe0",
  draw: () => [
    caption("Watch 6", "36 MM", COAL),
    at(
      400,
      305,
      [
        rect(-96, -420, 192, 840, "#4c5a3a"),
        mirrored(path("M80-420V420", dashes(BONE, 2.5, "9 9"))),
        rect(200, -22, 34, 44, "#8d9096", 7),
        circle(10, 10, 214, "#0003"),
        circle(0, 0, 204, pen("#dcdee2", 20, BONE)),
        circle(0, 0, 194, pen(COAL, 3)),
        around(60, path("M0-184v10", pen(COAL, 2))),
        times(12, (i) => bold.mid(`${i + 1}`, ...polar(144, (i + 1) * 30, 0, 13), 38, COAL)),
        mono.mid("ODA", 0, 74, 16, COAL, 0.3),
        path(`M${polar(92, 305)}L0 0 ${polar(122, 52)}`, pen(COAL, 13)),
        path(`M${polar(36, 44)}L${polar(176, 224)}`, pen(ORANGE, 4)),
        circle(0, 0, 11, ORANGE),
      ],
      1,
      14,
    ),
  ],
};

export const headphones: Piece = {
  title: "Headphones that come apart",
  category: "product_design",
  tags: ["audio", "exploded view", "repair"],
  description: "Every part that wears out pulls off by hand and is sold on its own.",
  altText: "Headphones with one side pulled apart into cushion, driver and shell.",
  ground: "#ecd9c6",
  draw: () => [
    caption("Headphones 8", "NO GLUE", COAL),
    path("M110 350V270a160 160 0 0 1 320 0v50", pen("#8d9096", 12)),
    arc(270, 270, 160, 300, 420, pen(COAL, 36)),
    path("M380 400H750", dashes(COAL, 1.5, "5 7")),
    rect(72, 322, 70, 156, ORANGE, 32),
    rect(126, 300, 66, 200, COAL, 32),
    rect(348, 300, 66, 200, COAL, 32),
    circle(430, 326, 11, COAL),
    [
      oval(530, 400, 38, 78, "#8d9096"),
      oval(522, 400, 36, 76, BONE),
      oval(522, 400, 24, 52, pen(OAK, 6)),
      oval(522, 400, 10, 22, COAL),
    ],
    [rect(640, 318, 86, 164, ORANGE, 42), oval(656, 400, 34, 82, "#b8400c")],
    row(
      381,
      548,
      146,
      ["1 CUSHION", "2 DRIVER", "3 SHELL"].map((part) => mono.mid(part, 0, 0, 17, COAL)),
    ),
  ],
};
