import sql, { type Sql } from "sql-template-tag";
import type { Context } from "#server/context";
import { profileUnavailable } from "#server/features/profiles/service";
import { HAS_PROFILE, hasBlocked, isBlockedBy, type ViewerId } from "#server/features/profiles/sql";
import { ApiError } from "#server/http/errors";

/** Between the one who acts and the `person` they act on. */
export type BlockState = { isBlocked: boolean; isBlocking: boolean };

export const blockColumns = (actorId: ViewerId): Sql =>
  sql`${hasBlocked(actorId)} AS "isBlocked", ${isBlockedBy(actorId)} AS "isBlocking"`;

export const refuseIfBlocked = ({ isBlocked, isBlocking }: BlockState): void => {
  if (isBlocking) throw new ApiError("blocked", "You have blocked this member. Unblock them first");
  if (isBlocked) throw new ApiError("blocked", "You can't interact with this member");
};

/** Throws a 404 unless the target has a profile, and a 403 if either has blocked the other. */
export const requireUnblocked = async (
  { db }: Context,
  actorId: string,
  targetId: string,
): Promise<void> => {
  const [state] = await db.prepared<BlockState>(sql`
    SELECT ${blockColumns(actorId)} FROM users AS person WHERE id = ${targetId} AND ${HAS_PROFILE}`);
  if (!state) throw profileUnavailable();
  refuseIfBlocked(state);
};
