import { setTimeout as sleep } from "node:timers/promises";
import { execa, type Options } from "execa";
import { CommandError } from "./command-error";
import { inRepository } from "./paths";
import { isShuttingDown, onShutdown, shutdown } from "./shutdown";

const GRACE_MS = 8000;

/** Tells whether any process of the group was left to receive the signal. */
const signalGroup = (leader: number, signal: NodeJS.Signals | 0): boolean => {
  try {
    return process.kill(-leader, signal);
  } catch {
    return false;
  }
};

/**
 * Runs a program to its end, in a process group of its own so that its children stop with it.
 * Unless `options` send its output elsewhere, that is shown only on failure.
 */
export const runTool = async (
  name: string,
  args: string[],
  options: Options = {},
): Promise<void> => {
  if (isShuttingDown()) await shutdown();
  const tool = execa(name, args, {
    cwd: inRepository(),
    preferLocal: true,
    stdin: "ignore",
    ...options,
    all: true,
    detached: true,
    reject: false,
  });
  const stop = async (): Promise<void> => {
    if (tool.pid === undefined || !signalGroup(tool.pid, "SIGINT")) return;
    const deadline = Date.now() + GRACE_MS;
    while (signalGroup(tool.pid, 0) && Date.now() < deadline) await sleep(50);
    signalGroup(tool.pid, "SIGKILL");
  };
  const forget = onShutdown(stop);
  const result = await tool;
  await stop();
  forget();
  if (result.failed) throw new CommandError(`${result.all ?? ""}\n${result.shortMessage}`.trim());
};
