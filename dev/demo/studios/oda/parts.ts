import { around, at, times } from "#dev/demo/kit/arrange";
import { circle, oval, path, pen, rect, type Svg } from "#dev/demo/kit/shapes";
import { bold, mono } from "#dev/demo/kit/type";

export const ORANGE = "#f4601e";
export const BONE = "#f3efe6";
export const COAL = "#232326";
export const OAK = "#d9a566";

export const tabletop = (y: number, width: number): Svg => [
  rect(0, y - 30, 800, 630 - y, "#00000014"),
  oval(410, y, width, 12, "#0003"),
];

export const caption = (name: string, note: string, ink: string): Svg => [
  bold(name, 36, 56, 26, ink),
  mono.end(note, 764, 52, 14, ink),
];

export const knob = (x: number, y: number, radius: number, color: string, angle: number): Svg => [
  circle(x + 3, y + 5, radius, "#0003"),
  at(
    x,
    y,
    [
      circle(0, 0, radius, color),
      circle(0, 0, radius * 0.82, pen("#fff3", 1.5)),
      path(`M0 ${-radius * 0.3}V${-radius * 0.75}`, pen(color === BONE ? COAL : BONE, 4)),
    ],
    1,
    angle,
  ),
];

export const grille = (x: number, y: number, rings: number): Svg =>
  at(
    x,
    y,
    times(rings, (ring) => around(ring * 6 || 1, circle(0, ring * 16, 4.6, COAL))),
  );
