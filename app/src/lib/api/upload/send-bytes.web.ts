import axios from "axios";
import type { UploadTarget } from "@/lib/api/generated/types.gen";
import { blobAt } from "@/lib/media/blobs";
import type { Transfer } from "./send-bytes";

export const sendBytes = async (
  target: UploadTarget,
  uri: string,
  { signal, onProgress }: Transfer,
): Promise<number> => {
  const { status } = await axios.request({
    ...target,
    data: await blobAt(uri),
    signal,
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return status;
};
