import type { Page } from "./schemas/common";
import type { PublishedShot, ShotSummary } from "./schemas/shot";
import type { User } from "./schemas/user";
import type { Category, Feed, TimeWindow } from "./vocabulary";

/** The server's drawing of a page, which the app removes once it has drawn the same. */
export const FIRST_PAINT_ID = "first-paint";

/** The element that holds the page's `PageData` as JSON. */
export const PAGE_DATA_ID = "page-data";

/** Marks the first paint's button that was pressed last, for the app to press its own. */
export const PRESSED_CLASS = "pressed";

/** In a browser's storage while its member has blocked someone, whose work a first paint could show. */
export const HAS_BLOCKS_KEY = "tackwall.hasBlocks";

export type HomeData = {
  page: "home";
  feed: Exclude<Feed, "following">;
  category?: Category;
  window?: Exclude<TimeWindow, "all">;
  shots: Page<ShotSummary>;
};

export type ProfileData = {
  page: "profile";
  user: User;
  category?: Category;
  shots: Page<ShotSummary>;
};

export type ShotData = { page: "shot"; shot: PublishedShot };

/** What a first paint shows, as the API gives it to a visitor. */
export type PageData = HomeData | ProfileData | ShotData;
