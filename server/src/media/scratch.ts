import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const PREFIX = "tackwall-video-";
const STALE_AFTER_MS = 3_600_000;

const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

/** Removes what a killed process left behind on this machine. */
const sweep = async (): Promise<void> => {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(PREFIX));
  // A folder may be another user's, or vanish meanwhile.
  await Promise.allSettled(
    names.map(async (name) => {
      const folder = join(tmpdir(), name);
      if (Date.now() - (await stat(folder)).mtimeMs > STALE_AFTER_MS) await remove(folder);
    }),
  );
};

export const withScratchFolder = async <Result>(
  use: (folder: string) => Promise<Result>,
): Promise<Result> => {
  await sweep();
  const folder = await mkdtemp(join(tmpdir(), PREFIX));
  return use(folder).finally(() => remove(folder));
};
