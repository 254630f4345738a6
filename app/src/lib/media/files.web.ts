import { createStore, del, get, set } from "idb-keyval";
import { blobAt, headOf } from "./blobs";
import type { Files } from "./files";

// Bytes, not the Blob: that may only point at a file which its owner can move.
type Kept = { type: string; bytes: ArrayBuffer };

const store = createStore("tackwall", "drafts");
const uris = new Map<string, string>();

export const files: Files = {
  inspect: async (uri) => {
    const blob = await blobAt(uri);
    return { sizeBytes: blob.size, head: await headOf(blob) };
  },
  keep: async (name, uri) => {
    const blob = await blobAt(uri);
    await set(name, { type: blob.type, bytes: await blob.arrayBuffer() } satisfies Kept, store);
  },
  locate: async (name) => {
    const kept = uris.has(name) ? undefined : await get<Kept>(name, store);
    if (kept && !uris.has(name))
      uris.set(name, URL.createObjectURL(new Blob([kept.bytes], { type: kept.type })));
    return uris.get(name);
  },
  forget: async (name) => {
    URL.revokeObjectURL(uris.get(name) ?? "");
    uris.delete(name);
    await del(name, store);
  },
};
