import { randomBytes } from "node:crypto";
import type { Context } from "#server/context";
import { MediaRejection } from "#server/media/rejection";
import type { Original, Renditions, Workshop } from "#server/media/types";
import { publicFolder } from "#server/storage/keys";
import { removeFilesJob } from "./removal";
import type { Upload } from "./uploads";

type Steps = {
  render: (original: Original, workshop: Workshop) => Promise<Renditions>;
  /** Runs in a transaction. False means that the files are no longer wanted. */
  adopt: (renditions: Renditions) => Promise<boolean>;
};

const requireFile = <File>(file: File | undefined): File => {
  if (!file) throw new MediaRejection("The uploaded file is missing. Upload it again");
  return file;
};

/**
 * Each attempt writes to a new folder with a secret name, so nobody can fetch its files before
 * they are adopted, and a later attempt can't change them.
 */
export const renderUpload = async (
  { settings, db, jobs, storage }: Context,
  { id, mime, sizeBytes, originalKey }: Upload,
  { render, adopt }: Steps,
): Promise<void> => {
  const folder = `${publicFolder(id)}/${randomBytes(9).toString("hex")}`;
  const writes: Promise<void>[] = [];
  const attempt = new AbortController();

  const original: Original = {
    mime,
    sizeBytes,
    open: () => storage.read(originalKey, { start: 0, end: sizeBytes - 1 }).then(requireFile),
    read: () => storage.readBytes(originalKey, sizeBytes).then(requireFile),
  };
  const save: Workshop["save"] = async (name, content) => {
    // A step that outlives a failed one must not write after the folder was cleared.
    attempt.signal.throwIfAborted();
    const key = `${folder}/${name}`;
    const write = storage.write(key, content);
    writes.push(write);
    await write;
    return key;
  };
  const discard = async (): Promise<void> => {
    attempt.abort();
    await Promise.allSettled(writes);
    if (writes.length > 0) await jobs.enqueue(removeFilesJob, { folders: [folder] });
  };

  const renditions = await render(original, { limits: settings.limits, save }).catch(
    async (error: unknown) => {
      await discard();
      throw error;
    },
  );
  // A transaction that throws may still have committed, so then the files must stay.
  if (!(await db.transaction(() => adopt(renditions)))) await discard();
};
