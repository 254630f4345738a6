import type { Context } from "#server/context";

export const checkHealth = async ({ db }: Context): Promise<{ status: "ok" }> => {
  await db.prepared("SELECT 1");
  return { status: "ok" };
};
