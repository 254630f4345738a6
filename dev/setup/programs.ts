import { createInterface } from "node:readline/promises";
import { execa } from "execa";
import { CommandError } from "#scripts/command-error";
import { onShutdown, shutdown } from "#scripts/shutdown";
import { runTool } from "#scripts/tool";
import { findChromium, findPostgres, findProgram } from "./find-programs";

type Program = { find: () => string | undefined; apt: string; brew: string };

const PROGRAMS = {
  ffmpeg: { find: (): string | undefined => findProgram("ffmpeg"), apt: "ffmpeg", brew: "ffmpeg" },
  Chromium: { find: findChromium, apt: "chromium", brew: "google-chrome" },
  PostgreSQL: { find: findPostgres, apt: "postgresql", brew: "postgresql@15" },
} satisfies Record<string, Program>;

export type ProgramName = keyof typeof PROGRAMS;

type Command = [program: string, ...args: string[]];

const missingAmong = (names: ProgramName[]): ProgramName[] =>
  [...new Set(names)].filter((name) => !PROGRAMS[name].find());

const aptCommands = (names: ProgramName[]): Command[] => {
  const apt: Command = process.getuid?.() === 0 ? ["apt-get"] : ["sudo", "apt-get"];
  const packages = names.map((name) => PROGRAMS[name].apt);
  return [
    [...apt, "update"],
    [...apt, "install", "--yes", "--no-install-recommends", ...packages],
  ];
};

const brewCommands = (names: ProgramName[]): Command[] => [
  ["brew", "install", ...names.map((name) => PROGRAMS[name].brew)],
];

const asTyped = (commands: Command[]): string =>
  commands.map((command) => command.join(" ")).join(" && ");

const isSudoAllowed = async (): Promise<boolean> => {
  if (!process.stdin.isTTY) return false;
  const terminal = createInterface(process.stdin, process.stderr);
  terminal.on("SIGINT", () => shutdown(130));
  const answer = await terminal.question("That needs sudo. Run it? [y/N] ");
  terminal.close();
  return /^\s*y/i.test(answer);
};

const run = async ([program, ...args]: Command): Promise<void> => {
  if (program !== "sudo") {
    const env = { DEBIAN_FRONTEND: "noninteractive" };
    return runTool(program, args, { env, stdout: 2, stderr: 2 });
  }
  // sudo asks for its password on the terminal, which a process group of its own would lose.
  const sudo = execa(program, args, { stdio: ["inherit", 2, 2] });
  onShutdown(() => sudo.kill());
  await sudo;
};

/** Installs whichever of these is missing, or fails with the command that would. */
export const ensurePrograms = async (names: ProgramName[]): Promise<void> => {
  const missing = missingAmong(names);
  if (missing.length === 0) return;
  const list = new Intl.ListFormat("en").format(missing);
  const hasApt = findProgram("apt-get") !== undefined;
  if (!hasApt && !findProgram("brew")) {
    throw new CommandError(
      `Install ${list} with your package manager, then try again. For example:\n` +
        `  ${asTyped(aptCommands(missing))}\n  ${asTyped(brewCommands(missing))}`,
    );
  }
  const commands = hasApt ? aptCommands(missing) : brewCommands(missing);
  console.error(`Missing: ${list}. Installing with:\n  ${asTyped(commands)}`);
  if (commands.every(([program]) => program !== "sudo") || (await isSudoAllowed())) {
    // One unreachable source fails `update`, though the install may still work.
    for (const command of commands) await run(command).catch(() => undefined);
  }
  if (missingAmong(missing).length > 0) {
    throw new CommandError(`To install ${list}, run this, then try again:\n  ${asTyped(commands)}`);
  }
};
