import type { MediaKind } from "@tackwall/contract/vocabulary";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import type { ShotStatus } from "#server/db/models/shot";
import type { Job } from "#server/jobs/job";
import { MediaRejection } from "#server/media/rejection";
import { renderShot } from "#server/media/render-shot";
import { advanceMedia } from "./media-state";
import { renderUpload } from "./render-upload";
import { readUpload } from "./uploads";

type Task = { mediaId: string; ownerId: string };
type Outcome = { status: ShotStatus; publishedAt?: Date; failureReason?: string };

/** About five minutes of waiting for storage to come back. */
const TRIES = 9;

/** False when the shot was deleted meanwhile. */
const settleShot = async (
  { db }: Context,
  { mediaId, ownerId }: Task,
  { status, publishedAt, failureReason }: Outcome,
): Promise<boolean> => {
  const changed = await db.prepared(sql`
    UPDATE shots SET status = ${status}, published_at = ${publishedAt}, failure_reason = ${failureReason}
    WHERE media_id = ${mediaId} AND status = 'processing' RETURNING id`);
  await db.signal("member", ownerId);
  return changed.length > 0;
};

const failShot = (context: Context, task: Task, failureReason: string): Promise<void> =>
  context.db.transaction(async () => {
    if (await advanceMedia(context, task.mediaId, "reject")) {
      await settleShot(context, task, { status: "failed", failureReason });
    }
  });

const processShot = async (context: Context, task: Task): Promise<void> => {
  const media = await readUpload(context, task.mediaId);
  if (media?.state !== "uploaded") return;
  try {
    await renderUpload(context, media, {
      render: renderShot,
      adopt: async (renditions) =>
        (await advanceMedia(context, media.id, "finish", renditions)) &&
        settleShot(context, task, { status: "published", publishedAt: new Date() }),
    });
  } catch (error) {
    if (!(error instanceof MediaRejection)) throw error;
    context.log.info({ err: error, mediaId: media.id }, "An upload was rejected");
    await failShot(context, task, error.message);
  }
};

const processingJob = (kind: MediaKind, concurrency: number): Job<Task> => ({
  name: `process-${kind}`,
  concurrency,
  tries: TRIES,
  run: processShot,
  giveUp: (context, task) => failShot(context, task, "Processing failed on our side. Try again"),
});

/** Each kind has a queue of its own, so that a picture never waits behind slower work. */
export const PROCESSING_JOBS: Record<MediaKind, Job<Task>> = {
  image: processingJob("image", 2),
  gif: processingJob("gif", 1),
  video: processingJob("video", 1),
};
