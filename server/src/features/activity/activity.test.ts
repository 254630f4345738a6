import { beforeEach, expect, test } from "vitest";
import type { ShotRow } from "#server/db/models/shot";
import { about, addShot, changeStanding, idsOf, listIds } from "#test/support/community";
import type { TestMember } from "#test/support/people";
import { useTestSite } from "#test/support/site";

const site = useTestSite();

let ana: TestMember;
let ben: TestMember;
let shot: ShotRow;
beforeEach(async () => {
  [ana, ben] = [await site.member(), await site.member()];
  shot = await addShot(site, ana, { title: "Tide" });
});

const saveToNewBucket = async (member, name) => {
  const bucket = await member.call("createBucket", { body: { name } });
  await member.call("addToBucket", { params: { id: bucket.id, shotId: shot.id } });
  return bucket;
};

const doEverything = async (member) => {
  await member.call("likeShot", about(shot));
  await member.request("followUser", about(ana));
  return saveToNewBucket(member, "Blue");
};

test("a like, a follow and a save each make one event, which undoing removes", async () => {
  const bucket = await doEverything(ben);
  await ben.call("likeShot", about(shot));
  await ben.call("followUser", about(ana));

  expect(await ana.call("listActivity")).toMatchObject({
    unreadCount: 3,
    items: [
      { type: "bucket_add", shot: { title: "Tide" }, bucket: { name: "Blue" } },
      { type: "follow", actor: { username: ben.username }, shot: null, bucket: null },
      { type: "like", shotId: shot.id, read: false },
    ],
  });

  await ben.call("unlikeShot", about(shot));
  await ben.call("unfollowUser", about(ana));
  await ben.call("removeFromBucket", { params: { id: bucket.id, shotId: shot.id } });
  expect(await ana.call("listActivity")).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
});

test("one's own like and save count, but make no event", async () => {
  await doEverything(ana);
  expect(await ana.call("getShot", about(shot))).toMatchObject({ likesCount: 1, bucketsCount: 1 });
  expect(await listIds(ana, "listActivity")).toEqual([]);
});

test("saves to several buckets are one event, which lasts while any of them holds the shot", async () => {
  const first = await saveToNewBucket(ben, "First");
  const second = await saveToNewBucket(ben, "Second");
  expect((await ana.call("listActivity")).items).toMatchObject([{ bucketId: first.id }]);
  await ben.call("deleteBucket", about(first));
  expect((await ana.call("listActivity")).items).toMatchObject([{ bucketId: second.id }]);
  await ben.call("deleteBucket", about(second));
  expect(await listIds(ana, "listActivity")).toEqual([]);
});

test("only the events named, and only one's own, are marked as read", async () => {
  await doEverything(ben);
  const ids = await listIds(ana, "listActivity", { query: { limit: 2 } });

  await ben.call("markActivityRead", { body: { ids } });
  expect(await ana.call("markActivityRead", { body: { ids: ids.slice(0, 2) } })).toEqual({
    unreadCount: 1,
  });
  const { items } = await ana.call("listActivity");
  expect(idsOf(items.filter((event) => !event.read))).toEqual([ids[2]]);
});

test("a hidden member's events are neither listed nor counted", async () => {
  await doEverything(ben);
  await changeStanding(site, ben, "suspended");
  expect(await listIds(ana, "listActivity")).toEqual([]);
  expect(await ana.call("countUnread")).toEqual({ unreadCount: 0 });
});
