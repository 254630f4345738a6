import { MEDIA_PROBLEMS } from "@tackwall/contract/media-rules";
import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";
import { drawQuadrants, expectQuadrants, QUADRANTS } from "#test/support/media";
import { mediaCase } from "#test/support/media-case";
import type { TestMember } from "#test/support/people";
import { download, filesOf, publishFile, shotBody, uploadFile } from "#test/support/publishing";
import { useTestSite } from "#test/support/site";

const PHOTO = mediaCase("orientation-6-gps.jpg");

const site = useTestSite();
let ana: TestMember;
beforeEach(async () => {
  ana = await site.member();
});

const choose = async (file, crop) => {
  const mediaId = await uploadFile(ana, file, { purpose: "avatar" });
  return { mediaId, ...(await ana.request("setAvatar", { body: { mediaId, crop } })) };
};
const avatarFrom = async (file, crop) => download((await choose(file, crop)).body.avatarUrl);

test("a phone photo becomes an upright square without its private data", async () => {
  const avatar = await avatarFrom(PHOTO);
  const { format, width, height, exif, xmp } = await sharp(avatar).metadata();
  expect({ format, width, height, exif, xmp }).toEqual({ format: "webp", width: 400, height: 400 });
  await expectQuadrants(avatar);
});

test("the crop is in pixels of the upright photo, and may overshoot by a rounding error", async () => {
  await expectQuadrants(
    await avatarFrom(PHOTO, { left: 301, top: 0, size: 100 }),
    Array(4).fill(QUADRANTS[1]),
  );
});

test("a transparent black logo gets a light ground, so that it shows in both themes", async () => {
  const [black, white] = [0, 255].map((level) => [level, level, level]);
  const logo = await drawQuadrants(200, 200, [black, null, null, black]).png().toBuffer();
  await expectQuadrants(await avatarFrom(logo), [black, white, white, black]);
});

test("a file or crop that won't do is refused with the reason, and the avatar stays", async () => {
  const { avatarUrl } = (await choose(PHOTO)).body;
  for (const [file, crop, message] of [
    [mediaCase("truncated.jpg"), undefined, MEDIA_PROBLEMS.damaged],
    [mediaCase("hevc.mov"), undefined, MEDIA_PROBLEMS.avatarVideo],
    [mediaCase("vector.svg"), undefined, MEDIA_PROBLEMS.unsupported],
    [mediaCase("20000x20000.png"), undefined, "100 million pixels"],
    [await drawQuadrants(63, 200).png().toBuffer(), undefined, "at least 64×64"],
    [PHOTO, { left: 0, top: 100, size: 300 }, "inside the photo"],
  ]) {
    expect(await choose(file, crop)).toMatchObject({
      status: 422,
      error: { message: expect.stringContaining(message) },
    });
  }
  expect(await ana.call("getMe")).toMatchObject({ avatarUrl });
});

test("of racing choices one stays, repeating it changes nothing, and removing it leaves no files", async () => {
  const choices = await Promise.all(
    [PHOTO, PHOTO, mediaCase("uneven-delays.gif")].map((file) => choose(file)),
  );
  const allFiles = async () =>
    (await Promise.all(choices.map(({ mediaId }) => filesOf(site, mediaId)))).flat();
  const { avatarUrl } = await ana.call("getMe");
  const { mediaId } = choices.find((choice) => avatarUrl.includes(choice.mediaId));
  expect(await ana.call("setAvatar", { body: { mediaId } })).toMatchObject({ avatarUrl });
  await expect.poll(allFiles).toHaveLength(2);
  await expectQuadrants(await download(avatarUrl));

  expect(await ana.call("removeAvatar")).toMatchObject({ avatarUrl: null });
  await expect.poll(allFiles).toEqual([]);
});

test("a shot and an avatar never share an upload", async () => {
  const shot = await publishFile(ana, PHOTO);
  expect((await ana.request("setAvatar", { body: { mediaId: shot.mediaId } })).status).toBe(409);
  const { mediaId } = await choose(PHOTO);
  expect((await ana.request("createShot", { body: shotBody(mediaId) })).status).toBe(404);
});
