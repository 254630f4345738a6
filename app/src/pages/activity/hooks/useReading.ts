import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { markRead, reloadActivity } from "@/lib/api/activity";
import type { ActivityEvent } from "@/lib/api/generated/types.gen";

/** Reloads Activity each time that it is opened, and marks as read the events that its list then holds. */
export const useReading = (events: ActivityEvent[] | undefined): void => {
  const isFocused = useIsFocused();
  const reported = useRef(new Set<string>());

  useEffect(() => {
    if (isFocused) void reloadActivity();
  }, [isFocused]);

  useEffect(() => {
    const ids = (events ?? [])
      .filter(({ id, read }) => !read && !reported.current.has(id))
      .map(({ id }) => id);
    if (!isFocused || ids.length === 0) return;
    for (const id of ids) reported.current.add(id);
    markRead(ids).catch(() => reported.current.clear());
  }, [events, isFocused]);
};
