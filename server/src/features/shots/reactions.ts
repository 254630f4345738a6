import sql, { type Sql } from "sql-template-tag";
import { type BlockState, blockColumns, refuseIfBlocked } from "#server/features/blocks/guard";
import { HAS_PROFILE, type ViewerId } from "#server/features/profiles/sql";
import { type ApiError, notFound } from "#server/http/errors";

export const shotUnavailable = (): ApiError => notFound("This shot is unavailable");

/** A shot that someone is about to like, save or view. */
export type Target = BlockState & { id: string; ownerId: string };

/** Selects the `Target` and locks it, so that nothing is added to a shot while it is being deleted. */
export const lockTarget = (viewerId: ViewerId, shotId: string): Sql => sql`
  SELECT shot.id, shot.owner_id AS "ownerId", ${blockColumns(viewerId)}
  FROM shots AS shot JOIN users AS person ON person.id = shot.owner_id
  WHERE shot.id = ${shotId} AND shot.status = 'published' AND ${HAS_PROFILE}
  FOR NO KEY UPDATE OF shot`;

/** In SQL, what `requireOpen` lets through. */
export const IS_OPEN = sql`NOT ("isBlocked" OR "isBlocking")`;

export const requireOpen = (target: Target | undefined): Target => {
  if (!target) throw shotUnavailable();
  refuseIfBlocked(target);
  return target;
};
