import type { MediaPurpose } from "@tackwall/contract/media-rules";
import { api } from "@/lib/api/api";
import type { UploadTarget } from "@/lib/api/generated/types.gen";
import { useForeground } from "@/lib/device/foreground";
import { t } from "@/lib/i18n/translate";
import type { FileFacts } from "@/lib/media/media-file";
import { sendBytes, type Transfer } from "./send-bytes";

const STALL_MS = 30_000;

export const reserveUpload = async (
  { mime, sizeBytes }: FileFacts,
  purpose: MediaPurpose,
  signal?: AbortSignal,
): Promise<{ id: string; upload: UploadTarget }> =>
  (await api.createMedia({ signal, body: { mime, sizeBytes, purpose } })).data;

/** An upload may take any time, as long as it keeps moving. */
export const uploadFile = async (
  target: UploadTarget,
  uri: string,
  transfer?: Transfer,
): Promise<void> => {
  const attempt = new AbortController();
  const stop = (): void => attempt.abort();
  let stall: ReturnType<typeof setTimeout> | undefined;
  // iOS uploads on for a suspended app without telling it, so that time doesn't count.
  const expectProgress = (): void => {
    clearTimeout(stall);
    if (useForeground.getState().isForeground) stall = setTimeout(stop, STALL_MS);
  };
  const unsubscribe = useForeground.subscribe(expectProgress);
  expectProgress();
  transfer?.signal.addEventListener("abort", stop);
  if (transfer?.signal.aborted) stop();

  const status = await sendBytes(target, uri, {
    signal: attempt.signal,
    onProgress: (fraction) => {
      expectProgress();
      transfer?.onProgress(fraction);
    },
  })
    .catch(() => {
      throw new Error(t(attempt.signal.aborted ? "upload.stalled" : "upload.dropped"));
    })
    .finally(() => {
      unsubscribe();
      clearTimeout(stall);
    });
  if (status < 200 || status >= 300) throw new Error(t("upload.refused"));
};
