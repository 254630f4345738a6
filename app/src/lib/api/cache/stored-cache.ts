import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/query-persist-client-core";
import type { DehydratedState, InfiniteData, Query } from "@tanstack/react-query";
import { useSession } from "@/lib/auth/session";
import { queryClient } from "./query-client";

// About 300 kB at most. Android can't read back a row over 2 MB.
const STORED_QUERIES = 10;
const STORED_PAGES = 2;

type StoredQuery = DehydratedState["queries"][number];

const firstPages = (query: StoredQuery): StoredQuery => {
  const state = {
    ...query.state,
    status: "success" as const,
    error: null,
    fetchFailureReason: null,
  };
  if (query.queryKey[0] !== "feed") return { ...query, state };
  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  const data = {
    pages: pages.slice(0, STORED_PAGES),
    pageParams: pageParams.slice(0, STORED_PAGES),
  };
  return { ...query, state: { ...state, data } };
};

const isFiltered = ({ queryKey }: StoredQuery): number => Number(queryKey.slice(2).some(Boolean));

const bounded = (stored: PersistedClient): PersistedClient => {
  const queries = [...stored.clientState.queries]
    .sort((a, b) => isFiltered(a) - isFiltered(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, STORED_QUERIES)
    .map(firstPages);
  return { ...stored, clientState: { mutations: [], queries } };
};

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "tackwall.cache",
  serialize: (stored) => JSON.stringify(bounded(stored)),
});

const STORAGE = { queryClient, persister, buster: "1" };

const isStored = ({ queryKey: [topic] }: Pick<Query, "queryKey">): boolean =>
  topic === "feed" || topic === "me";

const storeCache = (): Promise<void> =>
  persistQueryClientSave({
    ...STORAGE,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isStored(query) && query.state.data !== undefined,
    },
  });

/** Brings back the feeds of the last visit, to show until fresh ones arrive, and keeps storing them. */
export const restoreCache = async (): Promise<void> => {
  useSession.subscribe(({ account }, { account: before }) => {
    if (account?.id === before?.id) return;
    if (!before) return void queryClient.invalidateQueries();
    void queryClient.resetQueries();
    void persister.removeClient();
  });

  // The library's own subscription would write all the feeds again whenever anything is read.
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === "updated" && isStored(query)) void storeCache();
  });

  await persistQueryClientRestore({
    ...STORAGE,
    maxAge: Number.POSITIVE_INFINITY,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Number.POSITIVE_INFINITY } } },
  });
  await queryClient.invalidateQueries();
};
