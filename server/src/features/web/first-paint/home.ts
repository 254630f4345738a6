import type { HomeData } from "@tackwall/contract/first-paint";
import {
  CATEGORIES,
  type Category,
  FEED_LABELS,
  FEEDS,
  type Feed,
  TIME_WINDOW_LABELS,
  TIME_WINDOWS,
  type TimeWindow,
} from "@tackwall/contract/vocabulary";
import { WORDING } from "@tackwall/contract/wording";
import { type Html, html } from "#server/html";
import { frame } from "./frame";
import { grid } from "./grid";
import { WORDMARK } from "./icons";
import { categoryChips, choices, type Notice, notice } from "./parts";

type Filters = { feed: Feed; category?: Category; window?: TimeWindow };

export const homePath = ({ feed, category, window }: Filters): string => {
  const query = new URLSearchParams({
    ...(feed !== "popular" && { feed }),
    ...(category && { category }),
    ...(window && window !== "all" && { window }),
  });
  return query.size > 0 ? `/?${query}` : "/";
};

const emptyNotice = ({ feed, category, window }: Filters): Notice =>
  (category ?? window)
    ? {
        icon: "search",
        title: WORDING.feed.noMatches,
        link: { label: WORDING.feed.clearFilters, href: homePath({ feed }) },
      }
    : { icon: "imagePlus", title: WORDING.feed.bare, message: WORDING.feed.beFirst };

export const paintHome = ({ shots: { items }, ...filters }: HomeData): Html => {
  const feeds = FEEDS.map((feed) => ({
    label: FEED_LABELS[feed],
    href: homePath({ ...filters, feed }),
    isCurrent: feed === filters.feed,
  }));
  const windows = TIME_WINDOWS.map((window) => ({
    label: TIME_WINDOW_LABELS[window],
    href: homePath({ ...filters, window }),
    isCurrent: window === (filters.window ?? "all"),
  }));
  return frame(
    "home",
    html`
<h1 class="row bar">${WORDMARK}</h1>
${choices("segments strong", WORDING.feed.label, feeds)}
<div data-scrolls>
  <div class="filters">
    ${categoryChips(CATEGORIES, filters.category, (category) => homePath({ ...filters, category }))}
    ${filters.feed === "popular" && choices("chips mono", WORDING.feed.window, windows)}
  </div>
  ${items.length > 0 ? grid(items) : notice(emptyNotice(filters))}
</div>`,
  );
};
