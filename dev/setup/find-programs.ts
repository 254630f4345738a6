import { dirname } from "node:path";
import { globSync } from "tinyglobby";
import which from "which";

/** The oldest PostgreSQL that Tackwall supports, and so the one to test on. */
const PREFERRED_POSTGRES = /postgresql[/@]15\b/;

const POSTGRES_HOMES = [
  ["/usr/lib/postgresql", "*/bin/initdb"],
  ["/opt/homebrew/Cellar", "postgresql*/*/bin/initdb"],
  ["/usr/local/Cellar", "postgresql*/*/bin/initdb"],
  ["/home/linuxbrew/.linuxbrew/Cellar", "postgresql*/*/bin/initdb"],
] as const;

const CHROMIUM_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export const findProgram = (name: string): string | undefined =>
  which.sync(name, { nothrow: true }) ?? undefined;

export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH || CHROMIUM_NAMES.map(findProgram).find(Boolean);

/** The folder of PostgreSQL's server programs, which Debian and Homebrew keep off the PATH. */
export const findPostgres = (): string | undefined => {
  const installed = POSTGRES_HOMES.flatMap(([cwd, pattern]) =>
    globSync(pattern, { cwd, absolute: true }).sort(),
  );
  const initdb =
    installed.find((path) => PREFERRED_POSTGRES.test(path)) ??
    findProgram("initdb") ??
    installed.at(-1);
  return initdb && dirname(initdb);
};
