import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { create, type Font } from "fontkit";
import { at } from "./arrange";
import { type Paint, path, type Svg } from "./shapes";

const { resolve } = createRequire(import.meta.url);

/** `y` is the first line's baseline, and `tracking` is in ems. */
type Setter = (
  text: string,
  x: number,
  y: number,
  size: number,
  paint: Paint,
  tracking?: number,
) => Svg;

/** Sets text as outlines, so that no installed font has a say in the picture. */
export type Face = Setter & {
  mid: Setter;
  end: Setter;
  /** One line, at whatever size fills `width`. */
  fit: (text: string, x: number, y: number, width: number, paint: Paint) => Svg;
  /** Over the top of a circle about the origin, or under it when `radius` is negative. */
  ring: (text: string, radius: number, size: number, paint: Paint, tracking?: number) => Svg;
};

type Letter = { left: number; width: number; outline: (x: number, y: number) => string };

const layOut = (
  font: Font,
  text: string,
  size: number,
  tracking: number,
): { letters: Letter[]; width: number } => {
  const { glyphs, positions } = font.layout(text);
  const scale = size / font.unitsPerEm;
  let next = 0;
  const letters = glyphs.map((glyph, i): Letter => {
    if (glyph.id === 0) throw new Error(`${font.fullName} lacks a character of "${text}"`);
    const left = next;
    const width = (positions[i]?.xAdvance ?? 0) * scale;
    next += width + tracking * size;
    return {
      left,
      width,
      outline: (x, y) => glyph.path.transform(scale, 0, 0, -scale, x, y).toSVG(),
    };
  });
  return { letters, width: next - tracking * size };
};

export const face = (family: string, weight: number, style = "normal", leading = 1): Face => {
  const file = resolve(`@fontsource/${family}/files/${family}-latin-${weight}-${style}.woff`);
  const font = create(readFileSync(file)) as Font;
  const aligned =
    (anchor: number): Setter =>
    (text, x, y, size, paint, tracking = 0) =>
      text.split("\n").map((line, i) => {
        const { letters, width } = layOut(font, line, size, tracking);
        const outlines = letters.map(({ left, outline }) =>
          outline(x + left - width * anchor, y + i * size * leading),
        );
        return path(outlines.join(""), paint);
      });
  const fit: Face["fit"] = (text, x, y, width, paint) =>
    aligned(0)(text, x, y, width / layOut(font, text, 1, 0).width, paint);
  const ring: Face["ring"] = (text, radius, size, paint, tracking = 0.1) => {
    const line = layOut(font, text, size, tracking);
    return line.letters.map(({ left, width, outline }) => {
      const radians = (left + width / 2 - line.width / 2) / radius;
      return at(0, 0, path(outline(-width / 2, -radius), paint), 1, (radians * 180) / Math.PI);
    });
  };
  return Object.assign(aligned(0), { mid: aligned(0.5), end: aligned(1), fit, ring });
};

export const sans = face("hanken-grotesk", 500, "normal", 1.35);
export const bold = face("hanken-grotesk", 800, "normal", 1.02);
export const heavy = face("archivo", 800, "normal", 0.94);
export const mono = face("space-mono", 700, "normal", 1.4);
export const serif = face("fraunces", 600, "normal", 1.02);
export const italic = face("fraunces", 700, "italic");
export const display = face("dm-serif-display", 400);
export const wide = face("unbounded", 800, "normal", 1.04);
export const tall = face("anton", 400, "normal", 1.02);
export const script = face("pacifico", 400);
