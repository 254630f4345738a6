import { SNIFF_BYTES, sniffMime } from "@tackwall/contract/media-rules";
import type { Measures, PickedFile } from "./media-file";

const MEASURE_MS = 5000;

export const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const headOf = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.slice(0, SNIFF_BYTES).arrayBuffer());

const measure = (uri: string, isVideo: boolean): Promise<Measures> =>
  new Promise((resolve) => {
    const video = document.createElement("video");
    const image = new Image();
    video.preload = "metadata";
    video.onloadedmetadata = () =>
      resolve({
        width: video.videoWidth,
        height: video.videoHeight,
        durationSec: Number.isFinite(video.duration) ? video.duration : undefined,
      });
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    Object.assign(isVideo ? video : image, { onerror: () => resolve({}), src: uri });
    setTimeout(resolve, MEASURE_MS, {});
  });

/** Takes in a file that was chosen, dropped or pasted in a browser. */
export const receiveBlob = async (file: Blob): Promise<PickedFile> => {
  const type = sniffMime(await headOf(file));
  const uri = URL.createObjectURL(new Blob([file], { type }));
  return { uri, ...(type && (await measure(uri, type.startsWith("video/")))) };
};
