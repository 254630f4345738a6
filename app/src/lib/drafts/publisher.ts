import { create } from "zustand";
import { hasStatus, messageOf } from "@/lib/api/api-error";
import type { PublishedShot, Shot } from "@/lib/api/generated/types.gen";
import type { ShotDetails } from "@/lib/api/shots";
import { createShot, discardUpload, resumeShot, untilPublished } from "@/lib/api/upload/publishing";
import { reserveUpload, uploadFile } from "@/lib/api/upload/upload-file";
import { t } from "@/lib/i18n/translate";
import { files } from "@/lib/media/files";
import type { MediaFile } from "@/lib/media/media-file";
import { oneTabAtATime } from "@/lib/storage/other-tabs";
import { showToast } from "@/lib/toast";
import {
  allDrafts,
  changeDraft,
  type Draft,
  findDraft,
  removeDraft,
  swapDraftFile,
} from "./drafts";

export type Progress =
  | { stage: "uploading" | "processing"; fraction: number }
  | { stage: "published"; fraction: 1; shot: PublishedShot };

const useProgressStore = create<Record<string, Progress | undefined>>(() => ({}));
const running = new Map<string, AbortController>();

export const useProgress = (draftId: string | undefined): Progress | undefined =>
  useProgressStore((all) => (draftId ? all[draftId] : undefined));

const report = (draftId: string, progress: Progress | undefined): void =>
  useProgressStore.setState({ [draftId]: progress });

const uploadAfresh = async (
  { id, file }: Draft,
  details: ShotDetails,
  signal: AbortSignal,
): Promise<Shot> => {
  const uri = await files.locate(file.name);
  if (!uri) throw new Error(t("upload.fileGone"));
  const { id: mediaId, upload } = await reserveUpload(file, "shot", signal);
  changeDraft(id, { mediaId });
  await uploadFile(upload, uri, {
    signal,
    onProgress: (fraction) => report(id, { stage: "uploading", fraction }),
  });
  report(id, { stage: "processing", fraction: 1 });
  return createShot(mediaId, details, signal);
};

const halt = (id: string): void => {
  running.get(id)?.abort();
  running.delete(id);
  report(id, undefined);
};

const seeThrough = async (id: string, signal: AbortSignal): Promise<void> => {
  // Another tab may have published or cancelled it while this one waited for its turn.
  const draft = findDraft(id);
  if (signal.aborted) return;
  if (!draft?.isSubmitted || !draft.details.category) return halt(id);
  const details = { ...draft.details, category: draft.details.category };

  const resumed = draft.mediaId ? await resumeShot(draft.mediaId, details, signal) : undefined;
  const created = resumed ?? (await uploadAfresh(draft, details, signal));
  report(id, { stage: "processing", fraction: 1 });
  const shot = await untilPublished(created, signal);
  running.delete(id);
  report(id, { stage: "published", fraction: 1, shot });
  showToast(t("upload.published"));
  await removeDraft(draft);
};

/** Publishes a draft, outside any screen. Safe to call again after any failure: one draft gives one shot. */
export const publishDraft = async (id: string): Promise<void> => {
  if (running.has(id)) return;
  const attempt = new AbortController();
  running.set(id, attempt);
  report(id, { stage: "uploading", fraction: 0 });
  changeDraft(id, { isSubmitted: true, failure: undefined });

  try {
    await oneTabAtATime(id, () => seeThrough(id, attempt.signal));
  } catch (error) {
    if (attempt.signal.aborted) return;
    changeDraft(id, { failure: messageOf(error) });
    halt(id);
  }
};

/** Turns an upload back into a draft. If the server was quicker, the shot stands. */
export const cancelPublishing = async (id: string): Promise<void> => {
  const mediaId = findDraft(id)?.mediaId;
  changeDraft(id, { isSubmitted: false, failure: undefined });
  halt(id);
  if (!mediaId) return;
  // The draft keeps its mediaId, so if this is lost the next Publish still finds the same shot.
  await discardUpload(mediaId).catch((error: unknown) =>
    hasStatus(error, 409) ? publishDraft(id) : undefined,
  );
};

export const discardDraft = async (draft: Draft): Promise<void> => {
  halt(draft.id);
  // The server sweeps an abandoned upload, and lists a failed shot on the member's profile.
  if (draft.mediaId) await discardUpload(draft.mediaId).catch(() => {});
  await removeDraft(draft);
};

export const replaceDraftFile = async (draft: Draft, file: MediaFile): Promise<void> => {
  if (draft.mediaId) await discardUpload(draft.mediaId);
  await swapDraftFile(draft, file);
};

/** Carries on with the uploads that an account had under way. The returned function pauses them. */
export const resumePublishing = (accountId: string): (() => void) => {
  for (const draft of allDrafts()) {
    if (draft.accountId === accountId && draft.isSubmitted && !draft.failure)
      void publishDraft(draft.id);
  }
  return () => [...running.keys()].forEach(halt);
};
