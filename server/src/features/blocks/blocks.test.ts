import type { Bucket } from "@tackwall/contract/schemas/bucket";
import { beforeAll, expect, test } from "vitest";
import type { ShotRow } from "#server/db/models/shot";
import { about, addShot, listIds } from "#test/support/community";
import type { TestMember } from "#test/support/people";
import { useTestSite } from "#test/support/site";

const site = useTestSite();

const save = (member, bucket, shot) =>
  member.request("addToBucket", { params: { id: bucket.id, shotId: shot.id } });

let ana: TestMember;
let pest: TestMember;
let anasShot: ShotRow;
let pestsShot: ShotRow;
let anasBucket: Bucket;
let pestsBucket: Bucket;

beforeAll(async () => {
  [ana, pest] = [await site.member(), await site.member({ displayName: "Pest" })];
  [anasShot, pestsShot] = [
    await addShot(site, ana),
    await addShot(site, pest, { title: "Pestle" }),
  ];
  anasBucket = await ana.call("createBucket", { body: { name: "Mine" } });
  pestsBucket = await pest.call("createBucket", { body: { name: "Theirs" } });
  await save(ana, anasBucket, pestsShot);
  await ana.call("followUser", about(pest));
  await pest.call("followUser", about(ana));
  await pest.call("likeShot", about(await addShot(site, ana)));
  await ana.call("blockUser", about(pest));
  await ana.call("blockUser", about(pest));
});

test("a block ends follows both ways, and isn't shown to the blocked", async () => {
  const noTies = { followersCount: 0, followingCount: 0, followedByMe: false, followsMe: false };
  expect(await ana.call("getUser", about(pest))).toMatchObject({ ...noTies, blockedByMe: true });
  expect(await pest.call("getUser", about(ana))).toMatchObject({ ...noTies, blockedByMe: false });
  expect(await listIds(ana, "listBlocks")).toEqual([pest.id]);
  expect(await listIds(pest, "listBlocks")).toEqual([]);
});

test("it stops follows, likes and saves", async () => {
  for (const refused of [
    await pest.request("followUser", about(ana)),
    await pest.request("likeShot", about(anasShot)),
    await save(pest, pestsBucket, anasShot),
    await ana.request("followUser", about(pest)),
  ]) {
    expect(refused).toMatchObject({ status: 403, error: { code: "blocked" } });
  }
  expect(await ana.call("getShot", about(anasShot))).toMatchObject({
    likesCount: 0,
    bucketsCount: 0,
  });
});

test("it hides their work and their doings from the blocker alone", async () => {
  const lists = [
    ["listUserShots", about(pest)],
    ["listUserBuckets", about(pest)],
    ["listBucketShots", about(anasBucket)],
    ["search", { query: { q: "pest" } }],
  ];
  for (const [name, input] of lists) {
    expect(await listIds(ana, name, input)).toEqual([]);
    expect(await listIds(site.visitor, name, input)).toHaveLength(1);
  }
  expect((await ana.call("search", { query: { q: "pest" } })).designers).toEqual([]);
  expect((await ana.call("getBucket", about(anasBucket))).covers).toEqual([]);
  expect(await ana.call("listActivity")).toMatchObject({ items: [], unreadCount: 0 });
  expect((await ana.request("getShot", about(pestsShot))).status).toBe(404);
});

test("unblocking undoes it, and nobody blocks themself", async () => {
  const ben = await site.member();
  await ana.call("blockUser", about(ben));
  await ana.call("unblockUser", about(ben));
  expect((await ben.request("followUser", about(ana))).status).toBe(204);
  expect((await ben.request("blockUser", about(ben))).status).toBe(422);
});
