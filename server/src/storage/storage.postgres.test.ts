import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { get } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { addShot } from "#test/support/community";
import { mediaCase } from "#test/support/media-case";
import type { TestMember } from "#test/support/people";
import {
  download,
  publishFile,
  sendFile,
  settled,
  shotBody,
  uploadFile,
} from "#test/support/publishing";
import { type Store, startSeaweed, WEED } from "#test/support/seaweed";
import { startTestSite, type TestSite } from "#test/support/site";
import type { Storage } from "./storage";

const PICTURE = mediaCase("exactly-400x300.png");
const DECLARED = { mime: "image/png", sizeBytes: PICTURE.length };

const startFolder = async () => {
  const dir = await mkdtemp(join(tmpdir(), "tackwall-files-"));
  return { env: { MEDIA_DIR: dir }, stop: () => rm(dir, { recursive: true, force: true }) };
};

if (!WEED) console.warn("S3 storage isn't tested: SeaweedFS's `weed` is not on the PATH.");

for (const [kind, startStore] of Object.entries({ folder: startFolder, S3: startSeaweed })) {
  describe.skipIf(kind === "S3" && !WEED)(`${kind} storage`, () => {
    let store: Store;
    let site: TestSite;
    let storage: Storage;
    let ana: TestMember;
    beforeAll(async () => {
      store = await startStore();
      site = await startTestSite({ env: { ...store.env, LOG_LEVEL: "silent" } });
      storage = site.context.storage;
      ana = await site.member();
    });
    afterAll(async () => {
      await site?.close();
      await store?.stop();
    });

    test("gives back what was streamed into it, whole or in part", async () => {
      const bytes = randomBytes(3_000_000);
      await storage.write("notes/a/file", {
        stream: Readable.from(bytes),
        sizeBytes: bytes.length,
      });
      expect(await storage.sizeOf("notes/a/file")).toBe(bytes.length);
      expect(bytes.equals(await buffer(await storage.read("notes/a/file")))).toBe(true);
      expect(await buffer(await storage.read("notes/a/file", { start: 5, end: 9 }))).toEqual(
        bytes.subarray(5, 10),
      );
    });

    test("removes a folder, repeatably, and spares one whose name starts the same", async () => {
      const keys = ["notes/b/file", "notes/b/deep/file", "notes/bc/file"];
      for (const key of keys) await storage.write(key, Buffer.from("x"));
      await storage.removeFolder("notes/b");
      await storage.removeFolder("notes/b");
      expect(await Promise.all(keys.map(storage.sizeOf))).toEqual([undefined, undefined, 1]);
      expect(await storage.read("notes/b/file")).toBeUndefined();
    });

    test("an upload address takes only the declared size, and only with its signature", async () => {
      const { id, upload } = await ana.call("createMedia", { body: DECLARED });
      const other = await ana.call("createMedia", { body: DECLARED });
      const refusals = [
        await sendFile(upload, PICTURE.subarray(1)),
        await sendFile(upload, Buffer.concat([PICTURE, PICTURE])),
        await sendFile({ ...upload, url: other.upload.url.replace(other.id, id) }, PICTURE),
      ];
      expect(refusals.map(({ status }) => status)).toEqual(
        kind === "S3" ? [403, 403, 403] : [422, 413, 404],
      );
      expect(await ana.request("createShot", { body: shotBody(id) })).toMatchObject({
        status: 409,
        error: { code: "conflict" },
      });
    });

    test("uploads go where the site's content security policy allows", async () => {
      const { origin } = new URL((await ana.call("createMedia", { body: DECLARED })).upload.url);
      expect(origin).toBe(store.env.S3_ENDPOINT ?? site.url);
      const policy = (await fetch(`${site.url}/media/none`)).headers.get("Content-Security-Policy");
      expect(policy.match(/connect-src[^;]*/)[0]).toContain(origin);
    });

    test("an upload address can't change a published shot", async () => {
      const { id, upload } = await ana.call("createMedia", { body: DECLARED });
      await sendFile(upload, PICTURE);
      const shot = await settled(ana, await ana.call("createShot", { body: shotBody(id) }));
      await sendFile(upload, Buffer.alloc(PICTURE.length));
      await ana.call("retryShot", { params: { id: shot.id }, body: {} });
      expect((await settled(ana, shot)).media).toEqual(shot.media);
      expect(await download(shot.media.url)).toEqual(PICTURE);
    });

    test("originals can't be fetched", async () => {
      const { id, upload } = await ana.call("createMedia", { body: DECLARED });
      await sendFile(upload, PICTURE);
      const key = `originals/${id}/original`;
      expect(await storage.sizeOf(key)).toBe(PICTURE.length);
      for (const url of [upload.url, upload.url.split("?")[0]])
        expect((await fetch(url)).ok).toBe(false);
      for (const path of [`/${key}`, `/media/${key}`, `/media/../${key}`, `/media/%2e%2e/${key}`]) {
        const [response] = await once(get(site.url, { path }), "response");
        expect(response.resume().statusCode).toBe(404);
      }
    });

    test("a video is served in ranges, with lasting caching", async () => {
      const { url } = (await publishFile(ana, mediaCase("30.2-seconds.mp4"))).media;
      const file = await download(url);
      const size = file.length;
      const headers = Object.fromEntries((await fetch(url, { method: "HEAD" })).headers);
      expect(headers).toMatchObject({
        "content-type": "video/mp4",
        "content-length": `${size}`,
        "accept-ranges": "bytes",
        "cache-control": "public, max-age=31536000, immutable",
        "x-content-type-options": "nosniff",
      });
      expect((await fetch(url, { headers: { "If-None-Match": headers.etag } })).status).toBe(304);

      for (const [range, status, contentRange, body] of [
        ["bytes=0-1", 206, `bytes 0-1/${size}`, file.subarray(0, 2)],
        ["bytes=100-", 206, `bytes 100-${size - 1}/${size}`, file.subarray(100)],
        ["bytes=-10", 206, `bytes ${size - 10}-${size - 1}/${size}`, file.subarray(-10)],
        ["bytes=5-99999999", 206, `bytes 5-${size - 1}/${size}`, file.subarray(5)],
        [`bytes=${size}-`, 416, `bytes */${size}`, Buffer.alloc(0)],
        ["bytes=0-1,5-6", 200, null, file],
        ["nonsense", 200, null, file],
      ]) {
        const response = await fetch(url, { headers: { range } });
        expect([response.status, response.headers.get("Content-Range")]).toEqual([
          status,
          contentRange,
        ]);
        expect(body.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
      }
    });

    test("a viewer who hangs up frees the file", async () => {
      const key = `media/${(await addShot(site, ana)).mediaId}/full.mp4`;
      await storage.write(key, Buffer.alloc(20_000_000));
      const read = vi.spyOn(storage, "read");
      onTestFinished(() => read.mockRestore());
      const [response] = await once(get(`${site.url}/${key}`), "response");
      response.destroy();
      const stream = await read.mock.results[0].value;
      await expect.poll(() => stream.destroyed).toBe(true);
    });

    test("a deleted shot leaves no files, and their 404 isn't cached", async () => {
      const { id, mediaId, media } = await publishFile(ana, PICTURE);
      await ana.call("deleteShot", { params: { id } });
      await expect.poll(() => storage.sizeOf(`originals/${mediaId}/original`)).toBeUndefined();
      for (const url of [media.url, media.thumbUrl]) {
        const { status, headers } = await fetch(url);
        expect(status).toBe(404);
        expect(headers.get("Cache-Control") ?? "").not.toContain("immutable");
      }
    });

    test("once it is gone, the answer is 503 and not that the file is missing", async () => {
      const { media } = await publishFile(ana, PICTURE);
      const body = shotBody(await uploadFile(ana, PICTURE));
      await store.stop();
      expect((await ana.request("createShot", { body })).status).toBe(503);
      expect((await fetch(media.url)).status).toBe(503);
    });
  });
}
