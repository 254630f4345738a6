import { once } from "node:events";
import { request } from "node:http";
import { Readable } from "node:stream";
import { beforeEach, expect, test } from "vitest";
import type { ReplyOf } from "#test/support/client";
import { mediaCase } from "#test/support/media-case";
import type { TestMember } from "#test/support/people";
import { filesOf, sendFile, settled, shotBody } from "#test/support/publishing";
import { useTestSite } from "#test/support/site";

const PICTURE = mediaCase("plain.png");

const site = useTestSite();
let ana: TestMember;
let media: ReplyOf<"createMedia">;
beforeEach(async () => {
  ana = await site.member();
  media = await ana.call("createMedia", { body: { mime: "image/png", sizeBytes: PICTURE.length } });
});

const startSending = (headers) =>
  request(media.upload.url, { method: "PUT", headers }).on("error", () => undefined);
const publish = () => ana.request("createShot", { body: shotBody(media.id) });

test("half a file never counts as the file, and the upload can be sent again", async () => {
  const sending = startSending({ "Content-Length": PICTURE.length });
  sending.write(PICTURE.subarray(0, 4000));
  await expect.poll(() => filesOf(site, media.id)).toHaveLength(1);
  expect((await publish()).error.code).toBe("conflict");

  sending.destroy();
  await expect.poll(() => filesOf(site, media.id)).toEqual([]);
  expect((await publish()).error.code).toBe("conflict");

  await sendFile(media.upload, PICTURE);
  expect((await settled(ana, (await publish()).body)).status).toBe("published");
});

test("a body of unstated length that ends early is refused", async () => {
  const sending = startSending({ "Transfer-Encoding": "chunked" }).end(PICTURE.subarray(1));
  const [response] = await once(sending, "response");
  expect(response.resume().statusCode).toBe(422);
  expect(await filesOf(site, media.id)).toEqual([]);
});

test("an oversized upload is refused on its headers alone", async () => {
  const sending = startSending({ "Content-Length": 2 ** 40 });
  sending.flushHeaders();
  const [response] = await once(sending, "response");
  sending.destroy();
  expect(response.statusCode).toBe(413);
});

test("an endless upload is refused and cut off as it streams", async () => {
  const sending = startSending();
  const chunk = Buffer.alloc(4096);
  const endless = new Readable({ read: () => setImmediate(() => endless.push(chunk)) });
  endless.pipe(sending);
  const [response] = await once(sending, "response");
  expect(response.statusCode).toBe(413);
  await expect.poll(() => sending.socket.destroyed).toBe(true);
  expect(await filesOf(site, media.id)).toEqual([]);
});
