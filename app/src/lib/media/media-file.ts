import type { MediaMime } from "@tackwall/contract/media-rules";
import type { MediaKind } from "@tackwall/contract/vocabulary";

/** What the device could measure. Whatever it couldn't is left to the server. */
export type Measures = { width?: number; height?: number; durationSec?: number };

export type PickedFile = Measures & { uri: string };

export type FileFacts = Measures & {
  mime: MediaMime;
  kind: MediaKind;
  sizeBytes: number;
  wasCompressed?: boolean;
};

/** A file that has passed the media rules. */
export type MediaFile = FileFacts & { uri: string };

export type PickSource = "library" | "photos" | "camera" | "camcorder";

export class PermissionDenied extends Error {}
