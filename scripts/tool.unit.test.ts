import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import { expect, onTestFinished, test } from "vitest";
import { inRepository } from "./paths";

const GRANDCHILD = `process.on("SIGINT", () => { console.log("grandchild stopped"); process.exit(); });
  console.log("running");
  setInterval(() => {}, 1000);`;

const COMMAND = `
  import { onShutdown } from ${JSON.stringify(inRepository("scripts/shutdown.ts"))};
  import { runTool } from ${JSON.stringify(inRepository("scripts/tool.ts"))};
  onShutdown(() => console.log("cleaned up"));
  await runTool("sh", ["-c", 'node -e "$0"; :', process.argv[2]], { stdout: "inherit" });`;

test.each([
  ["SIGINT", 130],
  ["SIGTERM", 143],
] as const)("%s to a command alone stops its children's children too", async (signal, code) => {
  const folder = await mkdtemp(join(tmpdir(), "tackwall-command-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, "command.mts"), COMMAND);

  const command = execa({ reject: false })`node scripts/run.js ${folder}/command.mts ${GRANDCHILD}`;
  await once(command.stdout, "data");
  command.kill(signal);

  expect(await command).toMatchObject({
    stdout: "running\ngrandchild stopped\ncleaned up",
    stderr: "",
    exitCode: code,
  });
});
