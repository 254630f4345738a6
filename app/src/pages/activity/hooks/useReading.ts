import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { markRead, reloadActivity } from "@/lib/api/activity";
import type { Paged } from "@/lib/api/cache/usePaged";
import type { ActivityEvent } from "@/lib/api/generated/types.gen";
import type { PagedListProps } from "@/shared/paged-list/PagedList";

/** Reloads Activity each time that it is opened, and marks as read the events that come into view. */
export const useReading = ({
  items,
}: Paged<ActivityEvent>): PagedListProps<ActivityEvent>["onViewableItemsChanged"] => {
  const isFocused = useIsFocused();
  const [shownIndexes, setShownIndexes] = useState<number[]>([]);
  const reported = useRef(new Set<string>());

  useEffect(() => {
    if (isFocused) void reloadActivity();
  }, [isFocused]);

  useEffect(() => {
    const ids = shownIndexes
      .flatMap((index) => items?.[index] ?? [])
      .filter((event) => !event.read && !reported.current.has(event.id))
      .map((event) => event.id);
    if (!isFocused || ids.length === 0) return;
    for (const id of ids) reported.current.add(id);
    markRead(ids).catch(() => reported.current.clear());
  }, [items, shownIndexes, isFocused]);

  return ({ viewableItems }) => setShownIndexes(viewableItems.flatMap(({ index }) => index ?? []));
};
