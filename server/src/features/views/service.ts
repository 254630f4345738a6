import sql from "sql-template-tag";
import type { Context } from "#server/context";
import type { ViewerId } from "#server/features/profiles/sql";
import { lockTarget, shotUnavailable } from "#server/features/shots/reactions";
import { keyedHash } from "#server/secrets";

const HASH_LENGTH = 16;

/** Counts once per viewer, shot and UTC day. A visitor is known by their network address. */
export const countView = async (
  { db, settings }: Context,
  { viewerId, address }: { viewerId: ViewerId; address: string },
  shotId: string,
): Promise<void> => {
  const day = new Date().toISOString().slice(0, "yyyy-mm-dd".length);
  const viewer = keyedHash(settings, "view", `${day} ${viewerId ?? address}`).slice(0, HASH_LENGTH);
  const [target] = await db.prepared(sql`
    WITH target AS (${lockTarget(viewerId, shotId)}),
    viewed AS (
      INSERT INTO views (shot_id, day, viewer)
      SELECT id, ${day}, ${viewer} FROM target WHERE "ownerId" IS DISTINCT FROM ${viewerId}
      ON CONFLICT DO NOTHING
    )
    SELECT id FROM target`);
  if (!target) throw shotUnavailable();
};
