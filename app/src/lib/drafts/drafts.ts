import type { Category } from "@tackwall/contract/vocabulary";
import { useEffect, useState } from "react";
import type { ShotDetails } from "@/lib/api/shots";
import { currentAccount, useAccount } from "@/lib/auth/session";
import { files } from "@/lib/media/files";
import type { FileFacts, MediaFile } from "@/lib/media/media-file";
import { deviceStore } from "@/lib/storage/device-store";
import { uniqueKey } from "@/lib/unique-key";

export type DraftDetails = Omit<ShotDetails, "category"> & { category: Category | null };

export type Draft = {
  id: string;
  accountId: string;
  file: FileFacts & { name: string };
  details: DraftDetails;
  /** The upload made for it. The server makes one shot of an upload, however often it is asked. */
  mediaId?: string;
  /** Publish was pressed, and not cancelled. */
  isSubmitted?: boolean;
  failure?: string;
};

export const FILE_EXTENSIONS = {
  "image/png": "png",
  "image/jpeg": "jpg",
  "image/gif": "gif",
  "video/mp4": "mp4",
  "video/quicktime": "mov",
} as const;

export const useDraftStore = deviceStore<{ drafts: Draft[] }>("tackwall.drafts", { drafts: [] });

export const useDrafts = (): Draft[] => {
  const accountId = useAccount()?.id;
  return useDraftStore((store) => store.drafts).filter((draft) => draft.accountId === accountId);
};

export const allDrafts = (): Draft[] => useDraftStore.getState().drafts;

export const findDraft = (id: string): Draft | undefined =>
  allDrafts().find((draft) => draft.id === id);

export const changeDraft = (id: string, changes: Partial<Draft>): void =>
  void useDraftStore.setState({
    drafts: allDrafts().map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
  });

const keepFile = async ({ uri, ...facts }: MediaFile): Promise<Draft["file"]> => {
  // iOS plays a video only when its name has the right ending.
  const name = `${uniqueKey()}.${FILE_EXTENSIONS[facts.mime]}`;
  await files.keep(name, uri);
  return { ...facts, name };
};

export const startDraft = async (picked: MediaFile): Promise<string> => {
  const accountId = currentAccount()?.id ?? "";
  const id = uniqueKey();
  const file = await keepFile(picked);
  const details = { title: "", description: "", tags: [], altText: "", category: null };
  useDraftStore.setState({ drafts: [{ id, accountId, file, details }, ...allDrafts()] });
  return id;
};

export const swapDraftFile = async (draft: Draft, picked: MediaFile): Promise<void> => {
  changeDraft(draft.id, {
    file: await keepFile(picked),
    mediaId: undefined,
    isSubmitted: false,
    failure: undefined,
  });
  await files.forget(draft.file.name);
};

export const removeDraft = async ({ id, file }: Draft): Promise<void> => {
  useDraftStore.setState({ drafts: allDrafts().filter((draft) => draft.id !== id) });
  await files.forget(file.name);
};

export const useDraftUri = ({ file: { name } }: Draft): string | undefined => {
  const [found, setFound] = useState<{ name: string; uri?: string }>();
  useEffect(() => {
    void files.locate(name).then((uri) => setFound({ name, uri }));
  }, [name]);
  return found?.name === name ? found.uri : undefined;
};
