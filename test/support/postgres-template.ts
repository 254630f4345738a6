import type { TestProject } from "vitest/node";
import { startPostgres } from "#dev/postgres";
import { connectDatabase } from "#server/db/database";
import { createLog } from "#server/log";
import { migrateTemplate } from "./migrate-template";

export const setup = async (project: TestProject): Promise<() => Promise<void>> => {
  const postgres = await startPostgres({ settings: { max_connections: 300 } });
  const databaseUrl = await postgres.createDatabase();
  const db = connectDatabase(
    { databaseUrl, databasePoolSize: 1 },
    createLog("error", process.stdout),
  );
  await migrateTemplate(db);
  await db.close();
  project.provide("templateUrl", databaseUrl);
  return postgres.stop;
};
