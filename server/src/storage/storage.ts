import type { Readable } from "node:stream";

/** Both ends are included, as in HTTP. */
export type ByteRange = { start: number; end: number };

export type Content = Buffer | { stream: Readable; sizeBytes: number };

export type UploadGrant = { key: string; sizeBytes: number; expiresInSec: number };

/** Files by key, such as `media/abc/thumb.webp`. Any method may throw a `StorageError`. */
export type Storage = {
  /** Undefined when there is no such file. */
  sizeOf: (key: string) => Promise<number | undefined>;
  /** Undefined when there is no such file. */
  read: (key: string, range?: ByteRange) => Promise<Readable | undefined>;
  /** The file's first bytes, in a buffer of the caller's own. Undefined when there is no such file. */
  readBytes: (key: string, count: number) => Promise<Buffer | undefined>;
  /** The file appears whole or not at all. */
  write: (key: string, content: Content) => Promise<void>;
  /** Removes every file whose key starts with `<folder>/`. */
  removeFolder: (folder: string) => Promise<void>;
  /** Present when clients send their files straight to the store, and not through the server. */
  directUploads?: { origin: string; urlFor: (grant: UploadGrant) => Promise<string> };
};

/** The store is out of reach or refuses to work. It says nothing about the file. */
export class StorageError extends Error {
  override name = "StorageError";

  constructor(cause: unknown) {
    super("Storage is unavailable", { cause });
  }
}
