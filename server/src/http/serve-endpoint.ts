import { promisify } from "node:util";
import { type Endpoint, successStatus } from "@tackwall/contract/endpoint";
import express, { type Request, type RequestHandler, type Response } from "express";
import type { Context } from "#server/context";
import type { Authenticate } from "#server/features/auth/authenticate";
import { ApiError, invalid, notFound, unavailable } from "./errors";
import type { ApiRoute, Call } from "./route";
import { sendJson } from "./send-json";
import { settleNulls, validate } from "./validation";

/** The app waits 10 seconds. A database that has gone silent is answered for before then. */
const DEADLINE_MS = 9000;

const MISSING: Record<string, string> = {
  shots: "This shot is unavailable",
  users: "This profile is unavailable",
  buckets: "This bucket is unavailable",
};

type Input = Call<Endpoint>;

const readParams = ({ params, path }: Endpoint, request: Request): Input["params"] => {
  const result = params?.safeParse(request.params);
  if (result?.error) throw notFound(MISSING[path.split("/")[1] ?? ""]);
  return result?.data;
};

const readQuery = ({ query }: Endpoint, request: Request, maxPageSize: number): Input["query"] => {
  const values = query && validate(query, request.query);
  if (Number(values?.limit) > maxPageSize) {
    throw invalid("limit", `The limit must be at most ${maxPageSize}`);
  }
  return values;
};

const readBody = (endpoint: Endpoint, request: Request): unknown => {
  const { body: schema } = endpoint;
  if (!schema) return undefined;
  if (request.body !== undefined) return validate(schema, settleNulls(endpoint, request.body));
  if (request.is("json") === false && request.headers["content-length"] !== "0") {
    throw new ApiError("bad_request", "Send the body with Content-Type: application/json");
  }
  return validate(schema, {});
};

/** The one way through for every endpoint: access, input, the write limit, the handler, the reply. */
export const serveEndpoint = (
  { settings: { limits }, db, rateLimits }: Context,
  authenticate: Authenticate,
  { endpoint, handle }: ApiRoute,
): RequestHandler => {
  const status = successStatus(endpoint);
  const isWrite = endpoint.method !== "get" && ["account", "member"].includes(endpoint.access);
  const parseJson = promisify(express.json({ limit: limits.jsonBodyBytes, strict: false }));

  const answer = async (request: Request, response: Response): Promise<unknown> => {
    const viewer = await authenticate(request.headers.authorization, endpoint.access, isWrite);
    const params = readParams(endpoint, request);
    const query = readQuery(endpoint, request, limits.maxPageSize);
    if (endpoint.body) await parseJson(request, response);
    const body = readBody(endpoint, request);
    const call = { viewer, params, query, body, request, response };
    if (!isWrite || !viewer) return handle(call);

    await rateLimits.spend("writesPerMinute", viewer.id);
    const reply = await handle(call);
    // The write is committed, so it is acknowledged even if other processes can't be told.
    await db.signal("member", viewer.id).catch(() => undefined);
    return reply;
  };

  return async (request, response, next) => {
    const deadline = setTimeout(
      () => next(unavailable(new Error("The deadline passed"))),
      DEADLINE_MS,
    );
    try {
      const reply = await answer(request, response);
      if (response.headersSent) return;
      if (endpoint.reply) sendJson(response, status, reply);
      else response.writeHead(status).end();
    } catch (error) {
      if (!response.headersSent) next(error);
    } finally {
      clearTimeout(deadline);
    }
  };
};
