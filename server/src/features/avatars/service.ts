import type { AvatarCrop, Me } from "@tackwall/contract/schemas/user";
import pLimit from "p-limit";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import type { UserFields } from "#server/db/models/user";
import { fromHeldAccount } from "#server/features/account/service";
import { signInExpired } from "#server/features/auth/sessions";
import { readMe } from "#server/features/profiles/service";
import { advanceMedia } from "#server/features/publishing/media-state";
import { removeMedia } from "#server/features/publishing/removal";
import { renderUpload } from "#server/features/publishing/render-upload";
import {
  findUpload,
  inspectUpload,
  type Upload,
  uploadInUse,
} from "#server/features/publishing/uploads";
import { invalid, unavailable } from "#server/http/errors";
import { drawAvatar, saveAvatar } from "#server/media/avatar";
import { MediaRejection } from "#server/media/rejection";

const MAX_WAITING = 32;

// Avatars are made within the request, so no job queue bounds the memory that this process spends.
// Three at once leave one of Node's four pool threads to files.
const inTurn = pLimit(3);

const swapAvatar = (
  context: Context,
  userId: string,
  { avatarMediaId, avatarKey }: Pick<UserFields, "avatarMediaId" | "avatarKey">,
): Promise<void> =>
  context.db.transaction(async () => {
    const [previous] = await context.db.prepared<{ mediaId: string | null }>(sql`
      UPDATE users SET avatar_media_id = ${avatarMediaId}, avatar_key = ${avatarKey}
      FROM (SELECT id, avatar_media_id ${fromHeldAccount(userId)}) AS previous
      WHERE users.id = previous.id RETURNING previous.avatar_media_id AS "mediaId"`);
    if (!previous) throw signInExpired();
    if (previous.mediaId) await removeMedia(context, [previous.mediaId]);
  });

const makeAvatar = async (context: Context, media: Upload, crop?: AvatarCrop): Promise<void> => {
  if (inTurn.pendingCount >= MAX_WAITING)
    throw unavailable(new Error("Too many avatars are waiting"));
  const type = await inspectUpload(context, media);
  await renderUpload(
    context,
    { ...media, ...type },
    {
      render: async (original, workshop) =>
        saveAvatar(await inTurn(() => drawAvatar(original, workshop.limits, crop)), workshop),
      adopt: async (renditions) => {
        const fields = { ...type, ...renditions, purpose: "avatar" } as const;
        if (!(await advanceMedia(context, media.id, "finishAtOnce", fields))) return false;
        await swapAvatar(context, media.ownerId, {
          avatarMediaId: media.id,
          avatarKey: renditions.fullKey,
        });
        return true;
      },
    },
  ).catch((error: unknown) => {
    throw error instanceof MediaRejection ? invalid("mediaId", error.message) : error;
  });
};

/** Repeating it with the same upload changes nothing. */
export const setAvatar = async (
  context: Context,
  userId: string,
  { mediaId, crop }: { mediaId: string; crop?: AvatarCrop },
): Promise<Me> => {
  const media = await findUpload(context, userId, mediaId);
  if (media.state === "pending") await makeAvatar(context, media, crop);
  else if (media.purpose !== "avatar") throw uploadInUse();
  return readMe(context, userId);
};

export const removeAvatar = async (context: Context, userId: string): Promise<Me> => {
  await swapAvatar(context, userId, { avatarMediaId: null, avatarKey: null });
  return readMe(context, userId);
};
