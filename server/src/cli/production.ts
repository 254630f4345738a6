import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { connectDatabase } from "#server/db/database";
import { listen } from "#server/http/listen";
import { createLog } from "#server/log";
import { createMailer } from "#server/mail/mailer";
import { canToneMap } from "#server/media/ffmpeg";
import { buildServer, type Server } from "#server/server";
import { readSettings } from "#server/settings";
import { openStorage } from "#server/storage/open-storage";

/** The package holds the web build beside the server's bundle. */
const WEB_DIR = fileURLToPath(new URL("web", import.meta.url));
const REQUEST_GRACE_MS = 25_000;

const explainWith =
  (message: string) =>
  (cause: unknown): never => {
    throw new Error(message, { cause });
  };

/** Builds the server on the parts that the environment names, and closes it after `work`. */
export const withServer = async (work: (server: Server) => Promise<void>): Promise<void> => {
  const settings = readSettings(process.env);
  const log = createLog(settings.logLevel);
  const storageName = settings.storage.kind === "s3" ? "S3_BUCKET" : "MEDIA_DIR";
  const storage = await openStorage(settings.storage).catch(
    explainWith(`Can't use ${storageName}`),
  );
  const db = connectDatabase(settings, log);
  await db.sequelize.authenticate().catch(explainWith("Can't connect to DATABASE_URL"));
  const webDir = existsSync(WEB_DIR) ? WEB_DIR : undefined;
  const server = await buildServer({
    settings,
    db,
    storage,
    mailer: createMailer(settings),
    log,
    webDir,
  });
  try {
    await work(server);
  } finally {
    await server.close();
  }
};

/** Runs until SIGINT or SIGTERM, then lets requests and jobs finish. */
export const runUntilStopped = (roles: { hasHttp: boolean; hasJobs: boolean }): Promise<void> => {
  // npm passes a Ctrl-C on a second time, so the handlers stay in place.
  const stopping = new Promise<string>((resolve) =>
    process.on("SIGINT", resolve).on("SIGTERM", resolve),
  );
  return withServer(async ({ app, context: { settings, log }, startJobs }) => {
    if (roles.hasJobs && !(await canToneMap().catch(explainWith("Can't run ffmpeg")))) {
      log.warn("This ffmpeg lacks the zscale filter, so HDR videos will be refused");
    }
    const listener = roles.hasHttp
      ? await listen(app, settings).catch(explainWith("Can't listen on HOST and PORT"))
      : undefined;
    if (roles.hasJobs) startJobs();
    log.info({ ...roles, siteUrl: settings.siteUrl, port: listener?.port }, "Tackwall is ready");
    log.info({ signal: await stopping }, "Finishing requests and jobs");
    await listener?.close(REQUEST_GRACE_MS);
  });
};
