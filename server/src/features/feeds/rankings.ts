import { LRUCache } from "lru-cache";
import sql from "sql-template-tag";
import type { Database } from "#server/db/database";
import { SHARED_FOR_MS } from "#server/db/shared-reads";
import { type PopularFilter, selectTopShots } from "./ranking-sql";

/** A first page is at most 10 seconds old, the time for which it is shared included. */
const MAX_AGE_MS = 9500 - SHARED_FOR_MS;
/** From this age on the next ranking is made in the background, so that a busy feed never waits. */
const RENEWAL_AGE_MS = 6500;
const KEPT_UNUSED_MS = 3_600_000;

export type Ranking = { rankedAt: Date; shotIds: string[] };

/** Popular's orders. They are stored, so that any process can carry on another's cursor. */
export type Rankings = {
  current: (filter: PopularFilter) => Promise<Ranking>;
  /** Undefined once nobody has used it for an hour. */
  madeAt: (filter: PopularFilter, rankedAt: Date) => Promise<Ranking | undefined>;
};

const COLUMNS = sql`ranked_at AS "rankedAt", to_json(shot_ids) AS "shotIds"`;

const nameOf = ({ category, window = "all" }: PopularFilter): string =>
  `${category ?? "all"} ${window}`;

export const createRankings = (db: Database): Rankings => {
  const latest = new Map<string, Ranking>();
  const renewals = new Map<string, Promise<Ranking>>();
  // Reading a ranking again after a minute is what tells the database that it is still in use.
  const followed = new LRUCache<string, Ranking>({ max: 150, ttl: 60_000 });

  const adoptOrRank = async (filter: PopularFilter): Promise<Ranking> => {
    const name = nameOf(filter);
    const now = new Date();
    const [stored] = await db.prepared<Ranking>(sql`
      SELECT ${COLUMNS} FROM rankings
      WHERE filter = ${name} AND ranked_at > ${new Date(now.getTime() - RENEWAL_AGE_MS)}
      ORDER BY ranked_at DESC LIMIT 1`);
    if (stored) return stored;
    const [made] = await db.query<Ranking>(sql`
      WITH pruned AS (
        DELETE FROM rankings
        WHERE filter = ${name} AND used_at < ${new Date(now.getTime() - KEPT_UNUSED_MS)}
      )
      INSERT INTO rankings (filter, ranked_at, used_at, shot_ids)
      VALUES (${name}, ${now}, ${now}, ARRAY(${selectTopShots(filter, now)}))
      ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`);
    // Otherwise another process ranked in the same millisecond.
    return made ?? adoptOrRank(filter);
  };

  const renew = (filter: PopularFilter): Promise<Ranking> => {
    const name = nameOf(filter);
    const running = renewals.get(name);
    if (running) return running;
    const renewal = adoptOrRank(filter).finally(() => renewals.delete(name));
    renewals.set(name, renewal);
    // A failure in the background is met again, and reported, by the first request that must wait.
    renewal.then((ranking) => latest.set(name, ranking)).catch(() => undefined);
    return renewal;
  };

  return {
    current: async (filter) => {
      const ranking = latest.get(nameOf(filter));
      if (!ranking) return renew(filter);
      const age = Date.now() - ranking.rankedAt.getTime();
      if (age > MAX_AGE_MS) return renew(filter);
      if (age > RENEWAL_AGE_MS) void renew(filter);
      return ranking;
    },
    madeAt: async (filter, rankedAt) => {
      const key = `${nameOf(filter)} ${rankedAt.getTime()}`;
      const known = followed.get(key);
      if (known) return known;
      const [ranking] = await db.prepared<Ranking>(sql`
        UPDATE rankings SET used_at = ${new Date()}
        WHERE filter = ${nameOf(filter)} AND ranked_at = ${rankedAt} RETURNING ${COLUMNS}`);
      followed.set(key, ranking);
      return ranking;
    },
  };
};
