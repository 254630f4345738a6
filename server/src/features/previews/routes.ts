import type { Response } from "express";
import type { Context } from "#server/context";
import { type Route, rawRoute } from "#server/http/route";
import { HOUR } from "#server/time";
import { createPreviews } from "./service";

const sendPreview = (response: Response, file: Buffer): void =>
  void response.type("jpeg").set("Cache-Control", `public, max-age=${HOUR}`).send(file);

export const previewRoutes = (context: Context): Route[] => {
  const previews = createPreviews(context);
  return [
    // An address with an earlier version gets today's card.
    rawRoute(
      "get",
      "/previews/profiles/:username/:version.jpg",
      async ({ params, query }, response) =>
        sendPreview(response, await previews.ofProfile(String(params.username), query)),
    ),
    rawRoute("get", "/previews/shots/:id.jpg", async ({ params }, response) =>
      sendPreview(response, await previews.ofShot(String(params.id))),
    ),
  ];
};
