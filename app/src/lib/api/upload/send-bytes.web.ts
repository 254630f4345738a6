import { loadTransport } from "@/lib/api/api";
import type { UploadTarget } from "@/lib/api/generated/types.gen";
import { blobAt } from "@/lib/media/blobs";
import type { Transfer } from "./send-bytes";

export const sendBytes = async (
  target: UploadTarget,
  uri: string,
  { signal, onProgress }: Transfer,
): Promise<number> => {
  const { plainHttp } = await loadTransport();
  const { status } = await plainHttp.request({
    ...target,
    data: await blobAt(uri),
    signal,
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return status;
};
