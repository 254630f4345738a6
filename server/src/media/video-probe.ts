import { z } from "zod";
import { inputArgs, run } from "./ffmpeg";
import { damaged, MediaRejection } from "./rejection";
import type { Size } from "./types";

/** ffprobe writes `16:9` or `30000/1001`, with a 0 on either side when it doesn't know. */
const Ratio = z
  .string()
  .optional()
  .transform((text = "") => {
    const [top, bottom] = text.split(/[:/]/).map(Number);
    return top && bottom ? top / bottom : undefined;
  });

const Stream = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  profile: z.string().default(""),
  level: z.number().default(0),
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: Ratio,
  r_frame_rate: Ratio,
  pix_fmt: z.string().default(""),
  field_order: z.string().default("progressive"),
  color_range: z.string().optional(),
  color_space: z.string().default(""),
  color_transfer: z.string().default(""),
  color_primaries: z.string().default(""),
  channels: z.int().default(0),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z
    .array(z.object({ displaymatrix: z.string().optional(), rotation: z.number().optional() }))
    .default([]),
});
export type Stream = z.output<typeof Stream>;

const Report = z.object({
  streams: z.array(Stream),
  format: z.object({ duration: z.coerce.number().positive() }),
});

/** Its size is as seen, after pixel aspect and rotation. */
export type Clip = Size & {
  path: string;
  durationSec: number;
  video: Stream;
  audio: Stream | undefined;
  /** Whether a player must rotate or mirror it. */
  isTurned: boolean;
};

export const probeClip = async (path: string): Promise<Clip> => {
  const args = ["-of", "json", "-show_streams", "-show_entries", "format=duration"];
  const output = await run("ffprobe", [...args, ...inputArgs(path)]);
  const { data: report, error } = Report.safeParse(JSON.parse(output.toString()));
  if (!report) throw damaged(error);

  const [video, audio] = ["video", "audio"].map((type) =>
    report.streams.find(
      (stream) =>
        stream.codec_type === type && stream.codec_name && !stream.disposition.attached_pic,
    ),
  );
  if (!video?.width || !video.height) {
    throw new MediaRejection("This file holds no video that can be read. Export it as H.264");
  }

  const { displaymatrix = "", rotation = 0 } =
    video.side_data_list.find((data) => data.displaymatrix) ?? {};
  const shownWidth = Math.max(1, Math.round(video.width * (video.sample_aspect_ratio ?? 1)));
  const isOnItsSide = Math.abs(rotation) % 180 === 90;
  return {
    path,
    width: isOnItsSide ? video.height : shownWidth,
    height: isOnItsSide ? shownWidth : video.height,
    durationSec: report.format.duration,
    video,
    audio,
    // A mirror image has no rotation to show for it, only a negative entry in its matrix.
    isTurned: rotation !== 0 || displaymatrix.includes("-"),
  };
};

/** Trimming on a phone only hides frames, and a copy of the streams would carry them along. */
export const hasHiddenFrames = async ({ path, video }: Clip): Promise<boolean> => {
  const args = ["-select_streams", `${video.index}`, "-show_entries", "packet=flags"];
  const flags = await run("ffprobe", [...args, "-of", "csv=p=0", ...inputArgs(path)]);
  return /^.D/m.test(flags.toString());
};
