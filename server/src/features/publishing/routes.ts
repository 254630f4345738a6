import { API } from "@tackwall/contract/api";
import { LIMITS } from "@tackwall/contract/limits";
import type { Request, RequestHandler } from "express";
import type { Context } from "#server/context";
import { awaitShot } from "#server/features/shots/service";
import { type Route, rawRoute, route } from "#server/http/route";
import { receiveUpload } from "./receive-upload";
import { createShot, discardMedia, retryShot } from "./service";
import { createMedia, UPLOADS_PATH } from "./uploads";

const WAIT_SECONDS = LIMITS.shotWriteWaitSeconds;
const STALL_MS = 60_000;
const LINGER_MS = 1000;

/** Closing at once would reset the connection before the client has read why. */
const cutOffSoon = (request: Request): void => {
  request.resume();
  setTimeout(() => request.complete || request.socket.destroy(), LINGER_MS).unref();
};

const takeUpload =
  (context: Context): RequestHandler =>
  async (request, response) => {
    const length = request.headers["content-length"];
    request.setTimeout(STALL_MS);
    try {
      await receiveUpload(context, {
        id: String(request.params.id),
        signature: String(request.params.signature),
        body: request,
        announcedBytes: length ? Number(length) : undefined,
      });
    } catch (error) {
      cutOffSoon(request);
      throw error;
    }
    response.status(204).end();
  };

export const publishingRoutes = (context: Context): Route[] => [
  route(API.createMedia, ({ viewer, body }) => createMedia(context, viewer.id, body)),
  rawRoute("put", `${UPLOADS_PATH}/:id/:signature`, takeUpload(context)),
  route(API.discardMedia, ({ viewer, params }) => discardMedia(context, viewer.id, params.id)),
  route(API.createShot, async ({ viewer, query, body }) => {
    const shotId = await createShot(context, viewer.id, body);
    return awaitShot(context, viewer.id, shotId, { wait: query.wait, seconds: WAIT_SECONDS });
  }),
  route(API.retryShot, async ({ viewer, params, query, body }) => {
    await retryShot(context, viewer.id, params.id, body.mediaId);
    return awaitShot(context, viewer.id, params.id, { wait: query.wait, seconds: WAIT_SECONDS });
  }),
];
