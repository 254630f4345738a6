import {
  KIND_BY_MIME,
  type MediaMime,
  type MediaPurpose,
  type PixelLimits,
  sniffMime,
} from "@tackwall/contract/media-rules";
import type { Metadata, Sharp, SharpOptions } from "sharp";
import { stripGif } from "./formats/gif";
import { stripJpeg } from "./formats/jpeg";
import { stripPng, withImpliedProfile } from "./formats/png";
import { blameFile, load } from "./pixels";
import { damaged, enforceRules, MediaRejection, requireSupported } from "./rejection";
import type { Original, Size } from "./types";

/** A PNG, JPEG or GIF that is whole and within the rules. Its size is as seen. */
export type Picture = Size & {
  metadata: Metadata;
  /** The file without anything that could be private, and otherwise untouched. */
  stripped: Buffer;
  /** Hands `use` one upright frame to work on. */
  decode: <Result>(use: (frame: Sharp) => Promise<Result>, page?: number) => Promise<Result>;
};

/** `source` is what sharp decodes. It must still hold the orientation, which stripping removes. */
const FORMATS: Partial<Record<MediaMime, (file: Buffer) => { stripped: Buffer; source?: Buffer }>> =
  {
    "image/png": (file) => ({ stripped: stripPng(file), source: withImpliedProfile(file) }),
    "image/jpeg": (file) => ({ stripped: stripJpeg(file), source: file }),
    "image/gif": (file) => ({ stripped: stripGif(file) }),
  };

/** Some cameras write JPEGs that libjpeg grumbles at, though no pixel is missing. */
const HARMLESS_WARNING = /Invalid SOS parameters|extraneous bytes before marker|JFIF revision/;

export const openPicture = async (
  original: Original,
  purpose: MediaPurpose,
  limits: PixelLimits,
): Promise<Picture> => {
  const file = Buffer.concat(await (await original.open()).toArray());
  // sharp reads SVG and more, so these very bytes are checked before it sees them.
  const mime = requireSupported(sniffMime(file));
  const prepare = FORMATS[mime];
  if (!prepare) throw damaged();
  const { stripped, source = stripped } = prepare(file);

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
  return { ...size, metadata, stripped, decode };
};
