import type { Shot, ShotDetails } from "@tackwall/contract/schemas/shot";
import type { MediaKind } from "@tackwall/contract/vocabulary";
import type { Context } from "#server/context";
import { readShot, removeShot } from "#server/features/shots/service";
import { ApiError } from "#server/http/errors";
import { advanceMedia } from "./media-state";
import { PROCESSING_JOBS } from "./processing";
import { removeMedia } from "./removal";
import { findUpload, inspectUpload, type Upload, uploadGone, uploadInUse } from "./uploads";

const enqueue = ({ jobs }: Context, media: Upload, kind: MediaKind): Promise<void> =>
  jobs.enqueue(PROCESSING_JOBS[kind], { mediaId: media.id, ownerId: media.ownerId });

/**
 * Runs `attach` and queues the processing in one transaction, unless the upload is already in use.
 * Gives the id of the shot that has the upload, if one has.
 */
const claimUpload = async (
  context: Context,
  media: Upload,
  attach: () => Promise<{ id: string }>,
): Promise<string | undefined> => {
  const type = media.state === "pending" && (await inspectUpload(context, media));
  return context.db.transaction(async () => {
    if (type && (await advanceMedia(context, media.id, "claim", { ...type, purpose: "shot" }))) {
      const shot = await attach();
      await enqueue(context, media, type.kind);
      return shot.id;
    }
    return (await context.models.Shot.findOne({ where: { mediaId: media.id } }))?.id;
  });
};

/** Gives the shot's id. */
export const createShot = async (
  context: Context,
  ownerId: string,
  details: ShotDetails & { mediaId: string },
): Promise<string> => {
  const media = await findUpload(context, ownerId, details.mediaId);
  const shotId = await claimUpload(context, media, () =>
    context.models.Shot.create({ ...details, ownerId }),
  );
  if (!shotId) throw uploadGone();
  return shotId;
};

const replaceFile = async (context: Context, shot: Shot, media: Upload): Promise<void> => {
  const holderId = await claimUpload(context, media, async () => {
    const [changed] = await context.models.Shot.update(
      { mediaId: media.id, status: "processing", failureReason: null },
      { where: { id: shot.id, mediaId: shot.mediaId, status: "failed" } },
    );
    if (!changed) throw new ApiError("conflict", "Only a failed shot can be given a new file");
    await removeMedia(context, [shot.mediaId]);
    return shot;
  });
  if (holderId !== shot.id) throw uploadInUse();
};

const processAgain = (context: Context, media: Upload): Promise<void> =>
  context.db.transaction(async () => {
    if (!(await advanceMedia(context, media.id, "retry"))) return;
    await context.models.Shot.update(
      { status: "processing", failureReason: null },
      { where: { mediaId: media.id, status: "failed" } },
    );
    await enqueue(context, media, media.kind);
  });

/** Repeating a retry that went through changes nothing. */
export const retryShot = async (
  context: Context,
  ownerId: string,
  shotId: string,
  mediaId?: string,
): Promise<void> => {
  const shot = await readShot(context, ownerId, shotId);
  if (shot.ownerId !== ownerId) throw new ApiError("forbidden", "This shot isn't yours");
  const media = await findUpload(context, ownerId, mediaId ?? shot.mediaId);
  if (media.id !== shot.mediaId) await replaceFile(context, shot, media);
  else if (media.state === "rejected") await processAgain(context, media);
};

export const discardMedia = (context: Context, ownerId: string, id: string): Promise<void> =>
  context.db.transaction(async () => {
    const media = await context.models.MediaAsset.findOne({ where: { id, ownerId }, lock: true });
    const shot = media && (await context.models.Shot.findOne({ where: { mediaId: id } }));
    if (!media || shot?.status === "deleted") throw uploadGone();
    if (media.state === "ready") throw new ApiError("conflict", "This upload is already published");
    await (shot ? removeShot(context, shot.id) : removeMedia(context, [id]));
  });
