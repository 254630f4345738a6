import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";
import { CHANNEL, type Listen } from "./signals";

const RECONNECT_MS = 500;
const PING_MS = 1000;
const SILENCE_MS = 3000;

/** Callers that arrive while `task` runs share its next run. */
const coalesce = (task: () => Promise<unknown>): (() => Promise<unknown>) => {
  let last: Promise<unknown> = Promise.resolve();
  let isQueued = false;
  return () => {
    if (isQueued) return last;
    isQueued = true;
    last = last.then(() => {
      isQueued = false;
      return task();
    });
    return last;
  };
};

/**
 * Keeps one connection listening for other processes' signals, through restarts and silent drops.
 * `onVanished` is called when that connection is lost without a word from PostgreSQL.
 */
export const listenOn =
  (config: pg.ClientConfig, log: Logger, onVanished: () => void): Listen =>
  (onMessage) => {
    let live: { client: pg.Client; since: number } | undefined;
    let session = new AbortController();
    let isStopped = false;

    const drop = (reason?: unknown): void => {
      if (live && reason) {
        log.warn({ err: reason }, "Lost the database connection");
        if (!(reason instanceof pg.DatabaseError)) onVanished();
      }
      live = undefined;
      session.abort();
    };

    // PostgreSQL delivers what was signalled before a query ahead of that query's reply.
    const catchUp = coalesce(async () => live?.client.query(";").catch(drop));

    const listenUntilDropped = async (): Promise<void> => {
      const client = new pg.Client({ ...config, query_timeout: SILENCE_MS });
      client.on("error", drop).on("notification", ({ payload = "" }) => onMessage(payload));
      session = new AbortController();
      try {
        await client.connect();
        await client.query(`LISTEN ${CHANNEL}`);
        live = { client, since: performance.now() };
        for (;;) await sleep(PING_MS, undefined, { signal: session.signal }).then(catchUp);
      } catch {
        live = undefined;
        await client.end();
      }
    };

    const listening = (async () => {
      while (!isStopped) {
        await listenUntilDropped();
        if (!isStopped) await sleep(RECONNECT_MS);
      }
    })();

    return {
      catchUp,
      hearingSince: () => live?.since ?? performance.now(),
      stop: () => {
        isStopped = true;
        drop();
        return listening;
      },
    };
  };
