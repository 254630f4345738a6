import http from "node:http";
import https from "node:https";
import { text } from "node:stream/consumers";
import { createRemoteJWKSet, type JWTPayload, jwtVerify } from "jose";
import { z } from "zod";
import { type ApiError, invalid } from "#server/http/errors";

const TIMEOUT_MS = 4000;
const REFUSED_CODE = ["invalid_grant", "bad_verification_code"];

/** What a provider is asked to vouch for. */
export type Grant = { code: string; codeVerifier: string; nonce: string; callbackUrl: string };

/** What a provider says about a person. */
export type Attestation = {
  subject: string;
  name?: string;
  email?: string;
  /** Whether the provider's word for the address is as good as a mailed code. */
  isEmailProven: boolean;
  refreshToken?: string;
};

export type ProviderClient = {
  issuer: string;
  authorizeUrl: string;
  /** Beside `response_type`, `redirect_uri` and `state`, which all providers take. */
  authorizeParams: (relay: { nonce: string; challenge: string }) => Record<string, string>;
  attest: (grant: Grant) => Promise<Attestation>;
};

const TokenReply = z.object({
  access_token: z.string(),
  id_token: z.string().default(""),
  refresh_token: z.string().optional(),
});

export const signInRefused = (): ApiError =>
  invalid("code", "This sign-in has expired or was already used. Start again");

/** A provider's address, or the same path under the `baseUrl` that is set in its place. */
export const locate = ({ baseUrl }: { baseUrl?: string }, url: string): string =>
  baseUrl ? baseUrl.replace(/\/$/, "") + new URL(url).pathname : url;

/** Not by `fetch`, which takes 25 MB to compile its parser. */
export const ask = async (
  url: string,
  { form, headers }: { form?: Record<string, string>; headers?: Record<string, string> },
): Promise<{ isOk: boolean; status: number; body: string }> => {
  const { request } = new URL(url).protocol === "https:" ? https : http;
  const options = {
    method: form ? "POST" : "GET",
    headers: {
      Accept: "application/json",
      "User-Agent": "Tackwall",
      ...(form && { "Content-Type": "application/x-www-form-urlencoded" }),
      ...headers,
    },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  };
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    request(url, options, resolve)
      .on("error", reject)
      .end(form && `${new URLSearchParams(form)}`);
  });
  const status = Number(response.statusCode);
  return { isOk: status < 300, status, body: await text(response) };
};

export const exchangeCode = async (
  url: string,
  { code, callbackUrl }: Grant,
  credentials: Record<string, string>,
): Promise<z.output<typeof TokenReply>> => {
  const form = {
    grant_type: "authorization_code",
    code,
    redirect_uri: callbackUrl,
    ...credentials,
  };
  // GitHub sends its errors with status 200, so the body decides.
  const reply = JSON.parse((await ask(url, { form })).body);
  if (REFUSED_CODE.includes(reply.error)) throw signInRefused();
  if (reply.error === "unverified_user_email") {
    throw invalid("code", "Verify your e-mail address on GitHub first, or sign in by e-mail");
  }
  if (reply.error) throw new Error(`${url} answered ${reply.error}`);
  return TokenReply.parse(reply);
};

type IdClaims = JWTPayload & {
  sub: string;
  name?: string;
  email?: string;
  /** Apple may send it as a string. */
  email_verified?: boolean | string;
};

export const idTokenReader = (
  keysUrl: string,
  expected: { issuer: string | string[]; audience: string },
): ((idToken: string, grant: Grant) => Promise<IdClaims>) => {
  const keys = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: TIMEOUT_MS });
  const checks = {
    ...expected,
    algorithms: ["RS256"],
    requiredClaims: ["sub", "exp"],
    clockTolerance: 30,
  };
  return async (idToken, { nonce }) => {
    const { payload } = await jwtVerify<IdClaims>(idToken, keys, checks);
    if (payload.nonce !== nonce) throw signInRefused();
    return payload;
  };
};
