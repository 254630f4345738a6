import { at, fade, times } from "#dev/demo/kit/arrange";
import { noise } from "#dev/demo/kit/numbers";
import { path, pen, rect, type Svg, sparkle } from "#dev/demo/kit/shapes";

/** A sky in flat bands, as a screen print would have it. */
export const sky = (height: number, colors: string[], width = 800): Svg =>
  colors.map((color, i) => rect(0, (i * height) / colors.length, width, height, color));

export const stars = (count: number, height: number): Svg =>
  times(count, (i) =>
    sparkle(noise(i, 1) * 800, noise(i, 2) * height, 2 + noise(i, 3) ** 4 * 8, "#fff4d6"),
  );

export const pine = (x: number, y: number, height: number, color: string): Svg =>
  at(
    x,
    y,
    path("M0-100L12-72H6L20-44H11L28-12H3V0H-3V-12H-28L-11-44H-20L-6-72H-12Z", color),
    height / 100,
  );

export const forest = (x: number, y: number, count: number, height: number, color: string): Svg =>
  times(count, (i) =>
    pine(x + i * height * 0.24, y + noise(i, x) * 10, height * (0.7 + noise(i, y) * 0.5), color),
  );

export const birds = (x: number, y: number, color: string): Svg =>
  times(4, (i) =>
    at(x + i * 38, y + noise(i, 5) * 50, path("M-13-4Q-5-8 0 2Q5-8 13-4", pen(color, 2.5))),
  );

/** A mountain with its summit at (x, y), lit from the left. */
export const peak = (x: number, y: number, scale: number, lit: string, shade: string): Svg =>
  at(
    x,
    y,
    [
      path("M0 0L-90 110-130 130-280 300H280L150 150 100 120Z", lit),
      path("M0 0L-72 88-36 76-24 112 8 84 44 116 56 84 82 98Z", "#fff6ea"),
      fade(0.55, path("M0 0L-8 70 30 130 6 190 70 300H280L150 150 100 120Z", shade)),
    ],
    scale,
  );
