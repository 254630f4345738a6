import type { Endpoints } from "@tackwall/contract/endpoint";
import { FIELDS } from "@tackwall/contract/fields";
import { textInput } from "@tackwall/contract/schemas/common";
import { Me } from "@tackwall/contract/schemas/user";
import { PROVIDERS } from "@tackwall/contract/vocabulary";
import { z } from "zod";

const Token = z.string().regex(/^[!-~]{1,2048}$/, "This value isn't valid");

const wantsCookie = z
  .boolean()
  .optional()
  .describe("Deliver the refresh token as an HttpOnly cookie, not in the reply.");

const RefreshTokenOrCookie = z.object({
  refreshToken: z.string().optional().describe("Without one, the cookie is used."),
});

const Tokens = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string().optional().describe("Absent when it travels as a cookie."),
  })
  .meta({ id: "Tokens" });

const SignedIn = z.object({ ...Tokens.shape, user: Me }).meta({ id: "SignedIn" });

export const authEndpoints = {
  startEmailSignIn: {
    method: "post",
    path: "/auth/email/start",
    summary: "Mail a sign-in code",
    access: "open",
    body: z.object({ email: textInput(FIELDS.email) }),
  },
  verifyEmailCode: {
    method: "post",
    path: "/auth/email/verify",
    summary: "Sign in with a mailed code",
    access: "open",
    body: z.object({
      email: textInput(FIELDS.email),
      code: textInput(FIELDS.code),
      linkTicket: Token.optional(),
      wantsCookie,
    }),
    reply: SignedIn,
  },
  signInWithProvider: {
    method: "post",
    path: "/auth/social",
    summary: "Sign in with a provider's authorization code",
    access: "open",
    body: z.object({
      provider: z.enum(PROVIDERS),
      code: Token,
      redirectUri: Token,
      codeVerifier: Token,
      wantsCookie,
    }),
    reply: SignedIn,
  },
  refreshTokens: {
    method: "post",
    path: "/auth/refresh",
    summary: "Trade a refresh token for a new pair",
    access: "open",
    body: RefreshTokenOrCookie,
    reply: Tokens,
  },
  signOut: {
    method: "post",
    path: "/auth/sign-out",
    summary: "Revoke a refresh token and clear the cookie",
    access: "open",
    body: RefreshTokenOrCookie,
  },
} as const satisfies Endpoints;
