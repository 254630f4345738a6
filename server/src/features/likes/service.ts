import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { insertEvent } from "#server/features/activity/events";
import {
  IS_OPEN,
  lockTarget,
  requireOpen,
  shotUnavailable,
  type Target,
} from "#server/features/shots/reactions";

// Each is one statement, so a shot that everyone likes at once is never locked across a round trip.

export const likeShot = async ({ db }: Context, userId: string, shotId: string): Promise<void> => {
  const event = { type: "like", actorId: userId, shotId } as const;
  const [target] = await db.prepared<Target>(sql`
    WITH target AS (${lockTarget(userId, shotId)}),
    liked AS (
      INSERT INTO likes (user_id, shot_id) SELECT ${userId}, id FROM target WHERE ${IS_OPEN}
      ON CONFLICT DO NOTHING RETURNING shot_id
    ),
    event AS (${insertEvent(event, sql`SELECT "ownerId" FROM target, liked`)})
    SELECT * FROM target`);
  requireOpen(target);
};

export const unlikeShot = async (
  { db }: Context,
  userId: string,
  shotId: string,
): Promise<void> => {
  const [target] = await db.prepared<Target>(sql`
    WITH target AS (${lockTarget(userId, shotId)}),
    unliked AS (DELETE FROM likes USING target WHERE user_id = ${userId} AND shot_id = target.id),
    event AS (
      DELETE FROM activity_events USING target
      WHERE actor_id = ${userId} AND recipient_id = "ownerId" AND type = 'like' AND shot_id = target.id
    )
    SELECT * FROM target`);
  if (!target) throw shotUnavailable();
};
