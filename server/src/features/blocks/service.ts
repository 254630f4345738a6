import type { Page, PageQuery } from "@tackwall/contract/schemas/common";
import type { Designer } from "@tackwall/contract/schemas/user";
import sql from "sql-template-tag";
import type { Context } from "#server/context";
import { endFollows } from "#server/features/follows/service";
import { listDesigners, requireProfile } from "#server/features/profiles/service";
import { HAS_PROFILE } from "#server/features/profiles/sql";
import { invalid } from "#server/http/errors";

export const blockUser = (context: Context, blockerId: string, blockedId: string): Promise<void> =>
  context.db.transaction(async () => {
    if (blockerId === blockedId) throw invalid("id", "You can't block yourself");
    await requireProfile(context, blockedId);
    await endFollows(context, blockerId, [blockedId]);
    await context.models.Block.bulkCreate([{ blockerId, blockedId }], { ignoreDuplicates: true });
  });

export const unblockUser = async (
  context: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> => {
  await requireProfile(context, blockedId);
  await context.models.Block.destroy({ where: { blockerId, blockedId } });
};

export const listBlocks = (
  context: Context,
  blockerId: string,
  query: PageQuery,
): Promise<Page<Designer>> =>
  listDesigners(context, blockerId, query, {
    entries: sql`SELECT blocked_id AS user_id, created_at FROM blocks WHERE blocker_id = ${blockerId}`,
    isShown: HAS_PROFILE,
  });
