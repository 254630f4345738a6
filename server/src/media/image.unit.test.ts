import { deflateSync } from "node:zlib";
import { MEDIA_PROBLEMS } from "@tackwall/contract/media-rules";
import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import {
  drawQuadrants,
  drawSvg,
  expectQuadrants,
  QUADRANTS,
  render,
  SECRET,
} from "#test/support/media";
import { mediaCase } from "#test/support/media-case";
import { pngChunk } from "./formats/png";

const [RED, GREEN, BLUE, YELLOW] = QUADRANTS;
const GREYS = [50, 105, 160, 215].map((level) => [level, level, level]);
const END_OF_HEADER = 33;

const chunk = (type, data) => pngChunk(type, Buffer.from(data));

const numbers = (type, ...values) =>
  chunk(type, Buffer.from(Uint32Array.from(values, (value) => value * 100_000).buffer).swap32());

const segment = (code, text) =>
  Buffer.concat([Buffer.of(0xff, code, 0, text.length + 2), Buffer.from(text)]);

const insert = (file, at, ...parts) =>
  Buffer.concat([file.subarray(0, at), ...parts, file.subarray(at)]);

const withHole = (colors) => colors.with(1, null);

const storedPixels = (file) => sharp(file, { ignoreIcc: true }).raw().toBuffer();

describe.each(["jpeg", "png"])("a %s", (format) => {
  test.each([
    [1, [RED, GREEN, BLUE, YELLOW]],
    [2, [GREEN, RED, YELLOW, BLUE]],
    [3, [YELLOW, BLUE, GREEN, RED]],
    [4, [BLUE, YELLOW, RED, GREEN]],
    [5, [RED, BLUE, GREEN, YELLOW]],
    [6, [GREEN, YELLOW, RED, BLUE]],
    [7, [YELLOW, GREEN, BLUE, RED]],
    [8, [BLUE, RED, YELLOW, GREEN]],
  ])("with EXIF orientation %i is served upright", async (orientation, stored) => {
    const size = orientation < 5 ? [480, 320] : [320, 480];
    const file = await drawQuadrants(...size, stored)
      .withMetadata({ orientation })
      .withExifMerge({ IFD0: { Artist: SECRET } })
      .withIccProfile("p3")
      .toFormat(format)
      .toBuffer();
    const shot = await render(file);
    expect(shot).toMatchObject({ width: 480, height: 320 });
    expect(await sharp(shot.full).metadata()).toMatchObject({
      width: 480,
      height: 320,
      hasProfile: true,
    });
    expect([file.includes(SECRET), shot.full.includes(SECRET)]).toEqual([true, false]);
    await expectQuadrants(shot.full);
    await expectQuadrants(shot.thumb);
  });

  test("that is cut off anywhere is refused", async () => {
    const file = await drawQuadrants().toFormat(format, { progressive: true }).toBuffer();
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 8, max: file.length - 1 }), async (length) => {
        await expect(render(file.subarray(0, length))).rejects.toThrow(MEDIA_PROBLEMS.damaged);
      }),
      { examples: [[file.length - 1]] },
    );
  });
});

test.each([
  ["RGB", QUADRANTS, (picture) => picture.removeAlpha().png()],
  ["interlaced", QUADRANTS, (picture) => picture.png({ progressive: true })],
  ["palette", QUADRANTS, (picture) => picture.removeAlpha().png({ palette: true })],
  [
    "2-bit palette with transparency",
    withHole(QUADRANTS),
    (picture) => picture.png({ colours: 4 }),
  ],
  ["16-bit RGBA", withHole(QUADRANTS), (picture) => picture.toColourspace("rgb16").png()],
  [
    "16-bit Display P3",
    QUADRANTS,
    (picture) => picture.toColourspace("rgb16").withIccProfile("p3").png(),
  ],
  ["grey", GREYS, (picture) => picture.removeAlpha().toColourspace("b-w").png()],
  ["grey with alpha", withHole(GREYS), (picture) => picture.toColourspace("b-w").png()],
  ["16-bit grey", GREYS, (picture) => picture.removeAlpha().toColourspace("grey16").png()],
  ["16-bit grey with alpha", withHole(GREYS), (picture) => picture.toColourspace("grey16").png()],
])("a PNG in %s keeps its exact pixels", async (_type, colors, encode) => {
  const file = await encode(drawQuadrants(480, 320, colors)).toBuffer();
  const shot = await render(file);
  expect((await storedPixels(shot.full)).equals(await storedPixels(file))).toBe(true);
  expect(shot.backdrop !== null).toBe(colors.includes(null));
  await expectQuadrants(shot.full, colors);
  await expectQuadrants(shot.thumb, colors);
});

describe("a PNG that states its colours without a profile gets a true thumbnail", () => {
  const inP3 = [
    [185, 81, 66],
    [95, 170, 94],
    [67, 91, 189],
    [214, 185, 86],
  ];
  const inAdobeRgb = [
    [175, 73, 63],
    [109, 171, 91],
    [73, 92, 192],
    [209, 183, 76],
  ];
  const adobeRgb = numbers("cHRM", 0.3127, 0.329, 0.64, 0.33, 0.21, 0.71, 0.15, 0.06);
  const linearGreys = [8, 36, 90, 173].map((level) => [level, level, level]);

  test.each([
    ["by code", "srgb", inP3, [chunk("cICP", [12, 13, 0, 1])], QUADRANTS],
    ["by chromaticities", "srgb", inAdobeRgb, [numbers("gAMA", 1 / 2.2), adobeRgb], QUADRANTS],
    ["by gamma", "rgb16", linearGreys, [numbers("gAMA", 1)], GREYS],
    ["by gamma", "b-w", linearGreys, [numbers("gAMA", 1)], GREYS],
    ["by gamma", "grey16", linearGreys, [numbers("gAMA", 1)], GREYS],
    [
      "as sRGB, which overrules a gamma",
      "srgb",
      QUADRANTS,
      [numbers("gAMA", 1), chunk("sRGB", [0])],
      QUADRANTS,
    ],
    [
      "by senseless numbers",
      "srgb",
      QUADRANTS,
      [numbers("gAMA", 0), chunk("cHRM", Buffer.alloc(32))],
      QUADRANTS,
    ],
  ])("%s, in %s", async (_way, space, stored, chunks, seen) => {
    const file = await drawQuadrants(480, 320, stored).toColourspace(space).png().toBuffer();
    const shot = await render(insert(file, END_OF_HEADER, ...chunks));
    expect(shot.full.includes(Buffer.concat(chunks))).toBe(true);
    await expectQuadrants(shot.thumb, seen);
  });
});

test("a CMYK JPEG without a profile is served as sRGB", async () => {
  const shot = await render(
    await drawQuadrants().removeAlpha().toColourspace("cmyk").jpeg().toBuffer(),
  );
  expect(await sharp(shot.full).metadata()).toMatchObject({ space: "srgb", hasProfile: false });
  // Inks can't reach the screen's blue.
  await expectQuadrants(shot.full, QUADRANTS, 40);
});

describe("private data is dropped", () => {
  test("from every kind of PNG chunk, and after the end", async () => {
    const plain = mediaCase("exactly-400x300.png");
    const notes = [
      chunk("tEXt", `Author\0${SECRET}`),
      chunk("iTXt", `XML:com.adobe.xmp\0\0\0\0\0${SECRET}`),
      chunk("zTXt", Buffer.concat([Buffer.from("Comment\0\0"), deflateSync(SECRET)])),
      chunk("tIME", [7, 234, 1, 2, 3, 4, 5]),
      chunk("mkBF", SECRET),
    ];
    const noted = insert(insert(plain, -12, ...notes), END_OF_HEADER, ...notes);
    expect((await render(Buffer.concat([noted, Buffer.from(SECRET)]))).full).toEqual(plain);
  });

  test("when a PNG carries megabytes of it, in many chunks", async () => {
    const plain = mediaCase("exactly-400x300.png");
    const history = chunk("iTXt", `XML:com.adobe.xmp\0\0\0\0\0${SECRET.repeat(400_000)}`);
    const notes = Array.from({ length: 200 }, (_, index) =>
      chunk("tEXt", `exif:${index}\0${SECRET}`),
    );
    expect((await render(insert(plain, END_OF_HEADER, history, ...notes))).full).toEqual(plain);
  });

  test("from every kind of JPEG segment, between scans, and after the end", async () => {
    const plain = mediaCase("progressive.jpg");
    const notes = [0xfe, ...Array.from({ length: 16 }, (_, n) => 0xe0 + n)].map((code) =>
      segment(code, SECRET),
    );
    const noted = insert(
      insert(plain, plain.lastIndexOf("ffda", undefined, "hex"), ...notes),
      2,
      ...notes,
    );
    const motionPhoto = Buffer.concat([noted, mediaCase("audio-gps-moov-last.mp4")]);
    expect((await render(motionPhoto)).full).toEqual(plain);
  });
});

describe("damage below the thumbnail's crop is noticed", () => {
  test("in a JPEG that was closed after it was cut", async () => {
    const file = await drawQuadrants(400, 4000).jpeg().toBuffer();
    const closed = Buffer.concat([file.subarray(0, file.length * 0.9), file.subarray(-2)]);
    await expect(render(closed)).rejects.toThrow(MEDIA_PROBLEMS.damaged);
  });

  test("in a PNG with good checksums and too few rows", async () => {
    const file = await drawQuadrants(400, 4000).png().toBuffer();
    const rows = chunk("IDAT", deflateSync(Buffer.alloc((400 * 4 + 1) * 3900)));
    const short = Buffer.concat([file.subarray(0, END_OF_HEADER), rows, file.subarray(-12)]);
    await expect(render(short)).rejects.toThrow(MEDIA_PROBLEMS.damaged);
  });
});

test("a JPEG with a camera's harmless quirks is published", async () => {
  const padded = insert(mediaCase("plain.jpg"), -2, Buffer.alloc(40));
  const scan = padded.indexOf("ffda", 0, "hex");
  const oddScan = Buffer.from(padded).fill(0, scan + 11, scan + 14);
  for (const file of [padded, oddScan]) await expectQuadrants((await render(file)).thumb);
});

test("a very wide picture keeps its size, and its thumbnail is cut from the centre", async () => {
  const shot = await render(await drawQuadrants(18_000, 300).png().toBuffer());
  expect(await sharp(shot.full).metadata()).toMatchObject({ width: 18_000, height: 300 });
  await expectQuadrants(shot.thumb);
});

test.each([
  [2000, 1500, { format: "webp", width: 1600, height: 1200 }],
  [400, 16_500, { format: "jpeg", width: 400, height: 16_500 }],
])("a heavy %i×%i picture gets a lighter copy", async (width, height, expected) => {
  const flat = await drawQuadrants(width, height)
    .removeAlpha()
    .png({ compressionLevel: 1 })
    .toBuffer();
  // Empty chunks of pixel data add weight and nothing else.
  const heavy = insert(flat, -12, Buffer.alloc(12 * 100_000, chunk("IDAT", "")));
  const { light } = await render(heavy);
  expect(await sharp(light).metadata()).toMatchObject(expected);
  await expectQuadrants(light);
});

test("a light picture gets no second copy", async () => {
  expect((await render(mediaCase("plain.png"))).lightKey).toBeNull();
});

const STROKES = `<path d="M100 520H700" stroke="#000" stroke-width="70" stroke-dasharray="8"/>`;

test.each([
  ["a black logo", `<circle cx="400" cy="300" r="90"/>`, "light"],
  ["a white logo", `<circle cx="400" cy="300" r="90" fill="#fff"/>`, "dark"],
  [
    "black lettering under a large white shape",
    `<circle cx="400" cy="230" r="200" fill="#fff"/>${STROKES}`,
    "light",
  ],
  [
    "a translucent white sheet",
    `<rect width="800" height="600" fill="#fff" opacity=".6"/>`,
    "dark",
  ],
  ["an opaque picture with an alpha channel", `<rect width="800" height="600"/>`, null],
])("the backdrop suits %s", async (_work, shapes, backdrop) => {
  expect((await render(await drawSvg(shapes).png().toBuffer())).backdrop).toBe(backdrop);
});

test.each([
  [
    `<rect width="800" height="600" fill="#12407a"/><circle cx="400" cy="300" r="220" fill="#fc0"/>`,
    "#12407a",
  ],
  [`<circle cx="400" cy="300" r="120" fill="#ff5630"/>`, "#ff5630"],
])("the placeholder is the main visible colour (%#)", async (shapes, color) => {
  expect((await render(await drawSvg(shapes).png().toBuffer())).color).toBe(color);
});
