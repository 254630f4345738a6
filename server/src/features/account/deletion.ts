import { FIELDS } from "@tackwall/contract/fields";
import type { Context } from "#server/context";
import { withdrawMember } from "#server/features/profiles/withdrawal";
import { removeMedia } from "#server/features/publishing/removal";
import { unlinkIdentities } from "#server/features/social/revocation";
import { invalid } from "#server/http/errors";
import type { Job } from "#server/jobs/job";
import { changeAccount, setStanding } from "./service";

export const purgeAccountJob: Job<{ userId: string }> = {
  name: "purge-account",
  tries: 30,
  run: async (context, { userId }) => {
    const { db, models } = context;
    await withdrawMember(context, userId);
    await db.transaction(async () => {
      // The lock holds off an upload that is being recorded, whose files would be missed.
      const user = await models.User.findByPk(userId, { lock: true });
      const assets = await models.MediaAsset.findAll({
        where: { ownerId: userId },
        attributes: ["id"],
      });
      await user?.destroy();
      await removeMedia(
        context,
        assets.map(({ id }) => id),
      );
    });
  },
};

/** Hides the account at once. A job then removes its rows and files. */
export const deleteAccount = (
  context: Context,
  userId: string,
  confirm: string | null,
): Promise<void> =>
  changeAccount(context, userId, async (user) => {
    const typed = confirm && FIELDS.username.tidy(confirm);
    const accepted = user.username ? [user.username] : [user.email, null];
    if (!accepted.includes(typed)) {
      throw invalid(
        "confirm",
        `Type your ${user.username ? "username" : "e-mail address"} to confirm`,
      );
    }
    await setStanding(context, user, "deleted");
    await unlinkIdentities(context, userId);
    await context.jobs.enqueue(purgeAccountJob, { userId });
  });
