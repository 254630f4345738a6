import { currentAccount, useIsMember } from "@/lib/auth/session";
import { api } from "./api";
import { queryClient, reload } from "./cache/query-client";
import { type Paged, usePaged } from "./cache/usePaged";
import { useRemote } from "./cache/useRemote";
import type { ActivityEvent } from "./generated/types.gen";

const BADGE_INTERVAL_MS = 30_000;

export const useActivity = (): Paged<ActivityEvent> => usePaged(["activity"], api.listActivity);

type Unread = { unreadCount: number };

const readUnread = async (signal: AbortSignal): Promise<{ data: Unread }> => {
  const before = queryClient.getQueryData<Unread>(["unread"]);
  const reply = await api.countUnread({ signal });
  const hasNews = before && reply.data.unreadCount > before.unreadCount;
  if (hasNews) void reload(["activity"], ["profile", currentAccount()?.username]);
  return reply;
};

export const useUnreadCount = (): number =>
  useRemote(["unread"], readUnread, {
    enabled: useIsMember(),
    refetchInterval: BADGE_INTERVAL_MS,
    refetchOnWindowFocus: "always",
  }).data?.unreadCount ?? 0;

export const reloadActivity = (): Promise<void> => reload(["activity"], ["unread"]);

/** The list keeps its unread marks until it is next read, so the member can see what was new. */
export const markRead = async (ids: string[]): Promise<void> => {
  const { data } = await api.markActivityRead({ body: { ids } });
  await queryClient.cancelQueries({ queryKey: ["unread"] });
  queryClient.setQueryData(["unread"], data);
};
