import type { PixelLimits } from "@tackwall/contract/media-rules";
import type { AvatarCrop } from "@tackwall/contract/schemas/user";
import pLimit from "p-limit";
import type { Region, WebpOptions } from "sharp";
import { BACKDROP_LEVELS, backdropFor, mainColor } from "./look";
import { openPicture } from "./picture";
import { fromPixels, type Pixels, toPixels, toWebp, WEBP_OPTIONS } from "./pixels";
import { admit, MediaRejection } from "./rejection";
import type { Original, Renditions, Size, Workshop } from "./types";

const SIDE = 400;

/** Someone is waiting for it, and it is shown too small for the finer settings to tell. */
const QUICK_WEBP: WebpOptions = { quality: WEBP_OPTIONS.quality, effort: 2 };

/** An interlaced or progressive file is held whole in memory, so large ones are decoded in turn. */
const LARGE_PIXELS = 4_000_000;
const inTurn = pLimit(1);

/** A crop made on a screen may overshoot the edge by a rounded pixel or two. */
const CROP_SLACK = 2;

const regionOf = ({ left, top, size }: AvatarCrop, { width, height }: Size): Region => {
  const side = Math.min(size, width - left, height - top);
  if (side < Math.max(1, size - CROP_SLACK)) {
    throw new MediaRejection(`The crop must lie inside the photo, which is ${width}×${height}`);
  }
  return { left, top, width: side, height: side };
};

type Avatar = { file: Buffer; color: string };

export const drawAvatar = async (
  original: Original,
  limits: PixelLimits,
  crop?: AvatarCrop,
): Promise<Avatar> => {
  admit(original, "avatar", limits);
  const picture = await openPicture(original, "avatar", limits);
  const region = crop && regionOf(crop, picture);
  const cutOut = (): Promise<Pixels> =>
    picture.decode((frame) =>
      toPixels((region ? frame.extract(region) : frame).resize(SIDE, SIDE)),
    );
  const square = await (picture.width * picture.height > LARGE_PIXELS ? inTurn(cutOut) : cutOut());
  // An avatar shows in both themes, so a transparent logo takes its backdrop with it.
  const level = BACKDROP_LEVELS[backdropFor(square) ?? "light"];
  const opaque = fromPixels(square).flatten({ background: { r: level, g: level, b: level } });
  return { file: await toWebp(opaque, QUICK_WEBP), color: mainColor(square) };
};

export const saveAvatar = async (
  { file, color }: Avatar,
  { save }: Workshop,
): Promise<Renditions> => {
  const key = await save("avatar.webp", file);
  return {
    width: SIDE,
    height: SIDE,
    durationSec: null,
    color,
    backdrop: null,
    thumbKey: key,
    fullKey: key,
    lightKey: null,
  };
};
