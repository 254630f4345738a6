import { useInfiniteQuery } from "@tanstack/react-query";
import { hasStatus } from "@/lib/api/api-error";
import { type CacheKey, queryClient } from "./query-client";

export type Paged<Item> = {
  /** Missing until the first page has come. */
  items: Item[] | undefined;
  hasMore: boolean;
  /** Which read failed last: the list's beginning, or its next page. */
  failure: "first" | "next" | undefined;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
};

type Page = { items: unknown[]; nextCursor: string | null };
type PageRequest = { signal: AbortSignal; query: { cursor?: string } };
type Options = { enabled?: boolean; gcTime?: number; staleTime?: number };

export const usePaged = <Reply extends Page>(
  queryKey: CacheKey,
  request: (page: PageRequest) => Promise<{ data: Reply }>,
  options?: Options,
): Paged<Reply["items"][number]> & { firstPage: Reply | undefined } => {
  const query = {
    queryKey,
    queryFn: async ({
      pageParam,
      signal,
    }: {
      pageParam?: string;
      signal: AbortSignal;
    }): Promise<Reply> => (await request({ signal, query: { cursor: pageParam } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (last: Reply) => last.nextCursor,
  };
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage } =
    useInfiniteQuery({ ...query, ...options }, queryClient);

  // Only the first page is read again, and what is shown stays if that fails.
  const refresh = async (): Promise<void> => {
    await queryClient.cancelQueries({ queryKey, exact: true });
    await queryClient.prefetchInfiniteQuery({ ...query, pages: 1, staleTime: 0 });
  };
  const hasCursorLapsed = isFetchNextPageError && hasStatus(error, 400, 409, 410, 422);
  const failedRead = isFetchNextPageError ? "next" : "first";

  return {
    items: data?.pages.flatMap((page) => page.items),
    firstPage: data?.pages[0],
    hasMore: hasNextPage,
    failure: error && !isFetching ? failedRead : undefined,
    loadMore: () => {
      if (hasNextPage && !isFetching) void (hasCursorLapsed ? refresh() : fetchNextPage());
    },
    refresh,
  };
};
