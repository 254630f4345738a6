import type { Category, Feed, TimeWindow } from "@tackwall/contract/vocabulary";
import { api } from "./api";
import type { CacheKey } from "./cache/query-client";
import { type Paged, usePaged } from "./cache/usePaged";
import type { Designer, ShotSummary } from "./generated/types.gen";

export type FeedFilters = { category?: Category; window?: Exclude<TimeWindow, "all"> };

// Null, since a key with undefined in it wouldn't match its own stored copy.
export const feedKey = (feed: Feed, { category, window }: FeedFilters): CacheKey => [
  "feed",
  feed,
  category ?? null,
  window ?? null,
];

export const useFeed = (feed: Feed, { category, window }: FeedFilters): Paged<ShotSummary> =>
  usePaged(
    feedKey(feed, { category, window }),
    ({ signal, query }) => api.listFeed({ signal, query: { ...query, feed, category, window } }),
    // Kept for reading offline.
    { gcTime: Number.POSITIVE_INFINITY },
  );

export const useSearch = (q: string): { shots: Paged<ShotSummary>; designers: Designer[] } => {
  const shots = usePaged(["search", q], ({ signal, query }) =>
    api.search({ signal, query: { ...query, q } }),
  );
  return { shots, designers: shots.firstPage?.designers ?? [] };
};
