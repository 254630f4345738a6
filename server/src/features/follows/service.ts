import type { Page, PageQuery } from "@tackwall/contract/schemas/common";
import type { Designer } from "@tackwall/contract/schemas/user";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { lockRows } from "#server/db/locks";
import { insertEvent } from "#server/features/activity/events";
import { requireUnblocked } from "#server/features/blocks/guard";
import { listDesigners, requireProfile } from "#server/features/profiles/service";
import { isShownTo, type ViewerId } from "#server/features/profiles/sql";
import { invalid } from "#server/http/errors";

export const followUser = (
  context: Context,
  followerId: string,
  followeeId: string,
): Promise<void> =>
  context.db.transaction(async () => {
    if (followerId === followeeId) throw invalid("id", "You can't follow yourself");
    // A block takes the same locks, so a follow can't slip in beside it.
    await lockRows(context, "users", [followerId, followeeId]);
    await requireUnblocked(context, followerId, followeeId);
    await context.db.prepared(sql`
      WITH followed AS (
        INSERT INTO follows (follower_id, followee_id) VALUES (${followerId}, ${followeeId})
        ON CONFLICT DO NOTHING RETURNING followee_id
      )
      ${insertEvent({ type: "follow", actorId: followerId }, sql`SELECT followee_id FROM followed`)}`);
  });

/** Takes pairs: the first follower with the first followee, and so on. */
const removeFollows = async (
  { db }: Context,
  followerIds: string[],
  followeeIds: string[],
): Promise<void> => {
  await db.prepared(sql`
    WITH ended AS (
      DELETE FROM follows USING unnest(${followerIds}::text[], ${followeeIds}::text[]) AS pair (follower, followee)
      WHERE follower_id = follower AND followee_id = followee RETURNING follower_id, followee_id
    )
    DELETE FROM activity_events USING ended
    WHERE actor_id = follower_id AND recipient_id = followee_id AND type = 'follow'`);
};

export const unfollowUser = (
  context: Context,
  followerId: string,
  followeeId: string,
): Promise<void> =>
  context.db.transaction(async () => {
    await requireProfile(context, followeeId);
    await lockRows(context, "users", [followerId, followeeId]);
    await removeFollows(context, [followerId], [followeeId]);
  });

/** Ends the follows between a member and these others, both ways. Call it in a transaction. */
export const endFollows = async (
  context: Context,
  userId: string,
  otherIds: string[],
): Promise<void> => {
  await lockRows(context, "users", [userId, ...otherIds]);
  const ownIds = otherIds.map(() => userId);
  await removeFollows(context, [...ownIds, ...otherIds], [...otherIds, ...ownIds]);
};

export const listFollows = async (
  context: Context,
  viewerId: ViewerId,
  userId: string,
  side: "followers" | "following",
  query: PageQuery,
): Promise<Page<Designer>> => {
  await requireProfile(context, userId);
  const entries =
    side === "followers"
      ? sql`SELECT follower_id AS user_id, created_at FROM follows WHERE followee_id = ${userId}`
      : sql`SELECT followee_id AS user_id, created_at FROM follows WHERE follower_id = ${userId}`;
  return listDesigners(context, viewerId, query, { entries, isShown: isShownTo(viewerId) });
};
