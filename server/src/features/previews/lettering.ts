import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tidyLine } from "@tackwall/contract/text";
import { create, type Font } from "fontkit";
import { type Html, html } from "#server/html";

/** Fonts in the order in which they are asked for a character. */
export type Face = Font[];
export type Faces = Record<"heading" | "body" | "mono", Face>;
export type Style = { face: Face; size: number; color: string };

type Run = { font: Font; text: string };

const { resolve } = createRequire(import.meta.url);
const LATIN = ["latin", "latin-ext", "vietnamese"];
const FALLBACK = ["latin-ext", "cyrillic", "cyrillic-ext", "greek", "greek-ext"];

const open = (family: string, weight: number, subsets: string[]): Face =>
  subsets.map((subset) => {
    const file = resolve(`@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff2`);
    return create(readFileSync(file)) as Font;
  });

export const openFaces = (): Faces => ({
  heading: [...open("archivo", 800, LATIN), ...open("noto-sans", 800, FALLBACK)],
  body: [...open("hanken-grotesk", 400, LATIN), ...open("noto-sans", 400, FALLBACK)],
  mono: open("space-mono", 400, ["latin"]),
});

const fontFor = (face: Face, character: string): Font | undefined =>
  face.find((font) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));

/** The text without the emoji and symbols that the face lacks. Empty if it lacks a letter. */
export const drawable = (face: Face, text: string): string => {
  const characters = [...text.normalize("NFKC")];
  const lacking = characters.filter((character) => !fontFor(face, character));
  if (lacking.some((character) => /[\p{L}\p{N}]/u.test(character))) return "";
  return tidyLine(characters.filter((character) => !lacking.includes(character)).join(""));
};

const runsOf = (face: Face, text: string): Run[] => {
  const runs: Run[] = [];
  for (const character of text) {
    const font = fontFor(face, character);
    const last = runs.at(-1);
    if (last && last.font === font) last.text += character;
    else if (font) runs.push({ font, text: character });
  }
  return runs;
};

export const widthOf = (text: string, { face, size }: Style): number =>
  runsOf(face, text).reduce(
    (width, { font, text }) => width + (font.layout(text).advanceWidth * size) / font.unitsPerEm,
    0,
  );

/** Breaks at spaces. A word that is too wide gets a line of its own. */
export const wrap = (text: string, style: Style, width: number): string[] => {
  const lines: string[] = [];
  for (const word of text.split(" ").filter(Boolean)) {
    const longer = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && widthOf(longer, style) <= width) lines.splice(-1, 1, longer);
    else lines.push(word);
  }
  return lines;
};

export const shorten = (text: string, style: Style, width: number): string => {
  if (widthOf(text, style) <= width) return text;
  let kept = "";
  for (const character of text) {
    if (widthOf(`${kept}${character}…`, style) > width) break;
    kept += character;
  }
  return `${kept.trimEnd()}…`;
};

/** Sets a line as outlines, so that no installed font has a say. `y` is its baseline. */
export const letter = (text: string, x: number, y: number, { face, size, color }: Style): Html => {
  let left = x;
  const outlines = runsOf(face, text).flatMap(({ font, text }) => {
    const { glyphs, positions } = font.layout(text);
    const scale = size / font.unitsPerEm;
    return glyphs.map((glyph, index) => {
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
      const [glyphX, glyphY] = [left + xOffset * scale, y - yOffset * scale];
      left += xAdvance * scale;
      return glyph.path.transform(scale, 0, 0, -scale, glyphX, glyphY).toSVG();
    });
  });
  return html`<path d="${outlines}" fill="${color}"/>`;
};
