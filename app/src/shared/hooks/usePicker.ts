import type { MediaPurpose } from "@tackwall/contract/media-rules";
import { useSite } from "@/lib/api/auth";
import type { MediaFile, PickedFile, PickSource } from "@/lib/media/media-file";
import { IS_PICKING_BUSY, pickFile } from "@/lib/media/picker";
import { prepareFile } from "@/lib/media/prepare";
import { type Action, useAction } from "./useAction";

export type Picker = Action<[picking: Promise<PickedFile | undefined>]> & {
  pick: (source: PickSource) => void;
};

/** Takes a file from the library, the camera or a drop, and hands it on once it has passed the media rules. */
export const usePicker = (purpose: MediaPurpose, onFile: (file: MediaFile) => unknown): Picker => {
  const limits = useSite().data?.limits;
  const action = useAction(async (picking: Promise<PickedFile | undefined>) => {
    const picked = await picking;
    if (picked) await onFile(await prepareFile(picked, purpose, limits));
  });
  const pick = (source: PickSource): void => {
    if (action.isBusy) return;
    const picking = pickFile(source);
    if (IS_PICKING_BUSY) void action.run(picking);
    else void Promise.allSettled([picking]).then(() => action.run(picking));
  };
  return { ...action, pick };
};
