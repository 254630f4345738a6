import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import { execa } from "execa";
import sharp, { type Sharp } from "sharp";
import { element, rect, type Svg } from "./kit/shapes";
import type { Drawing } from "./studio";

const STILL_SCALE = 1.5;
const FRAMES_PER_SECOND = 25;
const ENCODERS = {
  gif: "-vf split[a][b];[a]palettegen=64[p];[b][p]paletteuse=dither=none",
  mp4: "-vf scale=out_color_matrix=bt709 -colorspace bt709 -pix_fmt yuv420p -c:v libx264 -preset veryfast -crf 20",
};

export const frame = (
  { ground, size = [800, 600], draw }: Drawing,
  time: number,
  scale: number,
): Sharp => {
  const [width, height] = size;
  const root = {
    xmlns: "http://www.w3.org/2000/svg",
    viewBox: `0 0 ${width} ${height}`,
    width: width * scale,
    height: height * scale,
  };
  return sharp(Buffer.from(element("svg", root, [rect(0, 0, width, height, ground), draw(time)])));
};

async function* frames(drawing: Drawing, count: number): AsyncGenerator<Buffer> {
  for (let i = 0; i < count; i++)
    yield frame(drawing, i / count, 1)
      .raw()
      .toBuffer();
}

/** The file that a designer would have exported: a PNG, a GIF or an MP4. */
export const render = async (drawing: Drawing): Promise<Buffer> => {
  const { motion, size = [800, 600] } = drawing;
  if (!motion) return frame(drawing, 0, STILL_SCALE).png({ compressionLevel: 3 }).toBuffer();
  // ffmpeg seeks while it writes an MP4, so it needs a file.
  const folder = await mkdtemp(join(tmpdir(), "tackwall-demo-"));
  const file = join(folder, `piece.${motion.format}`);
  const options = [
    `-v error -f rawvideo -pix_fmt rgba -s ${size.join("x")} -r ${FRAMES_PER_SECOND} -i -`,
    ...(motion.sound ? [`-f lavfi -i aevalsrc='${motion.sound}':d=${motion.seconds}`] : []),
    ENCODERS[motion.format],
  ].join(" ");
  try {
    const input = Readable.from(frames(drawing, Math.round(motion.seconds * FRAMES_PER_SECOND)));
    await execa("ffmpeg", [...options.split(" "), file], { input });
    return await readFile(file);
  } finally {
    await rm(folder, { recursive: true });
  }
};

/** Avatars are drawn on a square of 100. */
export const renderAvatar = (avatar: Svg): Promise<Buffer> =>
  frame({ ground: "none", size: [100, 100], draw: () => avatar }, 0, 4)
    .png()
    .toBuffer();
