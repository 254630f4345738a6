import { readFile } from "node:fs/promises";
import pg from "pg";
import { afterAll, beforeAll, inject } from "vitest";
import { type LocalServer, type LocalServerOptions, startLocalServer } from "#dev/local-server";
import { type Client, createClient } from "./client";
import {
  type MemberDetails,
  signIn,
  signUp,
  type TestAccount,
  type TestMember,
  uniqueName,
} from "./people";

declare module "vitest" {
  interface ProvidedContext {
    /** The file of a migrated embedded database. */
    snapshotFile: string;
    /** A migrated PostgreSQL database. Only the project that runs on PostgreSQL has one. */
    templateUrl?: string;
  }
}

export type TestSite = LocalServer & {
  visitor: Client;
  /** Signs in. A new account has no username. */
  account: (email?: string) => Promise<TestAccount>;
  member: (details?: MemberDetails) => Promise<TestMember>;
};

export const isOnPostgres = inject("templateUrl") !== undefined;

/** Makes a database beside the template: a copy of it, or an empty one. */
export const createPostgresDatabase = async ({ isEmpty = false } = {}): Promise<string> => {
  const templateUrl = new URL(inject("templateUrl") ?? "");
  const [name, template] = [uniqueName(), isEmpty ? "template0" : templateUrl.pathname.slice(1)];
  const admin = new pg.Client(new URL("/postgres", templateUrl).href);
  await admin.connect();
  await admin.query(`CREATE DATABASE ${name} TEMPLATE ${template}`).finally(() => admin.end());
  return new URL(`/${name}`, templateUrl).href;
};

const freshDatabase = async (): Promise<LocalServerOptions> =>
  isOnPostgres
    ? { databaseUrl: await createPostgresDatabase() }
    : { snapshot: new Blob([await readFile(inject("snapshotFile"))]) };

/** Starts the real server on a database of its own. The caller closes it. */
export const startTestSite = async (options: LocalServerOptions = {}): Promise<TestSite> => {
  const server = await startLocalServer({
    ...(!options.databaseUrl && (await freshDatabase())),
    ...options,
    // Everyone in a test signs in from the same address.
    env: { LOG_LEVEL: "error", LIMIT_CODES_PER_CLIENT_PER_HOUR: "10000", ...options.env },
  });
  return {
    ...server,
    visitor: createClient(server.url),
    account: (email) => signIn(server, email),
    member: (details) => signUp(server, details),
  };
};

/** A second server on the same PostgreSQL, files and secret, as another machine would be. */
export const startTwin = (
  { context: { settings } }: TestSite,
  env?: LocalServerOptions["env"],
): Promise<TestSite> =>
  startTestSite({
    databaseUrl: settings.databaseUrl,
    env: {
      AUTH_SECRET: settings.authSecret,
      ...(settings.storage.kind === "folder" && { MEDIA_DIR: settings.storage.dir }),
      ...env,
    },
  });

/** One site for the file or `describe` that calls this. It is filled in before the first test. */
export const useTestSite = (options?: LocalServerOptions): TestSite => {
  const site = {} as TestSite;
  beforeAll(async () => void Object.assign(site, await startTestSite(options)));
  afterAll(() => site.close?.());
  return site;
};
