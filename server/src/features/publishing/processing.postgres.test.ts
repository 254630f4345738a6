import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { StorageError } from "#server/storage/storage";
import { mediaCase } from "#test/support/media-case";
import type { TestMember } from "#test/support/people";
import {
  download,
  filesOf,
  publishFile,
  settled,
  shotBody,
  uploadFile,
} from "#test/support/publishing";
import { useTestSite } from "#test/support/site";
import { PROCESSING_JOBS } from "./processing";

const PICTURE = mediaCase("exactly-400x300.png");

const site = useTestSite();
let ana: TestMember;
beforeEach(async () => {
  ana = await site.member();
});
afterEach(() => vi.restoreAllMocks());

/** Starts shots, and holds each attempt to process them at the point of saving its files. */
const startHeld = async (...files) => {
  const mediaIds = await Promise.all(files.map((file) => uploadFile(ana, file)));
  const { write } = site.context.storage;
  const writes = [];
  let open = () => {};
  const gate = new Promise((resolve) => {
    open = resolve;
  });
  vi.spyOn(site.context.storage, "write").mockImplementation((key, content) => {
    if (!mediaIds.some((id) => key.includes(id))) return write(key, content);
    writes.push(gate.then(() => write(key, content)));
    return writes.at(-1);
  });
  const shots = await Promise.all(
    mediaIds.map((id) => ana.call("createShot", { body: shotBody(id) })),
  );
  await expect.poll(() => writes.length).toBeGreaterThan(0);
  const release = () => {
    open();
    return Promise.all(writes);
  };
  return { shots, shot: shots[0], writes, release };
};

test("a picture doesn't wait behind videos, even ones declared as pictures", async () => {
  const { shots, release } = await startHeld(
    ...Array(2).fill(mediaCase("audio-gps-moov-last.mp4")),
  );
  await publishFile(ana, PICTURE);
  const waiting = { status: "processing", media: { kind: "video" } };
  expect((await ana.call("listUnpublishedShots")).items).toMatchObject([waiting, waiting]);
  await release();
  for (const shot of shots) expect((await settled(ana, shot)).status).toBe("published");
});

test("a shot that is cancelled while it is processed stays gone, and leaves no files", async () => {
  const { shot, writes, release } = await startHeld(PICTURE);
  await expect.poll(() => writes.length).toBe(2);
  await ana.call("discardMedia", { params: { id: shot.mediaId } });
  await expect.poll(() => filesOf(site, shot.mediaId)).toEqual([]);
  await release();
  await expect.poll(() => filesOf(site, shot.mediaId)).toEqual([]);
  expect((await ana.request("getShot", { params: { id: shot.id } })).status).toBe(404);
  expect(await ana.call("getMe")).toMatchObject({ shotsCount: 0 });
});

test("a job that runs twice at once publishes one set of files", async () => {
  const { shot, writes, release } = await startHeld(PICTURE);
  const rerun = PROCESSING_JOBS.image.run(site.context, shot);
  await expect.poll(() => writes.length).toBe(4);
  await Promise.all([release(), rerun]);
  const { media } = await settled(ana, shot);
  await expect.poll(() => filesOf(site, shot.mediaId)).toHaveLength(3);
  expect(await download(media.url)).toEqual(PICTURE);
  expect(await ana.call("getMe")).toMatchObject({ shotsCount: 1 });
});

test("a storage outage during processing only delays the shot", async () => {
  const body = shotBody(await uploadFile(ana, PICTURE));
  vi.spyOn(site.context.storage, "write").mockRejectedValueOnce(new StorageError("away"));
  expect((await settled(ana, await ana.call("createShot", { body }))).status).toBe("published");
  await expect.poll(() => filesOf(site, body.mediaId)).toHaveLength(3);
});

test("a job that gives up fails its shot, and a retry publishes it", async () => {
  const { shot, release } = await startHeld(PICTURE);
  await PROCESSING_JOBS.image.giveUp(site.context, shot);
  expect(await settled(ana, shot)).toMatchObject({
    status: "failed",
    failureReason: expect.stringContaining("on our side"),
  });
  const retried = await ana.call("retryShot", { params: { id: shot.id }, body: {} });
  expect(retried).toMatchObject({ status: "processing", failureReason: null });
  await release();
  expect((await settled(ana, shot)).status).toBe("published");
});
