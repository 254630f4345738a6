import type { Logger } from "pino";
import type { Database } from "./db/database";
import { defineModels, type Models } from "./db/models/define-models";
import { createFeedCaches, type FeedCaches } from "./features/feeds/caches";
import { createRateLimits, type RateLimits } from "./http/rate-limits";
import { createJobQueue, type JobQueue } from "./jobs/queue";
import type { Mailer } from "./mail/mailer";
import type { Settings } from "./settings";
import type { Storage } from "./storage/storage";

/** Everything outside the process that the server talks to. */
export type Parts = {
  settings: Settings;
  db: Database;
  storage: Storage;
  mailer: Mailer;
  log: Logger;
  /** The folder of the built web app. */
  webDir?: string;
};

/** What routes, services and jobs work with. */
export type Context = Parts & {
  models: Models;
  jobs: JobQueue;
  rateLimits: RateLimits;
  feeds: FeedCaches;
};

export const createContext = (parts: Parts): Context => ({
  ...parts,
  models: defineModels(parts.db.sequelize),
  jobs: createJobQueue(parts),
  rateLimits: createRateLimits(parts),
  feeds: createFeedCaches(parts.db),
});
