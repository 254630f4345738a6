import { useAccount, useSession } from "@/lib/auth/session";
import type { MediaFile } from "@/lib/media/media-file";
import { api } from "./api";
import { queryClient } from "./cache/query-client";
import { updateRecord } from "./cache/records";
import { type Remote, useRemote } from "./cache/useRemote";
import type { AvatarCrop, Me, ProfileChanges } from "./generated/types.gen";
import { reserveUpload, uploadFile } from "./upload/upload-file";

export const useMe = (): Remote<Me> =>
  useRemote(["me"], (signal) => api.getMe({ signal }), { enabled: useAccount() !== null });

/** Shows the account's latest name, avatar and profile in every place at once. */
export const rememberMe = (me: Me): void => {
  useSession.setState({ account: { id: me.id, username: me.username } });
  queryClient.setQueryData(["me"], me);
  updateRecord<Me>(me.id, () => me);
};

export const claimUsername = async (username: string): Promise<void> =>
  rememberMe((await api.claimUsername({ body: { username } })).data);

export const saveProfile = async (body: ProfileChanges): Promise<void> =>
  rememberMe((await api.updateMe({ body })).data);

export const saveAvatar = async (file: MediaFile, crop: AvatarCrop | undefined): Promise<void> => {
  const { id, upload } = await reserveUpload(file, "avatar");
  await uploadFile(upload, file.uri);
  rememberMe((await api.setAvatar({ body: { mediaId: id, crop } })).data);
};

export const removeAvatar = async (): Promise<void> => rememberMe((await api.removeAvatar()).data);
