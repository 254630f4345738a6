import { crc32, deflateSync } from "node:zlib";
import { damaged } from "#server/media/rejection";
import { impliedProfile } from "./png-color";

const SIGNATURE_BYTES = 8;
const FRAMING_BYTES = 12;

const KEPT_CHUNKS: ReadonlySet<string> = new Set([
  ...["IHDR", "PLTE", "tRNS", "IDAT", "IEND"],
  ...["iCCP", "sRGB", "gAMA", "cHRM", "cICP"],
  ...["acTL", "fcTL", "fdAT"],
]);

export const pngChunk = (type: string, data: Uint8Array): Buffer => {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
};

function* chunksOf(file: Buffer): Generator<[type: string, chunk: Buffer]> {
  let start = SIGNATURE_BYTES;
  while (start + FRAMING_BYTES <= file.length) {
    const end = start + FRAMING_BYTES + file.readUInt32BE(start);
    if (end > file.length) break;
    const type = file.toString("latin1", start + 4, start + 8);
    yield [type, file.subarray(start, end)];
    if (type === "IEND") return;
    start = end;
  }
  throw damaged();
}

/** The parts that hold pixels, colour and animation. Throws when the file is cut off or fails a checksum. */
export function* pngEssentials(file: Buffer): Generator<Buffer> {
  yield file.subarray(0, SIGNATURE_BYTES);
  for (const [type, chunk] of chunksOf(file)) {
    if (!KEPT_CHUNKS.has(type)) continue;
    if (crc32(chunk.subarray(4, -4)) !== chunk.readUInt32BE(chunk.length - 4)) throw damaged();
    yield chunk;
  }
}

/** Browsers obey every way in which a PNG can state its colours, and sharp only an ICC profile. */
export const withImpliedProfile = (file: Buffer): Buffer => {
  const header = new Map<string, Buffer>();
  for (const [type, chunk] of chunksOf(file)) {
    if (type === "IDAT") break;
    if (KEPT_CHUNKS.has(type)) header.set(type, chunk.subarray(8, -4));
  }
  const profile = impliedProfile(header);
  if (!profile) return file;
  const at = SIGNATURE_BYTES + FRAMING_BYTES + file.readUInt32BE(SIGNATURE_BYTES);
  const data = Buffer.concat([Buffer.from("ICC\0\0"), deflateSync(profile)]);
  return Buffer.concat([file.subarray(0, at), pngChunk("iCCP", data), file.subarray(at)]);
};
