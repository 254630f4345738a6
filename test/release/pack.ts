import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import type { TestProject } from "vitest/node";

declare module "vitest" {
  interface ProvidedContext {
    tarball: string;
  }
}

/** Packing also builds dist/, which these tests run. */
export const setup = async (project: TestProject): Promise<() => Promise<void>> => {
  const folder = await mkdtemp(join(tmpdir(), "tackwall-pack-"));
  await execa({ stderr: "inherit" })`npm pack --loglevel=error --pack-destination ${folder}`;
  project.provide("tarball", join(folder, ...(await readdir(folder))));
  return () => rm(folder, { recursive: true });
};
