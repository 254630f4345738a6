import { open } from "node:fs/promises";

const MAX_BOXES = 20_000;
const ESSENTIAL_BOXES = ["moov", "moof", "mdat"];

/** A cut-off MP4 or MOV still probes at full length. Its box lengths give it away. */
export const isWholeMp4 = async (path: string): Promise<boolean> => {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const seen: string[] = [];
    for (let start = 0, count = 0; start + 8 <= size; count += 1) {
      if (count > MAX_BOXES) return false;
      const { buffer: header } = await file.read(Buffer.alloc(16), 0, 16, start);
      const type = header.toString("latin1", 4, 8);
      const stated = header.readUInt32BE(0);
      // 1 announces a 64-bit length, and 0 means the rest of the file.
      start += stated === 1 ? Number(header.readBigUInt64BE(8)) : stated || size - start;
      // Some phones append notes of their own that aren't boxes, so only these must fit.
      if (!ESSENTIAL_BOXES.includes(type)) continue;
      if (start > size) return false;
      seen.push(type);
    }
    return seen.includes("moov") && seen.includes("mdat") && seen.at(-1) !== "moof";
  } finally {
    await file.close();
  }
};
