import { expect, test } from "vitest";
import { DEFAULT_LIMITS, MEGABYTE } from "./limits";
import { mediaProblem, sniffMime, thumbnailAnchor } from "./media-rules";

test.each([
  ["\x89PNG\r\n\x1a\n", "image/png"],
  ["\xff\xd8\xff\xe1", "image/jpeg"],
  ["GIF87a", "image/gif"],
  ["\0\0\0\nftypisom", "video/mp4"],
  ["\0\0\0\x14ftypqt  ", "video/quicktime"],
  ["\0\0\0\x08wide", "video/quicktime"],
  ["\0\0\0\x18ftypheic", "image/heic"],
  ["\0\0\0\x18ftypavif", undefined],
  ["\0\0\0\x18ftypM4A ", undefined],
  ["RIFF\0\0\0\0WEBP", undefined],
  ["<svg ", undefined],
  ["", undefined],
])("a file that starts %j is %s", (head, mime) => {
  expect(sniffMime(Buffer.from(head, "latin1"))).toBe(mime);
});

test.each([
  [{ kind: "image", sizeBytes: 1 }, { sizeBytes: 0 }, "This file is empty"],
  [
    { kind: "image", sizeBytes: 10 * MEGABYTE },
    { sizeBytes: 10_485_761 },
    "Images must be 10 MB or smaller",
  ],
  [
    { kind: "gif", sizeBytes: 10 * MEGABYTE },
    { sizeBytes: 10_485_761 },
    "GIFs must be 10 MB or smaller",
  ],
  [
    { kind: "video", sizeBytes: 50 * MEGABYTE },
    { sizeBytes: 52_428_801 },
    "Videos must be 50 MB or smaller",
  ],
  [
    { kind: "video", durationSec: 30.5 },
    { durationSec: 30.51 },
    "Videos must be 30 seconds or shorter",
  ],
  [{ kind: "video", width: 2160, height: 4096 }, { height: 4097 }, "at most 4096 pixels"],
  [
    { kind: "image", width: 400, height: 300 },
    { width: 300, height: 400 },
    "at least 400×300 pixels. This one is 300×400",
  ],
  [{ kind: "image", width: 10_000, height: 10_000 }, { width: 10_001 }, "100 million pixels"],
  [
    { kind: "gif", width: 2000, height: 1000, frames: 1000 },
    { frames: 1001 },
    "2,000 million pixels",
  ],
  [{ kind: "image", purpose: "avatar", width: 64, height: 64 }, { height: 63 }, "at least 64×64"],
  [{ kind: "gif", purpose: "avatar" }, { kind: "video" }, "must be a PNG, JPG or GIF"],
])("%j fits, and with %j it doesn't", (facts, excess, reason) => {
  expect(mediaProblem(facts)).toBeUndefined();
  expect(mediaProblem({ ...facts, ...excess })).toContain(reason);
});

test("a site's own limits apply", () => {
  const facts = { kind: "video", width: 3840, height: 2160 };
  expect(mediaProblem(facts, { ...DEFAULT_LIMITS, videoSide: 1920 })).toContain("1920");
});

test("only a very tall picture is cut from its top", () => {
  expect([1600, 1601].map((height) => thumbnailAnchor({ width: 800, height }))).toEqual([
    "center",
    "top",
  ]);
});
