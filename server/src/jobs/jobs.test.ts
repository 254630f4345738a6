import { EventEmitter, once } from "node:events";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { uniqueName } from "#test/support/people";
import { isOnPostgres, startTwin, useTestSite } from "#test/support/site";
import { LEASE_SECONDS } from "./queue";
import { startWorkers } from "./workers";

const site = useTestSite({ env: { LOG_LEVEL: "silent" } });

const defineJob = async (options) => {
  const job = {
    name: uniqueName(),
    run: vi.fn(async () => {}),
    giveUp: vi.fn(async () => {}),
    ...options,
  };
  await site.context.jobs.boss.createQueue(job.name);
  return job;
};

const work = (job, { context } = site) => {
  const workers = startWorkers(context, [job]);
  onTestFinished(workers.stop);
  return workers;
};

const enqueue = (job, data = {}) => site.context.jobs.enqueue(job, data);
const query = (sql, { name }) => site.context.db.query(sql, [name]);
const statesOf = async (job) =>
  (await query("SELECT state::text FROM pgboss.job WHERE name = $1", job))
    .map(({ state }) => state)
    .sort();
const outliveLease = (job) =>
  query("UPDATE pgboss.job SET started_on = now() - interval '1 hour' WHERE name = $1", job);
const stopPolling = () => vi.useFakeTimers({ toFake: ["setInterval"] });

/** A job that runs until `finish` is emitted. */
const defineSlowJob = async (options) => {
  const events = new EventEmitter();
  const run = vi.fn(async () => {
    events.emit("start");
    await once(events, "finish");
  });
  return [await defineJob({ run, ...options }), events];
};

afterEach(() => vi.useRealTimers());

test("a job exists only if its transaction commits", async () => {
  const job = await defineJob();
  work(job);
  const failing = site.context.db.transaction(() =>
    enqueue(job, { n: 1 }).then(() => Promise.reject(new Error("No"))),
  );
  await expect(failing).rejects.toThrow("No");
  await site.context.db.transaction(() => enqueue(job, { n: 2 }));

  await expect.poll(() => statesOf(job)).toEqual(["completed"]);
  expect(job.run.mock.calls.map(([, data]) => data)).toEqual([{ n: 2 }]);
});

test("jobs start without polling, also on another server", async () => {
  const runner = isOnPostgres ? await startTwin(site) : site;
  if (isOnPostgres) onTestFinished(runner.close);
  await expect.poll(() => performance.now() - runner.context.db.hearingSince()).toBeGreaterThan(0);
  const job = await defineJob();
  stopPolling();
  work(job, runner);
  vi.useRealTimers();

  for (const total of [4, 8]) {
    await Promise.all(Array.from({ length: 4 }, () => enqueue(job)));
    await expect.poll(() => statesOf(job)).toEqual(Array(total).fill("completed"));
  }
});

test("no more run at once than allowed, and stopping waits for those", async () => {
  const [job, events] = await defineSlowJob({ concurrency: 2 });
  for (let count = 0; count < 3; count++) await enqueue(job);
  const workers = work(job);
  await expect.poll(() => job.run.mock.calls.length).toBe(2);

  const stopping = workers.stop();
  events.emit("finish");
  await stopping;
  expect(await statesOf(job)).toEqual(["completed", "completed", "created"]);
});

test("a failing job is tried again, then given up", async () => {
  const job = await defineJob({ tries: 2, run: vi.fn().mockRejectedValue(new Error("No")) });
  work(job);
  await enqueue(job);
  await expect.poll(() => statesOf(job)).toEqual(["completed"]);
  expect([job.run.mock.calls.length, job.giveUp.mock.calls.length]).toEqual([2, 1]);
});

test.each([
  ["run again", 2, [1, 0]],
  ["given up, if that was its last try", 1, [0, 1]],
])("a job whose process died is %s", async (_, tries, calls) => {
  const job = await defineJob({ tries });
  await enqueue(job);
  await expect.poll(() => site.context.jobs.boss.fetch(job.name)).toHaveLength(1);
  await outliveLease(job);
  work(job);
  await expect.poll(() => statesOf(job)).toEqual(["completed"]);
  expect([job.run.mock.calls.length, job.giveUp.mock.calls.length]).toEqual(calls);
});

test("a long job renews its lease", async () => {
  const [job, events] = await defineSlowJob();
  const leasedAt = async () =>
    Number((await query("SELECT started_on FROM pgboss.job WHERE name = $1", job))[0].started_on);
  await enqueue(job);
  stopPolling();
  work(job);
  await once(events, "start");
  const first = await leasedAt();
  await expect
    .poll(() => vi.advanceTimersByTime(LEASE_SECONDS * 500) && leasedAt())
    .toBeGreaterThan(first);
  events.emit("finish");
});
