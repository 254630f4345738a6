import { MEDIA_PROBLEMS } from "@tackwall/contract/media-rules";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  drawQuadrants,
  expectQuadrants,
  ffmpeg,
  inspectServedVideo,
  QUADRANTS,
  render,
  SECRET,
} from "#test/support/media";
import { mediaCase } from "#test/support/media-case";
import { canToneMap } from "./ffmpeg";

const [RED, GREEN, BLUE, YELLOW] = QUADRANTS;

const tags = (matrix, primaries, transfer) =>
  `setparams=colorspace=${matrix}:color_primaries=${primaries}:color_trc=${transfer} -colorspace ${matrix} -color_primaries ${primaries} -color_trc ${transfer}`;
const yuv = (matrix, range = "tv") =>
  `scale=out_color_matrix=${matrix}:out_range=${range},format=yuv420p`;
const BT709 = `${yuv("bt709")},${tags("bt709", "bt709", "bt709")}`;

const film = async (args, { picture = drawQuadrants(160, 120), seconds = 0.4, ...files } = {}) =>
  ffmpeg(`-loop 1 -r 10 -f image2 -i in.png ${args} -t ${seconds} -f mov`, {
    "in.png": await picture.png().toBuffer(),
    ...files,
  });

const expectServed = async (file, facts, colors = QUADRANTS, tolerance = 5) => {
  const shot = await render(file);
  const served = await inspectServedVideo(shot.full);
  expect(served).toMatchObject({ width: 160, height: 120, ...facts });
  expect(shot).toMatchObject({ width: served.width, height: served.height });
  await expectQuadrants(served.firstFrame, colors, tolerance);
  await expectQuadrants(shot.thumb, colors, tolerance);
  return shot;
};

const plain = await film(`-vf ${BT709} -movflags +faststart`);
const hasZscale = await canToneMap();

test.each([
  ["turned right", [0, 1, -1, 0], [BLUE, RED, YELLOW, GREEN]],
  ["upside down", [-1, 0, 0, -1], [YELLOW, BLUE, GREEN, RED]],
  ["turned left", [0, -1, 1, 0], [GREEN, YELLOW, RED, BLUE]],
  ["mirrored", [-1, 0, 0, 1], [GREEN, RED, YELLOW, BLUE]],
  ["flipped", [1, 0, 0, -1], [BLUE, YELLOW, RED, GREEN]],
  ["mirrored and turned left", [0, 1, 1, 0], [RED, BLUE, GREEN, YELLOW]],
  ["mirrored and turned right", [0, -1, -1, 0], [YELLOW, GREEN, BLUE, RED]],
])("a video that is shown %s is served that way", async (_how, matrix, colors) => {
  const file = Buffer.from(plain);
  for (const [index, offset] of [44, 48, 56, 60].entries()) {
    file.writeInt32BE(matrix[index] * 0x10000, file.indexOf("tkhd") + offset);
  }
  await expectServed(file, matrix[0] ? {} : { width: 120, height: 160 }, colors);
});

test.each([
  ["non-square pixels", `-vf setsar=3/2,${BT709}`, { width: 240 }],
  ["BT.601", `-vf ${yuv("bt601")},${tags("smpte170m", "smpte170m", "smpte170m")}`],
  [
    "no colour tags at a small size",
    `-vf ${yuv("bt601")},${tags("unknown", "unknown", "unknown")}`,
  ],
  ["full range", `-vf ${yuv("bt709", "pc")},${tags("bt709", "bt709", "bt709")} -color_range pc`],
  [
    "BT.601 at full range",
    `-vf ${yuv("bt601", "pc")},${tags("bt470bg", "bt709", "bt709")} -color_range pc`,
  ],
  ["the BT.2020 matrix", `-vf ${yuv("bt2020")},${tags("bt2020nc", "bt709", "bt709")}`],
  ["the FCC matrix", `-vf ${yuv("fcc")},${tags("fcc", "bt709", "bt709")}`],
  ["the SMPTE 240M matrix", `-vf ${yuv("smpte240m")},${tags("smpte240m", "bt709", "bt709")}`],
  ["interlacing", `-vf setfield=tff,${BT709} -flags +ildct+ilme`],
  ["240 frames a second", `-vf fps=240,${BT709} -c:v mpeg4`, { frames: 24 }],
  [
    "ProRes and surround PCM",
    `-f lavfi -i sine -vf ${BT709} -c:v prores -c:a pcm_s16le -ac 6`,
    { hasAudio: true },
  ],
])("a video with %s looks as it did", async (_trait, args, facts = {}) => {
  await expectServed(await film(args), facts);
});

test("a transparent video is put on a backdrop that suits it", async () => {
  const [black, white] = [0, 255].map((level) => [level, level, level]);
  const file = await film("-c:v qtrle", {
    picture: drawQuadrants(160, 120, [black, null, null, black]),
  });
  await expectServed(file, {}, [black, white, white, black]);
});

describe.runIf(hasZscale)("with zscale", () => {
  test("a Display P3 screen recording keeps its colours", async () => {
    const toP3 =
      "format=gbrp,zscale=pin=bt709:tin=iec61966-2-1:p=smpte432:t=iec61966-2-1:m=bt709:r=tv";
    await expectServed(
      await film(`-vf ${toP3},format=yuv420p,${tags("bt709", "smpte432", "iec61966-2-1")}`),
    );
  });

  test("a PQ video is tone-mapped", async () => {
    const midtones = QUADRANTS.map((color) => color.map((level) => Math.round(level * 0.7)));
    const toPq =
      "format=gbrp,zscale=pin=bt709:tin=bt709:p=bt2020:t=smpte2084:m=bt2020nc:r=tv:npl=203";
    const file = await film(
      `-vf ${toPq},format=yuv420p10le,${tags("bt2020nc", "bt2020", "smpte2084")}`,
      {
        picture: drawQuadrants(160, 120, midtones),
      },
    );
    await expectServed(file, {}, midtones, 8);
  });
});

test("a video that already fits keeps its exact frames", async () => {
  const checksums = (video) => ffmpeg("-i video -f md5", { video });
  expect(await checksums((await render(plain)).full)).toEqual(await checksums(plain));
});

test.each([
  ["copied", BT709],
  ["encoded", `setsar=2,${BT709}`],
])(
  "tags, chapters, other tracks and in-stream notes are dropped when it is %s",
  async (_way, filters) => {
    const file = await film(
      `-f lavfi -i sine -f srt -i subtitles -f ffmetadata -i chapters -map 0 -map 1 -map 2 -map_chapters 3
     -vf ${filters} -c:s mov_text -timecode 01:00:00:00 -movflags use_metadata_tags
     -metadata com.apple.quicktime.location.ISO6709=${SECRET} -metadata:s handler_name=${SECRET}
     -metadata:s:v encoder=${SECRET}
     -bsf:v h264_metadata=sei_user_data=086f3693-b7b3-4f2c-9653-21492feee5b8+${SECRET}`,
      {
        subtitles: `1\n00:00:00,000 --> 00:00:00,300\n${SECRET}\n`,
        chapters: `;FFMETADATA1\n[CHAPTER]\nTIMEBASE=1/10\nSTART=0\nEND=3\ntitle=${SECRET}\n`,
      },
    );
    expect(file.toString("latin1").split(SECRET).length).toBeGreaterThan(7);
    const { full } = await render(file);
    expect(full.includes(SECRET)).toBe(false);
    expect(await inspectServedVideo(full)).toMatchObject({ hasAudio: true });
  },
);

test("frames that were trimmed away aren't served", async () => {
  const trimmed = await ffmpeg("-ss 0.2 -i plain -c copy -f mov", { plain });
  await expectServed(trimmed, { frames: 2 });
});

test("the thumbnail of a video that fades in isn't blank", async () => {
  const { thumb } = await render(await film(`-vf fade=in:0:3,${BT709}`, { seconds: 1 }));
  await expectQuadrants(thumb);
});

describe("a cut-off video is refused", () => {
  test.each(["30.2-seconds.mp4", "audio-gps-moov-last.mp4"])("wherever %s is cut", async (name) => {
    const file = mediaCase(name);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 12, max: file.length - 1 }), async (length) => {
        await expect(render(file.subarray(0, length))).rejects.toThrow(MEDIA_PROBLEMS.damaged);
      }),
    );
  });

  test("when its last box claims only the rest of the file", async () => {
    const at = plain.indexOf("mdat");
    const openEnded = Buffer.from(plain).fill(0, at - 4, at);
    await expectServed(openEnded);
    await expect(render(openEnded.subarray(0, -20))).rejects.toThrow(MEDIA_PROBLEMS.damaged);
  });

  test("when it is fragmented", async () => {
    const file = await film(`-vf ${BT709} -g 2 -movflags frag_keyframe+empty_moov`);
    await expectServed(file, { frames: 4 });
    const cut = file.subarray(0, file.lastIndexOf("mdat") - 4);
    await expect(render(cut)).rejects.toThrow(MEDIA_PROBLEMS.damaged);
  });

  test("when its end is filled with zeros", async () => {
    const file = Buffer.from(plain).fill(0, plain.length - 40);
    await expect(render(file)).rejects.toThrow(MEDIA_PROBLEMS.damaged);
  });
});

test("sound alone is refused, and so is too large a frame", async () => {
  await expect(render(await ffmpeg("-f lavfi -i sine=d=0.2 -f mp4"))).rejects.toThrow("no video");
  await expect(render(plain, undefined, { videoSide: 100 })).rejects.toThrow("at most 100 pixels");
});
