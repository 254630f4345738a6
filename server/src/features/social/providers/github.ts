import { z } from "zod";
import type { OAuthClient } from "#server/settings";
import { ask, exchangeCode, locate, type ProviderClient } from "./oauth";

const ISSUER = "https://github.com/login/oauth";

const Account = z.object({ id: z.int(), name: z.string().nullish() });
const Emails = z.array(
  z.object({ email: z.string(), primary: z.boolean(), verified: z.boolean() }),
);

export const github = (client: OAuthClient): ProviderClient => ({
  issuer: ISSUER,
  authorizeUrl: locate(client, `${ISSUER}/authorize`),
  authorizeParams: ({ challenge }) => ({
    client_id: client.clientId,
    scope: "user:email",
    code_challenge: challenge,
    code_challenge_method: "S256",
  }),
  attest: async (grant) => {
    const tokens = await exchangeCode(locate(client, `${ISSUER}/access_token`), grant, {
      client_id: client.clientId,
      client_secret: client.clientSecret,
      code_verifier: grant.codeVerifier,
    });
    const read = async <Value>(path: string, schema: z.ZodType<Value>): Promise<Value> => {
      const headers = { Authorization: `Bearer ${tokens.access_token}` };
      const response = await ask(locate(client, `https://api.github.com${path}`), { headers });
      if (!response.isOk) throw new Error(`GitHub answered ${response.status} for ${path}`);
      return schema.parse(JSON.parse(response.body));
    };
    const [account, emails] = await Promise.all([
      read("/user", Account),
      read("/user/emails", Emails),
    ]);
    const primary = emails.find((each) => each.primary);
    return {
      subject: String(account.id),
      name: account.name ?? undefined,
      email: primary?.email,
      isEmailProven: primary?.verified ?? false,
    };
  },
});
