import type { RequestHandler } from "express";
import helmet from "helmet";
import type { Context } from "#server/context";
import { EARLY_SCRIPT_HASH } from "#server/features/web/early-script";

/** For pages and files. JSON replies need none of these, and `sendJson` sets their own. */
export const securityHeaders = ({ settings, storage }: Context): RequestHandler => {
  const isHttps = settings.siteUrl.startsWith("https:");
  const uploadOrigins = storage.directUploads ? [storage.directUploads.origin] : [];
  // Replies name files by the site's own address, also for a visitor who came by another one.
  const own = ["'self'", settings.siteUrl, "blob:", "data:"];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", EARLY_SCRIPT_HASH],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: own,
        mediaSrc: own,
        connectSrc: [...own, ...uploadOrigins],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // It would cut the social sign-in popup off from the page that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: "cross-origin" },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
};
