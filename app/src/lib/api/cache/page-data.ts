import type { PageData } from "@tackwall/contract/first-paint";
import { feedKey } from "@/lib/api/feeds";
import { currentAccount } from "@/lib/auth/session";
import { type CacheKey, queryClient } from "./query-client";

const asList = (page: unknown): unknown => ({ pages: [page], pageParams: [undefined] });

const entriesOf = (data: PageData): [CacheKey, unknown][] => {
  switch (data.page) {
    case "home":
      return [[feedKey(data.feed, data), asList(data.shots)]];
    case "profile":
      return [
        [["profile", data.user.username], data.user],
        [["designerShots", data.user.id, data.category], asList(data.shots)],
      ];
    case "shot":
      return [[["shot", data.shot.id], data.shot]];
  }
};

/** Starts the cache with what the server drew. That is a visitor's view, so an account reads it again. */
export const cachePageData = (data: PageData | undefined): void => {
  for (const [key, value] of data ? entriesOf(data) : []) {
    queryClient.setQueryData(key, value, { updatedAt: currentAccount() ? 0 : Date.now() });
  }
};
