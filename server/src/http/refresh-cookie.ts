import { API_PATH } from "@tackwall/contract/links";
import { parse } from "cookie";
import type { CookieOptions, Request, Response } from "express";
import { SESSION_SECONDS } from "#server/features/auth/sessions";
import type { Settings } from "#server/settings";

const NAME = "tackwall_refresh";

const optionsFor = ({ siteUrl }: Settings): CookieOptions => ({
  path: `${API_PATH}/auth`,
  httpOnly: true,
  sameSite: "strict",
  secure: siteUrl.startsWith("https:"),
});

export const readRefreshCookie = (request: Request): string | undefined =>
  parse(request.headers.cookie ?? "")[NAME];

export const clearRefreshCookie = (settings: Settings, response: Response): void =>
  void response.clearCookie(NAME, optionsFor(settings));

/** Takes the refresh token out of a reply and sets it as a cookie, out of the page's reach. */
export const moveToCookie = <Reply extends { refreshToken: string }>(
  settings: Settings,
  response: Response,
  { refreshToken, ...rest }: Reply,
): Omit<Reply, "refreshToken"> => {
  response.cookie(NAME, refreshToken, { ...optionsFor(settings), maxAge: SESSION_SECONDS * 1000 });
  return rest;
};
