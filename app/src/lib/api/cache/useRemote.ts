import { type UseQueryOptions, useQuery } from "@tanstack/react-query";
import { hasStatus } from "@/lib/api/api-error";
import { type CacheKey, queryClient } from "./query-client";

export type Remote<Data> = {
  data: Data | undefined;
  /** The server says that there is no such thing. */
  isMissing: boolean;
  hasFailed: boolean;
  refresh: () => Promise<unknown>;
};

type Options<Data> = Omit<UseQueryOptions<Data>, "queryKey" | "queryFn">;

export const useRemote = <Data>(
  queryKey: CacheKey,
  request: (signal: AbortSignal) => Promise<{ data: Data }>,
  options?: Options<Data>,
): Remote<Data> => {
  const { data, error, refetch } = useQuery<Data>(
    { queryKey, queryFn: async ({ signal }) => (await request(signal)).data, ...options },
    queryClient,
  );
  const isMissing = hasStatus(error, 404);
  return {
    data: isMissing ? undefined : data,
    isMissing,
    hasFailed: error !== null,
    refresh: () => refetch(),
  };
};
