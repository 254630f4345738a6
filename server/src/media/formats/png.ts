import { crc32 } from "node:zlib";
import { damaged } from "#server/media/rejection";

const SIGNATURE_BYTES = 8;
const FRAMING_BYTES = 12;

const KEPT_CHUNKS: ReadonlySet<string> = new Set([
  ...["IHDR", "PLTE", "tRNS", "IDAT", "IEND"],
  ...["iCCP", "sRGB", "gAMA", "cHRM", "cICP"],
  ...["acTL", "fcTL", "fdAT"],
]);

/** Leaves only pixels, colour and animation. Throws when the file is cut off or fails a checksum. */
export const stripPng = (file: Buffer): Buffer => {
  const kept = [file.subarray(0, SIGNATURE_BYTES)];
  let start = SIGNATURE_BYTES;
  while (start + FRAMING_BYTES <= file.length) {
    const end = start + FRAMING_BYTES + file.readUInt32BE(start);
    if (end > file.length) break;
    const type = file.toString("latin1", start + 4, start + 8);
    if (KEPT_CHUNKS.has(type)) {
      if (crc32(file.subarray(start + 4, end - 4)) !== file.readUInt32BE(end - 4)) break;
      kept.push(file.subarray(start, end));
    }
    if (type === "IEND") return Buffer.concat(kept);
    start = end;
  }
  throw damaged();
};
