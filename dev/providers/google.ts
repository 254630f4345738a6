import { Router } from "express";
import { randomToken } from "#server/secrets";
import { callbackUrl, consentIn, consentPage, createCodes, createSigner } from "./consent";
import type { LocalProvider } from "./local-providers";

const CLIENT_ID = "local.apps.googleusercontent.com";

export const localGoogle = (baseUrl: string): LocalProvider => {
  const secret = randomToken();
  const codes = createCodes("4/0A");
  const signer = createSigner("https://accounts.google.com");

  const routes = Router()
    .get(
      "/o/oauth2/v2/auth",
      consentPage("Google", { client_id: CLIENT_ID, scope: "openid email profile" }),
    )
    .post("/o/oauth2/v2/auth", (request, response) => {
      const consent = consentIn(request);
      response.redirect(
        callbackUrl(request, consent ? { code: codes.issue(consent) } : { error: "access_denied" }),
      );
    })
    .get("/oauth2/v3/certs", signer.serveKeys)
    .post("/token", async ({ body }, response) => {
      if (body.client_id !== CLIENT_ID || body.client_secret !== secret) {
        return response.status(401).json({ error: "invalid_client" });
      }
      const consent = codes.spend(body);
      if (!consent) return response.status(400).json({ error: "invalid_grant" });
      const { id, email, name, isVerified, request } = consent;
      const domain = email.split("@")[1];
      const idToken = await signer.sign({
        aud: CLIENT_ID,
        sub: String(id),
        nonce: request.nonce,
        name,
        email,
        email_verified: isVerified || domain !== "gmail.com",
        hd: isVerified && domain !== "gmail.com" ? domain : undefined,
      });
      return response.json({
        access_token: randomToken(),
        token_type: "Bearer",
        id_token: idToken,
      });
    });

  return {
    routes,
    env: { GOOGLE_BASE_URL: baseUrl, GOOGLE_CLIENT_ID: CLIENT_ID, GOOGLE_CLIENT_SECRET: secret },
  };
};
