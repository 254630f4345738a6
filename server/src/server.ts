import type { RequestListener } from "node:http";
import { type Context, createContext, type Parts } from "./context";
import { migrate } from "./db/migrate";
import { JOBS } from "./features/jobs";
import { ROUTES } from "./features/routes";
import { createApp } from "./http/app";
import { startWorkers, type Workers } from "./jobs/workers";

export type Server = {
  context: Context;
  app: RequestListener;
  startJobs: () => void;
  /** Finishes the running jobs, then closes the mailer and the database. */
  close: () => Promise<void>;
};

/** Builds the whole server on the parts that it is handed, and brings the database up to date. */
export const buildServer = async (parts: Parts): Promise<Server> => {
  const context = createContext(parts);
  await migrate(context, JOBS);
  const routes = ROUTES.flatMap((routesOf) => routesOf(context));
  let workers: Workers | undefined;
  return {
    context,
    app: createApp(context, routes),
    startJobs: () => {
      workers ??= startWorkers(context, JOBS);
    },
    close: async () => {
      await workers?.stop();
      await context.jobs.boss.stop({ graceful: false });
      context.mailer.close();
      await context.db.close();
    },
  };
};
