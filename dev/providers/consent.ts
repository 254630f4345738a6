import { createHash, generateKeyPair, type KeyObject } from "node:crypto";
import { promisify } from "node:util";
import type { Request, RequestHandler } from "express";
import { type JWTPayload, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import { devPage } from "#dev/page";
import { html } from "#server/html";
import { randomToken } from "#server/secrets";

const CODE_MS = 300_000;

type Params = Record<string, string | undefined>;

/** What a person agreed to on the consent page, with the request that led there. */
export type Consent = {
  request: Params;
  id: number;
  email: string;
  name: string;
  isVerified: boolean;
};

export type Codes = {
  issue: (consent: Consent) => string;
  /** Spends a code. Undefined unless the token request matches the one that it was issued for. */
  spend: (form: Params) => Consent | undefined;
};

export type Signer = { sign: (claims: JWTPayload) => Promise<string>; serveKeys: RequestHandler };

const sha256 = (text: string): Buffer => createHash("sha256").update(text).digest();

/** Shows the consent page, if the request holds the `required` parameters. */
export const consentPage =
  (label: string, required: Record<string, string>): RequestHandler =>
  ({ query }, response) => {
    const wrong = Object.entries({ response_type: "code", ...required }).find(
      ([name, value]) => query[name] !== value,
    );
    if (wrong)
      return void response
        .status(400)
        .send(devPage("Invalid request", html`<p>${wrong[0]} must be ${wrong[1]}.</p>`));
    const form = html`<p>A local stand-in for ${label}. Be anyone you like.</p>
<form method="post">
  <label>E-mail <input name="email" type="email" required autofocus></label>
  <label>Name <input name="name"></label>
  <label><input name="verified" type="checkbox" checked> ${label} vouches for this address</label>
  <button class="main">Continue</button>
  <button name="cancel" value="yes" formnovalidate>Cancel</button>
</form>`;
    response.send(devPage(`Sign in with ${label}`, form));
  };

/** Reads the posted consent page. Undefined after Cancel. */
export const consentIn = ({ query, body }: Request): Consent | undefined =>
  body.cancel
    ? undefined
    : {
        request: query as Params,
        id: sha256(body.email.toLowerCase()).readUIntBE(0, 6),
        email: body.email,
        name: body.name ?? "",
        isVerified: Boolean(body.verified),
      };

export const callbackUrl = ({ query }: Request, params: Record<string, string>): string =>
  `${query.redirect_uri}?${new URLSearchParams({ ...params, state: String(query.state) })}`;

export const createCodes = (prefix = ""): Codes => {
  const consents = new LRUCache<string, Consent>({ max: 1000, ttl: CODE_MS });
  return {
    issue: (consent) => {
      const code = prefix + randomToken();
      consents.set(code, consent);
      return code;
    },
    spend: ({ grant_type, code = "", redirect_uri, code_verifier }) => {
      const consent = consents.get(code);
      consents.delete(code);
      const challenge = code_verifier && sha256(code_verifier).toString("base64url");
      const isMatch =
        grant_type === "authorization_code" &&
        redirect_uri === consent?.request.redirect_uri &&
        challenge === consent?.request.code_challenge;
      return isMatch ? consent : undefined;
    },
  };
};

export const createSigner = (issuer: string): Signer => {
  // An RSA key takes a while to make, and most runs never need one.
  let making: Promise<{ publicKey: KeyObject; privateKey: KeyObject }> | undefined;
  const keys = (): NonNullable<typeof making> => {
    making ??= promisify(generateKeyPair)("rsa", { modulusLength: 2048 });
    return making;
  };
  const header = { alg: "RS256", kid: randomToken() };
  return {
    sign: async (claims) =>
      new SignJWT(claims)
        .setProtectedHeader(header)
        .setIssuer(issuer)
        .setIssuedAt()
        .setExpirationTime("10 minutes")
        .sign((await keys()).privateKey),
    serveKeys: async (_request, response) => {
      const key = (await keys()).publicKey.export({ format: "jwk" });
      response.json({ keys: [{ ...key, ...header, use: "sig" }] });
    },
  };
};
