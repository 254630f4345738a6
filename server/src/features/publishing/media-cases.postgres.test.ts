import { THUMBNAIL, thumbnailAnchor } from "@tackwall/contract/media-rules";
import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import { canToneMap } from "#server/media/ffmpeg";
import { expectQuadrants, inspectServedVideo } from "#test/support/media";
import { mediaCase } from "#test/support/media-case";
import type { TestMember } from "#test/support/people";
import { download, publishFile, submitFile } from "#test/support/publishing";
import { useTestSite } from "#test/support/site";

const HDR_OUTCOME = (await canToneMap())
  ? {}
  : { expect: "refused", reason: "This ffmpeg has no zscale.", reasonPattern: "can't convert HDR" };
const CASES = JSON.parse(mediaCase("cases.json").toString()).map((each) =>
  each.file.startsWith("hlg") ? { ...each, ...HDR_OUTCOME } : each,
);
const casesThatAre = (outcome) => CASES.filter((each) => each.expect === outcome);

const site = useTestSite();
let designer: TestMember;
beforeAll(async () => {
  designer = await site.member();
});

const storedPixels = (file) => sharp(file, { ignoreIcc: true });

const CHECKS = {
  image: async (full, { file, width, height, quadrants, storedQuadrants, tolerance, lossless }) => {
    expect(await sharp(full).metadata()).toMatchObject({
      width,
      height,
      autoOrient: { width, height },
    });
    await expectQuadrants(full, quadrants, tolerance);
    if (storedQuadrants)
      await expectQuadrants(await storedPixels(full).toBuffer(), storedQuadrants, 0);
    if (!lossless) return;
    const [served, made] = await Promise.all(
      [full, mediaCase(file)].map((each) => storedPixels(each).raw().toBuffer()),
    );
    expect(served.equals(made)).toBe(true);
  },
  gif: async (full, { width, height, quadrants, tolerance, frames, delaysMs }) => {
    expect(await sharp(full).metadata()).toMatchObject({
      width,
      height,
      pages: frames,
      delay: delaysMs,
      loop: 0,
    });
    await expectQuadrants(full, quadrants, tolerance);
  },
  video: async (full, { width, height, quadrants, tolerance, durationSec, hasAudio }) => {
    const served = await inspectServedVideo(full);
    expect(served).toMatchObject({
      width,
      height,
      hasAudio,
      durationSec: expect.closeTo(durationSec, 1),
    });
    await expectQuadrants(served.firstFrame, quadrants, tolerance);
  },
};

test.each(casesThatAre("published"))("$file is published as it was made", async (expected) => {
  const { file, mime, kind, quadrants, tolerance, durationSec, secret } = expected;
  const [width, height] = [expected.width, expected.height].map((side) =>
    kind === "video" ? side - (side % 2) : side,
  );
  const { media } = await publishFile(designer, mediaCase(file), {}, { mime });
  expect(media).toMatchObject({
    kind,
    width,
    height,
    durationSec: durationSec ? expect.closeTo(durationSec, 1) : null,
  });

  const [thumb, full] = await Promise.all([media.thumbUrl, media.url].map(download));
  await CHECKS[kind](full, { ...expected, width, height });

  const { pages = 1, ...thumbFacts } = await sharp(thumb).metadata();
  expect({ pages, ...thumbFacts }).toMatchObject({ format: "webp", pages: 1, ...THUMBNAIL });
  const top = quadrants.slice(0, 2);
  await expectQuadrants(
    thumb,
    thumbnailAnchor(media) === "top" ? [...top, ...top] : quadrants,
    tolerance,
  );

  if (!secret) return;
  expect(mediaCase(file).includes(secret)).toBe(true);
  for (const served of [thumb, full]) {
    expect(served.toString("latin1")).not.toMatch(
      new RegExp(`${secret}|Exif|xmpmeta|©xyz|loci`, "i"),
    );
  }
});

test.each(casesThatAre("refused"))(
  "$file is refused: $reason",
  async ({ file, mime, reasonPattern }) => {
    const bytes = mediaCase(file);
    const reason = expect.stringMatching(new RegExp(reasonPattern, "i"));
    if (bytes.length === 0) {
      const refusal = await designer.request("createMedia", { body: { mime, sizeBytes: 0 } });
      expect(refusal).toMatchObject({ status: 422, error: { message: reason } });
    } else {
      expect(await submitFile(designer, bytes, {}, { mime })).toMatchObject({
        status: "failed",
        failureReason: reason,
      });
    }
  },
);
