import { type AdjustableLimits, DEFAULT_LIMITS, MEGABYTE } from "./limits";
import type { MediaKind } from "./vocabulary";

export const MEDIA_RULES = {
  maxBytes: { image: 10 * MEGABYTE, gif: 10 * MEGABYTE, video: 50 * MEGABYTE },
  minWidth: 400,
  minHeight: 300,
  minAvatarSide: 64,
  maxSeconds: 30,
  slackSeconds: 0.5,
} as const;

export const THUMBNAIL = { width: 600, height: 450 } as const;

export const MEDIA_PURPOSES = ["shot", "avatar"] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

export const MEDIA_PROBLEMS = {
  empty: "This file is empty",
  damaged: "This file is damaged or incomplete. Export it again",
  unsupported: "This file type isn't supported. Use PNG, JPG, GIF, MP4 or MOV",
  heic: "HEIC isn't supported here. Save the photo as JPG or PNG",
  avatarVideo: "A profile photo must be a PNG, JPG or GIF",
} as const;

export const KIND_BY_MIME = {
  "image/png": "image",
  "image/jpeg": "image",
  "image/gif": "gif",
  "video/mp4": "video",
  "video/quicktime": "video",
} as const satisfies Record<string, MediaKind>;
export type MediaMime = keyof typeof KIND_BY_MIME;

/** How many leading bytes `sniffMime` needs. */
export const SNIFF_BYTES = 32;

const SIGNATURES: readonly [RegExp, MediaMime | "image/heic" | undefined][] = [
  [/^\x89PNG\r\n/, "image/png"],
  [/^\xff\xd8\xff/, "image/jpeg"],
  [/^GIF8[79]a/, "image/gif"],
  [/^.{4}ftyp(?:avi[fs]|M4[ABP] |crx )/s, undefined],
  [/^.{4}ftyp(?:he[iv][cxms]|m[is]f1)/s, "image/heic"],
  [/^.{4}(?:ftypqt {2}|moov|mdat|wide)/s, "video/quicktime"],
  [/^.{4}ftyp/s, "video/mp4"],
];

/** Tells a file's type from its leading bytes, since names and declared types lie. */
export const sniffMime = (head: Uint8Array): MediaMime | "image/heic" | undefined => {
  const leading = String.fromCharCode(...head.subarray(0, SNIFF_BYTES));
  return SIGNATURES.find(([signature]) => signature.test(leading))?.[1];
};

/** What is known of a file. Sizes are as seen, after rotation. What is unknown goes unjudged. */
export type MediaFacts = {
  kind: MediaKind;
  purpose?: MediaPurpose;
  sizeBytes?: number;
  width?: number;
  height?: number;
  frames?: number;
  durationSec?: number;
};

export type PixelLimits = Pick<AdjustableLimits, "imagePixels" | "gifPixels" | "videoSide">;

const PLURALS: Record<MediaKind, string> = { image: "Images", gif: "GIFs", video: "Videos" };

const millions = (pixels: number): string => `${(pixels / 1e6).toLocaleString("en")} million`;

const frameProblem = (
  { kind, purpose, width, height, frames = 1 }: MediaFacts,
  limits: PixelLimits,
): string | undefined => {
  if (!width || !height) return undefined;
  const { minWidth, minHeight, minAvatarSide } = MEDIA_RULES;
  if (purpose === "avatar") {
    if (Math.min(width, height) < minAvatarSide)
      return `A profile photo must be at least ${minAvatarSide}×${minAvatarSide} pixels`;
  } else if (kind === "image" && (width < minWidth || height < minHeight)) {
    return `Images must be at least ${minWidth}×${minHeight} pixels. This one is ${width}×${height}`;
  }
  if (kind !== "video" && width * height > limits.imagePixels) {
    return `This image is too large: the limit is ${millions(limits.imagePixels)} pixels`;
  }
  if (kind === "gif" && width * height * frames > limits.gifPixels) {
    return `This GIF is too large: the limit is ${millions(limits.gifPixels)} pixels over all its frames`;
  }
  if (kind === "video" && Math.max(width, height) > limits.videoSide) {
    return `Videos must be at most ${limits.videoSide} pixels on their longer side`;
  }
  return undefined;
};

/** Why a file can't be used, in words for a person. The app and the server both ask. */
export const mediaProblem = (
  facts: MediaFacts,
  limits: PixelLimits = DEFAULT_LIMITS,
): string | undefined => {
  const { kind, purpose, sizeBytes, durationSec = 0 } = facts;
  const { maxBytes, maxSeconds, slackSeconds } = MEDIA_RULES;
  if (sizeBytes === 0) return MEDIA_PROBLEMS.empty;
  if (purpose === "avatar" && kind === "video") return MEDIA_PROBLEMS.avatarVideo;
  if (kind === "video" && durationSec > maxSeconds + slackSeconds)
    return `Videos must be ${maxSeconds} seconds or shorter`;
  if (sizeBytes && sizeBytes > maxBytes[kind])
    return `${PLURALS[kind]} must be ${maxBytes[kind] / MEGABYTE} MB or smaller`;
  return frameProblem(facts, limits);
};

/** A whole-page design is known by its top, so its thumbnail is cut from there. */
export const thumbnailAnchor = ({
  width,
  height,
}: {
  width: number;
  height: number;
}): "top" | "center" => (height > 2 * width ? "top" : "center");
