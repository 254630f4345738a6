import { MEGABYTE } from "@tackwall/contract/limits";
import { MEDIA_PROBLEMS } from "@tackwall/contract/media-rules";
import { beforeEach, describe, expect, test } from "vitest";
import { about, addShot } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import type { TestMember } from "#test/support/people";
import {
  filesOf,
  publishFile,
  sendFile,
  settled,
  shotBody,
  submitFile,
  uploadFile,
} from "#test/support/publishing";
import { useTestSite } from "#test/support/site";
import { sweepUploadsJob } from "./removal";

const GOOD = mediaCase("exactly-400x300.png");
const BROKEN = mediaCase("truncated.jpg");
const DECLARED = { mime: "image/png", sizeBytes: GOOD.length };

const site = useTestSite({ env: { LIMIT_UPLOADS_PER_DAY: "5" } });
let ana: TestMember;
beforeEach(async () => {
  ana = await site.member();
});

const fiveTimes = (action) => Promise.all(Array.from({ length: 5 }, action));
const expectNoFiles = (mediaId) => expect.poll(() => filesOf(site, mediaId)).toEqual([]);
const create = (member, mediaId) => member.request("createShot", { body: shotBody(mediaId) });
const discard = (member, id) => member.request("discardMedia", { params: { id } });
const retry = (member, { id }, mediaId) =>
  member.request("retryShot", { params: { id }, body: { mediaId } });

test("a shot is published with its details, and counted", async () => {
  const details = {
    title: "Onboarding",
    description: "Three steps",
    tags: ["ios"],
    altText: "A phone",
  };
  const { id } = await publishFile(ana, GOOD, details);
  expect(await site.visitor.call("getShot", { params: { id } })).toMatchObject(details);
  expect(await ana.call("getMe")).toMatchObject({ shotsCount: 1 });
});

test("publishing one upload again and again, at once or later, gives one shot", async () => {
  const body = shotBody(await uploadFile(ana, GOOD));
  const shots = await fiveTimes(() => ana.call("createShot", { body }));
  await settled(ana, shots[0]);
  shots.push(await ana.call("createShot", { body }));
  expect(new Set(shots.map(({ id }) => id)).size).toBe(1);
  expect(await ana.call("getMe")).toMatchObject({ shotsCount: 1 });
  expect(await filesOf(site, body.mediaId)).toHaveLength(3);
});

test.each([
  ["image/png", 10 * MEGABYTE, "shot", "Images must be 10 MB or smaller"],
  ["image/gif", 10 * MEGABYTE, "shot", "GIFs must be 10 MB or smaller"],
  ["video/mp4", 50 * MEGABYTE, "shot", "Videos must be 50 MB or smaller"],
  [
    "application/octet-stream",
    50 * MEGABYTE,
    "shot",
    "Images must be 10 MB or smaller. GIFs must be 10 MB or smaller. Videos must be 50 MB or smaller",
  ],
  ["video/mp4", 10 * MEGABYTE, "avatar", "Images must be 10 MB or smaller"],
])(
  "%s of over %i bytes for a %s is refused before it is sent",
  async (mime, most, purpose, message) => {
    await ana.call("createMedia", { body: { mime, sizeBytes: most, purpose } });
    const refusal = await ana.request("createMedia", {
      body: { mime, sizeBytes: most + 1, purpose },
    });
    expect(refusal).toMatchObject({ status: 413, error: { message } });
  },
);

test("uploads are limited by the day", async () => {
  await fiveTimes(() => ana.call("createMedia", { body: DECLARED }));
  const { status, error, headers } = await ana.request("createMedia", { body: DECLARED });
  expect([status, headers.has("Retry-After")]).toEqual([429, true]);
  expect(error.message).toContain("5 uploads a day");
});

test("nobody else can use an upload, or see or retry its shot", async () => {
  const ben = await site.member();
  const [mediaId, failed, published] = [
    await uploadFile(ana, GOOD),
    await submitFile(ana, BROKEN),
    await publishFile(ana, GOOD),
  ];
  const attempts = [
    await create(ben, mediaId),
    await discard(ben, mediaId),
    await ben.request("setAvatar", { body: { mediaId } }),
    await retry(ben, await submitFile(ben, BROKEN), mediaId),
    await ben.request("getShot", { params: { id: failed.id } }),
    await retry(ben, failed),
    await retry(ben, published),
  ];
  expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404, 403]);
});

describe("a failed shot", () => {
  test("is listed for its owner with the reason, and fails again on the same file", async () => {
    const shot = await submitFile(ana, BROKEN);
    expect((await retry(ana, shot)).status).toBe(200);
    await settled(ana, shot);
    expect((await ana.call("listUnpublishedShots")).items).toMatchObject([
      { id: shot.id, status: "failed", failureReason: MEDIA_PROBLEMS.damaged },
    ]);
  });

  test("takes a new file once, however often the retry is sent", async () => {
    const shot = await submitFile(ana, BROKEN);
    const mediaId = await uploadFile(ana, GOOD);
    const replies = await fiveTimes(() => retry(ana, shot, mediaId));
    expect(await settled(ana, shot)).toMatchObject({
      status: "published",
      mediaId,
      failureReason: null,
    });
    replies.push(await retry(ana, shot, mediaId), await retry(ana, shot));
    expect(new Set(replies.map(({ body }) => body.id))).toEqual(new Set([shot.id]));
    expect(await ana.call("getMe")).toMatchObject({ shotsCount: 1 });
    await expectNoFiles(shot.mediaId);
  });

  test("can't take another shot's file, and a published shot can't take a new one", async () => {
    const published = await publishFile(ana, GOOD);
    const spare = await uploadFile(ana, GOOD);
    expect((await retry(ana, await submitFile(ana, BROKEN), published.mediaId)).status).toBe(409);
    expect((await retry(ana, published, spare)).status).toBe(409);
    expect((await create(ana, spare)).status).toBe(201);
  });
});

describe("discarding", () => {
  test("removes an upload", async () => {
    const mediaId = await uploadFile(ana, GOOD);
    expect((await discard(ana, mediaId)).status).toBe(204);
    expect((await create(ana, mediaId)).status).toBe(404);
    await expectNoFiles(mediaId);
  });

  test("removes its unpublished shot for good", async () => {
    const { mediaId } = await submitFile(ana, BROKEN);
    expect((await discard(ana, mediaId)).status).toBe(204);
    expect((await create(ana, mediaId)).status).toBe(404);
    expect((await ana.call("listUnpublishedShots")).items).toEqual([]);
    await expectNoFiles(mediaId);
  });

  test("is too late once the shot is published", async () => {
    const shot = await publishFile(ana, GOOD);
    expect((await discard(ana, shot.mediaId)).status).toBe(409);
    expect((await settled(ana, shot)).status).toBe("published");
  });
});

test("abandoned uploads expire and are swept, and nothing else is", async () => {
  const unsent = await ana.call("createMedia", { body: DECLARED });
  const abandoned = await uploadFile(ana, GOOD);
  const kept = [(await publishFile(ana, GOOD)).mediaId, (await submitFile(ana, BROKEN)).mediaId];
  await site.context.db.query(
    "UPDATE media_assets SET created_at = now() - interval '2 days' WHERE owner_id = $1",
    [ana.id],
  );
  kept.push(await uploadFile(ana, GOOD));
  expect((await sendFile(unsent.upload, GOOD)).status).toBe(404);
  expect((await create(ana, unsent.id)).status).toBe(404);

  await sweepUploadsJob.run(site.context, {});
  await expectNoFiles(abandoned);
  expect((await create(ana, abandoned)).status).toBe(404);
  for (const mediaId of kept) expect(await filesOf(site, mediaId)).not.toEqual([]);
});

test("a deleted account leaves no files", async () => {
  const avatar = await uploadFile(ana, GOOD, { purpose: "avatar" });
  await ana.call("setAvatar", { body: { mediaId: avatar } });
  const shots = [await publishFile(ana, GOOD), await submitFile(ana, BROKEN)];
  const unused = await uploadFile(ana, GOOD);
  await ana.call("deleteMe", { body: { confirm: ana.username } });
  for (const mediaId of [avatar, unused, ...shots.map((shot) => shot.mediaId)])
    await expectNoFiles(mediaId);
});

test("asking with `wait` is answered when the shot settles", async () => {
  const shot = await addShot(site, ana, { status: "processing", publishedAt: null });
  const reply = ana.call("getShot", about(shot, { query: { wait: "true" } }));
  expect(await ana.call("getShot", about(shot))).toMatchObject({ status: "processing" });

  await shot.update({ status: "published", publishedAt: new Date() });
  await site.context.db.signal("member", ana.id);
  expect(await reply).toMatchObject({ status: "published" });
});

test("publishing or retrying with `wait` is answered with the outcome", async () => {
  const query = { wait: "true" };
  const body = shotBody(await uploadFile(ana, BROKEN));
  const shot = await ana.call("createShot", { query, body });
  expect(shot).toMatchObject({ status: "failed", failureReason: MEDIA_PROBLEMS.damaged });

  const mediaId = await uploadFile(ana, GOOD);
  const retried = await ana.call("retryShot", about(shot, { query, body: { mediaId } }));
  expect(retried).toMatchObject({ id: shot.id, status: "published" });
});

test("a wait that runs out gives the shot as it is, and holds nothing up meanwhile", async () => {
  const shot = await addShot(site, ana, { status: "processing", publishedAt: null });
  const reply = ana.call("retryShot", about(shot, { query: { wait: "true" }, body: {} }));
  await ana.call("updateShot", about(shot, { body: { title: "Second thoughts" } }));
  expect(await reply).toMatchObject({ status: "processing", title: "Second thoughts" });
});
