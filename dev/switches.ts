import { buffer } from "node:stream/consumers";
import { API, type Operation } from "@tackwall/contract/api";
import { API_PATH } from "@tackwall/contract/links";
import { SNIFF_BYTES } from "@tackwall/contract/media-rules";
import express, { type Request, type RequestHandler, Router } from "express";
import { z } from "zod";
import { signInExpired } from "#server/features/auth/sessions";
import { handleError } from "#server/http/error-handler";
import { ApiError } from "#server/http/errors";
import { validate } from "#server/http/validation";
import { isPublicKey } from "#server/storage/keys";
import type { Storage } from "#server/storage/storage";

const Switch = z.object({
  fault: z.enum(["unauthorized", "conflict", "timeout", "rejected_media"]),
  /** Limits it to one operation of the contract. */
  operation: z.enum(Object.keys(API) as Operation[]).optional(),
  /** Without this, it stays on until the switches are cleared. */
  times: z.int().positive().optional(),
});
export type Switch = z.output<typeof Switch>;

export type Switches = {
  /** Serves `/dev/switches`, and answers in the server's place while a switch is on. */
  routes: Router;
  /** Damages uploads while `rejected_media` is on, so that the real processing rejects them. */
  around: (storage: Storage) => Storage;
};

const isCallOf = (operation: Operation, { method, path }: Request): boolean =>
  method.toLowerCase() === API[operation].method &&
  new RegExp(`^${API[operation].path.replace(/:\w+/g, "[^/]+")}$`).test(path);

const strikes = ({ fault, operation }: Switch, request: Request): boolean => {
  if (fault === "rejected_media") return false;
  if (operation) return isCallOf(operation, request);
  if (fault === "conflict") return isCallOf("claimUsername", request);
  return (
    fault === "timeout" || "authorization" in request.headers || isCallOf("refreshTokens", request)
  );
};

/** Faults on demand, for trying how the app copes. */
export const createSwitches = (): Switches => {
  const switchedOn = new Set<Switch>();

  const trip = (applies: (each: Switch) => boolean): Switch["fault"] | undefined => {
    const tripped = [...switchedOn].find(applies);
    if (tripped?.times && --tripped.times === 0) switchedOn.delete(tripped);
    return tripped?.fault;
  };

  const interfere: RequestHandler = (request, _response, next) => {
    const fault = trip((each) => strikes(each, request));
    if (fault === "unauthorized") throw signInExpired();
    if (fault === "conflict") throw new ApiError("conflict", "This username is taken");
    if (fault !== "timeout") next();
  };

  return {
    routes: Router()
      .post("/dev/switches", express.json(), ({ body }, response) => {
        switchedOn.add(validate(Switch, body));
        response.sendStatus(204);
      })
      .delete("/dev/switches", (_request, response) => {
        switchedOn.clear();
        response.sendStatus(204);
      })
      .use(API_PATH, interfere)
      .use(handleError),
    around: (storage) => ({
      ...storage,
      write: async (key, content) => {
        if (isPublicKey(key) || !trip(({ fault }) => fault === "rejected_media"))
          return storage.write(key, content);
        const file = Buffer.isBuffer(content) ? Buffer.from(content) : await buffer(content.stream);
        return storage.write(key, file.fill(0, Math.min(SNIFF_BYTES, file.length)));
      },
    }),
  };
};
