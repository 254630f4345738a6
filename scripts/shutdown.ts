import { constants } from "node:os";
import { CommandError } from "./command-error";

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let ending: Promise<never> | undefined;

const cleanUpAndExit = async (code: number): Promise<never> => {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(code);
};

/** Runs the cleanups, newest first, and exits. npm repeats a Ctrl-C, so a second call only waits. */
export const shutdown = (code = 0): Promise<never> => {
  ending ??= cleanUpAndExit(code);
  return ending;
};

export const isShuttingDown = (): boolean => ending !== undefined;

/** Registers a cleanup for the command's end, be it normal, a signal or a crash. Returns its undo. */
export const onShutdown = (cleanup: Cleanup): (() => void) => {
  cleanups.push(cleanup);
  return (): void => {
    if (cleanups.includes(cleanup)) cleanups.splice(cleanups.indexOf(cleanup), 1);
  };
};

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
  process.on(signal, () => shutdown(128 + constants.signals[signal]));
}

process.on("uncaughtException", (error) => {
  if (!isShuttingDown()) console.error(error instanceof CommandError ? error.message : error);
  shutdown(1);
});
