import { backdropFor, mainColor } from "./look";
import { openPicture } from "./picture";
import { fromPixels, type Pixels, toWebp } from "./pixels";
import { choosePoster, cropThumbnail } from "./thumbnail";
import type { Original, Renditions, Workshop } from "./types";

export const renderGif = async (
  original: Original,
  { limits, save }: Workshop,
): Promise<Renditions> => {
  const { width, height, metadata, decode, strip } = await openPicture(original, "shot", limits);
  const size = { width, height };
  const lastPage = (metadata.pages ?? 1) - 1;
  const frameAt = (moment: number): Promise<Pixels> =>
    decode((frame) => cropThumbnail(frame, size), Math.round(moment * lastPage));

  // Each frame is drawn over those before it, so reaching the last one proves them all.
  const ending = await frameAt(1);
  const poster = await choosePoster(await frameAt(0), frameAt);
  return {
    ...size,
    durationSec: null,
    color: mainColor(poster),
    backdrop: backdropFor(poster) ?? backdropFor(ending),
    thumbKey: await save("thumb.webp", await toWebp(fromPixels(poster))),
    fullKey: await save("full.gif", strip()),
    lightKey: null,
  };
};
