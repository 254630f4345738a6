import sql, { raw } from "sql-template-tag";
import type { Context } from "#server/context";

/**
 * Holds rows until the transaction ends. Whoever changes several counts locks shots, then buckets,
 * then users, each in id order, so that rivals queue up instead of deadlocking.
 */
export const lockRows = async (
  { db }: Context,
  table: "shots" | "buckets" | "users",
  ids: string[],
): Promise<void> => {
  if (ids.length === 0) return;
  await db.prepared(
    sql`SELECT FROM ${raw(table)} WHERE id = ANY (${ids}) ORDER BY id FOR NO KEY UPDATE`,
  );
};

/** Transactions that name the same thing run one after another. Call it before locking any row. */
export const takeTurns = async ({ db }: Context, kind: string, id: string): Promise<void> => {
  await db.prepared(sql`SELECT pg_advisory_xact_lock(hashtext(${kind}), hashtext(${id}))`);
};
