import type { FlashListRef } from "@shopify/flash-list";
import type { Feed } from "@tackwall/contract/vocabulary";
import { useScrollToTop } from "expo-router";
import { type ReactNode, useRef } from "react";
import { type FeedFilters, useFeed } from "@/lib/api/feeds";
import type { ShotSummary } from "@/lib/api/generated/types.gen";
import { EmptyFeed } from "@/pages/feed/components/empty-feed/EmptyFeed";
import { FeedChips } from "@/pages/feed/components/feed-chips/FeedChips";
import { CardGrid } from "@/shared/paged-list/CardGrid";
import { renderShotCard } from "@/shared/shot/shot-card/ShotCard";

export const FeedGrid = ({
  feed,
  filters,
  isShown,
}: {
  feed: Feed;
  filters: FeedFilters;
  isShown: boolean;
}): ReactNode => {
  const shots = useFeed(feed, filters);
  const grid = useRef<FlashListRef<ShotSummary>>(null);
  useScrollToTop(grid);

  return (
    <CardGrid
      ref={isShown ? grid : undefined}
      list={shots}
      renderCard={renderShotCard}
      header={<FeedChips feed={feed} filters={filters} />}
      empty={<EmptyFeed feed={feed} isFiltered={Boolean(filters.category ?? filters.window)} />}
    />
  );
};
