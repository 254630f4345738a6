import type { Readable } from "node:stream";
import type { PixelLimits } from "@tackwall/contract/media-rules";
import type { Backdrop } from "@tackwall/contract/vocabulary";
import type { Content } from "#server/storage/storage";

export type Size = { width: number; height: number };

export type Original = {
  /** As its leading bytes tell it. */
  mime: string | undefined;
  sizeBytes: number;
  open: () => Promise<Readable>;
  /** The whole file, in a buffer that may be changed. */
  read: () => Promise<Buffer>;
};

export type Workshop = {
  limits: PixelLimits;
  /** Stores a finished file, such as `thumb.webp`, and gives its key. */
  save: (name: string, content: Content) => Promise<string>;
};

export type Look = { color: string; backdrop: Backdrop | null };

export type Renditions = Size &
  Look & { durationSec: number | null; thumbKey: string; fullKey: string; lightKey: string | null };
