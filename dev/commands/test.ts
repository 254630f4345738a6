import { chmod, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ensurePrograms, type ProgramName } from "#dev/setup/programs";
import { buildDevWeb } from "#dev/setup/web";
import { CommandError } from "#scripts/command-error";
import { inRepository } from "#scripts/paths";
import { isShuttingDown, onShutdown, shutdown } from "#scripts/shutdown";
import { runTool } from "#scripts/tool";

type Part = {
  needs: ProgramName[];
  command: [runner: string, ...args: string[]];
  folder?: string;
  prepare?: () => Promise<NodeJS.ProcessEnv>;
};

// Each runner fills two cores by itself, so the parts take turns.
const PARTS: Record<string, Part> = {
  server: { needs: ["ffmpeg", "PostgreSQL"], command: ["vitest", "run"] },
  phone: { needs: ["PostgreSQL"], command: ["jest"], folder: "app" },
  journeys: {
    needs: ["ffmpeg", "Chromium", "PostgreSQL"],
    command: ["playwright", "test"],
    prepare: async () => ({ WEB_DIR: await buildDevWeb() }),
  },
  release: {
    needs: ["ffmpeg", "PostgreSQL"],
    command: ["vitest", "run", "--config", "test/release/vitest.config.ts"],
  },
};

const [wanted, ...runnerArgs] = process.argv.slice(2);
const parts = Object.entries(PARTS).filter(([name]) => !wanted || name === wanted);
if (parts.length === 0) {
  const names = Object.keys(PARTS).join(" | ");
  throw new CommandError(`Usage: npm test -- [${names}] [arguments for its test runner]`);
}

// What an interrupted runner leaves in its temporary folder goes with this one.
const scratch = await mkdtemp(join(tmpdir(), "tackwall-test-"));
onShutdown(() => rm(scratch, { recursive: true, force: true, maxRetries: 3 }));
// Under root, PostgreSQL runs as another user.
await chmod(scratch, 0o711);

const runPart = async ({ command: [runner, ...args], folder = "", prepare }: Part): Promise<void> =>
  runTool(runner, [...args, ...runnerArgs], {
    cwd: inRepository(folder),
    env: { TMPDIR: scratch, ...(await prepare?.()) },
    stdout: "inherit",
    stderr: "inherit",
  });

await ensurePrograms(parts.flatMap(([, { needs }]) => needs));

const summary: string[] = [];
let exitCode = 0;
for (const [name, part] of parts) {
  console.log(`\n== ${name} ==`);
  const startedAt = performance.now();
  const outcome = await runPart(part).then(
    () => "passed",
    (error: Error) => {
      if (isShuttingDown()) return shutdown();
      console.error(error.message);
      exitCode = 1;
      return "FAILED";
    },
  );
  summary.push(`${name} ${outcome} in ${Math.round((performance.now() - startedAt) / 1000)} s`);
}
console.log(`\n${summary.join("\n")}`);
await shutdown(exitCode);
