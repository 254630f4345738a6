import { currentAccount } from "@/lib/auth/session";
import { api } from "./api";
import { reload } from "./cache/query-client";
import { updateRecord } from "./cache/records";
import { type Paged, usePaged } from "./cache/usePaged";
import { recount, useWish, wish } from "./cache/wishes";
import type { Designer, User } from "./generated/types.gen";

export type Relation = "followers" | "following";

export const useRelatives = (relation: Relation, id = ""): Paged<Designer> =>
  usePaged(
    [relation, id],
    (page) =>
      (relation === "followers" ? api.listFollowers : api.listFollowing)({ ...page, path: { id } }),
    { staleTime: 0, enabled: id !== "" },
  );

const followKey = (id: string): string => `follow:${id}`;

export const useIsFollowed = ({ id, followedByMe }: Designer): boolean =>
  useWish(followKey(id), followedByMe);

export const useFollowersCount = (user: User): number =>
  recount(user.followersCount, user.followedByMe, useIsFollowed(user));

export const setFollowed = (id: string, isFollowed: boolean): Promise<void> =>
  wish(
    {
      key: followKey(id),
      send: (isOn) => (isOn ? api.followUser : api.unfollowUser)({ path: { id } }),
      record: (isOn) => {
        updateRecord<User>(id, (user) => ({
          followedByMe: isOn,
          followersCount: recount(user.followersCount, user.followedByMe, isOn),
        }));
        void reload(
          ["profile", currentAccount()?.username],
          ["feed", "following"],
          ["followers", id],
        );
      },
    },
    isFollowed,
  );
