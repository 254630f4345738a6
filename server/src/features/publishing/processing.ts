import type { MediaKind } from "@tackwall/contract/vocabulary";
import type { Context } from "#server/context";
import type { ShotFields } from "#server/db/models/shot";
import type { Job } from "#server/jobs/job";
import { MediaRejection } from "#server/media/rejection";
import { renderShot } from "#server/media/render-shot";
import { advanceMedia } from "./media-state";
import { renderUpload } from "./render-upload";
import { readUpload } from "./uploads";

type Task = { mediaId: string; ownerId: string };

/** About five minutes of waiting for storage to come back. */
const TRIES = 9;

/** False when the shot was deleted meanwhile. */
const settleShot = async (
  { db, models }: Context,
  { mediaId, ownerId }: Task,
  outcome: Partial<ShotFields>,
): Promise<boolean> => {
  const [changed] = await models.Shot.update(outcome, { where: { mediaId, status: "processing" } });
  await db.signal("member", ownerId);
  return changed > 0;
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
