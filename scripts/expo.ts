import { mkdir } from "node:fs/promises";
import { fingerprint } from "./fingerprint";
import { inRepository } from "./paths";
import { runTool } from "./tool";

export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

const isAppSetting = (name: string): boolean =>
  name.startsWith("EXPO_PUBLIC_") || name === "PUSH_GATEWAY";

/** Runs an Expo command with the given app settings and none from the shell or a .env file. */
export const runExpo = async (args: string[], settings: NodeJS.ProcessEnv = {}): Promise<void> => {
  // Metro caches in TMPDIR, with EXPO_PUBLIC_ values and the app's config inlined, so these builds
  // can't share a cache with others. PUSH_GATEWAY only steers resolution, which it doesn't cache.
  const cache = inRepository(".cache/metro", fingerprint(["app/app.config.*"]));
  await mkdir(cache, { recursive: true });
  const inherited = Object.entries(process.env).filter(([name]) => !isAppSetting(name));
  await runTool("expo", args, {
    cwd: inRepository("app"),
    extendEnv: false,
    env: {
      ...Object.fromEntries(inherited),
      ...EXPO_ENV,
      EXPO_NO_DOTENV: "1",
      NODE_ENV: "production",
      TMPDIR: cache,
      ...settings,
    },
  });
};
