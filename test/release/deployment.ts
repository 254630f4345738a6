import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { createInterface } from "node:readline";
import { execa } from "execa";
import getPort from "get-port";
import pg from "pg";
import { type Mailbox, startMailbox } from "#dev/mail/mailbox";
import { type Postgres, postgresProgram, startPostgres } from "#dev/postgres";
import { inRepository } from "#scripts/paths";
import type { Environment } from "#server/environment";
import { randomToken } from "#server/secrets";

export type Process = {
  /** Gives its exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | undefined>;
};

/** What an operator provides: PostgreSQL, a mail server, a folder and the settings that name them. */
export type Deployment = {
  url: string;
  folder: string;
  mediaDir: string;
  env: Environment;
  postgres: Postgres;
  mailbox: Mailbox;
  /** The last output of each process that ended without being told to. */
  crashes: string[];
  /** Starts `tackwall serve` and waits until it is ready. */
  serve: (env?: Environment) => Promise<Process>;
  /** Runs a program with the settings, and gives its output. */
  run: (program: string, ...args: string[]) => Promise<string>;
  query: <Row>(sql: string) => Promise<Row[]>;
  close: () => Promise<void>;
};

export const TACKWALL = inRepository("dist/tackwall.js");

export const createDeployment = async (tackwall = TACKWALL): Promise<Deployment> => {
  const folder = await mkdtemp(join(tmpdir(), "tackwall-deployment-"));
  const [postgres, mailbox] = await Promise.all([startPostgres(), startMailbox()]);
  const port = await getPort({ host: "127.0.0.1" });
  const env = {
    PATH: [postgresProgram(""), process.env.PATH].join(delimiter),
    TMPDIR: folder,
    PORT: String(port),
    SITE_URL: `http://127.0.0.1:${port}`,
    DATABASE_URL: await postgres.createDatabase(),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: "Tackwall <hello@tackwall.example>",
    AUTH_SECRET: randomToken(),
    MEDIA_DIR: join(folder, "files"),
  };
  const options = { cwd: folder, env, extendEnv: false };
  const processes: Process[] = [];
  const crashes: string[] = [];

  const serve: Deployment["serve"] = (overrides) =>
    new Promise((resolve, reject) => {
      const settings = { ...env, ...overrides };
      const child = execa(tackwall, ["serve"], {
        ...options,
        env: settings,
        all: true,
        reject: false,
      });
      const stop: Process["stop"] = async (signal = "SIGTERM") => {
        child.kill(signal);
        return (await child).exitCode;
      };
      processes.push({ stop });
      createInterface(child.all).on("line", (line) => {
        if (line.includes("Tackwall is ready")) resolve({ stop });
      });
      child.then(({ all, shortMessage }) => {
        if (!child.killed) crashes.push(all.slice(-3000));
        reject(new Error(`tackwall didn't start: ${shortMessage}\n${all}`));
      });
    });

  return {
    url: env.SITE_URL,
    mediaDir: env.MEDIA_DIR,
    folder,
    env,
    postgres,
    mailbox,
    crashes,
    serve,
    run: async (program, ...args) => (await execa(program, args, options)).stdout,
    query: async (sql) => {
      const client = new pg.Client(env.DATABASE_URL);
      await client.connect();
      return (await client.query(sql).finally(() => client.end())).rows;
    },
    close: async () => {
      await Promise.all(processes.map(({ stop }) => stop("SIGKILL")));
      await Promise.all([postgres.stop(), mailbox.close()]);
      await rm(folder, { recursive: true, force: true });
    },
  };
};
