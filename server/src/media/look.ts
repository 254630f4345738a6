import type { Backdrop } from "@tackwall/contract/vocabulary";
import type { Pixels } from "./pixels";

type Rgb = [red: number, green: number, blue: number];

/** A prime, so that the samples don't line up with a pattern's columns. */
const SAMPLE_STEP = 131;
const NEARLY_OPAQUE = 250;
/** The grey with equal contrast against black and white. */
const MIDDLE_GREY = 118;

/** The grey level of each backdrop, for files that can't keep their transparency. */
export const BACKDROP_LEVELS: Record<Backdrop, number> = { light: 255, dark: 22 };

const lumaAt = (data: Buffer, at: number): number =>
  0.2126 * (data[at] ?? 0) + 0.7152 * (data[at + 1] ?? 0) + 0.0722 * (data[at + 2] ?? 0);

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The mean of the most common group of similar colours, as #rrggbb. */
export const mainColor = ({ data, channels }: Pixels): string => {
  const groups = new Map<number, Rgb[]>();
  let largest: Rgb[] = [[MIDDLE_GREY, MIDDLE_GREY, MIDDLE_GREY]];
  for (let at = 0; at < data.length; at += channels * SAMPLE_STEP) {
    if (channels === 4 && data.readUInt8(at + 3) < 128) continue;
    const color: Rgb = [data.readUInt8(at), data.readUInt8(at + 1), data.readUInt8(at + 2)];
    const likeness = data.readUIntBE(at, 3) & 0xe0e0e0;
    const group = groups.get(likeness) ?? [];
    groups.set(likeness, group);
    if (group.push(color) >= largest.length) largest = group;
  }
  const levels = ([0, 1, 2] as const).map((channel) =>
    mean(largest.map((color) => color[channel])),
  );
  return `#${Buffer.from(levels.map(Math.round)).toString("hex")}`;
};

/**
 * Judged by the work's outline, which is what meets the backdrop: so thin black lettering
 * outweighs the large pale shape beside it.
 */
export const backdropFor = ({ data, channels, width }: Pixels): Backdrop | null => {
  if (channels === 3) return null;
  let isOpaque = true;
  let lightness = 0;
  for (let at = 3; at < data.length; at += 4) {
    const alpha = data[at] ?? 0;
    if (alpha < NEARLY_OPAQUE) isOpaque = false;
    const clearest = Math.min(
      alpha,
      data[at - 4] ?? 0,
      data[at + 4] ?? 0,
      data[at - 4 * width] ?? alpha,
      data[at + 4 * width] ?? alpha,
    );
    if (clearest < alpha) lightness += (alpha - clearest) * (lumaAt(data, at - 3) - MIDDLE_GREY);
  }
  if (isOpaque) return null;
  return lightness > 0 ? "dark" : "light";
};

/** The standard deviation of the liveliest channel: 0 for a blank picture. */
export const contrastOf = ({ data, channels }: Pixels): number => {
  const deviations = Array.from({ length: channels }, (_, channel) => {
    const levels: number[] = [];
    for (let at = channel; at < data.length; at += channels * SAMPLE_STEP) {
      levels.push(data.readUInt8(at));
    }
    const middle = mean(levels);
    return Math.sqrt(mean(levels.map((level) => (level - middle) ** 2)));
  });
  return Math.max(...deviations);
};
