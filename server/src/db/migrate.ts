import { SequelizeStorage, Umzug } from "umzug";
import type { Context } from "#server/context";
import type { Job } from "#server/jobs/job";
import { MIGRATIONS } from "./migrations/list";

/**
 * Brings the tables and the job queues up to date.
 * Processes that start together take turns, so each step happens once.
 */
export const migrate = async (
  { db, jobs: { boss }, log }: Pick<Context, "db" | "jobs" | "log">,
  jobs: readonly Job[],
): Promise<void> => {
  const inTurn = <Result>(step: () => Promise<Result>): Promise<Result> =>
    db.transaction(async () => {
      await db.query("SELECT pg_advisory_xact_lock(hashtext('tackwall'), hashtext('migrate'))");
      return step();
    });

  const umzug = new Umzug({
    migrations: MIGRATIONS.map(({ name, sql }) => ({ name, up: () => db.query(sql) })),
    storage: new SequelizeStorage({ sequelize: db.sequelize, tableName: "migrations" }),
    logger: undefined,
  });
  const names = (await inTurn(() => umzug.up())).map(({ name }) => name);
  if (names.length > 0) log.info({ migrations: names }, "Migrated the database");

  // pg-boss commits as it installs itself, which ends the turn.
  await inTurn(() => boss.start());
  await inTurn(async () => {
    for (const { name } of jobs) await boss.createQueue(name);
  });
};
