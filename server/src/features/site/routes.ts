import { API } from "@tackwall/contract/api";
import { PROVIDERS } from "@tackwall/contract/vocabulary";
import type { Context } from "#server/context";
import { type Route, route } from "#server/http/route";
import { checkHealth } from "./service";

export const siteRoutes = (context: Context): Route[] => {
  const { providers, limits } = context.settings;
  const { imagePixels, gifPixels, videoSide } = limits;
  return [
    route(API.getHealth, () => checkHealth(context)),
    route(API.getSite, () => ({
      providers: PROVIDERS.filter((provider) => providers[provider]),
      limits: { imagePixels, gifPixels, videoSide },
    })),
  ];
};
