import { damaged } from "#server/media/rejection";

const HEADER_BYTES = 13;
const FRAME = 0x2c;
const FRAME_HEADER_BYTES = 10;
const EXTENSION = 0x21;
const FRAME_CONTROL = 0xf9;
const APPLICATION = 0xff;
const TRAILER = 0x3b;
const LOOP_LABELS = ["NETSCAPE2.0", "ANIMEXTS1.0"];

const paletteBytes = (flags = 0): number => (flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0);

const endOfData = (file: Buffer, from: number): number => {
  for (let at = from; at < file.length; at += file.readUInt8(at) + 1) {
    if (file[at] === 0) return at + 1;
  }
  throw damaged();
};

const endOfBlock = (file: Buffer, start: number): number => {
  if (file[start] === EXTENSION) return endOfData(file, start + 2);
  if (file[start] !== FRAME) throw damaged();
  return endOfData(file, start + FRAME_HEADER_BYTES + paletteBytes(file[start + 9]) + 1);
};

const isKept = (block: Buffer): boolean =>
  block[0] === FRAME ||
  block[1] === FRAME_CONTROL ||
  (block[1] === APPLICATION && LOOP_LABELS.includes(block.toString("latin1", 3, 14)));

/** The parts that hold frames, their delays and the loop count. Throws when the file is cut off. */
export function* gifEssentials(file: Buffer): Generator<Buffer> {
  let start = HEADER_BYTES + paletteBytes(file[10]);
  yield file.subarray(0, start);
  while (file[start] !== TRAILER) {
    const block = file.subarray(start, endOfBlock(file, start));
    if (isKept(block)) yield block;
    start += block.length;
  }
  yield file.subarray(start, start + 1);
}
