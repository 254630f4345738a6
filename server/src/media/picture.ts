import {
  KIND_BY_MIME,
  type MediaMime,
  type MediaPurpose,
  type PixelLimits,
  sniffMime,
} from "@tackwall/contract/media-rules";
import type { Metadata, Sharp, SharpOptions } from "sharp";
import { gifEssentials } from "./formats/gif";
import { jpegEssentials } from "./formats/jpeg";
import { pngEssentials, withImpliedProfile } from "./formats/png";
import { blameFile, load } from "./pixels";
import { damaged, enforceRules, MediaRejection, requireSupported } from "./rejection";
import type { Original, Size } from "./types";

/** A PNG, JPEG or GIF that is whole and within the rules. Its size is as seen. */
export type Picture = Size & {
  metadata: Metadata;
  /** Hands `use` one upright frame to work on. */
  decode: <Result>(use: (frame: Sharp) => Promise<Result>, page?: number) => Promise<Result>;
  /**
   * Gives the file without anything that could be private, and otherwise untouched. That is done
   * in place, to spare a copy of up to 10 MB, so it is the last use of the picture.
   */
  strip: () => Buffer;
  strippedBytes: number;
};

/** Gives the parts of a file that are served. There may be millions, so they are never collected. */
type Essentials = (file: Buffer) => Iterable<Buffer>;

/** Moves the essentials together, over what lay between them. */
const stripTo = (essentials: Essentials, file: Buffer): Buffer => {
  let end = 0;
  for (const part of essentials(file)) end += part.copy(file, end);
  return file.subarray(0, end);
};

/** `sourceOf` gives what sharp decodes. It must still hold any orientation, which stripping removes. */
const FORMATS: Partial<
  Record<MediaMime, { essentials: Essentials; sourceOf: (file: Buffer) => Buffer }>
> = {
  "image/png": { essentials: pngEssentials, sourceOf: withImpliedProfile },
  "image/jpeg": { essentials: jpegEssentials, sourceOf: (file) => file },
  "image/gif": { essentials: gifEssentials, sourceOf: (file) => stripTo(gifEssentials, file) },
};

/** Some cameras write JPEGs that libjpeg grumbles at, though no pixel is missing. */
const HARMLESS_WARNING = /Invalid SOS parameters|extraneous bytes before marker|JFIF revision/;

export const openPicture = async (
  original: Original,
  purpose: MediaPurpose,
  limits: PixelLimits,
): Promise<Picture> => {
  const file = await original.read();
  // sharp reads SVG and more, so these very bytes are checked before it sees them.
  const mime = requireSupported(sniffMime(file));
  const format = FORMATS[mime];
  if (!format) throw damaged();
  let strippedBytes = 0;
  for (const part of format.essentials(file)) strippedBytes += part.length;
  const source = format.sourceOf(file);

  const metadata = await load(source, { failOn: "error" }).metadata().catch(blameFile);
  const size = metadata.autoOrient;
  enforceRules({ kind: KIND_BY_MIME[mime], purpose, ...size, frames: metadata.pages }, limits);

  const frameOf = (options: SharpOptions): Sharp => {
    const frame = load(source, { autoOrient: true, ...options });
    // sharp applies a grey profile only at 8 bits.
    return metadata.space === "grey16" ? frame.pipelineColourspace("b-w") : frame;
  };
  const decode: Picture["decode"] = (use, page = 0) =>
    use(frameOf({ page })).catch((error: unknown) => {
      const isHarmless =
        error instanceof MediaRejection && HARMLESS_WARNING.test(String(error.cause));
      if (!isHarmless) throw error;
      return use(frameOf({ page, failOn: "error" }));
    });
  return {
    ...size,
    metadata,
    decode,
    strip: () => stripTo(format.essentials, file),
    strippedBytes,
  };
};
