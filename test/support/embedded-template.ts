import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { TestProject } from "vitest/node";
import { openEmbeddedDatabase } from "#dev/embedded-database";
import { migrateTemplate } from "./migrate-template";

const createSnapshot = async (): Promise<Blob> => {
  const db = await openEmbeddedDatabase();
  await migrateTemplate(db);
  return db.dump().finally(db.close);
};

export const setup = async (project: TestProject): Promise<() => Promise<void>> => {
  const dir = await mkdtemp(join(tmpdir(), "tackwall-template-"));
  const file = join(dir, "database.tar");
  await writeFile(file, Buffer.from(await (await createSnapshot()).arrayBuffer()));
  project.provide("snapshotFile", file);
  return () => rm(dir, { recursive: true });
};
