import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { useForeground } from "@/lib/device/foreground";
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

queryClient.mount();
useNetwork.subscribe(({ isOffline }) => onlineManager.setOnline(!isOffline));
useForeground.subscribe(({ isForeground }) => focusManager.setFocused(isForeground));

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
