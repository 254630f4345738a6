import type { AvatarCrop, Me } from "@tackwall/contract/schemas/user";
import pLimit from "p-limit";
import type { Context } from "#server/context";
import type { MediaAssetFields } from "#server/db/models/media-asset";
import type { UserFields } from "#server/db/models/user";
import { changeAccount } from "#server/features/account/service";
import { readMe } from "#server/features/profiles/service";
import { advanceMedia } from "#server/features/publishing/media-state";
import { removeMedia } from "#server/features/publishing/removal";
import { renderUpload } from "#server/features/publishing/render-upload";
import { findUpload, inspectUpload, uploadInUse } from "#server/features/publishing/uploads";
import { invalid, unavailable } from "#server/http/errors";
import { renderAvatar } from "#server/media/avatar";
import { MediaRejection } from "#server/media/rejection";

const MAX_WAITING = 32;

// Avatars are made within the request, so no job queue bounds the memory that this process spends.
const inTurn = pLimit(1);

const swapAvatar = (
  context: Context,
  userId: string,
  avatar: Pick<UserFields, "avatarMediaId" | "avatarKey">,
): Promise<void> =>
  changeAccount(context, userId, async (user) => {
    const previousId = user.avatarMediaId;
    await user.update(avatar);
    if (previousId) await removeMedia(context, [previousId]);
  });

const makeAvatar = async (
  context: Context,
  media: MediaAssetFields,
  crop?: AvatarCrop,
): Promise<void> => {
  if (inTurn.pendingCount >= MAX_WAITING)
    throw unavailable(new Error("Too many avatars are waiting"));
  const type = await inspectUpload(context, media);
  await renderUpload(
    context,
    { ...media, ...type },
    {
      render: (original, workshop) => inTurn(() => renderAvatar(original, workshop, crop)),
      adopt: async (renditions) => {
        if (!(await advanceMedia(context, media.id, "claim", { ...type, purpose: "avatar" })))
          return false;
        await advanceMedia(context, media.id, "finish", renditions);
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
