import type { Category } from "@tackwall/contract/vocabulary";
import { currentAccount } from "@/lib/auth/session";
import { api } from "./api";
import { reload } from "./cache/query-client";
import { type Paged, usePaged } from "./cache/usePaged";
import { type Remote, useRemote } from "./cache/useRemote";
import type { ShotSummary, User } from "./generated/types.gen";

export const useProfile = (username: string, enabled = true): Remote<User> =>
  useRemote(
    ["profile", username],
    (signal) => api.getUserByUsername({ signal, path: { username } }),
    { enabled },
  );

export const useDesignerShots = (
  id: string,
  category?: Category,
  enabled = true,
): Paged<ShotSummary> =>
  usePaged(
    ["designerShots", id, category],
    ({ signal, query }) =>
      api.listUserShots({ signal, path: { id }, query: { ...query, category } }),
    { enabled },
  );

export const saveFeatured = async (shotIds: string[]): Promise<void> => {
  await api.setFeatured({ body: { shotIds } });
  await reload(["designerShots", currentAccount()?.id]);
};
