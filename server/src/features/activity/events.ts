import type { ActivityType } from "@tackwall/contract/vocabulary";
import sql, { type Sql } from "sql-template-tag";
import type { Context } from "#server/context";
import { exists } from "#server/db/exists";
import { newId } from "#server/db/ids";

type NewEvent = { type: ActivityType; actorId: string; shotId?: string; bucketId?: string };

/**
 * Tells the member whose id `recipient` selects, if it selects one: once per actor, type and
 * target, and never about their own doing.
 */
export const insertEvent = (
  { type, actorId, shotId, bucketId }: NewEvent,
  recipient: Sql,
): Sql => sql`
  INSERT INTO activity_events (id, recipient_id, actor_id, type, shot_id, bucket_id)
  SELECT ${newId()}, recipient.id, ${actorId}, ${type}, ${shotId}, ${bucketId}
  FROM (${recipient}) AS recipient (id) WHERE recipient.id <> ${actorId}
  ON CONFLICT DO NOTHING`;

/** Call after shots have left a bucket. An event lasts while another of its actor's buckets holds the shot. */
export const withdrawSaveEvents = async (
  { db, models }: Context,
  bucketId: string,
  shotIds: string[],
): Promise<void> => {
  await db.prepared(sql`
    UPDATE activity_events AS event SET bucket_id = other.id FROM buckets AS other
    WHERE event.bucket_id = ${bucketId} AND event.shot_id = ANY (${shotIds})
      AND other.owner_id = event.actor_id
      AND ${exists(sql`bucket_items WHERE shot_id = event.shot_id AND bucket_id = other.id`)}`);
  await models.ActivityEvent.destroy({ where: { bucketId, shotId: shotIds } });
};
