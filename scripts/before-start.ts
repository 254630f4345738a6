import { readSettings } from "#server/settings";
import { buildRelease } from "./release";
import { CommandError } from "./shutdown";

// A wrong setting is reported at once, not after a build.
try {
  readSettings(process.env);
} catch (error) {
  throw new CommandError((error as Error).message);
}
await buildRelease();
