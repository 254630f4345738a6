import type { Context } from "#server/context";

/** Work done outside a request. It runs at least once, so it must be safe to repeat. */
export type Job<Data extends object = object> = {
  name: string;
  /** How many run at once in each process. The default is 1. */
  concurrency?: number;
  /** The wait between tries doubles from a second; the default lasts about three days. */
  tries?: number;
  /** Also runs once an hour, without data, in one of the processes. */
  isHourly?: boolean;
  run(context: Context, data: Data): Promise<void>;
  /** Runs after the last try has failed, or died with its process. */
  giveUp?(context: Context, data: Data): Promise<void>;
};
