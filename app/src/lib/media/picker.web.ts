import { receiveBlob } from "./blobs";
import type { PickedFile, PickSource } from "./media-file";

const PICTURES = "image/png,image/jpeg,image/gif";

const INPUTS: Record<PickSource, { accept: string; capture?: string }> = {
  library: { accept: `${PICTURES},video/mp4,video/quicktime` },
  photos: { accept: PICTURES },
  camera: { accept: "image/*", capture: "environment" },
  camcorder: { accept: "video/*", capture: "environment" },
};

/** Desktop browsers ignore `capture`. */
export const hasCamera = (): boolean => window.matchMedia("(pointer: coarse)").matches;

/** Some browsers never report a closed file dialog, so the wait for one doesn't count as busy. */
export const IS_PICKING_BUSY: boolean = false;

// expo-image-picker judges a file by its name on the web, and throws on one that it doesn't know.
export const pickFile = async (source: PickSource): Promise<PickedFile | undefined> => {
  const input = Object.assign(
    document.createElement("input"),
    { type: "file", hidden: true },
    INPUTS[source],
  );
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file && receiveBlob(file);
};
