/** SVG markup, nested however is convenient. Later parts lie on top. */
export type Svg = string | readonly Svg[];

type Attributes = Record<string, string | number>;
/** A fill colour, or the attributes that `pen` gives. */
export type Paint = string | Attributes;

export const markup = (svg: Svg): string =>
  typeof svg === "string" ? svg : svg.map(markup).join("");

export const element = (name: string, attributes: Attributes, content: Svg = ""): string => {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${pairs.join("")}>${markup(content)}</${name}>`;
};

export const painted = (paint: Paint): Attributes =>
  typeof paint === "string" ? { fill: paint } : paint;

/** A line with round ends. */
export const pen = (stroke: string, width: number, fill = "none"): Attributes => ({
  fill,
  stroke,
  "stroke-width": width,
  "stroke-linecap": "round",
  "stroke-linejoin": "round",
});

/** A line with square-cut ends. */
export const rule = (stroke: string, width: number): Attributes => ({
  fill: "none",
  stroke,
  "stroke-width": width,
});

export const dashes = (stroke: string, width: number, pattern: string): Attributes => ({
  ...pen(stroke, width),
  "stroke-dasharray": pattern,
});

export const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  paint: Paint,
  rx = 0,
): Svg => element("rect", { x, y, width, height, rx, ...painted(paint) });

export const oval = (cx: number, cy: number, rx: number, ry: number, paint: Paint): Svg =>
  element("ellipse", { cx, cy, rx, ry, ...painted(paint) });

export const circle = (x: number, y: number, radius: number, paint: Paint): Svg =>
  oval(x, y, radius, radius, paint);

export const path = (d: string, paint: Paint): Svg => element("path", { d, ...painted(paint) });

/** Angles are degrees, clockwise from twelve o'clock. */
export const polar = (radius: number, angle: number, x = 0, y = 0): [number, number] => [
  x + radius * Math.sin((angle * Math.PI) / 180),
  y - radius * Math.cos((angle * Math.PI) / 180),
];

export const arc = (x: number, y: number, r: number, from: number, to: number, paint: Paint): Svg =>
  path(
    `M${polar(r, from, x, y)}A${r} ${r} 0 ${to - from > 180 ? 1 : 0} 1 ${polar(r, to, x, y)}`,
    paint,
  );

export const star = (
  x: number,
  y: number,
  points: number,
  outer: number,
  inner: number,
  paint: Paint,
): Svg => {
  const corners = Array.from({ length: points * 2 }, (_, i) =>
    polar(i % 2 ? inner : outer, (i * 180) / points, x, y),
  );
  return path(`M${corners.join(" ")}Z`, paint);
};

export const sparkle = (x: number, y: number, r: number, paint: Paint): Svg =>
  path(
    `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}Z`,
    paint,
  );

/** Grows from (x, y) in the direction of `angle`. */
export const leaf = (x: number, y: number, length: number, angle: number, paint: Paint): Svg => {
  const side = `A${length * 0.7} ${length * 0.7} 0 0 1`;
  return path(`M${x} ${y}${side} ${polar(length, angle, x, y)}${side} ${x} ${y}Z`, paint);
};

/** Path data for `count` half-waves, each `step` wide. */
export const wave = (x: number, y: number, step: number, height: number, count: number): string =>
  `M${x} ${y}q${step / 2} ${-height * 2} ${step} 0${`t${step} 0`.repeat(count - 1)}`;
