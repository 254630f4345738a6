import { createPrivateKey } from "node:crypto";
import { SignJWT } from "jose";
import { z } from "zod";
import type { AppleClient } from "#server/settings";
import { ask, exchangeCode, idTokenReader, locate, type ProviderClient } from "./oauth";

const ISSUER = "https://appleid.apple.com";

const PostedUser = z.object({
  name: z.object({ firstName: z.string().nullish(), lastName: z.string().nullish() }),
});

const credentialsOf = async (client: AppleClient): Promise<Record<string, string>> => ({
  client_id: client.clientId,
  client_secret: await new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: client.keyId })
    .setIssuer(client.teamId)
    .setSubject(client.clientId)
    .setAudience(ISSUER)
    .setIssuedAt()
    .setExpirationTime("5 minutes")
    .sign(createPrivateKey(client.privateKey)),
});

export const apple = (client: AppleClient): ProviderClient => {
  const readIdToken = idTokenReader(locate(client, `${ISSUER}/auth/keys`), {
    issuer: ISSUER,
    audience: client.clientId,
  });
  return {
    issuer: ISSUER,
    authorizeUrl: locate(client, `${ISSUER}/auth/authorize`),
    authorizeParams: ({ nonce }) => ({
      client_id: client.clientId,
      scope: "name email",
      response_mode: "form_post",
      nonce,
    }),
    attest: async (grant) => {
      const tokens = await exchangeCode(
        locate(client, `${ISSUER}/auth/token`),
        grant,
        await credentialsOf(client),
      );
      const { sub, email, email_verified } = await readIdToken(tokens.id_token, grant);
      const isEmailProven = String(email_verified) === "true";
      return { subject: sub, email, isEmailProven, refreshToken: tokens.refresh_token };
    },
  };
};

/** Apple posts `user` on the first consent only. It is unsigned, so nothing but the name is used. */
export const nameInAppleUser = (user = ""): string => {
  try {
    const { firstName, lastName } = PostedUser.parse(JSON.parse(user)).name;
    return [firstName, lastName].join(" ");
  } catch {
    return "";
  }
};

export const revokeAppleToken = async (client: AppleClient, token: string): Promise<void> => {
  const form = { ...(await credentialsOf(client)), token, token_type_hint: "refresh_token" };
  const response = await ask(locate(client, `${ISSUER}/auth/revoke`), { form });
  if (!response.isOk) throw new Error(`Apple answered ${response.status}: ${response.body}`);
};
