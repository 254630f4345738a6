import { around, at, clip, fade, mirrored, row, times, warp } from "#dev/demo/kit/arrange";
import { cycle, ease, noise, swing } from "#dev/demo/kit/numbers";
import { arc, circle, oval, path, pen, polar, rect, sparkle } from "#dev/demo/kit/shapes";
import type { Piece } from "#dev/demo/studio";
import { CANDY, MILK, NIGHT } from "./palette";

export const orbit: Piece = {
  title: "Orbit loader",
  category: "animation",
  tags: ["loader", "loop", "geometric"],
  isFeatured: true,
  description: "Five rings that chase each other and never quite catch up.",
  altText: "Five candy-coloured arcs circle a white star on deep indigo.",
  ground: NIGHT,
  motion: { format: "gif", seconds: 1.4 },
  draw: (time) => [
    CANDY.map((color, i) => {
      const radius = 240 - i * 42;
      const start = 360 * time + 40 * swing(time + i / 9) + i * 38;
      const end = start + 190 + 50 * swing(time + i / 7);
      return [
        circle(400, 300, radius, pen("#241e58", 30)),
        arc(400, 300, radius, start, end, pen(color, 30)),
        circle(...polar(radius, end, 400, 300), 8, NIGHT),
      ];
    }),
    sparkle(400, 300, 36 + 8 * swing(time * 2), MILK),
  ],
};

export const daySwitch: Piece = {
  title: "Day and night switch",
  category: "animation",
  tags: ["toggle", "loop", "dark mode"],
  isFeatured: true,
  description: "A theme switch that people flip twice, just to watch it.",
  altText: "A big switch slides from a sun among clouds to a moon among stars.",
  ground: "#ffe9c7",
  motion: { format: "gif", seconds: 2 },
  draw: (time) => {
    const night = ease(time, 0.25, 0.5) - ease(time, 0.75, 1);
    return [
      rect(74, 144, 652, 312, "#fff", 156),
      clip(rect(90, 160, 620, 280, NIGHT, 140), [
        rect(90, 160, 620, 280, "#3fa9f5"),
        circle(570, 300, night * 520, NIGHT),
        times(3, (i) => circle(230 + night * 340, 300, 170 + i * 70, "#ffffff1c")),
        times(6, (i) => circle(330 + i * 74, 460 - i * i * 5 + night * 220, 62, "#fff")),
        times(7, (i) =>
          sparkle(
            150 + i * 42,
            215 + noise(i, 3) * 170 - (1 - night) * 280,
            9 + (i % 3) * 6,
            "#fff",
          ),
        ),
        at(
          230 + night * 340,
          300,
          [
            circle(0, 0, 112, "#ffc928"),
            fade(night, [
              circle(0, 0, 113, "#e6e4f5"),
              circle(-30, 30, 28, "#b9b5d9"),
              circle(40, -10, 16, "#b9b5d9"),
              circle(-14, -54, 13, "#b9b5d9"),
            ]),
          ],
          1,
          night * 170,
        ),
      ]),
    ];
  },
};

export const typing: Piece = {
  title: "Someone is typing",
  category: "animation",
  tags: ["loader", "loop", "character"],
  description: "The three dots in a chat app, given something to be excited about.",
  altText: "Three round characters bounce in turn inside a speech bubble.",
  ground: "#7f7bff",
  motion: { format: "gif", seconds: 1 },
  draw: (time) => [
    rect(80, 90, 640, 370, MILK, 130),
    path("M170 420Q170 500 110 530Q240 530 290 440Z", MILK),
    row(
      230,
      390,
      170,
      times(3, (i) => {
        const lift = Math.abs(swing((time - i * 0.22) / 2));
        const squash = 0.25 * (1 - ease(lift, 0, 0.35));
        return [
          oval(0, 4, 56 - lift * 24, 9, "#e6dcf0"),
          warp(`translate(0 ${-lift * 130}) scale(${1 + squash} ${1 - squash})`, [
            circle(0, -64, 64, cycle(CANDY, i + Math.sign(i))),
            mirrored(oval(20, -76, 6, 10, NIGHT)),
            path(`M-17-52a17 ${8 + lift * 14} 0 0 0 34 0Z`, NIGHT),
          ]),
        ];
      }),
    ),
  ],
};

export const like: Piece = {
  title: "Like, with feeling",
  category: "animation",
  tags: ["micro-interaction", "loop", "heart"],
  description: "Squash, pop, confetti. Slowed down here so that you can see the overshoot.",
  altText: "A pink heart squeezes, then pops in a ring of confetti, on yellow.",
  ground: "#ffd84d",
  motion: { format: "gif", seconds: 1.4 },
  draw: (time) => {
    // Starts mid-burst, since the first frame becomes the thumbnail.
    const beat = (time + 0.55) % 1;
    const [burst, left] = [ease(beat, 0.2, 0.7), ease(beat, 0.35, 0.5) - ease(beat, 0.6, 0.95)];
    const size =
      1 - 0.4 * ease(beat, 0, 0.2) + 0.6 * ease(beat, 0.2, 0.45) - 0.2 * ease(beat, 0.45, 0.8);
    return at(400, 300, [
      around(10, path(`M0 ${-burst * 280}v${44 * left}`, pen(NIGHT, 14 * left))),
      at(
        0,
        0,
        around(10, [
          circle(0, -burst * 290, 15 * left, "#7f7bff"),
          sparkle(0, -burst * 245, 18 * left, "#fff"),
        ]),
        1,
        18,
      ),
      at(
        0,
        8,
        [
          path("M0 120C-210-10-100-180 0-70C100-180 210-10 0 120Z", "#ff3d81"),
          path("M-92-34q2-36 34-40", pen("#fff", 13)),
        ],
        size,
      ),
    ]);
  },
};
