import type { AvatarCrop } from "@tackwall/contract/schemas/user";
import type { Region } from "sharp";
import { BACKDROP_LEVELS, backdropFor, mainColor } from "./look";
import { openPicture } from "./picture";
import { fromPixels, toPixels, toWebp } from "./pixels";
import { admit, MediaRejection } from "./rejection";
import type { Original, Renditions, Size, Workshop } from "./types";

const SIDE = 400;

/** A crop made on a screen may overshoot the edge by a rounded pixel or two. */
const CROP_SLACK = 2;

const regionOf = ({ left, top, size }: AvatarCrop, { width, height }: Size): Region => {
  const side = Math.min(size, width - left, height - top);
  if (side < Math.max(1, size - CROP_SLACK)) {
    throw new MediaRejection(`The crop must lie inside the photo, which is ${width}×${height}`);
  }
  return { left, top, width: side, height: side };
};

export const renderAvatar = async (
  original: Original,
  { limits, save }: Workshop,
  crop?: AvatarCrop,
): Promise<Renditions> => {
  admit(original, "avatar", limits);
  const picture = await openPicture(original, "avatar", limits);
  const region = crop && regionOf(crop, picture);
  const square = await picture.decode((frame) =>
    toPixels((region ? frame.extract(region) : frame).resize(SIDE, SIDE)),
  );
  // An avatar shows in both themes, so a transparent logo takes its backdrop with it.
  const level = BACKDROP_LEVELS[backdropFor(square) ?? "light"];
  const opaque = fromPixels(square).flatten({ background: { r: level, g: level, b: level } });
  const key = await save("avatar.webp", await toWebp(opaque));
  return {
    width: SIDE,
    height: SIDE,
    durationSec: null,
    color: mainColor(square),
    backdrop: null,
    thumbKey: key,
    fullKey: key,
    lightKey: null,
  };
};
