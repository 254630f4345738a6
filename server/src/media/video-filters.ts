import type { Backdrop } from "@tackwall/contract/vocabulary";
import { BACKDROP_LEVELS } from "./look";
import type { Size } from "./types";
import type { Clip, Stream } from "./video-probe";

const MAX_FRAME_RATE = 60;
const MAX_H264_LEVEL = 52;
const PLAYABLE_PROFILES = ["Constrained Baseline", "Baseline", "Main", "High"];
const HDR_TRANSFERS = ["arib-std-b67", "smpte2084"];
const WIDE_PRIMARIES = ["bt2020", "smpte431", "smpte432"];

/** From ffprobe's names to the scale filter's. */
const MATRICES: Record<string, string> = {
  bt709: "bt709",
  bt470bg: "bt601",
  smpte170m: "bt601",
  fcc: "fcc",
  smpte240m: "smpte240m",
  bt2020nc: "bt2020",
  bt2020c: "bt2020",
};

/** From the scale filter's names to the colorspace filter's, where they differ. */
const SPACES: Record<string, string> = { bt601: "smpte170m", bt2020: "bt2020ncl" };

export const EXACT_SCALING = "flags=bicubic+accurate_rnd+full_chroma_int";

/** Players take an untagged video for BT.709 when it is HD, and for BT.601 when it is smaller. */
const matrixOf = ({ color_space, width, height }: Stream): string =>
  MATRICES[color_space] ?? (width >= 1280 || height > 576 ? "bt709" : "bt601");

const isInterlaced = ({ field_order }: Stream): boolean => /^[tb]{2}$/.test(field_order);

const isRgb = ({ pix_fmt }: Stream): boolean => /rgb|bgr|gbr|pal/.test(pix_fmt);

const isWideGamut = (video: Stream): boolean => WIDE_PRIMARIES.includes(video.color_primaries);

export const isHdr = (video: Stream): boolean => HDR_TRANSFERS.includes(video.color_transfer);

export const hasAlpha = ({ pix_fmt }: Stream): boolean =>
  /^(?:yuva|gbrap|ya|argb|abgr|rgba|bgra)/.test(pix_fmt);

const even = (side: number): number => Math.max(2, side - (side % 2));

export const servedSize = ({ width, height }: Size): Size => ({
  width: even(width),
  height: even(height),
});

/** Whether every browser and phone shows this picture correctly as it is. */
export const playsEverywhere = ({ video, isTurned, width, height }: Clip): boolean =>
  video.codec_name === "h264" &&
  PLAYABLE_PROFILES.includes(video.profile) &&
  video.level <= MAX_H264_LEVEL &&
  video.pix_fmt === "yuv420p" &&
  video.color_range !== "pc" &&
  matrixOf(video) === "bt709" &&
  video.width === even(width) &&
  video.height === even(height) &&
  !(isTurned || isInterlaced(video) || isWideGamut(video) || isHdr(video));

const flattenOn = (backdrop: Backdrop): string => {
  const level = BACKDROP_LEVELS[backdrop];
  const ground = `lutrgb=r=${level}:g=${level}:b=${level}:a=255`;
  return `format=rgba,split[work][copy];[copy]${ground}[ground];[ground][work]overlay=format=rgb`;
};

/** White is at 203 nits. Without `agamma=0`, zscale approximates HLG and the result is garish. */
const toneMapping = (video: Stream): string[] => [
  `setparams=color_primaries=${video.color_primaries || "bt2020"}:colorspace=${video.color_space || "bt2020nc"}`,
  "zscale=t=linear:npl=203:agamma=0",
  "format=gbrpf32le",
  "zscale=p=bt709",
  "tonemap=mobius:desat=0",
  "zscale=t=bt709:m=bt709:r=tv",
  "format=yuv420p",
];

/** The colorspace filter changes a matrix dozens of times faster than scale does, but takes no RGB. */
const toBt709Matrix = (matrix: string): string[] => [
  `scale=in_color_matrix=${matrix}:out_color_matrix=${matrix}:out_range=tv:${EXACT_SCALING}`,
  "format=yuv420p",
  ...(matrix === "bt709"
    ? []
    : [`colorspace=all=bt709:iall=bt709:ispace=${SPACES[matrix] ?? matrix}:irange=tv:range=tv`]),
];

const toBt709 = (video: Stream, isFlattened: boolean): string[] => [
  ...toBt709Matrix(isFlattened || isRgb(video) ? "bt709" : matrixOf(video)),
  ...(isWideGamut(video)
    ? [`colorspace=all=bt709:trc=srgb:iall=bt709:itrc=srgb:iprimaries=${video.color_primaries}`]
    : []),
];

/** Makes upright frames progressive, square, even-sided, opaque and BT.709. */
export const filtersFor = (clip: Clip, backdrop: Backdrop | null): string => {
  const { video } = clip;
  const { width, height } = servedSize(clip);
  const isStretched = (video.sample_aspect_ratio ?? 1) !== 1;
  return [
    ...(isInterlaced(video) ? ["yadif"] : []),
    `fps=${Math.min(video.r_frame_rate ?? MAX_FRAME_RATE, MAX_FRAME_RATE)}`,
    // Cutting off an odd row keeps type sharp, where scaling by one pixel would blur it.
    isStretched ? `scale=${width}:${height}` : `crop=${width}:${height}:0:0`,
    "setsar=1",
    ...(backdrop ? [flattenOn(backdrop)] : []),
    ...(isHdr(video) ? toneMapping(video) : toBt709(video, backdrop !== null)),
    "setparams=range=tv:color_primaries=bt709:color_trc=bt709:colorspace=bt709",
    "sidedata=delete",
  ].join(",");
};
