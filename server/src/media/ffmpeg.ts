import { type ExecFileException, execFile } from "node:child_process";
import { constants, getPriority, setPriority } from "node:os";
import { promisify } from "node:util";
import { MEGABYTE } from "@tackwall/contract/limits";
import { damaged, tooSlow } from "./rejection";

const QUICK_SECONDS = 60;
const MAX_OUTPUT_BYTES = 128 * MEGABYTE;
const INTERRUPTED = 255;
const MACHINE_TROUBLE = /No space left|Cannot allocate memory|Unknown encoder|Unrecognized option/;

/** With the container and the protocol fixed, an upload can't act as a playlist. */
export const inputArgs = (path: string): string[] => [
  ...["-protocol_whitelist", "file"],
  ...["-f", "mov", "-i", path],
];

const explain = (error: ExecFileException): never => {
  if (error.killed) throw tooSlow();
  const hasGivenUp = typeof error.code === "number" && error.code !== INTERRUPTED;
  throw hasGivenUp && !MACHINE_TROUBLE.test(error.message) ? damaged(error) : error;
};

/** Runs at low priority, so that requests get the processor first. Gives the output. */
export const run = async (
  program: "ffmpeg" | "ffprobe",
  args: string[],
  seconds: number = QUICK_SECONDS,
): Promise<Buffer> => {
  const running = promisify(execFile)(program, ["-v", "error", ...args], {
    encoding: "buffer",
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: seconds * 1000,
    killSignal: "SIGKILL",
  });
  running.child.stdin?.end();
  // Only root may give a child more priority than its parent has.
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  if (running.child.pid) setPriority(running.child.pid, priority);
  const { stdout, stderr } = await running.catch(explain);
  // ffmpeg reports frames that lie past the end of the file, and exits with 0 all the same.
  if (stderr.includes("partial file")) throw damaged(stderr.toString());
  return stdout;
};

/** HDR needs the zscale filter, which some builds of ffmpeg lack. Throws without ffmpeg. */
export const canToneMap = async (): Promise<boolean> =>
  (await run("ffmpeg", ["-filters"])).includes(" zscale ");
