import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { AUTH_RETURN_PATH } from "@tackwall/contract/links";
import express from "express";
import type { Logger } from "pino";
import { openEmbeddedDatabase } from "#dev/embedded-database";
import { type Mailbox, startMailbox } from "#dev/mail/mailbox";
import { mailboxRoutes } from "#dev/mail/routes";
import { localProviders } from "#dev/providers/local-providers";
import { createSwitches } from "#dev/switches";
import type { Context } from "#server/context";
import { connectDatabase } from "#server/db/database";
import type { Environment } from "#server/environment";
import { listen } from "#server/http/listen";
import { createLog } from "#server/log";
import { createMailer } from "#server/mail/mailer";
import { randomToken } from "#server/secrets";
import { buildServer } from "#server/server";
import { readSettings } from "#server/settings";
import { openStorage } from "#server/storage/open-storage";

export type LocalServerOptions = {
  /** The default is any free one. */
  port?: number;
  host?: string;
  /** Where data lasts. Without one it is gone at `close`. */
  dataDir?: string;
  webDir?: string;
  /** Settings, over the local ones. */
  env?: Environment;
  /** A PostgreSQL to use in place of the embedded database. */
  databaseUrl?: string;
  /** What the embedded database starts from. */
  snapshot?: Blob;
  log?: Logger;
};

export type LocalServer = {
  url: string;
  context: Context;
  mailbox: Mailbox;
  close: () => Promise<void>;
};

type Closer = () => Promise<unknown>;

const GRACE_MS = 1000;

/** Kept with the data, so that a restart signs nobody out. */
const secretIn = async (dir: string): Promise<string> => {
  const file = join(dir, "auth-secret");
  await mkdir(dir, { recursive: true });
  if (!existsSync(file)) await writeFile(file, randomToken(), { mode: 0o600 });
  return readFile(file, "utf8");
};

const assemble = async (
  options: LocalServerOptions,
  closers: Closer[],
): Promise<Omit<LocalServer, "close">> => {
  const { host = "127.0.0.1", port = 0, dataDir, databaseUrl, snapshot, webDir } = options;
  const dir = dataDir ?? (await mkdtemp(join(tmpdir(), "tackwall-")));
  if (!dataDir) closers.push(() => rm(dir, { recursive: true, force: true }));
  const mailbox = await startMailbox();
  closers.push(mailbox.close);

  // The site's address needs the port, so the port opens first and early requests wait.
  let open = (): void => undefined;
  const opening = new Promise<void>((resolve) => {
    open = resolve;
  });
  const front = express().disable("x-powered-by");
  front.use((_request, _response, next) => opening.then(() => next()));
  const listener = await listen(front, { host, port });
  closers.push(() => listener.close(GRACE_MS));
  const url = `http://${host === "0.0.0.0" ? "127.0.0.1" : host}:${listener.port}`;

  const providers = localProviders(`${options.env?.SITE_URL ?? url}/dev`);
  const settings = readSettings({
    SITE_URL: url,
    DATABASE_URL: databaseUrl ?? "postgres://embedded",
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: "Tackwall <hello@tackwall.example>",
    OPERATOR_EMAIL: "operator@tackwall.example",
    AUTH_SECRET: await secretIn(dir),
    MEDIA_DIR: options.env?.S3_BUCKET ? undefined : join(dir, "files"),
    LOG_LEVEL: "warn",
    AUTH_REDIRECT_URIS: `http://localhost:${listener.port}/${AUTH_RETURN_PATH}`,
    ...providers.env,
    ...options.env,
  });
  const log = options.log ?? createLog(settings.logLevel, process.stdout);
  const switches = createSwitches();
  const storage = switches.around(await openStorage(settings.storage));
  const db = databaseUrl
    ? connectDatabase(settings, log)
    : await openEmbeddedDatabase({ dir: dataDir && join(dataDir, "database"), snapshot });
  const server = await buildServer({
    settings,
    db,
    storage,
    mailer: createMailer(settings),
    log,
    webDir,
  }).catch(async (error) => {
    await db.close();
    throw error;
  });
  // The port closes before the server does.
  closers.splice(-1, 0, server.close);
  server.startJobs();

  front.use(switches.routes);
  front.use("/dev", mailboxRoutes(mailbox), providers.routes);
  front.use((request, response) => server.app(request, response));
  open();
  return { url, context: server.context, mailbox };
};

/** Starts the real server on local parts: an embedded database, a folder and a mailbox. */
export const startLocalServer = async (options: LocalServerOptions = {}): Promise<LocalServer> => {
  const closers: Closer[] = [];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };
  try {
    return { ...(await assemble(options, closers)), close };
  } catch (error) {
    await close();
    throw error;
  }
};
