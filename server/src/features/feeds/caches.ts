import type { Database } from "#server/db/database";
import { createSharedReads, type SharedReads } from "#server/db/shared-reads";
import type { SharedPage } from "./presenter";
import { createRankings, type Rankings } from "./rankings";

// About 16 kB each.
const MAX_PAGES = 400;

/** What a process remembers of the feeds and search. Nothing in it belongs to one viewer. */
export type FeedCaches = {
  pages: SharedReads<SharedPage>;
  rankings: Rankings;
  commonLexemes: SharedReads<string[]>;
};

export const createFeedCaches = (db: Database): FeedCaches => ({
  pages: createSharedReads(db, MAX_PAGES),
  rankings: createRankings(db),
  commonLexemes: createSharedReads(db, 1),
});
