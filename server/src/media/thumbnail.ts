import { THUMBNAIL, thumbnailAnchor } from "@tackwall/contract/media-rules";
import type { Sharp } from "sharp";
import { contrastOf } from "./look";
import { type Pixels, toPixels } from "./pixels";
import type { Size } from "./types";

const TELLING_CONTRAST = 16;
const LATER_MOMENTS = [0.5, 0.9];

export const cropThumbnail = (picture: Sharp, size: Size): Promise<Pixels> =>
  toPixels(picture.resize({ ...THUMBNAIL, position: thumbnailAnchor(size) }));

/** The opening frame, unless the work fades in. `frameAt` takes a share of the running time. */
export const choosePoster = async (
  opening: Pixels,
  frameAt: (moment: number) => Promise<Pixels | undefined>,
): Promise<Pixels> => {
  let best = opening;
  for (const moment of LATER_MOMENTS) {
    if (contrastOf(best) >= TELLING_CONTRAST) break;
    const frame = await frameAt(moment);
    if (frame && contrastOf(frame) > 1.5 * contrastOf(best)) best = frame;
  }
  return best;
};
