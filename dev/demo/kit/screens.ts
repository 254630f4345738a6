import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { clip, row } from "./arrange";
import { circle, element, type Paint, rect, type Svg } from "./shapes";
import { bold, sans } from "./type";

const { resolve } = createRequire(import.meta.url);

/** A Phosphor icon, centred on (x, y). */
export const icon = (
  name: string,
  x: number,
  y: number,
  size: number,
  color: string,
  weight: "fill" | "bold" = "fill",
): Svg => {
  const file = resolve(`@phosphor-icons/core/${weight}/${name}-${weight}.svg`);
  const box = { x: x - size / 2, y: y - size / 2, width: size, height: size, color };
  return element("svg", box, readFileSync(file, "utf8"));
};

/** A handset whose screen is 240 by 500, with the origin at the screen's top left. */
export const phone = (ground: string, ink: string, screen: Svg): Svg => [
  rect(3, 7, 254, 514, "#0002", 42),
  rect(-7, -7, 254, 514, "#111116", 40),
  clip(rect(0, 0, 240, 500, ground, 33), [rect(0, 0, 240, 500, ground), screen]),
  bold("9:41", 26, 24, 11, ink),
  rect(88, 10, 64, 19, "#111116", 10),
  icon("wifi-high", 190, 20, 13, ink),
  icon("battery-full", 209, 20, 16, ink),
  rect(82, 489, 76, 4, ink, 2),
];

export const button = (
  label: string,
  x: number,
  y: number,
  width: number,
  paint: Paint,
  ink: string,
  radius = 20,
): Svg => [rect(x, y, width, 40, paint, radius), bold.mid(label, x + width / 2, y + 25, 14, ink)];

/** A list row, 204 wide. */
export const entry = (
  symbol: string,
  name: string,
  note: string,
  value: string,
  tint: string,
  ink: string,
): Svg => [
  circle(18, 18, 18, tint),
  icon(symbol, 18, 18, 19, "#111116"),
  bold(name, 45, 16, 13, ink),
  sans(note, 45, 31, 10, ink),
  bold.end(value, 204, 23, 13, ink),
];

/** A bar chart that stands on `y`. */
export const bars = (
  x: number,
  y: number,
  step: number,
  heights: number[],
  paint: (index: number) => Paint,
): Svg =>
  row(
    x,
    y,
    step,
    heights.map((height, i) => rect(0, -height, step * 0.7, height, paint(i), step / 5)),
  );

/** Path data for a smooth line through `heights` above `y`. */
export const trend = (x: number, y: number, step: number, heights: number[]): string =>
  heights
    .map((height, i) => {
      const [px, py] = [x + i * step, y - height];
      return i === 0 ? `M${px} ${py}` : `S${px - step / 2} ${py} ${px} ${py}`;
    })
    .join("");
