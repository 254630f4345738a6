import { readFileSync } from "node:fs";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { inRepository } from "#scripts/paths";
import type { Deployment } from "./deployment";

/** What "Back up" leaves in the deployment's folder, and "Restore" reads there. */
const BACKUP_FILES = ["database.dump", "media.tar.gz"];

/** Runs the commands that docs/deployment.md gives under a heading. */
export const followManual = (
  deployment: Deployment,
  heading: "Back up" | "Restore",
): Promise<string> => {
  const manual = readFileSync(inRepository("docs/deployment.md"), "utf8");
  const commands = manual.split(`## ${heading}\n`)[1]?.match(/```sh\n(.*?)```/s)?.[1];
  if (!commands) throw new Error(`The manual has no commands under "${heading}"`);
  return deployment.run("sh", "-euc", commands);
};

export const copyBackup = async (from: string, to: string): Promise<void> => {
  for (const file of BACKUP_FILES) await cp(join(from, file), join(to, file));
};
