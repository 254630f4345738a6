import { readSettings } from "#server/settings";
import { CommandError } from "./command-error";
import { buildRelease } from "./release";

// A wrong setting is reported at once, not after a build.
try {
  readSettings(process.env);
} catch (error) {
  throw new CommandError((error as Error).message);
}
await buildRelease();
