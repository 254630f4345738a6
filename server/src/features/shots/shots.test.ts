import { beforeAll, expect, test } from "vitest";
import { about, addShot, changeStanding, idsOf, listIds } from "#test/support/community";
import type { TestMember } from "#test/support/people";
import { useTestSite } from "#test/support/site";

const site = useTestSite();

let ana: TestMember;
let ben: TestMember;
beforeAll(async () => {
  [ana, ben] = [await site.member(), await site.member()];
});

const UNAVAILABLE = { status: 404, error: { message: "This shot is unavailable" } };

test("a shot shows each viewer their own like, save and follow", async () => {
  const shot = await addShot(site, ana, { title: "Tide", tags: ["sea", 'a "quoted", tag'] });
  const bucket = await ben.call("createBucket", { body: { name: "Blue" } });
  await ben.call("addToBucket", { params: { id: bucket.id, shotId: shot.id } });
  await ben.call("likeShot", about(shot));
  await ben.call("followUser", about(ana));

  for (const [client, isMine] of [
    [ben, true],
    [ana, false],
    [site.visitor, false],
  ]) {
    expect(await client.call("getShot", about(shot))).toMatchObject({
      title: "Tide",
      tags: ["sea", 'a "quoted", tag'],
      likesCount: 1,
      bucketsCount: 1,
      likedByMe: isMine,
      savedByMe: isMine,
      owner: { id: ana.id, followedByMe: isMine },
      media: { url: `${site.url}/media/${shot.mediaId}/full.png` },
    });
  }
});

test("only its owner sees an unpublished shot", async () => {
  const failed = await addShot(site, ana, {
    status: "failed",
    publishedAt: null,
    failureReason: "Too small",
  });
  const processing = await addShot(site, ana, {
    status: "processing",
    publishedAt: null,
    createdAt: new Date(0),
  });

  expect(await ana.call("getShot", about(failed))).toMatchObject({
    failureReason: "Too small",
    media: { url: null },
  });
  expect(await listIds(ana, "listUnpublishedShots", { query: { limit: 1 } })).toEqual(
    idsOf([failed, processing]),
  );
  expect(await listIds(ben, "listUnpublishedShots")).toEqual([]);
  expect(await site.visitor.request("getShot", about(processing))).toMatchObject(UNAVAILABLE);
  for (const name of ["getShot", "updateShot", "deleteShot", "likeShot", "viewShot"]) {
    expect(await ben.request(name, about(processing))).toMatchObject(UNAVAILABLE);
  }
});

test("an edit changes only what it names, and only the owner can make one", async () => {
  const shot = await addShot(site, ana, { description: "Kept" });
  const body = { title: "  Harbour ", tags: ["#Sea, sea", "Boats"], altText: "Two boats" };

  expect((await ben.request("updateShot", about(shot, { body }))).status).toBe(403);
  expect((await ben.request("deleteShot", about(shot))).status).toBe(403);
  expect(await ana.call("updateShot", about(shot, { body }))).toMatchObject({
    title: "Harbour",
    tags: ["sea", "boats"],
    altText: "Two boats",
    description: "Kept",
  });
});

test("a deleted shot leaves every bucket and inbox, and is a 404 for everyone", async () => {
  const owner = await site.member();
  const shot = await addShot(site, owner);
  const bucket = await ben.call("createBucket", { body: { name: "Gone" } });
  await ben.call("addToBucket", { params: { id: bucket.id, shotId: shot.id } });
  await ben.call("likeShot", about(shot));

  await owner.call("deleteShot", about(shot));

  expect(await ben.call("getBucket", about(bucket))).toMatchObject({ shotsCount: 0, covers: [] });
  expect(await owner.call("listActivity")).toMatchObject({ items: [], unreadCount: 0 });
  expect(await owner.call("getMe")).toMatchObject({ shotsCount: 0, categories: [] });
  for (const name of [
    "getShot",
    "updateShot",
    "deleteShot",
    "likeShot",
    "unlikeShot",
    "viewShot",
  ]) {
    expect(await owner.request(name, about(shot))).toMatchObject(UNAVAILABLE);
    expect(await ben.request(name, about(shot))).toMatchObject(UNAVAILABLE);
  }
});

test("the row of a deleted shot keeps none of its words", async () => {
  const words = { title: "secret", description: "secret", altText: "secret", tags: ["secret"] };
  const shot = await addShot(site, ana, words);
  await ana.call("deleteShot", about(shot));
  expect(JSON.stringify(await shot.reload())).not.toContain("secret");
});

test("a suspended member's shot is unavailable until they are restored", async () => {
  const owner = await site.member();
  const shot = await addShot(site, owner);
  await changeStanding(site, owner, "suspended");
  expect(await ben.request("getShot", about(shot))).toMatchObject(UNAVAILABLE);
  expect(await ben.request("likeShot", about(shot))).toMatchObject(UNAVAILABLE);
  await changeStanding(site, owner, "active");
  expect((await ben.request("getShot", about(shot))).status).toBe(200);
});
