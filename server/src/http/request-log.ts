import { randomBytes } from "node:crypto";
import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern, never the URL: paths and queries carry codes, tickets and searches. */
export const logRequests = (log: Logger): RequestHandler => {
  const prefix = randomBytes(5).toString("hex");
  let count = 0;
  return (request, response, next) => {
    const requestId = `${prefix}-${(count++).toString(36)}`;
    const startedAt = performance.now();
    response.setHeader("X-Request-Id", requestId);
    response.on("close", () => {
      const line = {
        requestId,
        method: request.method,
        route: request.route?.path ?? response.locals.route,
        status: response.headersSent ? response.statusCode : undefined,
        ms: Math.round(performance.now() - startedAt),
      };
      const { failure } = response.locals;
      if (failure) log.error({ ...line, err: failure }, "request failed");
      else log.info(line, "request");
    });
    next();
  };
};
