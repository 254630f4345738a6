import { type Chromaticities, type Curve, iccProfileFor } from "./icc";

/** The data of the chunks before the pixels, by type. */
type Header = ReadonlyMap<string, Buffer>;
type ColorSpace = { gamut?: Chromaticities; curve?: Curve };

const D65 = [0.3127, 0.329];
const SRGB_GAMUT = [...D65, 0.64, 0.33, 0.3, 0.6, 0.15, 0.06];
const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];

const powerCurve = (gamma: number): Curve => [gamma, 1, 0, 0, 0];

/** By their numbers in ITU-T H.273: BT.2020 and Display P3, and gamma 2.2, 2.8 and linear. */
const CODED_GAMUTS: Record<number, Chromaticities> = {
  9: [...D65, 0.708, 0.292, 0.17, 0.797, 0.131, 0.046],
  12: [...D65, 0.68, 0.32, 0.265, 0.69, 0.15, 0.06],
};
const CODED_CURVES: Record<number, Curve> = {
  4: powerCurve(2.2),
  5: powerCurve(2.8),
  8: powerCurve(1),
};

/** Undefined when the chunk is missing or malformed, or says what is assumed anyway. */
const numbersUnlike = (assumed: readonly number[], data?: Buffer): number[] | undefined => {
  if (data?.length !== 4 * assumed.length) return undefined;
  const numberAt = (index: number): number => data.readUInt32BE(4 * index) / 100_000;
  const isAssumed = assumed.every((value, index) => Math.abs(value - numberAt(index)) < 0.005);
  return isAssumed ? undefined : assumed.map((_, index) => numberAt(index));
};

const colorSpaceOf = (header: Header): ColorSpace => {
  const [gamutCode, curveCode] = header.get("cICP") ?? [];
  if (gamutCode && curveCode)
    return { gamut: CODED_GAMUTS[gamutCode], curve: CODED_CURVES[curveCode] };
  if (header.has("sRGB")) return {};
  const [exponent] = numbersUnlike([1 / 2.2], header.get("gAMA")) ?? [];
  return {
    gamut: numbersUnlike(SRGB_GAMUT, header.get("cHRM")),
    curve: exponent ? powerCurve(1 / exponent) : undefined,
  };
};

/** The profile that a PNG without one amounts to, unless that is sRGB. */
export const impliedProfile = (header: Header): Buffer | undefined => {
  const { gamut, curve } = colorSpaceOf(header);
  if (header.has("iCCP") || !(gamut || curve)) return undefined;
  const isGrey = ((header.get("IHDR")?.[9] ?? 0) & 2) === 0;
  return iccProfileFor(isGrey ? "GRAY" : "RGB ", gamut ?? SRGB_GAMUT, curve ?? SRGB_CURVE);
};
