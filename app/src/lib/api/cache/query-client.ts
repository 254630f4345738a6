import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { useNetwork } from "@/lib/device/network";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: false,
      networkMode: "always",
      // Reloading a list unasked would move it under the reader's thumb.
      refetchOnWindowFocus: false,
      refetchOnReconnect: ({ state }) => state.status === "error" && !state.fetchMeta?.fetchMore,
    },
  },
});

useNetwork.subscribe(({ isOffline }) => onlineManager.setOnline(!isOffline));
AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));

type Topic =
  | "activity"
  | "blocks"
  | "bucket"
  | "bucketShots"
  | "buckets"
  | "designerShots"
  | "enquiries"
  | "feed"
  | "followers"
  | "following"
  | "me"
  | "profile"
  | "search"
  | "shot"
  | "site"
  | "unpublished"
  | "unread";

export type CacheKey = readonly [Topic, ...unknown[]];

/** Reads again whatever is cached under these key prefixes. */
export const reload = async (...keys: CacheKey[]): Promise<void> => {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
};

/** Settles once no read is under way, so none can still bring an older state. */
export const readsSettled = (): Promise<void> =>
  new Promise((resolve) => {
    const check = (): void => {
      if (queryClient.isFetching() > 0) return;
      stop();
      resolve();
    };
    const stop = queryClient.getQueryCache().subscribe(check);
    check();
  });
