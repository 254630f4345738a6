import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import { expect, onTestFinished, test } from "vitest";

const INSTALLER = `#!/bin/sh\necho "ran $*"\n[ "$1" != install ] || /bin/cp "$0" "$PATH/ffmpeg"`;
const FAILING = "#!/bin/sh\nexit 100";

/** Asks for ffmpeg, without a terminal, on a machine that has only these programs. */
const setUp = async (userId: number, programs: Record<string, string>) => {
  const PATH = await mkdtemp(join(tmpdir(), "tackwall-path-"));
  onTestFinished(() => rm(PATH, { recursive: true }));
  for (const [name, script] of Object.entries(programs)) {
    await writeFile(join(PATH, name), script.replace("$PATH", PATH), { mode: 0o755 });
  }
  const script = `process.getuid = () => ${userId};
    import("#dev/setup/programs").then(({ ensurePrograms }) => ensurePrograms(["ffmpeg"]));`;
  return execa({ env: { PATH }, reject: false })`${process.execPath} --import tsx --eval ${script}`;
};

test.each([
  ["apt-get", 0, "install --yes --no-install-recommends ffmpeg"],
  ["brew", 501, "install ffmpeg"],
])("%s installs a missing program, after saying so", async (manager, userId, args) => {
  const { exitCode, stderr } = await setUp(userId, { [manager]: INSTALLER });
  expect(stderr).toMatch(new RegExp(`^Missing: ffmpeg.*${manager} ${args}.*ran ${args}$`, "s"));
  expect(exitCode).toBe(0);
});

test("sudo never runs unasked, and the exact command is printed instead", async () => {
  const { exitCode, stderr } = await setUp(1000, { "apt-get": INSTALLER, sudo: INSTALLER });
  expect(stderr).not.toContain("ran ");
  expect(stderr).toContain("then try again:\n  sudo apt-get update && sudo apt-get install");
  expect(exitCode).toBe(1);
});

test("an install that fails ends with the command to run", async () => {
  const { exitCode, stderr } = await setUp(0, { "apt-get": FAILING });
  expect(stderr).toMatch(/apt-get install --yes --no-install-recommends ffmpeg$/);
  expect(exitCode).toBe(1);
});
