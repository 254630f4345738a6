import { randomUUID } from "node:crypto";
import {
  access,
  type FileHandle,
  mkdir,
  open,
  rename,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { join } from "node:path";
import { PUBLIC_ROOT } from "./keys";
import { type Content, type Storage, StorageError } from "./storage";

const unless = <Value>(code: string, attempt: Promise<Value>): Promise<Value | undefined> =>
  attempt.catch((error: NodeJS.ErrnoException) => {
    if (error.code === code) return undefined;
    throw error;
  });

/** One level at a time, since a recursive mkdir would put an empty root in place of a lost one. */
const makeFoldersFor = async (root: string, key: string): Promise<void> => {
  let folder = root;
  for (const name of key.split("/").slice(0, -1)) {
    folder = join(folder, name);
    await unless("EEXIST", mkdir(folder));
  }
};

const writeWhole = async (path: string, content: Content): Promise<void> => {
  const partPath = `${path}.${randomUUID()}.part`;
  try {
    await writeFile(partPath, Buffer.isBuffer(content) ? content : content.stream, { flush: true });
    await rename(partPath, path);
  } catch (error) {
    await rm(partPath, { force: true });
    throw error;
  }
};

const readAndClose = async (file: FileHandle, count: number): Promise<Buffer> => {
  const bytes = Buffer.allocUnsafeSlow(count);
  let length = 0;
  try {
    while (length < count) {
      const { bytesRead } = await file.read(bytes, length, count - length);
      if (bytesRead === 0) break;
      length += bytesRead;
    }
  } finally {
    await file.close();
  }
  return bytes.subarray(0, length);
};

/** Keeps files in a folder, which is made if it is missing. */
export const createFolderStorage = async (root: string): Promise<Storage> => {
  // A volume that went away must not pass for an empty one, though its mount point stays.
  const landmark = join(root, PUBLIC_ROOT);
  await mkdir(landmark, { recursive: true });

  const unlessMissing = async <Value>(attempt: Promise<Value>): Promise<Value | undefined> => {
    const found = await unless("ENOENT", attempt);
    if (!found) await access(landmark);
    return found;
  };

  const at = async <Value>(key: string, use: (path: string) => Promise<Value>): Promise<Value> => {
    try {
      return await use(join(root, key));
    } catch (error) {
      throw new StorageError(error);
    }
  };

  return {
    sizeOf: (key) => at(key, async (path) => (await unlessMissing(stat(path)))?.size),
    read: (key, range) =>
      at(key, async (path) => (await unlessMissing(open(path)))?.createReadStream(range)),
    readBytes: (key, count) =>
      at(key, (path) => unlessMissing(open(path).then((file) => readAndClose(file, count)))),
    write: (key, content) =>
      at(key, async (path) => {
        await access(landmark);
        await makeFoldersFor(root, key);
        await writeWhole(path, content);
      }),
    removeFolder: (folder) =>
      at(folder, async (path) => {
        await access(landmark);
        await rm(path, { recursive: true, force: true });
      }),
  };
};
