import sql, { join, raw } from "sql-template-tag";
import type { Context } from "#server/context";
import type { MediaAssetFields, MediaState } from "#server/db/models/media-asset";

const TRANSITIONS = {
  claim: { from: "pending", to: "uploaded" },
  finish: { from: "uploaded", to: "ready" },
  finishAtOnce: { from: "pending", to: "ready" },
  reject: { from: "uploaded", to: "rejected" },
  retry: { from: "rejected", to: "uploaded" },
} as const satisfies Record<string, { from: MediaState; to: MediaState }>;

/** The one place where an upload changes state. Of several racing calls, exactly one gets true. */
export const advanceMedia = async (
  { db, models }: Context,
  id: string,
  transition: keyof typeof TRANSITIONS,
  fields: Partial<Omit<MediaAssetFields, "id" | "state">> = {},
): Promise<boolean> => {
  const { from, to } = TRANSITIONS[transition];
  const columns = models.MediaAsset.getAttributes();
  const changes = Object.entries({ ...fields, state: to }).map(
    ([name, value]) => sql`${raw(`${columns[name as keyof typeof columns].field}`)} = ${value}`,
  );
  const changed = await db.prepared(
    sql`UPDATE media_assets SET ${join(changes)} WHERE id = ${id} AND state = ${from} RETURNING id`,
  );
  return changed.length > 0;
};
