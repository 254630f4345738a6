import { API } from "@tackwall/contract/api";
import type { Context } from "#server/context";
import { clientNetwork } from "#server/http/client-network";
import { clearRefreshCookie, moveToCookie, readRefreshCookie } from "#server/http/refresh-cookie";
import { type Route, route } from "#server/http/route";
import { sendCode } from "./codes";
import { signInWithCode } from "./service";
import { endSession, refreshSession } from "./sessions";

export const authRoutes = (context: Context): Route[] => [
  route(API.startEmailSignIn, ({ body, request }) =>
    sendCode(context, body.email, clientNetwork(request)),
  ),
  route(API.verifyEmailCode, async ({ body, response }) => {
    const signedIn = await signInWithCode(context, body);
    return body.wantsCookie ? moveToCookie(context.settings, response, signedIn) : signedIn;
  }),
  route(API.refreshTokens, async ({ body, request, response }) => {
    if (body.refreshToken) return refreshSession(context, body.refreshToken);
    const tokens = await refreshSession(context, readRefreshCookie(request));
    return moveToCookie(context.settings, response, tokens);
  }),
  route(API.signOut, async ({ body, request, response }) => {
    const tokens = [body.refreshToken, readRefreshCookie(request)].filter(Boolean);
    for (const token of tokens) await endSession(context, token);
    // Another site's form arrives with neither, and must not sign anyone out.
    if (tokens.length > 0) clearRefreshCookie(context.settings, response);
  }),
];
