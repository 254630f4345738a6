import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { createSharedReads } from "#server/db/shared-reads";
import { HAS_PROFILE } from "#server/features/profiles/sql";
import { isPublicKey, mediaIdIn } from "#server/storage/keys";

const MAX_REMEMBERED = 2000;

export type IsServed = (key: string) => Promise<boolean>;

/** Storage alone can't tell: it keeps a suspended member's files, and deleted ones until a job runs. */
export const createFileGuard = ({ db }: Context): IsServed => {
  const shared = createSharedReads<boolean>(db, MAX_REMEMBERED);
  return async (key) => {
    if (!isPublicKey(key)) return false;
    const mediaId = mediaIdIn(key);
    return shared(mediaId, undefined, async () => {
      const rows = await db.prepared(sql`
        SELECT media.id FROM media_assets AS media JOIN users AS person ON person.id = media.owner_id
        WHERE media.id = ${mediaId} AND ${HAS_PROFILE}
          AND NOT EXISTS (SELECT FROM shots WHERE media_id = media.id AND status = 'deleted')`);
      return rows.length > 0;
    });
  };
};
