import type { Context } from "#server/context";
import type { Job } from "#server/jobs/job";
import { privateFolder, publicFolder } from "#server/storage/keys";
import { HOUR } from "#server/time";
import { UPLOAD_SECONDS } from "./uploads";

const BATCH_SIZE = 100;

/** By then the upload address has expired, and any upload or processing under way has ended. */
const LAST_WRITE_SECONDS = UPLOAD_SECONDS + 2 * HOUR;

export const removeFilesJob: Job<{ folders: string[] }> = {
  name: "remove-files",
  run: async ({ storage }, { folders }) => {
    for (const folder of folders) await storage.removeFolder(folder);
  },
};

/**
 * Removes the files of these uploads once the current transaction commits. Their rows go too,
 * unless a shot still points at them.
 */
export const removeMedia = ({ db, jobs }: Context, mediaIds: string[]): Promise<void> =>
  db.transaction(async () => {
    if (mediaIds.length === 0) return;
    await db.prepared(
      `DELETE FROM media_assets
       WHERE id = ANY ($1) AND NOT EXISTS (SELECT FROM shots WHERE media_id = media_assets.id)`,
      [mediaIds],
    );
    const folders = [...mediaIds.map(publicFolder), ...mediaIds.map(privateFolder)];
    await jobs.enqueue(removeFilesJob, { folders });
    await jobs.enqueue(removeFilesJob, { folders }, { delaySeconds: LAST_WRITE_SECONDS });
  });

const sweepBatch = (context: Context): Promise<number> =>
  context.db.transaction(async () => {
    const abandoned = await context.db.query<{ id: string }>(
      `SELECT id FROM media_assets
       WHERE state = 'pending' AND created_at < now() - make_interval(secs => $1)
       LIMIT $2 FOR UPDATE SKIP LOCKED`,
      [LAST_WRITE_SECONDS, BATCH_SIZE],
    );
    await removeMedia(
      context,
      abandoned.map(({ id }) => id),
    );
    return abandoned.length;
  });

/** Removes uploads that never became a shot or an avatar. */
export const sweepUploadsJob: Job = {
  name: "sweep-uploads",
  isHourly: true,
  run: async (context) => {
    let swept = BATCH_SIZE;
    while (swept === BATCH_SIZE) swept = await sweepBatch(context);
  },
};
