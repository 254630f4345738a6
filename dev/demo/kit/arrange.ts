import { element, type Svg } from "./shapes";

export const at = (x: number, y: number, content: Svg, scale = 1, angle = 0): Svg =>
  element("g", { transform: `translate(${x} ${y}) rotate(${angle}) scale(${scale})` }, content);

export const warp = (transform: string, content: Svg): Svg => element("g", { transform }, content);

/** The content, and its reflection across x = 0. */
export const mirrored = (content: Svg): Svg => [content, warp("scale(-1 1)", content)];

export const fade = (opacity: number, content: Svg): Svg => element("g", { opacity }, content);

/** Darkens what lies beneath, as one ink does on another. */
export const overprint = (content: Svg): Svg =>
  element("g", { style: "mix-blend-mode:multiply" }, content);

export const clip = (outline: Svg, content: Svg): Svg => {
  const id = `clip-${crypto.randomUUID()}`;
  return [
    element("clipPath", { id }, outline),
    element("g", { "clip-path": `url(#${id})` }, content),
  ];
};

export const times = (count: number, draw: (index: number) => Svg): Svg[] =>
  Array.from({ length: count }, (_, index) => draw(index));

/** Copies, turned evenly about the origin. */
export const around = (count: number, content: Svg): Svg =>
  times(count, (i) => at(0, 0, content, 1, (i * 360) / count));

export const grid = (
  x: number,
  y: number,
  columns: number,
  dx: number,
  dy: number,
  cells: Svg[],
): Svg =>
  cells.map((cell, i) => at(x + (i % columns) * dx, y + Math.floor(i / columns) * dy, cell));

export const row = (x: number, y: number, step: number, cells: Svg[]): Svg =>
  grid(x, y, cells.length, step, 0, cells);

export const column = (x: number, y: number, step: number, cells: Svg[]): Svg =>
  grid(x, y, 1, 0, step, cells);
