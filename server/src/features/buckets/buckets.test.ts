import { beforeAll, expect, test } from "vitest";
import { useClock } from "#test/support/clock";
import { about, addManyShots, addShot, idsOf, listIds } from "#test/support/community";
import type { TestMember } from "#test/support/people";
import { useTestSite } from "#test/support/site";

const site = useTestSite();
const clock = useClock();

const item = (bucket, shot) => ({ params: { id: bucket.id, shotId: shot.id } });
const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

let ana: TestMember;
beforeAll(async () => {
  ana = await site.member();
});

test("saving can be repeated, ticks the bucket and is undone by removing", async () => {
  const ben = await site.member();
  const shot = await addShot(site, ana);
  const logos = await ben.call("createBucket", { body: { name: " Logos " } });
  clock.advance(1);
  await ben.call("createBucket", { body: { name: "Type" } });
  const sheet = async () => (await ben.call("listMyBuckets", { query: { shotId: shot.id } })).items;

  for (const [name, hasShot] of [
    ["addToBucket", true],
    ["removeFromBucket", false],
  ]) {
    await ben.call(name, item(logos, shot));
    await ben.call(name, item(logos, shot));
    expect(await sheet()).toMatchObject([
      { name: "Type", hasShot: false },
      { name: "Logos", hasShot, shotsCount: Number(hasShot) },
    ]);
  }
  expect(
    await listIds(site.visitor, "listUserBuckets", about(ben, { query: { limit: 1 } })),
  ).toEqual(idsOf(await sheet()));
});

test("a bucket is public, lists its latest addition first and is covered by its latest three", async () => {
  const bucket = await ana.call("createBucket", { body: { name: "Best" } });
  const shots = await Promise.all([1, 2, 3, 4].map(() => addShot(site, ana)));
  for (const shot of shots.toReversed()) {
    clock.advance(1);
    await ana.call("addToBucket", item(bucket, shot));
  }

  expect(
    await listIds(site.visitor, "listBucketShots", about(bucket, { query: { limit: 3 } })),
  ).toEqual(idsOf(shots));
  const { covers } = await site.visitor.call("getBucket", about(bucket));
  expect(covers).toMatchObject(
    shots.slice(0, 3).map(({ mediaId }) => ({ thumbUrl: expect.stringContaining(mediaId) })),
  );
});

test("only its owner can change a bucket, and a deleted one is a 404", async () => {
  const ben = await site.member();
  const shot = await addShot(site, ana);
  const bucket = await ben.call("createBucket", { body: { name: "Old", description: "Kept" } });
  await ben.call("addToBucket", item(bucket, shot));
  const changes = ["updateBucket", "deleteBucket", "addToBucket", "removeFromBucket"];

  for (const name of changes)
    expect((await ana.request(name, item(bucket, shot))).status).toBe(403);
  const renamed = await ben.call("updateBucket", about(bucket, { body: { name: "New" } }));
  expect(renamed).toMatchObject({ name: "New", description: "Kept", shotsCount: 1 });

  expect(await ben.call("deleteBucket", about(bucket))).toEqual(renamed);
  expect((await ana.call("getShot", about(shot))).bucketsCount).toBe(0);
  for (const name of [...changes, "getBucket", "listBucketShots"]) {
    expect((await ben.request(name, item(bucket, shot))).status).toBe(404);
  }
});

test("racing requests can't make a 101st bucket", async () => {
  const ben = await site.member();
  await site.context.models.Bucket.bulkCreate(
    Array.from({ length: 98 }, () => ({ ownerId: ben.id, name: "Old" })),
  );
  const create = () => ben.request("createBucket", { body: { name: "New" } });

  expect(await statusesOf(Array.from({ length: 5 }, create))).toEqual([201, 201, 422, 422, 422]);
  expect((await create()).error).toEqual({
    code: "limit_reached",
    message: "You can have at most 100 buckets",
  });
  expect((await ben.call("listMyBuckets")).items).toHaveLength(100);
});

test("racing requests can't add a 1,001st shot", async () => {
  const bucket = await ana.call("createBucket", { body: { name: "Full" } });
  const shotIds = await addManyShots(site, ana, 998);
  await site.context.models.BucketItem.bulkCreate(
    shotIds.map((shotId) => ({ bucketId: bucket.id, shotId })),
  );
  const shots = await Promise.all([1, 2, 3, 4, 5].map(() => addShot(site, ana)));
  const add = (shot) => ana.request("addToBucket", item(bucket, shot));

  expect(await statusesOf(shots.map(add))).toEqual([204, 204, 422, 422, 422]);
  expect((await ana.call("getBucket", about(bucket))).shotsCount).toBe(1000);
  expect((await add({ id: shotIds[0] })).status).toBe(204);
});
