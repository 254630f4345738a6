import { mkdirSync } from "node:fs";
import type { Options } from "execa";
import { fingerprint } from "./fingerprint";
import { inRepository } from "./paths";

const APP_SETTING = /^(?:EXPO_PUBLIC_.*|PUSH_GATEWAY|BUGSNAG_API_KEY|NODE_ENV)$/;

/** How to run Expo's CLI with the given app settings, and none from the shell or a .env file. */
export const expoOptions = (settings: NodeJS.ProcessEnv = {}): Options => {
  // Metro caches in TMPDIR, with EXPO_PUBLIC_ values and the app's config inlined, so these builds
  // can't share a cache with others. PUSH_GATEWAY only steers resolution, which it doesn't cache.
  const cache = inRepository(".cache/metro", fingerprint(["app/app.config.*"]));
  mkdirSync(cache, { recursive: true });
  const inherited = Object.entries(process.env).filter(([name]) => !APP_SETTING.test(name));
  return {
    cwd: inRepository("app"),
    preferLocal: true,
    extendEnv: false,
    env: {
      ...Object.fromEntries(inherited),
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
      TMPDIR: cache,
      ...settings,
    },
  };
};
