import PgBoss from "pg-boss";
import type { Parts } from "#server/context";
import { onceCommitted } from "#server/db/transactions";
import { HOUR } from "#server/time";
import type { Job } from "./job";

/** A running job whose process hasn't renewed it for this long is handed to another. */
export const LEASE_SECONDS = 12;

export type JobQueue = {
  boss: PgBoss;
  /** Joins the current transaction: the job exists only if that commits, and starts as it does. */
  enqueue: <Data extends object>(
    job: Job<Data>,
    data: Data,
    options?: { delaySeconds?: number },
  ) => Promise<void>;
};

export const createJobQueue = ({ db, log }: Pick<Parts, "db" | "log">): JobQueue => {
  const boss = new PgBoss({
    // What comes without values may be a script of several statements, which can't be prepared.
    db: {
      executeSql: async (sql, values) => ({
        rows: await (values ? db.prepared(sql, values) : db.query(sql)),
      }),
    },
    schedule: false,
    archiveCompletedAfterSeconds: HOUR,
    expireInSeconds: LEASE_SECONDS,
    // Workers count tries themselves, so that giving up is retried too.
    retryLimit: 100,
    retryDelay: 1,
    retryBackoff: true,
  });
  boss.on("error", (err) => log.warn({ err }, "The job queue's upkeep failed"));

  return {
    boss,
    enqueue: async ({ name }, data, { delaySeconds } = {}) => {
      const id = await boss.send(name, data, { startAfter: delaySeconds });
      if (!id) throw new Error(`The job ${name} isn't listed in features/jobs`);
      // PostgreSQL commits transactions that signal one at a time. Workers poll, so this may get lost.
      if (!delaySeconds) onceCommitted(() => db.signal("job", name).catch(() => undefined));
    },
  };
};
