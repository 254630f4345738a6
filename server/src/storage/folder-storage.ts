import { randomUUID } from "node:crypto";
import { access, mkdir, open, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { type Content, type Storage, StorageError } from "./storage";

const unlessMissing = <Value>(attempt: Promise<Value>): Promise<Value | undefined> =>
  attempt.catch((error: NodeJS.ErrnoException) => {
    if (error.code === "ENOENT") return undefined;
    throw error;
  });

const writeWhole = async (path: string, content: Content): Promise<void> => {
  const partPath = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(partPath, Buffer.isBuffer(content) ? content : content.stream, { flush: true });
    await rename(partPath, path);
  } catch (error) {
    await rm(partPath, { force: true });
    throw error;
  }
};

/** Keeps files in a folder, which is made if it is missing. */
export const createFolderStorage = async (root: string): Promise<Storage> => {
  await mkdir(root, { recursive: true });

  const at = async <Value>(key: string, use: (path: string) => Promise<Value>): Promise<Value> => {
    try {
      // A volume that went away must not pass for an empty one.
      await access(root);
      return await use(join(root, key));
    } catch (error) {
      throw new StorageError(error);
    }
  };

  return {
    sizeOf: (key) => at(key, async (path) => (await unlessMissing(stat(path)))?.size),
    read: (key, range) =>
      at(key, async (path) => (await unlessMissing(open(path)))?.createReadStream(range)),
    write: (key, content) => at(key, (path) => writeWhole(path, content)),
    removeFolder: (folder) => at(folder, (path) => rm(path, { recursive: true, force: true })),
  };
};
