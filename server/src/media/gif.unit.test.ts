import { MEDIA_PROBLEMS } from "@tackwall/contract/media-rules";
import sharp from "sharp";
import { expect, test } from "vitest";
import {
  drawQuadrants,
  drawSvg,
  expectQuadrants,
  QUADRANTS,
  render,
  SECRET,
} from "#test/support/media";
import { mediaCase } from "#test/support/media-case";

const animate = async (frames, options) => {
  const files = await Promise.all(frames.map((frame) => frame.png().toBuffer()));
  return sharp(files, { join: { animated: true } })
    .gif({ effort: 1, ...options })
    .toBuffer();
};

const faded = (share) =>
  drawQuadrants(
    120,
    90,
    QUADRANTS.map((color) => color.map((level) => level * share)),
  );

const extension = (label, ...texts) =>
  Buffer.from([0x21, label, ...texts.flatMap((text) => [text.length, ...Buffer.from(text)]), 0]);

test("comments, application data and what follows the end are dropped", async () => {
  const plain = mediaCase("uneven-delays.gif");
  const noted = Buffer.concat([
    plain.subarray(0, -1),
    extension(0xfe, SECRET),
    extension(0xff, "XMP DataXMP", SECRET),
    plain.subarray(-1),
    Buffer.from(SECRET),
  ]);
  expect((await render(noted)).full).toEqual(plain);
});

test.each([0, 1, 3])("a loop count of %i is kept", async (loop) => {
  const { full } = await render(await animate([faded(1), faded(0.5)], { loop }));
  expect(await sharp(full).metadata()).toMatchObject({ loop, pages: 2 });
});

test("a GIF that is cut off anywhere, even between frames, is refused", async () => {
  const file = await animate([faded(1), faded(0.5)]);
  for (let length = 6; length < file.length; length++) {
    await expect(render(file.subarray(0, length))).rejects.toThrow(MEDIA_PROBLEMS.damaged);
  }
});

test("the thumbnail is the first frame, unless the GIF fades in", async () => {
  await expectQuadrants((await render(await animate([1, 0.7, 0.5].map(faded)))).thumb);
  await expectQuadrants((await render(await animate([0, 0.1, 1, 0.5, 0].map(faded)))).thumb);
});

test("a transparent GIF gets a backdrop", async () => {
  const frames = [40, 80].map((x) => drawSvg(`<circle cx="${x}" cy="45" r="20"/>`, 120, 90));
  expect((await render(await animate(frames))).backdrop).toBe("light");
});

test("pixels are limited over all frames, and in one frame", async () => {
  const file = mediaCase("uneven-delays.gif");
  await expect(render(file, undefined, { gifPixels: 2e6 })).rejects.toThrow(
    "2 million pixels over all its frames",
  );
  await expect(render(file, undefined, { imagePixels: 4e5 })).rejects.toThrow("0.4 million pixels");
});
