import {
  KIND_BY_MIME,
  type MediaMime,
  type MediaPurpose,
  type PixelLimits,
  sniffMime,
} from "@tackwall/contract/media-rules";
import type { Metadata, Sharp } from "sharp";
import { stripGif } from "./formats/gif";
import { stripJpeg } from "./formats/jpeg";
import { stripPng } from "./formats/png";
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

const STRIPPERS: Partial<Record<MediaMime, (file: Buffer) => Buffer>> = {
  "image/png": stripPng,
  "image/jpeg": stripJpeg,
  "image/gif": stripGif,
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
  const stripped = STRIPPERS[mime]?.(file);
  if (!stripped) throw damaged();

  // Stripping takes the orientation along, which only a GIF can do without.
  const source = mime === "image/gif" ? stripped : file;
  const metadata = await load(source, { failOn: "error" }).metadata().catch(blameFile);
  const size = metadata.autoOrient;
  enforceRules({ kind: KIND_BY_MIME[mime], purpose, ...size, frames: metadata.pages }, limits);

  const decode: Picture["decode"] = (use, page = 0) =>
    use(load(source, { autoOrient: true, page })).catch((error: unknown) => {
      const isHarmless =
        error instanceof MediaRejection && HARMLESS_WARNING.test(String(error.cause));
      if (!isHarmless) throw error;
      return use(load(source, { autoOrient: true, page, failOn: "error" }));
    });
  return { ...size, metadata, stripped, decode };
};
