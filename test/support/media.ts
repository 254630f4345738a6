import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { DEFAULT_LIMITS } from "@tackwall/contract/limits";
import { sniffMime } from "@tackwall/contract/media-rules";
import { execa } from "execa";
import sharp, { type Sharp } from "sharp";
import { expect } from "vitest";
import { renderShot } from "#server/media/render-shot";
import { withScratchFolder } from "#server/media/scratch";

/** Top left, top right, bottom left, bottom right. Null is transparent. */
export type Quadrants = (number[] | null)[];

export const QUADRANTS = [
  [200, 72, 60],
  [64, 172, 84],
  [60, 92, 196],
  [220, 184, 64],
];

export const SECRET = "private-note-wren-7731";

export const drawQuadrants = (width = 480, height = 320, colors: Quadrants = QUADRANTS): Sharp =>
  sharp(Buffer.from(colors.flatMap((color) => (color ? [...color, 255] : [0, 0, 0, 0]))), {
    raw: { width: 2, height: 2, channels: 4 },
  }).resize(width, height, { fit: "fill", kernel: "nearest" });

export const drawSvg = (shapes: string, width = 800, height = 600): Sharp =>
  sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`));

/** Compares the sRGB colour in the middle of each quadrant, as stored: nothing is turned upright. */
export const expectQuadrants = async (
  picture: Buffer,
  expected: Quadrants = QUADRANTS,
  tolerance = 6,
) => {
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const seen = expected.map((color, index) => {
    const x = Math.floor(info.width * (index % 2 ? 0.75 : 0.25));
    const y = Math.floor(info.height * (index > 1 ? 0.75 : 0.25));
    const at = 4 * (y * info.width + x);
    if (data[at + 3] === 0) return null;
    const levels = [...data.subarray(at, at + 3)];
    const isClose = color?.every(
      (level, channel) => Math.abs(level - Number(levels[channel])) <= tolerance,
    );
    return isClose ? color : levels;
  });
  expect(seen).toEqual(expected);
};

/** Runs a program in a folder that holds `files`, and gives the file `out` or else the output. */
const runOn = (
  program: string,
  args: string,
  files: Record<string, Buffer | string>,
): Promise<Buffer> =>
  withScratchFolder(async (cwd) => {
    for (const [name, content] of Object.entries(files)) await writeFile(join(cwd, name), content);
    const { stdout } = await execa(program, ["-v", "error", ...args.split(/\s+/)], { cwd });
    return args.endsWith(" out") ? readFile(join(cwd, "out")) : Buffer.from(stdout);
  });

export const ffmpeg = (
  args: string,
  files: Record<string, Buffer | string> = {},
): Promise<Buffer> => runOn("ffmpeg", `${args} out`, files);

/** Checks what every served video must be, and gives what varies. */
export const inspectServedVideo = async (video: Buffer) => {
  const [report, firstFrame] = await Promise.all([
    runOn("ffprobe", "-of json -show_streams -show_format video", { video }),
    ffmpeg(
      "-noautorotate -i video -frames:v 1 -vf scale=flags=accurate_rnd+full_chroma_int -c:v png -f image2",
      { video },
    ),
  ]);
  const { streams, format } = JSON.parse(report.toString());
  const [picture, ...others] = streams;
  expect(picture).toMatchObject({
    codec_name: "h264",
    pix_fmt: "yuv420p",
    color_space: "bt709",
    color_transfer: "bt709",
    color_primaries: "bt709",
  });
  expect(picture.sample_aspect_ratio ?? "1:1").toBe("1:1");
  expect(report.toString()).not.toContain("displaymatrix");
  expect(others).toMatchObject(others.length > 0 ? [{ codec_name: "aac" }] : []);
  expect(video.indexOf("moov")).toBeLessThan(video.indexOf("mdat"));
  const { width, height, nb_frames } = picture;
  const [frames, durationSec] = [Number(nb_frames), Number(format.duration)];
  return { width, height, frames, durationSec, hasAudio: others.length > 0, firstFrame };
};

/** Runs the pipeline alone, and gives its result with the files that it made. */
export const render = async (file: Buffer, renderer = renderShot, limits = {}) => {
  const files: Record<string, Buffer> = {};
  const result = await renderer(
    {
      mime: sniffMime(file),
      sizeBytes: file.length,
      open: async () => Readable.from(file),
      read: async () => Buffer.from(file),
    },
    {
      limits: { ...DEFAULT_LIMITS, ...limits },
      save: async (name, content) => {
        files[name] = Buffer.isBuffer(content) ? content : await buffer(content.stream);
        return name;
      },
    },
  );
  const [thumb, full, light] = [result.thumbKey, result.fullKey, result.lightKey].map(
    (key) => files[key ?? ""],
  );
  return { ...result, thumb: thumb as Buffer, full: full as Buffer, light };
};
