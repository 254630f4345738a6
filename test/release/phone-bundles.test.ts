import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import { glob } from "tinyglobby";
import { beforeAll, expect, test } from "vitest";
import { expoOptions } from "#scripts/expo";

const HERMES_MAGIC = "c61fbc03c103191f";
// React Native ships no Hermes compiler for Linux on Arm.
const hasCompiler = process.platform !== "linux" || process.arch === "x64";

let output: string;

beforeAll(async () => {
  output = await mkdtemp(join(tmpdir(), "tackwall-bundles-"));
  const options = expoOptions({ EXPO_PUBLIC_SITE_URL: "https://tackwall.example" });
  const flags = ["--source-maps", ...(hasCompiler ? [] : ["--no-bytecode"])];
  await execa(options)`expo export -p ios -p android ${flags} --output-dir ${output}`;
  return () => rm(output, { recursive: true });
});

test.each(["ios", "android"])(
  "the %s app compiles for Hermes, with nothing from dev/",
  async (platform) => {
    const [bundle] = await glob(`**/${platform}/*.{hbc,js}`, { cwd: output, absolute: true });
    const bytecode = await readFile(bundle);
    if (hasCompiler) expect(bytecode.toString("hex", 0, 8)).toBe(HERMES_MAGIC);
    console.log(`The ${platform} bundle is ${Math.round(bytecode.length / 1000)} kB.`);

    const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundle}.map`, "utf8"));
    const ours = sources.filter((source) => !source.includes("node_modules/"));
    expect(ours).toContainEqual(expect.stringContaining("lib/push/installed-gateway"));
    expect(ours.filter((source) => /(?:^|\/)(?:dev|test|testing)\/|\.test\./.test(source))).toEqual(
      [],
    );
  },
);
