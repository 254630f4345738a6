import { buildDevWeb } from "#dev/setup/web";
import { serveDemo } from "./serve-demo";

await serveDemo({ getWebDir: buildDevWeb });
