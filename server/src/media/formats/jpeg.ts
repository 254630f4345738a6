import { damaged } from "#server/media/rejection";

const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
const APP2 = 0xe2;
const APP14 = 0xee;
const JFIF_BYTES_WITHOUT_THUMBNAIL = 18;

/** Passes over stuffed bytes, padding and restart markers, which belong to the pixels. */
const nextMarker = (file: Buffer, from: number): number => {
  for (let at = file.indexOf(0xff, from); at !== -1; at = file.indexOf(0xff, at + 1)) {
    const code = file[at + 1] ?? 0;
    if (code >= 0xc0 && code !== 0xff && (code < 0xd0 || code > 0xd7)) return at;
  }
  throw damaged();
};

/** Of the application and comment segments, only three say how to show the picture. */
const isKept = (code: number, segment: Buffer): boolean => {
  const label = segment.toString("latin1", 4, 16);
  return (
    code < APP0 ||
    (code === APP0 &&
      label.startsWith("JFIF") &&
      segment.length === JFIF_BYTES_WITHOUT_THUMBNAIL) ||
    (code === APP2 && label.startsWith("ICC_PROFILE")) ||
    (code === APP14 && label.startsWith("Adobe"))
  );
};

/**
 * The parts that hold pixels and colour, without what phones append after the picture, such as a
 * motion photo's video. Throws when the file is cut off.
 */
export function* jpegEssentials(file: Buffer): Generator<Buffer> {
  yield file.subarray(0, 2);
  let start = nextMarker(file, 2);
  while (file[start + 1] !== END_OF_IMAGE) {
    if (start + 4 > file.length) throw damaged();
    const code = file.readUInt8(start + 1);
    const end = start + 2 + file.readUInt16BE(start + 2);
    const next = nextMarker(file, end);
    const segment = file.subarray(start, code === START_OF_SCAN ? next : end);
    if (isKept(code, segment)) yield segment;
    start = next;
  }
  yield file.subarray(start, start + 2);
}
