import type { PickedFile } from "./media-file";

export type DropState = "unsupported" | "ready" | "hovering";

/** Files are dropped and pasted only in a browser. */
export const useDroppedFiles = (_onFile: (file: Promise<PickedFile>) => void): DropState =>
  "unsupported";
