import { RESERVED_USERNAMES } from "@tackwall/contract/links";
import type { Me, ProfileChanges } from "@tackwall/contract/schemas/user";
import { Transaction } from "sequelize";
import sql, { type Sql } from "sql-template-tag";
import type { Context } from "#server/context";
import { isUniqueViolation } from "#server/db/failures";
import type { Standing, UserRow } from "#server/db/models/user";
import { signInExpired } from "#server/features/auth/sessions";
import { readMe } from "#server/features/profiles/service";
import { ApiError } from "#server/http/errors";

const usernameConflict = (message: string): ApiError =>
  new ApiError("conflict", message, { fields: { username: message } });

/** Ends a SELECT that holds an active account, so no deletion can slip into the transaction. */
export const fromHeldAccount = (userId: string): Sql =>
  sql`FROM users WHERE id = ${userId} AND standing = 'active' FOR NO KEY UPDATE`;

/** Runs `change` in a transaction that holds the account in that way. */
export const changeAccount = (
  { db, models }: Context,
  userId: string,
  change: (user: UserRow) => Promise<unknown>,
): Promise<void> =>
  db.transaction(async () => {
    const user = await models.User.findByPk(userId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
    if (user?.standing !== "active") throw signInExpired();
    await change(user);
  });

export const claimUsername = async (
  context: Context,
  userId: string,
  username: string,
): Promise<Me> => {
  if (RESERVED_USERNAMES.has(username)) throw usernameConflict("This username is reserved");
  try {
    await changeAccount(context, userId, async (user) => {
      // Links to a portfolio are out in the world, so a name is for keeps.
      if (user.username && user.username !== username) {
        throw usernameConflict(`Your username is already ${user.username}`);
      }
      await user.update({ username, displayName: user.displayName || username });
    });
  } catch (error) {
    throw isUniqueViolation(error) ? usernameConflict("This username is taken") : error;
  }
  return readMe(context, userId);
};

export const updateProfile = async (
  context: Context,
  userId: string,
  { availability, ...changes }: ProfileChanges,
): Promise<Me> => {
  const isConfirming = availability !== undefined || changes.availableForHire !== undefined;
  await changeAccount(context, userId, (user) =>
    user.update({
      ...changes,
      workTypes: availability?.workTypes,
      isRemote: availability?.remote,
      availableFrom: availability?.from,
      availabilityConfirmedAt: isConfirming ? new Date() : undefined,
    }),
  );
  return readMe(context, userId);
};

/** Hides or shows an account, and ends its sessions, at once in every process. */
export const setStanding = (
  { db, models }: Context,
  user: UserRow,
  standing: Standing,
): Promise<void> =>
  db.transaction(async () => {
    await user.update({ standing, username: standing === "deleted" ? null : user.username });
    await models.Session.destroy({ where: { userId: user.id } });
    await db.signal("hidden", user.id);
  });
