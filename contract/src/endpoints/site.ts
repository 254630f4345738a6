import type { Endpoints } from "@tackwall/contract/endpoint";
import { Count } from "@tackwall/contract/schemas/common";
import { PROVIDERS } from "@tackwall/contract/vocabulary";
import { z } from "zod";

export const siteEndpoints = {
  getHealth: {
    method: "get",
    path: "/health",
    summary: "Answers 200 when the server can serve",
    access: "open",
    reply: z.object({ status: z.literal("ok") }),
  },
  getSite: {
    method: "get",
    path: "/site",
    summary: "What this site has switched on, and its pixel limits",
    access: "open",
    reply: z
      .object({
        providers: z.array(z.enum(PROVIDERS)),
        limits: z.object({ imagePixels: Count, gifPixels: Count, videoSide: Count }),
      })
      .meta({ id: "Site" }),
  },
} as const satisfies Endpoints;
