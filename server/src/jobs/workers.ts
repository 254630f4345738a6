import type PgBoss from "pg-boss";
import type { Context } from "#server/context";
import { HOUR } from "#server/time";
import type { Job } from "./job";
import { LEASE_SECONDS } from "./queue";

const DEFAULT_TRIES = 18;
const POLL_SECONDS = 1;

export type Workers = {
  /** Takes no more jobs, and waits for those that are running. */
  stop: () => Promise<void>;
};

type Taken = PgBoss.JobWithMetadata<object>;

const every = ({ log }: Context, seconds: number, task: () => Promise<unknown>): NodeJS.Timeout =>
  setInterval(
    () => task().catch((err) => log.warn({ err }, "The job queue is out of reach")),
    seconds * 1000,
  );

const perform = async (
  context: Context,
  job: Job,
  { id, data, retryCount }: Taken,
): Promise<void> => {
  const triesLeft = (job.tries ?? DEFAULT_TRIES) - retryCount;
  if (triesLeft > 0) {
    try {
      return await job.run(context, data);
    } catch (err) {
      if (triesLeft > 1) throw err;
      context.log.error({ err, job: job.name, jobId: id }, "A job failed its last try");
    }
  }
  await job.giveUp?.(context, data);
};

const settle = async (context: Context, job: Job, taken: Taken): Promise<void> => {
  const { db, jobs, log } = context;
  const renewal = every(context, LEASE_SECONDS / 4, () =>
    db.query("UPDATE pgboss.job SET started_on = now() WHERE name = $1 AND id = $2", [
      job.name,
      taken.id,
    ]),
  );
  try {
    await perform(context, job, taken);
    await jobs.boss.complete(job.name, taken.id);
  } catch (err) {
    log.warn({ err, job: job.name, jobId: taken.id }, "A job failed and will be tried again");
    // If this fails as well, the lease runs out to the same effect.
    await jobs.boss.fail(job.name, taken.id).catch(() => undefined);
  } finally {
    clearInterval(renewal);
  }
};

/**
 * Runs jobs as they are signalled, and polls for retries. pg-boss's own workers would pause between
 * jobs, and reject unhandled when the database is away.
 */
export const startWorkers = (context: Context, jobs: readonly Job[]): Workers => {
  const { boss } = context.jobs;
  let isStopping = false;

  const queues = jobs.map((job) => {
    const lanes = new Set<Promise<void>>();
    let isWanted = false;
    const drain = async (): Promise<void> => {
      isWanted = false;
      const [taken] = await boss.fetch<object>(job.name, { includeMetadata: true });
      if (!taken) return;
      wake();
      await settle(context, job, taken);
    };
    const wake = (): void => {
      isWanted = true;
      if (isStopping || lanes.size >= (job.concurrency ?? 1)) return;
      const lane = drain().finally(() => {
        lanes.delete(lane);
        if (isWanted) wake();
      });
      lanes.add(lane);
    };
    context.db.onSignal("job", (name) => name === job.name && wake());
    wake();
    return { lanes, wake };
  });

  const hourly = jobs.filter((job) => job.isHourly);
  const timers = [
    ...queues.map(({ wake }) => setInterval(wake, POLL_SECONDS * 1000)),
    every(context, LEASE_SECONDS / 4, () => boss.expire()),
    ...hourly.map(({ name }) => every(context, 60, () => boss.sendThrottled(name, {}, {}, HOUR))),
  ];

  return {
    stop: async () => {
      isStopping = true;
      for (const timer of timers) clearInterval(timer);
      await Promise.all(queues.flatMap(({ lanes }) => [...lanes]));
    },
  };
};
