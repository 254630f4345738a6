import { MEGABYTE } from "@tackwall/contract/limits";
import { cachedFile } from "@/testing/disk";
import { phone } from "@/testing/phone";
import { pickFile } from "./picker";
import { prepareFile } from "./prepare";

const mockLoadCompressor = jest.fn();
jest.mock("react-native-compressor", () => ({
  __esModule: true,
  get Video() {
    return mockLoadCompressor();
  },
}));

beforeEach(() => mockLoadCompressor.mockReset().mockReturnValue({ compress: phone.compressVideo }));

const choose = async (asset) => {
  phone.picker.mockResolvedValue(asset);
  return prepareFile(await pickFile("library"), "shot");
};

const video = (megabytes, duration = 20_000) => ({
  ...cachedFile("hevc.mov", { bytes: megabytes * MEGABYTE }),
  duration,
});

test.each([
  ["transparent.png", "image/png"],
  ["really-a-png.JPG", "image/png"],
  ["orientation-6-gps.jpg", "image/jpeg"],
  ["uneven-delays.gif", "image/gif"],
  ["rotated-90.mov", "video/quicktime"],
])("%s fits at exactly 10 MB, so it is left untouched", async (name, mime) => {
  const asset = cachedFile(name, { bytes: 10 * MEGABYTE });
  expect(await choose(asset)).toMatchObject({ ...asset, mime, sizeBytes: 10 * MEGABYTE });
});

test("the picker is asked for originals, since it would flatten a GIF", async () => {
  expect(await pickFile("library")).toBeUndefined();
  expect(phone.picker.mock.lastCall[0]).toMatchObject({
    quality: 1,
    preferredAssetRepresentationMode: "current",
  });
  expect(phone.picker.mock.lastCall[0].allowsEditing).toBeFalsy();
});

test("HEIC becomes a JPEG of the same size", async () => {
  const size = { width: 3024, height: 4032 };
  expect(await choose(cachedFile("photo.heic", size))).toMatchObject({
    ...size,
    mime: "image/jpeg",
  });
});

test.each([
  ["plain.jpg", "image/jpeg"],
  ["photo.heic", "image/jpeg"],
  ["transparent.png", "image/png"],
])("%s of 24 MB is shrunk as %s, and no more than it must be", async (name, mime) => {
  const file = await choose(cachedFile(name, { bytes: 24 * MEGABYTE, width: 8000, height: 6000 }));
  expect(file).toMatchObject({ mime, wasCompressed: true });
  expect(file.sizeBytes).toBeLessThanOrEqual(10 * MEGABYTE);
  expect(file.sizeBytes).toBeGreaterThan(7 * MEGABYTE);
  expect(file.width / file.height).toBeCloseTo(4 / 3);
});

test.each([
  ["uneven-delays.gif", { bytes: 10 * MEGABYTE + 1 }, "GIFs must be 10 MB or smaller"],
  ["399x300.png", { width: 399, height: 300 }, "Images must be at least 400×300 pixels"],
  ["empty.png", {}, "This file is empty"],
  ["vector.svg", {}, "This file type isn't supported"],
])("%s %j is refused with its reason", async (name, facts, reason) => {
  await expect(choose(cachedFile(name, facts))).rejects.toThrow(reason);
});

test.each([0, -1])("a size that the picker reports as %d is left to the server", async (side) => {
  const file = await choose(cachedFile("cmyk.jpg", { width: side, height: side }));
  expect(file).toMatchObject({ mime: "image/jpeg", width: undefined, height: undefined });
});

describe("a video over 50 MB", () => {
  const TOO_LARGE = "Videos must be 50 MB or smaller";

  test("is compressed", async () => {
    const { uri } = cachedFile("odd-size-444.mp4");
    phone.compressVideo.mockResolvedValue(uri);
    const compressed = { uri, mime: "video/mp4", durationSec: 20, wasCompressed: true };
    expect(await choose(video(51))).toMatchObject(compressed);
  });

  test("is refused when that isn't enough, or fails", async () => {
    const asset = video(51);
    phone.compressVideo.mockResolvedValueOnce(asset.uri).mockRejectedValueOnce(new Error("Codec"));
    await expect(choose(asset)).rejects.toThrow(TOO_LARGE);
    await expect(choose(asset)).rejects.toThrow(TOO_LARGE);
    expect(phone.compressVideo).toHaveBeenCalledTimes(2);
  });

  test("isn't compressed when it is too long anyway", async () => {
    await expect(choose(video(51, 45_000))).rejects.toThrow("Videos must be 30 seconds or shorter");
    expect(phone.compressVideo).not.toHaveBeenCalled();
  });

  test("is refused in Expo Go, where loading the compressor would be fatal", async () => {
    phone.isExpoGo = true;
    await expect(choose(video(51))).rejects.toThrow(TOO_LARGE);
    expect(mockLoadCompressor).not.toHaveBeenCalled();
  });
});
