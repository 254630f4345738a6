import { open, writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { canToneMap, inputArgs, run } from "./ffmpeg";
import { isWholeMp4 } from "./formats/mp4";
import { backdropFor, mainColor } from "./look";
import { fromPixels, load, type Pixels, toWebp } from "./pixels";
import { damaged, enforceRules, MediaRejection } from "./rejection";
import { withScratchFolder } from "./scratch";
import { choosePoster, cropThumbnail } from "./thumbnail";
import type { Original, Renditions, Size, Workshop } from "./types";
import {
  EXACT_SCALING,
  filtersFor,
  hasAlpha,
  isHdr,
  playsEverywhere,
  servedSize,
} from "./video-filters";
import { type Clip, hasHiddenFrames, probeClip } from "./video-probe";

const ENCODE_SECONDS = 900;

/** Each thread holds frames of its own, so this also bounds memory. */
const THREADS = `${Math.min(availableParallelism(), 4)}`;

const BT709_TAGS = ["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"];

/** Passes on only pictures and their parameters. Cameras put their notes in the other units. */
const PICTURE_UNITS_ONLY = "filter_units=pass_types=1-5|7|8";

const COPY_ARGS = [
  ...["-c:v", "copy", "-bsf:v"],
  `${PICTURE_UNITS_ONLY},h264_metadata=colour_primaries=1:transfer_characteristics=1:matrix_coefficients=1`,
];

/** Goes through PNG, since ffmpeg's JPEG and WebP shift colours. Undefined past the last frame. */
const frameOf = async (path: string, size: Size, second: number): Promise<Pixels | undefined> => {
  const png = await run("ffmpeg", [
    ...["-threads", THREADS, "-ss", second.toFixed(3), ...inputArgs(path), "-frames:v", "1"],
    ...["-vf", `scale=in_color_matrix=bt709:${EXACT_SCALING},format=rgb24|rgba`],
    ...["-c:v", "png", "-compression_level", "1", "-f", "image2pipe", "-"],
  ]);
  return png.length > 0 ? cropThumbnail(load(png, { ignoreIcc: true }), size) : undefined;
};

const encodeArgs = async (clip: Clip): Promise<string[]> => {
  if (isHdr(clip.video) && !(await canToneMap())) {
    throw new MediaRejection("This server can't convert HDR video. Export it as SDR (Rec. 709)");
  }
  const sample = hasAlpha(clip.video) && (await frameOf(clip.path, clip, clip.durationSec / 2));
  return [
    ...["-vf", filtersFor(clip, sample ? backdropFor(sample) : null), "-threads", THREADS],
    ...[
      "-c:v",
      "libx264",
      "-preset",
      "veryfast",
      "-crf",
      "20",
      "-maxrate",
      "14M",
      "-bufsize",
      "28M",
    ],
  ];
};

const soundArgs = ({ audio }: Clip, isCopy: boolean): string[] => {
  if (!audio) return [];
  const fits = isCopy && audio.codec_name === "aac" && audio.channels <= 2;
  const codec = fits ? ["copy"] : ["aac", "-b:a", "160k", "-ac", "2", "-ar", "48000"];
  return ["-map", `0:${audio.index}`, "-c:a", ...codec];
};

const writeMp4 = async (clip: Clip, path: string): Promise<void> => {
  const isCopy = playsEverywhere(clip) && !(await hasHiddenFrames(clip));
  const args = [
    ...["-xerror", "-threads", THREADS, "-filter_threads", THREADS, ...inputArgs(clip.path)],
    ...["-map", `0:${clip.video.index}`, ...(isCopy ? COPY_ARGS : await encodeArgs(clip))],
    ...soundArgs(clip, isCopy),
    ...["-map_metadata", "-1", "-map_chapters", "-1", ...BT709_TAGS],
    // The length that was judged is the length that is served, whatever the streams hold.
    ...["-t", clip.durationSec.toFixed(3), "-movflags", "+faststart", "-f", "mp4", path],
  ];
  await run("ffmpeg", args, ENCODE_SECONDS);
};

const saveMp4 = async (path: string, save: Workshop["save"]): Promise<string> => {
  const file = await open(path);
  const stream = file.createReadStream();
  try {
    return await save("full.mp4", { stream, sizeBytes: (await file.stat()).size });
  } finally {
    stream.destroy();
  }
};

export const renderVideo = (original: Original, { limits, save }: Workshop): Promise<Renditions> =>
  withScratchFolder(async (folder) => {
    const [source, served] = [join(folder, "source"), join(folder, "served")];
    await writeFile(source, await original.open());
    if (!(await isWholeMp4(source))) throw damaged();
    const clip = await probeClip(source);
    enforceRules({ kind: "video", ...clip }, limits);
    await writeMp4(clip, served);

    const size = servedSize(clip);
    const opening = await frameOf(served, size, 0);
    if (!opening) throw damaged();
    const poster = await choosePoster(opening, (moment) =>
      frameOf(served, size, moment * clip.durationSec),
    );
    return {
      ...size,
      durationSec: clip.durationSec,
      color: mainColor(poster),
      backdrop: null,
      thumbKey: await save("thumb.webp", await toWebp(fromPixels(poster))),
      fullKey: await saveMp4(served, save),
      lightKey: null,
    };
  });
