import { at, clip, grid, overprint, times } from "#dev/demo/kit/arrange";
import { noise, swing } from "#dev/demo/kit/numbers";
import { arc, circle, path, polar, rect, rule } from "#dev/demo/kit/shapes";
import { bold, heavy, mono, sans, wide } from "#dev/demo/kit/type";
import type { Piece } from "#dev/demo/studio";
import { BLACK, RED, WHITE, YELLOW } from "./palette";

/** Three plucked notes, half a second each. */
const BASS_LINE = "0.3*sin(2*PI*(220+44*mod(floor(2*t),3))*t)*exp(-9*mod(t,0.5))";

export const lateSet: Piece = {
  title: "Late Set poster",
  category: "print",
  tags: ["poster", "music", "motion"],
  isFeatured: true,
  description: "For the screens at the tram stop. The printed one holds still.",
  altText: "A black record spins beside the words Late Set, on hot pink.",
  ground: "#ff5fa2",
  motion: { format: "mp4", seconds: 3, sound: BASS_LINE },
  draw: (time) => [
    circle(560, 300, 275, BLACK),
    times(9, (i) => circle(560, 300, 122 + i * 17, rule("#3a3a3a", 1.5))),
    [40, 220].map((angle) => arc(560, 300, 190, angle, angle + 24, rule("#ffffff18", 150))),
    at(
      560,
      300,
      [
        circle(0, 0, 100, YELLOW),
        mono.ring("SIDE A · 33 RPM", 68, 19, BLACK),
        path("M-70 22H70A73 73 0 0 1-70 22", RED),
        circle(0, 0, 9, BLACK),
      ],
      1,
      time * 360,
    ),
    wide("LATE\nSET", 36, 200, 118, "#fff", -0.03),
    times(8, (i) => {
      const height = 50 + 36 * swing(time * (3 + (i % 3)) + noise(i));
      return rect(42 + i * 26, 500 - height, 17, height, BLACK);
    }),
    mono("12–14 JUNE", 40, 550, 32, BLACK),
  ],
};

export const nocturnes: Piece = {
  title: "Nocturnes concert poster",
  category: "print",
  tags: ["poster", "swiss", "music"],
  description: "Nine evenings, nine moons. Screen-printed on black paper.",
  altText: "A moon waxes across a black poster above the word nocturnes.",
  ground: BLACK,
  size: [600, 848],
  draw: () => [
    grid(
      120,
      116,
      3,
      180,
      168,
      times(9, (i) => {
        const curve = 58 - i * 17;
        return [
          circle(0, 0, 78, "#26262b"),
          path(
            `M0-78A78 78 0 0 1 0 78A${Math.abs(curve)} 78 0 0 ${curve > 0 ? 0 : 1} 0-78`,
            i === 8 ? RED : YELLOW,
          ),
        ];
      }),
    ),
    heavy.fit("nocturnes", 38, 630, 524, WHITE),
    path("M42 724H558", rule(WHITE, 2)),
    sans("Piano at midnight\nOld Customs Hall, Basel", 42, 766, 22, WHITE),
    sans.end("3 to 11 November\nEntry is free", 558, 766, 22, YELLOW),
  ],
};

export const sleeve: Piece = {
  title: "Overprint sleeve",
  category: "print",
  tags: ["music", "record sleeve", "overprint"],
  description: "A trio, so three inks. Where they play together you get four more.",
  altText: "Yellow, pink and blue striped discs overlap on a square record sleeve.",
  ground: WHITE,
  size: [700, 700],
  draw: () => [
    [YELLOW, "#ff5fa2", "#27a9e8"].map((ink, i) =>
      overprint(
        at(
          ...polar(92, i * 120, 360, 374),
          clip(
            circle(0, 0, 178, ink),
            times(14, (line) => rect(-210, -206 + line * 30, 420, 10 + line * 1.6, ink)),
          ),
          1,
          i * 120,
        ),
      ),
    ),
    heavy("trio", 30, 172, 88, BLACK, -0.02),
    bold.end("Live in\nBasel", 668, 130, 26, BLACK),
    mono("STEREO · RS 014", 32, 42, 16, BLACK),
    mono("PIANO · BASS · DRUMS", 32, 672, 16, BLACK),
  ],
};
