import type { z } from "zod";

/**
 * - `open`: any token is ignored.
 * - `visitor`: needs no token, but one that is sent must be good.
 * - `account`: needs a token.
 * - `member`: needs a token and a username.
 */
export type Access = "open" | "visitor" | "account" | "member";

/** One request of the API. The server's routes, the OpenAPI document and the app's client all come from these. */
export type Endpoint = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Below the API's base, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, success is a 204. */
  reply?: z.ZodType;
  status?: 201;
};

/** Keyed by operation name. */
export type Endpoints = Record<string, Endpoint>;

export const successStatus = (endpoint: Endpoint): number =>
  endpoint.status ?? (endpoint.reply ? 200 : 204);
