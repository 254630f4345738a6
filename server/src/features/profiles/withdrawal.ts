import sql, { type Sql } from "sql-template-tag";
import type { Context } from "#server/context";
import { lockRows } from "#server/db/locks";
import { removeBucket } from "#server/features/buckets/service";
import { endFollows } from "#server/features/follows/service";
import { removeShots } from "#server/features/shots/service";

const BATCH_SIZE = 200;

/**
 * Takes a deleted member out of everyone else's counts and lists. It works in short transactions,
 * so that nobody waits long on it, and is safe to repeat.
 */
export const withdrawMember = async (context: Context, userId: string): Promise<void> => {
  const { db, models } = context;

  const drain = async (remaining: Sql, remove: (ids: string[]) => Promise<void>): Promise<void> => {
    for (;;) {
      const rows = await db.prepared<{ id: string }>(sql`${remaining} LIMIT ${BATCH_SIZE}`);
      if (rows.length === 0) return;
      await db.transaction(() => remove(rows.map(({ id }) => id)));
    }
  };

  await drain(sql`SELECT id FROM shots WHERE owner_id = ${userId} AND status <> 'deleted'`, (ids) =>
    removeShots(context, ids),
  );
  await drain(sql`SELECT shot_id AS id FROM likes WHERE user_id = ${userId}`, async (ids) => {
    await lockRows(context, "shots", ids);
    await models.Like.destroy({ where: { userId, shotId: ids } });
  });
  await drain(
    sql`
      SELECT followee_id AS id FROM follows WHERE follower_id = ${userId}
      UNION ALL SELECT follower_id FROM follows WHERE followee_id = ${userId}`,
    (ids) => endFollows(context, userId, ids),
  );
  for (const { id } of await models.Bucket.findAll({ where: { ownerId: userId } })) {
    await removeBucket(context, id);
  }
  await db.prepared(sql`DELETE FROM activity_events WHERE ${userId} IN (actor_id, recipient_id)`);
};
