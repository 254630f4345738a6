import { randomBytes } from "node:crypto";
import { chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { execa } from "execa";
import getPort from "get-port";
import pg from "pg";
import { findPostgres } from "#dev/setup/find-programs";

export type Postgres = {
  /** Of its first, empty database. */
  url: string;
  /** Makes another empty database and returns its URL. */
  createDatabase: () => Promise<string>;
  /** Stops it as a crash would, keeping its data. */
  halt: () => Promise<void>;
  /** Starts it again on the same port. */
  resume: () => Promise<void>;
  /** Stops it for good and removes its data. */
  stop: () => Promise<void>;
};

type Account = { uid: number; gid: number };

const LOCALE = process.platform === "darwin" ? "en_US.UTF-8" : "C.UTF-8";

export const postgresProgram = (name: string): string => {
  const folder = findPostgres();
  if (!folder) throw new Error("PostgreSQL isn't installed. `npm test` installs it.");
  return join(folder, name);
};

/** PostgreSQL refuses to run as root. */
const unprivilegedAccount = async (): Promise<Account | undefined> => {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string): Promise<number> =>
    Number((await execa("id", [flag, "nobody"])).stdout);
  return { uid: await idOf("-u"), gid: await idOf("-g") };
};

/** Resolves, once the server takes connections, to the function that ends it. */
const launch = (home: string, args: string[], account?: Account): Promise<() => Promise<void>> =>
  new Promise((resolve, reject) => {
    const server = execa(postgresProgram("postgres"), ["-D", "data", ...args], {
      ...account,
      cwd: home,
      env: { LC_ALL: LOCALE },
      buffer: false,
      reject: false,
      killSignal: "SIGQUIT",
    });
    const end = async (): Promise<void> => {
      server.kill();
      await server;
    };
    let lastLines = "";
    createInterface(server.stderr)
      .on("line", (line) => {
        lastLines = `${lastLines}\n${line}`.slice(-2000);
        if (line.includes("ready to accept connections")) resolve(end);
      })
      .on("close", () => reject(new Error(`PostgreSQL didn't start:${lastLines}`)));
  });

/** Starts a throwaway PostgreSQL on a free loopback port. `settings` are postgresql.conf's. */
export const startPostgres = async (
  options: { settings?: Record<string, string | number> } = {},
): Promise<Postgres> => {
  const account = await unprivilegedAccount();
  const home = await mkdtemp(join(tmpdir(), "tackwall-postgres-"));
  const password = randomBytes(16).toString("hex");
  await writeFile(join(home, "password"), password);
  if (account) {
    for (const path of [home, join(home, "password")]) await chown(path, account.uid, account.gid);
  }
  await execa({ ...account, cwd: home })`${postgresProgram("initdb")} --pgdata=data --no-sync
    --username=tackwall --pwfile=password --auth=scram-sha-256 --encoding=UTF8 --locale=${LOCALE}`;

  const port = await getPort({ host: "127.0.0.1" });
  const args = Object.entries({
    listen_addresses: "127.0.0.1",
    port,
    unix_socket_directories: "",
    fsync: "off",
    ...options.settings,
  }).map(([name, value]) => `--${name}=${value}`);
  let end = await launch(home, args, account);

  const urlOf = (name: string): string =>
    `postgres://tackwall:${password}@127.0.0.1:${port}/${name}`;
  return {
    url: urlOf("postgres"),
    createDatabase: async (): Promise<string> => {
      const name = `tackwall_${randomBytes(6).toString("hex")}`;
      const client = new pg.Client(urlOf("postgres"));
      await client.connect();
      await client.query(`CREATE DATABASE ${name}`).finally(() => client.end());
      return urlOf(name);
    },
    halt: (): Promise<void> => end(),
    resume: async (): Promise<void> => {
      end = await launch(home, args, account);
    },
    stop: async (): Promise<void> => {
      await end();
      await rm(home, { recursive: true, force: true });
    },
  };
};
