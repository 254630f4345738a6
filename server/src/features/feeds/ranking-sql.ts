import { LIMITS } from "@tackwall/contract/limits";
import type { Category, TimeWindow } from "@tackwall/contract/vocabulary";
import sql, { empty, raw, type Sql } from "sql-template-tag";
import { HIDDEN_IDS } from "#server/features/profiles/sql";
import { inCategory } from "#server/features/shots/sql";

export type PopularFilter = { category?: Category; window?: TimeWindow };

const DAY_MS = 86_400_000;
const WINDOW_DAYS = { now: 1, week: 7, month: 30, all: undefined } as const;
const TOP = raw(String(LIMITS.popularShots));

const ageFactorAt = (now: Date): Sql =>
  sql`power(greatest(date_part('epoch', ${now}::timestamptz - published_at) / 3600, 0) + 2, 1.5)`;

export const scoreAt = (now: Date): Sql =>
  sql`(likes_count + 3 * savers_count + 0.05 * views_count)::float8 / ${ageFactorAt(now)}`;

/**
 * Selects the ids of the best-scoring shots, exactly, without scoring them all.
 *
 * In tier t the score's numerator is at least 4^(t-1) / 20 and below 4^t / 20. The lower bounds of
 * each tier's newest shots give a cut that the last of the list is sure to reach. The upper bound
 * then says how old a shot of each tier can be and still reach it. Tier 0 scores nothing, and only
 * fills a list that would be short.
 */
export const selectTopShots = ({ category, window = "all" }: PopularFilter, now: Date): Sql => {
  const days = WINDOW_DAYS[window];
  const isEligible = sql`
    status = 'published' ${inCategory(category)} AND published_at <= ${now}
    ${days ? sql`AND published_at >= ${new Date(now.getTime() - days * DAY_MS)}` : empty}
    AND owner_id NOT IN (${HIDDEN_IDS})`;
  return sql`
    WITH tiers AS (SELECT generate_series(1, 20) AS t),
    cut AS (
      SELECT power(4, t - 1) / ${ageFactorAt(now)} AS bound FROM tiers, LATERAL (
        SELECT published_at FROM shots WHERE tier = t AND ${isEligible}
        ORDER BY published_at DESC LIMIT ${TOP}
      ) AS newest
      ORDER BY bound DESC OFFSET ${TOP} - 1 LIMIT 1
    ),
    reach AS MATERIALIZED (
      SELECT t, ${now}::timestamptz - interval '1 hour' * least(
        power(power(4, t) / (SELECT bound FROM cut), 1 / 1.5) - 2, 1e6
      ) AS oldest FROM tiers
    ),
    candidates AS (
      SELECT scored.* FROM reach, LATERAL (
        SELECT id, published_at, ${scoreAt(now)} AS score FROM shots
        WHERE tier = t AND published_at >= oldest AND ${isEligible} OFFSET 0
      ) AS scored
      UNION ALL (
        SELECT id, published_at, 0 FROM shots
        WHERE tier = 0 AND ${isEligible} AND NOT EXISTS (SELECT FROM cut)
        ORDER BY published_at DESC, id DESC LIMIT ${TOP}
      )
    )
    SELECT id FROM candidates ORDER BY score DESC, published_at DESC, id DESC LIMIT ${TOP}`;
};
