import { MEGABYTE } from "@tackwall/contract/limits";
import { THUMBNAIL } from "@tackwall/contract/media-rules";
import type { Metadata, Sharp } from "sharp";
import { backdropFor, mainColor } from "./look";
import { openPicture, type Picture } from "./picture";
import { blameFile, fromPixels, type Pixels, toPixels, toWebp } from "./pixels";
import { cropThumbnail } from "./thumbnail";
import type { Original, Renditions, Workshop } from "./types";

const LIGHT_WIDTH = 1600;
const HEAVY_BYTES = MEGABYTE;
const HEAVY_WIDTH = 2 * LIGHT_WIDTH;
const WEBP_MAX_SIDE = 16_383;
const JPEG_MAX_SIDE = 65_500;

/** An RGB profile is kept for its wide gamut. CMYK and grey ones can't follow into an RGB file. */
const keepingGamut = (frame: Sharp, { space }: Metadata): Sharp =>
  space === "srgb" || space === "rgb16" ? frame.keepIccProfile() : frame;

/** Reaches the rows and the transparency that the thumbnail's crop left undecoded. */
const overviewOf = async (picture: Picture, thumbnail: Pixels): Promise<Pixels> => {
  const excessHeight = picture.height * THUMBNAIL.width - picture.width * THUMBNAIL.height;
  if (excessHeight === 0 || (excessHeight < 0 && !picture.metadata.hasAlpha)) return thumbnail;
  return picture.decode((frame) => toPixels(frame.resize({ ...THUMBNAIL, fit: "fill" })));
};

/** Encodes again only what a browser would show turned or in the wrong colours. */
const correctedFileOf = async ({ metadata, decode }: Picture): Promise<Buffer | undefined> => {
  const { orientation = 1, space, format, chromaSubsampling } = metadata;
  if (orientation === 1 && space !== "cmyk") return undefined;
  return decode((frame) => {
    const encoder =
      format === "png"
        ? frame.png({ adaptiveFiltering: true })
        : frame.jpeg({
            quality: 93,
            chromaSubsampling: chromaSubsampling === "4:2:0" ? "4:2:0" : "4:4:4",
            // Optimised tables need the whole picture in memory a second time.
            optimiseCoding: false,
          });
    return keepingGamut(encoder, metadata).toBuffer().catch(blameFile);
  });
};

const lightFileOf = async (
  { width, height, metadata, decode }: Picture,
  fullBytes: number,
): Promise<{ name: string; file: Buffer } | undefined> => {
  if (fullBytes <= HEAVY_BYTES && width <= HEAVY_WIDTH) return undefined;
  const lightWidth = Math.min(width, LIGHT_WIDTH);
  const lightHeight = Math.ceil((height * lightWidth) / width);
  const tallFormat = metadata.hasAlpha || lightHeight > JPEG_MAX_SIDE ? "png" : "jpeg";
  const format = lightHeight > WEBP_MAX_SIDE ? tallFormat : "webp";
  const file = await decode((frame) => {
    const shrunk = keepingGamut(frame.resize(lightWidth), metadata);
    return format === "webp" ? toWebp(shrunk) : shrunk.toFormat(format).toBuffer().catch(blameFile);
  });
  return file.length < fullBytes ? { name: `light.${format}`, file } : undefined;
};

export const renderImage = async (
  original: Original,
  { limits, save }: Workshop,
): Promise<Renditions> => {
  const picture = await openPicture(original, "shot", limits);
  // One decode at a time, since an interlaced or progressive file is held whole in memory.
  const thumbnail = await picture.decode((frame) => cropThumbnail(frame, picture));
  const overview = await overviewOf(picture, thumbnail);
  const corrected = await correctedFileOf(picture);
  const light = await lightFileOf(picture, corrected?.length ?? picture.strippedBytes);

  const [thumbKey, fullKey, lightKey, look] = await Promise.all([
    toWebp(fromPixels(thumbnail)).then((file) => save("thumb.webp", file)),
    save(`full.${picture.metadata.format}`, corrected ?? picture.strip()),
    light ? save(light.name, light.file) : null,
    { color: mainColor(thumbnail), backdrop: backdropFor(overview) },
  ]);
  const { width, height } = picture;
  return { width, height, durationSec: null, ...look, thumbKey, fullKey, lightKey };
};
