import { around, at, row, times, warp } from "#dev/demo/kit/arrange";
import { cycle, noise, swing } from "#dev/demo/kit/numbers";
import { circle, oval, path, pen, rect, type Svg, wave } from "#dev/demo/kit/shapes";
import type { Piece } from "#dev/demo/studio";
import { birds, forest, peak, pine, sky, stars } from "./scenery";

const cactus = path(
  "M0 0V-170M0-60h-28q-20 0-20-22v-42M0-88h26q20 0 20-22v-36",
  pen("#2d1436", 26),
);

const balloon = (first: string, second: string): Svg => [
  path("M-20 120l6 34M20 120l-6 34", pen("#4a2a2a", 2)),
  [1, 0.72, 0.42, 0.14].map((width, i) =>
    warp(
      `scale(${width} 1)`,
      path(
        "M-22 122C-50 80-100 56-100-6A100 100 0 0 1 100-6C100 56 50 80 22 122Z",
        i % 2 ? second : first,
      ),
    ),
  ),
  rect(-17, 150, 34, 24, "#4a2a2a", 4),
];

export const dunes: Piece = {
  title: "Dunes at six",
  category: "illustration",
  tags: ["landscape", "desert", "sunset"],
  isFeatured: true,
  description: "The ten minutes when the sand turns plum.",
  altText: "Cacti on orange and plum dunes under a huge pale sun.",
  ground: "#ffd9ae",
  draw: () => [
    sky(360, ["#f9b98e", "#fcc89c", "#ffd9ae", "#ffe5bd"]),
    circle(520, 225, 125, "#fff6df"),
    path("M0 340V270l50-14 14-76h96l12 62 34 8 8-44h30l14 70 90 64Z", "#e58a68"),
    path("M0 340Q140 270 330 330T800 290V600H0Z", "#f29a5f"),
    path("M120 470Q420 420 590 310Q690 370 800 380V600H120Z", "#d4573f"),
    path("M590 310C540 400 700 420 600 520H800V380Q690 370 590 310Z", "#a23a48"),
    path("M0 420Q170 380 380 480T800 490V600H0Z", "#6d2a52"),
    path("M0 540Q260 490 560 600H0Z", "#2d1436"),
    at(160, 540, cactus, 1.15),
    at(660, 545, cactus, 0.45),
    birds(270, 90, "#6d2a52"),
  ],
};

export const tent: Piece = {
  title: "Last tent lit",
  category: "illustration",
  tags: ["landscape", "night", "camping"],
  isFeatured: true,
  description: "One more chapter, then sleep. For a campsite's season map.",
  altText: "A glowing orange tent among dark pines, under mountains and a crescent moon.",
  ground: "#121a45",
  draw: () => [
    sky(440, ["#121a45", "#182459", "#22336f", "#2f4a87"]),
    stars(70, 300),
    path("M640 50a58 58 0 1 0 56 84A52 52 0 0 1 640 50Z", "#fff4d6"),
    peak(270, 140, 1.1, "#4560a3", "#141c4d"),
    peak(540, 215, 0.85, "#4560a3", "#141c4d"),
    forest(0, 468, 36, 100, "#101c42"),
    rect(0, 455, 800, 150, "#101c42"),
    [oval(410, 530, 270, 48, "#ff9d3c22"), oval(410, 528, 190, 30, "#ff9d3c33")],
    path("M360 375L480 385 570 520 450 530Z", "#f0702a"),
    path("M360 375L450 530H260Z", "#ffb23e"),
    path("M360 405Q366 480 402 530H312Q352 480 360 405Z", "#fff0b3"),
    [pine(60, 620, 420, "#080e29"), pine(170, 610, 250, "#080e29"), pine(745, 620, 380, "#080e29")],
  ],
};

export const viaduct: Piece = {
  title: "The 8.15 crosses the gorge",
  category: "illustration",
  tags: ["landscape", "train", "panorama"],
  description: "A nine-metre mural for a station's waiting room.",
  altText: "A red train crosses a tall stone viaduct above autumn woods.",
  ground: "#fbe7bb",
  size: [1200, 600],
  draw: () => [
    circle(780, 170, 105, "#f7b54a"),
    [peak(150, 130, 1.3, "#b9c7b0", "#6d8f8a"), peak(1040, 110, 1.4, "#b9c7b0", "#6d8f8a")],
    path("M0 440Q300 320 600 420T1200 400V600H0Z", "#86a58f"),
    times(8, (i) => path(`M${i * 150} 290h151V600h-20V385a55 55 0 0 0-111 0V600h-20Z`, "#5b3a3a")),
    rect(0, 282, 1200, 14, "#3b2429"),
    row(
      280,
      228,
      122,
      times(4, () => [
        rect(0, 0, 116, 48, "#d23a25", 7),
        times(4, (i) => rect(11 + i * 25, 10, 18, 16, "#fbe7bb", 2)),
        circle(24, 48, 8, "#22252e"),
        circle(92, 48, 8, "#22252e"),
      ]),
    ),
    path("M768 276V216h44v22h52v-24h16v24q16 4 16 20l12 24H768Z", "#22252e"),
    times(8, (i) =>
      circle(868 - i * i * 4 - i * 14, 194 - Math.sqrt(i) * 36, 12 + i * 5, "#fffaf0"),
    ),
    forest(0, 590, 42, 125, "#dd7a2c"),
    forest(0, 635, 46, 115, "#8f3a22"),
  ],
};

export const balloons: Piece = {
  title: "First flight of the day",
  category: "illustration",
  tags: ["balloons", "travel", "landscape"],
  description: "The opening spread of a story on slow travel.",
  altText: "Striped hot-air balloons rise over violet hills at dawn.",
  ground: "#fbd5d0",
  draw: () => [
    sky(520, ["#c7c4ee", "#e3cbe4", "#fbd5d0", "#ffe6c7"]),
    circle(440, 500, 90, "#fff8e6"),
    ["#c08bbd", "#8c63a6", "#523f80"].map((color, i) =>
      path(`${wave(-40 - i * 130, 480 + i * 42, 240, 28, 6)}V620H-400Z`, color),
    ),
    at(270, 200, balloon("#e23d28", "#fff6ea"), 1.5),
    at(600, 160, balloon("#136f7a", "#ffc53d"), 0.85),
    at(715, 335, balloon("#f0702a", "#523f80"), 0.45),
    at(72, 340, balloon("#523f80", "#fff6ea"), 0.36),
  ],
};

export const tulips: Piece = {
  title: "Tulip rows",
  category: "illustration",
  tags: ["landscape", "spring", "windmill"],
  description: "Seen from a rented bicycle in the last week of April.",
  altText: "Red, pink and yellow flower rows run towards a windmill on the horizon.",
  ground: "#bfe3ee",
  draw: () => [
    [
      rect(60, 110, 220, 46, "#fff", 23),
      circle(150, 108, 42, "#fff"),
      circle(205, 116, 30, "#fff"),
      rect(660, 200, 180, 34, "#fff", 17),
      circle(730, 200, 30, "#fff"),
    ],
    times(12, (i) => circle(i * 74 + noise(i) * 30, 330, 18 + noise(i, 2) * 22, "#3e8a5a")),
    rect(0, 330, 800, 270, "#1f5c3d"),
    times(25, (i) =>
      path(
        `M${i * 36 - 50} 330h28L${i * 200 - 2290} 600h-150Z`,
        cycle(["#e23d28", "#ffc53d", "#f78fb3", "#fff6ea", "#8c3f9e"], i),
      ),
    ),
    path("M494 170h52l26 162H468Z", "#3b2429"),
    [circle(520, 172, 28, "#e23d28"), rect(510, 296, 20, 36, "#fff6ea", 4)],
    at(
      520,
      168,
      around(4, [
        rect(2, -136, 28, 104, pen("#3b2429", 3, "#fff6ea")),
        path("M0 0V-140M2-110h28M2-84h28M2-58h28", pen("#3b2429", 4)),
      ]),
      1,
      32,
    ),
  ],
};

export const aurora: Piece = {
  title: "Cabin under the aurora",
  category: "illustration",
  tags: ["landscape", "night", "winter"],
  description: "This year's card. The lights are 200 strokes of one brush.",
  altText: "Green northern lights hang over snowy hills and a small red cabin.",
  ground: "#0a1630",
  draw: () => [
    stars(60, 420),
    ["#9b6bf2", "#46f0b0"].map((color, band) =>
      times(100, (i) => {
        const foot = 190 + band * 110 + 62 * swing(i / 70 + band * 0.2);
        return [1, 0.6, 0.3].map((part) =>
          path(
            `M${i * 8 + 4} ${foot}v${-part * (100 + noise(i, band) * 70)}`,
            pen(`${color}66`, 6),
          ),
        );
      }),
    ),
    path("M0 450Q200 380 420 460T800 430V600H0Z", "#6f9cc4"),
    path("M0 520Q300 460 520 500T800 490V600H0Z", "#dcecf5"),
    at(560, 530, [
      rect(24, -128, 18, 50, "#3b2429"),
      path("M-66 0V-64L0-118 66-64V0Z", "#c62f24"),
      path("M-80-56L0-122 80-56", pen("#fff", 13)),
      rect(-42, -54, 34, 30, "#ffd35c"),
      rect(14, -54, 28, 54, "#3b2429"),
    ]),
    [60, 150, 225, 725].map((x, i) => pine(x, 570 - i * 10, 210 - (i % 3) * 50, "#1b5563")),
  ],
};
