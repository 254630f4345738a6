import sql from "sql-template-tag";
import type { Context } from "#server/context";
import type { Job } from "#server/jobs/job";
import { seal, unseal } from "#server/secrets";
import { revokeAppleToken } from "./providers/apple";

const PURPOSE = "apple-token";

export const sealAppleToken = ({ settings }: Context, token: string): Promise<string> =>
  seal(settings, PURPOSE, { token });

export const revokeAppleTokenJob: Job<{ sealedToken: string }> = {
  name: "revoke-apple-token",
  run: async ({ settings }, { sealedToken }) => {
    const client = settings.providers.apple;
    const claims = await unseal<{ token: string }>(settings, PURPOSE, sealedToken);
    if (!client || !claims)
      throw new Error("Apple's settings are gone, or AUTH_SECRET has changed");
    await revokeAppleToken(client, claims.token);
  },
};

/** Cuts an account off from its providers. Apple requires that its token is revoked as well. */
export const unlinkIdentities = async ({ db, jobs }: Context, userId: string): Promise<void> => {
  const identities = await db.prepared<{ sealedToken: string | null }>(
    sql`DELETE FROM identities WHERE user_id = ${userId} RETURNING sealed_token AS "sealedToken"`,
  );
  for (const { sealedToken } of identities) {
    if (sealedToken) await jobs.enqueue(revokeAppleTokenJob, { sealedToken });
  }
};
