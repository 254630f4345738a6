import {
  KIND_BY_MIME,
  MEDIA_PROBLEMS,
  type MediaFacts,
  type MediaMime,
  type MediaPurpose,
  mediaProblem,
  type PixelLimits,
} from "@tackwall/contract/media-rules";
import type { MediaKind } from "@tackwall/contract/vocabulary";
import type { Original } from "./types";

/** The file itself is at fault, so trying again won't help. The message is for its owner. */
export class MediaRejection extends Error {
  override name = "MediaRejection";
}

export const damaged = (cause?: unknown): MediaRejection =>
  new MediaRejection(MEDIA_PROBLEMS.damaged, { cause });

export const tooSlow = (): MediaRejection =>
  new MediaRejection("This file took too long to process. Export it at a smaller size");

export const isSupported = (mime: string | undefined): mime is MediaMime =>
  mime !== undefined && Object.hasOwn(KIND_BY_MIME, mime);

export const requireSupported = (mime: string | undefined): MediaMime => {
  if (isSupported(mime)) return mime;
  throw new MediaRejection(MEDIA_PROBLEMS[mime === "image/heic" ? "heic" : "unsupported"]);
};

export const enforceRules = (facts: MediaFacts, limits: PixelLimits): void => {
  const problem = mediaProblem(facts, limits);
  if (problem) throw new MediaRejection(problem);
};

/** Refuses by type and size, before the file is read. */
export const admit = (
  { mime, sizeBytes }: Original,
  purpose: MediaPurpose,
  limits: PixelLimits,
): MediaKind => {
  const kind = KIND_BY_MIME[requireSupported(mime)];
  enforceRules({ kind, purpose, sizeBytes }, limits);
  return kind;
};
