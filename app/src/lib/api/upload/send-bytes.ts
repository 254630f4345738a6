import { File } from "expo-file-system";
import type { UploadTarget } from "@/lib/api/generated/types.gen";

export type Transfer = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** Streams a file from disk, and gives the reply's status. */
export const sendBytes = async (
  { url, method, headers }: UploadTarget,
  uri: string,
  { signal, onProgress }: Transfer,
): Promise<number> => {
  const { status } = await new File(uri).upload(url, {
    httpMethod: method,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
  return status;
};
