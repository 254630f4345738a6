import { at, mirrored, times } from "#dev/demo/kit/arrange";
import { arc, circle, dashes, oval, path, pen, rect, rule, type Svg } from "#dev/demo/kit/shapes";
import { mono } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { BONE, COAL, caption, OAK, ORANGE, tabletop } from "./parts";

const DRAFT = pen("#fff", 3, "#1a46a8");

const dimension = (x: number, y: number, length: number, label: string, angle = 0): Svg =>
  at(
    x,
    y,
    [
      mirrored(path(`M28 0H${length / 2}m0-8v16`, pen("#ffd35c", 1.5))),
      mono.mid(label, 0, 5, 16, "#ffd35c"),
    ],
    1,
    angle,
  );

export const lamp: Piece = {
  title: "Dome lamp",
  category: "product_design",
  tags: ["lighting", "furniture", "industrial design"],
  description: "Spun aluminium on an oak stem. Touch the shade to dim it.",
  altText: "An orange dome lamp lights two books and a cup on a dark green desk.",
  ground: "#17332e",
  draw: () => [
    rect(0, 470, 800, 130, "#0f2420"),
    path("M220 280H580L740 510H60Z", "#ffdf8a33"),
    oval(400, 510, 340, 46, "#f3d58c"),
    caption("Lamp 1", "2700 K · 6 W", BONE),
    rect(382, 280, 36, 220, OAK),
    rect(404, 280, 14, 220, "#0002"),
    rect(320, 492, 160, 24, ORANGE, 12),
    oval(400, 280, 70, 38, "#fff6d6"),
    path("M210 280a190 184 0 0 1 380 0Z", ORANGE),
    arc(400, 280, 156, 292, 338, pen("#fff6", 10)),
    [
      rect(140, 488, 140, 24, "#274b8f", 3),
      rect(152, 468, 116, 20, BONE, 3),
      circle(610, 482, 15, pen(COAL, 7)),
      rect(548, 456, 60, 60, COAL, 10),
    ],
  ],
};

export const kettle: Piece = {
  title: "Pour-over kettle",
  category: "product_design",
  tags: ["coffee", "kitchen", "industrial design"],
  description: "Nineteen spouts before this one stopped dripping.",
  altText: "A black gooseneck kettle with an oak handle beside an orange coffee dripper.",
  ground: "#c9d8c5",
  draw: () => [
    tabletop(510, 320),
    caption("Kettle 3", "0.9 L", COAL),
    path("M380 440C270 450 330 240 226 236", pen(COAL, 17)),
    path("M560 256h76", pen(COAL, 16)),
    path("M646 256l56 150", pen(OAK, 40)),
    path("M400 230H570L616 470H354Z", pen(COAL, 16, COAL)),
    path("M416 256l-32 186", pen("#fff3", 10)),
    [
      rect(410, 208, 150, 12, "#44444a", 6),
      rect(464, 168, 42, 40, OAK, 10),
      rect(334, 482, 304, 28, BONE, 8),
      mono.mid("94 °C", 486, 502, 16, ORANGE),
    ],
    [
      rect(104, 400, 132, 110, "#fff9", 26),
      rect(112, 450, 116, 53, "#5a2f18", 20),
      path("M104 306l-6-18H242l-6 18Z", "#fff"),
      path("M90 304H250L196 388h36v14H108v-14h36Z", ORANGE),
    ],
    path("M150 250q-20-26 0-50t0-50M186 210q-20-26 0-50t0-50", pen("#fff", 6)),
  ],
};

export const chair: Piece = {
  title: "Low chair, shop drawing",
  category: "product_design",
  tags: ["furniture", "blueprint", "process", "grid"],
  description: "Front and side, as sent to the joiner. Eleven parts and no metal.",
  altText: "A blueprint of a low armchair from the front and the side, with measurements.",
  ground: "#1a46a8",
  draw: () => [
    times(40, (i) =>
      path(`M${i * 20} 0V600M0 ${i * 20}H800`, rule(i % 5 ? "#ffffff12" : "#ffffff2c", 1)),
    ),
    caption("Chair 7", "SCALE 1:10 · MM", "#fff"),
    at(210, 490, [
      rect(-108, -360, 216, 210, pen("#fff", 3, "#4a74d4"), 34),
      times(3, (i) => path(`M${i * 54 - 54} -344v160`, dashes("#fff", 1.5, "5 7"))),
      rect(-120, -130, 240, 22, DRAFT),
      rect(-114, -178, 228, 48, pen("#fff", 3, "#4a74d4"), 20),
      mirrored([path("M116-236h24L136 0H120Z", DRAFT), rect(106, -252, 46, 16, DRAFT, 8)]),
    ]),
    at(440, 490, [
      at(210, -140, rect(-24, -226, 48, 244, pen("#fff", 3, "#4a74d4"), 22), 1, 16),
      at(
        0,
        -182,
        [rect(0, 0, 220, 48, pen("#fff", 3, "#4a74d4"), 20), rect(10, 48, 220, 20, DRAFT)],
        1,
        6,
      ),
      path("M44-238h26L22 0H6ZM170-238h26L276 0H260Z", DRAFT),
      rect(14, -252, 226, 16, DRAFT, 8),
    ]),
    dimension(210, 535, 280, "620"),
    dimension(582, 535, 270, "600"),
    dimension(764, 310, 360, "790", -90),
  ],
};
