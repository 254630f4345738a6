import { api } from "./api";
import { unlessGone } from "./api-error";
import { reload } from "./cache/query-client";
import { dropFromLists, findRecord, updateRecord } from "./cache/records";
import { type Remote, useRemote } from "./cache/useRemote";
import { recount, useWish, wish } from "./cache/wishes";
import type { CreateShotData, Shot, ShotSummary } from "./generated/types.gen";

export const PROCESSING_POLL_MS = 2000;

export type ShotDetails = Required<Omit<CreateShotData["body"], "mediaId">>;

/** `summary` is there at once when any list already holds the shot. */
export const useShot = (id: string): Remote<Shot> & { summary: ShotSummary | undefined } => {
  const shot = useRemote(["shot", id], (signal) => api.getShot({ signal, path: { id } }), {
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === "processing" ? PROCESSING_POLL_MS : false,
  });
  const known = shot.isMissing ? undefined : (shot.data ?? findRecord<Shot | ShotSummary>(id));
  return { ...shot, summary: known?.publishedAt ? known : undefined };
};

export const reportView = (id: string): void => {
  // A lost view isn't worth troubling the viewer with.
  api.viewShot({ path: { id } }).catch(() => {});
};

export const saveShot = async (id: string, body: Partial<ShotDetails>): Promise<void> => {
  const formerCategory = findRecord<Shot>(id)?.category;
  const { data } = await api.updateShot({ path: { id }, body });
  updateRecord<Shot>(id, () => data);
  void reload(["designerShots", data.ownerId], ["profile", data.owner.username]);
  if (body.category)
    void reload(["feed", "popular", formerCategory], ["feed", "recent", formerCategory]);
};

export const deleteShot = async (id: string): Promise<void> => {
  await api.deleteShot({ path: { id } }).catch(unlessGone);
  dropFromLists(id);
  void reload(["shot", id], ["me"], ["profile"], ["bucket"], ["buckets"], ["activity"], ["unread"]);
};

const likeKey = (id: string): string => `like:${id}`;

export const useLike = ({
  id,
  likedByMe,
  likesCount,
}: ShotSummary): { isLiked: boolean; count: number } => {
  const isLiked = useWish(likeKey(id), likedByMe);
  return { isLiked, count: recount(likesCount, likedByMe, isLiked) };
};

export const setLiked = (id: string, isLiked: boolean): Promise<void> =>
  wish(
    {
      key: likeKey(id),
      send: (isOn) => (isOn ? api.likeShot : api.unlikeShot)({ path: { id } }),
      record: (isOn) =>
        updateRecord<ShotSummary>(id, (shot) => ({
          likedByMe: isOn,
          likesCount: recount(shot.likesCount, shot.likedByMe, isOn),
        })),
    },
    isLiked,
  );
