import type { Feed } from "@tackwall/contract/vocabulary";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import type { FeedFilters } from "@/lib/api/feeds";
import { FeedGrid } from "@/pages/feed/components/feed-grid/FeedGrid";
import { Pane } from "@/shared/ui/pane/Pane";

/** Loads its feed when first shown. While hidden it keeps the filters, and so the place, that it had. */
export const FeedPane = ({
  feed,
  isShown,
  category,
  window,
}: FeedFilters & { feed: Feed; isShown: boolean }): ReactNode => {
  const [filters, setFilters] = useState<FeedFilters>();
  // Home also lies under a link from outside, where loading it would slow that link down.
  const isSeen = useIsFocused() && isShown;
  const wanted = {
    category: feed === "following" ? undefined : category,
    window: feed === "popular" ? window : undefined,
  };
  if (
    isSeen &&
    (!filters || filters.category !== wanted.category || filters.window !== wanted.window)
  )
    setFilters(wanted);
  return (
    filters && (
      <Pane isShown={isShown}>
        <FeedGrid feed={feed} filters={filters} isShown={isShown} />
      </Pane>
    )
  );
};
