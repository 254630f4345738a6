import type { Database } from "#server/db/database";
import { migrate } from "#server/db/migrate";
import { createJobQueue } from "#server/jobs/queue";
import { createLog } from "#server/log";

/** Migrates once for the whole run, so that each test file only has to copy the result. */
export const migrateTemplate = async (db: Database): Promise<void> => {
  const log = createLog("error", process.stdout);
  const jobs = createJobQueue({ db, log });
  await migrate({ db, jobs, log }, []);
  await jobs.boss.stop({ graceful: false });
};
