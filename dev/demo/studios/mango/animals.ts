import { at, clip, mirrored } from "#dev/demo/kit/arrange";
import { circle, leaf, oval, path, pen, rect, type Svg } from "#dev/demo/kit/shapes";
import type { Piece } from "#dev/demo/studio";
import { BLUE, GREEN, INK, inked, ORANGE, PINK, RED, WHITE, YELLOW } from "./ink";

const jungle = (x: number, y: number, angle: number, color: string): Svg =>
  at(
    x,
    y,
    [-56, 56, -28, 28, 0].map((turn) =>
      at(0, 0, [leaf(0, 0, 250, 0, inked(color)), path("M0 0V-200", pen(INK, 4))], 1, turn),
    ),
    1,
    angle,
  );

export const tiger: Piece = {
  title: "Tiger in the leaves",
  category: "illustration",
  tags: ["character", "animals", "jungle"],
  isFeatured: true,
  description: "He believes that he is hiding. For a children's zoo trail.",
  altText: "A round orange tiger's face looks out from big green leaves, on pink.",
  ground: PINK,
  draw: () => [
    jungle(60, 330, -10, "#0e8a66"),
    jungle(740, 330, 10, "#0e8a66"),
    at(400, 300, [
      rect(-150, 120, 300, 260, inked(ORANGE), 90),
      oval(0, 280, 80, 110, inked(WHITE)),
      mirrored([circle(150, -150, 60, inked(ORANGE)), circle(150, -150, 30, INK)]),
      oval(0, 0, 220, 186, inked(ORANGE)),
      mirrored([
        path(
          "M216-34L140-8 220 8ZM214 40L146 46 198 80ZM0-168L70-150 0-134ZM0-118L48-104 0-90Z",
          INK,
        ),
        circle(84, -36, 38, inked(WHITE)),
        circle(76, -32, 19, INK),
        circle(70, -40, 6, WHITE),
      ]),
      rect(-26, 96, 52, 66, inked(RED), 26),
      mirrored([
        oval(52, 78, 58, 48, inked(WHITE)),
        circle(52, 72, 4, INK),
        circle(74, 82, 4, INK),
        circle(52, 94, 4, INK),
      ]),
      path("M-34 22H34L0 62Z", pen(INK, 14, INK)),
    ]),
    jungle(70, 670, 16, GREEN),
    jungle(730, 670, -16, GREEN),
  ],
};

export const toucan: Piece = {
  title: "Toucan, off duty",
  category: "illustration",
  tags: ["bird", "animals", "character"],
  description: "Mostly beak. Drawn for the lid of a jigsaw.",
  altText: "A toucan with a huge striped beak sits on a branch before a yellow sun.",
  ground: "#0e8a66",
  draw: () => [
    circle(420, 280, 240, inked(YELLOW)),
    jungle(0, 640, 35, GREEN),
    jungle(820, 640, -30, GREEN),
    path("M270 420L220 570H300L330 430Z", inked(INK)),
    rect(-20, 462, 840, 34, inked("#a85a2e"), 17),
    path("M340 100C220 100 200 300 236 430Q420 480 430 300V160Q410 100 340 100Z", inked(INK)),
    path("M410 140C320 90 280 180 310 260S424 340 424 280Z", WHITE),
    clip(
      path("M404 124C540 80 680 130 690 250Q560 210 408 226Z", INK),
      [ORANGE, PINK, RED, INK].map((color, i) => rect(400 + i * 80, 80, 90, 180, color)),
    ),
    path("M404 124C540 80 680 130 690 250Q560 210 408 226ZM408 184Q580 160 684 240", inked()),
    circle(360, 172, 25, inked(BLUE)),
    circle(362, 172, 10, INK),
    path("M262 290q-8 80 30 110M292 316q0 44 26 66", pen("#6b548a", 6)),
    path("M320 450v34M340 450v34M372 440v44", pen(BLUE, 13)),
  ],
};
