import { createHash } from "node:crypto";
import { OAuth2Server } from "oauth2-mock-server";
import { afterAll, beforeAll, expect, test } from "vitest";
import { google } from "./google";

// An OpenID server that someone else wrote, so the client isn't checked only against our own idea of one.
const server = new OAuth2Server(undefined, undefined, {
  endpoints: { authorize: "/o/oauth2/v2/auth", token: "/token", jwks: "/oauth2/v3/certs" },
});

beforeAll(async () => {
  await server.issuer.keys.generate("RS256");
  await server.start(0, "127.0.0.1");
  server.issuer.url = "https://accounts.google.com";
});
afterAll(() => server.stop());

const attestWith = async (claims) => {
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const client = google({ clientId: "tackwall", clientSecret: "secret", baseUrl });
  const grant = { nonce: "n-1", codeVerifier: "v".repeat(43), callbackUrl: `${baseUrl}/callback` };
  const challenge = createHash("sha256").update(grant.codeVerifier).digest("base64url");
  const query = new URLSearchParams({
    response_type: "code",
    redirect_uri: grant.callbackUrl,
    ...client.authorizeParams({ nonce: grant.nonce, challenge }),
  });
  const { headers } = await fetch(`${client.authorizeUrl}?${query}`, { redirect: "manual" });
  server.service.removeAllListeners("beforeTokenSigning");
  server.service.on("beforeTokenSigning", ({ payload }) => Object.assign(payload, claims));
  return client.attest({
    ...grant,
    code: new URL(headers.get("location")).searchParams.get("code"),
  });
};

test.each([
  [{ email: "ines@gmail.com", email_verified: true }, true],
  [{ email: "ines@gmail.com", email_verified: true, iss: "accounts.google.com" }, true],
  [{ email: "ines@marea.example", email_verified: true, hd: "marea.example" }, true],
  [{ email: "ines@marea.example", email_verified: false, hd: "marea.example" }, false],
  [{ email: "ines@marea.example", email_verified: true }, false],
  [{ email: "ines@gmail.com.marea.example", email_verified: true }, false],
])("%j proves the address: %s", async (claims, isEmailProven) => {
  expect(await attestWith({ sub: "42", ...claims })).toMatchObject({
    subject: "42",
    isEmailProven,
  });
});

test.each([
  [{ iss: "https://appleid.apple.com" }, /"iss"/],
  [{ aud: "another-app" }, /"aud"/],
  [{ exp: 1 }, /"exp"/],
  [{ nonce: "n-2" }, /Start again/],
])("an ID token with %j is refused", async (claims, reason) => {
  await expect(attestWith(claims)).rejects.toThrow(reason);
});

test("an ID token with another's signature is refused", async () => {
  server.service.once("beforeResponse", ({ body }) => {
    body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split(".")[2]);
  });
  await expect(attestWith({})).rejects.toThrow(/signature/);
});
