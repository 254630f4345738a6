import { currentAccount } from "@/lib/auth/session";
import { t } from "@/lib/i18n/translate";
import { showToast } from "@/lib/toast";
import { api } from "./api";
import { unlessGone } from "./api-error";
import { reload } from "./cache/query-client";
import { dropFromLists, updateRecord } from "./cache/records";
import { type Paged, usePaged } from "./cache/usePaged";
import { type Remote, useRemote } from "./cache/useRemote";
import { recount, useWish, useWishes, wish } from "./cache/wishes";
import type { Bucket, ShotSummary } from "./generated/types.gen";

export type BucketDetails = Pick<Bucket, "name" | "description">;

const bucketKey = (id: string): string => `bucket:${id}`;
const saveKey = (id: string, shotId: string): string => `save:${id}:${shotId}`;

const useWithoutRemoved = <Item extends { id: string }>(
  list: Paged<Item>,
  keyOf: (id: string) => string,
): Paged<Item> => {
  const wishes = useWishes();
  return { ...list, items: list.items?.filter((item) => wishes[keyOf(item.id)] !== false) };
};

export const useBucket = (id: string): Remote<Bucket> =>
  useRemote(["bucket", id], (signal) => api.getBucket({ signal, path: { id } }));

export const useBucketShots = (id: string): Paged<ShotSummary> =>
  useWithoutRemoved(
    usePaged(["bucketShots", id], (page) => api.listBucketShots({ ...page, path: { id } })),
    (shotId) => saveKey(id, shotId),
  );

export const useDesignerBuckets = (id: string, isWanted: boolean): Paged<Bucket> =>
  useWithoutRemoved(
    usePaged(["buckets", id], (page) => api.listUserBuckets({ ...page, path: { id } }), {
      enabled: isWanted,
    }),
    bucketKey,
  );

/** The member's buckets, each saying whether it holds the shot. */
export const useBucketChoices = (shotId: string): Remote<{ items: Bucket[] }> =>
  useRemote(["buckets", "holding", shotId], (signal) =>
    api.listMyBuckets({ signal, query: { shotId } }),
  );

export const useSave = (
  { id, hasShot = false, shotsCount }: Bucket,
  shotId: string,
): { isSaved: boolean; count: number } => {
  const isSaved = useWish(saveKey(id, shotId), hasShot);
  return { isSaved, count: recount(shotsCount, hasShot, isSaved) };
};

export const setSaved = (id: string, shotId: string, isSaved: boolean): Promise<void> =>
  wish(
    {
      key: saveKey(id, shotId),
      send: (isOn) => (isOn ? api.addToBucket : api.removeFromBucket)({ path: { id, shotId } }),
      record: () => reload(["buckets"], ["bucket", id], ["bucketShots", id], ["shot", shotId]),
    },
    isSaved,
  );

const reloadMyBuckets = (): Promise<void> =>
  reload(["buckets"], ["profile", currentAccount()?.username]);

export const createBucketWith = async (shotId: string, body: BucketDetails): Promise<void> => {
  const { data } = await api.createBucket({ body });
  await setSaved(data.id, shotId, true);
  void reloadMyBuckets();
};

export const saveBucket = async (
  { id, name, description }: Bucket,
  body: BucketDetails,
): Promise<void> => {
  updateRecord<Bucket>(id, () => body);
  try {
    const { data } = await api.updateBucket({ path: { id }, body });
    updateRecord<Bucket>(id, () => data);
  } catch (error) {
    updateRecord<Bucket>(id, () => ({ name, description }));
    showToast(t("common.saveFailed"));
    throw error;
  }
};

export const deleteBucket = (id: string): Promise<void> =>
  wish(
    {
      key: bucketKey(id),
      send: () => api.deleteBucket({ path: { id } }).catch(unlessGone),
      record: () => {
        dropFromLists(id);
        void reloadMyBuckets();
        void reload(["bucket", id], ["shot"]);
      },
    },
    false,
  );
