import { at, clip, fade, times, warp } from "#dev/demo/kit/arrange";
import { noise } from "#dev/demo/kit/numbers";
import { circle, leaf, path, pen, rect, wave } from "#dev/demo/kit/shapes";
import type { Piece } from "#dev/demo/studio";
import { forest, peak, sky, stars } from "./scenery";

const range = [
  peak(170, 150, 0.8, "#8b8fc9", "#353a7a"),
  peak(660, 130, 0.9, "#8b8fc9", "#353a7a"),
  peak(410, 55, 1.1, "#e9959a", "#473f8c"),
  forest(0, 362, 52, 66, "#173f4a"),
];

export const lake: Piece = {
  title: "Still water",
  category: "illustration",
  tags: ["landscape", "mountains", "lake"],
  isFeatured: true,
  description: "Up at four for this. The wind arrived at ten past five.",
  altText: "Pink peaks reflected in a turquoise lake, with one red canoe.",
  ground: "#fde3c8",
  draw: () => [
    sky(360, ["#bfe0e0", "#dde8d8", "#fde3c8"]),
    circle(585, 115, 48, "#fff6ea"),
    range,
    rect(0, 360, 800, 240, "#2c9aa0"),
    clip(rect(0, 360, 800, 240, "#000"), fade(0.4, warp("translate(0 612) scale(1 -0.7)", range))),
    times(16, (i) => rect(noise(i, 4) * 760, 385 + i * 13, 40 + noise(i) * 80, 3, "#fff6", 2)),
    at(570, 510, [
      circle(0, -52, 10, "#173f4a"),
      rect(-12, -40, 24, 36, "#ffc53d", 9),
      path("M-90-18Q0 0 90-18Q80 16 50 16H-50Q-80 16-90-18Z", "#e23d28"),
      path("M16-44L-26 28", pen("#173f4a", 4)),
    ]),
  ],
};

export const lighthouse: Piece = {
  title: "Keeper's hours",
  category: "illustration",
  tags: ["lighthouse", "sea", "landscape"],
  description: "Two flashes every fifteen seconds. March, in a coastal calendar.",
  altText: "A red and white lighthouse on a cliff throws its beam over a green sea.",
  ground: "#0f4c5c",
  draw: () => [
    sky(430, ["#0c3c4c", "#0f4c5c", "#1a6470", "#2f8184"]),
    stars(30, 260),
    fade(0.85, path("M560 140L0 20V250ZM560 140L800 96V184Z", "#ffe9a3")),
    rect(0, 430, 800, 170, "#0b3342"),
    path("M330 600L400 470 440 450 470 400H700L800 430V600Z", "#1b1f33"),
    path("M470 400h70l-50 90-30 20-30 90H330L400 470 440 450Z", "#3a3d5c"),
    clip(path("M530 175h60l24 228H506Z", "#000"), [
      times(5, (i) => rect(500, 175 + i * 46, 120, 47, i % 2 ? "#e23d28" : "#fff6ea")),
      rect(572, 170, 50, 240, "#0002"),
    ]),
    [rect(538, 118, 44, 48, "#fff"), path("M526 120l34-36 34 36ZM518 164h84v14h-84Z", "#1b1f33")],
    [
      rect(625, 360, 76, 42, "#fff6ea"),
      path("M616 362l20-28h54l20 28Z", "#e23d28"),
      rect(654, 372, 16, 16, "#ffb23e"),
    ],
    ["#14606b", "#2f8f8c", "#7cc7b4"].map((color, i) =>
      path(`${wave(-60 - i * 30, 510 + i * 34, 55, 10, 18)}V620H-200Z`, color),
    ),
  ],
};

export const whale: Piece = {
  title: "What the boat didn't see",
  category: "illustration",
  tags: ["whale", "sea", "picture book"],
  description: "From a picture book in which nothing happens, above the waterline.",
  altText: "A huge whale glides beneath a tiny sailing boat.",
  ground: "#fdeccb",
  draw: () => [
    circle(660, 110, 56, "#f7b54a"),
    at(330, 148, [
      path("M4-18V-110L66-18ZM-4-18V-90L-44-18Z", "#e23d28"),
      path("M-52-12H70L50 14H-36Z", "#0c2447"),
    ]),
    ["#6cc3d5", "#45a5c7", "#2c84b5", "#1f669e"].map((color, i) =>
      path(`${wave(-i * 30, 156 + i * 112, 40 + i * 40, 5 + i * 4, 22)}V600H-200Z`, color),
    ),
    clip(
      path(
        "M70 340C70 230 330 240 470 320S640 350 660 290Q610 270 606 216Q660 222 684 256Q716 226 766 236Q750 286 706 298C690 460 480 510 300 490S70 420 70 340Z",
        "#000",
      ),
      [
        rect(60, 200, 720, 320, "#0c2447"),
        path("M60 372Q260 400 330 420T520 500H60Z", "#dcecf0"),
        times(4, (i) =>
          path(`M70 ${392 + i * 20}Q280 ${412 + i * 22} 440 ${478 + i * 20}`, pen("#8fb8cc", 3)),
        ),
      ],
    ),
    leaf(300, 410, 170, 142, "#16386b"),
    [circle(205, 358, 9, "#fff"), circle(204, 355, 5, "#0c2447")],
    times(9, (i) => leaf(600 + noise(i, 8) * 150, 490 + i * 10, 26, 85, "#ffc53d")),
  ],
};
