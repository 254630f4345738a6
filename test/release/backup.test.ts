import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { inRepository } from "#scripts/paths";
import { createClient } from "#test/support/client";
import { about, listIds, WRONG_COUNTS } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import { signIn } from "#test/support/people";
import { download, publishFile } from "#test/support/publishing";
import { createDeployment, type Deployment, TACKWALL } from "./deployment";
import { copyBackup, followManual } from "./manual";
import { ANA, fillSampleSite } from "./sample-site";

const RELEASES = inRepository("test/fixtures/releases");

const newMachine = async () => {
  const site = await createDeployment();
  onTestFinished(site.close);
  return site;
};

const restoreFrom = async (backup: string) => {
  const site = await newMachine();
  await copyBackup(backup, site.folder);
  await followManual(site, "Restore");
  return site;
};

const everyRowOf = async (site: Deployment) => {
  const tables = await site.query<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const selects = tables.map(
    ({ tablename }) => `SELECT '${tablename}' || row::text AS row FROM "${tablename}" AS row`,
  );
  return site.query(`${selects.join(" UNION ALL ")} ORDER BY 1`);
};

const expectSampleSiteWorks = async (site: Deployment) => {
  const ana = await signIn(site, ANA);
  const me = await ana.call("getMe");
  expect(me).toMatchObject({ displayName: "Ana Conceição 🎨", shotsCount: 3, followersCount: 1 });

  const ids = await listIds(ana, "listUserShots", about(ana));
  const shots = await Promise.all(ids.map((id) => ana.call("getShot", about({ id }))));
  expect(shots).toMatchObject([
    { title: "Poster", isFeatured: true, likesCount: 1, viewsCount: 1, bucketsCount: 1 },
    { title: "Reel", media: { kind: "video" } },
    { title: "Loop", media: { kind: "gif" } },
  ]);
  for (const url of [me.avatarUrl, ...shots.flatMap(({ media }) => [media.thumbUrl, media.url])]) {
    expect((await download(String(url))).length).toBeGreaterThan(0);
  }

  const itemsOf = async (...call: Parameters<typeof ana.call>) => (await ana.call(...call)).items;
  expect(await itemsOf("search", { query: { q: "jazz" } })).toMatchObject([{ title: "Poster" }]);
  expect(await itemsOf("listFeed")).toHaveLength(3);
  expect(await itemsOf("listActivity")).toHaveLength(3);
  expect(await itemsOf("listUnpublishedShots")).toMatchObject([{ status: "failed" }]);
  expect(await itemsOf("listEnquiries")).toMatchObject([{ message: "Are you free in May?" }]);
  expect(await itemsOf("listBlocks")).toMatchObject([{ username: "cal" }]);

  await publishFile(ana, mediaCase("plain.jpg"));
  expect(await site.query(WRONG_COUNTS)).toEqual([]);
};

test("a backup, restored on another machine as the manual says, brings everything back", async () => {
  const original = await newMachine();
  await original.serve();
  const { refreshToken } = await fillSampleSite(original);
  await followManual(original, "Back up");

  const restored = await restoreFrom(original.folder);
  expect(await everyRowOf(restored)).toEqual(await everyRowOf(original));
  expect(await restored.run("diff", "-r", original.mediaDir, restored.mediaDir)).toBe("");

  await restored.serve({ AUTH_SECRET: original.env.AUTH_SECRET });
  await expectSampleSiteWorks(restored);
  const renewal = createClient(restored.url).request("refreshTokens", { body: { refreshToken } });
  expect((await renewal).status).toBe(200);
});

test.each(readdirSync(RELEASES))("a backup of release %s migrates and opens", async (version) => {
  const site = await restoreFrom(join(RELEASES, version));
  expect(await site.run(TACKWALL, "migrate")).toContain("up to date");
  await site.serve();
  await expectSampleSiteWorks(site);
});
