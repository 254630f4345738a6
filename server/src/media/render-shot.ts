import { renderGif } from "./gif";
import { renderImage } from "./image";
import { admit } from "./rejection";
import type { Original, Renditions, Workshop } from "./types";
import { renderVideo } from "./video";

const RENDERERS = { image: renderImage, gif: renderGif, video: renderVideo };

/** Makes and saves the files that a shot is served with, or throws a `MediaRejection`. */
export const renderShot = async (original: Original, workshop: Workshop): Promise<Renditions> =>
  RENDERERS[admit(original, "shot", workshop.limits)](original, workshop);
