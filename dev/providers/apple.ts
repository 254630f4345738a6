import { generateKeyPairSync } from "node:crypto";
import { type RequestHandler, Router } from "express";
import { jwtVerify } from "jose";
import { devPage } from "#dev/page";
import { html } from "#server/html";
import { randomToken } from "#server/secrets";
import { type Consent, consentIn, consentPage, createCodes, createSigner } from "./consent";
import type { LocalProvider } from "./local-providers";

const ISSUER = "https://appleid.apple.com";
const CLIENT_ID = "app.tackwall.web";
const TEAM_ID = "LOCALTEAM0";
const KEY_ID = "LOCALKEY00";
const MAX_SECRET_SECONDS = 15_777_000;

const formPost = (action: string, fields: Record<string, string>): string => {
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}">`,
  );
  return devPage(
    "Signing in",
    html`<form method="post" action="${action}">${inputs}</form><script>document.forms[0].submit()</script>`,
  );
};

export const localApple = (baseUrl: string): LocalProvider => {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const codes = createCodes();
  const signer = createSigner(ISSUER);
  /** The refresh token of each person who has authorised the app. Revoking it makes them new again. */
  const authorised = new Map<number, string>();

  const requireClient: RequestHandler = async ({ body }, response, next) => {
    const expected = {
      algorithms: ["ES256"],
      issuer: TEAM_ID,
      subject: CLIENT_ID,
      audience: ISSUER,
    };
    const secret = await jwtVerify(body.client_secret, publicKey, expected).catch(() => undefined);
    const lifetime = Number(secret?.payload.exp) - Number(secret?.payload.iat);
    if (
      body.client_id === CLIENT_ID &&
      secret?.protectedHeader.kid === KEY_ID &&
      lifetime <= MAX_SECRET_SECONDS
    )
      next();
    else response.status(400).json({ error: "invalid_client" });
  };

  const fieldsFor = (consent?: Consent): Record<string, string> => {
    if (!consent) return { error: "user_cancelled_authorize" };
    const [firstName, ...rest] = consent.name.split(" ");
    const user = JSON.stringify({
      name: { firstName, lastName: rest.join(" ") },
      email: consent.email,
    });
    return { code: codes.issue(consent), ...(!authorised.has(consent.id) && { user }) };
  };

  const routes = Router()
    .get(
      "/auth/authorize",
      consentPage("Apple", {
        client_id: CLIENT_ID,
        scope: "name email",
        response_mode: "form_post",
      }),
    )
    .post("/auth/authorize", (request, response) => {
      const { redirect_uri, state } = request.query;
      response.send(
        formPost(String(redirect_uri), { ...fieldsFor(consentIn(request)), state: String(state) }),
      );
    })
    .get("/auth/keys", signer.serveKeys)
    .post("/auth/token", requireClient, async ({ body }, response) => {
      const consent = codes.spend(body);
      if (!consent) return response.status(400).json({ error: "invalid_grant" });
      const { id, email, isVerified, request } = consent;
      authorised.set(id, randomToken());
      const idToken = await signer.sign({
        aud: CLIENT_ID,
        sub: `001234.${id}`,
        nonce: request.nonce,
        email,
        email_verified: String(isVerified),
        is_private_email: String(email.endsWith("@privaterelay.appleid.com")),
      });
      return response.json({
        access_token: randomToken(),
        refresh_token: authorised.get(id),
        id_token: idToken,
      });
    })
    .post("/auth/revoke", requireClient, ({ body }, response) => {
      for (const [id, token] of authorised) {
        if (token === body.token && body.token_type_hint === "refresh_token") authorised.delete(id);
      }
      response.end();
    });

  const env = {
    APPLE_BASE_URL: baseUrl,
    APPLE_CLIENT_ID: CLIENT_ID,
    APPLE_TEAM_ID: TEAM_ID,
    APPLE_KEY_ID: KEY_ID,
    APPLE_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
  };
  return { routes, env };
};
