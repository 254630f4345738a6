import type { OAuthClient } from "#server/settings";
import { exchangeCode, idTokenReader, locate, type ProviderClient } from "./oauth";

const ISSUER = "https://accounts.google.com";

export const google = (client: OAuthClient): ProviderClient => {
  const readIdToken = idTokenReader(locate(client, "https://www.googleapis.com/oauth2/v3/certs"), {
    issuer: [ISSUER, "accounts.google.com"],
    audience: client.clientId,
  });
  return {
    issuer: ISSUER,
    authorizeUrl: locate(client, `${ISSUER}/o/oauth2/v2/auth`),
    authorizeParams: ({ nonce, challenge }) => ({
      client_id: client.clientId,
      scope: "openid email profile",
      nonce,
      code_challenge: challenge,
      code_challenge_method: "S256",
    }),
    attest: async (grant) => {
      const tokens = await exchangeCode(
        locate(client, "https://oauth2.googleapis.com/token"),
        grant,
        {
          client_id: client.clientId,
          client_secret: client.clientSecret,
          code_verifier: grant.codeVerifier,
        },
      );
      const { sub, name, email, email_verified, hd } = await readIdToken(tokens.id_token, grant);
      // Any other address was verified once, and may have changed hands since.
      const isHostedByGoogle = Boolean(hd) || /@gmail\.com$/i.test(email ?? "");
      return {
        subject: sub,
        name,
        email,
        isEmailProven: isHostedByGoogle && String(email_verified) === "true",
      };
    },
  };
};
