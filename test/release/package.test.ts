import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import { glob } from "tinyglobby";
import { beforeAll, expect, inject, onTestFinished, test } from "vitest";
import { inRepository } from "#scripts/paths";
import { createClient } from "#test/support/client";
import { listIds } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import { signUp } from "#test/support/people";
import { download, publishFile } from "#test/support/publishing";
import { createDeployment } from "./deployment";

/** Words of dev/ that bundling and minifying would keep, each with the file that has them. */
const DEV_WORDS = {
  "Test notification": "dev/app/local-push.ts",
  "@demo.example": "dev/demo/members.ts",
  "/mail.json": "dev/mail/routes.ts",
  "@electric-sql/pglite": "dev/embedded-database.ts",
};

let installed: string;
let tackwall: string;

beforeAll(async () => {
  const home = await mkdtemp(join(tmpdir(), "tackwall-installed-"));
  await execa({
    cwd: home,
  })`npm install --global --prefix ${home} --prefer-offline --no-audit ${inject("tarball")}`;
  installed = join(home, "lib/node_modules/tackwall");
  tackwall = join(home, "bin/tackwall");
  return () => rm(home, { recursive: true });
});

test("the package holds the built server and web app, and nothing from dev/", async () => {
  const files = await glob("**", { cwd: installed, dot: true, ignore: "node_modules/**" });
  expect(files).toEqual(expect.arrayContaining(["dist/tackwall.js", "dist/web/index.html"]));
  expect(files.filter((file) => !/^dist\/|^package\.json$|^LICEN[CS]E|\.md$/.test(file))).toEqual(
    [],
  );

  const server = await readFile(join(installed, "dist/tackwall.js"), "utf8");
  const sourceFolders = server.match(/(?<=^\/\/ )[^/\s]+(?=\/\S+\.\w+$)/gm);
  expect(new Set(sourceFolders)).toEqual(new Set(["contract", "server"]));

  const scripts = files.filter((file) => /^dist\/.*\.(js|html)$/.test(file));
  for (const [words, source] of Object.entries(DEV_WORDS)) {
    expect(await readFile(inRepository(source), "utf8")).toContain(words);
    for (const file of scripts) {
      const hasWords = (await readFile(join(installed, file))).includes(words);
      expect(hasWords, `"${words}" in ${file}`).toBe(false);
    }
  }
});

test("without settings, the installed command names each that is missing", async () => {
  const env = { PATH: process.env.PATH };
  const { exitCode, stderr } = await execa(tackwall, ["serve"], {
    env,
    extendEnv: false,
    reject: false,
  });
  expect(exitCode).toBe(1);
  for (const name of [
    "SITE_URL",
    "DATABASE_URL",
    "SMTP_URL",
    "MAIL_FROM",
    "AUTH_SECRET",
    "MEDIA_DIR",
  ]) {
    expect(stderr).toContain(name);
  }
});

test("the installed command serves sign-in, publishing and browsing, then stops cleanly", async () => {
  const site = await createDeployment(tackwall);
  onTestFinished(site.close);
  const server = await site.serve();

  const ana = await signUp(site);
  const shot = await publishFile(ana, mediaCase("plain.png"));
  const recent = () => listIds(createClient(site.url), "listFeed", { query: { feed: "recent" } });
  await expect.poll(recent).toEqual([shot.id]);
  expect((await download(shot.media.thumbUrl)).length).toBeGreaterThan(0);

  const html = String(await download(`${site.url}/${ana.username}`));
  const links = html.match(/\/(?:_expo|fonts|previews)\/[^"')\s]+/g) ?? [];
  expect(links).toContainEqual(expect.stringMatching(/\.js$/));
  for (const link of links) expect((await download(site.url + link)).length).toBeGreaterThan(0);
  expect((await fetch(`${site.url}/dev/mail.json`)).status).toBe(404);

  expect(await server.stop("SIGTERM")).toBe(0);
});
